import pytest
from sqlalchemy import update

from gatehouse.organizations.models import Location
from tests.support.factories import (
    create_reservation,
    get_json,
    get_reservation,
    post_reservation,
    read_json,
)
from tests.support.online_booking import put_settings
from tests.support.sales import build_product_line, create_shop, post_sale
from tests.support.tills import create_open_till, create_till


@pytest.fixture
async def network(venue, castle):
    """The venue, in an organization that has a second location."""
    return venue


async def post_location_action(venue, action):
    return await venue.owner.post(f"/locations/{venue.location['id']}/{action}")


async def list_archived_flags(venue, **parameters):
    page = await get_json(venue.owner, "/locations", **parameters)
    return [location["archived"] for location in page["items"]]


async def test_archived_location_is_listed_only_on_request(network):
    read_json(await post_location_action(network, "archive"))

    assert await list_archived_flags(network) == [False]
    assert await list_archived_flags(network, includeArchived=True) == [True, False]


async def test_archived_location_takes_no_booking(network):
    read_json(await post_location_action(network, "archive"))

    response = await post_reservation(network)

    assert response.json()["code"] == "location_archived"


async def test_archived_location_takes_no_new_activity(network):
    read_json(await post_location_action(network, "archive"))
    body = {"name": "Maze", "durationMin": 60, "capacity": 10, "onlineSellable": False}

    response = await network.owner.post(
        "/activities", json=body | {"locationId": network.location["id"]}
    )

    assert response.json()["code"] == "location_archived"


async def test_activity_of_an_archived_location_is_not_restored(network):
    read_json(await post_location_action(network, "archive"))

    response = await network.owner.patch(
        f"/activities/{network.activity['id']}", json={"version": 2, "archived": False}
    )

    assert response.json()["code"] == "location_archived"


async def test_archived_location_opens_no_cash_session(network):
    till = await create_till(network)
    read_json(await post_location_action(network, "archive"))

    response = await network.owner.post(
        f"/tills/{till['id']}/cash-sessions", json={"openingFloatCents": 0}
    )

    assert response.json()["code"] == "location_archived"


async def test_cash_session_left_open_at_an_archived_location_takes_no_sale(venue, server):
    shop = await create_shop(venue)
    await server.execute_sql(
        update(Location).where(Location.id == venue.location["id"]).values(archived=True)
    )

    response = await post_sale(shop, [build_product_line(shop.mug)])

    assert response.json()["code"] == "location_archived"


async def test_archiving_turns_online_booking_off(network):
    await put_settings(network, enabled=True)

    read_json(await post_location_action(network, "archive"))

    path = f"/locations/{network.location['id']}/online-booking"
    assert (await get_json(network.owner, path))["enabled"] is False


async def test_archiving_keeps_past_bookings(network, clock):
    reservation = await create_reservation(network)
    clock.advance_time(days=1)

    read_json(await post_location_action(network, "archive"))

    assert (await get_reservation(network, reservation))["status"] == "confirmed"


async def test_location_with_an_upcoming_booking_is_refused_and_stays_on_sale(network):
    await create_reservation(network)

    response = await post_location_action(network, "archive")

    assert response.json()["code"] == "location_has_bookings"
    assert (await create_reservation(network))["status"] == "confirmed"


async def test_location_with_an_open_cash_session_is_refused(network):
    await create_open_till(network)

    assert (await post_location_action(network, "archive")).json()[
        "code"
    ] == "location_has_open_till"


async def test_last_location_is_refused(venue):
    assert (await post_location_action(venue, "archive")).json()["code"] == "last_location"


async def test_restored_location_is_listed_again(network):
    read_json(await post_location_action(network, "archive"))

    read_json(await post_location_action(network, "restore"))

    assert await list_archived_flags(network) == [False, False]
