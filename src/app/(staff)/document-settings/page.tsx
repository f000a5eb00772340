import { useQuery } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  type DocumentSettingsResponse,
  getDocumentSettingsOptions,
  getDocumentSettingsQueryKey,
  updateDocumentSettingsMutation,
} from '@/api';
import { FormSection, FormTextField, Notice } from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { type SettingsFormProps, SettingsScreen } from '@/features/settings-form';
import { FormPage } from '@/features/shell';
import { createIntegerSchema } from '@/lib/validation';

const DAY_COUNT_SCHEMA = createIntegerSchema(0, 365);
const SCHEMA = object({ paymentTermDays: DAY_COUNT_SCHEMA, quoteValidityDays: DAY_COUNT_SCHEMA });

/** Null keeps the default wording, which follows each customer's language. */
function toCustomTerms(text: string, defaultText: string): string | null {
  return text.trim() === defaultText ? null : text.trim() || null;
}

function SettingsForm(props: SettingsFormProps<DocumentSettingsResponse>): ReactElement {
  const { t } = useTranslation();
  const [settings] = useState(props.settings);
  const write = useWrite(updateDocumentSettingsMutation(), {
    updatedQueryKey: getDocumentSettingsQueryKey(),
    onReload: props.onReload,
    onError: (error): boolean => showFieldErrors(form, error),
  });
  const form = useFormik({
    initialValues: {
      paymentTermDays: String(settings.paymentTermDays),
      quoteValidityDays: String(settings.quoteValidityDays),
      invoiceTerms: settings.invoiceTerms ?? settings.defaultInvoiceTerms,
      quoteTerms: settings.quoteTerms ?? settings.defaultQuoteTerms,
      vatExemptionText: settings.vatExemptionText,
    },
    validationSchema: SCHEMA,
    onSubmit: async (values) =>
      write.submit({
        body: {
          version: settings.version,
          paymentTermDays: Number(values.paymentTermDays),
          quoteValidityDays: Number(values.quoteValidityDays),
          invoiceTerms: toCustomTerms(values.invoiceTerms, settings.defaultInvoiceTerms),
          quoteTerms: toCustomTerms(values.quoteTerms, settings.defaultQuoteTerms),
          vatExemptionText: values.vatExemptionText,
        },
      }),
  });
  return (
    <FormPage form={form} isPending={write.isPending} isSaved={write.isSuccess}>
      <Notice message={t('documents.settings.scope')} />
      <FormSection title={t('documents.lists.invoice')}>
        <FormTextField
          name="paymentTermDays"
          kind="integer"
          unit={t('documents.settings.days')}
          label={t('documents.settings.paymentTermDays')}
        />
        <FormTextField
          name="invoiceTerms"
          kind="multiline"
          numberOfLines={8}
          label={t('documents.settings.invoiceTerms')}
          hint={t('documents.settings.termsHint')}
        />
        <FormTextField
          name="vatExemptionText"
          label={t('documents.settings.vatExemptionText')}
          hint={t('documents.settings.vatExemptionHint')}
        />
      </FormSection>
      <FormSection title={t('documents.settings.offers')}>
        <FormTextField
          name="quoteValidityDays"
          kind="integer"
          unit={t('documents.settings.days')}
          label={t('documents.settings.quoteValidityDays')}
        />
        <FormTextField
          name="quoteTerms"
          kind="multiline"
          numberOfLines={5}
          label={t('documents.settings.quoteTerms')}
          hint={t('documents.settings.termsHint')}
        />
      </FormSection>
    </FormPage>
  );
}

export function DocumentSettingsPage(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getDocumentSettingsOptions());
  return (
    <SettingsScreen
      isOrganizationWide
      title={t('documents.settings.title')}
      query={query}
      Form={SettingsForm}
    />
  );
}
