import pytest

from tests.support.factories import (
    build_reservation,
    create_location,
    create_reservation,
    get_json,
    get_reservation,
    read_json,
)
from tests.support.online_booking import put_settings
from tests.support.tills import create_open_till


@pytest.fixture
async def network(venue):
    await create_location(venue.owner, name="Château de Verlac")
    return venue


async def post_action(venue, action):
    return await venue.owner.post(f"/locations/{venue.location['id']}/{action}")


async def list_archived_flags(venue, **parameters):
    page = await get_json(venue.owner, "/locations", **parameters)
    return [location["archived"] for location in page["items"]]


async def test_archived_location_is_listed_only_on_request(network):
    read_json(await post_action(network, "archive"))

    assert await list_archived_flags(network) == [False]
    assert await list_archived_flags(network, includeArchived=True) == [True, False]


async def test_archived_location_takes_no_booking(network):
    read_json(await post_action(network, "archive"))

    response = await network.owner.post("/reservations", json=build_reservation(network))

    assert response.json()["code"] == "slot_closed"


async def test_archiving_turns_online_booking_off(network):
    await put_settings(network, enabled=True)

    read_json(await post_action(network, "archive"))

    path = f"/locations/{network.location['id']}/online-booking"
    assert (await get_json(network.owner, path))["enabled"] is False


async def test_archiving_keeps_past_bookings(network, clock):
    reservation = await create_reservation(network)
    clock.advance_time(days=1)

    read_json(await post_action(network, "archive"))

    assert (await get_reservation(network, reservation))["status"] == "confirmed"


async def test_location_with_an_upcoming_booking_is_refused_and_stays_on_sale(network):
    await create_reservation(network)

    response = await post_action(network, "archive")

    assert response.json()["code"] == "location_has_bookings"
    assert (await create_reservation(network))["status"] == "confirmed"


async def test_location_with_an_open_cash_session_is_refused(network):
    await create_open_till(network)

    assert (await post_action(network, "archive")).json()["code"] == "location_has_open_till"


async def test_last_location_is_refused(venue):
    assert (await post_action(venue, "archive")).json()["code"] == "last_location"


async def test_restored_location_is_listed_again(network):
    read_json(await post_action(network, "archive"))

    read_json(await post_action(network, "restore"))

    assert await list_archived_flags(network) == [False, False]
