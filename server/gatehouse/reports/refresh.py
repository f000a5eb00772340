"""The periodic task that brings the stored totals up to date."""

from collections.abc import Collection

from sqlalchemy import BigInteger, Date, cast, delete, func, insert, literal, select

from gatehouse.core.context import Transaction
from gatehouse.reports.day_totals import (
    LocationDay,
    build_day_parameters,
    match_listed_days,
    select_day_totals,
)
from gatehouse.reports.models import Measure, ReportTotal, Span, stale_report_days

MAX_DAY_COUNT = 500
# Any constant; it makes one worker at a time refresh.
ADVISORY_LOCK_ID = 7_310_001
TOTAL_COLUMNS = ["location_id", "start_date", "measure", "key", "value", "span"]
MONTH_START = cast(func.date_trunc("month", ReportTotal.start_date), Date)
SELECT_MONTH_TOTALS = (
    select(
        ReportTotal.location_id,
        MONTH_START,
        ReportTotal.measure,
        ReportTotal.key,
        cast(func.sum(ReportTotal.value), BigInteger),
    )
    .where(ReportTotal.span == Span.DAY)
    .group_by(ReportTotal.location_id, MONTH_START, ReportTotal.measure, ReportTotal.key)
)


async def replace_totals(
    transaction: Transaction, span: Span, days: Collection[LocationDay]
) -> None:
    """`days` holds the first day of each span. A month is summed from its stored days."""
    # Naming the measures and a first date lets the statements use every column of the index.
    is_candidate = ReportTotal.measure.in_(Measure) & (
        ReportTotal.start_date >= min(day for _, day in days)
    )
    is_listed = match_listed_days(ReportTotal.location_id, ReportTotal.start_date)
    if span is Span.DAY:
        totals = select_day_totals(match_listed_days).subquery()
    else:
        is_in_month = match_listed_days(ReportTotal.location_id, MONTH_START)
        totals = SELECT_MONTH_TOTALS.where(is_candidate, is_in_month).subquery()
    connection = await transaction.db_session.connection()
    for statement in (
        delete(ReportTotal).where(ReportTotal.span == span, is_candidate, is_listed),
        insert(ReportTotal).from_select(TOTAL_COLUMNS, select(totals, literal(span.value))),
    ):
        await connection.execute(statement, build_day_parameters(days))


async def refresh_report_totals(transaction: Transaction) -> None:
    db_session = transaction.db_session
    if not await db_session.scalar(select(func.pg_try_advisory_xact_lock(ADVISORY_LOCK_ID))):
        return
    columns = stale_report_days.c
    result = await db_session.execute(
        select(stale_report_days).distinct().order_by(columns.stale_date).limit(MAX_DAY_COUNT)
    )
    if not (days := result.tuples().all()):
        return
    # Deleted first, so that a write that commits after this statement keeps its stale row.
    await db_session.execute(
        delete(stale_report_days).where(match_listed_days(*columns)), build_day_parameters(days)
    )
    await replace_totals(transaction, Span.DAY, days)
    months = {(location_id, day.replace(day=1)) for location_id, day in days}
    await replace_totals(transaction, Span.MONTH, months)
