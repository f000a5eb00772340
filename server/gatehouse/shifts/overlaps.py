"""Interval arithmetic on shifts. An interval excludes its end, so touching ones do not overlap."""

from collections import defaultdict
from collections.abc import Iterable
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


def find_conflicts(shifts: Iterable[ScheduledShift]) -> list[ShiftConflict]:
    shifts_by_subject: defaultdict[tuple[ConflictKind, UUID], list[ScheduledShift]]
    shifts_by_subject = defaultdict(list)
    for shift in shifts:
        shifts_by_subject[ConflictKind.MEMBER, shift.member_id].append(shift)
        if shift.resource_id:
            shifts_by_subject[ConflictKind.RESOURCE, shift.resource_id].append(shift)
    conflicts = [
        ShiftConflict(kind=kind, shifts=run)
        for (kind, _), subject_shifts in shifts_by_subject.items()
        for run in group_overlapping_shifts(subject_shifts)
        if len(run) > 1
    ]
    return sorted(conflicts, key=lambda conflict: conflict.shifts[1].starts_at)
