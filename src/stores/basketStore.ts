import { create } from 'zustand';

import type { Discount } from '@/api';

import { useAuthStore } from './authStore';

export const MAX_LINE_QUANTITY = 2000;

export type BasketSlot = { id: string; activityId: string; startsAt: string };

export type BasketItem = {
  kind: 'product' | 'ticket_type' | 'gift_card';
  /** The id of the product or the ticket type; the same constant for every gift card. */
  itemId: string;
  label: string;
  unitCents: number;
  /** Makes `unitCents` provisional until the server has priced the basket. */
  hasPriceRules?: boolean;
  /** Set for a timed ticket. */
  slot?: BasketSlot;
};

export type BasketLine = BasketItem & { key: string; qty: number; discount?: Discount };

export type Basket = {
  locationId: string | null;
  /** An unchanged line keeps its identity, so that its memoized row does not render again. */
  lines: BasketLine[];
  discount: Discount | null;
  promoCode: string | null;
  customer: { id: string; name: string } | null;
  /** The sale that is in Checkout, which reopens after a lock. */
  checkout: { saleId: string; isResumed: boolean } | null;
};

const EMPTY_BASKET = { lines: [], discount: null, promoCode: null, customer: null, checkout: null };

/** Held in memory outside the component tree, so it survives going offline and locking. */
export const useBasketStore = create<Basket>(() => ({ locationId: null, ...EMPTY_BASKET }));

export function clearBasket(): void {
  useBasketStore.setState(EMPTY_BASKET);
}

useAuthStore.subscribe(({ token }) => token === null && clearBasket());

/** Empties a basket that was filled at another location, whose items cannot be sold here. */
export function setBasketLocation(locationId: string): void {
  if (useBasketStore.getState().locationId === locationId) return;
  useBasketStore.setState({ locationId, ...EMPTY_BASKET });
}

function updateLines(update: (lines: BasketLine[]) => BasketLine[]): void {
  useBasketStore.setState((basket) => {
    const lines = update(basket.lines).filter((line) => line.qty > 0);
    // A discount must not carry over to the next customer.
    return lines.length > 0 ? { lines } : { lines, discount: null, promoCode: null };
  });
}

function updateLine(key: string, values: Partial<BasketLine>): void {
  updateLines((lines) => lines.map((line) => (line.key === key ? { ...line, ...values } : line)));
}

/** A quantity of 0 removes the line. */
export function setLineQuantity(key: string, qty: number): void {
  updateLine(key, { qty: Math.min(qty, MAX_LINE_QUANTITY) });
}

export function addBasketItem(item: BasketItem): void {
  const key = item.kind === 'gift_card' ? `${item.itemId}:${item.unitCents}` : item.itemId;
  const line = useBasketStore.getState().lines.find((candidate) => candidate.key === key);
  if (line) setLineQuantity(key, line.qty + 1);
  else updateLines((lines) => [...lines, { ...item, key, qty: 1 }]);
}

export function findBasketSlot(activityId: string): BasketSlot | undefined {
  return useBasketStore.getState().lines.find((line) => line.slot?.activityId === activityId)?.slot;
}

/** Moves all of an activity's tickets to `slot`, because a party goes together. */
export function setBasketSlot(slot: BasketSlot): void {
  updateLines((lines) =>
    lines.map((line) => (line.slot?.activityId === slot.activityId ? { ...line, slot } : line)),
  );
}

/** A null `lineKey` addresses the whole basket. */
export function setBasketDiscount(lineKey: string | null, discount: Discount | null): void {
  if (lineKey === null) useBasketStore.setState({ discount });
  else updateLine(lineKey, { discount: discount ?? undefined });
}

/** Applies catalog prices that changed after their lines were added. */
export function updateBasketPrices(findPrice: (itemId: string) => number | undefined): void {
  for (const { key, itemId, unitCents } of useBasketStore.getState().lines) {
    const priceCents = findPrice(itemId) ?? unitCents;
    if (priceCents !== unitCents) updateLine(key, { unitCents: priceCents });
  }
}

export function countUnits(lines: readonly BasketLine[]): number {
  return lines.reduce((count, line) => count + line.qty, 0);
}
