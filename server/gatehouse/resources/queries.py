from collections import defaultdict
from datetime import timedelta
from itertools import groupby
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, literal_column, select

from gatehouse.catalog.models import MAX_RESET_MIN, Activity, ResourceUse
from gatehouse.core.context import Context
from gatehouse.organizations.service import get_location
from gatehouse.reservations.availability import (
    NOW,
    select_booked_count,
    select_unit_count,
    select_usage_steps,
)
from gatehouse.resources.schemas import ResourceDay, ResourceWithUses, SlotUse
from gatehouse.resources.usage import Usage, compute_usage, find_conflicts
from gatehouse.scheduling.models import MAX_SLOT_DURATION, Slot, SlotStatus
from gatehouse.shifts import queries as shift_queries
from gatehouse.shifts.models import Resource
from gatehouse.shifts.schemas import ResourceResponse, Week

MAX_USE_DURATION = MAX_SLOT_DURATION + timedelta(minutes=MAX_RESET_MIN)
UPCOMING_PERIOD = select(
    Resource.id.label("resource_id"),
    NOW.label("starts_at"),
    literal_column("timestamptz 'infinity'").label("ends_at"),
).where(Resource.id == bindparam("resource_id"))
SELECT_UPCOMING_STEPS = select_usage_steps(
    UPCOMING_PERIOD.subquery(), select_booked_count
).order_by("instant")


async def list_resources(context: Context, location_id: UUID) -> list[ResourceWithUses]:
    await get_location(context, location_id)
    uses_by_resource: defaultdict[UUID, list[ResourceUse]] = defaultdict(list)
    for use in await context.db_session.scalars(
        context.select_records(ResourceUse)
        .where(ResourceUse.location_id == location_id)
        .order_by(ResourceUse.id)
    ):
        uses_by_resource[use.resource_id].append(use)
    return [
        ResourceWithUses.from_record(resource, uses=uses_by_resource[resource.id])
        for resource in await shift_queries.list_resources(context, location_id)
    ]


async def fetch_slot_uses(context: Context, *filters: ColumnElement[bool]) -> list[SlotUse]:
    rows = await context.db_session.execute(
        context.select_records(ResourceUse)
        .with_only_columns(
            ResourceUse.resource_id,
            Slot.id.label("slot_id"),
            Activity.name.label("activity_name"),
            Slot.business_date,
            Slot.starts_at,
            Slot.ends_at,
            (Slot.ends_at + ResourceUse.reset_duration).label("released_at"),
            select_unit_count(ResourceUse, select_booked_count()).label("unit_count"),
        )
        .select_from(ResourceUse)
        .join(Activity, Activity.id == ResourceUse.activity_id)
        .join(Slot, Slot.activity_id == ResourceUse.activity_id)
        .where(Slot.booked_count > 0, Slot.status != SlotStatus.CANCELLED, *filters)
        .order_by(Slot.starts_at, Activity.id),
        {"now": context.now},
    )
    return [SlotUse(**row) for row in rows.mappings() if row["unit_count"]]


async def fetch_upcoming_usage(context: Context, resource: Resource) -> Usage:
    result = await context.db_session.execute(
        SELECT_UPCOMING_STEPS, {"resource_id": resource.id, "now": context.now}
    )
    steps = result.all()
    return Usage(
        resource.quantity, [step.instant for step in steps], [step.unit_count for step in steps]
    )


def describe_days(resource: ResourceResponse, uses: list[SlotUse]) -> list[ResourceDay]:
    usage = compute_usage(resource.quantity, uses)
    conflicts = find_conflicts(usage, uses)
    days = []
    # `uses` are in the order of their start, and so of their date.
    for business_date, group in groupby(uses, lambda use: use.business_date):
        day_uses = list(group)
        slot_ids = {use.slot_id for use in day_uses}
        days.append(
            ResourceDay(
                resource_id=resource.id,
                business_date=business_date,
                peak_count=usage.get_peak_count(
                    day_uses[0].starts_at, max(use.released_at for use in day_uses)
                ),
                uses=day_uses,
                conflicts=[row for row in conflicts if not slot_ids.isdisjoint(row.slot_ids)],
            )
        )
    return days


async def list_resource_days(context: Context, week: Week) -> list[ResourceDay]:
    await get_location(context, week.location_id)
    end_date = shift_queries.get_end_date(week)
    # Includes the neighbouring weeks' uses that can overlap one of this week's.
    margin = timedelta(days=MAX_USE_DURATION.days + 1)
    uses = await fetch_slot_uses(
        context,
        ResourceUse.location_id == week.location_id,
        Slot.location_id == week.location_id,
        Slot.business_date.between(week.start_date - margin, end_date + margin),
    )
    uses_by_resource: defaultdict[UUID, list[SlotUse]] = defaultdict(list)
    for use in uses:
        uses_by_resource[use.resource_id].append(use)
    return [
        day
        for resource in await shift_queries.list_resources(context, week.location_id)
        for day in describe_days(resource, uses_by_resource[resource.id])
        if week.start_date <= day.business_date < end_date
    ]
