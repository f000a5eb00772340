import { useQuery } from '@tanstack/react-query';
import { useField, useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDocumentSettingsOptions } from '@/api';
import {
  FormDateField,
  FormSection,
  FormTextField,
  Section,
  TextButton,
  ToggleRow,
} from '@/components';
import { spacing } from '@/constants/theme';

import { type DocumentValues, hasSharedLines } from '../values';

function OptionalDateField(props: { name: string; label: string; hint?: string }): ReactElement {
  const { t } = useTranslation();
  const [field, , helpers] = useField<string | null>(props.name);
  return (
    <View>
      <FormDateField {...props} hint={field.value ? undefined : props.hint} />
      {field.value ? (
        <View style={styles.clear}>
          <TextButton
            label={t('documentEditor.clear')}
            accessibilityLabel={t('documentEditor.clearField', { label: props.label })}
            onPress={() => void helpers.setValue(null)}
          />
        </View>
      ) : null}
    </View>
  );
}

export function PricingSection(): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<DocumentValues>();
  const isFixed = hasSharedLines(values);
  return (
    <Section title={t('documentEditor.vat')}>
      <ToggleRow
        label={t('documentEditor.pricesIncludeVat')}
        hint={isFixed ? t('documentEditor.pricesFixed') : undefined}
        value={values.pricesIncludeVat}
        disabled={isFixed}
        onChange={(value) => void setFieldValue('pricesIncludeVat', value)}
      />
      <FormTextField
        name="defaultVatRate"
        kind="decimal"
        unit="%"
        label={t('documentEditor.defaultVatRate')}
      />
    </Section>
  );
}

export function DetailsSection({ isInvoice }: { isInvoice: boolean }): ReactElement {
  const { t } = useTranslation();
  const settings = useQuery(getDocumentSettingsOptions()).data;
  const count = isInvoice ? settings?.paymentTermDays : settings?.quoteValidityDays;
  const deadlineName = isInvoice ? 'dueDate' : 'validUntil';
  return (
    <FormSection title={t('documentEditor.details')}>
      <OptionalDateField
        name={deadlineName}
        label={t(`documentEditor.${deadlineName}`)}
        hint={count === undefined ? undefined : t('documentEditor.deadlineHint', { count })}
      />
      <OptionalDateField name="serviceDate" label={t('documentEditor.serviceDate')} />
      <FormTextField
        name="customerReference"
        label={t('documentEditor.customerReference')}
        hint={t('documentEditor.customerReferenceHint')}
      />
      <FormTextField
        name="note"
        kind="multiline"
        label={t('documentEditor.note')}
        hint={t('documentEditor.noteHint')}
      />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  clear: { alignItems: 'flex-end', marginBottom: -spacing.md },
});
