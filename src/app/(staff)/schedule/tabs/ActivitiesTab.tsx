import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ActivityDay, listActivityDaysOptions } from '@/api';
import { EmptyState, ScrollPage } from '@/components';
import { QueryPage, useRefresh } from '@/features/data';
import { useFormatter, useWorkspace } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

import type { Tile } from '../components/GridTile';
import { type GridRow, WeekGrid } from '../components/WeekGrid';
import { ActivityDaySheet } from '../sheets/ActivityDaySheet';
import { formatShortInterval } from '../shiftTimes';

export function ActivitiesTab({ startDate }: { startDate: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { location } = useWorkspace();
  const refresh = useRefresh();
  const [openDay, setOpenDay] = useState<ActivityDay | null>(null);
  const query = useQuery(
    listActivityDaysOptions({ query: { locationId: location.id, startDate } }),
  );

  function describeOccupancy(day: ActivityDay): string {
    if (!day.isPrivate) return `${day.bookedCount} / ${day.capacity}`;
    if (day.bookedSlotCount === day.slotCount) return t('slots.status.full');
    return t('schedule.takenSlotCount', { count: day.bookedSlotCount, total: day.slotCount });
  }

  function buildTile(day: ActivityDay): Tile {
    const isClosed = day.openSlotCount === 0;
    const title = formatShortInterval(day, location.timezone);
    const subtitle = isClosed ? t('slots.status.closed') : describeOccupancy(day);
    const date = formatDate(day.businessDate, 'long');
    return {
      id: day.businessDate,
      title,
      subtitle,
      accessibilityLabel: joinDetails(day.activityName, date, title, subtitle),
      variant: isClosed ? 'muted' : 'normal',
      onPress: () => setOpenDay(day),
    };
  }

  function buildRows(days: ActivityDay[]): GridRow[] {
    const namesById = new Map(days.map((day) => [day.activityId, day.activityName]));
    return [...namesById].map(([id, name]) => {
      const activityDays = days.filter(({ activityId }) => activityId === id);
      const slotCount = activityDays.reduce((sum, day) => sum + day.slotCount, 0);
      return {
        id,
        name,
        caption: t('schedule.slotCount', { count: slotCount }),
        listTiles: (date) => activityDays.filter((day) => day.businessDate === date).map(buildTile),
      };
    });
  }

  return (
    <>
      <QueryPage query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <ScrollPage onRefresh={refresh}>
              <EmptyState
                icon="calendar"
                title={t('schedule.noSlotsTitle')}
                message={t('schedule.noSlotsMessage')}
              />
            </ScrollPage>
          ) : (
            <WeekGrid startDate={startDate} rows={buildRows(items)} />
          )
        }
      </QueryPage>
      {openDay && <ActivityDaySheet day={openDay} onClose={() => setOpenDay(null)} />}
    </>
  );
}
