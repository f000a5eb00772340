"""Promo codes on bookings made online."""

from gatehouse.core.context import Context
from gatehouse.online_booking.booking import check_ticket_types, get_bookable_slot
from gatehouse.online_booking.settings import get_enabled_settings
from gatehouse.organizations.models import Location
from gatehouse.promotions.quotes import quote_promo_code
from gatehouse.promotions.schemas import PromoQuote, PromoQuoteRequest
from gatehouse.reservations.schemas import sum_quantities


async def quote_public_promo_code(
    context: Context, location: Location, request: PromoQuoteRequest
) -> PromoQuote:
    """Prices only what the visitor could book."""
    settings = await get_enabled_settings(context, location.id)
    quantities = sum_quantities(request.lines)
    slot = await get_bookable_slot(context, settings, request.slot_id, sum(quantities.values()))
    await check_ticket_types(context, slot, quantities)
    return await quote_promo_code(context, location, request)
