import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '@/constants/theme';

import { IconButton } from '../Button';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { TextInput } from '../TextField/TextInput';

type CounterProps = {
  label: string;
  value: number;
  onChange(value: number): void;
  min?: number;
  max?: number;
  disabled?: boolean;
};

/** A stepper whose value can also be typed, for large groups. */
export function Counter(props: CounterProps): ReactElement {
  const { label, value, onChange, min = 0, max = 2000, disabled } = props;
  const { t } = useTranslation();
  // Holds partial input, which may be empty or out of range, until the field loses focus.
  const [draft, setDraft] = useState<string | null>(null);

  function stepValue(delta: number): void {
    setDraft(null);
    onChange(value + delta);
  }

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    setDraft(digits);
    onChange(Math.max(min, Math.min(max, Number(digits))));
  }

  return (
    <Row gap="none">
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        color="primaryText"
        disabled={disabled || value <= min}
        onPress={() => stepValue(-1)}
        style={styles.decrease}
      />
      <TextInput
        aria-label={label}
        value={draft ?? String(value)}
        onChangeText={changeText}
        onBlur={() => setDraft(null)}
        readOnly={disabled}
        inputMode="numeric"
        maxLength={String(max).length}
        selectTextOnFocus
        style={[styles.value, value >= 1000 && styles.wideValue]}
      />
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        color="onColor"
        disabled={disabled || value >= max}
        onPress={() => stepValue(1)}
        style={styles.increase}
      />
    </Row>
  );
}

/** A counter with its label, and a price or a hint below the label. */
export function CounterRow(props: CounterProps & { price?: string; hint?: string }): ReactElement {
  const { price, hint, ...counterProps } = props;
  return (
    <Row style={styles.row}>
      <Column gap="none" grow>
        <Text variant="bodyStrong">{props.label}</Text>
        {price ? (
          <Text variant="bodyStrong" color="priceText" tabular>
            {price}
          </Text>
        ) : null}
        {hint ? <Text variant="metadata">{hint}</Text> : null}
      </Column>
      <Counter {...counterProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  decrease: { borderRadius: radii.control, backgroundColor: colors.primaryContainer },
  increase: { borderRadius: radii.control, backgroundColor: colors.primary },
  value: {
    fontFamily: typography.cardTitle.fontFamily,
    fontSize: typography.cardTitle.fontSize,
    width: 48,
    height: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    borderRadius: radii.control,
    outlineColor: colors.primary,
    outlineOffset: -4,
  },
  wideValue: { width: 72 },
  row: { paddingVertical: spacing.xs },
});
