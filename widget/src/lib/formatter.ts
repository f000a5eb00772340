const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
} as const;

export type Formatter = {
  formatMoney(amountCents: number): string;
  formatDate(date: string, style: keyof typeof DATE_STYLES): string;
  formatTime(instant: string): string;
  formatDateTime(instant: string): string;
  formatTimeRange(range: { startsAt: string; endsAt: string }): string;
};

export function createFormatter(locale: string, timeZone: string): Formatter {
  const formatTime = (instant: string): string =>
    new Date(instant).toLocaleTimeString(locale, { timeZone, timeStyle: 'short' });
  return {
    formatMoney: (amountCents) =>
      (amountCents / 100)
        .toLocaleString(locale, { style: 'currency', currency: 'EUR' })
        .replace('-', '−'),
    formatDate: (date, style) =>
      new Date(date).toLocaleDateString(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
    formatTime,
    formatDateTime: (instant) =>
      `${new Date(instant).toLocaleDateString(locale, { ...DATE_STYLES.short, timeZone })}, ${formatTime(instant)}`,
    formatTimeRange: ({ startsAt, endsAt }) =>
      `${formatTime(startsAt)}\u00a0–\u2060\u00a0${formatTime(endsAt)}`,
  };
}

export function formatDuration(durationMin: number): string {
  const [hours, minutes] = [Math.floor(durationMin / 60), durationMin % 60];
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}

/** Groups a ticket or gift card code in fives. */
export function formatCode(code: string): string {
  return code.replace(/.{5}(?!$)/g, '$& ');
}

/** Returns the cents in "25", "25.5" or "25,50", or null. */
export function parseMoney(text: string): number | null {
  const match = /^(\d{1,7})(?:[.,](\d{1,2}))?$/.exec(text.replace(/[\s€]/g, ''));
  return match && Number(match[1]) * 100 + Number((match[2] ?? '').padEnd(2, '0'));
}

/** Stands in for an amount that the server has not priced yet. */
export const UNKNOWN_AMOUNT = '–';
