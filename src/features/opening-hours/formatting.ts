import { t } from 'i18next';

import { formatDate, type LocalDate, shiftDate } from '@/lib/dates';
import type { Language } from '@/lib/language';
import { capitalizeText } from '@/lib/text';

/** ISO weekdays: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const REFERENCE_MONDAY = '2024-01-01';

export function formatWeekday(weekday: number, language: Language): string {
  return formatDate(shiftDate(REFERENCE_MONDAY, weekday - 1), 'weekday', language);
}

/** `weekdays` are ascending. Three or more in a row read as a range, such as "Mon – Fri". */
export function formatWeekdays(weekdays: number[], language: Language): string {
  if (weekdays.length === WEEKDAYS.length) return t('openingHours.everyDay');
  const names = weekdays.map((weekday) => formatWeekday(weekday, language));
  const isRange = names.length > 2 && Math.max(...weekdays) - Math.min(...weekdays) < names.length;
  return capitalizeText(isRange ? `${names[0]} – ${names.at(-1)}` : names.join(', '));
}

export function formatDateRange(start: LocalDate, end: LocalDate, language: Language): string {
  const endText = formatDate(end, 'shortWithYear', language);
  if (start === end) return endText;
  const isSameYear = start.slice(0, 4) === end.slice(0, 4);
  return `${formatDate(start, isSameYear ? 'short' : 'shortWithYear', language)} – ${endText}`;
}
