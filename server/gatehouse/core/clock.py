"""Conversions between instants and a location's calendar."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def to_local_time(instant: datetime, timezone: str) -> datetime:
    return instant.astimezone(ZoneInfo(timezone))


def to_business_date(instant: datetime, timezone: str) -> date:
    return to_local_time(instant, timezone).date()


def get_start_of_day(business_date: date, timezone: str) -> datetime:
    return datetime.combine(business_date, time.min, ZoneInfo(timezone)).astimezone(UTC)
