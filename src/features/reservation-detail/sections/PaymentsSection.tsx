import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, TextButton, TotalRow } from '@/components';
import { PaymentRows } from '@/features/checkout';
import { useCanRefund } from '@/features/refunds';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';

import type { SectionProps } from '../types';

export function PaymentsSection({ reservation, openSheet }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useStackNavigation();
  const { totalCents, paidCents, balanceCents, saleId } = reservation;
  const isInOpenSale = saleId !== null && reservation.status === 'pending';
  const canRefund = useCanRefund() && Boolean(paidCents) && !isInOpenSale;
  const canViewSale = useHasPermission('sale.view');
  if (totalCents === null || balanceCents === null) return null;
  const key = balanceCents > 0 ? 'dueLabel' : balanceCents < 0 ? 'toRefundLabel' : 'settledLabel';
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
      <TotalRow
        variant={balanceCents === 0 ? 'settled' : 'due'}
        label={t(`reservations.balance.${key}`)}
        value={formatMoney(Math.abs(balanceCents))}
      />
      {saleId && canViewSale && (
        <TextButton
          label={t('sales.openSale')}
          onPress={() => navigation.navigate('Sale', { saleId })}
        />
      )}
    </Section>
  );
}
