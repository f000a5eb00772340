import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, ScrollPage, Section } from '@/components';

import { useLowStockProducts } from '../useLowStockProducts';
import { ReorderRow } from './ReorderRow';

/** A tablet's detail pane while no product is selected. */
export function ReorderPane(props: { onOpenProduct(productId: string): void }): ReactElement {
  const { t } = useTranslation();
  const products = useLowStockProducts();
  return (
    <ScrollPage>
      {products.length > 0 ? (
        <Section title={t('inventory.toReorder')}>
          <Column gap="none">
            {products.map((product) => (
              <ReorderRow key={product.id} product={product} onOpenProduct={props.onOpenProduct} />
            ))}
          </Column>
        </Section>
      ) : (
        <EmptyState
          icon="package"
          title={t('inventory.selectTitle')}
          message={t('inventory.selectMessage')}
        />
      )}
    </ScrollPage>
  );
}
