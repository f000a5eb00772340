from typing import Annotated
from uuid import UUID

from fastapi import Query

from gatehouse.auth.dependencies import MemberContext, require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.shifts import copying, queries, service
from gatehouse.shifts.schemas import (
    ActivityDay,
    Guide,
    ShiftCreate,
    ShiftResponse,
    ShiftUpdate,
    Week,
    WeekCopyResult,
    WeekSchedule,
)

router = create_router("schedule")

SlotViewerContext = Annotated[Context, require_permission(Permission.SLOT_VIEW)]
PlannerContext = Annotated[Context, require_permission(Permission.SCHEDULE_MANAGE)]


@router.get("/schedule", tags=["team", "catalog"])
async def get_schedule(week: Annotated[Week, Query()], context: MemberContext) -> WeekSchedule:
    """Without `schedule.view` or `schedule.manage`, holds only the caller's own shifts."""
    return await queries.get_week_schedule(context, week)


@router.get("/schedule/activities", tags=["slots"])
async def list_activity_days(
    week: Annotated[Week, Query()], context: SlotViewerContext
) -> Page[ActivityDay]:
    return Page(items=await queries.list_activity_days(context, week))


@router.post("/schedule/copy-previous-week")
async def copy_previous_week(body: Week, context: PlannerContext) -> WeekCopyResult:
    return await copying.copy_previous_week(context, body)


@router.get("/slots/{slot_id}/guides")
async def list_slot_guides(slot_id: UUID, context: SlotViewerContext) -> Page[Guide]:
    """The members whose shift on the slot's activity overlaps the slot."""
    return Page(items=await queries.list_slot_guides(context, slot_id))


@router.post("/shifts", status_code=201)
async def create_shift(body: ShiftCreate, context: PlannerContext) -> ShiftResponse:
    return ShiftResponse.from_record(await service.create_shift(context, body))


@router.put("/shifts/{shift_id}")
async def update_shift(shift_id: UUID, body: ShiftUpdate, context: PlannerContext) -> ShiftResponse:
    return ShiftResponse.from_record(await service.update_shift(context, shift_id, body))


@router.delete("/shifts/{shift_id}", status_code=204)
async def delete_shift(shift_id: UUID, context: PlannerContext) -> None:
    await service.delete_shift(context, shift_id)
