import BigNumber from 'bignumber.js';

type PricedLine = { qty: number; unitCents: number; vatRate: string };

function roundCents(amount: BigNumber): number {
  return amount.integerValue(BigNumber.ROUND_HALF_UP).toNumber();
}

/** The provisional VAT on net prices, rounded per rate as the server rounds it. */
export function computeAddedVat(lines: readonly PricedLine[]): number {
  const netByRate = new Map<string, number>();
  for (const { qty, unitCents, vatRate } of lines) {
    netByRate.set(vatRate, (netByRate.get(vatRate) ?? 0) + qty * unitCents);
  }
  return [...netByRate]
    .map(([vatRate, netCents]) => roundCents(BigNumber(netCents).times(vatRate).shiftedBy(-2)))
    .reduce((total, vatCents) => total + vatCents, 0);
}

export function removeVat(grossCents: number, vatRate: string): number {
  const vat = BigNumber(grossCents).times(vatRate).dividedBy(BigNumber(vatRate).plus(100));
  return grossCents - roundCents(vat);
}
