"""A booking as the holder of its token sees it."""

import math
from datetime import datetime
from uuid import UUID

from gatehouse.core.context import Context
from gatehouse.online_booking.public_schemas import (
    PublicBooking,
    PublicBookingStatus,
    PublicTicket,
)
from gatehouse.payment_links import links
from gatehouse.reservations.aggregate import list_reservation_tickets
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.reservations.private_page import create_booking_token
from gatehouse.reservations.queries import get_lines_by_bill, select_reservation_rows
from gatehouse.tickets.models import TicketStatus


def get_public_status(reservation: Reservation, now: datetime) -> PublicBookingStatus:
    expires_at = reservation.hold_expires_at
    if reservation.status is ReservationStatus.CANCELLED:
        return PublicBookingStatus.EXPIRED if expires_at else PublicBookingStatus.CANCELLED
    if reservation.status is not ReservationStatus.PENDING:
        return PublicBookingStatus.CONFIRMED
    if expires_at is None:
        return PublicBookingStatus.PENDING
    return PublicBookingStatus.HELD if expires_at > now else PublicBookingStatus.EXPIRED


async def describe_booking(context: Context, reservation_id: UUID) -> PublicBooking:
    result = await context.db_session.execute(
        select_reservation_rows(context).where(Reservation.id == reservation_id)
    )
    row = result.one()
    reservation, bill = row.Reservation, row.Bill
    lines = (await get_lines_by_bill(context, [row]))[bill.id]
    labels = {line.id: line.label for line in lines}
    status = get_public_status(reservation, context.now)
    is_held = status is PublicBookingStatus.HELD
    remaining_seconds = (
        (reservation.hold_expires_at - context.now).total_seconds() if is_held else 0
    )
    return PublicBooking(
        token=create_booking_token(context.settings, reservation_id),
        ref=reservation.ref,
        status=status,
        hold_remaining_min=math.ceil(remaining_seconds / 60),
        activity_name=row.activity_name,
        starts_at=row.Slot.starts_at,
        ends_at=row.Slot.ends_at,
        business_date=row.Slot.business_date,
        lines=[line for line in lines if line.qty > 0],
        total_cents=bill.total_cents,
        paid_cents=bill.paid_cents,
        balance_cents=bill.balance_cents,
        deposit_cents=reservation.deposit_cents,
        keeps_deposit=reservation.keeps_deposit,
        payment=await links.find_visitor_payment(context, reservation_id) if is_held else None,
        tickets=[
            PublicTicket.from_record(ticket, label=labels[ticket.line_id])
            for ticket in await list_reservation_tickets(context, reservation_id)
            if ticket.status is not TicketStatus.VOID
        ],
    )
