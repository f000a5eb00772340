"""Shows what a code takes off a booking before it is made. Writes nothing."""

from gatehouse.core.context import Context
from gatehouse.organizations.models import Location
from gatehouse.promotions.schemas import PromoQuote, PromoQuoteRequest
from gatehouse.reservations.schemas import sum_quantities
from gatehouse.sales.pricing import price_basket
from gatehouse.sales.promo_uses import get_live_promo_code
from gatehouse.sales.schemas import Basket, SaleLineInput


async def quote_promo_code(
    context: Context, location: Location, request: PromoQuoteRequest
) -> PromoQuote:
    promo_code = await get_live_promo_code(context, location, request.promo_code)
    inputs = [
        SaleLineInput(ticket_type_id=ticket_type_id, slot_id=request.slot_id, qty=qty)
        for ticket_type_id, qty in sum_quantities(request.lines).items()
        if qty
    ]
    lines = await price_basket(context, location, Basket(lines=inputs), promo_code)
    return PromoQuote(
        promo_code=promo_code.code,
        discount_cents=sum(line.promo_cents for line in lines),
        total_cents=sum(line.total_cents for line in lines),
    )
