"""Keeps an edit of a resource, or of its use, from leaving existing bookings without it."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.reservations.holds import release_overdue_holds
from gatehouse.reservations.models import Reservation
from gatehouse.reservations.resources import lock_location_resources
from gatehouse.resources.errors import ResourceOverbookedError
from gatehouse.resources.queries import fetch_upcoming_usage
from gatehouse.resources.usage import find_new_excess
from gatehouse.shifts.models import Resource


async def lock_resource(context: Context, resource_id: UUID) -> Resource:
    """Takes the same locks as a booking, so that the two run in turn."""
    location_id = (await context.get_record(Resource, resource_id)).location_id
    await lock_location_resources(context, location_id)
    return await context.get_record(Resource, resource_id, lock=True)


@asynccontextmanager
async def guard_bookings(
    context: Context, resource: Resource, *, allow_conflicts: bool
) -> AsyncIterator[None]:
    """Refuse the block's edit if it creates or worsens a conflict. `resource` is locked."""
    # Usage leaves out overdue holds, which a late payment would confirm without any check.
    await release_overdue_holds(context, Reservation.location_id == resource.location_id)
    previous_usage = await fetch_upcoming_usage(context, resource)
    yield
    usage = await fetch_upcoming_usage(context, resource)
    starts_at = find_new_excess(previous_usage, usage, context.now)
    if starts_at is None:
        return
    values = {
        "starts_at": starts_at,
        "unit_count": usage.get_unit_count(starts_at),
        "quantity": resource.quantity,
    }
    if not allow_conflicts:
        raise ResourceOverbookedError(resource_name=resource.name, **values)
    context.actor.check_permission(Permission.RESERVATION_OVERRIDE_CAPACITY)
    action = AuditAction.RESOURCE_OVERBOOKED
    record_audit_entry(
        context, action, resource.id, resource.location_id, name=resource.name, **values
    )
