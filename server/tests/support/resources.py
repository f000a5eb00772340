"""Factories for private activities and shared resources."""

from dataclasses import replace
from types import SimpleNamespace

from tests.support.factories import (
    create_activity,
    create_slot,
    create_ticket_type,
    get_json,
    get_slot,
    post_json,
    read_json,
)
from tests.support.tills import create_open_till


async def make_private(venue, **values):
    """Give the venue's activity parties of 2 to 10."""
    body = {"version": 1, "isPrivate": True, "minPartySize": 2} | values
    return read_json(await venue.owner.patch(f"/activities/{venue.activity['id']}", json=body))


async def create_resource(venue, name="Arena", quantity=1):
    return await post_json(
        venue.owner, "/resources", locationId=venue.location["id"], name=name, quantity=quantity
    )


async def post_use(venue, resource, basis, **values):
    body = {"activityId": venue.activity["id"], "resourceId": resource["id"], "basis": basis}
    return await venue.owner.post("/resource-uses", json=body | values)


async def create_use(venue, resource, basis, **values):
    return read_json(await post_use(venue, resource, basis, **values))


async def add_slot(venue, time, **values):
    """Return the venue with a new slot at `time` on 10 July as its `slot`."""
    starts_at = f"2027-07-10T{time}:00+02:00"
    return replace(venue, slot=await create_slot(venue.owner, venue.activity, starts_at, **values))


async def add_activity(venue, name, **values):
    """Return the venue with a new activity and its ticket types in place of its own."""
    activity = await create_activity(venue.owner, venue.location, name=name, **values)
    return replace(
        venue,
        activity=activity,
        adult=await create_ticket_type(venue.owner, activity),
        child=await create_ticket_type(venue.owner, activity, label="Child"),
    )


async def get_available_count(venue):
    return (await get_slot(venue))["availableCount"]


async def list_resource_days(venue):
    week = {"locationId": venue.location["id"], "startDate": "2027-07-05"}
    return (await get_json(venue.owner, "/schedule/resources", **week))["items"]


async def open_till(venue):
    """Return what the factories of sales need of a shop."""
    return SimpleNamespace(owner=venue.owner, till=await create_open_till(venue))
