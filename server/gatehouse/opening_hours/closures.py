"""Closure days, which remove slots, and status changes over a date range, which keep them."""

from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.catalog.models import Activity
from gatehouse.core.changes import Entity
from gatehouse.core.clock import to_business_date
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError, NotFoundError
from gatehouse.opening_hours.generation import auto_close_slots, load_timetable, synchronize_slots
from gatehouse.opening_hours.models import Closure
from gatehouse.opening_hours.planning import summarize_plans
from gatehouse.opening_hours.schemas import (
    ClosureCreate,
    LocationDateRange,
    SavedClosure,
    SlotChanges,
    SlotRangeResult,
    SlotRangeStatus,
)
from gatehouse.opening_hours.timetable import ONE_DAY
from gatehouse.organizations.service import get_location
from gatehouse.scheduling.models import Slot, SlotStatus


async def lock_activities(
    context: Context, location_id: UUID, activity_id: UUID | None = None
) -> list[Activity]:
    """Lock one activity of the location, or all of them."""
    await get_location(context, location_id)
    statement = context.select_records(Activity).where(Activity.location_id == location_id)
    if activity_id:
        statement = statement.where(Activity.id == activity_id)
    activities = list(
        await context.db_session.scalars(
            statement.order_by(Activity.id).with_for_update(key_share=True)
        )
    )
    if activity_id and not activities:
        raise NotFoundError(entity=Activity.__name__, id=activity_id)
    return activities


async def check_date_range(context: Context, request: LocationDateRange) -> None:
    location = await get_location(context, request.location_id)
    if request.end_date < max(request.start_date, to_business_date(context.now, location.timezone)):
        raise InvalidFieldError(field="endDate", message="is before startDate or in the past")


async def list_closures(context: Context, location_id: UUID) -> list[Closure]:
    location = await get_location(context, location_id)
    closures = await context.db_session.scalars(
        context.select_records(Closure)
        .where(
            Closure.location_id == location.id,
            Closure.end_date >= to_business_date(context.now, location.timezone),
        )
        .order_by(Closure.start_date, Closure.id)
    )
    return list(closures)


async def apply_closure_change(
    context: Context, closure: Closure, activities: list[Activity], action: AuditAction
) -> SlotChanges:
    record_audit_entry(
        context,
        action,
        closure.location_id,
        closure.location_id,
        activity_id=closure.activity_id,
        start_date=closure.start_date,
        end_date=closure.end_date,
    )
    context.publish_change(Entity.ACTIVITY, closure.id, closure.location_id)
    # The last closed day's rule can run past midnight.
    end_date = closure.end_date + ONE_DAY
    return summarize_plans(
        [
            await synchronize_slots(context, activity, closure.start_date, end_date)
            for activity in activities
        ]
    )


async def create_closure(context: Context, request: ClosureCreate) -> SavedClosure:
    await check_date_range(context, request)
    activities = await lock_activities(context, request.location_id, request.activity_id)
    closure = context.add_record(Closure(**request.model_dump()))
    for activity in activities:
        await auto_close_slots(context, activity, closure.start_date, closure.end_date)
    slot_changes = await apply_closure_change(
        context, closure, activities, AuditAction.LOCATION_CLOSURE_ADDED
    )
    return SavedClosure.from_record(closure, slot_changes=slot_changes)


async def delete_closure(context: Context, closure_id: UUID) -> SlotChanges:
    closure = await context.get_record(Closure, closure_id, lock=True)
    activities = await lock_activities(context, closure.location_id, closure.activity_id)
    await context.db_session.delete(closure)
    return await apply_closure_change(
        context, closure, activities, AuditAction.LOCATION_CLOSURE_REMOVED
    )


async def set_range_status(context: Context, request: SlotRangeStatus) -> SlotRangeResult:
    """Closure days and archived activities stay closed."""
    await check_date_range(context, request)
    activities = await lock_activities(context, request.location_id, request.activity_id)
    timetables = {activity.id: await load_timetable(context, activity) for activity in activities}
    status = SlotStatus(request.status)
    is_closing = status is SlotStatus.CLOSED
    candidates = await context.db_session.scalars(
        context.select_records(Slot)
        .where(
            Slot.location_id == request.location_id,
            Slot.business_date.between(request.start_date, request.end_date),
            Slot.activity_id.in_(timetables),
            Slot.ends_at > context.now,
            Slot.status == (SlotStatus.OPEN if is_closing else SlotStatus.CLOSED),
        )
        .order_by(Slot.id)
        .with_for_update(key_share=True)
    )
    slots = [
        slot
        for slot in candidates
        if is_closing or not timetables[slot.activity_id].is_closed(slot.business_date)
    ]
    for slot in slots:
        slot.status = status
        slot.version += 1
        context.publish_change(Entity.ACTIVITY, slot.activity_id, slot.location_id)
    record_audit_entry(
        context,
        AuditAction.LOCATION_SLOTS_CLOSED if is_closing else AuditAction.LOCATION_SLOTS_OPENED,
        request.location_id,
        request.location_id,
        slot_count=len(slots),
        **request.model_dump(include={"activity_id", "start_date", "end_date"}),
    )
    booked_count = sum(slot.booked_count for slot in slots)
    return SlotRangeResult(slot_count=len(slots), booked_count=booked_count)
