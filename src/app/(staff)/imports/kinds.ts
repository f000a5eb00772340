import type { ImportKind } from '@/api';
import type { IconName } from '@/components';

/** In the order in which a venue imports them. */
export const IMPORT_KINDS: ImportKind[] = ['customers', 'products', 'gift_cards', 'reservations'];

export const KIND_ICONS: Record<ImportKind, IconName> = {
  customers: 'users',
  products: 'package',
  gift_cards: 'gift',
  reservations: 'bookmark',
};
