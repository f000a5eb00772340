"""Binds a device to a till, and changes the member that it acts as."""

from uuid import UUID

from gatehouse.auth import sessions
from gatehouse.auth.errors import TillLockedError
from gatehouse.auth.pins import get_lockout_seconds, list_location_members, verify_pin
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.organizations.models import Member
from gatehouse.organizations.service import get_location
from gatehouse.tills.errors import TillStaffRequiredError
from gatehouse.tills.models import Till
from gatehouse.tills.schemas import TillStaff, TillStaffMember, TillUnlock


async def get_device_till(context: Context, till_id: UUID) -> Till:
    """Load a till that the device is bound to, or that its member may bind it to."""
    actor = context.actor
    if actor.is_locked and till_id != actor.till_id:
        raise TillLockedError(till_id=actor.till_id)
    till = await context.get_record(Till, till_id)
    if till.id != actor.till_id and actor.member_id not in till.member_ids:
        actor.check_permission(Permission.PAYMENT_TAKE)
    return till


async def set_current_member(context: Context, till: Till, member_id: UUID | None) -> None:
    till.current_member_id = member_id
    till.locked_at = None if member_id else context.now
    await sessions.bind_device(context, till.id, till.location_id, member_id)
    context.publish_change(Entity.TILL, till.id, till.location_id)


async def lock_till(context: Context, till_id: UUID) -> None:
    await set_current_member(context, await get_device_till(context, till_id), None)


async def unlock_till(context: Context, till_id: UUID, request: TillUnlock) -> None:
    till = await get_device_till(context, till_id)
    member = await context.get_record(Member, request.member_id)
    if member.id not in till.member_ids or not member.works_at(till.location_id):
        raise TillStaffRequiredError(member_id=member.id, till_id=till.id)
    await verify_pin(context, member, request.pin, workstation_id=till.id)
    await set_current_member(context, till, member.id)


async def leave_till(context: Context) -> bool:
    """Unbind the device. Returns True if that signed it out, because another member signed in."""
    if context.actor.is_delegated:
        await sessions.revoke_current_token(context)
        return True
    await sessions.bind_device(context, None, None, None)
    return False


async def get_till_staff(context: Context, till_id: UUID) -> TillStaff:
    till = await get_device_till(context, till_id)
    location = await get_location(context, till.location_id)
    members = await list_location_members(context, location.id)
    lockouts = await get_lockout_seconds(context, [till.id, *till.member_ids])
    return TillStaff(
        till_name=till.name,
        location_id=location.id,
        location_name=location.name,
        items=[
            TillStaffMember.from_record(
                member, lockout_seconds=max(lockouts.get(till.id, 0), lockouts.get(member.id, 0))
            )
            for member in members
            if member.id in till.member_ids
        ],
    )
