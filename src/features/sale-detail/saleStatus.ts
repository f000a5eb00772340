import { t } from 'i18next';

import type { SaleStatus, SaleSummary } from '@/api';
import type { Status } from '@/components';
import type { Tone } from '@/constants/theme';

const TONES: Record<SaleStatus, Tone> = {
  open: 'warning',
  paid: 'success',
  refunded: 'neutral',
  cancelled: 'error',
  expired: 'neutral',
};

export function getSaleStatus({ status, refundedCents }: SaleSummary): Status {
  if (status === 'paid' && refundedCents > 0) {
    return { label: t('sales.status.partlyRefunded'), tone: 'primary' };
  }
  return { label: t(`sales.status.${status}`), tone: TONES[status] };
}

export function getSaleTitle({ receiptNumber }: SaleSummary): string {
  return receiptNumber === null ? t('sales.title') : t('sales.receiptNumber', { receiptNumber });
}
