import type { UseMutationOptions } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';

import { Button, FormTextField, Sheet, SheetFooter, showToast } from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { requiredEmailSchema } from '@/lib/validation';

const SCHEMA = object({ email: requiredEmailSchema });

type EmailRequest = { body: { email?: string | null }; headers?: object };

type EmailSheetProps<Data, Error, Request> = {
  title: string;
  label: string;
  hint?: string;
  submitLabel: string;
  initialEmail: string | null | undefined;
  mutationOptions: UseMutationOptions<Data, Error, Request>;
  buildRequest(email: string): NoInfer<Request>;
  describeSuccess(body: EmailRequest['body']): string;
  onClose(): void;
};

function EmailForm<Data, Error, Request extends EmailRequest>(
  props: EmailSheetProps<Data, Error, Request>,
): ReactElement {
  const write = useWrite(props.mutationOptions, {
    onError: (error): boolean => showFieldErrors(form, error),
    onSuccess: (_data, { body }) => {
      showToast('success', props.describeSuccess(body));
      props.onClose();
    },
  });
  const form = useFormik({
    initialValues: { email: props.initialEmail ?? '' },
    validationSchema: SCHEMA,
    onSubmit: async ({ email }) => write.submit(props.buildRequest(email.trim())),
  });
  return (
    <FormikProvider value={form}>
      <FormTextField name="email" kind="email" label={props.label} hint={props.hint} />
      <SheetFooter>
        <Button
          label={props.submitLabel}
          icon="mail"
          isBusy={write.isPending}
          requiresConnection
          onPress={form.submitForm}
        />
      </SheetFooter>
    </FormikProvider>
  );
}

/** Asks for an e-mail address, sends `buildRequest(email)`, and closes on success. */
export function EmailSheet<Data, Error, Request extends EmailRequest>(
  props: EmailSheetProps<Data, Error, Request>,
): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <EmailForm {...props} />
    </Sheet>
  );
}
