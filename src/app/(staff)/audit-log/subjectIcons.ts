import type { IconName } from '@/components';

export const SUBJECT_ICONS: Partial<Record<string, IconName>> = {
  activity: 'flag',
  cash_session: 'inbox',
  customer: 'user',
  data_request: 'download',
  document: 'file-text',
  gift_card: 'gift',
  location: 'map-pin',
  member: 'users',
  organization: 'briefcase',
  payment: 'credit-card',
  product: 'package',
  promo_code: 'percent',
  reservation: 'bookmark',
  resource: 'box',
  role: 'shield',
  sale: 'shopping-cart',
  shift: 'calendar',
  slot: 'clock',
  ticket_type: 'tag',
  till: 'monitor',
};
