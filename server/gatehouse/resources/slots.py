"""Adds a slot, which can bring back a cancelled one together with the bookings that it kept."""

from contextlib import AsyncExitStack

from sqlalchemy import exists

from gatehouse.catalog.models import Activity, ResourceUse
from gatehouse.core.context import Context
from gatehouse.resources.guards import guard_bookings, lock_resource
from gatehouse.scheduling import service as scheduling
from gatehouse.scheduling.models import Slot, SlotStatus
from gatehouse.scheduling.schemas import SlotCreate


async def create_slot(context: Context, request: SlotCreate) -> Slot:
    """Locks the activity, then resources, then slots."""
    activity = await context.get_record(Activity, request.activity_id, lock=True)
    restores_bookings = exists().where(
        Slot.activity_id == activity.id,
        Slot.starts_at == request.starts_at,
        Slot.status == SlotStatus.CANCELLED,
        Slot.booked_count > 0,
    )
    resource_ids = await context.db_session.scalars(
        context.select_records(ResourceUse)
        .with_only_columns(ResourceUse.resource_id)
        .where(ResourceUse.activity_id == activity.id, restores_bookings)
    )
    async with AsyncExitStack() as guards:
        for resource_id in resource_ids.all():
            resource = await lock_resource(context, resource_id)
            await guards.enter_async_context(
                guard_bookings(context, resource, allow_conflicts=False)
            )
        return await scheduling.create_slot(context, request)
