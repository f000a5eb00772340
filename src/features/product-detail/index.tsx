import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getProductOptions, listStockMovementsInfiniteOptions, type ProductResponse } from '@/api';
import { Button, DetailSkeleton, EmptyState, Footer } from '@/components';
import { PagedList, QueryPage, usePagedQuery } from '@/features/data';
import { useHasPermission, useRecordLocation } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';

import { MovementCard } from './MovementCard';
import { MovementSheet } from './MovementSheet';
import { ProductSummary } from './ProductSummary';

export { MovementCard } from './MovementCard';

function LoadedProduct({ product }: { product: ProductResponse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canManage = useHasPermission('inventory.manage');
  const [isAddingMovement, setIsAddingMovement] = useState(false);
  const movementsQuery = usePagedQuery(
    listStockMovementsInfiniteOptions({ query: { productId: product.id } }),
  );
  return (
    <>
      <PagedList
        query={movementsQuery}
        header={<ProductSummary product={product} />}
        renderItem={(movement, previous) => (
          <MovementCard movement={movement} previous={previous} />
        )}
        emptyState={
          product.tracksStock && (
            <EmptyState
              icon="repeat"
              title={t('inventory.noMovementsTitle')}
              message={t('inventory.noMovementsMessage')}
            />
          )
        }
      />
      {canManage && (
        <Footer>
          <Button
            label={t('common.edit')}
            variant={product.tracksStock ? 'secondary' : 'primary'}
            grow={!product.tracksStock}
            requiresConnection
            onPress={() => navigation.navigate('ProductEditor', { productId: product.id })}
          />
          {product.tracksStock && (
            <Button
              label={t('inventory.movement.add')}
              icon="plus"
              grow
              requiresConnection
              onPress={() => setIsAddingMovement(true)}
            />
          )}
        </Footer>
      )}
      {isAddingMovement && (
        <MovementSheet product={product} onClose={() => setIsAddingMovement(false)} />
      )}
    </>
  );
}

/** A product with its movements: a screen's content on a phone, and a pane on a tablet. */
export function ProductDetail({ productId }: { productId: string }): ReactElement {
  const query = useQuery(getProductOptions({ path: { product_id: productId } }));
  useRecordLocation(query.data?.locationId);
  return (
    <QueryPage query={query} skeleton={<DetailSkeleton />}>
      {(product) => <LoadedProduct key={product.id} product={product} />}
    </QueryPage>
  );
}
