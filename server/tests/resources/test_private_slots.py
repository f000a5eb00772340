import pytest

from tests.support.factories import (
    build_lines,
    cancel_reservation,
    create_reservation,
    get_json,
    get_reservation,
    patch_reservation,
    post_reservation,
)
from tests.support.online_booking import create_booking, get_public_slot, post_booking
from tests.support.opening_hours import create_rule
from tests.support.reports import get_dashboard
from tests.support.resources import add_slot, get_available_count, make_private, open_till
from tests.support.sales import build_ticket_line, create_sale, post_sale


@pytest.fixture
async def room(online):
    await make_private(online, capacity=6)
    return await add_slot(online, "12:00")


async def test_first_booking_takes_the_whole_slot(room):
    await create_reservation(room, 2)

    response = await post_reservation(room, 2)

    assert response.json()["code"] == "capacity_exceeded"
    assert response.json()["values"]["isTaken"] is True
    assert await get_available_count(room) == 0


async def test_widget_shows_a_taken_slot_as_sold_out(room):
    await create_reservation(room, 2)

    assert (await get_public_slot(room))["status"] == "sold_out"


async def test_till_skips_a_taken_slot(room):
    await create_reservation(room, 2)

    sale = await create_sale(await open_till(room), [build_ticket_line(room.adult, 2)])

    assert sale["reservations"][0]["startsAt"] == "2027-07-10T12:00:00Z"


async def test_taken_slot_counts_as_full_in_occupancy(room):
    await create_reservation(room, 2)

    # The other slot, of capacity 10, is empty.
    assert (await get_dashboard(room.owner))["occupancyPercent"] == 37.5


async def test_party_above_the_maximum_is_refused(room):
    response = await post_reservation(room, 7)

    assert response.json()["values"]["maxPartySize"] == 6


async def test_party_below_the_minimum_is_refused_from_every_source(room):
    responses = [
        await post_reservation(room, 1),
        await post_booking(room, 1),
        await post_sale(await open_till(room), [build_ticket_line(room.adult, 1)]),
    ]

    assert [response.json()["code"] for response in responses] == ["party_too_small"] * 3


async def test_party_cannot_shrink_below_the_minimum(room):
    reservation = await create_reservation(room, 3)

    response = await patch_reservation(room, reservation, lines=build_lines(room, 1))

    assert response.json()["values"] == {"partySize": 1, "minPartySize": 2}


async def test_party_grows_up_to_the_maximum(room):
    reservation = await create_reservation(room, 2)

    response = await patch_reservation(room, reservation, lines=build_lines(room, 6))

    assert response.json()["participantCount"] == 6


async def test_move_frees_one_slot_and_takes_the_other(room):
    reservation = await create_reservation(room, 2)
    later = await add_slot(room, "16:00")

    await patch_reservation(room, reservation, slotId=later.slot["id"])

    assert [await get_available_count(room), await get_available_count(later)] == [6, 0]


async def test_move_into_a_taken_slot_is_refused(room):
    reservation = await create_reservation(room, 2)
    later = await add_slot(room, "16:00")
    await create_reservation(later, 2)

    response = await patch_reservation(room, reservation, slotId=later.slot["id"])

    assert response.json()["code"] == "capacity_exceeded"


async def test_cancellation_frees_the_slot(room):
    await cancel_reservation(room, await create_reservation(room, 2))

    assert await get_available_count(room) == 6


async def test_overdue_hold_gives_way_to_another_party(room, clock):
    await create_booking(room, 2)
    clock.advance_time(minutes=30)

    assert await get_available_count(room) == 6
    assert (await post_reservation(room, 2)).status_code == 201


@pytest.mark.parametrize(
    ("count", "action"),
    [(2, "reservation.private_slot_overridden"), (1, "reservation.party_size_overridden")],
)
async def test_override_is_recorded(room, count, action):
    await create_reservation(room, 2)

    reservation = await create_reservation(room, count, overrideCapacity=True)

    history = (await get_reservation(room, reservation))["history"]
    assert action in [entry["action"] for entry in history]


async def test_generated_slots_are_private(room):
    await create_rule(room)

    slots = await get_json(room.owner, "/slots", locationId=room.location["id"], date="2027-07-12")

    assert {(slot["isPrivate"], slot["minPartySize"]) for slot in slots["items"]} == {(True, 2)}


@pytest.mark.parametrize(
    ("values", "field"),
    [({"minPartySize": 7}, "minPartySize"), ({"admission": "open"}, "admission")],
)
async def test_contradictory_settings_are_refused(venue, values, field):
    body = {"name": "Vault", "durationMin": 60, "capacity": 6, "onlineSellable": True}
    body |= {"locationId": venue.location["id"], "isPrivate": True} | values

    response = await venue.owner.post("/activities", json=body)

    assert response.status_code == 422
    assert field in response.text
