import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Counter, Row, Text } from '@/components';
import { colors, spacing } from '@/constants/theme';
import { useFormatter } from '@/features/workspace';
import { computeTotal } from '@/lib/money';

export type DenominationCount = { unitCents: number; qty: number };

const DENOMINATIONS_CENTS = [20_000, 10_000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1];

export const INITIAL_COUNTS = DENOMINATIONS_CENTS.map((unitCents) => ({ unitCents, qty: 0 }));

type DenominationCountersProps = {
  counts: DenominationCount[];
  onChange(counts: DenominationCount[]): void;
};

/** One counter per note and coin, with its subtotal. */
export function DenominationCounters(props: DenominationCountersProps): ReactElement {
  const { counts, onChange } = props;
  const { formatMoney, formatShortMoney } = useFormatter();
  return (
    <Column gap="none">
      {counts.map((count) => (
        <Row key={count.unitCents} style={styles.row}>
          <Text variant="bodyStrong" tabular>
            {formatShortMoney(count.unitCents)}
          </Text>
          <Text variant="metadata" tabular grow style={styles.subtotal}>
            {count.qty > 0 ? formatMoney(computeTotal([count])) : null}
          </Text>
          <Counter
            label={formatShortMoney(count.unitCents)}
            value={count.qty}
            onChange={(qty) =>
              onChange(counts.map((other) => (other === count ? { ...count, qty } : other)))
            }
          />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  subtotal: { textAlign: 'right' },
});
