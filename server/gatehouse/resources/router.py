from typing import Annotated
from uuid import UUID

from fastapi import Query

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.resources import queries, service, uses
from gatehouse.resources.schemas import (
    ResourceCreate,
    ResourceDay,
    ResourceQuery,
    ResourceUpdate,
    ResourceUseCreate,
    ResourceUseResponse,
    ResourceUseUpdate,
    ResourceWithUses,
)
from gatehouse.shifts.schemas import ResourceResponse, Week

router = create_router("schedule")

SlotViewerContext = Annotated[Context, require_permission(Permission.SLOT_VIEW)]
PlannerContext = Annotated[Context, require_permission(Permission.SCHEDULE_MANAGE)]
CatalogContext = Annotated[Context, require_permission(Permission.CATALOG_MANAGE)]


@router.get("/resources")
async def list_resources(
    query: Annotated[ResourceQuery, Query()], context: SlotViewerContext
) -> Page[ResourceWithUses]:
    return Page(items=await queries.list_resources(context, query.location_id))


@router.post("/resources", status_code=201)
async def create_resource(body: ResourceCreate, context: PlannerContext) -> ResourceResponse:
    return ResourceResponse.from_record(await service.create_resource(context, body))


@router.patch("/resources/{resource_id}")
async def update_resource(
    resource_id: UUID, body: ResourceUpdate, context: PlannerContext
) -> ResourceResponse:
    return ResourceResponse.from_record(await service.update_resource(context, resource_id, body))


@router.delete("/resources/{resource_id}", status_code=204)
async def delete_resource(resource_id: UUID, context: PlannerContext) -> None:
    """Refused while an activity uses it. Its shifts are kept, without a resource."""
    await service.delete_resource(context, resource_id)


@router.post("/resource-uses", status_code=201)
async def create_resource_use(
    body: ResourceUseCreate, context: CatalogContext
) -> ResourceUseResponse:
    return ResourceUseResponse.from_record(await uses.create_use(context, body))


@router.patch("/resource-uses/{use_id}")
async def update_resource_use(
    use_id: UUID, body: ResourceUseUpdate, context: CatalogContext
) -> ResourceUseResponse:
    return ResourceUseResponse.from_record(await uses.update_use(context, use_id, body))


@router.delete("/resource-uses/{use_id}", status_code=204)
async def delete_resource_use(use_id: UUID, context: CatalogContext) -> None:
    await uses.delete_use(context, use_id)


@router.get("/schedule/resources", tags=["slots"])
async def list_resource_days(
    week: Annotated[Week, Query()], context: SlotViewerContext
) -> Page[ResourceDay]:
    """What bookings take of each resource, on the days when they take any."""
    return Page(items=await queries.list_resource_days(context, week))
