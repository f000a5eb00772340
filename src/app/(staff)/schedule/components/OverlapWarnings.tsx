import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScheduledShift } from '@/api';
import { Notice } from '@/components';
import { useFormatter, useWorkspace } from '@/features/workspace';

import { useScheduleQuery } from '../schedule';
import { getWeekStart, hasOverlap, parseInterval } from '../shiftTimes';
import type { ShiftValues } from '../useShiftForm';

function countSimultaneousShifts(shifts: ScheduledShift[]): number {
  const countShiftsAt = (time: number): number =>
    shifts.filter((shift) => Date.parse(shift.startsAt) <= time && time < Date.parse(shift.endsAt))
      .length;
  return Math.max(0, ...shifts.map(({ startsAt }) => countShiftsAt(Date.parse(startsAt))));
}

/** Explains the conflicts that the form's values would have, before they are saved. */
export function OverlapWarnings(props: { values: ShiftValues; shiftId?: string }): ReactNode {
  const { values, shiftId } = props;
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();
  const { timezone } = useWorkspace().location;
  const { data: schedule } = useScheduleQuery(getWeekStart(values.date));
  const interval = parseInterval(values, timezone);
  if (!schedule || !interval) return null;

  // A conflict can hold a shift of the previous or the next week.
  const shifts = [...schedule.shifts, ...schedule.conflicts.flatMap((item) => item.shifts)];
  const uniqueShifts = [...new Map(shifts.map((shift) => [shift.id, shift])).values()];
  const overlappingShifts = uniqueShifts.filter(
    (shift) => shift.id !== shiftId && hasOverlap(shift, interval),
  );
  const resource = schedule.resources.find(({ id }) => id === values.resourceId);
  const resourceShifts = overlappingShifts.filter((shift) => shift.resourceId === resource?.id);
  const isResourceTaken = resource && countSimultaneousShifts(resourceShifts) >= resource.quantity;
  return overlappingShifts.map((shift) => {
    const isSameMember = shift.memberId === values.memberId;
    const isSameResource = isResourceTaken && resourceShifts.includes(shift);
    if (!isSameMember && !isSameResource) return null;
    const message = t(`schedule.shift.${isSameMember ? 'memberBusy' : 'resourceBusy'}`, {
      name: shift.memberName,
      time: formatTimeRange(shift),
      location: shift.locationName,
      resource: shift.resourceName,
    });
    return <Notice key={shift.id} variant="error" message={message} />;
  });
}
