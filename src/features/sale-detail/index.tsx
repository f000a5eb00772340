import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSaleOptions, type SaleDetail as Sale } from '@/api';
import { Button, DetailSkeleton, Footer, ScrollPage } from '@/components';
import { CheckoutSheet } from '@/features/checkout';
import { QueryPage, useRefresh } from '@/features/data';
import { DocumentsSection } from '@/features/documents';
import { RefundSheet, useCanRefund } from '@/features/refunds';
import { useFormatter, useHasPermission, useRecordLocation } from '@/features/workspace';

import { DeliverySection } from './DeliverySection';
import { ItemsSection } from './ItemsSection';
import { PaymentsSection } from './PaymentsSection';
import { ReceiptsSection } from './ReceiptsSection';
import { SummaryCard } from './SummaryCard';

export * from './saleStatus';

export function useSaleQuery(saleId: string): UseQueryResult<Sale, unknown> {
  return useQuery(getSaleOptions({ path: { sale_id: saleId } }));
}

function LoadedSale({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [sheetName, setSheetName] = useState<'checkout' | 'refund' | null>(null);
  const hasUnitsLeft = sale.status === 'paid' && sale.lines.some((line) => line.qty > 0);
  const canResume = useHasPermission('payment.take') && sale.status === 'open';
  const canRefund = useCanRefund() && (hasUnitsLeft || sale.balanceCents < 0);
  const sheetProps = {
    target: { targetType: 'sale', targetId: sale.id } as const,
    onClose: () => setSheetName(null),
  };

  return (
    <>
      <ScrollPage onRefresh={useRefresh()}>
        <SummaryCard sale={sale} />
        <ItemsSection sale={sale} />
        <PaymentsSection sale={sale} />
        <DeliverySection sale={sale} />
        <ReceiptsSection sale={sale} />
        <DocumentsSection
          subject={{ saleId: sale.id }}
          customerId={sale.customerId}
          offeredTypes={hasUnitsLeft ? ['invoice'] : []}
        />
      </ScrollPage>
      {(canResume || canRefund) && (
        <Footer>
          {canResume ? (
            <Button
              label={t('sales.resume', { amount: formatMoney(sale.balanceCents) })}
              grow
              requiresConnection
              onPress={() => setSheetName('checkout')}
            />
          ) : (
            <Button
              label={t('refunds.action')}
              icon="corner-up-left"
              grow
              requiresConnection
              onPress={() => setSheetName('refund')}
            />
          )}
        </Footer>
      )}
      {sheetName === 'checkout' && <CheckoutSheet {...sheetProps} />}
      {sheetName === 'refund' && <RefundSheet {...sheetProps} />}
    </>
  );
}

/** A sale with its actions: a screen's content on a phone, and a pane on a tablet. */
export function SaleDetail({ saleId }: { saleId: string }): ReactElement {
  const query = useSaleQuery(saleId);
  useRecordLocation(query.data?.locationId);
  return (
    <QueryPage query={query} skeleton={<DetailSkeleton />}>
      {(sale) => <LoadedSale key={sale.id} sale={sale} />}
    </QueryPage>
  );
}
