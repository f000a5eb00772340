import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityResponse } from '@/api';
import { EmptyState, FormSkeleton, ScrollPage } from '@/components';
import { QueryPage } from '@/features/data';
import { useActivitiesQuery } from '@/features/slots';

type ActivityQueryPageProps = {
  activityId: string;
  skeleton?: ReactNode;
  children(activity: ActivityResponse): ReactNode;
};

/** A `QueryPage` for one activity of the current location. */
export function ActivityQueryPage({
  activityId,
  skeleton = <FormSkeleton />,
  children,
}: ActivityQueryPageProps): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch, isFetching } = useActivitiesQuery();
  const activity = data?.find(({ id }) => id === activityId);
  // A new activity is missing from the cached list until its refetch ends.
  if (!activity && data && !isFetching && !error) {
    return (
      <ScrollPage>
        <EmptyState icon="flag" title={t('activities.notFound')} />
      </ScrollPage>
    );
  }
  return (
    <QueryPage query={{ data: activity, error, refetch }} skeleton={skeleton}>
      {children}
    </QueryPage>
  );
}
