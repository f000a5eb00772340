"""Validates a scanned ticket and marks it used."""

from typing import Any

from sqlalchemy import Row, bindparam, func, select
from sqlalchemy.orm import aliased, load_only

from gatehouse.audit.models import AuditAction
from gatehouse.billing.models import Bill, Line
from gatehouse.catalog.models import Activity, TicketType
from gatehouse.core.codes import normalize_code
from gatehouse.core.context import Context
from gatehouse.customers.models import Customer
from gatehouse.organizations.models import Location, Member
from gatehouse.organizations.service import get_location
from gatehouse.reservations.aggregate import record_reservation_event
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.reservations.schemas import (
    ScannedReservation,
    ScannedTicket,
    ScanRequest,
    ScanResponse,
    ScanResult,
)
from gatehouse.scheduling.models import Slot
from gatehouse.tickets.models import Ticket, TicketStatus
from gatehouse.tickets.service import is_valid_at, mark_ticket_used

IS_SCANNED_TICKET = (Ticket.code == bindparam("code")) & (
    Ticket.organization_id == bindparam("organization_id")
)
PartyTicket = aliased(Ticket)

LOCK_RESERVATION = (
    select(Reservation)
    .options(
        load_only(
            Reservation.location_id,
            Reservation.ref,
            Reservation.starts_at,
            Reservation.participant_count,
            Reservation.status,
            raiseload=True,
        )
    )
    .join(Ticket, Ticket.reservation_id == Reservation.id)
    .where(IS_SCANNED_TICKET)
    .with_for_update(of=Reservation, key_share=True)
)
LOCK_TICKET = (
    select(
        Ticket,
        Line.label,
        Bill.balance_cents.label("balance_cents"),
        Activity.name.label("activity_name"),
        Location.name.label("location_name"),
        Location.timezone,
        Slot.ends_at,
        Customer.name.label("customer_name"),
        Member.display_name.label("used_by_name"),
        select(func.count())
        .where(PartyTicket.reservation_id == Ticket.reservation_id)
        .where(PartyTicket.status == TicketStatus.USED)
        .scalar_subquery()
        .label("checked_in_count"),
    )
    .options(
        load_only(
            Ticket.location_id, Ticket.valid_date, Ticket.status, Ticket.used_at, raiseload=True
        )
    )
    .join(Line, Line.id == Ticket.line_id)
    .join(Bill, Bill.id == Line.bill_id)
    .join(TicketType, TicketType.id == Ticket.ticket_type_id)
    .join(Activity, Activity.id == TicketType.activity_id)
    .join(Location, Location.id == Ticket.location_id)
    .outerjoin(Slot, Slot.id == Ticket.slot_id)
    .outerjoin(Reservation, Reservation.id == Ticket.reservation_id)
    .outerjoin(Customer, Customer.id == Reservation.customer_id)
    .outerjoin(Member, Member.id == Ticket.used_by)
    .where(IS_SCANNED_TICKET)
    .with_for_update(of=Ticket, key_share=True)
)


def evaluate_ticket(context: Context, row: Row[Any]) -> ScanResult:
    ticket: Ticket = row.Ticket
    if ticket.status is TicketStatus.VOID:
        return ScanResult.VOID
    if not is_valid_at(context.now, row.timezone, ticket.valid_date, row.ends_at):
        return ScanResult.WRONG_DATE
    return ScanResult.ALREADY_USED if ticket.status is TicketStatus.USED else ScanResult.VALID


async def scan_ticket(context: Context, request: ScanRequest) -> ScanResponse:
    parameters = {
        "code": normalize_code(request.code),
        "organization_id": context.actor.organization_id,
    }
    reservation = await context.db_session.scalar(LOCK_RESERVATION, parameters)
    row = (await context.db_session.execute(LOCK_TICKET, parameters)).one_or_none()
    if row is None or row.Ticket.location_id != request.location_id:
        await get_location(context, request.location_id)
        if row is None:
            return ScanResponse(result=ScanResult.UNKNOWN)
        return ScanResponse(result=ScanResult.WRONG_LOCATION, location_name=row.location_name)
    context.actor.check_location(request.location_id)

    ticket: Ticket = row.Ticket
    result = evaluate_ticket(context, row)
    checked_in_count = row.checked_in_count
    if result is ScanResult.VALID:
        mark_ticket_used(context, ticket)
        checked_in_count += 1
        if reservation and reservation.status is not ReservationStatus.CHECKED_IN:
            reservation.status = ReservationStatus.CHECKED_IN
            record_reservation_event(context, reservation, AuditAction.RESERVATION_CHECKED_IN)

    scanned_reservation = reservation and ScannedReservation.from_record(
        reservation,
        customer_name=row.customer_name,
        checked_in_count=checked_in_count,
        has_balance_due=row.balance_cents > 0,
        balance_cents=context.actor.filter_amount(row.balance_cents),
    )
    return ScanResponse(
        result=result,
        used_at=ticket.used_at,
        used_by_name=row.used_by_name,
        ticket=ScannedTicket.from_record(
            ticket,
            label=row.label,
            activity_name=row.activity_name,
            reservation=scanned_reservation,
        ),
    )
