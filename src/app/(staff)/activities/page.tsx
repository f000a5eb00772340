import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarCardsSkeleton, CardList, EmptyState, FloatingButton } from '@/components';
import { QueryPlaceholder, useRefresh } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import { useActivitiesQuery } from '@/features/slots';
import { useHasPermission } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';

import { ActivityCard } from './components/ActivityCard';

export function ActivitiesPage({ navigation }: PageProps<'Activities'>): ReactElement {
  const { t } = useTranslation();
  const query = useActivitiesQuery();
  const activities = [...(query.data ?? [])].sort(
    (first, second) => Number(first.archived) - Number(second.archived),
  );
  const addAction = useHasPermission('catalog.manage') && {
    label: t('activities.add'),
    icon: 'plus' as const,
    onPress: () => navigation.navigate('ActivityEditor'),
  };
  const emptyState = activities.length === 0 && (
    <EmptyState
      icon="flag"
      title={t('today.noActivitiesTitle')}
      message={t('activities.firstMessage')}
      action={addAction}
    />
  );
  return (
    <DetailScreen title={t('activities.title')}>
      <CardList
        items={activities}
        renderItem={(activity) => (
          <ActivityCard
            activity={activity}
            onPress={() => navigation.navigate('Activity', { activityId: activity.id })}
          />
        )}
        footer={
          query.data ? (
            emptyState
          ) : (
            <QueryPlaceholder query={query} skeleton={<AvatarCardsSkeleton />} />
          )
        }
        hasFloatingButton
        onRefresh={useRefresh()}
      />
      {addAction && activities.length > 0 && <FloatingButton {...addAction} requiresConnection />}
    </DetailScreen>
  );
}
