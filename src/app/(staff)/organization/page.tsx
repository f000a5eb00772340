import { useQuery } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  getOrganizationOptions,
  getOrganizationQueryKey,
  type OrganizationResponse,
  updateOrganizationMutation,
} from '@/api';
import { getProblem } from '@/api/errors';
import { FormSection, FormSelect, FormTextField, showToast } from '@/components';
import { useWrite } from '@/features/data';
import { FormImageField } from '@/features/files';
import { type SettingsFormProps, SettingsScreen } from '@/features/settings-form';
import { FormPage } from '@/features/shell';
import { LANGUAGES } from '@/lib/language';
import { requiredTextSchema } from '@/lib/validation';

const IDENTIFIER_FIELDS = ['siren', 'vatNumber', 'iban', 'bic'] as const;
const SCHEMA = object({ name: requiredTextSchema });

function OrganizationForm({
  settings,
  onReload,
}: SettingsFormProps<OrganizationResponse>): ReactElement {
  const { t } = useTranslation();
  const [{ id: _id, ...savedValues }] = useState(settings);
  const form = useFormik({
    initialValues: { ...savedValues, iban: savedValues.iban.replace(/(.{4})(?=.)/g, '$1 ') },
    validationSchema: SCHEMA,
    onSubmit: async (body) => write.submit({ body }),
  });
  const write = useWrite(updateOrganizationMutation(), {
    updatedQueryKey: getOrganizationQueryKey(),
    onReload,
    onError: (error): boolean => {
      const problems = getProblem(error)?.errors ?? [];
      const fields = IDENTIFIER_FIELDS.filter((name) =>
        problems.some(({ field }) => field === name),
      );
      for (const name of fields)
        form.setFieldError(name, t(`settings.organization.invalid.${name}`));
      if (fields.length > 0) showToast('error', t('validation.checkFields'));
      return fields.length > 0;
    },
  });
  return (
    <FormPage form={form} isPending={write.isPending} isSaved={write.isSuccess}>
      <FormSection title={t('settings.organization.identity')}>
        <FormTextField name="name" kind="name" label={t('settings.organization.name')} />
        <FormImageField
          name="logoFileId"
          label={t('settings.organization.logo')}
          hint={t('files.imageHint')}
          resizeMode="contain"
        />
        <FormSelect
          name="language"
          label={t('settings.organization.language')}
          hint={t('settings.organization.languageHint')}
          options={LANGUAGES.map((value) => ({ value, label: t(`shell.languages.${value}`) }))}
        />
      </FormSection>
      <FormSection title={t('settings.organization.legalDetails')}>
        <FormTextField name="legalName" kind="name" label={t('settings.organization.legalName')} />
        <FormTextField name="address" kind="multiline" label={t('settings.organization.address')} />
        <FormTextField name="siren" inputMode="numeric" label={t('settings.organization.siren')} />
        <FormTextField name="vatNumber" kind="code" label={t('settings.organization.vatNumber')} />
      </FormSection>
      <FormSection title={t('settings.organization.bankDetails')}>
        <FormTextField
          name="iban"
          kind="code"
          label={t('settings.organization.iban')}
          hint={t('settings.organization.ibanHint')}
        />
        <FormTextField name="bic" kind="code" label={t('settings.organization.bic')} />
      </FormSection>
    </FormPage>
  );
}

export function OrganizationPage(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getOrganizationOptions());
  return (
    <SettingsScreen
      title={t('settings.organization.title')}
      query={query}
      Form={OrganizationForm}
    />
  );
}
