"""Applies the provider's result on a payment link."""

from sqlalchemy.dialects.postgresql import insert

from gatehouse.audit.models import AuditAction
from gatehouse.billing.models import PaymentMethod, PaymentStatus, PaymentTargetType
from gatehouse.billing.tenders import add_pending_payment, settle_payment
from gatehouse.checkout.target_types import lock_target
from gatehouse.checkout.targets import SaleTarget
from gatehouse.core.context import Context
from gatehouse.core.database import generate_id
from gatehouse.online_booking.gift_card_orders import schedule_gift_card_mail
from gatehouse.payment_links.errors import WebhookAmountError
from gatehouse.payment_links.links import publish_link_change
from gatehouse.payment_links.models import PaymentAttempt, PaymentLink, PaymentLinkStatus
from gatehouse.payment_links.schemas import WebhookEvent
from gatehouse.promo_codes.errors import PromoCodeUsedUpError
from gatehouse.reservations.aggregate import ReservationAggregate
from gatehouse.reservations.booking import reserve_capacity
from gatehouse.reservations.holds import confirm_hold, end_holds
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.reservations.promo_discount import find_promo_discount
from gatehouse.sales.promo_uses import claim_use
from gatehouse.scheduling.errors import CapacityExceededError, SlotClosedError
from gatehouse.scheduling.models import Slot, SlotStatus

EVENT_STATUSES = {
    "payment.succeeded": PaymentStatus.SUCCEEDED,
    "payment.failed": PaymentStatus.FAILED,
}


async def claim_attempt(
    context: Context, link: PaymentLink, external_ref: str, status: PaymentStatus
) -> bool:
    """Return False for a result that is already recorded. Only a failure can be overturned.

    A simultaneous delivery waits on the unique index, and is applied if this one rolls back.
    """
    attempt_id = await context.db_session.scalar(
        insert(PaymentAttempt)
        .values(
            id=generate_id(),
            organization_id=link.organization_id,
            link_id=link.id,
            external_ref=external_ref,
            status=status,
            created_at=context.now,
        )
        .on_conflict_do_update(
            index_elements=[PaymentAttempt.organization_id, PaymentAttempt.external_ref],
            set_={"status": status},
            where=(PaymentAttempt.status == PaymentStatus.FAILED)
            & (PaymentAttempt.status != status),
        )
        .returning(PaymentAttempt.id)
    )
    return attempt_id is not None


def can_restore_into(context: Context, slot: Slot) -> bool:
    return slot.status is SlotStatus.OPEN and slot.ends_at > context.now


async def release_unusable_hold(context: Context, link: PaymentLink) -> None:
    """End an overdue hold that the worker has not reached, unless it could be restored anyway."""
    reservation = await context.get_record(Reservation, link.target_id, lock=True)
    expires_at = reservation.hold_expires_at
    is_overdue = reservation.is_online_hold and expires_at and expires_at <= context.now
    slot = await context.get_record(Slot, reservation.slot_id)
    if is_overdue and not can_restore_into(context, slot):
        await end_holds(context, [reservation.id], AuditAction.RESERVATION_HOLD_EXPIRED)


async def restore_expired_hold(aggregate: ReservationAggregate) -> None:
    """Confirm a released hold if its slot and its promo code, if any, can still take it."""
    reservation = aggregate.reservation
    is_expired = reservation.status is ReservationStatus.CANCELLED and reservation.hold_expires_at
    if not is_expired or not can_restore_into(aggregate.context, aggregate.slot):
        return
    try:
        if discount := await find_promo_discount(aggregate):
            await claim_use(aggregate.context, discount.promo_code)
        await reserve_capacity(aggregate, reservation.participant_count)
    except (PromoCodeUsedUpError, CapacityExceededError, SlotClosedError):
        return
    for line in aggregate.lines:
        aggregate.ledger.set_line_total(line, line.qty * line.unit_cents - line.discount_cents)
    aggregate.ledger.rebalance_allocations()
    confirm_hold(aggregate)


async def record_link_payment(context: Context, link: PaymentLink, external_ref: str) -> None:
    """The money is always recorded. What the target no longer owes becomes an overpayment."""
    is_reservation = link.target_type is PaymentTargetType.RESERVATION
    if is_reservation:
        await release_unusable_hold(context, link)
    target = await lock_target(context, link.target_type, link.target_id)
    if is_reservation:
        await restore_expired_hold(target.reservations[0])
    if isinstance(target, SaleTarget):
        await target.aggregate.close_if_overdue()
    was_due = target.balance_cents > 0
    batch = target.create_batch(None)
    payment = add_pending_payment(batch, PaymentMethod.LINK, link.amount_cents)
    settle_payment(batch, payment, PaymentStatus.SUCCEEDED, external_ref)
    await target.settle(payment)
    if was_due and link.target_type is PaymentTargetType.SALE:
        await schedule_gift_card_mail(context, link.target_id)
    link.status = PaymentLinkStatus.PAID
    await batch.close()


async def apply_event(context: Context, event: WebhookEvent) -> None:
    data, status = event.data, EVENT_STATUSES[event.type]
    link = await context.get_record(PaymentLink, data.link_id)
    if data.amount_cents != link.amount_cents:
        raise WebhookAmountError(amount_cents=data.amount_cents, expected_cents=link.amount_cents)
    if not await claim_attempt(context, link, data.external_ref, status):
        return
    if status is PaymentStatus.SUCCEEDED:
        await record_link_payment(context, link, data.external_ref)
    link.has_failed = status is PaymentStatus.FAILED
    publish_link_change(context, link)
