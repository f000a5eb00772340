import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductDetail } from '@/features/product-detail';
import { DetailScreen } from '@/features/shell';
import type { PageProps } from '@/lib/navigation';

export function ProductPage({ route }: PageProps<'Product'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('inventory.product')}>
      <ProductDetail productId={route.params.productId} />
    </DetailScreen>
  );
}
