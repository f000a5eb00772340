from dataclasses import replace
from random import Random
from uuid import UUID

import pytest
from sqlalchemy import update

from gatehouse.scheduling.models import Slot, SlotStatus
from tests.support.factories import (
    build_lines,
    build_reservation,
    cancel_reservation,
    create_member_client,
    create_reservation,
    create_slot,
    get_json,
    get_slot,
    patch_reservation,
    post_reservation,
)
from tests.support.online_booking import (
    create_booking,
    get_booking,
    get_public_slot,
    open_checkout,
    post_booking,
    send_webhook,
)
from tests.support.resources import (
    add_activity,
    add_slot,
    create_resource,
    create_use,
    get_available_count,
    list_resource_days,
    open_till,
)
from tests.support.sales import build_ticket_line, create_sale, post_sale


async def test_activity_is_refused_while_another_has_the_only_arena(laser_tag, archery):
    await create_reservation(laser_tag)

    problem = (await post_reservation(archery, 2)).json()

    assert problem["code"] == "capacity_exceeded"
    assert (problem["values"]["resourceName"], problem["values"]["availableCount"]) == ("Arena", 0)


async def test_activity_is_accepted_when_the_other_ends(laser_tag, archery):
    await create_reservation(laser_tag)

    response = await post_reservation(await add_slot(archery, "15:00"), 2)

    assert response.status_code == 201


async def test_slot_that_has_the_arena_takes_more_parties(laser_tag, archery):
    await create_reservation(laser_tag, 2)

    await create_reservation(laser_tag, 3)

    assert await get_available_count(laser_tag) == 5


async def test_slot_names_the_resource_that_limits_it(laser_tag, archery):
    await create_reservation(laser_tag)

    assert (await get_slot(archery))["limitingResourceName"] == "Arena"
    assert (await get_slot(laser_tag))["limitingResourceName"] is None


async def test_widget_shows_sold_out_without_naming_the_resource(laser_tag, archery):
    await create_reservation(laser_tag)

    assert (await get_public_slot(archery))["status"] == "sold_out"
    assert "Arena" not in (await post_booking(archery)).text


async def test_widget_month_reflects_the_resource(laser_tag, archery):
    await create_reservation(laser_tag)

    path = f"{archery.public_path}/activities/{archery.activity['id']}/days"
    days = await get_json(archery.visitor, path, month="2027-07-01")

    assert days["items"] == [{"businessDate": "2027-07-10", "status": "sold_out"}]


@pytest.mark.parametrize("month", ["07", "08", "12"])
async def test_next_available_date_skips_slots_without_the_resource(laser_tag, archery, month):
    await create_reservation(laser_tag)
    later_slot = await create_slot(laser_tag.owner, laser_tag.activity, f"2027-{month}-20T09:00Z")
    await create_reservation(replace(laser_tag, slot=later_slot))
    for day in (20, 21):
        await create_slot(archery.owner, archery.activity, f"2027-{month}-{day}T09:00Z")

    activities = (await get_json(laser_tag.visitor, laser_tag.public_path))["activities"]

    dates = [activity["nextAvailableDate"] for activity in activities]
    assert dates == ["2027-07-10", f"2027-{month}-21"]


async def test_use_from_the_previous_day_limits_the_day_strip(river):
    await create_reservation(await add_slot(river, "23:30"), 5)
    await create_slot(river.owner, river.activity, "2027-07-11T00:30:00+02:00")

    days = await get_json(
        river.owner, "/days", locationId=river.location["id"], startDate="2027-07-11", dayCount=1
    )

    assert [day["availableCount"] for day in days["items"]] == [3]


async def test_cancellation_frees_the_resource(laser_tag, archery):
    await cancel_reservation(laser_tag, await create_reservation(laser_tag))

    assert await get_available_count(archery) == 10


async def test_departures_offer_the_canoes_that_are_not_out(river):
    await create_reservation(river, 5)

    departures = [river, await add_slot(river, "14:00"), await add_slot(river, "15:00")]

    assert [await get_available_count(departure) for departure in departures] == [3, 3, 8]


async def test_uses_that_follow_each_other_are_not_added(river):
    await create_reservation(river, 5)
    await create_reservation(await add_slot(river, "15:00"), 4)
    between = await add_slot(river, "14:00")

    assert await get_available_count(between) == 3
    assert (await post_reservation(between, 3)).status_code == 201


async def test_reset_time_blocks_slots_before_and_after(online, arena):
    await create_use(online, arena, "slot", resetMin=15)
    await create_reservation(online)

    slots = [await add_slot(online, time) for time in ("12:45", "13:00", "15:00", "15:15")]

    assert [await get_available_count(slot) for slot in slots] == [10, 0, 0, 10]


async def test_scarcest_resource_sets_the_limit(river):
    await create_use(river, await create_resource(river, "Paddles", 7), "person", quantity=2)

    slot = await get_slot(river)

    assert (slot["availableCount"], slot["limitingResourceName"]) == (3, "Paddles")


async def test_private_slot_is_full_when_too_few_units_remain_for_a_party(river, canoes):
    tour = await add_activity(river, "Tour", isPrivate=True, minPartySize=4)
    await create_use(tour, canoes, "person")
    await create_reservation(river, 5)

    assert await get_available_count(await add_slot(tour, "14:00")) == 0


async def test_party_reuses_its_own_units_when_it_moves(river):
    reservation = await create_reservation(await add_slot(river, "14:00"), 8)

    response = await patch_reservation(river, reservation, slotId=river.slot["id"])

    assert response.status_code == 200


async def test_slots_offer_a_reservation_its_own_units(river):
    reservation = await create_reservation(river, 5)
    later = await add_slot(river, "14:00")

    query = {"locationId": river.location["id"], "date": "2027-07-10"}
    slots = await get_json(river.owner, "/slots", **query, reservationId=reservation["id"])

    assert {slot["id"]: slot["availableCount"] for slot in slots["items"]}[later.slot["id"]] == 8


async def test_party_cannot_grow_beyond_the_free_units(river):
    reservation = await create_reservation(river, 2)
    await create_reservation(await add_slot(river, "14:00"), 5)

    response = await patch_reservation(river, reservation, lines=build_lines(river, 4))

    assert response.json()["values"]["availableCount"] == 1


async def test_till_picks_the_next_slot_with_free_units(river):
    await create_reservation(river, 7)
    await add_slot(river, "14:00")
    await add_slot(river, "15:00")

    sale = await create_sale(await open_till(river), [build_ticket_line(river.adult, 2)])

    assert sale["reservations"][0]["startsAt"] == "2027-07-10T13:00:00Z"


async def test_one_basket_cannot_take_the_arena_twice(laser_tag, archery):
    lines = [build_ticket_line(game.adult, slotId=game.slot["id"]) for game in (laser_tag, archery)]

    response = await post_sale(await open_till(laser_tag), lines)

    assert response.json()["values"]["resourceName"] == "Arena"


async def test_hold_takes_the_resource_until_it_is_overdue(laser_tag, archery, clock):
    await create_booking(laser_tag)
    count_while_held = await get_available_count(archery)

    clock.advance_time(minutes=30)

    assert (count_while_held, await get_available_count(archery)) == (0, 10)


async def test_late_payment_does_not_restore_a_hold_whose_resource_was_sold(
    laser_tag, archery, clock
):
    booking = await create_booking(laser_tag)
    checkout = await open_checkout(laser_tag, booking["payment"])
    clock.advance_time(minutes=30)
    await create_reservation(archery)

    response = await send_webhook(laser_tag, checkout)

    assert response.status_code == 204
    assert (await get_booking(laser_tag, booking))["status"] == "expired"


async def test_schedule_shows_the_peak_use_of_a_day(river):
    await create_reservation(river, 5)
    await create_reservation(await add_slot(river, "14:00"), 2)
    await create_reservation(await add_slot(river, "15:00"), 4)

    [day] = await list_resource_days(river)

    assert (day["peakCount"], day["conflicts"]) == (7, [])
    assert [use["unitCount"] for use in day["uses"]] == [5, 2, 4]


async def test_override_appears_in_the_schedule_as_a_conflict(laser_tag, archery):
    await create_reservation(laser_tag)

    await create_reservation(archery, overrideCapacity=True)

    [day] = await list_resource_days(archery)
    assert day["conflicts"] == [
        {
            "startsAt": "2027-07-10T12:30:00Z",
            "endsAt": "2027-07-10T13:00:00Z",
            "peakCount": 2,
            "slotIds": [laser_tag.slot["id"], archery.slot["id"]],
        }
    ]


async def test_cashier_cannot_override_a_resource(laser_tag, archery):
    await create_reservation(laser_tag)
    cashier = await create_member_client(archery, "cashier")

    body = build_reservation(archery, overrideCapacity=True)

    assert (await cashier.post("/reservations", json=body)).status_code == 403


async def test_cancelled_slot_takes_nothing(laser_tag, archery):
    await create_reservation(laser_tag)

    await laser_tag.server.execute_sql(
        update(Slot)
        .where(Slot.id == UUID(laser_tag.slot["id"]))
        .values(status=SlotStatus.CANCELLED)
    )

    assert await get_available_count(archery) == 10
    assert await list_resource_days(archery) == []


@pytest.mark.parametrize("seed", range(2))
async def test_random_bookings_get_exactly_what_slots_offer(river, canoes, seed):
    random = Random(seed)
    tour = await add_activity(river, "Tour", durationMin=45, isPrivate=True)
    await create_use(tour, canoes, "slot", quantity=3, resetMin=20)
    slots = [river, *[await add_slot(river, time) for time in ("14:00", "15:00", "16:00")]]
    slots += [await add_slot(tour, time) for time in ("12:00", "14:30", "15:30")]
    reservations = []

    for _ in range(25):
        slot, count = random.choice(slots), random.randint(1, 4)
        is_offered = count <= await get_available_count(slot)
        response = await post_reservation(slot, count)
        assert response.is_success == is_offered
        if is_offered:
            reservations.append(response.json())
        elif reservations:
            await cancel_reservation(river, reservations.pop(random.randrange(len(reservations))))
        assert all(day["peakCount"] <= 8 for day in await list_resource_days(river))
