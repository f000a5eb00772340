import { type FormikProps, useFormik } from 'formik';
import { t as translate } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { createTillMutation, type TillResponse, updateTillMutation } from '@/api';
import {
  Field,
  FormSection,
  FormTextField,
  FormToggle,
  Section,
  SegmentedControl,
  ToggleRow,
} from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { TestPrintButton } from '@/features/printing';
import { FormPage } from '@/features/shell';
import { useWorkspace } from '@/features/workspace';
import { requiredTextSchema } from '@/lib/validation';

import { StaffSection } from './StaffSection';

type TillValues = Pick<
  TillResponse,
  'name' | 'memberIds' | 'paperWidthMm' | 'printsByDefault' | 'checksInByDefault' | 'active'
> & { printerAddress: string };

const SCHEMA = object({
  name: requiredTextSchema,
  printerAddress: string()
    .trim()
    .matches(/^[a-z\d]([a-z\d.-]*[a-z\d])?(:\d{1,5})?$/i, {
      message: () => translate('tills.editor.invalidAddress'),
      excludeEmptyString: true,
    }),
});

const PAPER_OPTIONS = [
  { value: '58', label: '58 mm' },
  { value: '80', label: '80 mm' },
];

function getInitialValues(till: TillResponse | undefined, memberId: string): TillValues {
  return {
    name: till?.name ?? '',
    memberIds: till?.memberIds ?? [memberId],
    printerAddress: till?.printerAddress ?? '',
    paperWidthMm: till?.paperWidthMm ?? 80,
    printsByDefault: till?.printsByDefault ?? false,
    checksInByDefault: till?.checksInByDefault ?? false,
    active: till?.active ?? true,
  };
}

export function TillForm(props: { till?: TillResponse; onReload?(): void }): ReactElement {
  const { t } = useTranslation();
  const { member, location } = useWorkspace();
  // Saves against the version that was on screen when the form opened.
  const [till] = useState(props.till);
  const onError = (error: unknown): boolean => showFieldErrors(form, error);
  const creation = useWrite(createTillMutation(), { onError });
  const update = useWrite(updateTillMutation(), { onError, onReload: props.onReload });
  const form: FormikProps<TillValues> = useFormik({
    initialValues: getInitialValues(till, member.id),
    validationSchema: SCHEMA,
    onSubmit: ({ active, ...values }) => {
      const body = { ...values, printerAddress: values.printerAddress.trim() || null };
      if (!till) return creation.submit({ body: { ...body, locationId: location.id } });
      update.submit({
        path: { till_id: till.id },
        body: { ...body, active, version: till.version },
      });
    },
  });
  const { values } = form;
  const hasOpenSession = Boolean(props.till?.cashSession);

  return (
    <FormPage
      form={form}
      isPending={creation.isPending || update.isPending}
      isSaved={creation.isSuccess || update.isSuccess}
    >
      <Section title={t('tills.editor.till')}>
        <FormTextField name="name" label={t('common.name')} hint={t('tills.editor.nameHint')} />
      </Section>
      <StaffSection />
      <FormSection title={t('tills.editor.printer')}>
        <FormTextField
          name="printerAddress"
          label={t('tills.editor.address')}
          hint={t('tills.editor.addressHint')}
          kind="url"
        />
        <Field label={t('tills.editor.paperWidth')}>
          <SegmentedControl
            options={PAPER_OPTIONS}
            value={String(values.paperWidthMm)}
            onChange={(width) => void form.setFieldValue('paperWidthMm', Number(width))}
          />
        </Field>
        {!form.errors.printerAddress && (
          <TestPrintButton
            till={{ ...values, printerAddress: values.printerAddress.trim() || null }}
          />
        )}
      </FormSection>
      <FormSection title={t('tills.editor.afterPayment')}>
        <FormToggle
          name="printsByDefault"
          label={t('tills.editor.prints')}
          hint={t('tills.editor.printsHint')}
        />
        <FormToggle
          name="checksInByDefault"
          label={t('tills.editor.checksIn')}
          hint={t('tills.editor.checksInHint')}
        />
      </FormSection>
      {till && (
        <Section title={t('tills.editor.availability')}>
          <ToggleRow
            label={t('tills.editor.active')}
            hint={t(hasOpenSession ? 'tills.editor.closeFirst' : 'tills.editor.activeHint')}
            value={values.active}
            disabled={hasOpenSession}
            onChange={(active) => void form.setFieldValue('active', active)}
          />
        </Section>
      )}
    </FormPage>
  );
}
