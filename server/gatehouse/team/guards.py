"""The rules that keep team changes from escalating privileges."""

from gatehouse.core.context import Actor, Context
from gatehouse.organizations.models import Member, Organization
from gatehouse.organizations.service import create_member_actor, get_organization
from gatehouse.team.errors import OwnerRequiredError


def check_can_grant(grantor: Actor, grantee: Actor) -> None:
    """Nobody grants a permission or a location that they lack."""
    for permission in sorted(grantee.permissions):
        grantor.check_permission(permission)
    if grantee.location_ids is None and grantor.location_ids is not None:
        raise OwnerRequiredError()
    for location_id in sorted(grantee.location_ids or ()):
        grantor.check_location(location_id)


def can_grant(grantor: Actor, grantee: Actor) -> bool:
    """Whether `check_can_grant` passes."""
    has_locations = grantor.location_ids is None or (
        grantee.location_ids is not None and grantee.location_ids <= grantor.location_ids
    )
    return has_locations and grantee.permissions <= grantor.permissions


async def check_can_manage(context: Context, member: Member) -> None:
    check_can_grant(context.actor, create_member_actor(await get_organization(context), member))


async def lock_organization(context: Context) -> Organization:
    """Serialize team changes, so that two owners cannot remove each other simultaneously."""
    return await context.db_session.get_one(
        Organization,
        context.actor.organization_id,
        with_for_update={"key_share": True},
        populate_existing=True,
    )
