from typing import Annotated
from uuid import UUID

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.location_archive import service
from gatehouse.venues.schemas import LocationResponse

router = create_router("locations")

ManagerContext = Annotated[Context, require_permission(Permission.LOCATION_MANAGE)]


@router.post("/locations/{location_id}/archive")
async def archive_location(location_id: UUID, context: ManagerContext) -> LocationResponse:
    """Also archives its activities and turns its online booking off. Its records are kept."""
    return LocationResponse.from_record(await service.archive_location(context, location_id))


@router.post("/locations/{location_id}/restore")
async def restore_location(location_id: UUID, context: ManagerContext) -> LocationResponse:
    """Its activities stay archived and its online booking stays off."""
    return LocationResponse.from_record(await service.restore_location(context, location_id))
