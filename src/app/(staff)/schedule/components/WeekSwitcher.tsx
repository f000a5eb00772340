import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DatePicker, IconButton, Row, Text, Touchable } from '@/components';
import { colors, radii, shadows, sizes } from '@/constants/theme';
import { useFormatter, useToday } from '@/features/workspace';
import { type LocalDate, shiftDate } from '@/lib/dates';

import { DAYS_PER_WEEK, getWeekStart } from '../shiftTimes';

export function useWeekLabel(startDate: LocalDate): string {
  const { formatDate } = useFormatter();
  const today = useToday();
  const endDate = shiftDate(startDate, DAYS_PER_WEEK - 1);
  const isOneMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const isThisYear = endDate.slice(0, 4) === today.slice(0, 4);
  const start = formatDate(startDate, isOneMonth ? 'day' : 'short');
  return `${start} – ${formatDate(endDate, isThisYear ? 'short' : 'shortWithYear')}`;
}

type WeekSwitcherProps = { startDate: LocalDate; onChange(startDate: LocalDate): void };

export function WeekSwitcher({ startDate, onChange }: WeekSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const label = useWeekLabel(startDate);
  const isCurrentWeek = startDate === getWeekStart(useToday());
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Row style={styles.bar}>
      <IconButton
        icon="chevron-left"
        label={t('schedule.previousWeek')}
        onPress={() => onChange(shiftDate(startDate, -DAYS_PER_WEEK))}
      />
      <Touchable
        aria-label={`${label}, ${t('common.chooseDate')}`}
        onPress={() => setIsPicking(true)}
        style={styles.label}
      >
        <Text variant="bodyStrong">{label}</Text>
        {isCurrentWeek && <Text variant="caption">{t('schedule.thisWeek')}</Text>}
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('schedule.nextWeek')}
        onPress={() => onChange(shiftDate(startDate, DAYS_PER_WEEK))}
      />
      {isPicking && (
        <DatePicker
          value={startDate}
          onSelect={(date) => onChange(getWeekStart(date))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  label: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
