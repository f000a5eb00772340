"""Pays a booking by link or gift card, or abandons its hold, for the holder of its token."""

from datetime import datetime
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.billing.models import PaymentMethod, PaymentTargetType
from gatehouse.billing.schemas import Tender
from gatehouse.billing.tenders import add_tender, compute_payable_amount
from gatehouse.checkout.target_types import lock_target
from gatehouse.core.context import Context
from gatehouse.gift_cards.service import look_up_gift_card
from gatehouse.online_booking.public_schemas import PublicBookingStatus
from gatehouse.online_booking.queries import get_public_status
from gatehouse.payment_links import links
from gatehouse.payment_links.provider import get_enabled_provider
from gatehouse.payment_links.schemas import PublicPayment
from gatehouse.reservations.attachments import get_reservation_localizer
from gatehouse.reservations.errors import ReservationStatusError
from gatehouse.reservations.holds import (
    compute_hold_amount,
    end_holds,
    release_overdue_holds,
)
from gatehouse.reservations.models import Reservation, ReservationStatus


async def add_booking_link(
    context: Context, reservation: Reservation, amount_cents: int
) -> PublicPayment:
    link = await links.add_link(
        context,
        location_id=reservation.location_id,
        target_type=PaymentTargetType.RESERVATION,
        target_id=reservation.id,
        amount_cents=amount_cents,
        customer_id=reservation.customer_id,
        language=(await get_reservation_localizer(context, reservation)).language,
        expires_at=reservation.hold_expires_at,
    )
    return links.describe_visitor_payment(context, link)


def check_payable_online(reservation: Reservation, now: datetime) -> None:
    status = get_public_status(reservation, now)
    if status not in (PublicBookingStatus.HELD, PublicBookingStatus.CONFIRMED):
        raise ReservationStatusError(status=status)


async def create_balance_link(context: Context, reservation_id: UUID) -> PublicPayment:
    await get_enabled_provider(context)
    target = await lock_target(context, PaymentTargetType.RESERVATION, reservation_id)
    reservation = await context.get_record(Reservation, reservation_id)
    check_payable_online(reservation, context.now)
    hold_cents = compute_hold_amount(target.reservations[0]) if reservation.is_online_hold else None
    return await add_booking_link(context, reservation, links.resolve_amount(target, hold_cents))


async def redeem_gift_card(context: Context, reservation: Reservation, code: str) -> None:
    """Pay as much of the balance as the card holds."""
    target = await lock_target(context, PaymentTargetType.RESERVATION, reservation.id)
    check_payable_online(reservation, context.now)
    # An overdue hold may still hold this card's money.
    await release_overdue_holds(context, Reservation.location_id == reservation.location_id)
    ledger = target.ledger
    payable_cents = compute_payable_amount(
        ledger, PaymentMethod.GIFT_CARD, links.resolve_amount(target, None)
    )
    gift_card = await look_up_gift_card(context, code)
    tender = Tender(
        method=PaymentMethod.GIFT_CARD,
        # An empty card is refused by the debit.
        amount_cents=max(min(gift_card.balance_cents, payable_cents), 1),
        gift_card_code=code,
    )
    batch = target.create_batch(None)
    await target.settle(await add_tender(batch, tender))
    await links.cancel_pending_links(context, reservation.id)
    if reservation.status is ReservationStatus.PENDING:
        await add_booking_link(context, reservation, compute_hold_amount(target.reservations[0]))
    await batch.close()


async def abandon_hold(context: Context, reservation_id: UUID) -> None:
    """Free the capacity of a hold. A booking in any other state is left as it is."""
    reservation = await context.get_record(Reservation, reservation_id, lock=True)
    if reservation.is_online_hold and reservation.hold_expires_at:
        # Without its deadline, a late payment does not restore it beside the visitor's next one.
        reservation.hold_expires_at = None
        await links.cancel_pending_links(context, reservation_id)
        await end_holds(context, [reservation_id], AuditAction.RESERVATION_HOLD_ABANDONED)
