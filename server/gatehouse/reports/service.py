from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.organizations.models import Location
from gatehouse.organizations.service import get_location
from gatehouse.reports import attendance, revenue
from gatehouse.reports.schemas import (
    Dashboard,
    DashboardQuery,
    DayFigures,
    KeyFigures,
    NamedRevenue,
)
from gatehouse.reports.scope import ReportScope
from gatehouse.venues.service import list_locations


async def resolve_locations(context: Context, query: DashboardQuery) -> list[Location]:
    if query.location_id:
        return [await get_location(context, query.location_id)]
    context.actor.check_permission(Permission.DASHBOARD_VIEW_NETWORK)
    return await list_locations(context)


async def compute_figures(
    context: Context, scope: ReportScope
) -> tuple[KeyFigures, revenue.RevenueTotals, attendance.VisitorCounts]:
    totals = await revenue.sum_revenue(context, scope)
    visitors = await attendance.count_visitors(context, scope)
    basket_count = await revenue.count_paying_targets(context, scope)
    revenue_cents = totals.cents_by_date.total()
    figures = KeyFigures(
        revenue_cents=revenue_cents,
        visitor_count=visitors.counts_by_date.total(),
        average_basket_cents=round(revenue_cents / basket_count) if basket_count else None,
        occupancy_percent=await attendance.compute_occupancy_percent(context, scope),
    )
    return figures, totals, visitors


async def build_dashboard(context: Context, query: DashboardQuery) -> Dashboard:
    locations = await resolve_locations(context, query)
    scope = ReportScope([location.id for location in locations], query.start_date, query.end_date)
    figures, totals, visitors = await compute_figures(context, scope)
    previous_figures, _, _ = await compute_figures(context, scope.shift_to_previous_period())

    visitors_by_weekday = [0] * 7
    for business_date, visitor_count in visitors.counts_by_date.items():
        visitors_by_weekday[business_date.weekday()] += visitor_count
    locations.sort(key=lambda location: -totals.cents_by_location[location.id])
    return Dashboard(
        **dict(figures),
        previous=previous_figures,
        days=[
            DayFigures(
                business_date=business_date,
                revenue_cents=totals.cents_by_date[business_date],
                visitor_count=visitors.counts_by_date[business_date],
            )
            for business_date in query.dates
        ],
        locations=[
            NamedRevenue.from_record(location, revenue_cents=totals.cents_by_location[location.id])
            for location in locations
        ],
        activities=await revenue.list_revenue_by_activity(context, scope),
        products=await revenue.list_revenue_by_product(context, scope),
        tenders=await revenue.list_revenue_by_tender(context, scope),
        sources=await revenue.list_revenue_by_source(context, scope),
        visitors_by_weekday=visitors_by_weekday,
        visitors_by_hour=[visitors.counts_by_hour[hour] for hour in range(24)],
    )
