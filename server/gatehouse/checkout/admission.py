"""Checks in the holders of a target's tickets for today, without a scan."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.billing.models import PaymentTargetType
from gatehouse.checkout.schemas import AdmissionResponse
from gatehouse.checkout.target_types import load_target
from gatehouse.checkout.targets import PaymentTarget
from gatehouse.core.context import Context
from gatehouse.reservations.models import ReservationStatus
from gatehouse.tickets.models import Ticket, TicketStatus
from gatehouse.tickets.service import is_valid_at, mark_ticket_used


async def list_current_tickets(
    context: Context, target: PaymentTarget, *, lock: bool
) -> list[Ticket]:
    """List the tickets, of any status, whose date admits them now."""
    statement = (
        context.select_records(Ticket)
        .where(Ticket.line_id.in_([line.id for line in target.ledger.lines]))
        .order_by(Ticket.id)
    )
    if lock:
        statement = statement.with_for_update(key_share=True)
    end_times: dict[UUID | None, datetime] = {
        aggregate.slot.id: aggregate.slot.ends_at for aggregate in target.reservations
    }
    timezone = target.ledger.location.timezone
    return [
        ticket
        for ticket in await context.db_session.scalars(statement)
        if is_valid_at(context.now, timezone, ticket.valid_date, end_times.get(ticket.slot_id))
    ]


def count_tickets(tickets: Sequence[Ticket]) -> AdmissionResponse:
    return AdmissionResponse(
        admissible_count=sum(ticket.status is TicketStatus.VALID for ticket in tickets),
        used_count=sum(ticket.status is TicketStatus.USED for ticket in tickets),
    )


async def get_admission(
    context: Context, target_type: PaymentTargetType, target_id: UUID
) -> AdmissionResponse:
    target = await load_target(context, target_type, target_id, lock=False)
    return count_tickets(await list_current_tickets(context, target, lock=False))


async def check_in_target(
    context: Context, target_type: PaymentTargetType, target_id: UUID
) -> AdmissionResponse:
    target = await load_target(context, target_type, target_id, lock=True)
    tickets = await list_current_tickets(context, target, lock=True)
    admitted_tickets = [ticket for ticket in tickets if ticket.status is TicketStatus.VALID]
    for ticket in admitted_tickets:
        mark_ticket_used(context, ticket)
    admitted_counts = Counter(ticket.reservation_id for ticket in admitted_tickets)
    for aggregate in target.reservations:
        if admitted_count := admitted_counts[aggregate.reservation.id]:
            aggregate.reservation.status = ReservationStatus.CHECKED_IN
            aggregate.record_event(AuditAction.RESERVATION_CHECKED_IN, count=admitted_count)
    return count_tickets(tickets)
