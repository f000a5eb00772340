import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { useHardwareKeys } from './useHardwareKeys';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MIN_PIN_LENGTH = 4;
const MAX_PIN_LENGTH = 6;
const DIGIT_ROWS = ['123', '456', '789'];

const PALETTES = {
  dark: { key: 'darkControl', text: 'onColor', dot: 'brand', error: 'errorContainer' },
  light: { key: 'track', text: 'textHeading', dot: 'primary', error: 'errorText' },
} as const;

type PinKeypadProps = {
  value: string;
  onChange(value: string): void;
  onSubmit(): void;
  submitLabel: string;
  error?: string;
  variant?: keyof typeof PALETTES;
  disabled?: boolean;
  isBusy?: boolean;
};

/** Takes four to six digits without ever showing them. */
export function PinKeypad(props: PinKeypadProps): ReactElement {
  const { value, onChange, isBusy, variant = 'light' } = props;
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const palette = PALETTES[variant];
  const isDark = variant === 'dark';
  const isDisabled = Boolean(props.disabled || isBusy);
  const canSubmit = !isDisabled && value.length >= MIN_PIN_LENGTH;
  // The keys shrink on short screens, so that the last row needs no scrolling.
  const size = Math.min(Math.max(Math.round((height - 400) / 4.5), 50), isDark ? 80 : 64);
  const keyStyle = [styles.key, { width: Math.max(size, 72), height: size }];

  function pressKey(key: string): void {
    if (isDisabled) return;
    if (key === 'Backspace') onChange(value.slice(0, -1));
    else if (key !== 'Enter') onChange((value + key).slice(0, MAX_PIN_LENGTH));
    else if (canSubmit) props.onSubmit();
  }
  useHardwareKeys(pressKey);

  const renderDigit = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={isDisabled}
      onPress={() => pressKey(digit)}
      style={[keyStyle, { backgroundColor: colors[palette.key] }]}
    >
      <Text variant="display" color={palette.text} allowFontScaling={false}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <Column gap="sm" style={styles.keypad}>
      <Row gap="lg" accessible role="img" aria-label={t('pin.digitCount', { count: value.length })}>
        {Array.from({ length: Math.max(value.length, MIN_PIN_LENGTH) }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { borderColor: colors[palette.dot] },
              index < value.length && { backgroundColor: colors[palette.dot] },
            ]}
          />
        ))}
      </Row>
      <Text variant="label" color={palette.error} centered aria-live="polite" style={styles.error}>
        {props.error}
      </Text>
      <Column gap={size > 64 ? 'md' : 'sm'}>
        {DIGIT_ROWS.map((digits) => (
          <Row key={digits} style={styles.keys}>
            {[...digits].map(renderDigit)}
          </Row>
        ))}
        <Row style={styles.keys}>
          <Touchable
            aria-label={t('pin.deleteDigit')}
            disabled={isDisabled || !value}
            onPress={() => pressKey('Backspace')}
            style={keyStyle}
          >
            <Icon name="delete" size={26} color={palette.text} />
          </Touchable>
          {renderDigit('0')}
          <Touchable
            aria-label={props.submitLabel}
            aria-busy={isBusy}
            disabled={!canSubmit}
            onPress={() => pressKey('Enter')}
            style={[keyStyle, { backgroundColor: colors[palette.dot] }]}
          >
            {isBusy ? (
              <ActivityIndicator color={isDark ? colors.onBrand : colors.onColor} aria-hidden />
            ) : (
              <Icon name="arrow-right" size={26} color={isDark ? 'onBrand' : 'onColor'} />
            )}
          </Touchable>
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  keypad: { alignItems: 'center' },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: radii.pill },
  // Reserves one line while empty, so that an error does not shift the keys.
  error: { minHeight: 21 },
  keys: { gap: spacing.lg + spacing.xs },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
