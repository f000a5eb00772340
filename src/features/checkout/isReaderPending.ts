import type { PaymentResponse } from '@/api';

/** True for a payment that reserves its amount until the card reader's answer is recorded. */
export function isReaderPending({ status, method }: PaymentResponse): boolean {
  return status === 'pending' && (method === 'card' || method === 'terminal');
}
