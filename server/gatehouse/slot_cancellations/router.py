from typing import Annotated
from uuid import UUID

from fastapi import Depends

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.slot_cancellations import queries, service
from gatehouse.slot_cancellations.schemas import (
    CancellationPreview,
    SlotCancellationCreate,
    SlotCancellationResponse,
)

# With `slot.close`: cancelling a slot does, or shows, what each of these protects.
ADDITIONAL_PERMISSIONS = (
    Permission.RESERVATION_EDIT,
    Permission.RESERVATION_CANCEL,
    Permission.PAYMENT_REFUND,
    Permission.AMOUNT_VIEW,
    Permission.CUSTOMER_VIEW,
)

router = create_router("reservations")


async def authorize_cancellation(
    context: Annotated[Context, require_permission(Permission.SLOT_CLOSE)],
) -> Context:
    for permission in ADDITIONAL_PERMISSIONS:
        context.actor.check_permission(permission)
    return context


CancellationContext = Annotated[Context, Depends(authorize_cancellation)]


@router.get("/slots/{slot_id}/cancellation-preview")
async def preview_slot_cancellation(
    slot_id: UUID, context: CancellationContext
) -> CancellationPreview:
    return await queries.preview_cancellation(context, slot_id)


@router.post("/slots/{slot_id}/cancellation", status_code=201)
async def cancel_slot(
    slot_id: UUID, body: SlotCancellationCreate, context: CancellationContext
) -> SlotCancellationResponse:
    """All or nothing. `slot_bookings_changed` asks for a new preview."""
    cancellation = await service.cancel_slot(context, slot_id, body)
    return await queries.describe_cancellation(context, cancellation)


@router.get("/slots/{slot_id}/cancellation")
async def get_slot_cancellation(
    slot_id: UUID, context: CancellationContext
) -> SlotCancellationResponse:
    """The slot's latest cancellation, with the current state of its mail and refunds."""
    cancellation = await queries.get_latest_cancellation(context, slot_id)
    return await queries.describe_cancellation(context, cancellation)
