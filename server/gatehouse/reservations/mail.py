"""E-mails a reservation's tickets."""

import asyncio
from typing import Any
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.localization import Localizer
from gatehouse.core.permissions import Permission
from gatehouse.core.services import MailRejectedError
from gatehouse.customers.models import Customer
from gatehouse.customers.service import get_customer_localizer
from gatehouse.jobs.service import schedule_job
from gatehouse.mail.service import Attachment, send_mail
from gatehouse.organizations.models import Location
from gatehouse.organizations.service import get_location
from gatehouse.reservations.aggregate import record_reservation_event
from gatehouse.reservations.errors import CustomerEmailMissingError, ReservationStatusError
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.reservations.queries import get_reservation_detail
from gatehouse.reservations.schemas import ReservationDetail
from gatehouse.tickets.models import TicketStatus
from gatehouse.tickets.pdf import PrintedTicket, render_tickets_pdf

SEND_TICKETS_JOB = "reservations.send_tickets"
STATUSES_WITHOUT_TICKETS = (ReservationStatus.PENDING, ReservationStatus.CANCELLED)


def schedule_tickets_mail(context: Context, reservation_id: UUID) -> None:
    schedule_job(context, SEND_TICKETS_JOB, {"reservation_id": reservation_id})


async def resend_tickets(context: Context, reservation_id: UUID, email: str | None) -> None:
    reservation = await context.get_record(Reservation, reservation_id)
    if reservation.status in STATUSES_WITHOUT_TICKETS:
        raise ReservationStatusError(status=reservation.status)
    if reservation.customer_id is None:
        raise CustomerEmailMissingError(reservation_id=reservation_id)
    customer = await context.get_record(Customer, reservation.customer_id, lock=True)
    if email and email != customer.email:
        context.actor.check_permission(Permission.CUSTOMER_EDIT)
        customer.email = email
        customer.version += 1
        context.publish_change(Entity.CUSTOMER, customer.id, None)
    if customer.email is None:
        raise CustomerEmailMissingError(reservation_id=reservation_id)
    schedule_tickets_mail(context, reservation_id)


def format_time_range(detail: ReservationDetail, location: Location, localizer: Localizer) -> str:
    starts_at = localizer.format_time(detail.slot.starts_at, location.timezone)
    ends_at = localizer.format_time(detail.slot.ends_at, location.timezone)
    return f"{starts_at} – {ends_at}"


def build_printed_tickets(
    detail: ReservationDetail, location: Location, localizer: Localizer
) -> list[PrintedTicket]:
    return [
        PrintedTicket(
            code=ticket.code,
            location_name=location.name,
            address=location.address,
            activity_name=detail.slot.activity_name,
            date_text=localizer.format_date(ticket.valid_date),
            time_text=format_time_range(detail, location, localizer),
            label=ticket.label,
            holder_text=" · ".join(filter(None, [detail.ref, detail.customer_name])),
        )
        for ticket in detail.tickets
        if ticket.status is not TicketStatus.VOID
    ]


async def send_tickets(context: Context, payload: dict[str, Any]) -> None:
    reservation = await context.get_record(Reservation, UUID(payload["reservation_id"]))
    if reservation.status in STATUSES_WITHOUT_TICKETS or reservation.customer_id is None:
        return
    customer = await context.get_record(Customer, reservation.customer_id)
    if customer.email is None:
        return
    detail = await get_reservation_detail(context, reservation.id)
    location = await get_location(context, reservation.location_id)
    localizer = await get_customer_localizer(context, customer)
    subject = localizer.translate_text(
        "reservations.tickets_subject", activity=detail.slot.activity_name, ref=detail.ref
    )
    pdf = await asyncio.to_thread(
        render_tickets_pdf, subject, build_printed_tickets(detail, location, localizer)
    )
    filename = localizer.translate_text("reservations.tickets_filename", ref=detail.ref)
    try:
        await send_mail(
            context,
            recipient=customer.email,
            subject=subject,
            localizer=localizer,
            template_name="reservations/templates/tickets",
            variables={
                "reservation": detail,
                "location": location,
                "time_range": format_time_range(detail, location, localizer),
            },
            attachments=[Attachment(filename, "application/pdf", pdf)],
        )
    except MailRejectedError:
        record_reservation_event(context, reservation, AuditAction.RESERVATION_MAIL_FAILED)
    else:
        record_reservation_event(context, reservation, AuditAction.RESERVATION_TICKETS_SENT)
