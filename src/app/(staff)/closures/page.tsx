import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ClosureResponse, deleteClosureMutation, listClosuresOptions } from '@/api';
import {
  Card,
  CardList,
  ConfirmSheet,
  EmptyState,
  FloatingButton,
  IconButton,
  ListRow,
  showToast,
} from '@/components';
import { QueryPlaceholder, useRefresh, useWrite } from '@/features/data';
import { formatDateRange } from '@/features/opening-hours';
import { DetailScreen } from '@/features/shell';
import { useActivitiesQuery } from '@/features/slots';
import { useWorkspace } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import { useLanguage } from '@/lib/useLanguage';

export function ClosuresPage({ navigation }: PageProps<'Closures'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useQuery(
    listClosuresOptions({ query: { locationId: useWorkspace().location.id } }),
  );
  const activities = useActivitiesQuery().data;
  const [removedClosure, setRemovedClosure] = useState<ClosureResponse | null>(null);
  const deletion = useWrite(deleteClosureMutation(), {
    onSuccess: () => {
      setRemovedClosure(null);
      showToast('success', t('openingHours.closures.removed'));
    },
  });
  const closures = query.data?.items ?? [];
  const formatDates = ({ startDate, endDate }: ClosureResponse): string =>
    formatDateRange(startDate, endDate, language);
  const addAction = {
    label: t('openingHours.closures.add'),
    icon: 'plus' as const,
    onPress: () => navigation.navigate('NewClosure'),
  };
  const emptyState = closures.length === 0 && (
    <EmptyState
      icon="moon"
      title={t('openingHours.closures.emptyTitle')}
      message={t('openingHours.closures.emptyMessage')}
      action={addAction}
    />
  );

  function renderClosure(closure: ClosureResponse): ReactElement {
    const scope = closure.activityId
      ? activities?.find(({ id }) => id === closure.activityId)?.name
      : t('openingHours.allActivities');
    return (
      <Card tone="error">
        <ListRow
          title={formatDates(closure)}
          subtitle={joinDetails(scope, closure.reason)}
          trailing={
            <IconButton
              icon="trash-2"
              label={t('openingHours.closures.removeDates', { dates: formatDates(closure) })}
              color="errorText"
              onPress={() => setRemovedClosure(closure)}
            />
          }
        />
      </Card>
    );
  }

  return (
    <DetailScreen title={t('openingHours.closures.title')}>
      <CardList
        items={closures}
        renderItem={renderClosure}
        footer={query.data ? emptyState : <QueryPlaceholder query={query} />}
        hasFloatingButton
        onRefresh={useRefresh()}
      />
      {closures.length > 0 && <FloatingButton {...addAction} requiresConnection />}
      {removedClosure && (
        <ConfirmSheet
          title={t('openingHours.closures.removeTitle')}
          message={t('openingHours.closures.removeMessage', { dates: formatDates(removedClosure) })}
          confirmLabel={t('openingHours.closures.remove')}
          isBusy={deletion.isPending}
          onConfirm={() => deletion.submit({ path: { closure_id: removedClosure.id } })}
          onClose={() => setRemovedClosure(null)}
        />
      )}
    </DetailScreen>
  );
}
