import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listSalesOptions, type TillResponse } from '@/api';
import { ListRow } from '@/components';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

type LastSaleRowProps = { till: TillResponse; onSelect(saleId: string): void };

/** The till's most recent paid sale. Renders nothing if it has none. */
export function LastSaleRow({ till, onSelect }: LastSaleRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatter();
  const query = useQuery({
    ...listSalesOptions({
      query: { locationId: till.locationId, tillId: till.id, status: 'paid', limit: 1 },
    }),
    // A cached result could be the previous customer's sale.
    gcTime: 0,
  });
  const sale = query.data?.items[0];
  if (!sale && !query.isLoading) return null;
  return (
    <ListRow
      icon="file-text"
      title={t('tills.lastSale')}
      subtitle={
        sale
          ? joinDetails(formatMoney(sale.totalCents), formatDateTime(sale.createdAt))
          : t('common.loading')
      }
      disabled={!sale}
      onPress={() => sale && onSelect(sale.id)}
    />
  );
}
