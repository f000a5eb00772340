import type { BasketItem } from '@/stores/basketStore';

export type TillSheet =
  | { name: 'camera' | 'clear' | 'customer' | 'giftCard' | 'promoCode' | 'setAside' }
  | { name: 'discount'; lineKey: string | null }
  // `item` is added once its slot is chosen.
  | { name: 'slot'; activityId: string; item?: BasketItem };

/** Both keep their identity between renders, for the sake of memoized rows. */
export type BasketActions = {
  openSheet(sheet: TillSheet): void;
  addBarcode(barcode: string): void;
};

export type PaymentAction = { isPaying: boolean; onPay(expectedTotalCents: number): void };
