from typing import Any, Protocol
from uuid import UUID

from gatehouse.core.context import Actor, Context, Transaction
from gatehouse.core.permissions import Role, resolve_permissions
from gatehouse.organizations.errors import LocationArchivedError
from gatehouse.organizations.models import Location, Member, Organization
from gatehouse.organizations.schemas import OrganizationCreate


class RolePermissions(Protocol):
    """An `Organization`, or a row that holds this column of it."""

    @property
    def role_permission_overrides(self) -> dict[str, Any]: ...


async def create_organization(transaction: Transaction, request: OrganizationCreate) -> Member:
    """Create an organization and return its first owner."""
    organization = Organization(name=request.name, language=request.language)
    owner = Member(
        organization_id=organization.id,
        display_name=request.owner_name,
        email=request.owner_email,
        role=Role.OWNER,
        location_ids=[],
    )
    transaction.db_session.add_all([organization, owner])
    await transaction.db_session.flush()
    return owner


async def get_organization(context: Context) -> Organization:
    return await context.db_session.get_one(Organization, context.actor.organization_id)


async def lock_organization(context: Context) -> Organization:
    return await context.db_session.get_one(
        Organization,
        context.actor.organization_id,
        with_for_update={"key_share": True},
        populate_existing=True,
    )


async def get_location(context: Context, location_id: UUID) -> Location:
    location = await context.get_record(Location, location_id)
    context.actor.check_location(location.id)
    return location


def check_location_active(location: Location) -> None:
    if location.archived:
        raise LocationArchivedError(location_id=location.id)


async def lock_active_location(context: Context, location_id: UUID) -> Location:
    """Refuse an archived location. The shared lock makes a concurrent archiving wait."""
    location = await get_location(context, location_id)
    await context.db_session.refresh(location, with_for_update={"read": True})
    check_location_active(location)
    return location


def create_member_actor(
    organization: RolePermissions, member: Member, auth_session_id: UUID | None = None
) -> Actor:
    role_overrides = organization.role_permission_overrides.get(member.role, {})
    return Actor(
        organization_id=member.organization_id,
        member_id=member.id,
        permissions=resolve_permissions(member.role, role_overrides, member.permission_overrides),
        location_ids=None if member.role is Role.OWNER else frozenset(member.location_ids),
        auth_session_id=auth_session_id,
    )
