import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { resendTicketsMutation } from '@/api';
import { Button, FormTextField, Sheet, showToast } from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { requiredEmailSchema } from '@/lib/validation';

import type { SheetProps } from '../types';

const SCHEMA = object({ email: requiredEmailSchema });

function ResendForm({ reservation, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const resend = useWrite(resendTicketsMutation(), {
    onError: (error): boolean => showFieldErrors(form, error),
    onSuccess: () => {
      showToast('success', t('reservations.resend.done'));
      onClose();
    },
  });
  const form = useFormik({
    initialValues: { email: reservation.customer?.email ?? '' },
    validationSchema: SCHEMA,
    onSubmit: (body) => resend.submit({ path: { reservation_id: reservation.id }, body }),
  });
  return (
    <FormikProvider value={form}>
      <FormTextField
        name="email"
        label={t('common.email')}
        hint={t('reservations.resend.hint')}
        kind="email"
      />
      <Button
        label={t('reservations.resend.confirm')}
        icon="mail"
        isBusy={resend.isPending}
        requiresConnection
        onPress={form.submitForm}
      />
    </FormikProvider>
  );
}

export function ResendSheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('reservations.resend.title')} onClose={props.onClose}>
      <ResendForm {...props} />
    </Sheet>
  );
}
