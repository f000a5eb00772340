import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components';
import { useInventorySummaryQuery } from '@/features/products';

/** The drawer's count of products at or below their reorder level. */
export function LowStockBadge(): ReactElement | null {
  const { t } = useTranslation();
  const count = useInventorySummaryQuery().data?.lowStockCount;
  if (!count) return null;
  return (
    <View role="img" aria-label={t('inventory.lowStockCount', { count })}>
      <Badge label={String(count)} tone="warning" />
    </View>
  );
}
