"""Adds up a period from stored months and days, and from the source rows of its stale days."""

from collections import Counter, defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    CompoundSelect,
    Date,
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

LOCATION_IDS = any_(bindparam("location_ids"))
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


def select_stored_totals(span: Span, key: Any, *conditions: ColumnElement[bool]) -> Select[Any]:
    measure = cast(ReportTotal.measure, Text).label("measure")
    return (
        select(measure, key, sum_values(ReportTotal.value))
        .where(ReportTotal.location_id == LOCATION_IDS, ReportTotal.span == span, *conditions)
        .where(ReportTotal.measure == any_(bindparam("measures", type_=ARRAY(Text))))
        .group_by(ReportTotal.measure, key)
    )


def match_start_dates(parameter_name: str) -> ColumnElement[bool]:
    return ReportTotal.start_date == any_(bindparam(parameter_name, type_=ARRAY(Date)))


IS_CURRENT = ~match_listed_days(ReportTotal.location_id, ReportTotal.start_date)
SELECT_STALE_TOTALS = sum_by_name(select_day_totals(match_listed_days), "business_date")
SELECT_TOTALS_BY_KEY = sum_by_name(
    union_all(
        select_stored_totals(Span.MONTH, ReportTotal.key, match_start_dates("months")),
        select_stored_totals(Span.DAY, ReportTotal.key, match_start_dates("days"), IS_CURRENT),
    )
)
SELECT_TOTALS_BY_DATE = select_stored_totals(
    Span.DAY,
    ReportTotal.start_date,
    ReportTotal.start_date.between(bindparam("start_date"), bindparam("end_date")),
    IS_CURRENT,
)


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
    months = set(scope.list_whole_months()) - {day.replace(day=1) for _, day in stale.days}
    days = [day for day in scope.list_dates() if day.replace(day=1) not in months]
    dates = {"months": sorted(months), "days": days}
    totals: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for measure, key, value in await context.db_session.execute(
        SELECT_TOTALS_BY_KEY, build_parameters(scope, stale.days, measures) | dates
    ):
        totals[measure][key] += value
    for row in stale.list_rows(scope, measures):
        totals[row.measure][row.named_key] += row.value
    return totals


async def sum_by_date(
    context: Context, scope: ReportScope, stale: StaleTotals, measures: Collection[Measure]
) -> defaultdict[str, Counter[date]]:
    """Return the value of each measure on each day."""
    period = {"start_date": scope.start_date, "end_date": scope.end_date}
    totals: defaultdict[str, Counter[date]] = defaultdict(Counter)
    for measure, business_date, value in await context.db_session.execute(
        SELECT_TOTALS_BY_DATE, build_parameters(scope, stale.days, measures) | period
    ):
        totals[measure][business_date] += value
    for row in stale.list_rows(scope, measures):
        totals[row.measure][row.business_date] += row.value
    return totals
