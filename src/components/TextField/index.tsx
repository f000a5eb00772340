import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { IconButton } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TextInput } from './TextInput';

type FieldProps = { label: string; hint?: string; error?: string };

/** The label above a control, and its error or hint below. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="metadataStrong" color="textPrimary">
        {props.label}
      </Text>
      {props.children}
      {props.error ? (
        <Text variant="metadata" color="errorText" role="alert">
          {props.error}
        </Text>
      ) : (
        props.hint && <Text variant="metadata">{props.hint}</Text>
      )}
    </Column>
  );
}

type FramedInputProps = Omit<TextInputProps, 'style'> & {
  style?: ViewStyle;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

function FramedInput({
  hasError,
  leading,
  trailing,
  style,
  ...props
}: FramedInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row style={[styles.frame, style, isFocused && styles.focused, hasError && styles.invalid]}>
      {leading}
      <TextInput
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {trailing}
    </Row>
  );
}

/** The keyboard and autofill settings of each kind of text. */
const INPUT_KINDS = {
  text: { maxLength: 200 },
  name: { maxLength: 200, autoCapitalize: 'words', autoCorrect: false },
  multiline: { maxLength: 2000, multiline: true },
  email: { maxLength: 254, inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  phone: { maxLength: 30, inputMode: 'tel' },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  code: { maxLength: 200, autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & { kind?: keyof typeof INPUT_KINDS; unit?: string };

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, unit, kind = 'text', ...inputProps } = props;
  return (
    <Field label={label} hint={hint} error={error}>
      <FramedInput
        aria-label={label}
        hasError={Boolean(error)}
        trailing={unit && <Text color="textSecondary">{unit}</Text>}
        {...INPUT_KINDS[kind]}
        {...inputProps}
      />
    </Field>
  );
}

type PickerFieldProps = FieldProps & {
  text: string;
  icon?: IconName;
  onPress(): void;
};

/** Looks like a text field, and opens a picker. */
export function PickerField({
  text,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text}`}
        onPress={onPress}
        style={[styles.frame, styles.picker, Boolean(fieldProps.error) && styles.invalid]}
      >
        <Text color="textHeading" numberOfLines={1} grow>
          {text}
        </Text>
        <Icon name={icon ?? 'chevron-down'} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

type SearchFieldProps = Omit<TextInputProps, 'style'> & {
  value: string;
  placeholder: string;
  onChangeText(text: string): void;
  /** Shown while the field is empty, such as a scan button. */
  action?: ReactNode;
};

export function SearchField({ action, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="x"
      label={t('common.clearSearch')}
      color="textSecondary"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <FramedInput
      aria-label={props.placeholder}
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={200}
      leading={<Icon name="search" color="textSecondary" />}
      trailing={props.value ? clearButton : action}
      style={styles.search}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inputFill,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  search: { paddingRight: spacing.xs, backgroundColor: colors.surface },
  picker: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The frame shows the focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
