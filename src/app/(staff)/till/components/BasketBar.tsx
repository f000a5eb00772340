import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Icon, Row, Text, Touchable } from '@/components';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { UNKNOWN_AMOUNT } from '@/features/pricing';
import { useFormatter } from '@/features/workspace';
import { countUnits, useBasketStore } from '@/stores/basketStore';

import { PayButton } from './BasketSummary';
import { useBasketTotals } from '../pricing';
import type { PaymentAction } from '../types';

/** The grid ends halfway behind the bar, and leaves as much room again after its last row. */
export const BASKET_BAR_OVERLAP = sizes.control;

export function BasketCount(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const count = useBasketStore((basket) => countUnits(basket.lines));
  const { totalCents } = useBasketTotals();
  return (
    <Column gap="none">
      <Text variant="metadata">{t('selling.basket.itemCount', { count })}</Text>
      <Text variant="title" tabular>
        {totalCents === undefined ? UNKNOWN_AMOUNT : formatMoney(totalCents)}
      </Text>
    </Column>
  );
}

/** The phone's floating basket. */
export function BasketBar({
  onOpen,
  ...payment
}: PaymentAction & { onOpen(): void }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Row style={[styles.bar, { bottom: bottom + spacing.md }]}>
      <Touchable accessibilityHint={t('selling.basket.open')} onPress={onOpen} style={styles.count}>
        <Icon name="chevron-up" size={24} color="primary" />
        <BasketCount />
      </Touchable>
      <PayButton {...payment} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    padding: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  count: {
    minWidth: '52%',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xs,
  },
});
