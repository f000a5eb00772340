from typing import Annotated
from uuid import UUID

from fastapi import Query

from gatehouse.auth.dependencies import require_permission
from gatehouse.catalog.models import Activity
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.pricing import service
from gatehouse.pricing.schemas import (
    ActivityDayPrices,
    DayPricesQuery,
    PriceListReplace,
    PriceListResponse,
)

router = create_router("catalog")

ViewerContext = Annotated[Context, require_permission(Permission.SLOT_VIEW)]


@router.get("/activities/{activity_id}/price-list")
async def get_price_list(activity_id: UUID, context: ViewerContext) -> PriceListResponse:
    activity = await context.get_record(Activity, activity_id)
    return PriceListResponse.from_record(await service.get_price_list(context, activity))


@router.put("/activities/{activity_id}/price-list")
async def replace_price_list(
    activity_id: UUID,
    body: PriceListReplace,
    context: Annotated[Context, require_permission(Permission.CATALOG_MANAGE)],
) -> PriceListResponse:
    """Lines that were already sold keep their prices."""
    price_list = await service.replace_price_list(context, activity_id, body)
    return PriceListResponse.from_record(price_list)


@router.get("/day-prices")
async def list_day_prices(
    query: Annotated[DayPricesQuery, Query()], context: ViewerContext
) -> Page[ActivityDayPrices]:
    """Which price applies when on one day, for the activities that have price rules."""
    return Page(items=await service.list_day_prices(context, query))
