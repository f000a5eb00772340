import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ResourceResponse } from '@/api';
import { EmptyState, ScrollPage, TextButton } from '@/components';
import { useRefresh } from '@/features/data';

import { ConflictBanner } from '../components/ConflictBanner';
import { type GridRow, WeekGrid } from '../components/WeekGrid';
import { getShortName, type TabProps } from '../schedule';
import { useShiftTiles } from '../useShiftTiles';

type ResourcesTabProps = TabProps & { onEditResource?(resource?: ResourceResponse): void };

export function ResourcesTab(props: ResourcesTabProps): ReactElement {
  const { schedule, onAddShift, onEditResource } = props;
  const { t } = useTranslation();
  const buildTile = useShiftTiles(props);
  const refresh = useRefresh();
  if (schedule.resources.length === 0) {
    return (
      <ScrollPage onRefresh={refresh}>
        <EmptyState
          icon="box"
          title={t('schedule.resource.emptyTitle')}
          message={t('schedule.resource.emptyMessage')}
          action={
            onEditResource && {
              label: t('schedule.resource.add'),
              icon: 'plus',
              requiresConnection: true,
              onPress: onEditResource,
            }
          }
        />
      </ScrollPage>
    );
  }
  const rows = schedule.resources.map((resource): GridRow => {
    const shifts = schedule.shifts.filter(({ resourceId }) => resourceId === resource.id);
    return {
      id: resource.id,
      name: resource.name,
      caption: resource.kind,
      listTiles: (date) =>
        shifts
          .filter(({ businessDate }) => businessDate === date)
          .map((shift) => buildTile(shift, getShortName(schedule, shift.memberName))),
      onPressName: onEditResource && (() => onEditResource(resource)),
      onPressEmptyDay: onAddShift && ((date) => onAddShift({ date, resourceId: resource.id })),
    };
  });
  const banner = schedule.conflicts.length > 0 && <ConflictBanner {...props} />;
  const footer = onEditResource && (
    <TextButton label={t('schedule.resource.add')} requiresConnection onPress={onEditResource} />
  );
  return <WeekGrid startDate={schedule.startDate} rows={rows} banner={banner} footer={footer} />;
}
