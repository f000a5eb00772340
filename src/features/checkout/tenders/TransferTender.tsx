import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDateField, FormTextField } from '@/components';
import { useToday } from '@/features/workspace';

import type { TenderProps } from '../types';
import { ConfirmButton } from './ConfirmButton';

export function TransferTender(props: TenderProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const form = useFormik({
    initialValues: { receivedOn: today, reference: '' },
    validate: ({ receivedOn }) =>
      receivedOn > today ? { receivedOn: t('documents.transfer.futureDate') } : {},
    onSubmit: async ({ receivedOn, reference }) =>
      props.onSubmit({ receivedOn, externalRef: reference.trim() || null }),
  });
  return (
    <FormikProvider value={form}>
      <FormDateField
        name="receivedOn"
        label={t('documents.transfer.receivedOn')}
        hint={t('documents.transfer.hint')}
      />
      <FormTextField name="reference" kind="code" label={t('documents.transfer.reference')} />
      <ConfirmButton {...props} onPress={form.submitForm} />
    </FormikProvider>
  );
}
