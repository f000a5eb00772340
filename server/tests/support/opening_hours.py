from datetime import datetime
from zoneinfo import ZoneInfo

from tests.support.factories import create_reservation, get_json, post_json

EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]
# A Monday, two days after the tests' clock.
MONDAY = "2027-07-12"


def build_opening_rule(**values):
    """Two slots a day in the week of MONDAY, unless `values` set an opening time."""
    times = {} if "openingTime" in values else {"startTimes": ["10:00", "15:00"]}
    return {"startDate": MONDAY, "endDate": "2027-07-18", "weekdays": EVERY_DAY} | times | values


async def create_rule(venue, activity=None, **values):
    activity_id = (activity or venue.activity)["id"]
    body = build_opening_rule(**values)
    return await post_json(venue.owner, "/opening-rules", activityId=activity_id, **body)


async def replace_rule(venue, rule, **values):
    body = build_opening_rule(**{"version": rule["version"]} | values)
    return await venue.owner.put(f"/opening-rules/{rule['id']}", json=body)


async def create_closure(venue, **values):
    body = {"locationId": venue.location["id"], "startDate": MONDAY, "endDate": MONDAY} | values
    return await post_json(venue.owner, "/closures", **body)


async def list_slots(venue, day=MONDAY):
    page = await get_json(venue.owner, "/slots", locationId=venue.location["id"], date=day)
    return page["items"]


async def list_start_times(venue, day=MONDAY):
    return [
        f"{datetime.fromisoformat(slot['startsAt']).astimezone(ZoneInfo('Europe/Paris')):%H:%M}"
        for slot in await list_slots(venue, day)
    ]


async def book_first_slot(venue, adult_count=2):
    slot, *_ = await list_slots(venue)
    return await create_reservation(venue, adult_count, slotId=slot["id"])
