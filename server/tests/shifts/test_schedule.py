import asyncio

import pytest

from tests.support.factories import (
    authenticate_member,
    create_activity,
    create_member,
    create_member_client,
    create_reservation,
    create_slot,
    create_venue,
    get_invalid_fields,
    get_json,
    post_json,
)
from tests.support.resources import make_private
from tests.support.team import patch_member

MONDAY = "2027-07-05"


@pytest.fixture
async def hugo(venue, castle):
    location_ids = [venue.location["id"], castle["id"]]
    return await create_member(venue, "staff", displayName="Hugo", locationIds=location_ids)


def build_shift(member, start="07-09T09:00", end="07-09T13:00", **values):
    return {
        "memberId": member["id"],
        "startsAt": f"2027-{start}:00+02:00",
        "endsAt": f"2027-{end}:00+02:00",
    } | values


async def post_shift(venue, member, *times, **values):
    body = {"locationId": venue.location["id"]} | build_shift(member, *times, **values)
    return await venue.owner.post("/shifts", json=body)


async def create_shift(venue, member, *times, **values):
    response = await post_shift(venue, member, *times, **values)
    assert response.status_code == 201, response.text
    return response.json()


async def create_resource(venue, location=None):
    location_id = (location or venue.location)["id"]
    return await post_json(venue.owner, "/resources", locationId=location_id, name="Arena")


async def get_schedule(venue, start_date=MONDAY, client=None):
    return await get_json(
        client or venue.owner, "/schedule", locationId=venue.location["id"], startDate=start_date
    )


async def list_conflicts(venue, start_date=MONDAY):
    return [
        (conflict["kind"], [shift["id"] for shift in conflict["shifts"]])
        for conflict in (await get_schedule(venue, start_date))["conflicts"]
    ]


async def copy_previous_week(venue, start_date="2027-07-12"):
    return await post_json(
        venue.owner,
        "/schedule/copy-previous-week",
        locationId=venue.location["id"],
        startDate=start_date,
    )


async def test_overlapping_shifts_of_a_member_conflict(venue, hugo):
    first = await create_shift(venue, hugo, "07-09T09:00", "07-09T18:00")
    second = await create_shift(venue, hugo, "07-09T10:00", "07-09T11:00")
    third = await create_shift(venue, hugo, "07-09T17:59", "07-09T19:00")

    assert await list_conflicts(venue) == [("member", [first["id"], second["id"], third["id"]])]


async def test_touching_shifts_do_not_conflict(venue, hugo):
    resource = await create_resource(venue)
    await create_shift(venue, hugo, "07-09T09:00", "07-09T13:00", resourceId=resource["id"])
    await create_shift(venue, hugo, "07-09T13:00", "07-09T17:00", resourceId=resource["id"])

    assert await list_conflicts(venue) == []


async def test_double_booked_resource_conflicts(venue, hugo):
    resource = await create_resource(venue)
    first = await create_shift(venue, hugo, resourceId=resource["id"])
    second = await create_shift(
        venue, await create_member(venue, "staff"), resourceId=resource["id"]
    )

    assert await list_conflicts(venue) == [("resource", [first["id"], second["id"]])]


async def test_conflict_with_another_location_reveals_only_its_name_and_times(venue, hugo, castle):
    await create_shift(venue, hugo)
    await create_shift(
        venue, hugo, "07-09T12:00", "07-09T14:00", locationId=castle["id"], note="Private tour"
    )
    manager = await create_member_client(venue, "manager")

    [conflict] = (await get_schedule(venue, client=manager))["conflicts"]

    assert [(shift["locationName"], shift["note"]) for shift in conflict["shifts"]] == [
        ("Parc des Cimes", ""),
        ("Castle", ""),
    ]


@pytest.mark.parametrize("start_date", [MONDAY, "2027-07-12"])
async def test_conflict_across_two_weeks_shows_in_both(venue, hugo, start_date):
    first = await create_shift(venue, hugo, "07-11T20:00", "07-12T02:00")
    second = await create_shift(venue, hugo, "07-12T01:00", "07-12T05:00")

    assert await list_conflicts(venue, start_date) == [("member", [first["id"], second["id"]])]


async def test_hours_span_locations_and_count_an_overlap_once(venue, hugo, castle):
    await create_shift(venue, hugo, "07-09T09:00", "07-09T13:00")
    await create_shift(venue, hugo, "07-09T12:00", "07-09T14:30", locationId=castle["id"])
    await create_shift(venue, hugo, "07-12T00:00", "07-12T04:00")

    members = (await get_schedule(venue))["members"]

    assert {item["displayName"]: item["scheduledMin"] for item in members} == {
        "Claire": 0,
        "Hugo": 330,
    }


async def test_staff_see_only_their_own_shifts(venue, server, hugo):
    own_shift = await create_shift(venue, hugo)
    await create_shift(venue, await create_member(venue, "cashier"))

    schedule = await get_schedule(venue, client=await authenticate_member(server, hugo))

    assert [shift["id"] for shift in schedule["shifts"]] == [own_shift["id"]]
    assert [member["displayName"] for member in schedule["members"]] == ["Hugo"]


@pytest.mark.parametrize("end", ["07-09T09:00", "07-09T08:00", "07-10T10:01"])
async def test_shift_ends_within_25_hours_after_its_start(venue, hugo, end):
    response = await post_shift(venue, hugo, "07-09T09:00", end)

    assert get_invalid_fields(response) == ["endsAt"]


async def test_shift_refuses_a_member_of_another_location(venue, castle):
    member = await create_member(venue, "staff", locationIds=[castle["id"]])

    assert (await post_shift(venue, member)).json()["code"] == "member_not_at_location"


async def test_shift_refuses_a_member_of_another_organization(venue, server):
    member = await create_member(await create_venue(server), "owner")

    assert (await post_shift(venue, member)).status_code == 404


async def test_shift_refuses_a_resource_of_another_location(venue, hugo, castle):
    resource = await create_resource(venue, castle)

    assert (await post_shift(venue, hugo, resourceId=resource["id"])).status_code == 422


async def test_manager_cannot_delete_a_shift_of_another_location(venue, hugo, castle):
    shift = await create_shift(venue, hugo, locationId=castle["id"])
    manager = await create_member_client(venue, "manager")

    response = await manager.delete(f"/shifts/{shift['id']}")

    assert response.json()["code"] == "location_denied"


async def test_update_rejects_a_stale_version(venue, hugo):
    path = f"/shifts/{(await create_shift(venue, hugo))['id']}"
    await venue.owner.put(path, json=build_shift(hugo, note="Gate", version=1))

    response = await venue.owner.put(path, json=build_shift(hugo, note="Café", version=1))

    assert response.json()["code"] == "version_conflict"


async def test_deleting_a_resource_keeps_its_shifts(venue, hugo):
    resource = await create_resource(venue)
    await create_shift(venue, hugo, resourceId=resource["id"])

    await venue.owner.delete(f"/resources/{resource['id']}")

    assert [shift["resourceId"] for shift in (await get_schedule(venue))["shifts"]] == [None]


async def test_copy_keeps_wall_clock_times_across_a_clock_change(venue, hugo):
    await create_shift(venue, hugo, "10-29T09:00", "10-29T17:00")

    await copy_previous_week(venue, "2027-11-01")

    [shift] = (await get_schedule(venue, "2027-11-01"))["shifts"]
    assert (shift["startsAt"], shift["endsAt"]) == ("2027-11-05T08:00:00Z", "2027-11-05T16:00:00Z")


async def test_simultaneous_copies_add_each_shift_once(venue, hugo):
    await create_shift(venue, hugo)

    results = await asyncio.gather(*(copy_previous_week(venue) for _ in range(3)))

    assert sorted(result["copiedCount"] for result in results) == [0, 0, 1]


async def test_copy_skips_a_deactivated_member(venue, hugo):
    await create_shift(venue, hugo)
    await patch_member(venue.owner, hugo, active=False)

    assert await copy_previous_week(venue) == {"copiedCount": 0, "skippedCount": 1}


async def test_guides_are_the_members_on_the_activity_during_the_slot(venue, hugo):
    treetop_id, canoe = venue.activity["id"], await create_activity(venue.owner, venue.location)
    colleague = await create_member(venue, "staff")
    await create_shift(venue, hugo, "07-10T13:00", "07-10T18:00", activityId=treetop_id)
    await create_shift(venue, colleague, "07-10T09:00", "07-10T14:00", activityId=treetop_id)
    await create_shift(venue, colleague, "07-10T14:00", "07-10T18:00", activityId=canoe["id"])

    page = await get_json(venue.owner, f"/slots/{venue.slot['id']}/guides")

    assert [guide["displayName"] for guide in page["items"]] == ["Hugo"]


async def test_activity_plan_sums_the_slots_of_a_day(venue):
    await create_slot(venue.owner, venue.activity, "2027-07-10T16:00:00+02:00")
    await create_reservation(venue, adult_count=3)

    page = await get_json(
        venue.owner, "/schedule/activities", locationId=venue.location["id"], startDate=MONDAY
    )

    [day] = page["items"]
    assert (day["slotCount"], day["bookedCount"], day["capacity"]) == (2, 3, 20)


async def test_activity_plan_counts_the_taken_slots_of_a_private_activity(venue):
    await make_private(venue)
    await create_slot(venue.owner, venue.activity, "2027-07-10T16:00:00+02:00")
    await create_reservation(venue, adult_count=3)

    page = await get_json(
        venue.owner, "/schedule/activities", locationId=venue.location["id"], startDate=MONDAY
    )

    [day] = page["items"]
    assert (day["isPrivate"], day["bookedSlotCount"], day["slotCount"]) == (True, 1, 2)
