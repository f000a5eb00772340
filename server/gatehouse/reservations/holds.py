"""Holds: pending reservations that keep their capacity while an online payment is made."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    bindparam,
    exists,
    literal_column,
    select,
)

from gatehouse.audit.models import AuditAction
from gatehouse.billing.batch import PaymentBatch
from gatehouse.billing.models import PaymentMethod, PaymentTargetType, ReceiptKind
from gatehouse.billing.refunds import reverse_payment
from gatehouse.core.context import Context
from gatehouse.jobs.service import schedule_job
from gatehouse.reservations.aggregate import ReservationAggregate, lock_reservation
from gatehouse.reservations.mail import schedule_tickets_mail
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.scheduling.capacity import change_booked_count
from gatehouse.scheduling.models import Slot

HOLD_DURATION = timedelta(minutes=30)
RELEASE_HOLDS_JOB = "reservations.release_holds"


def match_overdue_hold(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    # With a bound parameter, a prepared statement's generic plan could not use the partial index.
    is_pending = Reservation.status == literal_column(f"'{ReservationStatus.PENDING}'")
    return is_pending & (Reservation.hold_expires_at <= now)


SELECT_HAS_OVERDUE_HOLD = select(
    exists().where(
        Reservation.slot_id == bindparam("slot_id"), match_overdue_hold(bindparam("now"))
    )
)


def start_hold(aggregate: ReservationAggregate) -> None:
    context, reservation = aggregate.context, aggregate.reservation
    reservation.hold_expires_at = context.now + HOLD_DURATION
    payload = {"location_id": reservation.location_id}
    schedule_job(context, RELEASE_HOLDS_JOB, payload, run_at=reservation.hold_expires_at)


def compute_hold_amount(aggregate: ReservationAggregate) -> int:
    """Return what is still to be paid before the hold is confirmed."""
    bill = aggregate.bill
    required_cents = min(aggregate.reservation.deposit_cents or bill.total_cents, bill.total_cents)
    return max(required_cents - bill.paid_cents, 0)


def confirm_hold(aggregate: ReservationAggregate) -> None:
    """Issue and mail the tickets of a reservation that already occupies its capacity."""
    aggregate.confirm()
    aggregate.record_event(AuditAction.RESERVATION_HOLD_CONFIRMED)
    schedule_tickets_mail(aggregate.context, aggregate.reservation.id)


async def return_gift_card_debits(aggregate: ReservationAggregate) -> PaymentBatch:
    """The caller closes the returned batch."""
    batch = PaymentBatch(
        aggregate.ledger,
        PaymentTargetType.RESERVATION,
        aggregate.reservation.id,
        receipt_kind=ReceiptKind.CANCELLATION,
        receipt_lines=[],
    )
    for payment in list(aggregate.ledger.payments.values()):
        if payment.method is PaymentMethod.GIFT_CARD:
            await reverse_payment(batch, payment)
    return batch


async def end_holds(context: Context, reservation_ids: Sequence[UUID], action: AuditAction) -> None:
    """Cancel the pending reservations, which the caller has locked, and free their capacity."""
    counts_by_slot: Counter[UUID] = Counter()
    batches = []
    for reservation_id in reservation_ids:
        aggregate = await lock_reservation(context, reservation_id)
        batches.append(await return_gift_card_debits(aggregate))
        for line in aggregate.lines:
            aggregate.ledger.set_line_total(line, 0)
        aggregate.ledger.rebalance_allocations()
        aggregate.reservation.status = ReservationStatus.CANCELLED
        aggregate.record_event(action)
        counts_by_slot[aggregate.slot.id] += aggregate.reservation.participant_count
    for slot_id, count in sorted(counts_by_slot.items()):
        await change_booked_count(context, slot_id, -count)
    for batch in batches:
        await batch.close()


async def release_overdue_holds(context: Context, scope: ColumnElement[bool]) -> None:
    """End the overdue holds that match `scope`, as the server rather than a member.

    The caller may already hold a slot's lock, so this never waits for a reservation's: a hold that
    another transaction is paying or editing is skipped. Two releases queue on the slot instead.
    """
    select_holds = context.select_records(Reservation).where(scope, match_overdue_hold(context.now))
    locked_slot_ids = await context.db_session.scalars(
        select(Slot.id)
        .where(Slot.id.in_(select_holds.with_only_columns(Reservation.slot_id)))
        .order_by(Slot.id)
        .with_for_update(key_share=True)
    )
    if not (slot_ids := locked_slot_ids.all()):
        return
    reservation_ids = await context.db_session.scalars(
        select_holds.with_only_columns(Reservation.id)
        .where(Reservation.slot_id.in_(slot_ids))
        .order_by(Reservation.id)
        .with_for_update(key_share=True, skip_locked=True)
    )
    system_context = context.bind_system_actor(context.actor.organization_id)
    await end_holds(system_context, reservation_ids.all(), AuditAction.RESERVATION_HOLD_EXPIRED)


async def release_slot_holds(
    context: Context, slot_id: UUID, *, except_id: UUID | None = None
) -> None:
    """Locks no other slot, so a caller that works through slots by ascending id stays in order."""
    parameters = {"slot_id": slot_id, "now": context.now}
    if await context.db_session.scalar(SELECT_HAS_OVERDUE_HOLD, parameters):
        scope = (Reservation.slot_id == slot_id) & (Reservation.id != except_id)
        await release_overdue_holds(context, scope)


async def run_release_job(context: Context, payload: dict[str, Any]) -> None:
    await release_overdue_holds(context, Reservation.location_id == UUID(payload["location_id"]))
