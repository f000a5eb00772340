"""Adds, edits, deactivates and signs out members."""

from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.auth.models import AuthSession
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError, check_version
from gatehouse.core.permissions import Role
from gatehouse.organizations.models import Member
from gatehouse.organizations.service import get_location, lock_organization
from gatehouse.team.errors import LastOwnerError, MemberEmailTakenError
from gatehouse.team.guards import check_can_manage
from gatehouse.team.invitations import schedule_invitation
from gatehouse.team.schemas import MemberCreate, MemberUpdate


def record_member_event(
    context: Context, member: Member, action: AuditAction, **details: object
) -> None:
    record_audit_entry(context, action, member.id, None, **details)
    context.publish_change(Entity.ACCESS, member.id, None)


async def validate_location_ids(context: Context, location_ids: list[UUID]) -> list[UUID]:
    return [(await get_location(context, id_)).id for id_ in sorted(set(location_ids))]


async def flush_member_email(context: Context) -> None:
    try:
        await context.db_session.flush()
    except IntegrityError as error:
        raise MemberEmailTakenError() from error


async def revoke_member_tokens(context: Context, member: Member) -> None:
    """Also lock the tills that the member unlocked on someone else's device."""
    await context.db_session.execute(delete(AuthSession).where(AuthSession.member_id == member.id))
    await context.db_session.execute(
        update(AuthSession)
        .where(AuthSession.acting_member_id == member.id)
        .values(acting_member_id=None)
    )


async def check_has_other_owner(context: Context, member: Member) -> None:
    """The caller holds `lock_organization`."""
    other_owners = context.select_records(Member).where(
        Member.role == Role.OWNER, Member.active, Member.id != member.id
    )
    if await context.db_session.scalar(other_owners.limit(1)) is None:
        raise LastOwnerError(member_id=member.id)


async def lock_managed_member(context: Context, member_id: UUID) -> Member:
    # Serializes team changes, so that two owners cannot remove each other simultaneously.
    await lock_organization(context)
    member = await context.get_record(Member, member_id, lock=True)
    await check_can_manage(context, member)
    return member


async def create_member(context: Context, request: MemberCreate) -> Member:
    member = Member(
        display_name=request.display_name,
        email=request.email,
        role=request.role,
        location_ids=await validate_location_ids(context, request.location_ids),
        permission_overrides={},
    )
    await check_can_manage(context, member)
    context.add_record(member)
    await flush_member_email(context)
    record_member_event(context, member, AuditAction.MEMBER_CREATED, role=member.role)
    schedule_invitation(context, member)
    return member


async def change_email(context: Context, member: Member, email: str) -> None:
    # The change signs the member out, so a mistyped address could lock the last owner out.
    if member.id == context.actor.member_id:
        raise InvalidFieldError(field="email", message="must be changed by another member")
    member.email = email
    await flush_member_email(context)
    await revoke_member_tokens(context, member)
    record_member_event(context, member, AuditAction.MEMBER_EMAIL_CHANGED)
    schedule_invitation(context, member)


async def change_role(context: Context, member: Member, role: Role) -> None:
    if member.role is Role.OWNER:
        await check_has_other_owner(context, member)
    record_member_event(
        context, member, AuditAction.MEMBER_ROLE_CHANGED, previous_role=member.role, role=role
    )
    member.role = role
    member.permission_overrides = {}


async def deactivate_member(context: Context, member: Member) -> None:
    if member.role is Role.OWNER:
        await check_has_other_owner(context, member)
    member.active = False
    await revoke_member_tokens(context, member)
    record_member_event(context, member, AuditAction.MEMBER_DEACTIVATED)


async def update_member(context: Context, member_id: UUID, request: MemberUpdate) -> None:
    member = await lock_managed_member(context, member_id)
    check_version(member.version, request.version)
    if request.display_name and request.display_name != member.display_name:
        member.display_name = request.display_name
        record_member_event(context, member, AuditAction.MEMBER_RENAMED)
    if request.email and request.email != member.email:
        await change_email(context, member, request.email)
    if request.role and request.role is not member.role:
        await change_role(context, member, request.role)
    if request.location_ids is not None and set(request.location_ids) != set(member.location_ids):
        member.location_ids = await validate_location_ids(context, request.location_ids)
        record_member_event(context, member, AuditAction.MEMBER_LOCATIONS_CHANGED)
    if request.active is False and member.active:
        await deactivate_member(context, member)
    if request.active and not member.active:
        member.active = True
        record_member_event(context, member, AuditAction.MEMBER_REACTIVATED)
    # Again, because the new role may hold more than the actor does.
    await check_can_manage(context, member)
    member.version += 1
    context.publish_change(Entity.ACCESS, member.id, None)


async def sign_out_member(context: Context, member_id: UUID) -> None:
    member = await lock_managed_member(context, member_id)
    await revoke_member_tokens(context, member)
    record_member_event(context, member, AuditAction.MEMBER_SIGNED_OUT)
