"""Edits to activities and locations, which the generated slots follow."""

from uuid import UUID

from sqlalchemy import delete, exists, or_, select

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.catalog.models import Activity, TicketType
from gatehouse.catalog.schemas import ActivityUpdate
from gatehouse.catalog.service import check_activity_rules
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.database import Base
from gatehouse.core.updates import apply_update
from gatehouse.files.models import FileKind
from gatehouse.files.service import attach_file
from gatehouse.opening_hours.closures import lock_activities
from gatehouse.opening_hours.errors import AdmissionLockedError, TimezoneLockedError
from gatehouse.opening_hours.generation import auto_close_slots, regenerate_slots
from gatehouse.opening_hours.models import OpeningRule
from gatehouse.opening_hours.planning import get_keep_reason, summarize_plans
from gatehouse.opening_hours.schemas import UpdatedActivity
from gatehouse.organizations.models import Location
from gatehouse.organizations.service import lock_active_location
from gatehouse.scheduling.booking_rules import copy_booking_rules
from gatehouse.scheduling.models import Slot
from gatehouse.venues.schemas import LocationUpdate

SLOT_SOURCE_FIELDS = {"duration_min", "capacity", "archived"}


async def check_admission_editable(context: Context, activity_id: UUID) -> None:
    has_rules = exists().where(OpeningRule.activity_id == activity_id)
    has_slots = exists().where(Slot.activity_id == activity_id)
    if await context.db_session.scalar(select(has_rules | has_slots)):
        raise AdmissionLockedError(activity_id=activity_id)


async def update_activity(
    context: Context, activity_id: UUID, request: ActivityUpdate
) -> UpdatedActivity:
    if request.archived is False:
        # Archiving a location locks it before its activities.
        location_id = (await context.get_record(Activity, activity_id)).location_id
        await lock_active_location(context, location_id)
    activity = await context.get_record(Activity, activity_id, lock=True)
    if request.photo_file_id:
        await attach_file(context, request.photo_file_id, FileKind.IMAGE)
    previous_values = apply_update(activity, request)
    if "admission" in previous_values:
        await check_admission_editable(context, activity.id)
    check_activity_rules(activity)
    if previous_values.keys() & {"is_private", "min_party_size"}:
        await copy_booking_rules(context, activity)
    action = AuditAction.ACTIVITY_UPDATED
    if "archived" in previous_values and activity.archived:
        action = AuditAction.ACTIVITY_ARCHIVED
        await auto_close_slots(context, activity)
    affects_slots = not SLOT_SOURCE_FIELDS.isdisjoint(previous_values)
    plans = [await regenerate_slots(context, activity)] if affects_slots else []
    record_audit_entry(context, action, activity.id, activity.location_id)
    context.publish_change(Entity.ACTIVITY, activity.id, activity.location_id)
    ticket_types = await context.db_session.scalars(
        context.select_records(TicketType)
        .where(TicketType.activity_id == activity.id)
        .order_by(TicketType.id)
    )
    return UpdatedActivity.from_record(
        activity, ticket_types=ticket_types.all(), slot_changes=summarize_plans(plans)
    )


async def has_dated_records(context: Context, location_id: UUID) -> bool:
    """Searches every domain's tables, so that a new one is covered without being listed here."""
    conditions = [
        exists().where(table.c.location_id == location_id)
        for table in Base.metadata.tables.values()
        if table is not Slot.__table__
        and "location_id" in table.c
        and ("business_date" in table.c or "starts_at" in table.c)
    ]
    return bool(await context.db_session.scalar(select(or_(*conditions))))


async def apply_timezone_change(context: Context, location: Location) -> None:
    """Only untouched generated slots can follow: every other business date would become wrong."""
    activities = await lock_activities(context, location.id)
    if await has_dated_records(context, location.id):
        raise TimezoneLockedError(location_id=location.id)
    slots = await context.db_session.scalars(
        context.select_records(Slot)
        .where(Slot.location_id == location.id)
        .order_by(Slot.id)
        .with_for_update()
    )
    if any(slot.was_booked or not slot.is_generated or get_keep_reason(slot) for slot in slots):
        raise TimezoneLockedError(location_id=location.id)
    await context.db_session.execute(delete(Slot).where(Slot.location_id == location.id))
    for activity in activities:
        await regenerate_slots(context, activity)


async def update_location(context: Context, location_id: UUID, request: LocationUpdate) -> Location:
    location = await context.get_record(Location, location_id, lock=True)
    context.actor.check_location(location.id)
    if "timezone" in apply_update(location, request):
        await apply_timezone_change(context, location)
    record_audit_entry(context, AuditAction.LOCATION_UPDATED, location.id, location.id)
    context.publish_change(Entity.LOCATION, location.id, None)
    return location
