"""A reservation together with the rows that change with it."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.billing.ledger import Ledger
from gatehouse.billing.loading import load_ledger, lock_ledger
from gatehouse.billing.models import Bill, Line
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.reservations.errors import ReservationStatusError
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.reservations.ticket_lines import update_ticket_lines
from gatehouse.scheduling.models import Slot
from gatehouse.tickets.models import Ticket
from gatehouse.tickets.service import reconcile_tickets


@dataclass
class ReservationAggregate:
    context: Context
    reservation: Reservation
    slot: Slot
    ledger: Ledger
    tickets: list[Ticket]

    @property
    def bill(self) -> Bill:
        return self.ledger.bills[self.reservation.bill_id]

    @property
    def lines(self) -> list[Line]:
        return [line for line in self.ledger.lines if line.bill_id == self.reservation.bill_id]

    @property
    def quantities(self) -> dict[UUID, int]:
        return {line.ticket_type_id: line.qty for line in self.lines if line.ticket_type_id}

    def check_status(self, *allowed_statuses: ReservationStatus) -> None:
        if self.reservation.status not in allowed_statuses:
            raise ReservationStatusError(status=self.reservation.status)

    def record_event(self, action: AuditAction, **details: object) -> None:
        record_reservation_event(self.context, self.reservation, action, **details)

    async def set_quantities(
        self, quantities: Mapping[UUID, int], previous_slot: Slot | None = None
    ) -> None:
        """Update lines, allocations and tickets. The caller changes the slot's booked count.

        `previous_slot` is given for a move that takes the new slot's price.
        """
        quantities = {ticket_type_id: qty for ticket_type_id, qty in quantities.items() if qty}
        for line in await update_ticket_lines(
            self.ledger, self.lines, self.slot, quantities, previous_slot
        ):
            self.ledger.add_line(self.bill, line)
        self.ledger.rebalance_allocations()
        self.reservation.participant_count = sum(quantities.values())
        if self.reservation.status is not ReservationStatus.PENDING:
            self.reconcile_tickets()

    def confirm(self) -> None:
        """Issue the tickets of a pending reservation, which already occupies its capacity."""
        self.reservation.status = ReservationStatus.CONFIRMED
        self.reservation.hold_expires_at = None
        self.reconcile_tickets()
        self.context.publish_change(
            Entity.RESERVATION, self.reservation.id, self.reservation.location_id
        )

    def reconcile_tickets(self) -> None:
        for line in self.lines:
            reconcile_tickets(
                self.context,
                line,
                self.tickets,
                valid_date=self.slot.business_date,
                reservation_id=self.reservation.id,
                slot_id=self.slot.id,
            )


def record_reservation_event(
    context: Context, reservation: Reservation, action: AuditAction, **details: object
) -> None:
    """Write an audit entry, and publish the change."""
    record_audit_entry(context, action, reservation.id, reservation.location_id, **details)
    context.publish_change(Entity.RESERVATION, reservation.id, reservation.location_id)


async def list_reservation_tickets(context: Context, reservation_id: UUID) -> list[Ticket]:
    tickets = await context.db_session.scalars(
        context.select_records(Ticket)
        .where(Ticket.reservation_id == reservation_id)
        .order_by(Ticket.line_id, Ticket.id)
        .execution_options(populate_existing=True)
    )
    return list(tickets)


async def lock_reservation(context: Context, reservation_id: UUID) -> ReservationAggregate:
    """Lock the reservation, then its bill. The slot is read but not locked."""
    reservation = await context.get_record(Reservation, reservation_id, lock=True)
    return ReservationAggregate(
        context,
        reservation,
        slot=await context.get_record(Slot, reservation.slot_id),
        ledger=await lock_ledger(context, reservation.location_id, [reservation.bill_id]),
        tickets=await list_reservation_tickets(context, reservation.id),
    )


async def load_reservations(
    context: Context,
    location_id: UUID,
    reservation_ids: Collection[UUID],
    extra_bill_ids: Collection[UUID],
    *,
    lock: bool,
) -> tuple[Ledger, list[ReservationAggregate]]:
    """Load reservations on one ledger, which also holds the bills of `extra_bill_ids`."""
    reservations = [
        await context.get_record(Reservation, reservation_id, lock=lock)
        for reservation_id in sorted(reservation_ids)
    ]
    bill_ids = [*extra_bill_ids, *(reservation.bill_id for reservation in reservations)]
    ledger = await load_ledger(context, location_id, bill_ids, lock=lock)
    return ledger, [
        ReservationAggregate(
            context,
            reservation,
            slot=await context.get_record(Slot, reservation.slot_id),
            ledger=ledger,
            tickets=await list_reservation_tickets(context, reservation.id),
        )
        for reservation in reservations
    ]


async def read_reservation(context: Context, reservation_id: UUID) -> ReservationAggregate:
    """The aggregate is not locked, and must only be read."""
    reservation = await context.get_record(Reservation, reservation_id)
    _, [aggregate] = await load_reservations(
        context, reservation.location_id, [reservation_id], [], lock=False
    )
    return aggregate
