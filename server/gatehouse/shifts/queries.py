"""Reads a location's week: its shifts with their conflicts, and its activity plan."""

from collections import defaultdict
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select

from gatehouse.catalog.models import Activity
from gatehouse.core.clock import get_start_of_day, to_business_date
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.organizations.models import Location, Member
from gatehouse.organizations.service import get_location
from gatehouse.scheduling.models import Slot, SlotStatus
from gatehouse.shifts.models import MAX_SHIFT_DURATION, Resource, Shift
from gatehouse.shifts.overlaps import count_scheduled_minutes, find_conflicts
from gatehouse.shifts.schemas import (
    ActivityDay,
    Guide,
    ResourceResponse,
    ScheduledMember,
    ScheduledShift,
    Week,
    WeekSchedule,
)
from gatehouse.shifts.service import match_assignable_members

DAY_COUNT = 7
TEAM_VIEW_PERMISSIONS = {Permission.SCHEDULE_VIEW, Permission.SCHEDULE_MANAGE}
OTHER_LOCATION_VALUES = {
    "resource_id": None,
    "resource_name": None,
    "activity_id": None,
    "activity_name": None,
    "note": "",
}


def match_overlapping_shifts(starts_at: datetime, ends_at: datetime) -> ColumnElement[bool]:
    return and_(
        Shift.starts_at > starts_at - MAX_SHIFT_DURATION,
        Shift.starts_at < ends_at,
        Shift.ends_at > starts_at,
    )


def get_end_date(week: Week) -> date:
    """Return the day after the week."""
    return week.start_date + timedelta(days=DAY_COUNT)


async def fetch_shifts(
    context: Context, location: Location, *filters: ColumnElement[bool]
) -> list[ScheduledShift]:
    result = await context.db_session.execute(
        context.select_records(Shift)
        .with_only_columns(
            *Shift.__table__.columns,
            Member.display_name.label("member_name"),
            Location.name.label("location_name"),
            Resource.name.label("resource_name"),
            Activity.name.label("activity_name"),
        )
        .join(Member, Member.id == Shift.member_id)
        .join(Location, Location.id == Shift.location_id)
        .outerjoin(Resource, Resource.id == Shift.resource_id)
        .outerjoin(Activity, Activity.id == Shift.activity_id)
        .where(*filters)
        .order_by(Shift.starts_at, Shift.id)
    )
    shifts = []
    for row in result:
        values = row._asdict()
        values["business_date"] = to_business_date(values["starts_at"], location.timezone)
        if values["location_id"] != location.id:
            values |= OTHER_LOCATION_VALUES
        shifts.append(ScheduledShift.model_validate(values))
    return shifts


async def list_resources(context: Context, location_id: UUID) -> list[ResourceResponse]:
    resources = await context.db_session.scalars(
        context.select_records(Resource)
        .where(Resource.location_id == location_id)
        .order_by(func.normalize_search_text(Resource.name), Resource.id)
    )
    return [ResourceResponse.from_record(resource) for resource in resources]


async def get_week_schedule(context: Context, week: Week) -> WeekSchedule:
    """A shift belongs to the day on which it starts."""
    location = await get_location(context, week.location_id)
    end_date = get_end_date(week)
    # Includes the neighbouring weeks' shifts that can overlap one of this week's.
    is_near_week = match_overlapping_shifts(
        get_start_of_day(week.start_date, location.timezone),
        get_start_of_day(end_date, location.timezone) + MAX_SHIFT_DURATION,
    )
    is_assignable = match_assignable_members(location.id)
    has_shift = Member.id.in_(
        select(Shift.member_id).where(Shift.location_id == location.id, is_near_week)
    )
    can_view_team = not context.actor.permissions.isdisjoint(TEAM_VIEW_PERMISSIONS)
    member_result = await context.db_session.execute(
        context.select_records(Member)
        .with_only_columns(Member.id, Member.display_name, is_assignable.label("is_assignable"))
        .where(
            or_(is_assignable, has_shift) if can_view_team else Member.id == context.actor.member_id
        )
        .order_by(func.normalize_search_text(Member.display_name), Member.id)
    )
    members = member_result.all()
    nearby_shifts = await fetch_shifts(
        context, location, is_near_week, Shift.member_id.in_([member.id for member in members])
    )

    shifts = [shift for shift in nearby_shifts if week.start_date <= shift.business_date < end_date]
    local_shift_ids = {shift.id for shift in shifts if shift.location_id == location.id}
    shifts_by_member: defaultdict[UUID, list[ScheduledShift]] = defaultdict(list)
    for shift in shifts:
        shifts_by_member[shift.member_id].append(shift)
    resources = await list_resources(context, location.id)
    quantities = {resource.id: resource.quantity for resource in resources}
    return WeekSchedule(
        start_date=week.start_date,
        members=[
            ScheduledMember.from_record(
                member, scheduled_min=count_scheduled_minutes(shifts_by_member[member.id])
            )
            for member in members
        ],
        resources=resources,
        shifts=shifts,
        conflicts=[
            conflict
            for conflict in find_conflicts(nearby_shifts, quantities)
            if any(shift.id in local_shift_ids for shift in conflict.shifts)
        ],
    )


async def list_activity_days(context: Context, week: Week) -> list[ActivityDay]:
    await get_location(context, week.location_id)
    rows = await context.db_session.execute(
        context.select_records(Slot)
        .with_only_columns(
            Activity.id.label("activity_id"),
            Activity.name.label("activity_name"),
            Slot.business_date,
            func.min(Slot.starts_at).label("starts_at"),
            func.max(Slot.ends_at).label("ends_at"),
            func.count().label("slot_count"),
            func.count().filter(Slot.status == SlotStatus.OPEN).label("open_slot_count"),
            func.count().filter(Slot.booked_count > 0).label("booked_slot_count"),
            func.bool_and(Slot.is_private).label("is_private"),
            func.sum(Slot.booked_count).label("booked_count"),
            func.sum(Slot.capacity).label("capacity"),
        )
        .join(Activity, Activity.id == Slot.activity_id)
        .where(
            Slot.location_id == week.location_id,
            Slot.business_date >= week.start_date,
            Slot.business_date < get_end_date(week),
            Slot.status != SlotStatus.CANCELLED,
        )
        .group_by(Activity.id, Slot.business_date)
        .order_by(Activity.id, Slot.business_date)
    )
    return [ActivityDay.from_record(row) for row in rows]


async def list_slot_guides(context: Context, slot_id: UUID) -> list[Guide]:
    slot = await context.get_record(Slot, slot_id)
    member_ids = select(Shift.member_id).where(
        Shift.location_id == slot.location_id,
        Shift.activity_id == slot.activity_id,
        match_overlapping_shifts(slot.starts_at, slot.ends_at),
    )
    members = await context.db_session.scalars(
        context.select_records(Member)
        .where(Member.id.in_(member_ids))
        .order_by(Member.display_name)
    )
    return [Guide.from_record(member) for member in members]
