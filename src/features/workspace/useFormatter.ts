import { useMemo } from 'react';

import {
  type DateStyle,
  formatDate,
  formatTime,
  type LocalDate,
  toBusinessDate,
} from '@/lib/dates';
import { formatMoney, formatShortMoney } from '@/lib/money';
import { capitalizeText } from '@/lib/text';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { useLanguage } from '@/lib/useLanguage';

import { useWorkspace } from './context';

export type Formatter = {
  formatMoney(amountCents: number): string;
  formatShortMoney(amountCents: number): string;
  /** For use within a sentence; French day names start in lower case. */
  formatDate(date: LocalDate, style: DateStyle): string;
  formatDateHeading(date: LocalDate, style: DateStyle): string;
  formatTime(instant: Date | string): string;
  formatTimeRange(range: { startsAt: string; endsAt: string }): string;
  formatDateTime(instant: string): string;
};

/** Formats in the member's language and the location's time zone. */
export function useFormatter(): Formatter {
  const language = useLanguage();
  const { timezone } = useWorkspace().location;
  return useMemo(
    () => ({
      formatMoney: (amountCents) => formatMoney(amountCents, language),
      formatShortMoney: (amountCents) => formatShortMoney(amountCents, language),
      formatDate: (date, style) => formatDate(date, style, language),
      formatDateHeading: (date, style) => capitalizeText(formatDate(date, style, language)),
      formatTime: (instant) => formatTime(instant, timezone),
      formatTimeRange: ({ startsAt, endsAt }) =>
        `${formatTime(startsAt, timezone)}\u00a0–\u00a0${formatTime(endsAt, timezone)}`,
      formatDateTime: (instant) =>
        `${formatDate(toBusinessDate(instant, timezone), 'short', language)}, ${formatTime(instant, timezone)}`,
    }),
    [language, timezone],
  );
}

/** The location's current calendar day. */
export function useToday(): LocalDate {
  return toBusinessDate(useCurrentTime(), useWorkspace().location.timezone);
}
