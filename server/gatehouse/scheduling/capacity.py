"""The one function that changes a slot's booked count."""

from uuid import UUID

from sqlalchemy import BigInteger, Boolean, bindparam, exists, select, update

from gatehouse.catalog.models import Activity
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import ApiError
from gatehouse.scheduling.errors import CapacityExceededError, SlotClosedError
from gatehouse.scheduling.models import Slot, SlotStatus

IS_ARCHIVED = exists().where(Activity.id == Slot.activity_id, Activity.archived)
DELTA = bindparam("delta", type_=BigInteger)
IS_TAKEN = bindparam("is_new_party", type_=Boolean) & Slot.is_private & (Slot.booked_count > 0)
HAS_CAPACITY = bindparam("override_capacity", type_=Boolean) | (
    (Slot.booked_count + DELTA <= Slot.capacity) & ~IS_TAKEN
)
UPDATE_BOOKED_COUNT = (
    update(Slot)
    .where(Slot.id == bindparam("slot_id"))
    .where(Slot.organization_id == bindparam("actor_organization_id"))
    .where((DELTA <= 0) | ((Slot.status == SlotStatus.OPEN) & ~IS_ARCHIVED & HAS_CAPACITY))
    .values(booked_count=Slot.booked_count + DELTA, was_booked=True)
    .returning(Slot)
    .execution_options(populate_existing=True, synchronize_session=False)
)


def find_capacity_error(slot: Slot, delta: int, *, is_new_party: bool) -> ApiError | None:
    """Explain why `UPDATE_BOOKED_COUNT` would refuse an increase without an override."""
    if slot.status is not SlotStatus.OPEN:
        return SlotClosedError(slot_id=slot.id)
    values = {"requested_count": delta, "slot_id": slot.id}
    if is_new_party and slot.is_private and slot.booked_count > 0:
        return CapacityExceededError(**values, available_count=0, is_taken=True)
    available_count = max(slot.capacity - slot.booked_count, 0)
    if delta <= available_count:
        return None
    party_limit = {"max_party_size": slot.capacity} if slot.is_private else {}
    return CapacityExceededError(**values, available_count=available_count, **party_limit)


async def change_booked_count(
    context: Context,
    slot_id: UUID,
    delta: int,
    *,
    is_new_party: bool = False,
    override_capacity: bool = False,
) -> Slot:
    """Add `delta` to the slot's booked count. An increase needs an open slot with capacity.

    A private slot accepts a new party only while it is empty.
    The check and the write are one UPDATE, so concurrent bookings cannot oversell. The row stays
    locked until the commit: call this last, and by ascending `slot_id` for several slots.
    """
    slot = await context.db_session.scalar(
        UPDATE_BOOKED_COUNT,
        {
            "slot_id": slot_id,
            "actor_organization_id": context.actor.organization_id,
            "delta": delta,
            "is_new_party": is_new_party,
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
    if slot is None:
        raise SlotClosedError(slot_id=slot_id)
    # The default covers a cancellation that committed after the UPDATE.
    raise find_capacity_error(slot, delta, is_new_party=is_new_party) or CapacityExceededError(
        requested_count=delta,
        available_count=max(slot.capacity - slot.booked_count, 0),
        slot_id=slot_id,
    )
