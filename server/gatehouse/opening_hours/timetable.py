"""Expands an activity's rules into instants. Reads no database."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from gatehouse.catalog.models import Activity, Admission
from gatehouse.opening_hours.models import Closure, OpeningRule

ONE_DAY = timedelta(days=1)


class Occurrence(NamedTuple):
    starts_at: datetime
    ends_at: datetime
    business_date: date


def list_dates(start_date: date, end_date: date) -> list[date]:
    return [start_date + ONE_DAY * index for index in range((end_date - start_date).days + 1)]


def get_opening_window(rule: OpeningRule, day: date) -> tuple[datetime, datetime]:
    """Return naive wall-clock times."""
    if rule.opening_time is None or rule.closing_time is None:
        raise ValueError(f"rule_id={rule.id} has no opening_time or closing_time")
    closing_day = day if rule.closing_time > rule.opening_time else day + ONE_DAY
    opening = datetime.combine(day, rule.opening_time)
    return opening, datetime.combine(closing_day, rule.closing_time)


def list_local_starts(rule: OpeningRule, day: date, duration_min: int) -> list[datetime]:
    """Return naive wall-clock times. With an interval, the last slot ends by the closing time."""
    if rule.interval_min is None:
        return [datetime.combine(day, start_time) for start_time in rule.start_times]
    opening, closing = get_opening_window(rule, day)
    interval = timedelta(minutes=rule.interval_min)
    count = (closing - opening - timedelta(minutes=duration_min)) // interval + 1
    return [opening + interval * index for index in range(count)]


@dataclass(frozen=True)
class Timetable:
    activity: Activity
    zone: ZoneInfo
    rules: Sequence[OpeningRule]
    closures: Sequence[Closure]

    def is_closed(self, day: date) -> bool:
        return self.activity.archived or any(
            closure.start_date <= day <= closure.end_date for closure in self.closures
        )

    def list_occurrences(self, start_date: date, end_date: date) -> list[Occurrence]:
        """Return the occurrences whose business date is in the inclusive range, by start."""
        # The previous day's rule can run past midnight.
        occurrences = {
            occurrence
            for day in list_dates(start_date - ONE_DAY, end_date)
            if not self.is_closed(day)
            for occurrence in self._expand_day(day)
            if start_date <= occurrence.business_date <= end_date
            and not self.is_closed(occurrence.business_date)
        }
        return sorted(occurrences)

    def _expand_day(self, day: date) -> list[Occurrence]:
        current_rules = [
            rule for rule in self.rules if rule.start_date <= day <= (rule.end_date or date.max)
        ]
        seasons = [rule for rule in current_rules if rule.is_season]
        rules = [rule for rule in seasons or current_rules if day.isoweekday() in rule.weekdays]
        if not rules:
            return []
        if self.activity.admission is Admission.OPEN:
            windows = [get_opening_window(rule, day) for rule in rules]
            openings, closings = zip(*windows, strict=True)
            starts_at, ends_at = self._to_instant(min(openings)), self._to_instant(max(closings))
            return [Occurrence(starts_at, ends_at, day)] if starts_at < ends_at else []
        duration = timedelta(minutes=self.activity.duration_min)
        occurrences = []
        for rule in rules:
            for local_start in list_local_starts(rule, day, self.activity.duration_min):
                starts_at = self._to_instant(local_start)
                # A time that is skipped when the clocks go forward does not convert back to itself.
                if starts_at.astimezone(self.zone).replace(tzinfo=None) == local_start:
                    ends_at = starts_at + duration
                    occurrences.append(Occurrence(starts_at, ends_at, local_start.date()))
        return occurrences

    def _to_instant(self, local_time: datetime) -> datetime:
        """A time that is repeated when the clocks go back resolves to its first occurrence."""
        return local_time.replace(tzinfo=self.zone).astimezone(UTC)
