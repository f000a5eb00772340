from typing import Annotated
from uuid import UUID

from fastapi import Query

from gatehouse.auth.dependencies import require_permission
from gatehouse.catalog.models import Activity
from gatehouse.catalog.schemas import ActivityUpdate
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.opening_hours import closures, editing, rules
from gatehouse.opening_hours.generation import list_rules
from gatehouse.opening_hours.schemas import (
    ClosureCreate,
    ClosureResponse,
    OpeningRuleCreate,
    OpeningRulePreview,
    OpeningRulePreviewRequest,
    OpeningRuleReplace,
    OpeningRuleResponse,
    SavedClosure,
    SavedOpeningRule,
    SlotChanges,
    SlotRangeResult,
    SlotRangeStatus,
    UpdatedActivity,
)
from gatehouse.venues.schemas import LocationResponse, LocationUpdate

router = create_router("catalog")

ViewerContext = Annotated[Context, require_permission(Permission.SLOT_VIEW)]
PlannerContext = Annotated[Context, require_permission(Permission.SLOT_MANAGE)]
CloserContext = Annotated[Context, require_permission(Permission.SLOT_CLOSE)]


@router.patch("/locations/{location_id}")
async def update_location(
    location_id: UUID,
    body: LocationUpdate,
    context: Annotated[Context, require_permission(Permission.LOCATION_MANAGE)],
) -> LocationResponse:
    """The time zone can change only until something has been booked, sold or planned by hand."""
    return LocationResponse.from_record(await editing.update_location(context, location_id, body))


@router.patch("/activities/{activity_id}")
async def update_activity(
    activity_id: UUID,
    body: ActivityUpdate,
    context: Annotated[Context, require_permission(Permission.CATALOG_MANAGE)],
) -> UpdatedActivity:
    """Generated slots follow a change of duration, capacity or `archived`."""
    return await editing.update_activity(context, activity_id, body)


@router.get("/opening-rules")
async def list_opening_rules(
    activity_id: Annotated[UUID, Query(alias="activityId")], context: ViewerContext
) -> Page[OpeningRuleResponse]:
    await context.get_record(Activity, activity_id)
    records = await list_rules(context, activity_id)
    return Page(items=[OpeningRuleResponse.from_record(rule) for rule in records])


@router.post("/opening-rules", status_code=201)
async def create_opening_rule(body: OpeningRuleCreate, context: PlannerContext) -> SavedOpeningRule:
    return await rules.create_rule(context, body)


@router.post("/opening-rules/preview")
async def preview_opening_rule(
    body: OpeningRulePreviewRequest, context: PlannerContext
) -> OpeningRulePreview:
    """Writes nothing."""
    return await rules.preview_rule(context, body)


@router.put("/opening-rules/{rule_id}")
async def replace_opening_rule(
    rule_id: UUID, body: OpeningRuleReplace, context: PlannerContext
) -> SavedOpeningRule:
    return await rules.replace_rule(context, rule_id, body)


@router.delete("/opening-rules/{rule_id}")
async def delete_opening_rule(rule_id: UUID, version: int, context: PlannerContext) -> SlotChanges:
    return await rules.delete_rule(context, rule_id, version)


@router.get("/closures")
async def list_closures(
    location_id: Annotated[UUID, Query(alias="locationId")], context: ViewerContext
) -> Page[ClosureResponse]:
    """The closures that have not ended."""
    records = await closures.list_closures(context, location_id)
    return Page(items=[ClosureResponse.from_record(closure) for closure in records])


@router.post("/closures", status_code=201)
async def create_closure(body: ClosureCreate, context: CloserContext) -> SavedClosure:
    """Removes the days' generated slots, and closes those that must stay."""
    return await closures.create_closure(context, body)


@router.delete("/closures/{closure_id}")
async def delete_closure(closure_id: UUID, context: CloserContext) -> SlotChanges:
    return await closures.delete_closure(context, closure_id)


@router.post("/slots/range-status")
async def set_slot_range_status(body: SlotRangeStatus, context: CloserContext) -> SlotRangeResult:
    """Closes or reopens the existing slots of a date range that have not ended."""
    return await closures.set_range_status(context, body)
