"""Compares the stored totals with the rows that they summarize."""

from typing import Any

from sqlalchemy import CompoundSelect, Select, func, select, tuple_, union_all

from gatehouse.core.context import Context
from gatehouse.core.integrity import find_first_row
from gatehouse.organizations.models import Location
from gatehouse.reports.day_totals import select_day_totals
from gatehouse.reports.models import ReportTotal, Span, stale_report_days
from gatehouse.reports.refresh import SELECT_MONTH_TOTALS


def select_differences(
    expected: Select[Any] | CompoundSelect[Any], span: Span, location_ids: Select[Any]
) -> Select[Any]:
    """Select the keys whose stored value differs from that of `expected`."""
    stored = select(
        ReportTotal.location_id,
        ReportTotal.start_date,
        ReportTotal.measure,
        ReportTotal.key,
        (-ReportTotal.value).label("value"),
    ).where(ReportTotal.span == span, ReportTotal.location_id.in_(location_ids))
    *key_columns, value = union_all(stored, select(expected.subquery())).subquery().c
    missing_value = func.sum(value).label("missing_value")
    return select(*key_columns, missing_value).group_by(*key_columns).having(missing_value != 0)


async def check_report_totals(context: Context) -> str | None:
    location_ids = context.select_records(Location).with_only_columns(Location.id)
    day_totals = select_day_totals(lambda location_id, _: location_id.in_(location_ids))
    days = select_differences(day_totals, Span.DAY, location_ids).subquery()
    is_stale = tuple_(days.c.location_id, days.c.start_date).in_(
        select(stale_report_days).distinct()
    )
    month_totals = SELECT_MONTH_TOTALS.where(ReportTotal.location_id.in_(location_ids))
    for span, differences in (
        (Span.DAY, select(days).where(~is_stale)),
        (Span.MONTH, select_differences(month_totals, Span.MONTH, location_ids)),
    ):
        if row := await find_first_row(context, differences):
            return (
                f"report total of location_id={row.location_id}, span={span}, "
                f"start_date={row.start_date}, measure={row.measure} and key={row.key!r} "
                f"has missing_value={row.missing_value}"
            )
    return None
