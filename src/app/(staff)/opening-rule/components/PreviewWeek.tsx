import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PreviewDay } from '@/api';
import { Column, Divider, Row, Text } from '@/components';
import { useFormatter } from '@/features/workspace';

const MAX_LISTED_TIME_COUNT = 8;

type DayRange = { startDate: string; endDate: string; times: string[] };

/** Merges consecutive days that have the same times. */
function mergeDays(days: PreviewDay[], formatTimes: (day: PreviewDay) => string[]): DayRange[] {
  const ranges: DayRange[] = [];
  for (const day of days) {
    const times = formatTimes(day);
    const previous = ranges.at(-1);
    if (previous?.times.join() === times.join()) previous.endDate = day.businessDate;
    else ranges.push({ startDate: day.businessDate, endDate: day.businessDate, times });
  }
  return ranges;
}

function abbreviateTimes(times: string[]): string {
  if (times.length <= MAX_LISTED_TIME_COUNT) return times.join(', ');
  return `${times.slice(0, 3).join(', ')} … ${times.at(-1)}`;
}

function RangeRow({ startDate, endDate, times }: DayRange): ReactElement {
  const { t } = useTranslation();
  const { formatDateHeading } = useFormatter();
  const dates = [...new Set([startDate, endDate])].map((date) => formatDateHeading(date, 'medium'));
  return (
    <Column gap="none">
      <Row style={styles.heading}>
        <Text variant="label">{dates.join(' – ')}</Text>
        {times.length > 1 && (
          <Text variant="metadata">
            {t('openingHours.slotsPerDay', { slotCount: times.length })}
          </Text>
        )}
      </Row>
      <Text color={times.length > 0 ? 'textPrimary' : 'textSecondary'} tabular>
        {abbreviateTimes(times) || t('openingHours.preview.noSlot')}
      </Text>
    </Column>
  );
}

export function PreviewWeek({ days }: { days: PreviewDay[] }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatter();
  const ranges = mergeDays(days, ({ slots }) =>
    slots.map((slot) => (slots.length === 1 ? formatTimeRange(slot) : formatTime(slot.startsAt))),
  );
  return (
    <Column gap="sm">
      <Text variant="overline">{t('openingHours.preview.firstWeek')}</Text>
      {ranges.map((range, index) => (
        <Fragment key={range.startDate}>
          {index > 0 && <Divider />}
          <RangeRow {...range} />
        </Fragment>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
});
