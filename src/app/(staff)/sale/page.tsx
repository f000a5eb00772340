import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSaleTitle, SaleDetail, useSaleQuery } from '@/features/sale-detail';
import { DetailScreen } from '@/features/shell';
import type { PageProps } from '@/lib/navigation';

export function SalePage({ route }: PageProps<'Sale'>): ReactElement {
  const { t } = useTranslation();
  const { saleId } = route.params;
  const sale = useSaleQuery(saleId).data;
  return (
    <DetailScreen title={sale ? getSaleTitle(sale) : t('sales.title')}>
      <SaleDetail saleId={saleId} />
    </DetailScreen>
  );
}
