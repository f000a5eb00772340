"""Books for a visitor, and runs what the holder of a booking's token may do."""

import math
from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, false

from gatehouse.audit.models import AuditAction
from gatehouse.billing.ledger import Ledger
from gatehouse.billing.models import PaymentMethod, PaymentTargetType
from gatehouse.billing.schemas import Tender
from gatehouse.billing.tenders import add_tender, compute_payable_amount
from gatehouse.catalog.models import TicketType
from gatehouse.checkout.target_types import lock_target
from gatehouse.core.context import Context
from gatehouse.core.errors import NotFoundError
from gatehouse.gift_cards.service import look_up_gift_card
from gatehouse.online_booking import limits, links
from gatehouse.online_booking.availability import (
    IS_ONLINE_ACTIVITY,
    IS_ONLINE_TICKET_TYPE,
    select_slots,
    select_status,
)
from gatehouse.online_booking.buyers import resolve_buyer
from gatehouse.online_booking.deposits import apply_deposit_rule
from gatehouse.online_booking.errors import BookingTooLateError, NotSoldOnlineError
from gatehouse.online_booking.models import PaymentMode, WidgetSettings
from gatehouse.online_booking.provider import get_enabled_provider, has_enabled_provider
from gatehouse.online_booking.public_schemas import (
    Availability,
    BookingCreate,
    PublicBooking,
    PublicBookingStatus,
    PublicPayment,
    PublicTicket,
)
from gatehouse.online_booking.settings import get_enabled_settings
from gatehouse.organizations.service import get_location
from gatehouse.pricing.errors import check_expected_total
from gatehouse.reservations.aggregate import list_reservation_tickets
from gatehouse.reservations.attachments import get_reservation_localizer
from gatehouse.reservations.availability import select_available_count
from gatehouse.reservations.booking import build_reservation, check_party_size, reserve_capacity
from gatehouse.reservations.errors import ReservationStatusError
from gatehouse.reservations.holds import (
    compute_hold_amount,
    end_holds,
    release_overdue_holds,
    start_hold,
)
from gatehouse.reservations.mail import schedule_tickets_mail
from gatehouse.reservations.models import Reservation, ReservationSource, ReservationStatus
from gatehouse.reservations.private_page import create_booking_token
from gatehouse.reservations.queries import get_lines_by_bill, select_reservation_rows
from gatehouse.reservations.schemas import sum_quantities
from gatehouse.sales.promo_uses import claim_promo_code
from gatehouse.scheduling.errors import CapacityExceededError, SlotClosedError
from gatehouse.scheduling.models import Slot
from gatehouse.tickets.models import TicketStatus

AVAILABLE_COUNT = select_available_count(
    bindparam("now"), bindparam("except_reservation_id")
).label("available_count")


def get_public_status(reservation: Reservation, now: datetime) -> PublicBookingStatus:
    expires_at = reservation.hold_expires_at
    if reservation.status is ReservationStatus.CANCELLED:
        return PublicBookingStatus.EXPIRED if expires_at else PublicBookingStatus.CANCELLED
    if reservation.status is not ReservationStatus.PENDING:
        return PublicBookingStatus.CONFIRMED
    if expires_at is None:
        return PublicBookingStatus.PENDING
    return PublicBookingStatus.HELD if expires_at > now else PublicBookingStatus.EXPIRED


async def describe_booking(context: Context, reservation_id: UUID) -> PublicBooking:
    result = await context.db_session.execute(
        select_reservation_rows(context).where(Reservation.id == reservation_id)
    )
    row = result.one()
    reservation, bill = row.Reservation, row.Bill
    lines = (await get_lines_by_bill(context, [row]))[bill.id]
    labels = {line.id: line.label for line in lines}
    status = get_public_status(reservation, context.now)
    is_held = status is PublicBookingStatus.HELD
    remaining_seconds = (
        (reservation.hold_expires_at - context.now).total_seconds() if is_held else 0
    )
    return PublicBooking(
        token=create_booking_token(context.settings, reservation_id),
        ref=reservation.ref,
        status=status,
        hold_remaining_min=math.ceil(remaining_seconds / 60),
        activity_name=row.activity_name,
        starts_at=row.Slot.starts_at,
        ends_at=row.Slot.ends_at,
        business_date=row.Slot.business_date,
        lines=[line for line in lines if line.qty > 0],
        total_cents=bill.total_cents,
        paid_cents=bill.paid_cents,
        balance_cents=bill.balance_cents,
        deposit_cents=reservation.deposit_cents,
        keeps_deposit=reservation.keeps_deposit,
        payment=await links.find_visitor_payment(context, reservation_id) if is_held else None,
        tickets=[
            PublicTicket.from_record(ticket, label=labels[ticket.line_id])
            for ticket in await list_reservation_tickets(context, reservation_id)
            if ticket.status is not TicketStatus.VOID
        ],
    )


async def get_bookable_slot(
    context: Context,
    settings: WidgetSettings,
    slot_id: UUID,
    requested_count: int,
    except_reservation_id: UUID | None = None,
) -> Slot:
    """Refuses early what `reserve_capacity` would refuse last; only that check is atomic."""
    result = await context.db_session.execute(
        select_slots(context, settings)
        .add_columns(select_status(context.now, settings, is_full=false()).label("status"))
        .add_columns(AVAILABLE_COUNT, IS_ONLINE_ACTIVITY.label("is_sold_online"))
        .where(Slot.id == slot_id),
        {"now": context.now, "except_reservation_id": except_reservation_id},
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(entity=Slot.__name__, id=slot_id)
    slot: Slot = row.Slot
    if not row.is_sold_online:
        raise NotSoldOnlineError(entity=Slot.__name__, id=slot_id)
    if row.status == Availability.CLOSED:
        raise SlotClosedError(slot_id=slot_id)
    if row.status == Availability.TOO_LATE:
        raise BookingTooLateError(slot_id=slot_id, lead_time_min=settings.lead_time_min)
    if requested_count > row.available_count:
        raise CapacityExceededError(
            requested_count=requested_count, available_count=row.available_count, slot_id=slot_id
        )
    return slot


async def check_ticket_types(context: Context, slot: Slot, quantities: Mapping[UUID, int]) -> None:
    online_ids = await context.db_session.scalars(
        context.select_records(TicketType)
        .with_only_columns(TicketType.id)
        .where(TicketType.activity_id == slot.activity_id, IS_ONLINE_TICKET_TYPE)
    )
    if refused_ids := quantities.keys() - set(online_ids):
        raise NotSoldOnlineError(entity=TicketType.__name__, id=min(refused_ids))


async def is_paid_online(context: Context, settings: WidgetSettings, total_cents: int) -> bool:
    return (
        total_cents > 0
        and settings.payment_mode is PaymentMode.ONLINE
        and await has_enabled_provider(context)
    )


async def create_booking(
    context: Context, location_id: UUID, request: BookingCreate, client: str
) -> PublicBooking:
    settings = await get_enabled_settings(context, location_id)
    quantities = sum_quantities(request.lines)
    participant_count = sum(quantities.values())
    slot = await get_bookable_slot(context, settings, request.slot_id, participant_count)
    await check_ticket_types(context, slot, quantities)
    client_hash = limits.hash_client(context, client)
    await limits.check_unpaid_bookings(context, client_hash, participant_count)
    customer = await resolve_buyer(context, settings, request.buyer)

    location = await get_location(context, location_id)
    promo_code = await claim_promo_code(context, location, request.promo_code)
    aggregate = await build_reservation(
        Ledger(context, location),
        slot,
        quantities,
        customer_id=customer.id,
        source=ReservationSource.WIDGET,
        status=ReservationStatus.PENDING,
        promo_code=promo_code,
    )
    check_expected_total(request.expected_total_cents, aggregate.bill.total_cents)
    reservation = aggregate.reservation
    check_party_size(aggregate)
    reservation.language = request.buyer.language
    limits.record_booking_client(context, client_hash, reservation)
    if await is_paid_online(context, settings, aggregate.bill.total_cents):
        apply_deposit_rule(settings, aggregate)
        start_hold(aggregate)
        await add_booking_link(context, reservation, compute_hold_amount(aggregate))
    else:
        aggregate.confirm()
        schedule_tickets_mail(context, reservation.id)
    # Read before the slot is locked, so that other bookings of this slot wait less.
    booking = await describe_booking(context, reservation.id)
    await reserve_capacity(aggregate, reservation.participant_count)
    return booking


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
