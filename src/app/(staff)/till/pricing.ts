import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { SaleCreate, SaleLineInput } from '@/api';
import { getProblem } from '@/api/errors';
import { previewSale } from '@/api/generated/sdk.gen';
import { useWorkspace } from '@/features/workspace';
import { computeDiscount, getManualDiscount } from '@/lib/discounts';
import { computeTotal } from '@/lib/money';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import {
  type Basket,
  type BasketLine,
  updateBasketPrices,
  useBasketStore,
} from '@/stores/basketStore';
import { useIsOnline } from '@/stores/connectionStore';

type BasketContent = Pick<Basket, 'lines' | 'discount' | 'promoCode'>;

/** What the promo code takes off each line, by item id. */
type PromoShares = Record<string, number>;

function toSaleLines({
  kind,
  itemId,
  unitCents,
  qty,
  slot,
  discount,
}: BasketLine): SaleLineInput[] {
  if (kind === 'product') return [{ productId: itemId, qty, discount }];
  if (kind === 'ticket_type') return [{ ticketTypeId: itemId, slotId: slot?.id, qty, discount }];
  // Each gift card has its own code, and therefore its own line.
  return Array.from({ length: qty }, () => ({ giftCardAmountCents: unitCents }));
}

export function toSaleContent(basket: BasketContent): Pick<SaleCreate, keyof BasketContent> {
  const { lines, discount, promoCode } = basket;
  return { lines: lines.flatMap(toSaleLines), discount, promoCode };
}

/** The amount that a line's own discount reduces. */
export function computeLineTotal(line: BasketLine, promoShares: PromoShares): number {
  return computeTotal([line]) - (promoShares[line.itemId] ?? 0);
}

/** The amount that a basket discount reduces: the lines after their own, without gift cards. */
export function computeDiscountableTotal(
  lines: BasketLine[],
  promoShares: PromoShares = {},
): number {
  return lines
    .filter((line) => line.kind !== 'gift_card')
    .map((line) => {
      const totalCents = computeLineTotal(line, promoShares);
      return totalCents - computeDiscount(totalCents, line.discount);
    })
    .reduce((total, amountCents) => total + amountCents, 0);
}

function computeProvisionalTotal({ lines, discount }: BasketContent): number {
  const discountableCents = computeDiscountableTotal(lines);
  const giftCardCents = computeTotal(lines.filter((line) => line.kind === 'gift_card'));
  return giftCardCents + discountableCents - computeDiscount(discountableCents, discount);
}

type BasketTotals = {
  /** Undefined while price rules or a code may change it and the server has not priced the basket. */
  totalCents?: number;
  /**
   * The total that a sale must match: `totalCents`, or the provisional one after a failed preview.
   * Undefined while the preview that `totalCents` needs is pending.
   */
  expectedTotalCents?: number;
  /** The manual discounts, without the promo code's. */
  discountCents: number;
  promoCents: number;
  promoShares: PromoShares;
  /** Undefined until the server has priced the current basket. */
  vatCents?: number;
  /** The server's reason for not selling this basket. */
  refusal?: unknown;
};

/** The server's totals, and provisional ones until they arrive. */
export function useBasketTotals(): BasketTotals {
  const locationId = useWorkspace().location.id;
  const isOnline = useIsOnline();
  const lines = useBasketStore((basket) => basket.lines);
  const discount = useBasketStore((basket) => basket.discount);
  const promoCode = useBasketStore((basket) => basket.promoCode);
  // The sale in Checkout may hold the code's last use, for which a preview would be refused.
  const holdsPromoUse = useBasketStore((basket) => Boolean(basket.promoCode && basket.checkout));
  const content = useMemo(() => ({ lines, discount, promoCode }), [lines, discount, promoCode]);
  const saleContent = useMemo(() => toSaleContent(content), [content]);
  const needsServerPrice = promoCode !== null || lines.some((line) => line.hasPriceRules);
  const isSettled = useDebouncedValue(content) === content || needsServerPrice;
  const { data: preview, error } = useQuery({
    queryKey: [{ tags: ['inventory', 'catalog'] }, locationId, saleContent],
    queryFn: async ({ signal }) => {
      const body = { locationId, ...saleContent };
      return (await previewSale({ body, signal, throwOnError: true })).data;
    },
    enabled: isSettled && isOnline && lines.length > 0 && !holdsPromoUse,
  });
  useEffect(() => {
    updateBasketPrices((itemId) => {
      const index = saleContent.lines.findIndex((line) => line.ticketTypeId === itemId);
      return preview?.lines[index]?.unitCents;
    });
  }, [preview, saleContent]);

  const totalCents = preview?.totalCents ?? computeProvisionalTotal(content);
  const isTotalKnown = preview !== undefined || !needsServerPrice;
  return {
    totalCents: isTotalKnown ? totalCents : undefined,
    expectedTotalCents: isTotalKnown || error ? totalCents : undefined,
    discountCents: preview ? getManualDiscount(preview) : computeTotal(lines) - totalCents,
    promoCents: preview?.promoCents ?? 0,
    promoShares: Object.fromEntries(
      saleContent.lines.flatMap(({ ticketTypeId }, index) =>
        ticketTypeId ? [[ticketTypeId, preview?.lines[index]?.promoCents ?? 0]] : [],
      ),
    ),
    vatCents: preview?.vat.reduce((total, rate) => total + rate.vatCents, 0),
    refusal: !holdsPromoUse && getProblem(error) && error,
  };
}
