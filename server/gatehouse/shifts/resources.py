from uuid import UUID

from sqlalchemy import update

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import check_version
from gatehouse.organizations.service import get_location
from gatehouse.shifts.models import Resource, Shift
from gatehouse.shifts.schemas import ResourceCreate, ResourceUpdate


def record_resource_event(context: Context, resource: Resource, action: AuditAction) -> None:
    record_audit_entry(context, action, resource.id, resource.location_id, name=resource.name)
    context.publish_change(Entity.RESOURCE, resource.id, resource.location_id)


async def create_resource(context: Context, request: ResourceCreate) -> Resource:
    await get_location(context, request.location_id)
    resource = context.add_record(Resource(**request.model_dump(), version=1))
    record_resource_event(context, resource, AuditAction.RESOURCE_CREATED)
    return resource


async def update_resource(context: Context, resource_id: UUID, request: ResourceUpdate) -> Resource:
    resource = await context.get_record(Resource, resource_id, lock=True)
    check_version(resource.version, request.version)
    for name, value in request.model_dump(exclude_none=True, exclude={"version"}).items():
        setattr(resource, name, value)
    resource.version += 1
    record_resource_event(context, resource, AuditAction.RESOURCE_UPDATED)
    return resource


async def delete_resource(context: Context, resource_id: UUID) -> None:
    resource = await context.get_record(Resource, resource_id, lock=True)
    await context.db_session.execute(
        update(Shift)
        .where(Shift.resource_id == resource.id)
        .values(resource_id=None, version=Shift.version + 1)
    )
    await context.db_session.delete(resource)
    record_resource_event(context, resource, AuditAction.RESOURCE_DELETED)
