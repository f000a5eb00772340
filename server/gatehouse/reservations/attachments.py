"""The files that a customer receives for a reservation: its tickets and a calendar event."""

import asyncio
from dataclasses import dataclass
from datetime import UTC

from icalendar import Calendar, Event

from gatehouse.core.context import Context
from gatehouse.core.localization import Localizer
from gatehouse.customers.models import Customer
from gatehouse.mail.service import Attachment
from gatehouse.organizations.models import Location
from gatehouse.organizations.service import get_location, get_organization
from gatehouse.reservations.models import Reservation
from gatehouse.reservations.private_page import build_booking_url
from gatehouse.reservations.queries import get_reservation_detail
from gatehouse.reservations.schemas import ReservationDetail
from gatehouse.tickets.models import TicketStatus
from gatehouse.tickets.pdf import PrintedTicket, render_tickets_pdf


@dataclass(frozen=True)
class CustomerView:
    """A reservation with what is needed to present it in its customer's language."""

    detail: ReservationDetail
    location: Location
    localizer: Localizer
    page_url: str


async def get_reservation_localizer(context: Context, reservation: Reservation) -> Localizer:
    language = reservation.language
    if language is None and reservation.customer_id:
        language = (await context.get_record(Customer, reservation.customer_id)).language
    return Localizer(language or (await get_organization(context)).language)


async def get_customer_view(context: Context, reservation: Reservation) -> CustomerView:
    return CustomerView(
        detail=await get_reservation_detail(context, reservation.id),
        location=await get_location(context, reservation.location_id),
        localizer=await get_reservation_localizer(context, reservation),
        page_url=build_booking_url(context.settings, reservation.id),
    )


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


async def render_tickets_file(view: CustomerView) -> Attachment:
    detail, localizer = view.detail, view.localizer
    title = localizer.translate_text(
        "reservations.tickets_subject", activity=detail.slot.activity_name, ref=detail.ref
    )
    tickets = build_printed_tickets(detail, view.location, localizer)
    return Attachment(
        localizer.translate_text("reservations.tickets_filename", ref=detail.ref),
        "application/pdf",
        await asyncio.to_thread(render_tickets_pdf, title, tickets),
    )


def render_calendar_file(context: Context, view: CustomerView) -> Attachment:
    """The stable UID and rising SEQUENCE make a later file replace the event."""
    detail = view.detail
    event = Event()
    event.add("uid", str(detail.id))
    event.add("sequence", detail.version)
    event.add("dtstamp", context.now.astimezone(UTC))
    event.add("dtstart", detail.slot.starts_at.astimezone(UTC))
    event.add("dtend", detail.slot.ends_at.astimezone(UTC))
    event.add("summary", f"{detail.slot.activity_name} · {view.location.name}")
    event.add("location", ", ".join([view.location.name, *view.location.address.splitlines()]))
    event.add(
        "description", view.localizer.translate_text("reservations.reference", ref=detail.ref)
    )
    event.add("url", view.page_url)
    calendar = Calendar()
    calendar.add("prodid", "-//Gatehouse//Booking//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return Attachment(f"{detail.ref}.ics", "text/calendar", calendar.to_ical())
