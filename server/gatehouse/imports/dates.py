"""Reads dates and times. General parsers guess the order of 01/02/2027; this one never does."""

import re
import unicodedata
from collections.abc import Iterable
from datetime import date, datetime, time
from typing import NamedTuple
from zoneinfo import ZoneInfo

from gatehouse.core.localization import LOCALES
from gatehouse.imports.schemas import DateOrder, RowErrorCode
from gatehouse.imports.text import collapse_spaces, create_text_key
from gatehouse.imports.values import CellError

MONTH_COUNT = 12
MIN_YEAR = 2000

TIME_SUFFIX = r"(?:(?:T|,? (?:à |at |- )?)(?P<time>\d.*))?"
YEAR = r"(?P<year>\d{4}|\d\d)"
MONTH_NAME = r"(?P<month>[^\W\d]+)\.?"
WEEKDAY = r"(?:[^\W\d]+\.?,? )?"
DAY = r"(?P<day>\d\d?)(?:er|st|nd|rd|th)?"
INSTANT_PATTERN = re.compile(r"\d{4}-\d\d-\d\d[T ]\d\d:[\d:.]+ ?(Z|[+-]\d\d(:?\d\d)?)")
# 27-07-10 is left out: its year can be at either end.
NUMERIC_DATE_PATTERN = re.compile(
    rf"{WEEKDAY}(?P<first>\d\d?)[/.-](?P<second>\d\d?)(?:[/.]|-(?=\d{{4}})){YEAR}{TIME_SUFFIX}"
)
UNAMBIGUOUS_DATE_PATTERNS = [
    re.compile(rf"(?P<year>\d{{4}})[/.-](?P<month>\d\d?)[/.-](?P<day>\d\d?){TIME_SUFFIX}"),
    re.compile(rf"{WEEKDAY}{DAY}[ -]{MONTH_NAME}[ -]{YEAR}{TIME_SUFFIX}"),
    re.compile(rf"{WEEKDAY}{MONTH_NAME} {DAY},? {YEAR}{TIME_SUFFIX}"),
]
TIME_PATTERN = re.compile(
    r"(?P<hour>\d\d?)(?: ?[:h] ?(?P<minute>\d\d)(?::\d\d(?:\.\d+)?)?| ?h|(?= ?[ap]))"
    r"(?: ?(?P<period>[ap])\.?m\.?)?",
    re.IGNORECASE,
)
MONTHS_BY_NAME = {"sep": 9} | {
    create_text_key(name): month
    for locale in LOCALES.values()
    for width in ("wide", "abbreviated")
    for month, name in locale.months["format"][width].items()
}


class LocalDateTime(NamedTuple):
    date: date
    time: time | None


def normalize_spaces(text: str) -> str:
    return collapse_spaces(unicodedata.normalize("NFKC", text))


def infer_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order that some of `texts` prove and none contradicts."""
    orders = set()
    for text in texts:
        if match := NUMERIC_DATE_PATTERN.fullmatch(normalize_spaces(text)):
            if int(match["first"]) > MONTH_COUNT:
                orders.add(DateOrder.DAY_FIRST)
            if int(match["second"]) > MONTH_COUNT:
                orders.add(DateOrder.MONTH_FIRST)
    return orders.pop() if len(orders) == 1 else None


def parse_time(text: str) -> time:
    if match := TIME_PATTERN.fullmatch(normalize_spaces(text)):
        hour, minute = int(match["hour"]), int(match["minute"] or 0)
        if match["period"] and hour <= 12:
            hour = hour % 12 + (12 if match["period"].lower() == "p" else 0)
        if hour < 24 and minute < 60:
            return time(hour, minute)
    raise CellError(RowErrorCode.INVALID_TIME)


def order_day_and_month(first: int, second: int, order: DateOrder | None) -> tuple[int, int]:
    if order is not None:
        return (first, second) if order is DateOrder.DAY_FIRST else (second, first)
    if first != second and max(first, second) <= MONTH_COUNT:
        raise CellError(RowErrorCode.AMBIGUOUS_DATE)
    return max(first, second), min(first, second)


def read_date_parts(text: str, order: DateOrder | None) -> tuple[re.Match[str], int, int]:
    """Return the match, with its `year` and `time` groups, then the day and the month."""
    if match := NUMERIC_DATE_PATTERN.fullmatch(text):
        return match, *order_day_and_month(int(match["first"]), int(match["second"]), order)
    for pattern in UNAMBIGUOUS_DATE_PATTERNS:
        if match := pattern.fullmatch(text):
            name = match["month"]
            month = int(name) if name.isdecimal() else MONTHS_BY_NAME.get(create_text_key(name), 0)
            return match, int(match["day"]), month
    raise CellError(RowErrorCode.INVALID_DATE)


def parse_date(text: str, *, order: DateOrder | None, timezone: str) -> LocalDateTime:
    """Read a date with an optional time. One with a UTC offset is converted to `timezone`."""
    text = normalize_spaces(text)
    try:
        if INSTANT_PATTERN.fullmatch(text):
            instant = datetime.fromisoformat(text).astimezone(ZoneInfo(timezone))
            return LocalDateTime(instant.date(), time(instant.hour, instant.minute))
        match, day, month = read_date_parts(text, order)
        year = int(match["year"]) + (MIN_YEAR if len(match["year"]) == 2 else 0)
        local_date = date(year, month, day)
    except (ValueError, OverflowError) as error:
        raise CellError(RowErrorCode.INVALID_DATE) from error
    if year < MIN_YEAR:
        raise CellError(RowErrorCode.OUT_OF_RANGE)
    return LocalDateTime(local_date, parse_time(match["time"]) if match["time"] else None)
