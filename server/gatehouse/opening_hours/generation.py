"""Synchronizes the stored slots with the timetable. The activity's row lock serializes this."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Date, DateTime, Uuid, any_, delete, func, insert, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

from gatehouse.catalog.models import Activity
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context, Transaction
from gatehouse.core.database import generate_id
from gatehouse.opening_hours.models import Closure, OpeningRule
from gatehouse.opening_hours.planning import SlotPlan, plan_slots
from gatehouse.opening_hours.timetable import Occurrence, Timetable
from gatehouse.organizations.service import get_location
from gatehouse.scheduling.booking_rules import get_booking_rules
from gatehouse.scheduling.models import Slot, SlotStatus
from gatehouse.scheduling.service import soft_delete_slot

# Counted from the UTC date, so that every time zone has at least 365 days.
HORIZON = timedelta(days=366)
EXTENSION_BATCH_SIZE = 100


def get_horizon_date(now: datetime) -> date:
    return now.date() + HORIZON


async def list_rules(context: Context, activity_id: UUID) -> list[OpeningRule]:
    rules = await context.db_session.scalars(
        context.select_records(OpeningRule)
        .where(OpeningRule.activity_id == activity_id)
        .order_by(OpeningRule.is_season, OpeningRule.start_date, OpeningRule.id)
    )
    return list(rules)


async def load_timetable(context: Context, activity: Activity) -> Timetable:
    location = await get_location(context, activity.location_id)
    closures = await context.db_session.scalars(
        context.select_records(Closure).where(
            Closure.location_id == location.id,
            Closure.end_date >= context.now.date() - timedelta(days=2),
            or_(Closure.activity_id.is_(None), Closure.activity_id == activity.id),
        )
    )
    rules = await list_rules(context, activity.id)
    return Timetable(activity, ZoneInfo(location.timezone), rules, closures.all())


async def compute_plan(
    context: Context,
    timetable: Timetable,
    start_date: date = date.min,
    end_date: date = date.max,
    *,
    lock: bool,
) -> SlotPlan:
    start_date = max(start_date, context.now.astimezone(timetable.zone).date())
    statement = context.select_records(Slot).where(
        Slot.location_id == timetable.activity.location_id,
        Slot.activity_id == timetable.activity.id,
        Slot.business_date.between(start_date, end_date),
    )
    if lock:
        # A concurrent booking either commits first, and is seen, or finds the slot changed.
        statement = statement.order_by(Slot.id).with_for_update(key_share=True)
    slots = await context.db_session.scalars(statement.execution_options(populate_existing=True))
    end_date = min(end_date, get_horizon_date(context.now))
    return plan_slots(timetable, slots.all(), start_date, end_date, context.now)


async def insert_slots(
    context: Context, activity: Activity, occurrences: Sequence[Occurrence]
) -> None:
    """One statement with four array parameters, whatever the number of rows."""
    starts, ends, business_dates = map(list, zip(*occurrences, strict=True))
    instant_array = ARRAY(DateTime(timezone=True))
    columns = {
        Slot.id: func.unnest(literal([generate_id() for _ in occurrences], ARRAY(Uuid))),
        Slot.starts_at: func.unnest(literal(starts, instant_array)),
        Slot.ends_at: func.unnest(literal(ends, instant_array)),
        Slot.business_date: func.unnest(literal(business_dates, ARRAY(Date))),
        Slot.organization_id: literal(activity.organization_id),
        Slot.location_id: literal(activity.location_id),
        Slot.activity_id: literal(activity.id),
        Slot.capacity: literal(activity.capacity),
        Slot.is_generated: literal(True),
        **{
            getattr(Slot, name): literal(rule) for name, rule in get_booking_rules(activity).items()
        },
    }
    await context.db_session.execute(
        insert(Slot).from_select(list(columns), select(*columns.values()))
    )


async def apply_plan(context: Context, plan: SlotPlan) -> None:
    for slot, values in plan.updates:
        for name, value in values.items():
            setattr(slot, name, value)
        slot.version += 1
    for slot in plan.removals:
        if slot.was_booked:
            soft_delete_slot(slot)
    if slot_ids := [slot.id for slot in plan.removals if not slot.was_booked]:
        await context.db_session.execute(
            delete(Slot)
            .where(Slot.id == any_(literal(slot_ids, ARRAY(Uuid))))
            .execution_options(synchronize_session=False)
        )
    if plan.additions:
        await insert_slots(context, plan.activity, plan.additions)


async def synchronize_slots(
    context: Context, activity: Activity, start_date: date = date.min, end_date: date = date.max
) -> SlotPlan:
    """Apply the timetable to the inclusive range. The caller has locked `activity`."""
    timetable = await load_timetable(context, activity)
    plan = await compute_plan(context, timetable, start_date, end_date, lock=True)
    await apply_plan(context, plan)
    context.publish_change(Entity.ACTIVITY, activity.id, activity.location_id)
    return plan


async def regenerate_slots(context: Context, activity: Activity) -> SlotPlan:
    """Apply the timetable up to the horizon. The caller has locked `activity`."""
    activity.slots_generated_until = get_horizon_date(context.now)
    return await synchronize_slots(context, activity)


async def auto_close_slots(
    context: Context, activity: Activity, start_date: date = date.min, end_date: date = date.max
) -> None:
    """Stop sales on the slots that a closure or archiving cannot remove."""
    slots = await context.db_session.scalars(
        context.select_records(Slot)
        .where(
            Slot.activity_id == activity.id,
            Slot.business_date.between(start_date, end_date),
            Slot.ends_at > context.now,
            Slot.status == SlotStatus.OPEN,
        )
        .order_by(Slot.id)
        .with_for_update(key_share=True)
    )
    for slot in slots:
        slot.status = SlotStatus.CLOSED
        slot.is_auto_closed = True
        slot.version += 1


async def extend_generated_slots(transaction: Transaction) -> None:
    """The periodic task that adds the days which have come within the horizon."""
    horizon_date = get_horizon_date(transaction.now)
    activities = await transaction.db_session.scalars(
        select(Activity)
        .where(Activity.slots_generated_until < horizon_date, ~Activity.archived)
        .order_by(Activity.slots_generated_until)
        .limit(EXTENSION_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for activity in activities.all():
        assert activity.slots_generated_until is not None, "NULL fails the comparison above"
        context = transaction.bind_system_actor(activity.organization_id)
        await synchronize_slots(context, activity, activity.slots_generated_until)
        activity.slots_generated_until = horizon_date
