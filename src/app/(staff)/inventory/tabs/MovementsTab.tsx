import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listStockMovementsInfiniteOptions, type MovementKind } from '@/api';
import { Chip, ChipRow, EmptyState, NoMatchState, PageHeader } from '@/components';
import { PagedList, usePagedQuery } from '@/features/data';
import { MovementCard } from '@/features/product-detail';
import { useWorkspace } from '@/features/workspace';

const KINDS = [undefined, 'receipt', 'sale', 'adjustment', 'loss', 'return'] as const;

export function MovementsTab(props: { onOpenProduct(productId: string): void }): ReactElement {
  const { t } = useTranslation();
  const locationId = useWorkspace().location.id;
  const [kind, setKind] = useState<MovementKind>();
  const query = usePagedQuery(listStockMovementsInfiniteOptions({ query: { locationId, kind } }));
  const emptyState = kind ? (
    <NoMatchState onClear={() => setKind(undefined)} />
  ) : (
    <EmptyState
      icon="repeat"
      title={t('inventory.noMovementsTitle')}
      message={t('inventory.noMovementsMessage')}
    />
  );
  return (
    <>
      <PageHeader>
        <ChipRow>
          {KINDS.map((value) => (
            <Chip
              key={value ?? 'all'}
              label={t(value ? `inventory.kinds.${value}` : 'common.all')}
              isSelected={value === kind}
              onPress={() => setKind(value)}
            />
          ))}
        </ChipRow>
      </PageHeader>
      <PagedList
        query={query}
        emptyState={emptyState}
        renderItem={(movement, previous) => (
          <MovementCard
            movement={movement}
            previous={previous}
            onOpenProduct={props.onOpenProduct}
          />
        )}
      />
    </>
  );
}
