"""Defines each measure, as a query of the source rows by location and day.

A measure that reads another mutable column needs a trigger that fills `stale_report_days`.
"""

from collections.abc import Callable, Collection
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    CompoundSelect,
    Date,
    Integer,
    Select,
    SQLColumnExpression,
    Subquery,
    Text,
    Uuid,
    bindparam,
    case,
    cast,
    exists,
    extract,
    func,
    literal,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from gatehouse.billing.models import (
    IS_COLLECTED_PAYMENT,
    REVENUE_CATEGORIES,
    Allocation,
    Line,
    Payment,
)
from gatehouse.catalog.models import Activity, Admission, TicketType
from gatehouse.organizations.models import Location
from gatehouse.reports.models import Measure
from gatehouse.reservations.models import Reservation
from gatehouse.sales.models import Sale
from gatehouse.scheduling.models import Slot, SlotStatus
from gatehouse.tickets.models import IS_USED_TICKET, Ticket

LocationDay = tuple[UUID, date]
# Builds the condition on a table's location and date columns.
DayFilter = Callable[[SQLColumnExpression[Any], SQLColumnExpression[Any]], ColumnElement[bool]]


def match_listed_days(
    location_id: SQLColumnExpression[Any], business_date: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """A `DayFilter` for a statement that is executed with `build_day_parameters`."""
    listed_days = select(
        func.unnest(bindparam("listed_location_ids", type_=ARRAY(Uuid))),
        func.unnest(bindparam("listed_dates", type_=ARRAY(Date))),
    )
    return tuple_(location_id, business_date).in_(listed_days)


def build_day_parameters(days: Collection[LocationDay]) -> dict[str, Any]:
    return {
        "listed_location_ids": [location_id for location_id, _ in days],
        "listed_dates": [business_date for _, business_date in days],
    }


def sum_by_day(rows: Any, measure: Measure, key: Any, value: ColumnElement[Any]) -> Select[Any]:
    """`rows` has the columns `location_id` and `business_date`. `key` is a column or a string."""
    group_columns = [rows.c.location_id, rows.c.business_date]
    if isinstance(key, str):
        key = literal(key)
    else:
        group_columns.append(key)
    return (
        select(
            rows.c.location_id,
            rows.c.business_date,
            literal(measure.value).label("measure"),
            func.coalesce(cast(key, Text), "").label("key"),
            cast(value, BigInteger).label("value"),
        )
        .group_by(*group_columns)
        .having(value != 0)
    )


def select_revenue_totals(match_days: DayFilter) -> list[Select[Any]]:
    """Revenue is the allocations to goods and services, by their business date."""
    allocations = (
        select(
            Allocation.location_id,
            Allocation.business_date,
            Allocation.amount_cents,
            Allocation.bill_id,
            Line.product_id,
            TicketType.activity_id,
            Payment.method,
            Payment.target_id,
        )
        .join(Line, Line.id == Allocation.line_id)
        .join(Payment, Payment.id == Allocation.payment_id)
        .outerjoin(TicketType, TicketType.id == Line.ticket_type_id)
        .where(match_days(Allocation.location_id, Allocation.business_date))
        .where(Allocation.category.in_(REVENUE_CATEGORIES), IS_COLLECTED_PAYMENT)
        .cte("revenue_allocations")
    )
    columns = allocations.c
    cents = func.sum(columns.amount_cents)
    bills = select_bill_sources(allocations)
    baskets = select_baskets(allocations)
    return [
        sum_by_day(allocations, Measure.REVENUE, columns.location_id, cents),
        sum_by_day(allocations, Measure.ACTIVITY_REVENUE, columns.activity_id, cents).where(
            columns.product_id.is_(None)
        ),
        sum_by_day(allocations, Measure.PRODUCT_REVENUE, columns.product_id, cents).where(
            columns.product_id.is_not(None)
        ),
        sum_by_day(allocations, Measure.TENDER_REVENUE, columns.method, cents),
        sum_by_day(bills, Measure.SOURCE_REVENUE, bills.c.source, func.sum(bills.c.amount_cents)),
        sum_by_day(baskets, Measure.BASKETS, baskets.c.previous_date, func.count()),
    ]


def select_bill_sources(allocations: Any) -> Subquery:
    columns = allocations.c
    source = func.coalesce(
        select(cast(Reservation.source, Text))
        .where(Reservation.bill_id == columns.bill_id)
        .scalar_subquery(),
        case((exists().where(Sale.bill_id == columns.bill_id), "pos"), else_="invoice"),
    )
    group_columns = [columns.location_id, columns.business_date]
    amount_cents = func.sum(columns.amount_cents).label("amount_cents")
    return (
        select(*group_columns, source.label("source"), amount_cents)
        .group_by(*group_columns, columns.bill_id)
        .subquery()
    )


def select_baskets(allocations: Any) -> Subquery:
    columns = allocations.c
    earlier = aliased(Allocation)
    previous_date = (
        select(func.to_char(func.max(earlier.business_date), "YYYY-MM-DD"))
        .join(Payment, Payment.id == earlier.payment_id)
        .where(
            Payment.target_id == columns.target_id, earlier.business_date < columns.business_date
        )
        .where(earlier.category.in_(REVENUE_CATEGORIES), earlier.amount_cents > 0)
        .where(IS_COLLECTED_PAYMENT)
        .scalar_subquery()
    )
    group_columns = [columns.location_id, columns.business_date]
    return (
        select(*group_columns, previous_date.label("previous_date"))
        .where(columns.amount_cents > 0)
        .group_by(*group_columns, columns.target_id)
        .subquery()
    )


def select_visitor_totals(match_days: DayFilter) -> list[Select[Any]]:
    """A visitor is a used ticket, counted on the ticket's date."""
    local_hour = cast(extract("hour", func.timezone(Location.timezone, Ticket.used_at)), Integer)
    tickets = (
        select(
            Ticket.location_id, Ticket.valid_date.label("business_date"), local_hour.label("hour")
        )
        .join(Location, Location.id == Ticket.location_id)
        .where(match_days(Ticket.location_id, Ticket.valid_date), IS_USED_TICKET)
        .cte("used_tickets")
    )
    return [
        sum_by_day(tickets, Measure.VISITORS, "", func.count()),
        sum_by_day(tickets, Measure.HOURLY_VISITORS, tickets.c.hour, func.count()),
    ]


def select_capacity_totals(match_days: DayFilter) -> list[Select[Any]]:
    """Of timed slots. A booked private slot is full. A closed slot offers only its bookings."""
    booked_count = case(
        (
            Slot.is_private & (Slot.booked_count > 0),
            func.greatest(Slot.capacity, Slot.booked_count),
        ),
        else_=Slot.booked_count,
    ).label("booked_count")
    offered_count = case((Slot.status == SlotStatus.OPEN, Slot.capacity), else_=booked_count)
    slots = (
        select(Slot.location_id, Slot.business_date, booked_count, offered_count.label("offered"))
        .join(Activity, Activity.id == Slot.activity_id)
        .where(match_days(Slot.location_id, Slot.business_date))
        .where(Activity.admission == Admission.TIMED, Slot.status != SlotStatus.CANCELLED)
        .cte("timed_slots")
    )
    return [
        sum_by_day(slots, Measure.CAPACITY, "booked", func.sum(slots.c.booked_count)),
        sum_by_day(slots, Measure.CAPACITY, "offered", func.sum(slots.c.offered)),
    ]


def select_day_totals(match_days: DayFilter) -> CompoundSelect[Any]:
    """Select `location_id`, `business_date`, `measure`, `key` and a non-zero `value`."""
    return union_all(
        *select_revenue_totals(match_days),
        *select_visitor_totals(match_days),
        *select_capacity_totals(match_days),
    )
