from datetime import UTC, timedelta
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.catalog.models import Activity
from gatehouse.core.changes import Entity
from gatehouse.core.clock import to_business_date
from gatehouse.core.context import Context
from gatehouse.core.errors import check_version
from gatehouse.core.permissions import Permission
from gatehouse.organizations.service import get_location
from gatehouse.scheduling.errors import CapacityBelowBookedError, SlotClosedError, SlotExistsError
from gatehouse.scheduling.models import Slot, SlotStatus
from gatehouse.scheduling.schemas import SlotCreate, SlotUpdate


async def create_slot(context: Context, request: SlotCreate) -> Slot:
    activity = await context.get_record(Activity, request.activity_id)
    location = await get_location(context, activity.location_id)
    starts_at = request.starts_at.astimezone(UTC)
    slot = context.add_record(
        Slot(
            location_id=location.id,
            activity_id=activity.id,
            starts_at=starts_at,
            ends_at=starts_at + timedelta(minutes=activity.duration_min),
            business_date=to_business_date(starts_at, location.timezone),
            capacity=activity.capacity if request.capacity is None else request.capacity,
        )
    )
    try:
        await context.db_session.flush()
    except IntegrityError as error:
        raise SlotExistsError(activity_id=request.activity_id, starts_at=starts_at) from error
    record_audit_entry(context, AuditAction.SLOT_CREATED, slot.id, location.id)
    context.publish_change(Entity.SLOT, slot.id, location.id)
    return slot


async def update_slot(context: Context, slot_id: UUID, request: SlotUpdate) -> None:
    if request.status is not None:
        context.actor.check_permission(Permission.SLOT_CLOSE)
    if request.capacity is not None:
        context.actor.check_permission(Permission.SLOT_MANAGE)
    slot = await context.get_record(Slot, slot_id, lock=True)
    check_version(slot.version, request.version)
    if slot.status is SlotStatus.CANCELLED:
        raise SlotClosedError(slot_id=slot.id)

    if request.capacity is not None and request.capacity != slot.capacity:
        set_capacity(context, slot, request.capacity)
    if request.status is not None and SlotStatus(request.status) is not slot.status:
        set_status(context, slot, SlotStatus(request.status))
    slot.version += 1
    context.publish_change(Entity.SLOT, slot.id, slot.location_id)


def set_capacity(context: Context, slot: Slot, capacity: int) -> None:
    if capacity < slot.booked_count:
        raise CapacityBelowBookedError(capacity=capacity, booked_count=slot.booked_count)
    record_audit_entry(
        context,
        AuditAction.SLOT_CAPACITY_CHANGED,
        slot.id,
        slot.location_id,
        previous_capacity=slot.capacity,
        capacity=capacity,
    )
    slot.capacity = capacity


def set_status(context: Context, slot: Slot, status: SlotStatus) -> None:
    action = AuditAction.SLOT_OPENED if status is SlotStatus.OPEN else AuditAction.SLOT_CLOSED
    record_audit_entry(context, action, slot.id, slot.location_id)
    slot.status = status
