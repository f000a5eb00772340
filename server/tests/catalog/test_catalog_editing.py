from datetime import UTC, datetime

import pytest

from tests.support.factories import (
    create_activity,
    create_location,
    create_member_client,
    create_reservation,
    create_venue,
    get_reservation,
    patch_record,
    post_reservation,
    read_json,
)
from tests.support.opening_hours import book_first_slot, build_opening_rule, create_rule, list_slots


async def test_price_change_alters_nothing_that_was_sold(venue):
    reservation = await create_reservation(venue, adult_count=2)

    await patch_record(venue, "ticket-types", venue.adult, priceCents=3000)

    assert (await get_reservation(venue, reservation))["totalCents"] == 5000


async def test_price_change_applies_to_the_next_booking(venue):
    await patch_record(venue, "ticket-types", venue.adult, priceCents=3000)

    assert (await create_reservation(venue, adult_count=2))["totalCents"] == 6000


async def test_manager_of_another_location_cannot_edit_the_catalog(venue, castle):
    manager = await create_member_client(venue, "manager", locationIds=[castle["id"]])
    date_range = {"startDate": "2027-07-12", "endDate": "2027-07-12"}

    responses = [
        await manager.patch(f"/ticket-types/{venue.adult['id']}", json={"version": 1}),
        await manager.patch(f"/activities/{venue.activity['id']}", json={"version": 1}),
        await manager.post(
            "/opening-rules", json=build_opening_rule(activityId=venue.activity["id"])
        ),
        await manager.post("/closures", json={"locationId": venue.location["id"]} | date_range),
    ]

    assert [response.json()["code"] for response in responses] == ["location_denied"] * 4


async def test_another_organization_does_not_find_the_records(venue, server):
    rule = await create_rule(venue)
    other_owner = (await create_venue(server)).owner

    responses = [
        await other_owner.patch(f"/locations/{venue.location['id']}", json={"version": 1}),
        await other_owner.get("/opening-rules", params={"activityId": venue.activity["id"]}),
        await other_owner.delete(f"/opening-rules/{rule['id']}", params={"version": 1}),
        await other_owner.delete(f"/slots/{venue.slot['id']}"),
    ]

    assert [response.status_code for response in responses] == [404] * 4


async def test_archived_ticket_type_cannot_be_booked(venue):
    await patch_record(venue, "ticket-types", venue.adult, archived=True)

    response = await post_reservation(venue)

    assert response.status_code == 422


@pytest.mark.parametrize("hour", [8, 18], ids=["before the slot", "after the slot"])
async def test_archived_activity_cannot_be_booked(venue, clock, hour):
    clock.now = datetime(2027, 7, 10, hour, tzinfo=UTC)
    await patch_record(venue, "activities", venue.activity, archived=True)

    response = await post_reservation(venue)

    assert response.json()["code"] == "slot_closed"


async def test_archiving_leaves_only_booked_slots_and_closes_them(venue):
    await create_rule(venue)
    await book_first_slot(venue)

    await patch_record(venue, "activities", venue.activity, archived=True)

    assert [(s["status"], s["bookedCount"]) for s in await list_slots(venue)] == [("closed", 2)]


async def test_restoring_an_activity_brings_its_slots_back(venue):
    await create_rule(venue)
    await book_first_slot(venue)
    activity = read_json(await patch_record(venue, "activities", venue.activity, archived=True))

    await patch_record(venue, "activities", activity, archived=False)

    assert [slot["status"] for slot in await list_slots(venue)] == ["open", "open"]


async def test_admission_cannot_change_once_there_are_slots(venue):
    response = await patch_record(venue, "activities", venue.activity, admission="open")

    assert response.json()["code"] == "admission_locked"


async def test_timezone_change_moves_untouched_slots_to_the_new_wall_clock(venue):
    venue.location = await create_location(venue.owner, name="Castle")
    await create_rule(venue, await create_activity(venue.owner, venue.location))

    read_json(await patch_record(venue, "locations", venue.location, timezone="Indian/Reunion"))

    assert [slot["startsAt"][11:16] for slot in await list_slots(venue)] == ["06:00", "11:00"]


async def test_timezone_change_is_refused_after_a_booking(venue):
    await venue.owner.delete(f"/slots/{venue.slot['id']}")
    await create_rule(venue)
    await book_first_slot(venue)

    response = await patch_record(venue, "locations", venue.location, timezone="Indian/Reunion")

    assert response.json()["code"] == "timezone_locked"


async def test_location_with_bookings_can_be_renamed(venue):
    await create_reservation(venue)

    response = await patch_record(
        venue, "locations", venue.location, name="Grands Pins", timezone="Europe/Paris"
    )

    assert read_json(response)["name"] == "Grands Pins"
