import pytest

from tests.support.factories import create_activity, get_invalid_fields, patch_record, post_json
from tests.support.opening_hours import (
    MONDAY,
    book_first_slot,
    create_closure,
    create_rule,
    list_slots,
    list_start_times,
)


@pytest.fixture(autouse=True)
async def rule(venue):
    return await create_rule(venue)


async def list_statuses(venue, day=MONDAY):
    return [slot["status"] for slot in await list_slots(venue, day)]


async def set_range_status(venue, status):
    body = {"locationId": venue.location["id"], "startDate": MONDAY, "endDate": "2027-07-13"}
    return await post_json(venue.owner, "/slots/range-status", status=status, **body)


async def test_closure_removes_the_slots_of_its_days_only(venue):
    await create_closure(venue)

    assert await list_start_times(venue, MONDAY) == []
    assert await list_start_times(venue, "2027-07-13") == ["10:00", "15:00"]


async def test_closure_of_another_activity_changes_nothing(venue):
    canoe = await create_activity(venue.owner, venue.location, name="Canoe")

    await create_closure(venue, activityId=canoe["id"])

    assert await list_statuses(venue) == ["open", "open"]


async def test_closure_closes_and_lists_a_booked_slot(venue):
    await book_first_slot(venue)

    closure = await create_closure(venue)

    assert [slot["bookedCount"] for slot in closure["slotChanges"]["keptSlots"]] == [2]
    assert await list_statuses(venue) == ["closed"]


async def test_later_rule_generates_nothing_on_a_closure_day(venue):
    await create_closure(venue)

    await create_rule(venue, startTimes=["18:00"])

    assert await list_slots(venue) == []


async def test_deleting_a_closure_restores_its_days(venue):
    await book_first_slot(venue)
    closure = await create_closure(venue)

    await venue.owner.delete(f"/closures/{closure['id']}")

    assert await list_statuses(venue) == ["open", "open"]


async def test_deleting_a_closure_does_not_undo_a_manual_close(venue):
    await patch_record(venue, "slots", (await list_slots(venue))[0], status="closed")
    closure = await create_closure(venue)

    await venue.owner.delete(f"/closures/{closure['id']}")

    assert await list_statuses(venue) == ["closed", "open"]


async def test_closure_that_ends_before_it_starts_is_refused(venue):
    body = {"locationId": venue.location["id"], "startDate": "2027-07-13", "endDate": MONDAY}

    response = await venue.owner.post("/closures", json=body)

    assert get_invalid_fields(response) == ["endDate"]


async def test_closing_a_range_closes_its_slots_and_counts_their_bookings(venue):
    await book_first_slot(venue)

    result = await set_range_status(venue, "closed")

    assert result == {"slotCount": 4, "bookedCount": 2}
    assert await list_statuses(venue, "2027-07-13") == ["closed", "closed"]
    assert await list_statuses(venue, "2027-07-14") == ["open", "open"]


async def test_reopening_a_range_skips_closure_days(venue):
    await set_range_status(venue, "closed")
    await create_closure(venue)

    await set_range_status(venue, "open")

    assert await list_statuses(venue, MONDAY) == ["closed", "closed"]
    assert await list_statuses(venue, "2027-07-13") == ["open", "open"]
