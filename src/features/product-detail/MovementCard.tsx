import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MovementKind, StockMovementResponse } from '@/api';
import { Card, Column, type IconName, ListRow, Text } from '@/components';
import { spacing } from '@/constants/theme';
import { DayHeading } from '@/features/data';
import { formatStockQuantity } from '@/features/products';
import { useFormatter, useToday, useWorkspace } from '@/features/workspace';
import { toBusinessDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

export const MOVEMENT_ICONS: Record<MovementKind, IconName> = {
  receipt: 'truck',
  sale: 'shopping-cart',
  return: 'corner-up-left',
  adjustment: 'clipboard',
  loss: 'trash-2',
};

type MovementCardProps = {
  movement: StockMovementResponse;
  /** The list's preceding item. The first movement of each day has a heading. */
  previous: StockMovementResponse | undefined;
  /** Makes the card name its product, and open it. */
  onOpenProduct?(productId: string): void;
};

export function MovementCard(props: MovementCardProps): ReactElement {
  const { movement, previous, onOpenProduct } = props;
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { timezone } = useWorkspace().location;
  const today = useToday();
  const { qty, resultingStockQty } = movement;
  const date = toBusinessDate(movement.at, timezone);
  const startsDay = !previous || toBusinessDate(previous.at, timezone) !== date;
  const kindLabel = t(`inventory.kinds.${movement.kind}`);
  const details = joinDetails(
    onOpenProduct && kindLabel,
    formatTime(movement.at),
    movement.memberName,
  );
  return (
    <>
      {startsDay && <DayHeading date={date} today={today} />}
      <Card onPress={onOpenProduct && (() => onOpenProduct(movement.productId))}>
        <View style={styles.row}>
          <ListRow
            icon={MOVEMENT_ICONS[movement.kind]}
            title={onOpenProduct ? movement.productName : kindLabel}
            subtitle={movement.note ? `${details}\n${movement.note}` : details}
            trailing={
              <Column gap="none" style={styles.quantities}>
                <Text variant="cardTitle" color={qty > 0 ? 'success' : 'textHeading'} tabular>
                  {qty > 0 ? `+${qty}` : formatStockQuantity(qty)}
                </Text>
                <Text variant="caption" color={resultingStockQty < 0 ? 'errorText' : undefined}>
                  {t('inventory.stock.after', { qty: formatStockQuantity(resultingStockQty) })}
                </Text>
              </Column>
            }
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // `ListRow` has vertical padding of its own.
  row: { marginVertical: -spacing.sm },
  quantities: { alignItems: 'flex-end' },
});
