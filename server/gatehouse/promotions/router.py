from typing import Annotated
from uuid import UUID

from fastapi import Query

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.organizations.service import get_location
from gatehouse.promotions import quotes, service
from gatehouse.promotions.schemas import (
    PromoCodeAvailability,
    PromoCodeCreate,
    PromoCodeQuery,
    PromoCodeResponse,
    PromoCodeUpdate,
    PromoQuote,
    PromoQuoteRequest,
)
from gatehouse.scheduling.models import Slot

router = create_router("promo_codes")

ManagerContext = Annotated[Context, require_permission(Permission.CATALOG_MANAGE)]
SellerContext = Annotated[
    Context, require_permission(Permission.RESERVATION_CREATE, Permission.SALE_CREATE)
]


@router.get("/promo-codes")
async def list_promo_codes(
    query: Annotated[PromoCodeQuery, Query()], context: ManagerContext
) -> Page[PromoCodeResponse]:
    """Latest first, then the archived ones."""
    return Page(items=await service.list_promo_codes(context, query.location_id))


@router.post("/promo-codes", status_code=201)
async def create_promo_code(body: PromoCodeCreate, context: ManagerContext) -> PromoCodeResponse:
    return await service.create_promo_code(context, body)


@router.put("/promo-codes/{promo_code_id}")
async def update_promo_code(
    promo_code_id: UUID, body: PromoCodeUpdate, context: ManagerContext
) -> PromoCodeResponse:
    """Replaces the conditions. What was already sold keeps its discount."""
    return await service.update_promo_code(context, promo_code_id, body)


@router.get("/promo-code-availability")
async def get_promo_code_availability(
    query: Annotated[PromoCodeQuery, Query()], context: SellerContext
) -> PromoCodeAvailability:
    """Whether any code can be entered today. It names none."""
    location = await get_location(context, query.location_id)
    return PromoCodeAvailability(has_live_code=await service.has_live_promo_code(context, location))


@router.post("/promo-quotes")
async def create_promo_quote(body: PromoQuoteRequest, context: SellerContext) -> PromoQuote:
    """Applies a code as `POST /reservations` would, and writes nothing."""
    slot = await context.get_record(Slot, body.slot_id)
    location = await get_location(context, slot.location_id)
    return await quotes.quote_promo_code(context, location, body)
