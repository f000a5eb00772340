import BigNumber from 'bignumber.js';

import type { Language } from './language';
import { formatDecimal } from './numbers';

const BANKNOTE_CENTS = [500, 1000, 2000, 5000, 10000];
const MAX_SUGGESTION_COUNT = 3;

function createFormats(fractionDigits: number): Record<Language, Intl.NumberFormat> {
  const options = {
    style: 'currency',
    currency: 'EUR',
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  } as const;
  return {
    en: new Intl.NumberFormat('en-GB', options),
    fr: new Intl.NumberFormat('fr-FR', options),
  };
}

const CENT_FORMATS = createFormats(2);
const EURO_FORMATS = createFormats(0);

function applyFormat(format: Intl.NumberFormat, amountCents: number): string {
  // Intl writes a hyphen for the minus sign, and keeps the sign of a negated zero.
  return `${amountCents < 0 ? '−' : ''}${format.format(Math.abs(amountCents) / 100)}`;
}

export function formatMoney(amountCents: number, language: Language): string {
  return applyFormat(CENT_FORMATS[language], amountCents);
}

/** Omits the cents when they are zero. */
export function formatShortMoney(amountCents: number, language: Language): string {
  const formats = amountCents % 100 === 0 ? EURO_FORMATS : CENT_FORMATS;
  return applyFormat(formats[language], amountCents);
}

/** The editable text of an amount, which `parseMoney` reads back. */
export function formatMoneyInput(amountCents: number, language: Language): string {
  return formatDecimal(new BigNumber(amountCents).shiftedBy(-2).toFixed(2), language);
}

/** Returns the cents in `text`, or null unless it has at most two decimals after a point or comma. */
export function parseMoney(text: string): number | null {
  const decimal = text.replace(/[\s€]/g, '').replace(',', '.');
  if (!/^(\d{1,7}(\.\d{0,2})?|\.\d{1,2})$/.test(decimal)) return null;
  return new BigNumber(decimal).shiftedBy(2).toNumber();
}

/** A provisional total; the server's is the one that is charged. */
export function computeTotal(lines: readonly { qty: number; unitCents: number }[]): number {
  return lines
    .reduce((total, line) => total.plus(BigNumber(line.unitCents).times(line.qty)), BigNumber(0))
    .toNumber();
}

export function computeChange(tenderedCents: number, dueCents: number): number {
  return new BigNumber(tenderedCents).minus(dueCents).toNumber();
}

/** The round amounts above `dueCents` that a customer is likely to hand over. */
export function suggestCashAmounts(dueCents: number): number[] {
  const amounts = BANKNOTE_CENTS.map((note) => Math.ceil(dueCents / note) * note);
  return [...new Set(amounts)]
    .filter((amount) => amount > dueCents)
    .sort((first, second) => first - second)
    .slice(0, MAX_SUGGESTION_COUNT);
}
