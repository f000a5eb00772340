from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.schemas import Language
from gatehouse.core.updates import apply_update
from gatehouse.files.models import FileKind
from gatehouse.files.service import attach_file
from gatehouse.organizations.models import Location, Member, Organization
from gatehouse.organizations.service import lock_organization
from gatehouse.venues.schemas import LocationCreate, OrganizationUpdate


async def create_location(context: Context, request: LocationCreate) -> Location:
    location = context.add_record(Location(**request.model_dump()))
    record_audit_entry(context, AuditAction.LOCATION_CREATED, location.id, location.id)
    context.publish_change(Entity.LOCATION, location.id, None)
    await context.db_session.flush()
    return location


async def list_locations(context: Context, *, include_archived: bool = True) -> list[Location]:
    statement = context.select_records(Location).order_by(Location.id)
    if not include_archived:
        statement = statement.where(~Location.archived)
    locations = await context.db_session.scalars(statement)
    return [location for location in locations if context.actor.has_location(location.id)]


async def update_organization(context: Context, request: OrganizationUpdate) -> Organization:
    organization = await lock_organization(context)
    if request.logo_file_id:
        await attach_file(context, request.logo_file_id, FileKind.IMAGE)
    previous_values = apply_update(organization, request)
    if previous_values.keys() & {"iban", "bic"}:
        record_audit_entry(context, AuditAction.ORGANIZATION_BANK_CHANGED, organization.id, None)
    if previous_values.keys() - {"iban", "bic"}:
        record_audit_entry(context, AuditAction.ORGANIZATION_UPDATED, organization.id, None)
    context.publish_change(Entity.ORGANIZATION, organization.id, None)
    return organization


async def set_member_language(context: Context, language: Language) -> None:
    member = await context.db_session.get_one(Member, context.actor.member_id)
    member.language = language
