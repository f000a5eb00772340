"""Keeps bookings within the resources that their activities share."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select, true

from gatehouse.audit.models import AuditAction
from gatehouse.core.context import Context
from gatehouse.reservations.aggregate import ReservationAggregate
from gatehouse.reservations.availability import IS_REQUESTED_SLOT, select_resource_limit
from gatehouse.reservations.holds import match_overdue_hold, release_overdue_holds
from gatehouse.reservations.models import Reservation
from gatehouse.scheduling.capacity import find_capacity_error
from gatehouse.scheduling.errors import CapacityExceededError
from gatehouse.scheduling.models import Slot
from gatehouse.shifts.models import Resource

LOCK_RESOURCES = (
    select(Resource.id)
    .where(Resource.location_id == bindparam("location_id"))
    .order_by(Resource.id)
    .with_for_update(key_share=True)
)
SELECT_OVERDUE_SLOT_IDS = (
    select(Reservation.slot_id)
    .join(Slot, Slot.id == Reservation.slot_id)
    .where(Reservation.location_id == bindparam("location_id"), Slot.uses_resources)
    .where(match_overdue_hold(bindparam("now")))
)
LOCK_SLOTS = (
    select(Slot)
    .where(Slot.id.in_(bindparam("slot_ids", expanding=True)))
    .order_by(Slot.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
# A hold that could not be released is being paid, so here the whole booked count applies.
RESOURCE_LIMIT = (
    select_resource_limit(IS_REQUESTED_SLOT, lambda slot: slot.booked_count.expression)
    .add_columns(Resource.name)
    .lateral()
)
SELECT_RESOURCE_LIMIT = (
    select(RESOURCE_LIMIT).select_from(Slot).join(RESOURCE_LIMIT, true()).where(IS_REQUESTED_SLOT)
)


async def lock_location_resources(context: Context, location_id: UUID) -> None:
    """Locks all of them, so that a request which books several activities keeps the lock order."""
    await context.db_session.execute(LOCK_RESOURCES, {"location_id": location_id})


async def lock_resources(
    aggregates: Sequence[ReservationAggregate], other_slot_ids: Collection[UUID] = ()
) -> None:
    """If a reservation's slot uses resources, lock them, then the slots and `other_slot_ids`.

    A request that changes several slots of a location calls this before it locks the first.
    """
    if not any(aggregate.slot.uses_resources for aggregate in aggregates):
        return
    context, location_id = aggregates[0].context, aggregates[0].slot.location_id
    await lock_location_resources(context, location_id)
    overdue_slot_ids = set(
        await context.db_session.scalars(
            SELECT_OVERDUE_SLOT_IDS, {"location_id": location_id, "now": context.now}
        )
    )
    slot_ids = {*overdue_slot_ids, *other_slot_ids, *(row.slot.id for row in aggregates)}
    (await context.db_session.scalars(LOCK_SLOTS, {"slot_ids": list(slot_ids)})).all()
    if overdue_slot_ids:
        # Merely ignoring them would let a late payment confirm units that are sold again here.
        is_other = Reservation.id.not_in([row.reservation.id for row in aggregates])
        await release_overdue_holds(context, Reservation.slot_id.in_(overdue_slot_ids) & is_other)


async def check_resources(
    aggregate: ReservationAggregate, count: int, *, is_new_party: bool, override_capacity: bool
) -> None:
    """Check that the resources of the reservation's slot allow `count` more people."""
    context, slot = aggregate.context, aggregate.slot
    await lock_resources([aggregate])
    # A separate statement, because one that waited for a lock would read from before the wait.
    limit = (await context.db_session.execute(SELECT_RESOURCE_LIMIT, {"slot_id": slot.id})).first()
    if limit is None or count <= limit.available_count:
        return
    if override_capacity:
        aggregate.record_event(AuditAction.RESERVATION_RESOURCE_OVERRIDDEN, resource=limit.name)
        return
    available_count = max(limit.available_count, 0)
    slot_error = find_capacity_error(slot, count, is_new_party=is_new_party)
    if slot_error and slot_error.values.get("availableCount", 0) <= available_count:
        raise slot_error
    raise CapacityExceededError(
        requested_count=count,
        available_count=available_count,
        slot_id=slot.id,
        # Visitors are not told how the venue is equipped.
        resource_name=limit.name if context.actor.member_id else None,
    )
