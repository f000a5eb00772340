"""Books for a visitor."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import false

from gatehouse.billing.ledger import Ledger
from gatehouse.catalog.models import TicketType
from gatehouse.core.context import Context
from gatehouse.core.errors import NotFoundError
from gatehouse.online_booking import limits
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
from gatehouse.online_booking.payments import add_booking_link
from gatehouse.online_booking.public_schemas import Availability, BookingCreate, PublicBooking
from gatehouse.online_booking.queries import describe_booking
from gatehouse.online_booking.settings import get_enabled_settings
from gatehouse.organizations.service import get_location
from gatehouse.payment_links.provider import has_enabled_provider
from gatehouse.pricing.errors import check_expected_total
from gatehouse.reservations.availability import IS_REQUESTED_SLOT, select_availability
from gatehouse.reservations.booking import build_reservation, check_party_size, reserve_capacity
from gatehouse.reservations.holds import (
    compute_hold_amount,
    start_hold,
)
from gatehouse.reservations.mail import schedule_tickets_mail
from gatehouse.reservations.models import ReservationSource, ReservationStatus
from gatehouse.reservations.schemas import sum_quantities
from gatehouse.sales.promo_uses import claim_promo_code
from gatehouse.scheduling.errors import CapacityExceededError, SlotClosedError
from gatehouse.scheduling.models import Slot


async def get_bookable_slot(
    context: Context,
    settings: WidgetSettings,
    slot_id: UUID,
    requested_count: int,
    except_reservation_id: UUID | None = None,
) -> Slot:
    """Refuses early what `reserve_capacity` would refuse last; only that check is atomic."""
    excludes_reservation = except_reservation_id is not None
    columns = select_availability(IS_REQUESTED_SLOT, excludes_reservation=excludes_reservation)
    result = await context.db_session.execute(
        select_slots(context, settings)
        .add_columns(select_status(context.now, settings, is_full=false()).label("status"))
        .add_columns(columns.available_count.label("available_count"))
        .add_columns(IS_ONLINE_ACTIVITY.label("is_sold_online"))
        .where(IS_REQUESTED_SLOT),
        {"now": context.now, "slot_id": slot_id, "except_reservation_id": except_reservation_id},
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
