from typing import Annotated
from uuid import UUID

from fastapi import Query

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.daily_plan import service
from gatehouse.daily_plan.schemas import DayQuery, DaySummary, SlotQuery, SlotResponse
from gatehouse.reservations.holds import release_slot_holds
from gatehouse.scheduling import service as scheduling
from gatehouse.scheduling.models import Slot
from gatehouse.scheduling.schemas import SlotUpdate

router = create_router("slots")

ViewerContext = Annotated[Context, require_permission(Permission.SLOT_VIEW)]


@router.get("/slots")
async def list_slots(
    query: Annotated[SlotQuery, Query()], context: ViewerContext
) -> Page[SlotResponse]:
    """All slots that start on one of the location's calendar days."""
    return Page(items=await service.list_slots(context, query))


@router.get("/slots/{slot_id}")
async def get_slot(slot_id: UUID, context: ViewerContext) -> SlotResponse:
    return await service.get_slot(context, slot_id)


@router.patch("/slots/{slot_id}")
async def update_slot(
    slot_id: UUID,
    body: SlotUpdate,
    context: Annotated[Context, require_permission(Permission.SLOT_CLOSE, Permission.SLOT_MANAGE)],
) -> SlotResponse:
    """`status` needs the permission `slot.close`, and `capacity` needs `slot.manage`."""
    slot = await context.get_record(Slot, slot_id)
    await release_slot_holds(context, slot.id)
    await scheduling.update_slot(context, slot_id, body)
    return await service.get_slot(context, slot_id)


@router.delete("/slots/{slot_id}", status_code=204)
async def remove_slot(
    slot_id: UUID, context: Annotated[Context, require_permission(Permission.SLOT_MANAGE)]
) -> None:
    """Removes a one-off slot without bookings. One that had bookings stays, as cancelled."""
    await scheduling.remove_slot(context, slot_id)


@router.get("/days")
async def list_days(
    query: Annotated[DayQuery, Query()], context: ViewerContext
) -> Page[DaySummary]:
    """Availability for each day of the range that has slots."""
    return Page(items=await service.list_days(context, query))
