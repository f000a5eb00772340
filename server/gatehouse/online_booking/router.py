"""The staff routes."""

from typing import Annotated
from uuid import UUID

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.online_booking import settings
from gatehouse.online_booking.schemas import WidgetSettingsResponse, WidgetSettingsUpdate

router = create_router("online_booking")

SettingsContext = Annotated[Context, require_permission(Permission.ONLINE_BOOKING_MANAGE)]


@router.get("/locations/{location_id}/online-booking")
async def get_widget_settings(
    location_id: UUID, context: SettingsContext
) -> WidgetSettingsResponse:
    return await settings.describe_settings(context, location_id)


@router.put("/locations/{location_id}/online-booking")
async def update_widget_settings(
    location_id: UUID, body: WidgetSettingsUpdate, context: SettingsContext
) -> WidgetSettingsResponse:
    await settings.update_settings(context, location_id, body)
    return await settings.describe_settings(context, location_id)
