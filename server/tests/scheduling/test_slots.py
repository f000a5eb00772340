from tests.support.factories import (
    build_lines,
    build_reservation,
    cancel_reservation,
    create_member_client,
    create_reservation,
    create_slot,
    get_json,
    get_reservation,
    get_slot,
    patch_reservation,
    patch_slot,
    post_reservation,
)
from tests.support.opening_hours import list_slots


async def test_booking_above_capacity_is_refused_with_the_available_count(venue):
    await create_reservation(venue, 8)

    response = await post_reservation(venue, 3)

    assert response.json()["code"] == "capacity_exceeded"
    assert response.json()["values"]["availableCount"] == 2


async def test_booking_can_fill_the_slot_exactly(venue):
    await create_reservation(venue, 10)

    assert (await get_slot(venue))["availableCount"] == 0


async def test_override_books_above_capacity_and_is_recorded(venue):
    reservation = await create_reservation(venue, 12, overrideCapacity=True)

    detail = await get_reservation(venue, reservation)
    assert detail["history"][0]["details"] == {"capacity": 10, "bookedCount": 12}


async def test_cashier_cannot_override_capacity(venue):
    cashier = await create_member_client(venue, "cashier")

    body = build_reservation(venue, 12, overrideCapacity=True)
    response = await cashier.post("/reservations", json=body)

    assert response.status_code == 403


async def test_closed_slot_cannot_be_overridden(venue):
    await patch_slot(venue, status="closed")

    response = await post_reservation(venue, overrideCapacity=True)

    assert response.json()["code"] == "slot_closed"


async def test_booking_in_a_closed_slot_can_shrink(venue):
    reservation = await create_reservation(venue, 3)
    await patch_slot(venue, status="closed")

    await patch_reservation(venue, reservation, lines=build_lines(venue, 1))

    assert (await get_slot(venue))["bookedCount"] == 1


async def test_capacity_cannot_go_below_booked(venue):
    await create_reservation(venue, 8)

    response = await patch_slot(venue, capacity=7)

    assert response.json()["code"] == "capacity_below_booked"


async def test_booking_leaves_the_slot_version_unchanged(venue):
    await cancel_reservation(venue, await create_reservation(venue))

    assert (await get_slot(venue))["version"] == 1


async def test_stale_slot_version_is_a_conflict(venue):
    await patch_slot(venue, capacity=12)

    response = await patch_slot(venue, status="closed")

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


async def test_slot_belongs_to_the_calendar_day_of_its_location(venue):
    slot = await create_slot(venue.owner, venue.activity, "2027-07-10T22:30:00Z")

    page = await get_json(venue.owner, "/slots", locationId=venue.location["id"], date="2027-07-11")

    assert [item["id"] for item in page["items"]] == [slot["id"]]


async def test_duplicate_slot_is_refused(venue):
    body = {"activityId": venue.activity["id"], "startsAt": venue.slot["startsAt"]}

    assert (await venue.owner.post("/slots", json=body)).json()["code"] == "slot_exists"


async def test_day_summary_counts_only_open_slots(venue):
    await create_slot(venue.owner, venue.activity, "2027-07-10T16:00:00+02:00", capacity=4)
    await patch_slot(venue, status="closed")

    page = await get_json(
        venue.owner, "/days", locationId=venue.location["id"], startDate="2027-07-09", dayCount=3
    )

    assert page["items"] == [
        {"businessDate": "2027-07-10", "openSlotCount": 1, "availableCount": 4}
    ]


async def test_one_off_slot_can_be_removed(venue):
    await venue.owner.delete(f"/slots/{venue.slot['id']}")

    assert await list_slots(venue, "2027-07-10") == []


async def test_booked_one_off_slot_cannot_be_removed(venue):
    await create_reservation(venue)

    response = await venue.owner.delete(f"/slots/{venue.slot['id']}")

    assert response.json()["code"] == "slot_not_removable"
