"""Prices a booking for the widget, with or without a promo code. Writes nothing."""

from uuid import UUID

from gatehouse.core.context import Context
from gatehouse.core.errors import NotFoundError
from gatehouse.online_booking.availability import check_online_activity, select_slots
from gatehouse.online_booking.booking import check_ticket_types, get_bookable_slot, is_paid_online
from gatehouse.online_booking.deposits import compute_deposit
from gatehouse.online_booking.models import WidgetSettings
from gatehouse.online_booking.public_schemas import PublicPriceQuote, PublicPromoQuote
from gatehouse.online_booking.settings import get_enabled_settings
from gatehouse.organizations.models import Location
from gatehouse.promotions.quotes import quote_promo_code
from gatehouse.promotions.schemas import PromoQuoteRequest
from gatehouse.reservations.quotes import quote_booking
from gatehouse.reservations.schemas import PriceQuoteRequest, sum_quantities
from gatehouse.scheduling.models import Slot


async def quote_deposit(context: Context, settings: WidgetSettings, total_cents: int) -> int | None:
    deposit_cents = compute_deposit(settings, total_cents)
    is_required = deposit_cents is not None and await is_paid_online(context, settings, total_cents)
    return deposit_cents if is_required else None


async def quote_public_booking(
    context: Context, location_id: UUID, request: PriceQuoteRequest
) -> PublicPriceQuote:
    settings = await get_enabled_settings(context, location_id)
    slot = await context.db_session.scalar(
        select_slots(context, settings).where(Slot.id == request.slot_id)
    )
    if slot is None:
        raise NotFoundError(entity=Slot.__name__, id=request.slot_id)
    await check_online_activity(context, location_id, slot.activity_id)
    quantities = sum_quantities(request.lines)
    await check_ticket_types(context, slot, quantities)
    quote = await quote_booking(context, slot, quantities)
    deposit_cents = await quote_deposit(context, settings, quote.total_cents)
    return PublicPriceQuote.from_record(
        quote, deposit_cents=deposit_cents, keeps_deposit=settings.keeps_deposit
    )


async def quote_public_promo_code(
    context: Context, location: Location, request: PromoQuoteRequest
) -> PublicPromoQuote:
    """Prices only what the visitor could book."""
    settings = await get_enabled_settings(context, location.id)
    quantities = sum_quantities(request.lines)
    slot = await get_bookable_slot(context, settings, request.slot_id, sum(quantities.values()))
    await check_ticket_types(context, slot, quantities)
    quote = await quote_promo_code(context, location, request)
    deposit_cents = await quote_deposit(context, settings, quote.total_cents)
    return PublicPromoQuote.from_record(quote, deposit_cents=deposit_cents)
