import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, Section, TotalRow } from '@/components';
import { PaymentRows } from '@/features/checkout';
import { useFormatter } from '@/features/workspace';

import type { SectionProps } from '../types';

export function PaymentsSection({ document }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { balanceCents, creditedCents } = document;
  if (document.type !== 'invoice' || document.status === 'draft') return null;
  if (document.status === 'cancelled' && balanceCents === 0) return null;
  const key = balanceCents > 0 ? 'dueLabel' : balanceCents < 0 ? 'toRefundLabel' : 'settledLabel';
  return (
    <Section title={t('reservations.payments')}>
      <PaymentRows totalCents={document.totalCents} payments={document.payments} />
      {creditedCents > 0 && (
        <AmountRow label={t('documents.lists.credit_note')} value={formatMoney(-creditedCents)} />
      )}
      <TotalRow
        variant={balanceCents === 0 ? 'settled' : 'due'}
        label={t(`reservations.balance.${key}`)}
        value={formatMoney(Math.abs(balanceCents))}
      />
    </Section>
  );
}
