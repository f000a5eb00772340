"""A resource's use over time. An interval excludes its end, so touching ones do not overlap."""

from bisect import bisect_right
from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import accumulate, groupby

from gatehouse.resources.schemas import ResourceConflict, SlotUse


@dataclass(frozen=True)
class Usage:
    """A step function: `unit_counts[i]` units are in use from `instants[i]` to the next instant."""

    quantity: int
    instants: list[datetime]
    unit_counts: list[int]

    def get_unit_count(self, instant: datetime) -> int:
        index = bisect_right(self.instants, instant)
        return self.unit_counts[index - 1] if index else 0

    def get_excess_count(self, instant: datetime) -> int:
        return max(self.get_unit_count(instant) - self.quantity, 0)

    def get_peak_count(self, starts_at: datetime, ends_at: datetime) -> int:
        instants = [starts_at, *(time for time in self.instants if starts_at < time < ends_at)]
        return max(map(self.get_unit_count, instants))


def compute_usage(quantity: int, uses: Iterable[SlotUse]) -> Usage:
    changes: Counter[datetime] = Counter()
    for use in uses:
        changes[use.starts_at] += use.unit_count
        changes[use.released_at] -= use.unit_count
    instants = sorted(changes)
    return Usage(quantity, instants, list(accumulate(changes[instant] for instant in instants)))


def find_conflicts(usage: Usage, uses: Sequence[SlotUse]) -> list[ResourceConflict]:
    conflicts = []
    steps = enumerate(usage.unit_counts)
    for is_exceeded, group in groupby(steps, key=lambda step: step[1] > usage.quantity):
        if is_exceeded:
            indexes, unit_counts = zip(*group, strict=True)
            starts_at, ends_at = usage.instants[indexes[0]], usage.instants[indexes[-1] + 1]
            slot_ids = [
                use.slot_id
                for use in uses
                if use.starts_at < ends_at and use.released_at > starts_at
            ]
            conflicts.append(
                ResourceConflict(
                    starts_at=starts_at,
                    ends_at=ends_at,
                    peak_count=max(unit_counts),
                    slot_ids=slot_ids,
                )
            )
    return conflicts


def find_new_excess(previous: Usage, usage: Usage, now: datetime) -> datetime | None:
    """Return the first instant from `now` on at which more units are missing than before."""
    for instant in sorted({now, *previous.instants, *usage.instants}):
        if instant >= now and usage.get_excess_count(instant) > previous.get_excess_count(instant):
            return instant
    return None
