import { t } from 'i18next';

import { getProblem } from '@/api/errors';

type Form = { values: object; setFieldError(field: string, message: string): void };

/** Puts a 422's errors beside the form's fields. Returns false if it names none of them. */
export function showFieldErrors(form: Form, error: unknown): boolean {
  const fields = (getProblem(error)?.errors ?? [])
    .map(({ field }) => field)
    .filter((field) => field in form.values);
  for (const field of fields) form.setFieldError(field, t('validation.invalid'));
  return fields.length > 0;
}
