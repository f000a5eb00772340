import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type DaySummary, listDaysOptions } from '@/api';
import { Column, DatePicker, IconButton, Row, Text, TextButton, Touchable } from '@/components';
import { colors, radii, spacing } from '@/constants/theme';
import { useFormatter, useToday, useWorkspace } from '@/features/workspace';
import { countDaysBetween, type LocalDate, shiftDate } from '@/lib/dates';

const DAY_COUNT = 7;
const LEADING_DAY_COUNT = 2;

const DOT_COLORS = {
  available: colors.success,
  full: colors.warning,
  closed: colors.error,
  past: colors.neutral,
  empty: colors.divider,
};

function getDayState(day: DaySummary | undefined, today: LocalDate): keyof typeof DOT_COLORS {
  if (!day) return 'empty';
  if (day.businessDate < today) return 'past';
  if (day.openSlotCount === 0) return 'closed';
  return day.availableCount === 0 ? 'full' : 'available';
}

type DayStripProps = { date: LocalDate; onChange(date: LocalDate): void };

export function DayStrip({ date, onChange }: DayStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateHeading } = useFormatter();
  const today = useToday();
  const locationId = useWorkspace().location.id;
  const [isPicking, setIsPicking] = useState(false);
  const [startDate, setStartDate] = useState(() => shiftDate(date, -LEADING_DAY_COUNT));
  // The range shifts only when a day at either end is selected, so tap targets do not move.
  const selectedIndex = countDaysBetween(startDate, date);
  if (selectedIndex <= 0 || selectedIndex >= DAY_COUNT - 1) {
    setStartDate(shiftDate(date, -LEADING_DAY_COUNT));
  }
  const { data } = useQuery({
    ...listDaysOptions({ query: { locationId, startDate, dayCount: DAY_COUNT } }),
    placeholderData: keepPreviousData,
  });
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => shiftDate(startDate, index));

  return (
    <Column gap="none">
      <Row gap="xs" style={styles.header}>
        <Text variant="bodyStrong" grow>
          {formatDateHeading(date, date.slice(0, 4) === today.slice(0, 4) ? 'long' : 'full')}
        </Text>
        {date !== today && <TextButton label={t('common.today')} onPress={() => onChange(today)} />}
        <IconButton
          icon="calendar"
          label={t('common.chooseDate')}
          color="primary"
          onPress={() => setIsPicking(true)}
        />
      </Row>
      <Row gap="none" role="tablist" style={styles.days}>
        {dates.map((day) => {
          const state = getDayState(
            data?.items.find((item) => item.businessDate === day),
            today,
          );
          return (
            <Touchable
              key={day}
              role="tab"
              aria-selected={day === date}
              aria-label={`${formatDateHeading(day, 'long')}, ${t(`slots.days.${state}`)}`}
              onPress={() => onChange(day)}
              style={[styles.day, day === date && styles.selectedDay]}
            >
              <Text
                variant="caption"
                color={day === date ? 'textPrimary' : undefined}
                numberOfLines={1}
              >
                {formatDateHeading(day, 'weekday').replace('.', '')}
              </Text>
              <Text
                variant="cardTitle"
                color={day === today && day !== date ? 'primaryText' : undefined}
              >
                {formatDateHeading(day, 'day')}
              </Text>
              <View style={[styles.dot, { backgroundColor: DOT_COLORS[state] }]} />
            </Touchable>
          );
        })}
      </Row>
      {isPicking && (
        <DatePicker value={date} onSelect={onChange} onClose={() => setIsPicking(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.md, marginRight: -spacing.sm, marginBottom: -spacing.xs },
  days: { marginHorizontal: -spacing.sm, marginBottom: -spacing.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  dot: { width: 6, height: 6, marginVertical: 2, borderRadius: radii.pill },
});
