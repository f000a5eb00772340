"""Slots together with the figures that come from their reservations and tickets."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from gatehouse.billing.models import Bill
from gatehouse.catalog.models import Activity
from gatehouse.core.context import Context
from gatehouse.daily_plan.schemas import DayQuery, DaySummary, SlotQuery, SlotResponse
from gatehouse.organizations.service import get_location
from gatehouse.reservations.holds import select_overdue_count
from gatehouse.reservations.models import Reservation
from gatehouse.scheduling.models import Slot, SlotStatus
from gatehouse.tickets.models import Ticket, TicketStatus

CHECKED_IN_COUNT = (
    select(func.count())
    .where(Ticket.slot_id == Slot.id, Ticket.status == TicketStatus.USED)
    .scalar_subquery()
)
DUE_CENTS = (
    select(func.coalesce(func.sum(func.greatest(Bill.balance_cents, 0)), 0))
    .join(Reservation, Reservation.bill_id == Bill.id)
    .where(Reservation.slot_id == Slot.id)
    .scalar_subquery()
)


def select_booked_count(now: datetime) -> ColumnElement[int]:
    """Leaves out overdue holds, so that the figure is right while the worker is down."""
    return Slot.booked_count - select_overdue_count(now)


def select_available_count(now: datetime) -> ColumnElement[int]:
    return func.greatest(Slot.capacity - select_booked_count(now), 0)


async def fetch_slots(context: Context, *filters: ColumnElement[bool]) -> list[SlotResponse]:
    rows = await context.db_session.execute(
        context.select_records(Slot)
        .add_columns(
            Activity, select_booked_count(context.now), select_available_count(context.now)
        )
        .add_columns(CHECKED_IN_COUNT, DUE_CENTS)
        .join(Activity, Activity.id == Slot.activity_id)
        .where(*filters)
        .order_by(Slot.starts_at, Activity.id)
    )
    return [
        SlotResponse.from_record(
            slot,
            activity_name=activity.name,
            admission=activity.admission,
            booked_count=booked_count,
            available_count=available_count,
            checked_in_count=checked_in_count,
            due_cents=context.actor.filter_amount(due_cents),
        )
        for slot, activity, booked_count, available_count, checked_in_count, due_cents in rows
    ]


async def list_slots(context: Context, query: SlotQuery) -> list[SlotResponse]:
    await get_location(context, query.location_id)
    return await fetch_slots(
        context, Slot.location_id == query.location_id, Slot.business_date == query.date
    )


async def get_slot(context: Context, slot_id: UUID) -> SlotResponse:
    await context.get_record(Slot, slot_id)
    [slot] = await fetch_slots(context, Slot.id == slot_id)
    return slot


async def list_days(context: Context, query: DayQuery) -> list[DaySummary]:
    await get_location(context, query.location_id)
    is_open = Slot.status == SlotStatus.OPEN
    available_count = select_available_count(context.now)
    rows = await context.db_session.execute(
        context.select_records(Slot)
        .with_only_columns(
            Slot.business_date,
            func.count().filter(is_open).label("open_slot_count"),
            func.coalesce(func.sum(available_count).filter(is_open), 0).label("available_count"),
        )
        .where(
            Slot.location_id == query.location_id,
            Slot.business_date >= query.start_date,
            Slot.business_date < query.start_date + timedelta(days=query.day_count),
        )
        .group_by(Slot.business_date)
        .order_by(Slot.business_date)
    )
    return [DaySummary.from_record(row) for row in rows]
