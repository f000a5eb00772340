"""Slots together with the figures that come from their reservations and tickets."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from gatehouse.billing.models import Bill
from gatehouse.catalog.models import Activity
from gatehouse.core.context import Context
from gatehouse.daily_plan.schemas import DayQuery, DaySummary, SlotQuery, SlotResponse
from gatehouse.organizations.service import get_location
from gatehouse.reservations.availability import (
    IS_IN_DATE_RANGE,
    IS_REQUESTED_SLOT,
    select_availability,
    select_booked_count,
)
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
BOOKED_COUNT = select_booked_count()


async def fetch_slots(
    context: Context,
    slot_filter: ColumnElement[bool],
    parameters: dict[str, Any],
    except_reservation_id: UUID | None = None,
) -> list[SlotResponse]:
    columns = select_availability(
        slot_filter, excludes_reservation=except_reservation_id is not None
    )
    rows = await context.db_session.execute(
        context.select_records(Slot)
        .add_columns(
            Activity,
            BOOKED_COUNT.label("booked_count"),
            columns.available_count.label("available_count"),
            columns.limiting_resource_name.label("resource_name"),
            CHECKED_IN_COUNT.label("checked_in_count"),
            DUE_CENTS.label("due_cents"),
        )
        .join(Activity, Activity.id == Slot.activity_id)
        .where(slot_filter)
        .order_by(Slot.starts_at, Activity.id),
        {**parameters, "now": context.now, "except_reservation_id": except_reservation_id},
    )
    return [
        SlotResponse.from_record(
            row.Slot,
            activity_name=row.Activity.name,
            admission=row.Activity.admission,
            booked_count=row.booked_count,
            available_count=row.available_count,
            limiting_resource_name=row.resource_name,
            checked_in_count=row.checked_in_count,
            due_cents=context.actor.filter_amount(row.due_cents),
        )
        for row in rows
    ]


async def list_slots(context: Context, query: SlotQuery) -> list[SlotResponse]:
    await get_location(context, query.location_id)
    if query.reservation_id:
        await context.get_record(Reservation, query.reservation_id)
    day = {"location_id": query.location_id, "first_date": query.date, "last_date": query.date}
    return await fetch_slots(context, IS_IN_DATE_RANGE, day, query.reservation_id)


async def get_slot(context: Context, slot_id: UUID) -> SlotResponse:
    await context.get_record(Slot, slot_id)
    [slot] = await fetch_slots(context, IS_REQUESTED_SLOT, {"slot_id": slot_id})
    return slot


async def list_days(context: Context, query: DayQuery) -> list[DaySummary]:
    await get_location(context, query.location_id)
    is_open = Slot.status == SlotStatus.OPEN
    available_count = select_availability(IS_IN_DATE_RANGE).available_count
    rows = await context.db_session.execute(
        context.select_records(Slot)
        .with_only_columns(
            Slot.business_date,
            func.count().filter(is_open).label("open_slot_count"),
            func.coalesce(func.sum(available_count).filter(is_open), 0).label("available_count"),
        )
        .where(IS_IN_DATE_RANGE)
        .group_by(Slot.business_date)
        .order_by(Slot.business_date),
        {
            "now": context.now,
            "location_id": query.location_id,
            "first_date": query.start_date,
            "last_date": query.start_date + timedelta(days=query.day_count - 1),
        },
    )
    return [DaySummary.from_record(row) for row in rows]
