import { useQuery } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { getOrganizationOptions, sendDocumentMutation } from '@/api';
import {
  Button,
  FormTextField,
  FormToggle,
  Notice,
  Sheet,
  SheetFooter,
  showToast,
  Text,
} from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { getBuyerName } from '@/features/documents';
import { useFormatter } from '@/features/workspace';
import { requiredEmailSchema } from '@/lib/validation';

import type { SheetProps } from '../types';
import { useDocumentEdit } from '../useDocumentEdit';

const SCHEMA = object({
  email: string().when('byEmail', { is: true, then: () => requiredEmailSchema }),
});

/** Names the legal details that an invoice lacks, while they can still be added. */
function MissingDetails({ document }: Pick<SheetProps, 'document'>): ReactElement {
  const { t } = useTranslation();
  const organization = useQuery(getOrganizationOptions()).data;
  return (
    <>
      {organization && !organization.siren && (
        <Notice variant="warning" message={t('documents.send.sellerIncomplete')} />
      )}
      {!document.buyer.billingAddress && (
        <Notice variant="warning" message={t('documents.send.buyerIncomplete')} />
      )}
    </>
  );
}

function SendForm(props: SheetProps): ReactElement {
  const { document } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { path, version, options } = useDocumentEdit(props);
  const write = useWrite(sendDocumentMutation(), {
    ...options,
    onError: (error): boolean => showFieldErrors(form, error),
    onSuccess: ({ number }, { body }) => {
      showToast('success', t(`documents.send.${body.byEmail ? 'mailed' : 'issued'}`, { number }));
      props.onClose();
    },
  });
  const form = useFormik({
    initialValues: {
      byEmail: Boolean(document.customer.email),
      email: document.customer.email ?? '',
    },
    validationSchema: SCHEMA,
    onSubmit: async ({ byEmail, email }) =>
      write.submit({ path, body: { version, byEmail, email: byEmail ? email.trim() : null } }),
  });
  const isInvoice = document.type === 'invoice';
  return (
    <FormikProvider value={form}>
      <Text variant="bodyStrong">{`${getBuyerName(document)} · ${formatMoney(document.totalCents)}`}</Text>
      <Text>{t(isInvoice ? 'documents.send.invoiceMessage' : 'documents.send.message')}</Text>
      {isInvoice && <MissingDetails document={document} />}
      <FormToggle name="byEmail" label={t('documents.send.byEmail')} />
      {form.values.byEmail && (
        <FormTextField
          name="email"
          kind="email"
          label={t('common.email')}
          hint={t('documents.email.hint')}
        />
      )}
      <SheetFooter>
        <Button
          label={t(form.values.byEmail ? 'documents.send.confirm' : 'documents.send.confirmIssue')}
          isBusy={write.isPending}
          requiresConnection
          onPress={form.submitForm}
        />
      </SheetFooter>
    </FormikProvider>
  );
}

export function SendSheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`documents.send.titles.${props.document.type}`)} onClose={props.onClose}>
      <SendForm {...props} />
    </Sheet>
  );
}
