import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ActivityDayPrices, listDayPricesOptions } from '@/api';
import { useWorkspace } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';

/** By activity id. An activity without price rules has no entry. */
type DayPrices = Map<string, ActivityDayPrices['periods']>;

function indexByActivity({ items }: { items: ActivityDayPrices[] }): DayPrices {
  return new Map(items.map(({ activityId, periods }) => [activityId, periods]));
}

export function useDayPricesQuery(date: LocalDate): UseQueryResult<DayPrices, unknown> {
  const locationId = useWorkspace().location.id;
  return useQuery({
    ...listDayPricesOptions({ query: { locationId, date } }),
    select: indexByActivity,
  });
}
