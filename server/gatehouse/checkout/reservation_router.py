"""The routes of reservations that change what is owed."""

from typing import Annotated
from uuid import UUID

from gatehouse.auth.dependencies import require_permission
from gatehouse.checkout import adjustments, booking
from gatehouse.checkout.schemas import ReservationDiscount
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.reservations import check_in, editing
from gatehouse.reservations.queries import get_reservation_detail
from gatehouse.reservations.schemas import (
    ReservationCancel,
    ReservationCheckIn,
    ReservationCreate,
    ReservationDetail,
    ReservationUpdate,
)

router = create_router("reservations")


@router.post("/reservations", status_code=201)
async def create_reservation(
    body: ReservationCreate,
    context: Annotated[Context, require_permission(Permission.RESERVATION_CREATE)],
) -> ReservationDetail:
    return await booking.create_reservation(context, body)


@router.patch("/reservations/{reservation_id}")
async def update_reservation(
    reservation_id: UUID,
    body: ReservationUpdate,
    context: Annotated[Context, require_permission(Permission.RESERVATION_EDIT)],
) -> ReservationDetail:
    aggregate = await editing.update_reservation(context, reservation_id, body)
    await adjustments.complete_adjustment(aggregate.ledger)
    return await get_reservation_detail(context, reservation_id)


@router.post("/reservations/{reservation_id}/cancel")
async def cancel_reservation(
    reservation_id: UUID,
    body: ReservationCancel,
    context: Annotated[Context, require_permission(Permission.RESERVATION_CANCEL)],
) -> ReservationDetail:
    aggregate = await editing.cancel_reservation(context, reservation_id, body)
    await adjustments.complete_adjustment(aggregate.ledger)
    return await get_reservation_detail(context, reservation_id)


@router.post("/reservations/{reservation_id}/check-in")
async def check_in_reservation(
    reservation_id: UUID,
    body: ReservationCheckIn,
    context: Annotated[Context, require_permission(Permission.TICKET_SCAN)],
) -> ReservationDetail:
    aggregate = await check_in.check_in_reservation(context, reservation_id, body)
    if body.reduce_booking:
        await adjustments.complete_adjustment(aggregate.ledger)
    return await get_reservation_detail(context, reservation_id)


@router.post("/reservations/{reservation_id}/discount")
async def discount_reservation(
    reservation_id: UUID,
    body: ReservationDiscount,
    context: Annotated[Context, require_permission(Permission.SALE_DISCOUNT)],
) -> ReservationDetail:
    await adjustments.discount_reservation(context, reservation_id, body)
    return await get_reservation_detail(context, reservation_id)
