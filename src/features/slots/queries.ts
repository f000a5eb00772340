import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type ActivityResponse,
  listActivitiesOptions,
  listSlotsOptions,
  type SlotResponse,
} from '@/api';
import { useWorkspace } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';

export function useSlotsQuery(date: LocalDate): UseQueryResult<SlotResponse[], unknown> {
  const locationId = useWorkspace().location.id;
  return useQuery({
    ...listSlotsOptions({ query: { locationId, date } }),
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
