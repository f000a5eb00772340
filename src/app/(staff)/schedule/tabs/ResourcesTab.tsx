import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ResourceDay, ResourceResponse } from '@/api';
import { EmptyState, ScrollPage, TextButton } from '@/components';
import { useRefresh } from '@/features/data';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

import { ConflictBanner } from '../components/ConflictBanner';
import type { Tile } from '../components/GridTile';
import { type GridRow, WeekGrid } from '../components/WeekGrid';
import { getShortName, hasConflicts, type TabProps } from '../schedule';
import { ResourceDaySheet } from '../sheets/ResourceDaySheet';
import { useShiftTiles } from '../useShiftTiles';

type ResourcesTabProps = TabProps & { onEditResource?(resource?: ResourceResponse): void };

export function ResourcesTab(props: ResourcesTabProps): ReactElement {
  const { schedule, resourceDays, onAddShift, onEditResource } = props;
  const { t } = useTranslation();
  const buildTile = useShiftTiles(props);
  const refresh = useRefresh();
  const { formatDate } = useFormatter();
  const [selection, setSelection] = useState<{ resource: ResourceResponse; date: string }>();

  function findDay(resource: ResourceResponse, date: string): ResourceDay | undefined {
    return resourceDays.find((day) => day.resourceId === resource.id && day.businessDate === date);
  }

  function listUseTiles(resource: ResourceResponse, date: string): Tile[] {
    const day = findDay(resource, date);
    if (!day) return [];
    const { name, quantity } = resource;
    const hasConflict = day.conflicts.length > 0;
    const showsCounts = quantity > 1 || hasConflict;
    const title = showsCounts ? `${day.peakCount} / ${quantity}` : t('resources.day.booked');
    const subtitle = hasConflict
      ? t('resources.conflict')
      : t('schedule.slotCount', { count: day.uses.length });
    return [
      {
        id: 'bookings',
        title,
        subtitle,
        accessibilityLabel: joinDetails(name, formatDate(date, 'long'), title, subtitle),
        variant: hasConflict ? 'conflict' : 'booked',
        onPress: () => setSelection({ resource, date }),
      },
    ];
  }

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
      caption:
        resource.quantity > 1
          ? t('resources.total', { quantity: resource.quantity })
          : resource.kind,
      listTiles: (date) => [
        ...listUseTiles(resource, date),
        ...shifts
          .filter(({ businessDate }) => businessDate === date)
          .map((shift) => buildTile(shift, getShortName(schedule, shift.memberName))),
      ],
      onPressName: onEditResource && (() => onEditResource(resource)),
      onPressEmptyDay: onAddShift && ((date) => onAddShift({ date, resourceId: resource.id })),
    };
  });
  const banner = hasConflicts(props) && <ConflictBanner {...props} />;
  const footer = onEditResource && (
    <TextButton label={t('schedule.resource.add')} requiresConnection onPress={onEditResource} />
  );
  const selectedDay = selection && findDay(selection.resource, selection.date);
  return (
    <>
      <WeekGrid startDate={schedule.startDate} rows={rows} banner={banner} footer={footer} />
      {selectedDay && (
        <ResourceDaySheet
          resource={selection.resource}
          day={selectedDay}
          onClose={() => setSelection(undefined)}
        />
      )}
    </>
  );
}
