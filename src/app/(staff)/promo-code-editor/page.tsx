import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createPromoCodeMutation, type PromoCodeResponse, updatePromoCodeMutation } from '@/api';
import { describeError, getProblem } from '@/api/errors';
import { Card, EmptyState, FormSkeleton, FormToggle, ScrollPage } from '@/components';
import { QueryPage, showFieldErrors, useReload, useWrite } from '@/features/data';
import { PromoCodeCard, usePromoCodesQuery } from '@/features/promo-codes';
import { DetailScreen, FormPage } from '@/features/shell';
import { useToday, useWorkspace } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';

import { ActivitiesSection, DiscountSection, LimitsSection } from './components/FormSections';
import {
  CONDITIONS_SCHEMA,
  NEW_CODE_SCHEMA,
  toConditions,
  toNewPromoCode,
  toValues,
} from './values';

function NewPromoCodeForm(): ReactElement {
  const locationId = useWorkspace().location.id;
  const form = useFormik({
    initialValues: toValues(useToday()),
    validationSchema: NEW_CODE_SCHEMA,
    onSubmit: async (values) => write.submit({ body: toNewPromoCode(values, locationId) }),
  });
  const write = useWrite(createPromoCodeMutation(), {
    onError: (error): boolean => {
      // The toast shows too, because the field may be scrolled out of view.
      if (getProblem(error)?.code === 'promo_code_taken') {
        form.setFieldError('code', describeError(error));
      }
      return showFieldErrors(form, error);
    },
  });
  return (
    <FormPage form={form} isPending={write.isPending} isSaved={write.isSuccess}>
      <DiscountSection />
      <LimitsSection />
      <ActivitiesSection />
    </FormPage>
  );
}

function ConditionsForm(props: { promoCode: PromoCodeResponse; onReload(): void }): ReactElement {
  const { t } = useTranslation();
  const [promoCode] = useState(props.promoCode);
  const form = useFormik({
    initialValues: toValues(useToday(), promoCode),
    validationSchema: CONDITIONS_SCHEMA,
    onSubmit: async (values) =>
      write.submit({
        path: { promo_code_id: promoCode.id },
        body: { ...toConditions(values), archived: values.archived, version: promoCode.version },
      }),
  });
  const write = useWrite(updatePromoCodeMutation(), {
    onError: (error): boolean => showFieldErrors(form, error),
    onReload: props.onReload,
  });
  return (
    <FormPage form={form} isPending={write.isPending} isSaved={write.isSuccess}>
      <PromoCodeCard promoCode={props.promoCode} />
      <LimitsSection />
      <ActivitiesSection />
      <Card>
        <FormToggle
          name="archived"
          label={t('promoCodes.form.archive')}
          hint={t('promoCodes.form.archiveHint')}
        />
      </Card>
    </FormPage>
  );
}

function ExistingPromoCodeForm({ promoCodeId }: { promoCodeId: string }): ReactElement {
  const { t } = useTranslation();
  const { key, reload } = useReload();
  return (
    <QueryPage query={usePromoCodesQuery()} skeleton={<FormSkeleton />}>
      {(promoCodes) => {
        const promoCode = promoCodes.find(({ id }) => id === promoCodeId);
        return promoCode ? (
          <ConditionsForm key={key} promoCode={promoCode} onReload={reload} />
        ) : (
          <ScrollPage>
            <EmptyState
              icon="tag"
              title={t('common.nothingMatches')}
              message={t('errors.not_found')}
            />
          </ScrollPage>
        );
      }}
    </QueryPage>
  );
}

export function PromoCodeEditorPage({ route }: PageProps<'PromoCodeEditor'>): ReactElement {
  const { t } = useTranslation();
  const promoCodeId = route.params?.promoCodeId;
  return (
    <DetailScreen title={t(promoCodeId ? 'promoCodes.singular' : 'promoCodes.new')}>
      {promoCodeId ? <ExistingPromoCodeForm promoCodeId={promoCodeId} /> : <NewPromoCodeForm />}
    </DetailScreen>
  );
}
