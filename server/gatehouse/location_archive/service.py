"""Archiving a location takes it off sale and out of the default list. Its records are kept."""

from uuid import UUID

from sqlalchemy import exists, select, update

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.catalog.schemas import ActivityUpdate
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.location_archive.errors import (
    LastLocationError,
    LocationHasBookingsError,
    LocationHasOpenTillError,
)
from gatehouse.online_booking.models import WidgetSettings
from gatehouse.opening_hours.closures import lock_activities
from gatehouse.opening_hours.editing import update_activity
from gatehouse.organizations.models import Location
from gatehouse.organizations.service import get_location
from gatehouse.scheduling.models import Slot
from gatehouse.tills.models import CashSession


async def lock_active_location_ids(context: Context) -> set[UUID]:
    """Locks them all, so that concurrent requests cannot archive the last two."""
    locations = await context.db_session.scalars(
        context.select_records(Location)
        .where(~Location.archived)
        .order_by(Location.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {location.id for location in locations}


async def disable_sales(context: Context, location_id: UUID) -> None:
    for activity in await lock_activities(context, location_id):
        if not activity.archived:
            request = ActivityUpdate(version=activity.version, archived=True)
            await update_activity(context, activity.id, request)
    await context.db_session.execute(
        update(WidgetSettings)
        .where(WidgetSettings.location_id == location_id)
        .values(enabled=False, version=WidgetSettings.version + 1)
    )


async def check_location_unused(context: Context, location_id: UUID) -> None:
    has_bookings = exists().where(
        Slot.location_id == location_id, Slot.ends_at > context.now, Slot.booked_count > 0
    )
    if await context.db_session.scalar(select(has_bookings)):
        raise LocationHasBookingsError(location_id=location_id)
    has_open_till = exists().where(
        CashSession.location_id == location_id, CashSession.closed_at.is_(None)
    )
    if await context.db_session.scalar(select(has_open_till)):
        raise LocationHasOpenTillError(location_id=location_id)


def set_archived(context: Context, location: Location, *, archived: bool) -> None:
    location.archived = archived
    location.version += 1
    action = AuditAction.LOCATION_ARCHIVED if archived else AuditAction.LOCATION_RESTORED
    record_audit_entry(context, action, location.id, location.id)
    context.publish_change(Entity.LOCATION, location.id, None)


async def archive_location(context: Context, location_id: UUID) -> Location:
    location = await get_location(context, location_id)
    active_ids = await lock_active_location_ids(context)
    if location_id not in active_ids:
        return location
    if active_ids == {location_id}:
        raise LastLocationError(location_id=location_id)
    # The check follows `disable_sales`, which locks the slots, so it sees a concurrent booking.
    await disable_sales(context, location_id)
    await check_location_unused(context, location_id)
    set_archived(context, location, archived=True)
    return location


async def restore_location(context: Context, location_id: UUID) -> Location:
    location = await context.get_record(Location, location_id, lock=True)
    context.actor.check_location(location.id)
    if location.archived:
        set_archived(context, location, archived=False)
    return location
