"""How many more people the enclosing query's `Slot` can take: every availability figure."""

from collections.abc import Callable
from datetime import datetime
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Select,
    case,
    desc,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.orm import aliased

from gatehouse.catalog.models import ResourceUse, UseBasis
from gatehouse.reservations.holds import match_overdue_hold
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.scheduling.models import MAX_SLOT_DURATION, Slot, SlotStatus
from gatehouse.shifts.models import Resource

UNLIMITED_COUNT = 1_000_000

# Builds the number of people that count as booked in `Slot`, or in an alias of it.
BookedCountBuilder = Callable[[type[Slot]], ColumnElement[int]]

OtherSlot = aliased(Slot, name="other_slots")
OtherUse = aliased(ResourceUse, name="other_uses")
# Turns each use into two events: its start adds its units, and its end subtracts them.
SIGNS = func.unnest(literal_column("ARRAY[1, -1]")).table_valued("sign").render_derived("signs")
SELECT_OVERLAPPING_SLOTS = (
    select(OtherSlot.starts_at, (OtherSlot.ends_at + OtherUse.reset_duration).label("released_at"))
    .where(
        OtherSlot.activity_id == OtherUse.activity_id,
        OtherSlot.booked_count > 0,
        OtherSlot.status != SlotStatus.CANCELLED,
        OtherSlot.starts_at < Slot.ends_at + ResourceUse.reset_duration,
        OtherSlot.ends_at > Slot.starts_at - OtherUse.reset_duration,
        # Implied by the previous condition, and bounds the index scan.
        OtherSlot.starts_at > Slot.starts_at - OtherUse.reset_duration - MAX_SLOT_DURATION,
    )
    .correlate(Slot, ResourceUse, OtherUse)
    # Keeps PostgreSQL from flattening the subquery into a join that reads all earlier slots.
    .offset(literal_column("0"))
)
SELECT_RESOURCE_USES = (
    select()
    .select_from(ResourceUse)
    .join(Resource, Resource.id == ResourceUse.resource_id)
    .where(ResourceUse.activity_id == Slot.activity_id)
    .correlate(Slot)
    .limit(1)
)


def select_booked_count(
    now: datetime | ColumnElement[datetime],
    slot: type[Slot] = Slot,
    except_reservation_id: UUID | ColumnElement[UUID] | None = None,
) -> ColumnElement[int]:
    """Leaves out overdue holds, so that the figure is right while the worker is down."""
    is_excluded = match_overdue_hold(now)
    if except_reservation_id is not None:
        is_active = Reservation.status != ReservationStatus.CANCELLED
        is_excluded |= (Reservation.id == except_reservation_id) & is_active
    return slot.booked_count - (
        select(func.coalesce(func.sum(Reservation.participant_count), 0).cast(BigInteger))
        .where(Reservation.slot_id == slot.id, is_excluded)
        .correlate(slot)
        .scalar_subquery()
    )


def select_unit_count(
    use: type[ResourceUse], booked_count: ColumnElement[int]
) -> ColumnElement[int]:
    """The units of the resource that a slot with `booked_count` people takes."""
    max_multiple = case((use.basis == UseBasis.SLOT, 1), else_=UNLIMITED_COUNT)
    return use.quantity * func.least(booked_count, max_multiple)


def select_peak_use(build_booked_count: BookedCountBuilder) -> ColumnElement[int]:
    """The most units of the enclosing `ResourceUse`'s resource in use at once during `Slot`.

    Uses that overlap both the slot and each other also overlap within the slot, so none is clipped.
    """
    unit_count = select_unit_count(OtherUse, build_booked_count(OtherSlot)).label("unit_count")
    slots = SELECT_OVERLAPPING_SLOTS.add_columns(unit_count).lateral()
    event_time = case((SIGNS.c.sign > 0, slots.c.starts_at), else_=slots.c.released_at)
    # At the same instant, ends come before starts.
    level = func.sum(SIGNS.c.sign * slots.c.unit_count).over(order_by=(event_time, SIGNS.c.sign))
    peak = (
        select(level.label("level"))
        .select_from(OtherUse)
        .join(slots, true())
        .join(SIGNS, true())
        .where(OtherUse.resource_id == ResourceUse.resource_id)
        .correlate(Slot, ResourceUse)
        .order_by(desc("level"))
        .limit(1)
        .scalar_subquery()
    )
    return func.coalesce(peak, 0).cast(BigInteger)


def select_resource_limit(build_booked_count: BookedCountBuilder) -> Select[Any]:
    """Select the `available_count` that the scarcest resource leaves to `Slot`; it may be negative.

    There is no row if more people need no more of any resource.
    """
    is_per_person = ResourceUse.basis == UseBasis.PERSON
    free_multiple = (
        Resource.quantity - select_peak_use(build_booked_count)
    ) // ResourceUse.quantity
    people_per_multiple = case((is_per_person, 1), else_=UNLIMITED_COUNT)
    available_count = (free_multiple * people_per_multiple).label("available_count")
    return (
        SELECT_RESOURCE_USES.add_columns(available_count)
        .where(is_per_person | (build_booked_count(Slot) == 0))
        .order_by(available_count, Resource.id)
    )


def select_free_capacity(booked_count: ColumnElement[int]) -> ColumnElement[int]:
    """What `Slot` could take if it used no resource."""
    return case((Slot.is_private & (booked_count > 0), 0), else_=Slot.capacity - booked_count)


def select_available_count(
    now: datetime | ColumnElement[datetime],
    except_reservation_id: UUID | ColumnElement[UUID] | None = None,
) -> ColumnElement[int]:
    """With `except_reservation_id`, the largest party that reservation could have in `Slot`."""
    build_count = partial(select_booked_count, now, except_reservation_id=except_reservation_id)
    resource_limit = select_resource_limit(build_count).scalar_subquery()
    # LEAST ignores NULL.
    count = func.least(
        select_free_capacity(build_count(Slot)), case((Slot.uses_resources, resource_limit))
    )
    # Gives 0 below the minimum party size. A CASE would evaluate `count` twice.
    max_refused_count = Slot.min_party_size - 1
    return func.coalesce(
        func.nullif(func.greatest(count, max_refused_count), max_refused_count), 0, type_=BigInteger
    )


def select_limiting_resource_name(
    now: datetime | ColumnElement[datetime],
    except_reservation_id: UUID | ColumnElement[UUID] | None = None,
) -> ColumnElement[str]:
    """NULL unless a resource leaves less than the slot's own capacity does."""
    build_count = partial(select_booked_count, now, except_reservation_id=except_reservation_id)
    limit = select_resource_limit(build_count).add_columns(Resource.name).subquery()
    is_limiting = func.greatest(limit.c.available_count, 0) < select_free_capacity(
        build_count(Slot)
    )
    name = select(limit.c.name).where(is_limiting).correlate(Slot).scalar_subquery()
    return case((Slot.uses_resources, name))
