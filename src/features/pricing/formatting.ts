import { t } from 'i18next';

import type { PriceTier } from '@/api';
import type { Language } from '@/lib/language';
import { formatMoney } from '@/lib/money';

/** The placeholder for an amount that the server has not priced yet. */
export const UNKNOWN_AMOUNT = '–';

export function formatPriceRange(minCents: number, maxCents: number, language: Language): string {
  const maxText = formatMoney(maxCents, language);
  return minCents === maxCents ? maxText : `${formatMoney(minCents, language)} – ${maxText}`;
}

/** The party sizes of `tiers[index]`, or an empty text if there is one price for every size. */
export function formatPartySizes(tiers: readonly PriceTier[], index: number): string {
  const min = tiers[index]?.minPartySize ?? 1;
  const nextTier = tiers[index + 1];
  if (!nextTier) return min > 1 ? t('pricing.partySize.atLeast', { min }) : '';
  const max = nextTier.minPartySize - 1;
  return min === max
    ? t('reservations.people', { count: min })
    : t('pricing.partySize.range', { min, max });
}
