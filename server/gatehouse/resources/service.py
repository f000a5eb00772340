from uuid import UUID

from sqlalchemy import select, update

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.catalog.models import Activity, ResourceUse
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.updates import apply_update
from gatehouse.organizations.service import get_location
from gatehouse.resources.errors import ResourceInUseError
from gatehouse.resources.guards import guard_bookings, lock_resource
from gatehouse.resources.schemas import ResourceCreate, ResourceUpdate
from gatehouse.shifts.models import Resource, Shift


def record_resource_event(context: Context, resource: Resource, action: AuditAction) -> None:
    record_audit_entry(context, action, resource.id, resource.location_id, name=resource.name)
    context.publish_change(Entity.RESOURCE, resource.id, resource.location_id)


async def create_resource(context: Context, request: ResourceCreate) -> Resource:
    await get_location(context, request.location_id)
    resource = context.add_record(Resource(**request.model_dump(), version=1))
    record_resource_event(context, resource, AuditAction.RESOURCE_CREATED)
    return resource


async def update_resource(context: Context, resource_id: UUID, request: ResourceUpdate) -> Resource:
    resource = await lock_resource(context, resource_id)
    async with guard_bookings(context, resource, allow_conflicts=request.allow_conflicts):
        apply_update(resource, request, exclude={"allow_conflicts"})
    record_resource_event(context, resource, AuditAction.RESOURCE_UPDATED)
    return resource


async def delete_resource(context: Context, resource_id: UUID) -> None:
    resource = await lock_resource(context, resource_id)
    activity_name = await context.db_session.scalar(
        select(Activity.name)
        .join(ResourceUse, ResourceUse.activity_id == Activity.id)
        .where(ResourceUse.resource_id == resource.id)
        .order_by(Activity.id)
        .limit(1)
    )
    if activity_name is not None:
        raise ResourceInUseError(resource_id=resource.id, activity_name=activity_name)
    await context.db_session.execute(
        update(Shift)
        .where(Shift.resource_id == resource.id)
        .values(resource_id=None, version=Shift.version + 1)
    )
    await context.db_session.delete(resource)
    record_resource_event(context, resource, AuditAction.RESOURCE_DELETED)
