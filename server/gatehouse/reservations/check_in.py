"""Checks a party in by count, without scanning, and undoes check-ins."""

from collections import Counter
from collections.abc import Mapping
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.core.permissions import Permission
from gatehouse.reservations.aggregate import ReservationAggregate, lock_reservation
from gatehouse.reservations.editing import change_booking, start_edit
from gatehouse.reservations.errors import WrongDateError
from gatehouse.reservations.models import ReservationStatus
from gatehouse.reservations.schemas import ReservationCheckIn, sum_quantities
from gatehouse.tickets.models import TicketStatus
from gatehouse.tickets.service import is_valid_at, mark_ticket_unused, mark_ticket_used


def admit_participants(
    aggregate: ReservationAggregate, arrived_counts: Mapping[UUID, int]
) -> Counter[UUID]:
    """Use tickets until each type reaches its count, and return the used count per type.

    The counts are totals, so a ticket that someone scans meanwhile is not counted twice.
    """
    context, slot = aggregate.context, aggregate.slot
    aggregate.check_status(
        ReservationStatus.CONFIRMED, ReservationStatus.CHECKED_IN, ReservationStatus.NO_SHOW
    )
    timezone = aggregate.ledger.location.timezone
    if not is_valid_at(context.now, timezone, slot.business_date, slot.ends_at):
        raise WrongDateError(valid_date=slot.business_date)
    for ticket_type_id, arrived_count in arrived_counts.items():
        if arrived_count > aggregate.quantities.get(ticket_type_id, 0):
            raise InvalidFieldError(
                field="lines",
                message=f"qty={arrived_count} exceeds the booking of ticketTypeId={ticket_type_id}",
            )

    used_counts = Counter(
        ticket.ticket_type_id for ticket in aggregate.tickets if ticket.status is TicketStatus.USED
    )
    previous_count = used_counts.total()
    for ticket in aggregate.tickets:
        is_expected = used_counts[ticket.ticket_type_id] < arrived_counts.get(
            ticket.ticket_type_id, 0
        )
        if ticket.status is TicketStatus.VALID and is_expected:
            mark_ticket_used(context, ticket)
            used_counts[ticket.ticket_type_id] += 1
    if used_counts.total() > previous_count:
        aggregate.reservation.status = ReservationStatus.CHECKED_IN
        aggregate.record_event(
            AuditAction.RESERVATION_CHECKED_IN, count=used_counts.total() - previous_count
        )
    return used_counts


async def check_in_reservation(
    context: Context, reservation_id: UUID, request: ReservationCheckIn
) -> ReservationAggregate:
    aggregate = await lock_reservation(context, reservation_id)
    used_counts = admit_participants(
        aggregate, sum_quantities(request.lines) if request.lines else aggregate.quantities
    )
    if request.reduce_booking:
        context.actor.check_permission(Permission.RESERVATION_EDIT)
        if request.version is None:
            raise InvalidFieldError(field="version", message="is required with reduceBooking")
        start_edit(aggregate, request.version)
        await change_booking(aggregate, aggregate.slot, used_counts)
    return aggregate


async def undo_check_in(
    context: Context, reservation_id: UUID, ticket_id: UUID | None = None
) -> None:
    """Make the used ticket with `ticket_id` valid again, or all used tickets if it is None."""
    aggregate = await lock_reservation(context, reservation_id)
    aggregate.check_status(ReservationStatus.CHECKED_IN)
    used_tickets = [ticket for ticket in aggregate.tickets if ticket.status is TicketStatus.USED]
    undone_tickets = [ticket for ticket in used_tickets if ticket_id in (None, ticket.id)]
    if not undone_tickets:
        raise InvalidFieldError(field="ticketId", message="is not a used ticket of the reservation")
    for ticket in undone_tickets:
        mark_ticket_unused(context, ticket)
    if len(undone_tickets) == len(used_tickets):
        aggregate.reservation.status = ReservationStatus.CONFIRMED
    aggregate.record_event(AuditAction.RESERVATION_CHECK_IN_UNDONE, count=len(undone_tickets))
