import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/constants/theme';

import { Row } from '../Layout';
import { Text } from '../Text';

type AmountRowProps = { label: string; value: string; color?: ColorName };

export function AmountRow({ label, value, color = 'textPrimary' }: AmountRowProps): ReactElement {
  return (
    <Row style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <Text variant="bodyStrong" color={color} tabular style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const TOTAL_PALETTES = {
  due: { background: 'brandContainer', value: 'priceText' },
  settled: { background: 'successContainer', value: 'success' },
  neutral: { background: 'primarySurface', value: 'textHeading' },
} as const;

type TotalRowProps = { label: string; value: string; variant?: keyof typeof TOTAL_PALETTES };

/** The emphasized last row of a list of amounts. */
export function TotalRow({ label, value, variant = 'neutral' }: TotalRowProps): ReactElement {
  const palette = TOTAL_PALETTES[variant];
  return (
    <Row style={[styles.total, { backgroundColor: colors[palette.background] }]}>
      <Text variant="bodyStrong" grow>
        {label}
      </Text>
      <Text variant="title" color={palette.value} tabular>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', rowGap: 0 },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  total: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radii.control },
});
