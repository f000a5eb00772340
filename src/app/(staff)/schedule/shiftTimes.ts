import { getISODay } from 'date-fns/getISODay';
import { fromZonedTime } from 'date-fns-tz';

import { formatTime, type LocalDate, parseLocalDate, shiftDate } from '@/lib/dates';
import { parseClockTime } from '@/lib/numbers';

export const DAYS_PER_WEEK = 7;

export type Interval = { startsAt: string; endsAt: string };

/** Returns the Monday of the date's week. */
export function getWeekStart(date: LocalDate): LocalDate {
  return shiftDate(date, 1 - getISODay(parseLocalDate(date)));
}

export function listWeekDates(startDate: LocalDate): LocalDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDate(startDate, index));
}

/** An end that is not after the start falls on the next day. Returns null for an invalid time. */
export function parseInterval(
  values: { date: LocalDate; startTime: string; endTime: string },
  timezone: string,
): Interval | null {
  const startTime = parseClockTime(values.startTime);
  const endTime = parseClockTime(values.endTime);
  if (!startTime || !endTime) return null;
  const endDate = endTime > startTime ? values.date : shiftDate(values.date, 1);
  return {
    startsAt: fromZonedTime(`${values.date}T${startTime}`, timezone).toISOString(),
    endsAt: fromZonedTime(`${endDate}T${endTime}`, timezone).toISOString(),
  };
}

/** Intervals that only touch do not overlap. */
export function hasOverlap(first: Interval, second: Interval): boolean {
  return (
    Date.parse(first.startsAt) < Date.parse(second.endsAt) &&
    Date.parse(second.startsAt) < Date.parse(first.endsAt)
  );
}

export function countMinutes({ startsAt, endsAt }: Interval): number {
  return Math.round((Date.parse(endsAt) - Date.parse(startsAt)) / 60_000);
}

/** "35 h", or "7 h 30". */
export function formatDuration(minuteCount: number): string {
  const minutes = minuteCount % 60;
  const hours = `${Math.floor(minuteCount / 60)}\u00a0h`;
  return minutes === 0 ? hours : `${hours}\u00a0${String(minutes).padStart(2, '0')}`;
}

/** "9–17:30", for a grid cell. */
export function formatShortInterval({ startsAt, endsAt }: Interval, timezone: string): string {
  return [startsAt, endsAt]
    .map((instant) => formatTime(instant, timezone).replace(/^0|:00$/g, ''))
    .join('–');
}
