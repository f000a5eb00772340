from typing import Annotated
from uuid import UUID

from fastapi import Query

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.customers import queries, service
from gatehouse.customers.models import Customer
from gatehouse.customers.schemas import (
    CustomerCreate,
    CustomerQuery,
    CustomerResponse,
    CustomerUpdate,
    DuplicateQuery,
)

router = create_router("customers")

ViewerContext = Annotated[Context, require_permission(Permission.CUSTOMER_VIEW)]
EditorContext = Annotated[Context, require_permission(Permission.CUSTOMER_EDIT)]


@router.get("/customers")
async def list_customers(
    query: Annotated[CustomerQuery, Query()], context: ViewerContext
) -> Page[CustomerResponse]:
    return await queries.list_customers(context, query)


@router.post("/customers", status_code=201)
async def create_customer(body: CustomerCreate, context: EditorContext) -> CustomerResponse:
    return CustomerResponse.from_record(await service.create_customer(context, body))


@router.get("/customers/{customer_id}")
async def get_customer(customer_id: UUID, context: ViewerContext) -> CustomerResponse:
    return CustomerResponse.from_record(await context.get_record(Customer, customer_id))


@router.patch("/customers/{customer_id}")
async def update_customer(
    customer_id: UUID, body: CustomerUpdate, context: EditorContext
) -> CustomerResponse:
    return CustomerResponse.from_record(await service.update_customer(context, customer_id, body))


@router.get("/customer-duplicates")
async def list_customer_duplicates(
    query: Annotated[DuplicateQuery, Query()], context: ViewerContext
) -> Page[CustomerResponse]:
    """The first few customers who have this e-mail address or phone number."""
    customers = await queries.list_duplicates(context, query)
    return Page(items=[CustomerResponse.from_record(customer) for customer in customers])
