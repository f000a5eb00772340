"""The routes of sales that move money."""

from typing import Annotated
from uuid import UUID

from gatehouse.auth.dependencies import require_permission
from gatehouse.checkout import selling
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.sales.queries import get_sale_detail
from gatehouse.sales.schemas import SaleCancel, SaleCreate, SaleDetail

router = create_router("sales")

SellerContext = Annotated[Context, require_permission(Permission.SALE_CREATE)]


@router.post("/sales", status_code=201)
async def create_sale(body: SaleCreate, context: SellerContext) -> SaleDetail:
    """The sale is open until its payments cover it."""
    return await selling.create_sale(context, body)


@router.post("/sales/{sale_id}/cancel")
async def cancel_sale(
    sale_id: UUID, context: SellerContext, body: SaleCancel | None = None
) -> SaleDetail:
    """Only an open sale can be cancelled; a paid one is refunded."""
    await selling.cancel_sale(context, sale_id, body or SaleCancel())
    return await get_sale_detail(context, sale_id)
