import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, Section } from '@/components';
import { BalanceRow, PaymentRows } from '@/features/checkout';
import { useFormatter } from '@/features/workspace';

import type { SectionProps } from '../types';

export function PaymentsSection({ document }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { balanceCents, creditedCents } = document;
  if (document.type !== 'invoice' || document.status === 'draft') return null;
  if (document.status === 'cancelled' && balanceCents === 0) return null;
  return (
    <Section title={t('reservations.payments')}>
      <PaymentRows totalCents={document.totalCents} payments={document.payments} />
      {creditedCents > 0 && (
        <AmountRow label={t('documents.lists.credit_note')} value={formatMoney(-creditedCents)} />
      )}
      <BalanceRow balanceCents={balanceCents} />
    </Section>
  );
}
