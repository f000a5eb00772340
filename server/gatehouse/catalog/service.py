from collections import defaultdict
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.catalog.models import Activity, Admission, TicketType
from gatehouse.catalog.schemas import (
    ActivityCreate,
    ActivityResponse,
    TicketTypeCreate,
    TicketTypeUpdate,
)
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.core.updates import apply_update
from gatehouse.files.models import FileKind
from gatehouse.files.service import attach_file
from gatehouse.organizations.service import get_location, lock_active_location


def check_activity_rules(activity: Activity) -> None:
    # At the till, an open ticket takes no slot, so neither rule could be enforced there.
    if activity.admission is Admission.OPEN and (activity.is_private or activity.uses_resources):
        raise InvalidFieldError(
            field="admission", message="must be timed for a private activity or one with resources"
        )
    if activity.is_private and activity.min_party_size > activity.capacity:
        raise InvalidFieldError(
            field="minPartySize", message=f"must not exceed capacity={activity.capacity}"
        )


async def create_activity(context: Context, request: ActivityCreate) -> Activity:
    location = await lock_active_location(context, request.location_id)
    if request.photo_file_id:
        await attach_file(context, request.photo_file_id, FileKind.IMAGE)
    activity = context.add_record(Activity(**request.model_dump()))
    check_activity_rules(activity)
    record_audit_entry(context, AuditAction.ACTIVITY_CREATED, activity.id, location.id)
    context.publish_change(Entity.ACTIVITY, activity.id, location.id)
    await context.db_session.flush()
    return activity


async def create_ticket_type(context: Context, request: TicketTypeCreate) -> TicketType:
    activity = await context.get_record(Activity, request.activity_id)
    ticket_type = context.add_record(
        TicketType(**request.model_dump(), location_id=activity.location_id)
    )
    record_audit_entry(
        context,
        AuditAction.TICKET_TYPE_CREATED,
        ticket_type.id,
        activity.location_id,
        price_cents=ticket_type.price_cents,
    )
    context.publish_change(Entity.ACTIVITY, activity.id, activity.location_id)
    await context.db_session.flush()
    return ticket_type


async def update_ticket_type(
    context: Context, ticket_type_id: UUID, request: TicketTypeUpdate
) -> TicketType:
    ticket_type = await context.get_record(TicketType, ticket_type_id, lock=True)
    previous_values = apply_update(ticket_type, request)
    if "price_cents" in previous_values:
        record_audit_entry(
            context,
            AuditAction.TICKET_TYPE_PRICE_CHANGED,
            ticket_type.id,
            ticket_type.location_id,
            previous_price_cents=previous_values.pop("price_cents"),
            price_cents=ticket_type.price_cents,
        )
    if previous_values:
        is_archived = "archived" in previous_values and ticket_type.archived
        action = (
            AuditAction.TICKET_TYPE_ARCHIVED if is_archived else AuditAction.TICKET_TYPE_UPDATED
        )
        record_audit_entry(context, action, ticket_type.id, ticket_type.location_id)
    context.publish_change(Entity.ACTIVITY, ticket_type.activity_id, ticket_type.location_id)
    return ticket_type


async def list_activities(context: Context, location_id: UUID) -> list[ActivityResponse]:
    await get_location(context, location_id)
    ticket_types_by_activity: defaultdict[UUID, list[TicketType]] = defaultdict(list)
    for ticket_type in await context.db_session.scalars(
        context.select_records(TicketType)
        .where(TicketType.location_id == location_id)
        .order_by(TicketType.id)
    ):
        ticket_types_by_activity[ticket_type.activity_id].append(ticket_type)
    activities = await context.db_session.scalars(
        context.select_records(Activity)
        .where(Activity.location_id == location_id)
        .order_by(Activity.id)
    )
    return [
        ActivityResponse.from_record(activity, ticket_types=ticket_types_by_activity[activity.id])
        for activity in activities
    ]
