import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductResponse } from '@/api';
import { Badge, ListRow } from '@/components';
import { formatStockQuantity, getStockAlert, PRODUCT_ICONS } from '@/features/products';

type ReorderRowProps = { product: ProductResponse; onOpenProduct(productId: string): void };

export function ReorderRow({ product, onOpenProduct }: ReorderRowProps): ReactElement {
  const { t } = useTranslation();
  const alert = getStockAlert(product);
  return (
    <ListRow
      icon={PRODUCT_ICONS[product.icon]}
      title={product.name}
      subtitle={t('inventory.stock.level', {
        qty: formatStockQuantity(product.stockQty),
        reorderLevel: product.reorderLevel,
      })}
      trailing={alert?.tone === 'error' ? <Badge {...alert} /> : undefined}
      onPress={() => onOpenProduct(product.id)}
    />
  );
}
