import type { DayFigures } from '@/api';
import type { Period } from '@/features/period';
import { type LocalDate, shiftDate } from '@/lib/dates';

export const PRESET_DAY_COUNTS = { today: 1, week: 7, month: 30 } as const;

export type Preset = keyof typeof PRESET_DAY_COUNTS;

const MAX_DAILY_BAR_COUNT = 62;

export function getPresetPeriod(preset: Preset, today: LocalDate): Period {
  return { from: shiftDate(today, 1 - PRESET_DAY_COUNTS[preset]), to: today };
}

export type RevenueBars = { unit: 'day' | 'month'; bars: { date: LocalDate; cents: number }[] };

/** One bar per day, or per month when the days would be too many to read. */
export function groupRevenue(days: readonly DayFigures[]): RevenueBars {
  const unit = days.length > MAX_DAILY_BAR_COUNT ? 'month' : 'day';
  const centsByDate = new Map<LocalDate, number>();
  for (const { businessDate, revenueCents } of days) {
    const date = unit === 'day' ? businessDate : `${businessDate.slice(0, 7)}-01`;
    centsByDate.set(date, (centsByDate.get(date) ?? 0) + revenueCents);
  }
  return { unit, bars: [...centsByDate].map(([date, cents]) => ({ date, cents })) };
}

/** The rounded change in percent, or null when there is nothing to compare with. */
export function computePercentChange(value: number | null, previous: number | null): number | null {
  if (value === null || previous === null || previous <= 0) return null;
  return Math.round((100 * (value - previous)) / previous);
}
