import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listSalesOptions, type SaleSummary } from '@/api';
import { Button, Column, ListRow, OfflineBanner, Sheet, Text } from '@/components';
import { useFormatter, useWorkspace } from '@/features/workspace';
import { joinDetails } from '@/lib/text';
import { useBasketStore } from '@/stores/basketStore';
import { useIsOnline } from '@/stores/connectionStore';

/** The till's open sales, other than the one in Checkout. */
function useSetAsideSales(tillId: string): SaleSummary[] {
  const locationId = useWorkspace().location.id;
  const checkoutSaleId = useBasketStore((basket) => basket.checkout?.saleId);
  const { data } = useQuery(listSalesOptions({ query: { locationId, tillId, status: 'open' } }));
  return data?.items.filter(({ id }) => id !== checkoutSaleId) ?? [];
}

export function SetAsideBanner(props: { tillId: string; onPress(): void }): ReactElement | null {
  const { t } = useTranslation();
  const count = useSetAsideSales(props.tillId).length;
  if (count === 0) return null;
  return (
    <Button
      label={t('selling.setAside.resume', { count })}
      icon="pause-circle"
      variant="brand"
      onPress={props.onPress}
    />
  );
}

export function SetAsideSheet(props: { tillId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatter();
  const isOnline = useIsOnline();
  const sales = useSetAsideSales(props.tillId);

  function resumeSale(saleId: string): void {
    props.onClose();
    useBasketStore.setState({ checkout: { saleId, isResumed: true } });
  }

  return (
    <Sheet title={t('selling.setAside.title')} onClose={props.onClose}>
      <OfflineBanner />
      <Column gap="none">
        {sales.map((sale) => (
          <ListRow
            key={sale.id}
            icon="pause-circle"
            title={sale.lines.map(({ qty, label }) => `${qty} × ${label}`).join(', ')}
            subtitle={joinDetails(
              formatDateTime(sale.createdAt),
              sale.customerName,
              sale.memberName,
            )}
            trailing={
              <Text variant="bodyStrong" color="priceText" tabular>
                {t('selling.setAside.due', { amount: formatMoney(sale.balanceCents) })}
              </Text>
            }
            disabled={!isOnline}
            onPress={() => resumeSale(sale.id)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
