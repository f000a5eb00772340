import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { requestSignInCodeMutation } from '@/api';
import { Button, FormTextField, Notice, Text } from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { useLanguage } from '@/lib/useLanguage';
import { requiredEmailSchema } from '@/lib/validation';
import { useAuthStore } from '@/stores/authStore';

const SCHEMA = object({ email: requiredEmailSchema });

export function EmailStep(props: {
  initialEmail: string;
  onCodeSent(email: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasExpired = useAuthStore((state) => state.hasExpired);
  const request = useWrite(requestSignInCodeMutation(), {
    onSuccess: (_data, { body }) => props.onCodeSent(body.email),
    onError: (error): boolean => showFieldErrors(form, error),
  });
  const form = useFormik({
    initialValues: { email: props.initialEmail },
    validationSchema: SCHEMA,
    onSubmit: ({ email }) => request.submit({ body: { email: email.trim(), language } }),
  });
  return (
    <FormikProvider value={form}>
      <Text variant="title" role="heading">
        {t('signIn.title')}
      </Text>
      {hasExpired ? (
        <Notice message={t('errors.unauthenticated')} />
      ) : (
        <Text>{t('signIn.instructions')}</Text>
      )}
      <FormTextField
        name="email"
        label={t('signIn.email')}
        kind="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label={t('signIn.sendCode')}
        variant="brand"
        isBusy={request.isPending}
        onPress={form.submitForm}
      />
    </FormikProvider>
  );
}
