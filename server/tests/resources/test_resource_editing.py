from uuid import UUID

from sqlalchemy import update

from gatehouse.scheduling.models import Slot
from tests.support.factories import (
    create_location,
    create_member,
    create_reservation,
    get_json,
    patch_record,
    post_json,
    read_json,
)
from tests.support.integrity import find_violations
from tests.support.online_booking import create_booking, get_booking, open_checkout, send_webhook
from tests.support.resources import (
    add_activity,
    add_slot,
    create_resource,
    create_use,
    get_available_count,
    list_resource_days,
    post_use,
)


async def test_quantity_cannot_fall_below_what_bookings_need(river, canoes):
    await create_reservation(river, 5)

    response = await patch_record(river, "resources", canoes, quantity=4)

    assert response.json()["code"] == "resource_overbooked"
    assert response.json()["values"] == {
        "resourceName": "Canoes",
        "startsAt": "2027-07-10T11:00:00Z",
        "unitCount": 5,
        "quantity": 4,
    }


async def test_confirmed_shortage_becomes_a_conflict(river, canoes):
    await create_reservation(river, 5)

    await patch_record(river, "resources", canoes, quantity=4, allowConflicts=True)

    [day] = await list_resource_days(river)
    assert [conflict["peakCount"] for conflict in day["conflicts"]] == [5]


async def test_past_bookings_do_not_limit_the_quantity(river, canoes, clock):
    await create_reservation(river, 5)
    clock.advance_time(hours=5)

    assert (await patch_record(river, "resources", canoes, quantity=1)).status_code == 200


async def test_existing_conflict_does_not_block_an_edit_that_lessens_it(river, canoes):
    await create_reservation(river, 10, overrideCapacity=True)

    assert (await patch_record(river, "resources", canoes, quantity=9)).status_code == 200


async def test_new_use_is_refused_when_bookings_already_overlap(laser_tag, arena):
    quiz = await add_slot(await add_activity(laser_tag, "Quiz"), "14:30")
    await create_reservation(laser_tag)
    await create_reservation(quiz)

    assert (await post_use(quiz, arena, "slot")).json()["code"] == "resource_overbooked"


async def test_longer_reset_is_refused_when_it_reaches_a_booking(online, arena):
    use = await create_use(online, arena, "slot")
    await create_reservation(online)
    await create_reservation(await add_slot(online, "15:00"))

    response = await patch_record(online, "resource-uses", use, resetMin=10)

    assert response.json()["code"] == "resource_overbooked"


async def test_removing_a_use_lifts_its_limit(online, canoes):
    use = await create_use(online, canoes, "person")

    await online.owner.delete(f"/resource-uses/{use['id']}")

    assert await get_available_count(online) == 10


async def test_resource_in_use_cannot_be_deleted(river, canoes):
    response = await river.owner.delete(f"/resources/{canoes['id']}")

    assert response.json()["values"]["activityName"] == "River"


async def test_activity_uses_a_resource_once(river, canoes):
    assert (await post_use(river, canoes, "slot")).json()["code"] == "resource_use_exists"


async def test_open_admission_cannot_use_a_resource(online, arena):
    garden = await add_activity(online, "Garden", admission="open")

    assert (await post_use(garden, arena, "slot")).status_code == 422


async def test_resource_of_another_location_is_refused(venue):
    location = await create_location(venue.owner, name="Lake")
    resource = await post_json(venue.owner, "/resources", locationId=location["id"], name="Raft")

    assert (await post_use(venue, resource, "slot")).status_code == 422


async def test_integrity_check_finds_a_slot_that_ignores_its_resources(venue):
    await create_use(venue, await create_resource(venue), "slot")
    slot_id = UUID(venue.slot["id"])

    await venue.server.execute_sql(
        update(Slot).where(Slot.id == slot_id).values(uses_resources=False)
    )

    [violation] = await find_violations(venue)
    assert "uses_resources=False" in str(violation)


async def test_shifts_conflict_only_when_they_outnumber_the_units(venue):
    desks = await create_resource(venue, "Desks", 2)
    week = {"locationId": venue.location["id"], "startDate": "2027-07-05"}
    hours = {"startsAt": "2027-07-10T09:00:00Z", "endsAt": "2027-07-10T12:00:00Z"}
    conflict_counts = []

    for _ in range(3):
        ids = {"memberId": (await create_member(venue, "staff"))["id"], "resourceId": desks["id"]}
        await post_json(venue.owner, "/shifts", locationId=venue.location["id"], **ids, **hours)
        conflict_counts.append(len((await get_json(venue.owner, "/schedule", **week))["conflicts"]))

    assert conflict_counts == [0, 0, 1]


async def test_late_payment_does_not_exceed_a_quantity_lowered_since(river, canoes, clock):
    booking = await create_booking(river, 5)
    checkout = await open_checkout(river, booking["payment"])
    clock.advance_time(minutes=30)
    body = {"version": canoes["version"], "quantity": 3}
    read_json(await river.owner.patch(f"/resources/{canoes['id']}", json=body))

    await send_webhook(river, checkout)

    assert (await get_booking(river, booking))["status"] == "expired"
