import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getProductOptions } from '@/api';
import { FormSkeleton } from '@/components';
import { QueryPage } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import { useRecordLocation } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';

import { ProductForm } from './components/ProductForm';

function ExistingProductForm({ productId }: { productId: string }): ReactElement {
  const query = useQuery(getProductOptions({ path: { product_id: productId } }));
  const [reloadCount, setReloadCount] = useState(0);
  useRecordLocation(query.data?.locationId);

  async function reloadProduct(): Promise<void> {
    await query.refetch();
    setReloadCount((count) => count + 1);
  }

  return (
    <QueryPage query={query} skeleton={<FormSkeleton />}>
      {(product) => <ProductForm key={reloadCount} product={product} onReload={reloadProduct} />}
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
