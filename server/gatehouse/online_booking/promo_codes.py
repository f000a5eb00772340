"""Promo codes on bookings made online."""

from gatehouse.core.context import Context
from gatehouse.online_booking.booking import check_ticket_types, get_bookable_slot
from gatehouse.online_booking.prices import quote_deposit
from gatehouse.online_booking.public_schemas import PublicPromoQuote
from gatehouse.online_booking.settings import get_enabled_settings
from gatehouse.organizations.models import Location
from gatehouse.promotions.quotes import quote_promo_code
from gatehouse.promotions.schemas import PromoQuoteRequest
from gatehouse.reservations.schemas import sum_quantities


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
