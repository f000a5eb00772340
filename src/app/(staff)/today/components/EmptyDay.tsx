import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';
import { useToday } from '@/features/workspace';
import { type LocalDate, shiftDate } from '@/lib/dates';

type EmptyDayProps = {
  date: LocalDate;
  hasActivities: boolean;
  onChangeDate(date: LocalDate): void;
};

export function EmptyDay({ date, hasActivities, onChangeDate }: EmptyDayProps): ReactElement {
  const { t } = useTranslation();
  const isToday = date === useToday();
  if (!hasActivities) {
    return (
      <EmptyState
        icon="flag"
        title={t('today.noActivitiesTitle')}
        message={t('today.noActivitiesMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar"
      title={t(isToday ? 'today.noSlotsToday' : 'today.noSlots')}
      message={t('today.noSlotsMessage')}
      action={{
        label: t('today.nextDay'),
        variant: 'secondary',
        onPress: () => onChangeDate(shiftDate(date, 1)),
      }}
    />
  );
}
