"""Reads members for the list and the detail."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select, true

from gatehouse.auth.models import AuthSession
from gatehouse.core.context import Context
from gatehouse.core.errors import NotFoundError
from gatehouse.core.permissions import Role
from gatehouse.organizations.models import Member
from gatehouse.organizations.service import create_member_actor, get_organization
from gatehouse.team.schemas import MemberResponse


def match_visible_members(context: Context) -> ColumnElement[bool]:
    """Owners, members who share a location with the actor, and members who have none."""
    if context.actor.location_ids is None:
        return true()
    return or_(
        Member.role == Role.OWNER,
        Member.location_ids.overlap(list(context.actor.location_ids)),
        func.cardinality(Member.location_ids) == 0,
    )


async def list_members(context: Context, *filters: ColumnElement[bool]) -> list[MemberResponse]:
    organization = await get_organization(context)
    count_devices = select(func.count()).where(
        AuthSession.member_id == Member.id, AuthSession.expires_at > context.now
    )
    rows = await context.db_session.execute(
        context.select_records(Member)
        .add_columns(count_devices.scalar_subquery())
        .where(match_visible_members(context), *filters)
        .order_by(Member.active.desc(), func.normalize_search_text(Member.display_name), Member.id)
    )
    responses = []
    for member, device_count in rows:
        actor = create_member_actor(organization, member)
        responses.append(
            MemberResponse.from_record(
                member,
                permissions=sorted(actor.permissions),
                override_count=len(member.permission_overrides),
                device_count=device_count,
                can_manage=context.actor.has_access_of(actor),
            )
        )
    return responses


async def get_member(context: Context, member_id: UUID) -> MemberResponse:
    members = await list_members(context, Member.id == member_id)
    if not members:
        raise NotFoundError(entity=Member.__name__, id=member_id)
    return members[0]
