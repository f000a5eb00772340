import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getScheduleOptions,
  listResourceDaysOptions,
  type ResourceConflict,
  type ResourceDay,
  type ResourceResponse,
  type ScheduledShift,
  type SlotUse,
  type WeekSchedule,
} from '@/api';
import { useWorkspace } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

import { shortenName } from './gridLayout';

/** What a new shift starts with. */
export type ShiftDefaults = { date: LocalDate; memberId?: string; resourceId?: string };

export type TabProps = {
  schedule: WeekSchedule;
  resourceDays: ResourceDay[];
  onOpenShift(shift: ScheduledShift): void;
  /** Absent when the member cannot add shifts now. */
  onAddShift?(defaults: ShiftDefaults): void;
};

export function useScheduleQuery(startDate: LocalDate): UseQueryResult<WeekSchedule, unknown> {
  const locationId = useWorkspace().location.id;
  return useQuery(getScheduleOptions({ query: { locationId, startDate } }));
}

export function useResourceDaysQuery(
  startDate: LocalDate,
  enabled: boolean,
): UseQueryResult<ResourceDay[], unknown> {
  const locationId = useWorkspace().location.id;
  return useQuery({
    ...listResourceDaysOptions({ query: { locationId, startDate } }),
    select: (page) => page.items,
    enabled,
  });
}

export type BookingConflict = ResourceConflict & {
  resource: ResourceResponse;
  businessDate: LocalDate;
  uses: SlotUse[];
};

/** The periods in which bookings need more of a resource than there is. */
export function listBookingConflicts({ schedule, resourceDays }: TabProps): BookingConflict[] {
  return schedule.resources.flatMap((resource) => {
    const days = resourceDays.filter(({ resourceId }) => resourceId === resource.id);
    const uses = days.flatMap((day) => day.uses);
    const conflicts = days.flatMap(({ businessDate, conflicts: dayConflicts }) =>
      dayConflicts.map((conflict) => ({
        ...conflict,
        resource,
        businessDate,
        uses: uses.filter(({ slotId }) => conflict.slotIds.includes(slotId)),
      })),
    );
    // A conflict around midnight is listed under both days.
    return [...new Map(conflicts.map((conflict) => [conflict.startsAt, conflict])).values()];
  });
}

export function hasConflicts({ schedule, resourceDays }: TabProps): boolean {
  return [schedule, ...resourceDays].some(({ conflicts }) => conflicts.length > 0);
}

export function getConflictingShiftIds({ conflicts }: WeekSchedule): Set<string> {
  return new Set(conflicts.flatMap(({ shifts }) => shifts.map(({ id }) => id)));
}

export function getShortName({ members }: WeekSchedule, name: string): string {
  return shortenName(
    name,
    members.map(({ displayName }) => displayName),
  );
}

/** What the member does during the shift, or where they are if it is at another location. */
export function listAssignments(shift: ScheduledShift, locationId: string): string[] {
  if (shift.locationId !== locationId) return [shift.locationName];
  return [shift.activityName, shift.resourceName, shift.note].flatMap((text) => text || []);
}

export function describeAssignment(shift: ScheduledShift, locationId: string): string {
  return joinDetails(...listAssignments(shift, locationId));
}
