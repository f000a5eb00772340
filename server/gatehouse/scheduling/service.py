from datetime import UTC, timedelta
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.catalog.models import Activity, Admission
from gatehouse.core.changes import Entity
from gatehouse.core.clock import to_business_date
from gatehouse.core.context import Context
from gatehouse.core.errors import check_version
from gatehouse.core.permissions import Permission
from gatehouse.organizations.service import get_location
from gatehouse.scheduling.booking_rules import get_booking_rules
from gatehouse.scheduling.errors import (
    ActivityArchivedError,
    CapacityBelowBookedError,
    SlotClosedError,
    SlotExistsError,
    SlotNotRemovableError,
)
from gatehouse.scheduling.models import Slot, SlotStatus
from gatehouse.scheduling.schemas import SlotCreate, SlotUpdate


def check_activity_active(activity: Activity) -> None:
    if activity.archived:
        raise ActivityArchivedError(activity_id=activity.id)


async def create_slot(context: Context, request: SlotCreate) -> Slot:
    """Add a one-off slot, which opening rules never change."""
    # The lock serializes this with slot generation.
    activity = await context.get_record(Activity, request.activity_id, lock=True)
    check_activity_active(activity)
    location = await get_location(context, activity.location_id)
    starts_at = request.starts_at.astimezone(UTC)
    business_date = to_business_date(starts_at, location.timezone)
    is_duplicate = (
        Slot.business_date == business_date
        if activity.admission is Admission.OPEN
        else Slot.starts_at == starts_at
    )
    slot = await context.db_session.scalar(
        context.select_records(Slot).where(Slot.activity_id == activity.id, is_duplicate).limit(1)
    )
    if slot is None:
        slot = context.add_record(Slot(location_id=location.id, activity_id=activity.id))
    elif slot.status is SlotStatus.CANCELLED:
        slot.status = SlotStatus.OPEN
        slot.cancellation_reason = None
        slot.is_generated = False
        slot.version += 1
    else:
        raise SlotExistsError(activity_id=activity.id, starts_at=slot.starts_at)
    slot.starts_at = starts_at
    slot.ends_at = starts_at + timedelta(minutes=request.duration_min or activity.duration_min)
    slot.business_date = business_date
    slot.capacity = activity.capacity if request.capacity is None else request.capacity
    # A cancelled slot can still hold the reservations that its cancellation left unchanged.
    if slot.booked_count and slot.capacity < slot.booked_count:
        raise CapacityBelowBookedError(capacity=slot.capacity, booked_count=slot.booked_count)
    for name, value in get_booking_rules(activity).items():
        setattr(slot, name, value)
    await context.db_session.flush()
    record_audit_entry(context, AuditAction.SLOT_CREATED, slot.id, location.id)
    context.publish_change(Entity.SLOT, slot.id, location.id)
    return slot


def soft_delete_slot(slot: Slot) -> None:
    """Keep the row, to which cancelled reservations still refer."""
    slot.status = SlotStatus.CANCELLED
    # Like a deleted slot, it must not keep an opening rule from using its start time.
    slot.is_generated = True
    slot.has_manual_capacity = False
    slot.is_auto_closed = False
    slot.version += 1


async def remove_slot(context: Context, slot_id: UUID) -> None:
    slot = await context.get_record(Slot, slot_id, lock=True)
    if slot.booked_count > 0 or slot.is_generated:
        raise SlotNotRemovableError(slot_id=slot.id)
    if slot.was_booked:
        soft_delete_slot(slot)
    else:
        await context.db_session.delete(slot)
    record_audit_entry(
        context, AuditAction.SLOT_REMOVED, slot.id, slot.location_id, starts_at=slot.starts_at
    )
    context.publish_change(Entity.SLOT, slot.id, slot.location_id)


async def update_slot(context: Context, slot_id: UUID, request: SlotUpdate) -> None:
    if request.status is not None:
        context.actor.check_permission(Permission.SLOT_CLOSE)
    if request.capacity is not None:
        context.actor.check_permission(Permission.SLOT_MANAGE)
    slot = await context.get_record(Slot, slot_id, lock=True)
    check_version(slot.version, request.version)
    if slot.status is SlotStatus.CANCELLED:
        raise SlotClosedError(slot_id=slot.id)
    if request.status == "open":
        check_activity_active(await context.get_record(Activity, slot.activity_id))

    if request.capacity is not None and request.capacity != slot.capacity:
        set_slot_capacity(context, slot, request.capacity)
    if request.status is not None and SlotStatus(request.status) is not slot.status:
        set_slot_status(context, slot, SlotStatus(request.status))
    slot.version += 1
    context.publish_change(Entity.SLOT, slot.id, slot.location_id)


def set_slot_capacity(context: Context, slot: Slot, capacity: int) -> None:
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
    slot.has_manual_capacity = True


def set_slot_status(context: Context, slot: Slot, status: SlotStatus) -> None:
    action = AuditAction.SLOT_OPENED if status is SlotStatus.OPEN else AuditAction.SLOT_CLOSED
    record_audit_entry(context, action, slot.id, slot.location_id)
    slot.status = status
    slot.is_auto_closed = False
