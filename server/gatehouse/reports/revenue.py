"""Revenue is the allocations to goods and services, by their business date."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Select, Text, case, cast, func, select

from gatehouse.billing.models import Allocation, AllocationCategory, Line, Payment
from gatehouse.catalog.models import Activity, TicketType
from gatehouse.core.context import Context
from gatehouse.inventory.models import Product
from gatehouse.reports.schemas import NamedRevenue, SourceRevenue, TenderRevenue
from gatehouse.reports.scope import ReportScope
from gatehouse.reservations.models import Reservation
from gatehouse.sales.models import Sale

REVENUE_CENTS = cast(func.coalesce(func.sum(Allocation.amount_cents), 0), BigInteger).label(
    "revenue_cents"
)


@dataclass
class RevenueTotals:
    cents_by_date: Counter[date] = field(default_factory=Counter)
    cents_by_location: Counter[UUID] = field(default_factory=Counter)


def match_revenue(scope: ReportScope) -> ColumnElement[bool]:
    is_revenue = Allocation.category.in_([AllocationCategory.GOODS, AllocationCategory.SERVICE])
    return scope.match_rows(Allocation, Allocation.business_date) & is_revenue


def select_breakdown(scope: ReportScope, *columns: Any) -> Select[Any]:
    return (
        select(*columns, REVENUE_CENTS)
        .select_from(Allocation)
        .where(match_revenue(scope))
        .group_by(*columns)
        .having(REVENUE_CENTS != 0)
        .order_by(REVENUE_CENTS.desc(), *columns)
    )


async def sum_revenue(context: Context, scope: ReportScope) -> RevenueTotals:
    totals = RevenueTotals()
    for business_date, location_id, revenue_cents in await context.db_session.execute(
        select_breakdown(scope, Allocation.business_date, Allocation.location_id)
    ):
        totals.cents_by_date[business_date] += revenue_cents
        totals.cents_by_location[location_id] += revenue_cents
    return totals


async def count_paying_targets(context: Context, scope: ReportScope) -> int:
    """Count the sales, reservations and invoices that brought in revenue."""
    target_ids = (
        select(Payment.target_id)
        .join(Allocation, Allocation.payment_id == Payment.id)
        .where(match_revenue(scope), Allocation.amount_cents > 0)
        .distinct()
    )
    result = await context.db_session.execute(
        select(func.count()).select_from(target_ids.subquery())
    )
    return result.scalar_one()


async def list_revenue_by_activity(context: Context, scope: ReportScope) -> list[NamedRevenue]:
    rows = await context.db_session.execute(
        select_breakdown(scope, Activity.name)
        .join(Line, Line.id == Allocation.line_id)
        .outerjoin(TicketType, TicketType.id == Line.ticket_type_id)
        .outerjoin(Activity, Activity.id == TicketType.activity_id)
        .where(Line.product_id.is_(None))
    )
    return [NamedRevenue.from_record(row) for row in rows]


async def list_revenue_by_product(context: Context, scope: ReportScope) -> list[NamedRevenue]:
    rows = await context.db_session.execute(
        select_breakdown(scope, Product.name)
        .join(Line, Line.id == Allocation.line_id)
        .join(Product, Product.id == Line.product_id)
    )
    return [NamedRevenue.from_record(row) for row in rows]


async def list_revenue_by_tender(context: Context, scope: ReportScope) -> list[TenderRevenue]:
    rows = await context.db_session.execute(
        select_breakdown(scope, Payment.method).join(Payment, Payment.id == Allocation.payment_id)
    )
    return [TenderRevenue.from_record(row) for row in rows]


async def list_revenue_by_source(context: Context, scope: ReportScope) -> list[SourceRevenue]:
    source = func.coalesce(
        cast(Reservation.source, Text), case((Sale.id.is_(None), "invoice"), else_="pos")
    ).label("revenue_source")
    rows = await context.db_session.execute(
        select_breakdown(scope, source)
        .outerjoin(Reservation, Reservation.bill_id == Allocation.bill_id)
        .outerjoin(Sale, Sale.bill_id == Allocation.bill_id)
    )
    return [SourceRevenue.from_record(row, source=row.revenue_source) for row in rows]
