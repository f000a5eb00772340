import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportKind, ImportResult } from '@/api';
import { AmountRow, Section, TotalRow } from '@/components';
import { useFormatter } from '@/features/workspace';

type TotalsSectionProps = { kind: ImportKind; result: ImportResult };

/** The sums to compare with the former supplier's. */
export function TotalsSection({ kind, result }: TotalsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { totalCents, prepaidCents } = result;
  if (totalCents === null) return null;
  return (
    <Section title={t('imports.totals.title')}>
      {prepaidCents !== null && (
        <>
          <AmountRow label={t('common.total')} value={formatMoney(totalCents)} />
          <AmountRow
            label={t('checkout.methods.prepaid')}
            value={formatMoney(-prepaidCents || 0)}
            color="success"
          />
        </>
      )}
      <TotalRow
        label={t(kind === 'gift_cards' ? 'imports.totals.balances' : 'imports.totals.due')}
        value={formatMoney(totalCents - (prepaidCents ?? 0))}
      />
    </Section>
  );
}
