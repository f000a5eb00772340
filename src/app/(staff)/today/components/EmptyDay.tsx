import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listClosuresOptions } from '@/api';
import { Card, EmptyState, Message, TextButton } from '@/components';
import { useHasPermission, useToday, useWorkspace } from '@/features/workspace';
import { type LocalDate, shiftDate } from '@/lib/dates';
import { useStackNavigation } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';

export function NoActivities(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canCreate = useHasPermission('catalog.manage');
  return (
    <EmptyState
      icon="flag"
      title={t('today.noActivitiesTitle')}
      message={t(canCreate ? 'activities.firstMessage' : 'today.noActivitiesMessage')}
      action={
        canCreate && {
          label: t('activities.add'),
          icon: 'plus',
          onPress: () => navigation.navigate('ActivityEditor'),
        }
      }
    />
  );
}

type EmptyDayProps = { date: LocalDate; onChangeDate(date: LocalDate): void };

export function EmptyDay({ date, onChangeDate }: EmptyDayProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday();
  const canPlan = useHasPermission('slot.manage') && date >= today;
  const locationId = useWorkspace().location.id;
  const closure = useQuery(listClosuresOptions({ query: { locationId } })).data?.items.find(
    ({ activityId, startDate, endDate }) => !activityId && startDate <= date && date <= endDate,
  );
  const nextDayAction = {
    label: t('today.nextDay'),
    onPress: () => onChangeDate(shiftDate(date, 1)),
  };
  const hoursAction = {
    label: t('openingHours.set'),
    onPress: () => navigation.navigate('Activities'),
  };
  const offersHours = canPlan && !closure;
  return (
    <Card>
      <Message
        icon={closure ? 'moon' : 'calendar'}
        title={t(date === today ? 'today.noSlotsToday' : 'today.noSlots')}
        message={
          closure
            ? joinDetails(t('openingHours.closures.day'), closure.reason)
            : t('today.noSlotsMessage')
        }
        action={{ ...(offersHours ? hoursAction : nextDayAction), variant: 'secondary' }}
      />
      {offersHours && <TextButton {...nextDayAction} />}
    </Card>
  );
}
