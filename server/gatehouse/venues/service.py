from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.organizations.models import Location
from gatehouse.venues.schemas import LocationCreate


async def create_location(context: Context, request: LocationCreate) -> Location:
    location = context.add_record(Location(**request.model_dump()))
    record_audit_entry(context, AuditAction.LOCATION_CREATED, location.id, location.id)
    context.publish_change(Entity.LOCATION, location.id, None)
    await context.db_session.flush()
    return location


async def list_locations(context: Context) -> list[Location]:
    locations = await context.db_session.scalars(
        context.select_records(Location).order_by(Location.id)
    )
    return [location for location in locations if context.actor.has_location(location.id)]
