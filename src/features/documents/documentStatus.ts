import { t } from 'i18next';

import type { DocumentStatus, DocumentSummary } from '@/api';
import type { Status } from '@/components';
import type { Tone } from '@/constants/theme';

type DisplayedStatus = DocumentStatus | 'overdue' | 'expired' | 'unpaid' | 'issued' | 'credited';

const TONES: Record<DisplayedStatus, Tone> = {
  draft: 'neutral',
  sent: 'primary',
  issued: 'primary',
  expired: 'neutral',
  accepted: 'success',
  refused: 'error',
  unpaid: 'warning',
  partially_paid: 'warning',
  overdue: 'error',
  paid: 'success',
  cancelled: 'error',
  credited: 'error',
};

/** An invoice has its own labels for two statuses. */
export const INVOICE_STATUSES: Partial<Record<string, DisplayedStatus>> = {
  sent: 'unpaid',
  cancelled: 'credited',
};

function getDisplayedStatus(document: DocumentSummary): DisplayedStatus {
  if (document.isOverdue) return 'overdue';
  if (document.isExpired) return 'expired';
  if (document.type === 'credit_note') return 'issued';
  return (document.type === 'invoice' && INVOICE_STATUSES[document.status]) || document.status;
}

export function getDocumentStatus(document: DocumentSummary): Status {
  const status = getDisplayedStatus(document);
  return { label: t(`documents.status.${status}`), tone: TONES[status] };
}

export function getDocumentTitle({ number, type }: DocumentSummary): string {
  return number ?? t(`documents.drafts.${type}`);
}

export function getBuyerName({ buyer }: DocumentSummary): string {
  return buyer.company || buyer.name;
}

export function isClosed({ status }: DocumentSummary): boolean {
  return status === 'refused' || status === 'cancelled';
}

/** A credit note's total counts against its invoice. */
export function getSignedTotal({ type, totalCents }: DocumentSummary): number {
  return type === 'credit_note' ? -totalCents : totalCents;
}
