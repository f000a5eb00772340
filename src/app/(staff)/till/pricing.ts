import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { SaleCreate, SaleLineInput } from '@/api';
import { getProblem } from '@/api/errors';
import { previewSale } from '@/api/generated/sdk.gen';
import { useWorkspace } from '@/features/workspace';
import { computeDiscount } from '@/lib/discounts';
import { computeTotal } from '@/lib/money';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import {
  type Basket,
  type BasketLine,
  updateBasketPrices,
  useBasketStore,
} from '@/stores/basketStore';
import { useIsOnline } from '@/stores/connectionStore';

type BasketContent = Pick<Basket, 'lines' | 'discount'>;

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

export function toSaleContent(basket: BasketContent): Pick<SaleCreate, 'lines' | 'discount'> {
  return { lines: basket.lines.flatMap(toSaleLines), discount: basket.discount };
}

/** The amount that a basket discount reduces: the lines after their own, without gift cards. */
export function computeDiscountableTotal(lines: BasketLine[]): number {
  return lines
    .filter((line) => line.kind !== 'gift_card')
    .map((line) => computeTotal([line]) - computeDiscount(computeTotal([line]), line.discount))
    .reduce((total, amountCents) => total + amountCents, 0);
}

function computeProvisionalTotal({ lines, discount }: BasketContent): number {
  const discountableCents = computeDiscountableTotal(lines);
  const giftCardCents = computeTotal(lines.filter((line) => line.kind === 'gift_card'));
  return giftCardCents + discountableCents - computeDiscount(discountableCents, discount);
}

type BasketTotals = {
  /** Undefined while price rules may change it and the server has not priced the basket. */
  totalCents?: number;
  /** The total once it is the server's. */
  pricedTotalCents?: number;
  discountCents: number;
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
  const content = useMemo(() => ({ lines, discount }), [lines, discount]);
  const saleContent = useMemo(() => toSaleContent(content), [content]);
  const hasPriceRules = lines.some((line) => line.hasPriceRules);
  const isSettled = useDebouncedValue(content) === content || hasPriceRules;
  const { data: preview, error } = useQuery({
    queryKey: [{ tags: ['inventory', 'catalog'] }, locationId, saleContent],
    queryFn: async ({ signal }) => {
      const body = { locationId, ...saleContent };
      return (await previewSale({ body, signal, throwOnError: true })).data;
    },
    enabled: isSettled && isOnline && lines.length > 0,
  });
  useEffect(() => {
    updateBasketPrices((itemId) => {
      const index = saleContent.lines.findIndex((line) => line.ticketTypeId === itemId);
      return preview?.lines[index]?.unitCents;
    });
  }, [preview, saleContent]);

  const totalCents = preview?.totalCents ?? computeProvisionalTotal(content);
  return {
    totalCents: preview || !hasPriceRules ? totalCents : undefined,
    pricedTotalCents: preview?.totalCents,
    discountCents: preview?.discountCents ?? computeTotal(lines) - totalCents,
    vatCents: preview?.vat.reduce((total, rate) => total + rate.vatCents, 0),
    refusal: getProblem(error) && error,
  };
}
