import BigNumber from 'bignumber.js';

import type { Language } from './language';

/** Returns a percentage from 0 to 100 as the API's decimal string, or null. */
export function parsePercentage(text: string): string | null {
  const decimal = text.replace(/[\s%]/g, '').replace(',', '.');
  if (!/^\d{1,3}(\.\d{1,3})?$/.test(decimal) || Number(decimal) > 100) return null;
  return new BigNumber(decimal).toFixed();
}

/** The editable text of one of the API's decimal strings. */
export function formatDecimal(decimal: string, language: Language): string {
  return language === 'fr' ? decimal.replace('.', ',') : decimal;
}

export function formatPercentage(decimal: string, language: Language): string {
  return `${formatDecimal(decimal, language)}${language === 'fr' ? '\u00a0' : ''}%`;
}

/** Reads "9", "9:30", "0930", "9.30" or "9h30" as `HH:mm`, or returns null. */
export function parseClockTime(text: string): string | null {
  const [, hours, minutes = '00'] =
    /^(\d{1,2})[:.,h]?(\d{2})?$/i.exec(text.replace(/\s/g, '')) ?? [];
  if (hours === undefined || Number(hours) > 23 || Number(minutes) > 59) return null;
  return `${hours.padStart(2, '0')}:${minutes}`;
}
