"""Cancels a slot, and moves or cancels its reservations, in one transaction."""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.billing.tenders import check_no_pending_payment
from gatehouse.checkout.adjustments import complete_adjustment
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.gift_cards.models import GiftCard
from gatehouse.gift_cards.service import lock_gift_cards
from gatehouse.reservations.aggregate import ReservationAggregate
from gatehouse.reservations.booking import reserve_capacity
from gatehouse.reservations.editing import assign_slot, start_edit, void_reservation
from gatehouse.reservations.holds import release_slot_holds
from gatehouse.reservations.models import ReservationStatus
from gatehouse.reservations.resources import lock_resources
from gatehouse.scheduling.capacity import change_booked_count
from gatehouse.scheduling.errors import SlotClosedError
from gatehouse.scheduling.models import Slot, SlotStatus
from gatehouse.slot_cancellations.bookings import (
    SlotBookings,
    list_allowed_actions,
    load_slot_bookings,
)
from gatehouse.slot_cancellations.errors import SlotBookingsChangedError, SlotCancelledError
from gatehouse.slot_cancellations.mail import schedule_cancellation_mails
from gatehouse.slot_cancellations.models import (
    CancellationAction,
    CancellationOutcome,
    MailStatus,
    SlotCancellation,
)
from gatehouse.slot_cancellations.refunds import refund_reservations
from gatehouse.slot_cancellations.schemas import BookingDecision, SlotCancellationCreate
from gatehouse.tickets.models import TicketStatus
from gatehouse.tickets.service import mark_ticket_unused


def check_not_cancelled(slot: Slot) -> None:
    if slot.status is SlotStatus.CANCELLED:
        raise SlotCancelledError(slot_id=slot.id)


def index_decisions(
    bookings: SlotBookings, decisions: Sequence[BookingDecision]
) -> dict[UUID, BookingDecision]:
    """Return the decisions by reservation id, once each reservation has one that it allows."""
    reservations = {row.reservation.id: row.reservation for row in bookings.aggregates}
    if sorted(decision.reservation_id for decision in decisions) != sorted(reservations):
        raise InvalidFieldError(field="decisions", message="must list each reservation once")
    for decision in decisions:
        if decision.action not in list_allowed_actions(reservations[decision.reservation_id]):
            raise InvalidFieldError(
                field="decisions",
                message=f"reservationId={decision.reservation_id}"
                f" does not allow action={decision.action}",
            )
    return {decision.reservation_id: decision for decision in decisions}


async def get_destinations(
    context: Context, slot: Slot, decisions: Sequence[BookingDecision]
) -> dict[UUID, Slot]:
    destinations = await context.get_records(
        Slot, {decision.slot_id for decision in decisions if decision.slot_id}
    )
    for destination in destinations.values():
        if destination.id == slot.id or destination.activity_id != slot.activity_id:
            raise InvalidFieldError(
                field="decisions",
                message=f"slotId={destination.id} is not another slot of the same activity",
            )
        if destination.ends_at <= context.now:
            raise SlotClosedError(slot_id=destination.id)
    return destinations


def move_reservation(aggregate: ReservationAggregate, destination: Slot) -> None:
    """Keeps the price. A party that had checked in can enter again with the same tickets."""
    used_tickets = [ticket for ticket in aggregate.tickets if ticket.status is TicketStatus.USED]
    for ticket in used_tickets:
        mark_ticket_unused(aggregate.context, ticket)
    if aggregate.reservation.status is ReservationStatus.CHECKED_IN:
        aggregate.reservation.status = ReservationStatus.CONFIRMED
        aggregate.record_event(AuditAction.RESERVATION_CHECK_IN_UNDONE, count=len(used_tickets))
    # The customer accepted a non-refundable deposit only for the time that they chose.
    aggregate.reservation.keeps_deposit = False
    assign_slot(aggregate, destination)


def apply_decision(
    aggregate: ReservationAggregate,
    decision: BookingDecision,
    destinations: Mapping[UUID, Slot],
    cancellation: SlotCancellation,
) -> CancellationOutcome:
    """Changes the reservation and its tickets. Capacity and money follow for all at once."""
    reservation = aggregate.reservation
    outcome = CancellationOutcome(
        location_id=reservation.location_id,
        cancellation_id=cancellation.id,
        reservation_id=reservation.id,
        action=decision.action,
        was_online_hold=reservation.is_online_hold,
        recredited_cents=0,
        manual_refunds=[],
        mail_status=MailStatus.NO_ADDRESS,
    )
    start_edit(aggregate, reservation.version)
    check_no_pending_payment(aggregate.ledger)
    if decision.slot_id:
        move_reservation(aggregate, destinations[decision.slot_id])
    else:
        void_reservation(aggregate)
    return outcome


async def lock_slots(context: Context, slots: Collection[Slot]) -> None:
    await context.db_session.execute(
        context.select_records(Slot)
        .where(Slot.id.in_([slot.id for slot in slots]))
        .order_by(Slot.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def check_no_new_booking(context: Context, slot: Slot, bookings: SlotBookings) -> None:
    """Reservations are locked before their slot, so another may have been committed in between."""
    await release_slot_holds(context, slot.id)
    if slot.booked_count != sum(row.reservation.participant_count for row in bookings.aggregates):
        raise SlotBookingsChangedError(slot_id=slot.id)


async def transfer_capacity(
    context: Context, slot: Slot, aggregates: Sequence[ReservationAggregate]
) -> None:
    """Frees `slot` first, so that its shared resources are available to the destinations."""
    freed_count = sum(row.reservation.participant_count for row in aggregates)
    await change_booked_count(context, slot.id, -freed_count)
    for aggregate in aggregates:
        if aggregate.slot is not slot:
            await reserve_capacity(aggregate, aggregate.reservation.participant_count)


async def cancel_slot(
    context: Context, slot_id: UUID, request: SlotCancellationCreate
) -> SlotCancellation:
    """Locks reservations, bills, gift cards, resources, slots, number counter, journal head."""
    slot = await context.get_record(Slot, slot_id)
    check_not_cancelled(slot)
    bookings = await load_slot_bookings(context, slot, lock=True)
    if bookings.digest != request.digest:
        raise SlotBookingsChangedError(slot_id=slot.id)
    decisions = index_decisions(bookings, request.decisions)
    destinations = await get_destinations(context, slot, request.decisions)
    gift_card_ids = {payment.gift_card_id for payment in bookings.ledger.payments.values()}
    await lock_gift_cards(context, GiftCard.id.in_(gift_card_ids - {None}))

    cancellation = SlotCancellation(
        location_id=slot.location_id,
        slot_id=slot.id,
        reason=request.reason,
        message=request.message,
        starts_at=slot.starts_at,
        created_at=context.now,
    )
    aggregates = [
        aggregate
        for aggregate in bookings.aggregates
        if decisions[aggregate.reservation.id].action is not CancellationAction.KEEP
    ]
    outcomes = {
        row.reservation: apply_decision(
            row, decisions[row.reservation.id], destinations, cancellation
        )
        for row in aggregates
    }

    await lock_resources([row for row in aggregates if row.slot is not slot], [slot.id])
    await lock_slots(context, [slot, *destinations.values()])
    check_not_cancelled(slot)
    await check_no_new_booking(context, slot, bookings)
    slot.status = SlotStatus.CANCELLED
    slot.cancellation_reason = request.reason
    slot.is_auto_closed = False
    slot.version += 1
    await transfer_capacity(context, slot, aggregates)

    await complete_adjustment(bookings.ledger)
    cancelled_outcomes = {
        reservation: outcome
        for reservation, outcome in outcomes.items()
        if outcome.action is not CancellationAction.MOVE
    }
    await refund_reservations(context, slot.location_id, cancelled_outcomes)
    schedule_cancellation_mails(context, outcomes, bookings.customers)
    # Added last, so that each row is inserted once, with its final values.
    for record in (cancellation, *outcomes.values()):
        context.add_record(record)
    record_audit_entry(
        context,
        AuditAction.SLOT_CANCELLED,
        slot.id,
        slot.location_id,
        reason=request.reason,
        moved_count=len(outcomes) - len(cancelled_outcomes),
        cancelled_count=len(cancelled_outcomes),
    )
    return cancellation
