import BigNumber from 'bignumber.js';

type DiscountSize = { percent?: string | null; amountCents?: number | null };

type LineDiscount = { discountCents: number | null; promoCents: number | null };

/** The part of a line's discount that no promo code gave. */
export function getManualDiscount({ discountCents, promoCents }: LineDiscount): number {
  return (discountCents ?? 0) - (promoCents ?? 0);
}

/** A provisional amount, capped at `totalCents`; the server's is the one that is applied. */
export function computeDiscount(totalCents: number, discount?: DiscountSize | null): number {
  const amountCents = discount?.percent
    ? BigNumber(totalCents).times(discount.percent).shiftedBy(-2).integerValue().toNumber()
    : (discount?.amountCents ?? 0);
  return Math.min(amountCents, totalCents);
}
