"""E-mails a customer about a reservation: its confirmation, a change or its cancellation."""

from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.core.context import Context
from gatehouse.core.services import MailRejectedError
from gatehouse.customers.models import Customer
from gatehouse.customers.service import save_customer_email
from gatehouse.jobs.service import schedule_job
from gatehouse.mail.service import send_mail
from gatehouse.reservations.aggregate import record_reservation_event
from gatehouse.reservations.attachments import (
    format_time_range,
    get_customer_view,
    render_calendar_file,
    render_tickets_file,
)
from gatehouse.reservations.errors import CustomerEmailMissingError, ReservationStatusError
from gatehouse.reservations.models import Reservation, ReservationStatus

SEND_MAIL_JOB = "reservations.send_mail"
STATUSES_WITHOUT_TICKETS = (ReservationStatus.PENDING, ReservationStatus.CANCELLED)
# Shorter than the job's own retries, so that the failure is recorded on the reservation.
MAX_DELIVERY_DELAY = timedelta(days=2)


class MailKind(StrEnum):
    """Each value is the prefix of the mail's texts in messages.toml."""

    TICKETS = "tickets"
    CHANGE = "change"
    CANCELLATION = "cancellation"
    REMINDER = "reminder"


SENT_ACTIONS = {
    MailKind.TICKETS: AuditAction.RESERVATION_TICKETS_SENT,
    MailKind.CHANGE: AuditAction.RESERVATION_CHANGE_MAILED,
    MailKind.CANCELLATION: AuditAction.RESERVATION_CANCELLATION_MAILED,
    MailKind.REMINDER: AuditAction.RESERVATION_REMINDER_MAILED,
}


def schedule_reservation_mail(context: Context, reservation_id: UUID, kind: MailKind) -> None:
    deadline = context.now + MAX_DELIVERY_DELAY
    payload = {"reservation_id": reservation_id, "kind": kind, "deadline": deadline}
    schedule_job(context, SEND_MAIL_JOB, payload)


def schedule_tickets_mail(context: Context, reservation_id: UUID) -> None:
    schedule_reservation_mail(context, reservation_id, MailKind.TICKETS)


async def resend_tickets(context: Context, reservation_id: UUID, email: str | None) -> None:
    reservation = await context.get_record(Reservation, reservation_id)
    if reservation.status in STATUSES_WITHOUT_TICKETS:
        raise ReservationStatusError(status=reservation.status)
    if reservation.customer_id is None:
        raise CustomerEmailMissingError(reservation_id=reservation_id)
    if email:
        await save_customer_email(context, reservation.customer_id, email)
    elif (await context.get_record(Customer, reservation.customer_id)).email is None:
        raise CustomerEmailMissingError(reservation_id=reservation_id)
    schedule_tickets_mail(context, reservation_id)


def get_balance_key(reservation: Reservation, balance_cents: int) -> str:
    if balance_cents < 0:
        return "reservations.refund_due"
    return "reservations.due_on_site" if reservation.deposit_cents else "reservations.balance_due"


async def deliver_mail(
    context: Context, reservation: Reservation, kind: MailKind, recipient: str
) -> None:
    view = await get_customer_view(context, reservation)
    detail, localizer = view.detail, view.localizer
    has_tickets = kind is not MailKind.CANCELLATION
    await send_mail(
        context,
        recipient=recipient,
        subject=localizer.translate_text(
            f"reservations.{kind}_subject", activity=detail.slot.activity_name, ref=detail.ref
        ),
        reply_to=view.location.email,
        localizer=localizer,
        template_name="reservations/templates/reservation",
        variables={
            "kind": kind,
            "has_tickets": has_tickets,
            "balance_key": get_balance_key(reservation, detail.balance_cents or 0),
            "kept_deposit_cents": reservation.kept_deposit_cents,
            "reservation": detail,
            "location": view.location,
            "time_range": format_time_range(detail, view.location, localizer),
            "page_url": view.page_url,
        },
        attachments=(
            [await render_tickets_file(view), render_calendar_file(context, view)]
            if has_tickets
            else []
        ),
    )


async def send_reservation_mail(context: Context, payload: dict[str, Any]) -> None:
    reservation = await context.get_record(Reservation, UUID(payload["reservation_id"]))
    kind = MailKind(payload["kind"])
    lacks_tickets = reservation.status in STATUSES_WITHOUT_TICKETS
    if reservation.customer_id is None or (lacks_tickets and kind is not MailKind.CANCELLATION):
        return
    customer = await context.get_record(Customer, reservation.customer_id)
    if customer.email is None:
        return
    try:
        await deliver_mail(context, reservation, kind, customer.email)
    except Exception as error:
        is_overdue = context.now >= datetime.fromisoformat(payload["deadline"])
        if not (isinstance(error, MailRejectedError) or is_overdue):
            raise
        record_reservation_event(context, reservation, AuditAction.RESERVATION_MAIL_FAILED)
    else:
        record_reservation_event(context, reservation, SENT_ACTIONS[kind])
