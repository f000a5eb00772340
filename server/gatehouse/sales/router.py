from typing import Annotated
from uuid import UUID

from fastapi import Query

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.sales import pricing, queries
from gatehouse.sales.schemas import (
    SaleDetail,
    SalePreview,
    SalePreviewRequest,
    SaleQuery,
    SaleSummary,
)

router = create_router("sales")

ViewerContext = Annotated[Context, require_permission(Permission.SALE_VIEW)]


@router.get("/sales")
async def list_sales(
    query: Annotated[SaleQuery, Query()], context: ViewerContext
) -> Page[SaleSummary]:
    """Latest first. Without `status`, leaves out baskets that were dropped before any payment."""
    return await queries.list_sales(context, query)


@router.post("/sales/preview")
async def preview_sale(
    body: SalePreviewRequest,
    context: Annotated[Context, require_permission(Permission.SALE_CREATE)],
) -> SalePreview:
    """Prices a basket as `POST /sales` would, and writes nothing."""
    return await pricing.preview_sale(context, body)


@router.get("/sales/{sale_id}")
async def get_sale(
    sale_id: UUID,
    context: Annotated[Context, require_permission(Permission.SALE_VIEW, Permission.SALE_CREATE)],
) -> SaleDetail:
    return await queries.get_sale_detail(context, sale_id)
