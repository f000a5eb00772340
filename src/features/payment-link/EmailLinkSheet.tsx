import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { emailPaymentLinkMutation } from '@/api';
import { Button, FormTextField, Sheet, showToast } from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { requiredEmailSchema } from '@/lib/validation';

const SCHEMA = object({ email: requiredEmailSchema });

type EmailLinkProps = { linkId: string; initialEmail: string; onClose(): void };

function EmailLinkForm({ linkId, initialEmail, onClose }: EmailLinkProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: { email: initialEmail },
    validationSchema: SCHEMA,
    onSubmit: async ({ email }) =>
      write.submit({ path: { link_id: linkId }, body: { email: email.trim() } }),
  });
  const write = useWrite(emailPaymentLinkMutation(), {
    onSuccess: (_link, { body }) => {
      showToast('success', t('paymentLink.emailed', body));
      onClose();
    },
    onError: (error): boolean => showFieldErrors(form, error),
  });
  return (
    <FormikProvider value={form}>
      <FormTextField name="email" kind="email" label={t('printing.address')} />
      <Button
        label={t('paymentLink.send')}
        icon="send"
        isBusy={write.isPending}
        requiresConnection
        onPress={form.submitForm}
      />
    </FormikProvider>
  );
}

export function EmailLinkSheet(props: EmailLinkProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('paymentLink.emailTitle')} onClose={props.onClose}>
      <EmailLinkForm {...props} />
    </Sheet>
  );
}
