import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductResponse } from '@/api';
import { Column, ScrollPage, Section } from '@/components';

import { ReorderRow } from './ReorderRow';

type ReorderPaneProps = { products: ProductResponse[]; onOpenProduct(productId: string): void };

/** A tablet's detail pane while no product is selected. */
export function ReorderPane({ products, onOpenProduct }: ReorderPaneProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <Section title={t('inventory.toReorder')}>
        <Column gap="none">
          {products.map((product) => (
            <ReorderRow key={product.id} product={product} onOpenProduct={onOpenProduct} />
          ))}
        </Column>
      </Section>
    </ScrollPage>
  );
}
