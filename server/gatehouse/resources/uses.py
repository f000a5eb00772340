"""Sets which resources an activity uses. Locks the activity, then resources, then slots."""

from uuid import UUID

from sqlalchemy import exists, select

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.catalog.models import Activity, ResourceUse
from gatehouse.catalog.service import check_activity_rules
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.core.updates import apply_update
from gatehouse.resources.errors import ResourceUseExistsError
from gatehouse.resources.guards import guard_bookings, lock_resource
from gatehouse.resources.schemas import ResourceUseCreate, ResourceUseUpdate
from gatehouse.scheduling.booking_rules import copy_booking_rules
from gatehouse.shifts.models import Resource


def record_use_event(
    context: Context, use: ResourceUse, resource: Resource, action: AuditAction
) -> None:
    record_audit_entry(context, action, use.activity_id, use.location_id, resource=resource.name)
    context.publish_change(Entity.RESOURCE, resource.id, resource.location_id)


async def update_uses_resources(context: Context, activity: Activity) -> None:
    await context.db_session.flush()
    has_use = select(exists().where(ResourceUse.activity_id == activity.id))
    uses_resources = bool(await context.db_session.scalar(has_use))
    if uses_resources != activity.uses_resources:
        activity.uses_resources = uses_resources
        check_activity_rules(activity)
        await copy_booking_rules(context, activity)


async def create_use(context: Context, request: ResourceUseCreate) -> ResourceUse:
    activity = await context.get_record(Activity, request.activity_id, lock=True)
    resource = await lock_resource(context, request.resource_id)
    if resource.location_id != activity.location_id:
        raise InvalidFieldError(field="resourceId", message="belongs to another location")
    is_duplicate = exists().where(
        ResourceUse.activity_id == activity.id, ResourceUse.resource_id == resource.id
    )
    if await context.db_session.scalar(select(is_duplicate)):
        raise ResourceUseExistsError(activity_id=activity.id, resource_id=resource.id)
    async with guard_bookings(context, resource, allow_conflicts=request.allow_conflicts):
        values = request.model_dump(exclude={"allow_conflicts"})
        use = context.add_record(ResourceUse(**values, location_id=activity.location_id, version=1))
        # Waits for the bookings in progress, so that the guard counts them.
        await update_uses_resources(context, activity)
    record_use_event(context, use, resource, AuditAction.ACTIVITY_RESOURCE_ADDED)
    return use


async def update_use(context: Context, use_id: UUID, request: ResourceUseUpdate) -> ResourceUse:
    use = await context.get_record(ResourceUse, use_id, lock=True)
    resource = await lock_resource(context, use.resource_id)
    async with guard_bookings(context, resource, allow_conflicts=request.allow_conflicts):
        apply_update(use, request, exclude={"allow_conflicts"})
    record_use_event(context, use, resource, AuditAction.ACTIVITY_RESOURCE_CHANGED)
    return use


async def delete_use(context: Context, use_id: UUID) -> None:
    use = await context.get_record(ResourceUse, use_id, lock=True)
    activity = await context.get_record(Activity, use.activity_id, lock=True)
    resource = await lock_resource(context, use.resource_id)
    await context.db_session.delete(use)
    await update_uses_resources(context, activity)
    record_use_event(context, use, resource, AuditAction.ACTIVITY_RESOURCE_REMOVED)
