import { t } from 'i18next';

import type { ActivityResponse, PricePeriod, ProductResponse, SlotResponse } from '@/api';
import type { IconName } from '@/components';
import type { Tone } from '@/constants/theme';
import { formatStockQuantity, getStockAlert, PRODUCT_ICONS } from '@/features/products';
import { hasEnded, hasStarted } from '@/features/slots';
import { matchesSearch } from '@/lib/text';
import type { BasketItem } from '@/stores/basketStore';

/** A tile of the grid. Its fields are primitives, so that tiles can be compared shallowly. */
export type CatalogItem = {
  id: string;
  kind: BasketItem['kind'];
  name: string;
  category: string;
  icon: IconName;
  /** Undefined for a gift card, whose amount the buyer chooses. */
  priceCents?: number;
  /** Set for a ticket whose price depends on its slot, its day or its party. */
  hasPriceRules?: boolean;
  /** With `priceCents`, the range of the prices by party size. */
  lowestPriceCents?: number;
  hint?: string;
  hintTone?: Tone;
  barcode?: string | null;
  /** Set for a product whose stock is tracked. */
  stockQty?: number;
  /** Set for a ticket that takes a slot. */
  timedActivityId?: string;
};

export const GIFT_CARD_ID = 'gift_card';

/** The next slot with room, or else one in progress, as the server would choose. */
export function findNextSlot(
  slots: readonly SlotResponse[],
  activityId: string,
  now: Date,
): SlotResponse | undefined {
  const candidates = slots.filter(
    (slot) =>
      slot.activityId === activityId &&
      slot.status === 'open' &&
      slot.availableCount > 0 &&
      !hasEnded(slot, now),
  );
  return candidates.find((slot) => !hasStarted(slot, now)) ?? candidates[0];
}

function describePrice(ticketTypeId: string, period?: PricePeriod): Partial<CatalogItem> {
  const tiers = period?.prices.find((price) => price.ticketTypeId === ticketTypeId)?.tiers;
  if (!tiers) return {};
  const amounts = tiers.map((tier) => tier.unitCents);
  const [lowestPriceCents, priceCents] = [Math.min(...amounts), Math.max(...amounts)];
  return { hasPriceRules: true, priceCents, lowestPriceCents };
}

/** `period` holds the server's prices for the next slot of an activity with price rules. */
export function buildTicketItems(
  activity: ActivityResponse,
  slotHint: string,
  period?: PricePeriod,
): CatalogItem[] {
  const isTimed = activity.admission === 'timed';
  return activity.ticketTypes
    .filter((ticketType) => !ticketType.archived)
    .map((ticketType) => ({
      id: ticketType.id,
      kind: 'ticket_type',
      name: `${activity.name} · ${ticketType.label}`,
      category: t(isTimed ? 'selling.categories.activities' : 'selling.categories.entry'),
      icon: isTimed ? 'clock' : 'tag',
      priceCents: ticketType.priceCents,
      ...describePrice(ticketType.id, period),
      ...(isTimed && { hint: slotHint, timedActivityId: activity.id }),
    }));
}

export function buildGiftCardItem(): CatalogItem {
  return {
    id: GIFT_CARD_ID,
    kind: 'gift_card',
    name: t('selling.giftCard.title'),
    category: t('selling.categories.giftCards'),
    icon: 'gift',
  };
}

function describeStock(product: ProductResponse): Partial<CatalogItem> {
  const { stockQty } = product;
  const alert = getStockAlert(product);
  if (!alert) return { stockQty, hint: t('selling.inStock', { qty: stockQty }) };
  const hint = stockQty === 0 ? alert.label : `${alert.label} · ${formatStockQuantity(stockQty)}`;
  return { stockQty, hint, hintTone: alert.tone };
}

export function buildProductItem(product: ProductResponse): CatalogItem {
  return {
    id: product.id,
    kind: 'product',
    name: product.name,
    category: product.category ?? t('selling.categories.shop'),
    icon: PRODUCT_ICONS[product.icon],
    priceCents: product.priceCents,
    barcode: product.barcode,
    ...(product.tracksStock && describeStock(product)),
  };
}

export function toBasketItem(item: CatalogItem): BasketItem {
  const { id, kind, name, priceCents = 0, hasPriceRules } = item;
  return { kind, itemId: id, label: name, unitCents: priceCents, hasPriceRules };
}

/** Tickets first, then the gift card, then products; each in the order of `favoriteIds`. */
export function listFavorites(items: CatalogItem[], favoriteIds: string[]): CatalogItem[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const favorites = favoriteIds.flatMap((id) => itemsById.get(id) ?? []);
  if (favorites.length === 0) return [];
  return [
    ...favorites.filter(({ kind }) => kind === 'ticket_type'),
    buildGiftCardItem(),
    ...favorites.filter(({ kind }) => kind === 'product'),
  ];
}

export function searchItems(items: CatalogItem[], search: string): CatalogItem[] {
  return items.filter(({ name, category, barcode }) =>
    matchesSearch(`${name} ${category} ${barcode ?? ''}`, search),
  );
}
