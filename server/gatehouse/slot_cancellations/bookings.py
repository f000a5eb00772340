"""Loads all reservations of a slot in a constant number of statements."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from hashlib import sha256
from uuid import UUID

from sqlalchemy import func

from gatehouse.billing.ledger import Ledger
from gatehouse.billing.loading import load_ledger
from gatehouse.billing.models import Allocation, Line, Payment
from gatehouse.core.context import Context
from gatehouse.customers.models import Customer
from gatehouse.reservations.aggregate import ReservationAggregate
from gatehouse.reservations.holds import match_overdue_hold
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.scheduling.models import Slot
from gatehouse.slot_cancellations.models import CancellationAction
from gatehouse.tickets.models import Ticket

KEEPABLE_STATUSES = (ReservationStatus.CHECKED_IN, ReservationStatus.NO_SHOW)


@dataclass(frozen=True)
class SlotBookings:
    # Holds the bills of all `aggregates`, each of which also has a ledger of its own.
    ledger: Ledger
    aggregates: list[ReservationAggregate]
    customers: dict[UUID | None, Customer]

    @property
    def digest(self) -> str:
        """A payment or a check-in changes no `version`, so their effects are hashed too."""
        states = [
            f"{row.reservation.id} {row.reservation.version} {row.reservation.status}"
            f" {row.reservation.participant_count} {row.bill.paid_cents} {row.ledger.pending_cents}"
            for row in self.aggregates
        ]
        return sha256("\n".join(states).encode()).hexdigest()


def list_allowed_actions(reservation: Reservation) -> list[CancellationAction]:
    """A hold's buyer is paying for the time that they chose, so a hold cannot be moved."""
    actions = [CancellationAction.REFUND, CancellationAction.GIFT_CARD]
    if not reservation.is_online_hold:
        actions.append(CancellationAction.MOVE)
    if reservation.status in KEEPABLE_STATUSES:
        actions.append(CancellationAction.KEEP)
    return actions


def split_ledger(ledger: Ledger) -> dict[UUID, Ledger]:
    """Return, by bill id, the ledger that `load_ledger` would load for that bill alone.

    Bills that were paid together share one list of allocations, on which their VAT is rounded.
    """
    lines: defaultdict[UUID, list[Line]] = defaultdict(list)
    payments: defaultdict[UUID, dict[UUID, Payment]] = defaultdict(dict)
    allocations: defaultdict[UUID, list[Allocation]] = defaultdict(list)
    for line in ledger.lines:
        lines[line.bill_id].append(line)
    for payment in ledger.payments.values():
        for bill_id in payment.bill_ids:
            payments[bill_id][payment.id] = payment
    for allocation in ledger.allocations:
        allocations[allocation.bill_id].append(allocation)

    shared_allocations: dict[frozenset[UUID], list[Allocation]] = {}
    ledgers = {}
    for bill_id, bill in ledger.bills.items():
        group = frozenset([bill_id]).union(*(row.bill_ids for row in payments[bill_id].values()))
        if group not in shared_allocations:
            shared_allocations[group] = [row for id_ in group for row in allocations[id_]]
        ledgers[bill_id] = Ledger(
            ledger.context,
            ledger.location,
            bills={bill_id: bill},
            lines=lines[bill_id],
            payments=payments[bill_id],
            allocations=shared_allocations[group],
        )
    return ledgers


async def get_customers(
    context: Context, reservations: Iterable[Reservation]
) -> dict[UUID | None, Customer]:
    customer_ids = {row.customer_id for row in reservations if row.customer_id}
    customers = await context.get_records(Customer, customer_ids)
    return {customer.id: customer for customer in customers.values()}


async def group_tickets(
    context: Context, reservation_ids: Collection[UUID]
) -> defaultdict[UUID | None, list[Ticket]]:
    tickets: defaultdict[UUID | None, list[Ticket]] = defaultdict(list)
    for ticket in await context.db_session.scalars(
        context.select_records(Ticket).where(Ticket.reservation_id.in_(reservation_ids))
    ):
        tickets[ticket.reservation_id].append(ticket)
    return tickets


async def load_slot_bookings(context: Context, slot: Slot, *, lock: bool) -> SlotBookings:
    """Leaves out overdue holds. With `lock`, locks the reservations, then their bills."""
    statement = (
        context.select_records(Reservation)
        .where(Reservation.slot_id == slot.id, Reservation.status != ReservationStatus.CANCELLED)
        .where(~func.coalesce(match_overdue_hold(context.now), False))
        .order_by(Reservation.id)
    )
    if lock:
        statement = statement.with_for_update(key_share=True)
    reservations = (await context.db_session.scalars(statement)).all()
    bill_ids = [reservation.bill_id for reservation in reservations]
    ledger = await load_ledger(context, slot.location_id, bill_ids, lock=lock)
    ledgers = split_ledger(ledger)
    tickets = await group_tickets(context, [reservation.id for reservation in reservations])
    aggregates = [
        ReservationAggregate(context, row, slot, ledgers[row.bill_id], tickets[row.id])
        for row in reservations
    ]
    return SlotBookings(ledger, aggregates, await get_customers(context, reservations))
