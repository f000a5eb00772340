from typing import Annotated

from gatehouse.auth.dependencies import MemberContext, require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.venues import service
from gatehouse.venues.schemas import LocationCreate, LocationResponse

router = create_router("locations")


@router.get("/locations")
async def list_locations(context: MemberContext) -> Page[LocationResponse]:
    """The locations that the member can reach."""
    locations = await service.list_locations(context)
    return Page(items=[LocationResponse.from_record(location) for location in locations])


@router.post("/locations", status_code=201)
async def create_location(
    body: LocationCreate,
    context: Annotated[Context, require_permission(Permission.LOCATION_MANAGE)],
) -> LocationResponse:
    return LocationResponse.from_record(await service.create_location(context, body))
