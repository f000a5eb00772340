"""The routes through which a customer moves or cancels a booking from its private page."""

from typing import Annotated
from uuid import UUID

from fastapi import Query, Request

from gatehouse.core.pagination import Page
from gatehouse.core.routing import create_router
from gatehouse.core.schemas import LocalDate
from gatehouse.online_booking import availability, self_service
from gatehouse.online_booking.dependencies import BookingAccess, admit_request
from gatehouse.online_booking.public_schemas import (
    BookingCancellation,
    BookingMove,
    PublicBooking,
    PublicDay,
    PublicMovePreview,
    PublicSlot,
    SelfServiceOptions,
)
from gatehouse.online_booking.queries import describe_booking
from gatehouse.scheduling.models import Slot

router = create_router("public")


@router.get("/public/bookings/{token}/options")
async def get_public_self_service(access: BookingAccess) -> SelfServiceOptions:
    return await self_service.describe_options(access.context, access.record)


@router.get("/public/bookings/{token}/days")
async def list_public_move_days(
    access: BookingAccess, month: Annotated[LocalDate, Query(description="Any date of the month.")]
) -> Page[PublicDay]:
    """The activity's days, with the booking's own places and resources counted as free."""
    context, reservation = access.context, access.record
    slot = await context.get_record(Slot, reservation.slot_id)
    days = await availability.list_days(
        context, slot.location_id, slot.activity_id, month, reservation.id
    )
    return Page(items=days)


@router.get("/public/bookings/{token}/slots")
async def list_public_move_slots(
    access: BookingAccess, date: Annotated[LocalDate, Query()]
) -> Page[PublicSlot]:
    """The activity's slots, with the booking's own places and resources counted as free."""
    context, reservation = access.context, access.record
    slot = await context.get_record(Slot, reservation.slot_id)
    slots = await availability.list_slots(
        context, slot.location_id, slot.activity_id, date, reservation.id
    )
    return Page(items=slots)


@router.get("/public/bookings/{token}/move-preview")
async def preview_public_move(
    access: BookingAccess, slot_id: Annotated[UUID, Query(alias="slotId")]
) -> PublicMovePreview:
    return await self_service.preview_move(access.context, access.record, slot_id)


@router.post("/public/bookings/{token}/move")
async def move_public_booking(
    request: Request, access: BookingAccess, body: BookingMove
) -> PublicBooking:
    await admit_request(request, access.context, access.record.location_id)
    await self_service.move_booking(access.context, access.record.id, body)
    return await describe_booking(access.context, access.record.id)


@router.post("/public/bookings/{token}/cancel")
async def cancel_public_booking(
    request: Request, access: BookingAccess, body: BookingCancellation
) -> PublicBooking:
    await admit_request(request, access.context, access.record.location_id)
    await self_service.cancel_booking(access.context, access.record.id, body)
    return await describe_booking(access.context, access.record.id)
