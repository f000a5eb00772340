"""The one function that changes a slot's booked count."""

from uuid import UUID

from sqlalchemy import BigInteger, Boolean, bindparam, exists, select, update

from gatehouse.catalog.models import Activity
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.scheduling.errors import CapacityExceededError, SlotClosedError
from gatehouse.scheduling.models import Slot, SlotStatus

IS_ARCHIVED = exists().where(Activity.id == Slot.activity_id, Activity.archived)
DELTA = bindparam("delta", type_=BigInteger)
HAS_ROOM = bindparam("override_capacity", type_=Boolean) | (
    Slot.booked_count + DELTA <= Slot.capacity
)
UPDATE_BOOKED_COUNT = (
    update(Slot)
    .where(Slot.id == bindparam("slot_id"))
    .where(Slot.organization_id == bindparam("actor_organization_id"))
    .where((DELTA <= 0) | ((Slot.status == SlotStatus.OPEN) & ~IS_ARCHIVED & HAS_ROOM))
    .values(booked_count=Slot.booked_count + DELTA, was_booked=True)
    .returning(Slot)
    .execution_options(populate_existing=True, synchronize_session=False)
)


async def change_booked_count(
    context: Context, slot_id: UUID, delta: int, *, override_capacity: bool = False
) -> Slot:
    """Add `delta` to the slot's booked count. An increase needs an open slot with room.

    The check and the write are one UPDATE, so concurrent bookings cannot oversell. The row stays
    locked until the commit: call this last, and by ascending `slot_id` for several slots.
    """
    slot = await context.db_session.scalar(
        UPDATE_BOOKED_COUNT,
        {
            "slot_id": slot_id,
            "actor_organization_id": context.actor.organization_id,
            "delta": delta,
            "override_capacity": override_capacity,
        },
    )
    if slot is not None:
        context.publish_change(Entity.SLOT, slot.id, slot.location_id)
        return slot

    # A change of opening hours may have deleted the slot since the caller read it.
    slot = await context.db_session.scalar(
        select(Slot)
        .where(Slot.id == slot_id, ~IS_ARCHIVED)
        .execution_options(populate_existing=True)
    )
    if slot is None or slot.status is not SlotStatus.OPEN:
        raise SlotClosedError(slot_id=slot_id)
    raise CapacityExceededError(
        requested_count=delta,
        available_count=max(slot.capacity - slot.booked_count, 0),
        slot_id=slot_id,
    )
