import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components';
import { useFormatter } from '@/features/workspace';

type PromoLine = { promoCode: string | null; promoCents: number | null };

/** Names the code that discounted `lines`, if any, with its amount for those who may see it. */
export function PromoCodeRow({ lines }: { lines: readonly PromoLine[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const code = lines.find((line) => line.promoCode && line.promoCents !== 0)?.promoCode;
  if (!code) return null;
  const amountCents = lines.reduce((total, line) => total + (line.promoCents ?? 0), 0);
  return (
    <AmountRow
      label={t('promoCodes.named', { code })}
      value={amountCents > 0 ? formatMoney(-amountCents) : ''}
      color="success"
    />
  );
}
