from typing import Annotated

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.daily_plan.schemas import SlotResponse
from gatehouse.daily_plan.service import get_slot
from gatehouse.resources import slots
from gatehouse.scheduling.schemas import SlotCreate

router = create_router("slots")


@router.post("/slots", status_code=201)
async def create_slot(
    body: SlotCreate, context: Annotated[Context, require_permission(Permission.SLOT_MANAGE)]
) -> SlotResponse:
    slot = await slots.create_slot(context, body)
    return await get_slot(context, slot.id)
