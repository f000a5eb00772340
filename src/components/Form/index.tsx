import { useField } from 'formik';
import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '../TextField';

/** A text field bound to the enclosing Formik form. Its error shows once it has been left. */
export function FormTextField({ name, ...props }: TextFieldProps & { name: string }): ReactElement {
  const [field, meta, helpers] = useField<string>(name);
  return (
    <TextField
      value={field.value}
      error={meta.touched ? meta.error : undefined}
      onChangeText={(text) => void helpers.setValue(text)}
      onBlur={() => field.value && void helpers.setTouched(true)}
      {...props}
    />
  );
}
