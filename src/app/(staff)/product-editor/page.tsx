import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getProductOptions } from '@/api';
import { FormSkeleton } from '@/components';
import { QueryPage, useReload } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import { useRecordLocation } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';

import { ProductForm } from './components/ProductForm';

function ExistingProductForm({ productId }: { productId: string }): ReactElement {
  const query = useQuery(getProductOptions({ path: { product_id: productId } }));
  const { key, reload } = useReload();
  useRecordLocation(query.data?.locationId);

  return (
    <QueryPage query={query} skeleton={<FormSkeleton />}>
      {(product) => <ProductForm key={key} product={product} onReload={reload} />}
    </QueryPage>
  );
}

export function ProductEditorPage({ route }: PageProps<'ProductEditor'>): ReactElement {
  const { t } = useTranslation();
  const { productId, barcode } = route.params ?? {};
  return (
    <DetailScreen title={t(productId ? 'inventory.editProduct' : 'inventory.newProduct')}>
      {productId ? (
        <ExistingProductForm productId={productId} />
      ) : (
        <ProductForm barcode={barcode} />
      )}
    </DetailScreen>
  );
}
