"""How many more people the enclosing query's `Slot` can take: every availability figure.

The statements that use these expressions are executed with the parameter `now`.
"""

from collections.abc import Callable
from functools import cache, partial
from typing import Any, NamedTuple

from sqlalchemy import (
    CTE,
    BigInteger,
    ColumnElement,
    Select,
    Subquery,
    Uuid,
    bindparam,
    case,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from gatehouse.catalog.models import ResourceUse, UseBasis
from gatehouse.core.database import materialize_rows
from gatehouse.reservations.holds import match_overdue_hold
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.scheduling.models import MAX_SLOT_DURATION, Slot, SlotStatus
from gatehouse.shifts.models import Resource

UNLIMITED_COUNT = 1_000_000

# Builds the number of people that count as booked in `Slot`, or in an alias of it.
BookedCountBuilder = Callable[[type[Slot]], ColumnElement[int]]

NOW = bindparam("now", type_=Slot.starts_at.type)
EXCEPT_RESERVATION_ID = bindparam("except_reservation_id", type_=Uuid)
IS_REQUESTED_SLOT = Slot.id == bindparam("slot_id")
IS_IN_DATE_RANGE = (Slot.location_id == bindparam("location_id")) & Slot.business_date.between(
    bindparam("first_date"), bindparam("last_date")
)
IS_ACTIVITY_IN_DATE_RANGE = IS_IN_DATE_RANGE & (Slot.activity_id == bindparam("activity_id"))

OtherSlot = aliased(Slot, name="other_slots")
OtherUse = aliased(ResourceUse, name="other_uses")
# Turns each use into two events: its start adds its units, and its end subtracts them.
SIGNS = func.unnest(literal_column("ARRAY[1, -1]")).table_valued("sign").render_derived("signs")
TIMESTAMP_RESOLUTION: ColumnElement[Any] = literal_column("interval '1 microsecond'")


class AvailabilityColumns(NamedTuple):
    available_count: ColumnElement[int]
    # NULL unless a resource leaves less than the slot's own capacity does.
    limiting_resource_name: ColumnElement[str]


def select_booked_count(
    slot: type[Slot] = Slot, *, excludes_reservation: bool = False
) -> ColumnElement[int]:
    """Leaves out overdue holds, so that the figure is right while the worker is down."""
    is_excluded = match_overdue_hold(NOW)
    if excludes_reservation:
        is_active = Reservation.status != ReservationStatus.CANCELLED
        is_excluded |= (Reservation.id == EXCEPT_RESERVATION_ID) & is_active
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


def select_usage_steps(periods: Subquery, build_booked_count: BookedCountBuilder) -> Select[Any]:
    """Select `resource_id`, `instant`, and the `unit_count` in use until the next instant.

    `periods` has one row per `resource_id`. The counts are right from its `starts_at` to its
    `ends_at`.
    """
    earliest_end = periods.c.starts_at - OtherUse.reset_duration
    uses = (
        select(
            OtherSlot.starts_at,
            (OtherSlot.ends_at + OtherUse.reset_duration).label("released_at"),
            select_unit_count(OtherUse, build_booked_count(OtherSlot)).label("unit_count"),
        )
        .where(
            OtherSlot.activity_id == OtherUse.activity_id,
            OtherSlot.booked_count > 0,
            OtherSlot.status != SlotStatus.CANCELLED,
            OtherSlot.starts_at < periods.c.ends_at,
            OtherSlot.ends_at > earliest_end,
            # Implied by the previous condition, and bounds the index scan.
            OtherSlot.starts_at > earliest_end - MAX_SLOT_DURATION,
        )
        .correlate(periods, OtherUse)
        # Keeps PostgreSQL from flattening the subquery into a join that reads all earlier slots.
        .offset(literal_column("0"))
        .lateral("uses")
    )
    instant = case((SIGNS.c.sign > literal_column("0"), uses.c.starts_at), else_=uses.c.released_at)
    unit_count = func.sum(func.sum(SIGNS.c.sign * uses.c.unit_count)).over(
        partition_by=periods.c.resource_id, order_by=instant
    )
    return (
        select(
            periods.c.resource_id,
            instant.label("instant"),
            unit_count.cast(BigInteger).label("unit_count"),
        )
        .select_from(periods)
        .join(OtherUse, OtherUse.resource_id == periods.c.resource_id)
        .join(uses, true())
        .join(SIGNS, true())
        .group_by(periods.c.resource_id, instant)
    )


def select_usage(slot_filter: ColumnElement[bool], build_booked_count: BookedCountBuilder) -> CTE:
    """For each resource, its steps during the slots that match `slot_filter`, as two arrays.

    PostgreSQL computes this once per statement, and only if a slot that it reads uses a resource.
    """
    periods = (
        select(
            ResourceUse.resource_id,
            func.min(Slot.starts_at).label("starts_at"),
            func.max(Slot.ends_at + ResourceUse.reset_duration).label("ends_at"),
        )
        .join(Slot, Slot.activity_id == ResourceUse.activity_id)
        .where(slot_filter)
        .group_by(ResourceUse.resource_id)
        .subquery("periods")
    )
    steps = select_usage_steps(periods, build_booked_count).subquery("steps").c
    usage = select(
        steps.resource_id,
        func.array_agg(aggregate_order_by(steps.instant, steps.instant)).label("instants"),
        func.array_agg(aggregate_order_by(steps.unit_count, steps.instant)).label("unit_counts"),
    ).group_by(steps.resource_id)
    return materialize_rows(usage, "resource_usage")


def select_peak_use(usage: CTE) -> ColumnElement[int]:
    """The most units of the enclosing `ResourceUse`'s resource in use at once during `Slot`."""
    last_instant = Slot.ends_at + ResourceUse.reset_duration - TIMESTAMP_RESOLUTION
    # `width_bucket` finds the step that holds an instant by binary search.
    first_index = func.width_bucket(Slot.starts_at, usage.c.instants)
    last_index = func.width_bucket(last_instant, usage.c.instants)
    unit_counts = (
        select(func.unnest(usage.c.unit_counts[first_index:last_index]).label("unit_count"))
        .where(usage.c.resource_id == ResourceUse.resource_id)
        .correlate(Slot, ResourceUse)
        .subquery()
    )
    return select(func.coalesce(func.max(unit_counts.c.unit_count), 0)).scalar_subquery()


def select_resource_limit(
    slot_filter: ColumnElement[bool], build_booked_count: BookedCountBuilder
) -> Select[Any]:
    """Select the `available_count` that the scarcest resource leaves to `Slot`; it may be negative.

    `Slot` must match `slot_filter`. There is no row if more people need no more of any resource.
    """
    is_per_person = ResourceUse.basis == UseBasis.PERSON
    peak_count = select_peak_use(select_usage(slot_filter, build_booked_count))
    free_multiple = (Resource.quantity - peak_count) // ResourceUse.quantity
    people_per_multiple = case((is_per_person, 1), else_=UNLIMITED_COUNT)
    available_count = (free_multiple * people_per_multiple).label("available_count")
    return (
        select(available_count)
        .select_from(ResourceUse)
        .join(Resource, Resource.id == ResourceUse.resource_id)
        .where(ResourceUse.activity_id == Slot.activity_id)
        .where(is_per_person | (build_booked_count(Slot) == 0))
        .correlate(Slot)
        .order_by(available_count, Resource.id)
        .limit(literal_column("1"))
    )


def select_free_capacity(booked_count: ColumnElement[int]) -> ColumnElement[int]:
    """What `Slot` could take if it used no resource."""
    return case((Slot.is_private & (booked_count > 0), 0), else_=Slot.capacity - booked_count)


@cache
def select_availability(
    slot_filter: ColumnElement[bool], *, excludes_reservation: bool = False
) -> AvailabilityColumns:
    """The figures are right only for slots that match `slot_filter`, a module constant.

    With `excludes_reservation`, the count is the largest party that the reservation with the
    parameter `except_reservation_id` could have in `Slot`. Cached, because building the
    expressions takes longer than PostgreSQL takes to run them.
    """
    build_count = partial(select_booked_count, excludes_reservation=excludes_reservation)
    free_capacity = select_free_capacity(build_count(Slot))
    limit = select_resource_limit(slot_filter, build_count)
    # LEAST ignores NULL.
    count = func.least(free_capacity, case((Slot.uses_resources, limit.scalar_subquery())))
    # Gives 0 below the minimum party size. A CASE would evaluate `count` twice.
    max_refused_count = Slot.min_party_size - 1
    count_or_null = func.nullif(func.greatest(count, max_refused_count), max_refused_count)

    named_limit = limit.add_columns(Resource.name).subquery()
    is_limiting = func.greatest(named_limit.c.available_count, 0) < free_capacity
    name = select(named_limit.c.name).where(is_limiting).correlate(Slot).scalar_subquery()
    return AvailabilityColumns(
        available_count=func.coalesce(count_or_null, 0, type_=BigInteger),
        limiting_resource_name=case((Slot.uses_resources, name)),
    )
