import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type ActivityResponse,
  listActivitiesOptions,
  listSlotsOptions,
  type SlotResponse,
} from '@/api';
import { useWorkspace } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';

/** With `reservationId`, what that reservation occupies counts as available. */
export function useSlotsQuery(
  date: LocalDate,
  reservationId?: string,
): UseQueryResult<SlotResponse[], unknown> {
  const locationId = useWorkspace().location.id;
  return useQuery({
    ...listSlotsOptions({ query: { locationId, date, reservationId } }),
    select: (page) => page.items,
  });
}

export function useActivitiesQuery(): UseQueryResult<ActivityResponse[], unknown> {
  const locationId = useWorkspace().location.id;
  return useQuery({
    ...listActivitiesOptions({ query: { locationId } }),
    select: (page) => page.items,
  });
}
