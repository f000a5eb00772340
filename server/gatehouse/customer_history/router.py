from typing import Annotated
from uuid import UUID

from fastapi import Query

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page, PageQuery
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.customer_history import service
from gatehouse.customer_history.schemas import CustomerHistoryItem, CustomerTotals

router = create_router("customers")

ViewerContext = Annotated[Context, require_permission(Permission.CUSTOMER_VIEW)]


@router.get("/customers/{customer_id}/totals", tags=["reservations", "sales", "documents"])
async def get_customer_totals(customer_id: UUID, context: ViewerContext) -> CustomerTotals:
    return await service.get_totals(context, customer_id)


@router.get("/customers/{customer_id}/history", tags=["reservations", "sales"])
async def list_customer_history(
    customer_id: UUID, query: Annotated[PageQuery, Query()], context: ViewerContext
) -> Page[CustomerHistoryItem]:
    """Reservations by their start and sales by their time, latest first."""
    return await service.list_history(context, customer_id, query)
