import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Icon, Row, Text, Touchable } from '@/components';
import { colors, spacing } from '@/constants/theme';
import { useDiscountDescription } from '@/features/discounts';
import { findBookingWarning, hasEnded } from '@/features/slots';
import { useFormatter, useToday, useWorkspace } from '@/features/workspace';
import { toBusinessDate } from '@/lib/dates';
import { computeTotal } from '@/lib/money';
import { type BasketLine, countUnits, setLineQuantity, useBasketStore } from '@/stores/basketStore';

import { QuantityStepper } from './QuantityStepper';
import type { BasketActions } from '../types';
import type { Catalog } from '../useCatalog';

// In narrower windows, a line's total moves under its label.
const TOTAL_COLUMN_MIN_WIDTH = 360;

type LineRowProps = BasketActions & { line: BasketLine; warning?: string };

function LineLink(props: { text: string; label: string; onPress(): void }): ReactElement {
  return (
    <Touchable
      aria-label={`${props.label}, ${props.text}`}
      hitSlop={{ top: 13, bottom: 13 }}
      onPress={props.onPress}
      style={styles.link}
    >
      <Text variant="metadataStrong" color="primaryText" style={styles.linkText}>
        {props.text}
      </Text>
      <Icon name="chevron-down" size={14} color="primaryText" />
    </Touchable>
  );
}

const LineRow = memo(function LineRow(props: LineRowProps): ReactElement {
  const { line, warning, openSheet } = props;
  const { slot, discount } = line;
  const { t } = useTranslation();
  const { formatMoney, formatTime, formatDateTime } = useFormatter();
  const describeDiscount = useDiscountDescription();
  const { timezone } = useWorkspace().location;
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const hasTotalColumn = width / fontScale >= TOTAL_COLUMN_MIN_WIDTH;
  const total = formatMoney(computeTotal([line]));
  const isToday = slot && toBusinessDate(slot.startsAt, timezone) === today;
  return (
    <Row style={styles.row}>
      <Column gap="none" style={styles.details}>
        <Text variant="bodyStrong">{line.label}</Text>
        <Row style={styles.metadata}>
          <Text variant="metadata">{hasTotalColumn ? formatMoney(line.unitCents) : total}</Text>
          {slot && (
            <LineLink
              label={t('selling.basket.changeSlot')}
              text={isToday ? formatTime(slot.startsAt) : formatDateTime(slot.startsAt)}
              onPress={() => openSheet({ name: 'slot', activityId: slot.activityId })}
            />
          )}
        </Row>
        {discount && (
          <LineLink
            label={t('discounts.title')}
            text={describeDiscount(discount)}
            onPress={() => openSheet({ name: 'discount', lineKey: line.key })}
          />
        )}
        {warning && (
          <Text variant="badge" color="warning">
            {warning}
          </Text>
        )}
      </Column>
      <Row gap="xs" style={styles.amounts}>
        <QuantityStepper
          label={line.label}
          qty={line.qty}
          onChange={(qty) => setLineQuantity(line.key, qty)}
          onScan={props.addBarcode}
        />
        {hasTotalColumn && (
          <Text variant="bodyStrong" tabular style={styles.total}>
            {total}
          </Text>
        )}
      </Row>
    </Row>
  );
});

export function BasketLines(props: BasketActions & { catalog: Catalog }): ReactElement {
  const { catalog, openSheet, addBarcode } = props;
  const { t } = useTranslation();
  const lines = useBasketStore((basket) => basket.lines);

  function findWarning(line: BasketLine): string | undefined {
    const item = catalog.itemsById.get(line.itemId);
    if (!item) return t('selling.basket.unavailable');
    if (line.qty > (item.stockQty ?? Infinity)) return t('inventory.movement.negative');
    const slot = catalog.slots.find(({ id }) => id === line.slot?.id);
    if (!slot) return undefined;
    if (slot.status !== 'open' || hasEnded(slot, new Date())) return t('errors.slot_closed');
    const requestedCount = countUnits(lines.filter((other) => other.slot?.id === slot.id));
    return findBookingWarning(slot, requestedCount);
  }

  // During Checkout, the sale's own tickets are already counted against the slot.
  const isInCheckout = useBasketStore((basket) => basket.checkout !== null);
  return (
    <Column gap="none">
      {lines.map((line) => (
        <LineRow
          key={line.key}
          line={line}
          warning={isInCheckout ? undefined : findWarning(line)}
          openSheet={openSheet}
          addBarcode={addBarcode}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  metadata: { flexWrap: 'wrap', rowGap: 0 },
  amounts: { marginLeft: 'auto' },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  linkText: { flexShrink: 1 },
  total: { minWidth: 66, textAlign: 'right' },
});
