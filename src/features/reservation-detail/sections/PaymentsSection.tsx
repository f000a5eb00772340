import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, TextButton } from '@/components';
import { BalanceRow, PaymentRows } from '@/features/checkout';
import { useCanRefund } from '@/features/refunds';
import { useHasPermission } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';

import type { SectionProps } from '../types';

export function PaymentsSection({ reservation, openSheet }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { totalCents, paidCents, balanceCents, saleId } = reservation;
  const isInOpenSale = saleId !== null && reservation.status === 'pending';
  const canRefund = useCanRefund() && Boolean(paidCents) && !isInOpenSale;
  const canViewSale = useHasPermission('sale.view');
  if (totalCents === null || balanceCents === null) return null;
  return (
    <Section
      title={t('reservations.payments')}
      action={
        canRefund && (
          <TextButton
            label={t('refunds.action')}
            requiresConnection
            onPress={() => openSheet('refund')}
          />
        )
      }
    >
      <PaymentRows totalCents={totalCents} payments={reservation.payments} />
      <BalanceRow balanceCents={balanceCents} />
      {saleId && canViewSale && (
        <TextButton
          label={t('sales.openSale')}
          onPress={() => navigation.navigate('Sale', { saleId })}
        />
      )}
    </Section>
  );
}
