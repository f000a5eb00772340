import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import { formatInTimeZone } from 'date-fns-tz';

import type { Language } from './language';

/** A calendar day without a time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

const LOCALES = { en: enGB, fr };

const DATE_PATTERNS = {
  full: 'EEEE d MMMM yyyy',
  long: 'EEEE d MMMM',
  medium: 'EEE d MMM',
  short: 'd MMM',
  shortWithYear: 'd MMM yyyy',
  month: 'LLLL yyyy',
  shortMonth: 'LLL',
  weekday: 'EEE',
  longWeekday: 'EEEE',
  day: 'd',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Noon on the device's clock, which exists on every day in every zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(`${date}T12:00`);
}

export function toLocalDate(deviceDate: Date): LocalDate {
  return format(deviceDate, 'yyyy-MM-dd');
}

export function toBusinessDate(instant: Date | string, timezone: string): LocalDate {
  return formatInTimeZone(instant, timezone, 'yyyy-MM-dd');
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function formatDate(date: LocalDate, style: DateStyle, language: Language): string {
  return format(parseLocalDate(date), DATE_PATTERNS[style], { locale: LOCALES[language] });
}

export function formatTime(instant: Date | string, timezone: string): string {
  return formatInTimeZone(instant, timezone, 'HH:mm');
}
