from collections import Counter
from collections.abc import Mapping
from dataclasses import replace

from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.organizations.models import Location
from gatehouse.organizations.service import get_location
from gatehouse.reports.models import Measure
from gatehouse.reports.schemas import (
    Dashboard,
    DashboardQuery,
    DayFigures,
    KeyFigures,
    NamedRevenue,
    SourceRevenue,
    TenderRevenue,
)
from gatehouse.reports.scope import ReportScope
from gatehouse.reports.totals import compute_stale_totals, sum_by_date, sum_by_key
from gatehouse.venues.service import list_locations

DAY_MEASURES = [Measure.REVENUE, Measure.VISITORS]
KEY_MEASURES = [*DAY_MEASURES, Measure.BASKETS, Measure.CAPACITY]


async def resolve_locations(context: Context, query: DashboardQuery) -> list[Location]:
    if query.location_id:
        return [await get_location(context, query.location_id)]
    context.actor.check_permission(Permission.DASHBOARD_VIEW_NETWORK)
    return await list_locations(context)


def compute_key_figures(scope: ReportScope, totals: Mapping[str, Counter[str]]) -> KeyFigures:
    revenue_cents = totals[Measure.REVENUE].total()
    basket_count = sum(
        count
        for previous_date, count in totals[Measure.BASKETS].items()
        if previous_date < scope.start_date.isoformat()
    )
    booked_count, offered_count = (totals[Measure.CAPACITY][key] for key in ("booked", "offered"))
    return KeyFigures(
        revenue_cents=revenue_cents,
        visitor_count=totals[Measure.VISITORS].total(),
        average_basket_cents=round(revenue_cents / basket_count) if basket_count else None,
        occupancy_percent=round(100 * booked_count / offered_count, 1) if offered_count else None,
    )


def rank_amounts(cents_by_key: Counter[str]) -> list[tuple[str, int]]:
    """Largest first, without zeros."""
    amounts = [(key, cents) for key, cents in cents_by_key.items() if cents]
    return sorted(amounts, key=lambda amount: (-amount[1], amount[0]))


def list_revenue_by_name(cents_by_name: Counter[str]) -> list[NamedRevenue]:
    return [
        NamedRevenue(name=name or None, revenue_cents=cents)
        for name, cents in rank_amounts(cents_by_name)
    ]


async def build_dashboard(context: Context, query: DashboardQuery) -> Dashboard:
    locations = await resolve_locations(context, query)
    scope = ReportScope([location.id for location in locations], query.start_date, query.end_date)
    previous_scope = scope.shift_to_previous_period()
    stale = await compute_stale_totals(
        context, replace(scope, start_date=previous_scope.start_date)
    )
    totals = await sum_by_key(context, scope, stale, list(Measure))
    previous_totals = await sum_by_key(context, previous_scope, stale, KEY_MEASURES)
    day_totals = await sum_by_date(context, scope, stale, DAY_MEASURES)

    visitors_by_weekday = [0] * 7
    for business_date, visitor_count in day_totals[Measure.VISITORS].items():
        visitors_by_weekday[business_date.weekday()] += visitor_count
    location_revenues = [
        NamedRevenue(name=location.name, revenue_cents=totals[Measure.REVENUE][str(location.id)])
        for location in locations
    ]
    return Dashboard(
        **dict(compute_key_figures(scope, totals)),
        previous=compute_key_figures(previous_scope, previous_totals),
        days=[
            DayFigures(
                business_date=business_date,
                revenue_cents=day_totals[Measure.REVENUE][business_date],
                visitor_count=day_totals[Measure.VISITORS][business_date],
            )
            for business_date in scope.list_dates()
        ],
        locations=sorted(location_revenues, key=lambda item: -item.revenue_cents),
        activities=list_revenue_by_name(totals[Measure.ACTIVITY_REVENUE]),
        products=list_revenue_by_name(totals[Measure.PRODUCT_REVENUE]),
        tenders=[
            TenderRevenue(method=method, revenue_cents=cents)
            for method, cents in rank_amounts(totals[Measure.TENDER_REVENUE])
        ],
        sources=[
            SourceRevenue(source=source, revenue_cents=cents)
            for source, cents in rank_amounts(totals[Measure.SOURCE_REVENUE])
        ],
        visitors_by_weekday=visitors_by_weekday,
        visitors_by_hour=[totals[Measure.HOURLY_VISITORS][str(hour)] for hour in range(24)],
    )
