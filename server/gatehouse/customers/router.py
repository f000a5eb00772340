from typing import Annotated

from fastapi import Query

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.customers import service
from gatehouse.customers.schemas import CustomerCreate, CustomerQuery, CustomerResponse

router = create_router("customers")


@router.get("/customers")
async def list_customers(
    query: Annotated[CustomerQuery, Query()],
    context: Annotated[Context, require_permission(Permission.CUSTOMER_VIEW)],
) -> Page[CustomerResponse]:
    return await service.list_customers(context, query)


@router.post("/customers", status_code=201)
async def create_customer(
    body: CustomerCreate, context: Annotated[Context, require_permission(Permission.CUSTOMER_EDIT)]
) -> CustomerResponse:
    return CustomerResponse.from_record(await service.create_customer(context, body))
