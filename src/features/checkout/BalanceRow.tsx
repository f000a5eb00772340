import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TotalRow } from '@/components';
import { useFormatter } from '@/features/workspace';

/** A negative `balanceCents` is an amount to refund. */
export function BalanceRow({ balanceCents }: { balanceCents: number }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const key = balanceCents > 0 ? 'dueLabel' : balanceCents < 0 ? 'toRefundLabel' : 'settledLabel';
  return (
    <TotalRow
      variant={balanceCents === 0 ? 'settled' : 'due'}
      label={t(`reservations.balance.${key}`)}
      value={formatMoney(Math.abs(balanceCents))}
    />
  );
}
