"""The rules that keep team changes from escalating privileges."""

from gatehouse.core.context import Actor, Context
from gatehouse.organizations.models import Member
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


async def check_can_manage(context: Context, member: Member) -> None:
    check_can_grant(context.actor, create_member_actor(await get_organization(context), member))
