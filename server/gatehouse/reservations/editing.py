"""Moves, resizes and cancels reservations."""

from collections.abc import Mapping
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.billing.tenders import check_no_pending_payment
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError, check_version
from gatehouse.core.money import split_amount
from gatehouse.pricing.errors import check_expected_total
from gatehouse.reservations.aggregate import ReservationAggregate, lock_reservation
from gatehouse.reservations.booking import check_party_size, reserve_capacity
from gatehouse.reservations.errors import ReservationInOpenSaleError, SlotNotStartedError
from gatehouse.reservations.mail import MailKind, schedule_reservation_mail
from gatehouse.reservations.models import ReservationStatus
from gatehouse.reservations.promo_discount import find_promo_discount
from gatehouse.reservations.resources import lock_resources
from gatehouse.reservations.schemas import ReservationCancel, ReservationUpdate, sum_quantities
from gatehouse.scheduling.capacity import change_booked_count
from gatehouse.scheduling.models import Slot
from gatehouse.tickets.models import TicketStatus

EDITABLE_STATUSES = [
    status for status in ReservationStatus if status != ReservationStatus.CANCELLED
]


async def lock_for_edit(
    context: Context, reservation_id: UUID, version: int
) -> ReservationAggregate:
    aggregate = await lock_reservation(context, reservation_id)
    start_edit(aggregate, version)
    return aggregate


def start_edit(aggregate: ReservationAggregate, version: int) -> None:
    check_version(aggregate.reservation.version, version)
    aggregate.check_status(*EDITABLE_STATUSES)
    if aggregate.reservation.is_in_open_sale:
        raise ReservationInOpenSaleError(sale_id=aggregate.reservation.sale_id)
    aggregate.reservation.version += 1


def notify_customer(aggregate: ReservationAggregate, kind: MailKind) -> None:
    """Skips a reservation that was never confirmed, or whose slot is over."""
    context, reservation = aggregate.context, aggregate.reservation
    if reservation.status is ReservationStatus.CONFIRMED and aggregate.slot.ends_at > context.now:
        schedule_reservation_mail(context, reservation.id, kind)


def assign_slot(aggregate: ReservationAggregate, slot: Slot) -> None:
    reservation = aggregate.reservation
    if slot.location_id != reservation.location_id:
        raise InvalidFieldError(field="slotId", message="must be at the reservation's location")
    aggregate.record_event(
        AuditAction.RESERVATION_MOVED,
        previous_starts_at=reservation.starts_at,
        starts_at=slot.starts_at,
    )
    aggregate.slot = slot
    reservation.slot_id = slot.id
    reservation.starts_at = slot.starts_at
    if reservation.status is ReservationStatus.NO_SHOW:
        reservation.status = ReservationStatus.CONFIRMED
    for ticket in aggregate.tickets:
        ticket.slot_id = slot.id
        ticket.valid_date = slot.business_date


async def change_booking(
    aggregate: ReservationAggregate,
    slot: Slot,
    quantities: Mapping[UUID, int],
    *,
    override_capacity: bool = False,
    keep_price: bool = True,
) -> None:
    """Put the reservation in `slot` with `quantities`, and adjust the capacity that it holds."""
    previous_slot_id = aggregate.slot.id
    previous_count = aggregate.reservation.participant_count
    previous_quantities = aggregate.quantities
    previous_prices = {line: line.unit_cents for line in aggregate.lines}
    previous_total_cents = aggregate.bill.total_cents
    repriced_from_slot = None if keep_price else aggregate.slot
    if promo_discount := await find_promo_discount(aggregate):
        promo_discount.remove_from_lines(aggregate.ledger, aggregate.lines)
    if slot.id != previous_slot_id:
        assign_slot(aggregate, slot)
    await aggregate.set_quantities(quantities, repriced_from_slot)
    if promo_discount:
        promo_discount.apply_to_lines(aggregate.ledger, aggregate.lines, slot.activity_id)
        aggregate.ledger.rebalance_allocations()
    count = aggregate.reservation.participant_count
    if aggregate.quantities != previous_quantities:
        aggregate.record_event(
            AuditAction.RESERVATION_QUANTITIES_CHANGED, previous_count=previous_count, count=count
        )
    if any(line.qty and line.unit_cents != cents for line, cents in previous_prices.items()):
        aggregate.record_event(
            AuditAction.RESERVATION_REPRICED,
            previous_total_cents=previous_total_cents,
            total_cents=aggregate.bill.total_cents,
        )

    deltas = {previous_slot_id: -previous_count}
    deltas[slot.id] = deltas.get(slot.id, 0) + count
    await lock_resources([aggregate], deltas)
    # Ascending ids keep two opposite moves from deadlocking. With resources, both slots are
    # locked already, and the previous one goes first so that the party can reuse its own units.
    for slot_id, delta in deltas.items() if slot.uses_resources else sorted(deltas.items()):
        if slot_id == slot.id:
            await reserve_capacity(aggregate, delta, override_capacity=override_capacity)
        else:
            await change_booked_count(aggregate.context, slot_id, delta)


async def update_reservation(
    context: Context, reservation_id: UUID, request: ReservationUpdate
) -> ReservationAggregate:
    aggregate = await lock_for_edit(context, reservation_id, request.version)
    if request.note is not None and request.note != aggregate.reservation.note:
        aggregate.reservation.note = request.note
        aggregate.record_event(AuditAction.RESERVATION_NOTE_CHANGED)
    previous_slot_id, previous_quantities = aggregate.slot.id, aggregate.quantities
    if request.slot_id or request.lines:
        await change_booking(
            aggregate,
            await context.get_record(Slot, request.slot_id) if request.slot_id else aggregate.slot,
            sum_quantities(request.lines) if request.lines else aggregate.quantities,
            override_capacity=request.override_capacity,
            keep_price=request.keep_price,
        )
    check_expected_total(request.expected_total_cents, aggregate.bill.total_cents)
    is_resized = aggregate.quantities != previous_quantities
    if is_resized:
        check_party_size(aggregate, override_capacity=request.override_capacity)
    if is_resized or aggregate.slot.id != previous_slot_id:
        notify_customer(aggregate, MailKind.CHANGE)
    return aggregate


def void_reservation(aggregate: ReservationAggregate, kept_cents: int = 0) -> None:
    """Void the tickets and lower the total to `kept_cents`. The caller frees the capacity."""
    paid_amounts = [line.paid_cents for line in aggregate.lines]
    if kept_cents > sum(paid_amounts):
        raise InvalidFieldError(
            field="keptCents", message=f"must not exceed paid_cents={sum(paid_amounts)}"
        )
    kept_amounts = split_amount(kept_cents, paid_amounts)
    for line, total_cents in zip(aggregate.lines, kept_amounts, strict=True):
        aggregate.ledger.set_line_total(line, total_cents)
    aggregate.ledger.rebalance_allocations()
    for ticket in aggregate.tickets:
        ticket.status = TicketStatus.VOID
    aggregate.reservation.status = ReservationStatus.CANCELLED
    aggregate.reservation.hold_expires_at = None
    aggregate.record_event(AuditAction.RESERVATION_CANCELLED, kept_cents=kept_cents)


async def apply_cancellation(aggregate: ReservationAggregate, kept_cents: int = 0) -> None:
    notify_customer(aggregate, MailKind.CANCELLATION)
    void_reservation(aggregate, kept_cents)
    await reserve_capacity(aggregate, -aggregate.reservation.participant_count)


async def cancel_reservation(
    context: Context, reservation_id: UUID, request: ReservationCancel
) -> ReservationAggregate:
    aggregate = await lock_for_edit(context, reservation_id, request.version)
    check_no_pending_payment(aggregate.ledger)
    await apply_cancellation(aggregate, request.kept_cents)
    return aggregate


async def mark_no_show(context: Context, reservation_id: UUID, version: int) -> None:
    """The reservation keeps its capacity and tickets, so a late party can still check in."""
    aggregate = await lock_for_edit(context, reservation_id, version)
    aggregate.check_status(ReservationStatus.CONFIRMED)
    if context.now < aggregate.slot.starts_at:
        raise SlotNotStartedError(starts_at=aggregate.slot.starts_at)
    aggregate.reservation.status = ReservationStatus.NO_SHOW
    aggregate.record_event(AuditAction.RESERVATION_MARKED_NO_SHOW)
