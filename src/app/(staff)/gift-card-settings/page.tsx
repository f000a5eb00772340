import { useQuery } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  getGiftCardSettingsOptions,
  type GiftCardSettingsResponse,
  updateGiftCardSettingsMutation,
} from '@/api';
import { FormSection, FormTextField, Notice } from '@/components';
import { useWrite } from '@/features/data';
import { type SettingsFormProps, SettingsScreen } from '@/features/settings-form';
import { FormPage } from '@/features/shell';
import { createIntegerSchema } from '@/lib/validation';

const SCHEMA = object({ validityMonths: createIntegerSchema(1, 120) });

function SettingsForm({
  settings,
  onReload,
}: SettingsFormProps<GiftCardSettingsResponse>): ReactElement {
  const { t } = useTranslation();
  const [{ version, validityMonths }] = useState(settings);
  const write = useWrite(updateGiftCardSettingsMutation(), {
    updatedQueryKey: getGiftCardSettingsOptions().queryKey,
    onReload,
  });
  const form = useFormik({
    initialValues: { validityMonths: String(validityMonths) },
    validationSchema: SCHEMA,
    onSubmit: async (values) =>
      write.submit({ body: { version, validityMonths: Number(values.validityMonths) } }),
  });
  return (
    <FormPage form={form} isPending={write.isPending} isSaved={write.isSuccess}>
      <FormSection title={t('giftCards.settings.validity')}>
        <FormTextField
          name="validityMonths"
          label={t('giftCards.settings.validFor')}
          hint={t('giftCards.settings.validForHint')}
          kind="integer"
          unit={t('giftCards.settings.months')}
        />
        <Notice message={t('giftCards.settings.notice')} />
      </FormSection>
    </FormPage>
  );
}

export function GiftCardSettingsPage(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getGiftCardSettingsOptions());
  return (
    <SettingsScreen
      isOrganizationWide
      title={t('shell.sections.GiftCards')}
      query={query}
      Form={SettingsForm}
    />
  );
}
