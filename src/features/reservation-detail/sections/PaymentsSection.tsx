import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, TotalRow } from '@/components';
import { PaymentRows } from '@/features/checkout';
import { useFormatter } from '@/features/workspace';

import type { SectionProps } from '../types';

export function PaymentsSection({ reservation }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { totalCents, balanceCents } = reservation;
  if (totalCents === null || balanceCents === null) return null;
  const key = balanceCents > 0 ? 'dueLabel' : balanceCents < 0 ? 'toRefundLabel' : 'settledLabel';
  return (
    <Section title={t('reservations.payments')}>
      <PaymentRows totalCents={totalCents} payments={reservation.payments} />
      <TotalRow
        variant={balanceCents === 0 ? 'settled' : 'due'}
        label={t(`reservations.balance.${key}`)}
        value={formatMoney(Math.abs(balanceCents))}
      />
    </Section>
  );
}
