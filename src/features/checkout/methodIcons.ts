import type { PaymentMethod } from '@/api';
import type { IconName } from '@/components';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  card: 'credit-card',
  cash: 'euro',
  cheque: 'edit-3',
  giftcard: 'gift',
  link: 'link',
  prepaid: 'upload',
  terminal: 'tablet',
  transfer: 'repeat',
  voucher: 'sun',
};
