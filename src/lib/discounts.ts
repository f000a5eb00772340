import BigNumber from 'bignumber.js';

type DiscountSize = { percent?: string | null; amountCents?: number | null };

/** A provisional amount, capped at `totalCents`; the server's is the one that is applied. */
export function computeDiscount(totalCents: number, discount?: DiscountSize | null): number {
  const amountCents = discount?.percent
    ? BigNumber(totalCents).times(discount.percent).shiftedBy(-2).integerValue().toNumber()
    : (discount?.amountCents ?? 0);
  return Math.min(amountCents, totalCents);
}
