import { t } from 'i18next';
import { array, object, string } from 'yup';

import type { Admission, OpeningRuleFields, OpeningRuleResponse } from '@/api';
import { WEEKDAYS } from '@/features/opening-hours';
import type { LocalDate } from '@/lib/dates';
import { parseClockTime } from '@/lib/numbers';
import { clockTimeSchema, createIntegerSchema } from '@/lib/validation';

const MIN_INTERVAL_MIN = 10;

export type RuleValues = {
  name: string;
  isSeason: boolean;
  startDate: LocalDate;
  hasEndDate: boolean;
  endDate: LocalDate | null;
  weekdays: number[];
  /** "allDay" is the only mode of open admission. */
  mode: 'interval' | 'list' | 'allDay';
  startTimes: string[];
  /** Typed but not yet added; it is saved too. */
  newStartTime: string;
  openingTime: string;
  closingTime: string;
  intervalMin: string;
};

export const RULE_SCHEMA = object({
  weekdays: array().min(1, () => t('openingHours.weekdaysRequired')),
  endDate: string()
    .nullable()
    .test('endDate', (endDate, { parent, createError }) => {
      const { isSeason, hasEndDate, startDate } = parent as RuleValues;
      if (!isSeason && !hasEndDate) return true;
      if (!endDate) return createError({ message: t('validation.required') });
      return endDate >= startDate || createError({ message: t('openingHours.endBeforeStart') });
    }),
  newStartTime: string().when(['mode', 'startTimes'], ([mode, startTimes], schema, { value }) =>
    mode === 'list' && (value || startTimes.length === 0) ? clockTimeSchema : schema,
  ),
  openingTime: string().when('mode', { is: 'list', otherwise: () => clockTimeSchema }),
  closingTime: string().when('mode', { is: 'list', otherwise: () => clockTimeSchema }),
  intervalMin: string().when('mode', {
    is: 'interval',
    then: () => createIntegerSchema(MIN_INTERVAL_MIN, 24 * 60),
  }),
});

export function createRuleValues(
  activity: { admission: Admission; durationMin: number },
  rule: OpeningRuleResponse | undefined,
  today: LocalDate,
): RuleValues {
  const timedMode = rule?.startTimes.length ? 'list' : 'interval';
  return {
    name: rule?.name ?? '',
    isSeason: rule?.isSeason ?? false,
    startDate: rule?.startDate ?? today,
    hasEndDate: Boolean(rule?.endDate),
    endDate: rule?.endDate ?? null,
    weekdays: rule?.weekdays ?? WEEKDAYS,
    mode: activity.admission === 'open' ? 'allDay' : timedMode,
    startTimes: rule?.startTimes ?? [],
    newStartTime: '',
    openingTime: rule?.openingTime ?? '10:00',
    closingTime: rule?.closingTime ?? '18:00',
    intervalMin: String(rule?.intervalMin ?? Math.max(activity.durationMin, MIN_INTERVAL_MIN)),
  };
}

export function mergeStartTimes({ startTimes, newStartTime }: RuleValues): string[] {
  const time = parseClockTime(newStartTime);
  return time ? [...new Set([...startTimes, time])].sort() : startTimes;
}

export function toRuleFields(values: RuleValues): OpeningRuleFields {
  const { isSeason, startDate, weekdays, mode } = values;
  const times =
    mode === 'list'
      ? { startTimes: mergeStartTimes(values) }
      : {
          openingTime: parseClockTime(values.openingTime),
          closingTime: parseClockTime(values.closingTime),
          intervalMin: mode === 'interval' ? Number(values.intervalMin) : null,
        };
  const endDate = isSeason || values.hasEndDate ? values.endDate : null;
  return { name: isSeason ? values.name : '', isSeason, startDate, endDate, weekdays, ...times };
}
