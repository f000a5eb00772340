"""Interval arithmetic on shifts. An interval excludes its end, so touching ones do not overlap."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from gatehouse.shifts.schemas import ConflictKind, ScheduledShift, ShiftConflict


def group_overlapping_shifts(shifts: Iterable[ScheduledShift]) -> list[list[ScheduledShift]]:
    """Split into runs without a gap. A shift that overlaps no other is a run of one."""
    runs: list[list[ScheduledShift]] = []
    run_end = None
    for shift in sorted(shifts, key=lambda shift: shift.starts_at):
        if run_end is not None and shift.starts_at < run_end:
            runs[-1].append(shift)
            run_end = max(run_end, shift.ends_at)
        else:
            runs.append([shift])
            run_end = shift.ends_at
    return runs


def count_scheduled_minutes(shifts: Iterable[ScheduledShift]) -> int:
    durations = (
        max(shift.ends_at for shift in run) - run[0].starts_at
        for run in group_overlapping_shifts(shifts)
    )
    return sum(durations, timedelta()) // timedelta(minutes=1)


def count_simultaneous_shifts(shifts: Sequence[ScheduledShift]) -> int:
    return max(
        sum(other.starts_at <= shift.starts_at < other.ends_at for other in shifts)
        for shift in shifts
    )


def find_conflicts(
    shifts: Iterable[ScheduledShift], resource_quantities: Mapping[UUID, int]
) -> list[ShiftConflict]:
    """A member can work one shift at a time, and a resource serves one per unit."""
    shifts_by_subject: defaultdict[tuple[ConflictKind, UUID], list[ScheduledShift]]
    shifts_by_subject = defaultdict(list)
    for shift in shifts:
        shifts_by_subject[ConflictKind.MEMBER, shift.member_id].append(shift)
        if shift.resource_id:
            shifts_by_subject[ConflictKind.RESOURCE, shift.resource_id].append(shift)
    conflicts = [
        ShiftConflict(kind=kind, shifts=run)
        for (kind, subject_id), subject_shifts in shifts_by_subject.items()
        for run in group_overlapping_shifts(subject_shifts)
        if count_simultaneous_shifts(run) > resource_quantities.get(subject_id, 1)
    ]
    return sorted(conflicts, key=lambda conflict: conflict.shifts[1].starts_at)
