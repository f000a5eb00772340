from typing import Annotated

from fastapi import Query
from fastapi.concurrency import run_in_threadpool

from gatehouse.auth.dependencies import MemberContext, require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.core.schemas import Language
from gatehouse.organizations import service as organizations
from gatehouse.venues import service, timezones
from gatehouse.venues.schemas import (
    LocationCreate,
    LocationQuery,
    LocationResponse,
    MemberLanguageUpdate,
    OrganizationResponse,
    OrganizationUpdate,
    TimezoneResponse,
)

router = create_router("locations")


@router.get("/locations")
async def list_locations(
    query: Annotated[LocationQuery, Query()], context: MemberContext
) -> Page[LocationResponse]:
    """The locations that the member can reach."""
    locations = await service.list_locations(context, include_archived=query.include_archived)
    return Page(items=[LocationResponse.from_record(location) for location in locations])


@router.post("/locations", status_code=201)
async def create_location(
    body: LocationCreate,
    context: Annotated[Context, require_permission(Permission.LOCATION_MANAGE)],
) -> LocationResponse:
    return LocationResponse.from_record(await service.create_location(context, body))


@router.get("/organization")
async def get_organization(context: MemberContext) -> OrganizationResponse:
    return OrganizationResponse.from_record(await organizations.get_organization(context))


@router.patch("/organization")
async def update_organization(
    body: OrganizationUpdate,
    context: Annotated[Context, require_permission(Permission.ORGANIZATION_MANAGE)],
) -> OrganizationResponse:
    return OrganizationResponse.from_record(await service.update_organization(context, body))


@router.put("/me/language", status_code=204)
async def set_member_language(body: MemberLanguageUpdate, context: MemberContext) -> None:
    await service.set_member_language(context, body.language)


@router.get("/timezones")
async def list_timezones(language: Language, _context: MemberContext) -> Page[TimezoneResponse]:
    return Page(items=await run_in_threadpool(timezones.list_timezones, language))
