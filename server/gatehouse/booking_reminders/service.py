"""E-mails each customer on the day before their slot.

Due reminders are found by a periodic query, so booking, moving and cancelling write nothing here.
"""

from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from gatehouse.audit.models import AuditAction, AuditEntry
from gatehouse.booking_reminders.models import BookingReminder
from gatehouse.core.clock import get_start_of_day
from gatehouse.core.context import Context, Transaction
from gatehouse.core.database import generate_id
from gatehouse.customers.models import Customer
from gatehouse.jobs.service import schedule_job
from gatehouse.online_booking.models import WidgetSettings
from gatehouse.organizations.models import Location
from gatehouse.organizations.service import get_location
from gatehouse.reservations.mail import MAX_DELIVERY_DELAY, MailKind, send_reservation_mail
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.scheduling.models import Slot, SlotStatus

# Stored in queued jobs, so it does not follow the name of the package.
SEND_REMINDER_JOB = "online_booking.send_reminder"
# Local times. The hours after the first let the worker catch up after an outage.
SEND_START_TIME = time(10)
SEND_END_TIME = time(20)
ONE_DAY = timedelta(days=1)


def get_reminded_date(now: datetime, location: Location) -> date | None:
    """Return the date whose reminders are sent at `now`, or None outside the sending hours."""
    local_now = now.astimezone(ZoneInfo(location.timezone))
    is_sending = SEND_START_TIME <= local_now.time() < SEND_END_TIME
    return local_now.date() + ONE_DAY if is_sending else None


def select_due_reservations(location: Location, business_date: date) -> Select[tuple[UUID]]:
    """A booking made or moved on the day before already had a mail on that day."""
    cutoff = get_start_of_day(business_date - ONE_DAY, location.timezone)
    was_just_moved = exists().where(
        AuditEntry.subject_id == Reservation.id,
        AuditEntry.action == AuditAction.RESERVATION_MOVED,
        AuditEntry.created_at >= cutoff,
    )
    return (
        select(Reservation.id)
        .join(Slot, Slot.id == Reservation.slot_id)
        .join(Customer, Customer.id == Reservation.customer_id)
        .where(Slot.location_id == location.id, Slot.business_date == business_date)
        .where(Slot.status != SlotStatus.CANCELLED, Customer.email.is_not(None))
        .where(Reservation.status == ReservationStatus.CONFIRMED)
        .where(Reservation.created_at < cutoff, ~was_just_moved)
    )


async def schedule_location_reminders(
    context: Context, location: Location, business_date: date
) -> None:
    is_claimed = exists().where(
        BookingReminder.reservation_id == Reservation.id,
        BookingReminder.business_date == business_date,
    )
    due_ids = await context.db_session.scalars(
        select_due_reservations(location, business_date).where(~is_claimed).order_by(Reservation.id)
    )
    rows = [
        {
            "id": generate_id(),
            "organization_id": location.organization_id,
            "reservation_id": reservation_id,
            "business_date": business_date,
        }
        for reservation_id in due_ids
    ]
    if not rows:
        return
    # Of two workers that run this at once, only one inserts each row.
    claimed_ids = await context.db_session.scalars(
        insert(BookingReminder).on_conflict_do_nothing().returning(BookingReminder.reservation_id),
        rows,
    )
    for reservation_id in claimed_ids:
        payload = {
            "reservation_id": reservation_id,
            "business_date": business_date,
            "kind": MailKind.REMINDER,
            "deadline": context.now + MAX_DELIVERY_DELAY,
        }
        schedule_job(context, SEND_REMINDER_JOB, payload)


async def schedule_reminders(transaction: Transaction) -> None:
    locations = await transaction.db_session.scalars(
        select(Location)
        .join(WidgetSettings, WidgetSettings.location_id == Location.id)
        .where(WidgetSettings.sends_reminders)
        .order_by(Location.id)
    )
    for location in locations:
        if business_date := get_reminded_date(transaction.now, location):
            context = transaction.bind_system_actor(location.organization_id)
            await schedule_location_reminders(context, location, business_date)


async def send_reminder(context: Context, payload: dict[str, Any]) -> None:
    """Drops a reminder that a move, a cancellation or a long SMTP outage has outdated."""
    reservation = await context.get_record(Reservation, UUID(payload["reservation_id"]))
    location = await get_location(context, reservation.location_id)
    business_date = date.fromisoformat(payload["business_date"])
    if get_reminded_date(context.now, location) != business_date:
        return
    if await context.db_session.scalar(
        select_due_reservations(location, business_date).where(Reservation.id == reservation.id)
    ):
        await send_reservation_mail(context, payload)


async def delete_past_reminders(transaction: Transaction) -> None:
    """A date before today in UTC is not tomorrow in any time zone."""
    await transaction.db_session.execute(
        delete(BookingReminder).where(BookingReminder.business_date < transaction.now.date())
    )
