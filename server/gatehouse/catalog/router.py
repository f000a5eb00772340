from typing import Annotated
from uuid import UUID

from fastapi import Query

from gatehouse.auth.dependencies import require_permission
from gatehouse.catalog import service
from gatehouse.catalog.schemas import (
    ActivityCreate,
    ActivityQuery,
    ActivityResponse,
    TicketTypeCreate,
    TicketTypeResponse,
    TicketTypeUpdate,
)
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router

router = create_router("catalog")

ManagerContext = Annotated[Context, require_permission(Permission.CATALOG_MANAGE)]


@router.get("/activities")
async def list_activities(
    query: Annotated[ActivityQuery, Query()],
    context: Annotated[Context, require_permission(Permission.SLOT_VIEW)],
) -> Page[ActivityResponse]:
    """A location's activities, with their ticket types."""
    return Page(items=await service.list_activities(context, query.location_id))


@router.post("/activities", status_code=201)
async def create_activity(body: ActivityCreate, context: ManagerContext) -> ActivityResponse:
    activity = await service.create_activity(context, body)
    return ActivityResponse.from_record(activity, ticket_types=[])


@router.post("/ticket-types", status_code=201)
async def create_ticket_type(body: TicketTypeCreate, context: ManagerContext) -> TicketTypeResponse:
    return TicketTypeResponse.from_record(await service.create_ticket_type(context, body))


@router.patch("/ticket-types/{ticket_type_id}")
async def update_ticket_type(
    ticket_type_id: UUID, body: TicketTypeUpdate, context: ManagerContext
) -> TicketTypeResponse:
    """Lines that were already sold keep their label, price and VAT rate."""
    ticket_type = await service.update_ticket_type(context, ticket_type_id, body)
    return TicketTypeResponse.from_record(ticket_type)
