"""Adds up a period from stored months and days, and from the source rows of its stale days."""

from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import groupby
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    CompoundSelect,
    Row,
    Select,
    Text,
    any_,
    bindparam,
    cast,
    func,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from gatehouse.catalog.models import Activity
from gatehouse.core.context import Context
from gatehouse.inventory.models import Product
from gatehouse.reports.day_totals import (
    LocationDay,
    build_day_parameters,
    match_listed_days,
    select_day_totals,
)
from gatehouse.reports.models import Measure, ReportTotal, Span, stale_report_days
from gatehouse.reports.scope import ReportScope

DateRange = tuple[Span, date, date]

# Their keys are catalog ids.
CATALOG_MEASURES = {Measure.ACTIVITY_REVENUE, Measure.PRODUCT_REVENUE}
LOCATION_IDS = any_(bindparam("location_ids"))
IS_REQUESTED = (ReportTotal.location_id == LOCATION_IDS) & (
    ReportTotal.measure == any_(bindparam("measures", type_=ARRAY(Text)))
)
IS_STALE = match_listed_days(ReportTotal.location_id, ReportTotal.start_date)
NAMES = union_all(
    *(
        select(cast(model.id, Text).label("key"), model.name).where(
            model.location_id == LOCATION_IDS
        )
        for model in (Activity, Product)
    )
).subquery("names")


def sum_values(column: Any) -> ColumnElement[int]:
    return cast(func.sum(column), BigInteger).label("value")


def sum_by_name(statement: Select[Any] | CompoundSelect[Any], *other_columns: str) -> Select[Any]:
    """Replace each `key` that is the id of an activity or a product with its name."""
    totals = statement.subquery()
    key = func.coalesce(NAMES.c.name, totals.c.key).label("named_key")
    group_columns = [totals.c.measure, key, *(totals.c[name] for name in other_columns)]
    return (
        select(*group_columns, sum_values(totals.c.value))
        .outerjoin_from(totals, NAMES, NAMES.c.key == totals.c.key)
        .group_by(*group_columns)
    )


def select_stored_rows(span: Span, first_date: date, last_date: date) -> Select[Any]:
    """Select the rows of a range of days or months, without those of stale days."""
    measure = cast(ReportTotal.measure, Text).label("measure")
    statement = (
        select(measure, ReportTotal.key, ReportTotal.start_date, ReportTotal.value)
        .where(IS_REQUESTED, ReportTotal.span == span)
        .where(ReportTotal.start_date.between(first_date, last_date))
    )
    return statement.where(~IS_STALE) if span is Span.DAY else statement


def sum_stored_rows(ranges: Iterable[DateRange], column_name: str) -> Select[Any]:
    rows = union_all(*(select_stored_rows(*date_range) for date_range in ranges)).subquery()
    group_columns = [rows.c.measure, rows.c[column_name]]
    return select(*group_columns, sum_values(rows.c.value)).group_by(*group_columns)


def split_period(scope: ReportScope, stale_days: Sequence[LocationDay]) -> Iterator[DateRange]:
    """Cover the period with whole months that have no stale day, and the rest with days."""
    months = set(scope.list_whole_months()) - {day.replace(day=1) for _, day in stale_days}
    for is_month, group in groupby(scope.list_dates(), lambda day: day.replace(day=1) in months):
        dates = list(group)
        yield Span.MONTH if is_month else Span.DAY, dates[0], dates[-1]


SELECT_STALE_TOTALS = sum_by_name(select_day_totals(match_listed_days), "business_date")


@dataclass(frozen=True)
class StaleTotals:
    days: Sequence[LocationDay]
    # The result of `SELECT_STALE_TOTALS` for `days`.
    rows: Sequence[Row[Any]]

    def list_rows(self, scope: ReportScope, measures: Collection[Measure]) -> list[Row[Any]]:
        return [
            row
            for row in self.rows
            if row.measure in measures and scope.start_date <= row.business_date <= scope.end_date
        ]


def build_parameters(
    scope: ReportScope, stale_days: Sequence[LocationDay], measures: Collection[Measure] = ()
) -> dict[str, Any]:
    return build_day_parameters(stale_days) | {
        "location_ids": scope.location_ids,
        "measures": [measure.value for measure in measures],
    }


async def compute_stale_totals(context: Context, scope: ReportScope) -> StaleTotals:
    columns = stale_report_days.c
    result = await context.db_session.execute(
        select(stale_report_days)
        .distinct()
        .where(columns.location_id.in_(scope.location_ids))
        .where(columns.stale_date.between(scope.start_date, scope.end_date))
    )
    if not (days := result.tuples().all()):
        return StaleTotals([], [])
    rows = await context.db_session.execute(SELECT_STALE_TOTALS, build_parameters(scope, days))
    return StaleTotals(days, rows.all())


async def sum_by_key(
    context: Context, scope: ReportScope, stale: StaleTotals, measures: Collection[Measure]
) -> defaultdict[str, Counter[str]]:
    """Return the period's value of each measure and key, with names in place of catalog ids."""
    statement = sum_stored_rows(split_period(scope, stale.days), "key")
    if not CATALOG_MEASURES.isdisjoint(measures):
        statement = sum_by_name(statement)
    totals: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for measure, key, value in await context.db_session.execute(
        statement, build_parameters(scope, stale.days, measures)
    ):
        totals[measure][key] += value
    for row in stale.list_rows(scope, measures):
        totals[row.measure][row.named_key] += row.value
    return totals


async def sum_by_date(
    context: Context, scope: ReportScope, stale: StaleTotals, measures: Collection[Measure]
) -> defaultdict[str, Counter[date]]:
    """Return the value of each measure on each day."""
    statement = sum_stored_rows([(Span.DAY, scope.start_date, scope.end_date)], "start_date")
    totals: defaultdict[str, Counter[date]] = defaultdict(Counter)
    for measure, business_date, value in await context.db_session.execute(
        statement, build_parameters(scope, stale.days, measures)
    ):
        totals[measure][business_date] += value
    for row in stale.list_rows(scope, measures):
        totals[row.measure][row.business_date] += row.value
    return totals
