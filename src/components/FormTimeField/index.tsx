import { useField } from 'formik';
import type { ReactElement } from 'react';

import { parseClockTime } from '@/lib/numbers';

import { FormTextField } from '../Form';

type FormTimeFieldProps = { name: string; label: string; hint?: string };

/** Takes "930" or "9.30" from the keypad, and shows "09:30" once the field is left. */
export function FormTimeField(props: FormTimeFieldProps): ReactElement {
  const [field, , helpers] = useField<string>(props.name);
  function normalizeTime(): void {
    const time = parseClockTime(field.value);
    if (time) void helpers.setValue(time);
    else if (field.value) void helpers.setTouched(true);
  }
  return <FormTextField {...props} kind="decimal" maxLength={5} onBlur={normalizeTime} />;
}
