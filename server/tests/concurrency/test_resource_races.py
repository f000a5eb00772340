from collections import Counter
from dataclasses import replace
from datetime import timedelta

from tests.support.factories import build_reservation, create_reservation, create_slot, get_slot
from tests.support.processes import post_concurrently
from tests.support.resources import create_resource, create_use, make_private


async def test_one_of_twenty_simultaneous_parties_takes_a_private_slot(live_venue, api_urls):
    await make_private(live_venue)

    bodies = [build_reservation(live_venue, 2)] * 20
    responses = await post_concurrently(api_urls, live_venue.owner, "/reservations", bodies)

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 19}
    assert (await get_slot(live_venue))["bookedCount"] == 2


async def test_one_booking_across_two_slots_takes_the_last_canoe(live_venue, api_urls, clock):
    await create_use(live_venue, await create_resource(live_venue, "Canoes", 8), "person")
    starts_at = (clock.now + timedelta(minutes=30)).isoformat()
    later = replace(
        live_venue, slot=await create_slot(live_venue.owner, live_venue.activity, starts_at)
    )
    await create_reservation(live_venue, 7)

    bodies = [build_reservation(live_venue, 1), build_reservation(later, 1)] * 10
    responses = await post_concurrently(api_urls, live_venue.owner, "/reservations", bodies)

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 19}
    assert sum([(await get_slot(venue))["bookedCount"] for venue in (live_venue, later)]) == 8
