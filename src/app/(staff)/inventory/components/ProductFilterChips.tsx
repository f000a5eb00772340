import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components';
import { useInventorySummaryQuery } from '@/features/products';
import { joinDetails } from '@/lib/text';

/** At most one of these is set. */
export type ProductFilter = { lowStock?: true; category?: string; archived?: true };

type ProductFilterChipsProps = { filter: ProductFilter; onChange(filter: ProductFilter): void };

export function ProductFilterChips({ filter, onChange }: ProductFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { lowStockCount, archivedCount, categories = [] } = useInventorySummaryQuery().data ?? {};
  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        isSelected={Object.keys(filter).length === 0}
        onPress={() => onChange({})}
      />
      <Chip
        label={joinDetails(t('inventory.stock.low'), lowStockCount ? String(lowStockCount) : null)}
        isSelected={Boolean(filter.lowStock)}
        onPress={() => onChange({ lowStock: true })}
      />
      {categories.map((category) => (
        <Chip
          key={category}
          label={category}
          isSelected={category === filter.category}
          onPress={() => onChange({ category })}
        />
      ))}
      {Boolean(archivedCount || filter.archived) && (
        <Chip
          label={t('inventory.archived')}
          isSelected={Boolean(filter.archived)}
          onPress={() => onChange({ archived: true })}
        />
      )}
    </ChipRow>
  );
}
