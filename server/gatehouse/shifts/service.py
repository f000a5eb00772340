"""Creates, edits and deletes shifts. Conflicts are reported by the schedule, never refused."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.catalog.models import Activity
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError, check_version
from gatehouse.core.permissions import Role
from gatehouse.organizations.models import Member
from gatehouse.organizations.service import get_location
from gatehouse.shifts.errors import MemberNotAtLocationError
from gatehouse.shifts.models import MAX_SHIFT_DURATION, Resource, Shift
from gatehouse.shifts.schemas import ShiftCreate, ShiftFields, ShiftUpdate


def match_assignable_members(location_id: UUID) -> ColumnElement[bool]:
    has_location = or_(Member.role == Role.OWNER, Member.location_ids.contains([location_id]))
    return and_(Member.active, has_location)


async def check_member_is_assignable(context: Context, member_id: UUID, location_id: UUID) -> None:
    member = await context.get_record(Member, member_id)
    if not member.works_at(location_id):
        raise MemberNotAtLocationError(member_id=member_id, location_id=location_id)


async def validate_shift(context: Context, location_id: UUID, request: ShiftFields) -> None:
    if not request.starts_at < request.ends_at <= request.starts_at + MAX_SHIFT_DURATION:
        raise InvalidFieldError(field="endsAt", message="must be within 25 hours after startsAt")
    if request.activity_id:
        activity = await context.get_record(Activity, request.activity_id)
        if activity.location_id != location_id:
            raise InvalidFieldError(field="activityId", message="belongs to another location")
    if request.resource_id:
        # The lock keeps the resource from being deleted before this transaction commits.
        resource = await context.get_record(Resource, request.resource_id, lock=True)
        if resource.location_id != location_id:
            raise InvalidFieldError(field="resourceId", message="belongs to another location")


def record_shift_event(context: Context, shift: Shift, action: AuditAction) -> None:
    """The audit subject is the member, whose name outlives a deleted shift."""
    record_audit_entry(
        context,
        action,
        shift.member_id,
        shift.location_id,
        starts_at=shift.starts_at,
        ends_at=shift.ends_at,
    )
    # Published to every location, because each schedule shows the member's shifts elsewhere.
    context.publish_change(Entity.SHIFT, shift.id, None)


async def create_shift(context: Context, request: ShiftCreate) -> Shift:
    await get_location(context, request.location_id)
    await check_member_is_assignable(context, request.member_id, request.location_id)
    await validate_shift(context, request.location_id, request)
    shift = context.add_record(Shift(**request.model_dump(), version=1))
    record_shift_event(context, shift, AuditAction.SHIFT_CREATED)
    return shift


async def update_shift(context: Context, shift_id: UUID, request: ShiftUpdate) -> Shift:
    location_id = (await context.get_record(Shift, shift_id)).location_id
    await validate_shift(context, location_id, request)
    shift = await context.get_record(Shift, shift_id, lock=True)
    check_version(shift.version, request.version)
    if request.member_id != shift.member_id:
        await check_member_is_assignable(context, request.member_id, location_id)
    for name, value in request.model_dump(exclude={"version"}).items():
        setattr(shift, name, value)
    shift.version += 1
    record_shift_event(context, shift, AuditAction.SHIFT_UPDATED)
    return shift


async def delete_shift(context: Context, shift_id: UUID) -> None:
    shift = await context.get_record(Shift, shift_id, lock=True)
    await context.db_session.delete(shift)
    record_shift_event(context, shift, AuditAction.SHIFT_DELETED)
