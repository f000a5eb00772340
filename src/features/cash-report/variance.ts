import { t } from 'i18next';

import type { Status } from '@/components';
import type { Formatter } from '@/features/workspace';

/** `varianceCents` is the counted cash minus the expected cash. */
export function describeVariance(varianceCents: number, formatter: Formatter): Status {
  if (varianceCents === 0) return { label: t('drawers.variance.none'), tone: 'success' };
  const amount = formatter.formatMoney(Math.abs(varianceCents));
  return varianceCents < 0
    ? { label: t('drawers.variance.short', { amount }), tone: 'error' }
    : { label: t('drawers.variance.over', { amount }), tone: 'warning' };
}
