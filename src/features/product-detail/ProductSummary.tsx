import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductResponse } from '@/api';
import { AmountRow, Badge, Card, Column, Divider, Notice, Row, StatTile, Text } from '@/components';
import { formatStockQuantity, getStockAlert, useSuppliersQuery } from '@/features/products';
import { useFormatter } from '@/features/workspace';
import { formatPercentage } from '@/lib/numbers';
import { useLanguage } from '@/lib/useLanguage';

export function ProductSummary({ product }: { product: ProductResponse }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatMoney } = useFormatter();
  const supplier = useSuppliersQuery().data?.find(({ id }) => id === product.supplierId);
  const status = product.archived
    ? { label: t('inventory.archived'), tone: 'neutral' as const }
    : getStockAlert(product);
  return (
    <>
      <Card>
        <Row style={{ alignItems: 'flex-start' }}>
          <Column gap="none" grow>
            <Text variant="title" role="heading">
              {product.name}
            </Text>
            <Text variant="cardTitle" color="priceText" tabular>
              {formatMoney(product.priceCents)}
            </Text>
          </Column>
          {status && <Badge {...status} />}
        </Row>
        <Divider />
        {product.category && (
          <AmountRow label={t('inventory.fields.category')} value={product.category} />
        )}
        <AmountRow
          label={t('inventory.fields.vatRate')}
          value={formatPercentage(product.vatRate, language)}
        />
        {product.barcode && (
          <AmountRow label={t('inventory.fields.barcode')} value={product.barcode} />
        )}
        {supplier && <AmountRow label={t('inventory.fields.supplier')} value={supplier.name} />}
      </Card>
      {product.tracksStock ? (
        <Row>
          <StatTile
            label={t('inventory.stock.title')}
            value={formatStockQuantity(product.stockQty)}
          />
          <StatTile
            label={t('inventory.fields.reorderLevel')}
            value={String(product.reorderLevel)}
          />
        </Row>
      ) : (
        <Notice message={t('errors.stock_not_tracked')} />
      )}
      {product.tracksStock && product.stockQty < 0 && (
        <Notice variant="error" message={t('inventory.stock.negativeWarning')} />
      )}
    </>
  );
}
