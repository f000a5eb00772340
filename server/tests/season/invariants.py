"""Recomputes the use of slots and resources from reservations, without the server's queries."""

from collections import defaultdict
from datetime import timedelta

from sqlalchemy import select

from gatehouse.catalog.models import ResourceUse
from gatehouse.reservations.models import Reservation
from gatehouse.scheduling.models import Slot
from gatehouse.shifts.models import Resource


async def get_party_sizes(venue, now):
    """Return the sizes of each slot's parties, without overdue holds."""
    rows = await venue.server.execute_sql(
        select(Slot, Reservation)
        .join(Reservation, Reservation.slot_id == Slot.id)
        .where(Slot.location_id == venue.location["id"], Reservation.status != "cancelled")
    )
    party_sizes = defaultdict(list)
    for slot, reservation in rows:
        if reservation.hold_expires_at is None or reservation.hold_expires_at > now:
            party_sizes[slot].append(reservation.participant_count)
    return party_sizes


def list_intervals(use, party_sizes):
    """Return (start, end, unit_count) for each slot that takes units through `use`."""
    return [
        (
            slot.starts_at,
            slot.ends_at + timedelta(minutes=use.reset_min),
            use.quantity * (sum(sizes) if use.basis == "person" else 1),
        )
        for slot, sizes in party_sizes.items()
        if slot.activity_id == use.activity_id and slot.status != "cancelled"
    ]


async def assert_nothing_is_oversold(venue, now):
    party_sizes = await get_party_sizes(venue, now)
    for slot, sizes in party_sizes.items():
        assert sum(sizes) <= slot.capacity
        assert len(sizes) == 1 or not slot.is_private, "a private slot has two parties"
    intervals_by_resource = defaultdict(list)
    for resource, use in await venue.server.execute_sql(
        select(Resource, ResourceUse)
        .join(ResourceUse, ResourceUse.resource_id == Resource.id)
        .where(Resource.location_id == venue.location["id"])
    ):
        intervals_by_resource[resource] += list_intervals(use, party_sizes)
    for resource, intervals in intervals_by_resource.items():
        for instant, _, _ in intervals:
            unit_count = sum(count for start, end, count in intervals if start <= instant < end)
            assert unit_count <= resource.quantity, f"{resource.name} is exceeded at {instant}"
