"""Copies the previous week's shifts into a week."""

from datetime import UTC, datetime, timedelta

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.catalog.models import Activity
from gatehouse.core.changes import Entity
from gatehouse.core.clock import get_start_of_day, to_local_time
from gatehouse.core.context import Context
from gatehouse.organizations.models import Location, Member
from gatehouse.shifts.models import MAX_SHIFT_DURATION, Resource, Shift
from gatehouse.shifts.schemas import Week, WeekCopyResult
from gatehouse.shifts.service import match_assignable_members

WEEK = timedelta(weeks=1)


def add_local_week(instant: datetime, timezone: str) -> datetime:
    """Keep the wall-clock time, also across a change of UTC offset."""
    return (to_local_time(instant, timezone) + WEEK).astimezone(UTC)


async def copy_previous_week(context: Context, week: Week) -> WeekCopyResult:
    """Skip shifts that the week already has, and members who no longer work at the location."""
    context.actor.check_location(week.location_id)
    # The location's lock serializes copies, and the resources' locks exclude their deletion.
    location = await context.get_record(Location, week.location_id, lock=True)
    await context.db_session.execute(
        context.select_records(Resource)
        .where(Resource.location_id == location.id)
        .order_by(Resource.id)
        .with_for_update(read=True)
    )
    previous_start, start, end = (
        get_start_of_day(week.start_date + offset * WEEK, location.timezone)
        for offset in (-1, 0, 1)
    )
    result = await context.db_session.execute(
        context.select_records(Shift)
        .add_columns(match_assignable_members(location.id), Activity.archived)
        .join(Member, Member.id == Shift.member_id)
        .outerjoin(Activity, Activity.id == Shift.activity_id)
        .where(Shift.location_id == location.id)
        .where(Shift.starts_at >= previous_start, Shift.starts_at < end)
    )
    rows = result.all()
    existing_keys = {(shift.member_id, shift.starts_at, shift.ends_at) for shift, *_ in rows}
    source_rows = [row for row in rows if row.Shift.starts_at < start]

    copied_count = 0
    for shift, is_assignable, is_activity_archived in source_rows:
        starts_at = add_local_week(shift.starts_at, location.timezone)
        ends_at = add_local_week(shift.ends_at, location.timezone)
        # A short shift within the hour that a clock change skips has no duration left.
        has_duration = ends_at > starts_at
        is_new = (shift.member_id, starts_at, ends_at) not in existing_keys
        if is_assignable and has_duration and is_new:
            context.add_record(
                Shift(
                    location_id=location.id,
                    member_id=shift.member_id,
                    resource_id=shift.resource_id,
                    activity_id=None if is_activity_archived else shift.activity_id,
                    starts_at=starts_at,
                    ends_at=min(ends_at, starts_at + MAX_SHIFT_DURATION),
                    note=shift.note,
                )
            )
            copied_count += 1

    if copied_count:
        record_audit_entry(
            context, AuditAction.SHIFT_WEEK_COPIED, location.id, location.id, count=copied_count
        )
        context.publish_change(Entity.SHIFT, location.id, None)
    return WeekCopyResult(copied_count=copied_count, skipped_count=len(source_rows) - copied_count)
