from collections import Counter

from tests.support.factories import (
    build_payment,
    build_reservation,
    create_reservation,
    get_slot,
)
from tests.support.processes import post_concurrently


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


async def test_one_of_twenty_simultaneous_bookings_takes_the_last_places(live_venue, api_urls):
    await create_reservation(live_venue, 8)

    bodies = [build_reservation(live_venue, 2)] * 20
    responses = await post_concurrently(api_urls, live_venue.owner, "/reservations", bodies)

    assert count_statuses(responses) == {201: 1, 409: 19}
    assert (await get_slot(live_venue))["bookedCount"] == 10


async def test_one_of_twenty_simultaneous_scans_is_valid(live_venue, api_urls):
    [ticket] = (await create_reservation(live_venue, 1))["tickets"]

    bodies = [{"code": ticket["code"], "locationId": live_venue.location["id"]}] * 20
    responses = await post_concurrently(api_urls, live_venue.owner, "/tickets/scan", bodies)

    results = Counter(response.json()["result"] for response in responses)
    assert results == {"valid": 1, "already_used": 19}


async def test_simultaneous_payments_cannot_exceed_the_balance(live_venue, api_urls):
    bodies = [build_payment(await create_reservation(live_venue, 2), 2000)] * 10

    responses = await post_concurrently(api_urls, live_venue.owner, "/payments", bodies)

    assert count_statuses(responses) == {201: 2, 409: 8}


async def test_simultaneous_repeats_of_a_key_return_one_payment(live_venue, api_urls):
    bodies = [build_payment(await create_reservation(live_venue, 2), 100)] * 10

    responses = await post_concurrently(
        api_urls, live_venue.owner, "/payments", bodies, {"Idempotency-Key": "payment"}
    )

    assert len({response.json()["id"] for response in responses}) == 1
