import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProductResponse } from '@/api';
import { Badge, Card, Column, ListRow, Text } from '@/components';
import { spacing } from '@/constants/theme';
import { formatStockQuantity, getStockAlert, PRODUCT_ICONS } from '@/features/products';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

type ProductCardProps = { product: ProductResponse; isSelected: boolean; onPress(): void };

export function ProductCard({ product, isSelected, onPress }: ProductCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const alert = getStockAlert(product);
  return (
    <Card isSelected={isSelected} onPress={onPress}>
      <View style={styles.row}>
        <ListRow
          icon={PRODUCT_ICONS[product.icon]}
          title={product.name}
          subtitle={joinDetails(formatMoney(product.priceCents), product.category)}
          trailing={
            <Column gap="none" style={styles.stock}>
              {product.tracksStock && (
                <Text variant="cardTitle" color={alert?.tone} tabular>
                  {formatStockQuantity(product.stockQty)}
                </Text>
              )}
              {alert ? (
                <Badge {...alert} />
              ) : (
                <Text variant="caption">
                  {t(product.tracksStock ? 'inventory.stock.unit' : 'inventory.stock.untracked')}
                </Text>
              )}
            </Column>
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // `ListRow` has vertical padding of its own.
  row: { marginVertical: -spacing.sm },
  stock: { alignItems: 'flex-end' },
});
