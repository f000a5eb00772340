import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MovementKind, StockMovementResponse } from '@/api';
import { Card, Column, type IconName, ListRow, Text } from '@/components';
import { formatStockQuantity } from '@/features/products';
import { useFormatter } from '@/features/workspace';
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
  /** Makes the card name its product, and open it. */
  onOpenProduct?(productId: string): void;
};

export function MovementCard({ movement, onOpenProduct }: MovementCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { qty, resultingStockQty } = movement;
  const kindLabel = t(`inventory.kinds.${movement.kind}`);
  const details = joinDetails(
    onOpenProduct && kindLabel,
    formatDateTime(movement.at),
    movement.memberName,
  );
  return (
    <Card onPress={onOpenProduct && (() => onOpenProduct(movement.productId))}>
      <ListRow
        icon={MOVEMENT_ICONS[movement.kind]}
        title={onOpenProduct ? movement.productName : kindLabel}
        subtitle={movement.note ? `${details}\n${movement.note}` : details}
        trailing={
          <Column gap="none" style={{ alignItems: 'flex-end' }}>
            <Text variant="cardTitle" color={qty > 0 ? 'success' : 'textHeading'} tabular>
              {qty > 0 ? `+${qty}` : formatStockQuantity(qty)}
            </Text>
            <Text variant="caption" color={resultingStockQty < 0 ? 'errorText' : undefined}>
              {t('inventory.stock.after', { qty: formatStockQuantity(resultingStockQty) })}
            </Text>
          </Column>
        }
      />
    </Card>
  );
}
