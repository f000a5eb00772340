import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row, Text } from '@/components';
import { colors, radii } from '@/constants/theme';

export const CODE_LENGTH = 6;

type CodeInputProps = { value: string; hasError: boolean; onChange(value: string): void };

/** One transparent input over six boxes, so that paste and code autofill work. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              hasError && styles.invalid,
              index === value.length && styles.active,
            ]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('signIn.code')}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inputFill,
  },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent, fontSize: 16 },
});
