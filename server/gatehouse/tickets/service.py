from datetime import date, datetime
from uuid import UUID

from gatehouse.billing.models import Line
from gatehouse.core.changes import Entity
from gatehouse.core.clock import to_business_date
from gatehouse.core.codes import generate_code
from gatehouse.core.context import Context
from gatehouse.tickets.errors import QuantityBelowUsedError
from gatehouse.tickets.models import Ticket, TicketStatus


def reconcile_tickets(
    context: Context,
    line: Line,
    tickets: list[Ticket],
    *,
    valid_date: date,
    reservation_id: UUID | None = None,
    slot_id: UUID | None = None,
) -> None:
    """Issue or void as few tickets as `line.qty` requires. New ones are added to `tickets`."""
    line_tickets = [ticket for ticket in tickets if ticket.line_id == line.id]
    used_count = sum(ticket.status is TicketStatus.USED for ticket in line_tickets)
    if line.qty < used_count:
        raise QuantityBelowUsedError(qty=line.qty, used_count=used_count, line_id=line.id)

    valid_tickets = [ticket for ticket in line_tickets if ticket.status is TicketStatus.VALID]
    expected_valid_count = line.qty - used_count
    for ticket in valid_tickets[expected_valid_count:]:
        ticket.status = TicketStatus.VOID
    for _ in range(expected_valid_count - len(valid_tickets)):
        ticket = Ticket(
            location_id=line.location_id,
            code=generate_code(),
            line_id=line.id,
            ticket_type_id=line.ticket_type_id,
            reservation_id=reservation_id,
            slot_id=slot_id,
            valid_date=valid_date,
            status=TicketStatus.VALID,
            used_at=None,
            used_by=None,
        )
        tickets.append(context.add_record(ticket))


def is_valid_at(now: datetime, timezone: str, valid_date: date, ends_at: datetime | None) -> bool:
    """A ticket is valid on its date, and after midnight until its slot's `ends_at`."""
    today = to_business_date(now, timezone)
    return today == valid_date or (today > valid_date and ends_at is not None and now < ends_at)


def mark_ticket_used(context: Context, ticket: Ticket) -> None:
    ticket.status = TicketStatus.USED
    ticket.used_at = context.now
    ticket.used_by = context.actor.member_id
    context.publish_change(Entity.TICKET, ticket.id, ticket.location_id)


def mark_ticket_unused(context: Context, ticket: Ticket) -> None:
    ticket.status = TicketStatus.VALID
    ticket.used_at = None
    ticket.used_by = None
    context.publish_change(Entity.TICKET, ticket.id, ticket.location_id)


async def void_line_tickets(context: Context, line_id: UUID, count: int) -> None:
    """Void `count` of a line's tickets for a refund: the unused ones first."""
    tickets = await context.db_session.scalars(
        context.select_records(Ticket)
        .where(Ticket.line_id == line_id, Ticket.status != TicketStatus.VOID)
        .order_by(Ticket.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    ordered_tickets = sorted(tickets, key=lambda ticket: ticket.used_at is not None)
    for ticket in ordered_tickets[:count]:
        ticket.status = TicketStatus.VOID
        context.publish_change(Entity.TICKET, ticket.id, ticket.location_id)
