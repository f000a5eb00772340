from sqlalchemy.exc import IntegrityError

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.changes import Entity
from gatehouse.core.context import Actor, Context
from gatehouse.organizations.models import Member
from gatehouse.organizations.service import create_member_actor, get_location, get_organization
from gatehouse.team.errors import MemberEmailTakenError, OwnerRequiredError
from gatehouse.team.schemas import MemberCreate


def check_can_grant(grantor: Actor, grantee: Actor) -> None:
    """Nobody grants a permission that they lack, or access to every location."""
    for permission in sorted(grantee.permissions):
        grantor.check_permission(permission)
    if grantee.location_ids is None and grantor.location_ids is not None:
        raise OwnerRequiredError()


async def create_member(context: Context, request: MemberCreate) -> Member:
    location_ids = sorted(set(request.location_ids))
    for location_id in location_ids:
        await get_location(context, location_id)
    member = Member(
        display_name=request.display_name,
        email=request.email,
        role=request.role,
        location_ids=location_ids,
        permission_overrides={},
    )
    check_can_grant(context.actor, create_member_actor(await get_organization(context), member))
    context.add_record(member)
    try:
        await context.db_session.flush()
    except IntegrityError as error:
        raise MemberEmailTakenError() from error
    record_audit_entry(context, AuditAction.MEMBER_CREATED, member.id, None, role=member.role)
    context.publish_change(Entity.ACCESS, member.id, None)
    return member
