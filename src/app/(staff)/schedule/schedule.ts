import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getScheduleOptions, type ScheduledShift, type WeekSchedule } from '@/api';
import { useWorkspace } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

import { shortenName } from './gridLayout';

/** What a new shift starts with. */
export type ShiftDefaults = { date: LocalDate; memberId?: string; resourceId?: string };

export type TabProps = {
  schedule: WeekSchedule;
  onOpenShift(shift: ScheduledShift): void;
  /** Absent when the member cannot add shifts now. */
  onAddShift?(defaults: ShiftDefaults): void;
};

export function useScheduleQuery(startDate: LocalDate): UseQueryResult<WeekSchedule, unknown> {
  const locationId = useWorkspace().location.id;
  return useQuery(getScheduleOptions({ query: { locationId, startDate } }));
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
