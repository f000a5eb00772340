import { useField } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, type LocalDate, toLocalDate } from '@/lib/dates';
import { capitalizeText } from '@/lib/text';
import { useLanguage } from '@/lib/useLanguage';

import { DatePicker } from '../DatePicker';
import { type Option, OptionSheet } from '../Sheet/OptionSheet';
import { PickerField, TextField, type TextFieldProps } from '../TextField';
import { ToggleRow } from '../Toggle';

// Each control is bound by `name` to the enclosing Formik form.
type FormFieldProps = { name: string; label: string; hint?: string };

/** Its error shows once the field has been left with text in it, or after a submit. */
export function FormTextField({ name, ...props }: TextFieldProps & FormFieldProps): ReactElement {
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

export function FormToggle({ name, ...props }: FormFieldProps): ReactElement {
  const [field, , helpers] = useField<boolean>(name);
  return (
    <ToggleRow {...props} value={field.value} onChange={(value) => void helpers.setValue(value)} />
  );
}

export function FormSelect<Value extends string | null>(
  props: FormFieldProps & { options: readonly Option<Value>[] },
): ReactElement {
  const { name, options, ...fieldProps } = props;
  const { t } = useTranslation();
  const [field, meta, helpers] = useField<Value>(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={options.find(({ value }) => value === field.value)?.label ?? t('common.choose')}
        error={meta.touched ? meta.error : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          value={field.value}
          onSelect={(value) => void helpers.setValue(value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function FormDateField({ name, ...fieldProps }: FormFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [field, meta, helpers] = useField<LocalDate | null>(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        text={
          field.value
            ? capitalizeText(formatDate(field.value, 'shortWithYear', language))
            : t('common.choose')
        }
        error={meta.touched ? meta.error : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          value={field.value || toLocalDate(new Date())}
          onSelect={(date) => void helpers.setValue(date)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
