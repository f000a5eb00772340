import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { emailDocumentMutation } from '@/api';
import { Button, FormTextField, Sheet, SheetFooter, showToast } from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { requiredEmailSchema } from '@/lib/validation';

import type { SheetProps } from '../types';

const SCHEMA = object({ email: requiredEmailSchema });

function EmailForm({ document, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const write = useWrite(emailDocumentMutation(), {
    onError: (error): boolean => showFieldErrors(form, error),
    onSuccess: () => {
      showToast('success', t('documents.send.mailed', { number: document.number }));
      onClose();
    },
  });
  const form = useFormik({
    initialValues: { email: document.customer.email ?? '' },
    validationSchema: SCHEMA,
    onSubmit: async (body) => write.submit({ path: { document_id: document.id }, body }),
  });
  return (
    <FormikProvider value={form}>
      <FormTextField
        name="email"
        kind="email"
        label={t('common.email')}
        hint={t('documents.email.hint')}
      />
      <SheetFooter>
        <Button
          label={t('documents.email.confirm')}
          icon="mail"
          isBusy={write.isPending}
          requiresConnection
          onPress={form.submitForm}
        />
      </SheetFooter>
    </FormikProvider>
  );
}

export function EmailSheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('documents.email.action')} onClose={props.onClose}>
      <EmailForm {...props} />
    </Sheet>
  );
}
