import asyncio

import pytest

from tests.support.factories import (
    build_reservation,
    cancel_reservation,
    create_activity,
    create_reservation,
    create_slot,
    create_ticket_type,
    patch_record,
    read_json,
)
from tests.support.opening_hours import (
    book_first_slot,
    create_rule,
    list_slots,
    list_start_times,
    replace_rule,
)


@pytest.fixture
async def rule(venue):
    return await create_rule(venue)


def list_keep_reasons(response):
    return [slot["reason"] for slot in read_json(response)["slotChanges"]["keptSlots"]]


async def test_change_replaces_unbooked_slots(venue, rule):
    response = await replace_rule(venue, rule, startTimes=["11:00", "15:00"])

    changes = read_json(response)["slotChanges"]
    assert (changes["addedCount"], changes["removedCount"], changes["keptCount"]) == (7, 7, 0)
    assert await list_start_times(venue) == ["11:00", "15:00"]


async def test_change_keeps_and_lists_a_booked_slot(venue, rule):
    await book_first_slot(venue)

    response = await replace_rule(venue, rule, startTimes=["11:00"])

    assert list_keep_reasons(response) == ["booked"]
    assert await list_start_times(venue) == ["10:00", "11:00"]


@pytest.mark.parametrize(
    ("edit", "expected_reason"),
    [({"status": "closed"}, "manual_close"), ({"capacity": 4}, "manual_capacity")],
)
async def test_change_keeps_and_lists_a_manually_edited_slot(venue, rule, edit, expected_reason):
    edited_slot = read_json(
        await patch_record(venue, "slots", (await list_slots(venue))[0], **edit)
    )

    response = await replace_rule(venue, rule, startTimes=["11:00"])

    assert list_keep_reasons(response) == [expected_reason]
    assert (await list_slots(venue))[0] == edited_slot


async def test_change_does_not_reopen_a_closed_slot_that_the_rule_still_has(venue, rule):
    await patch_record(venue, "slots", (await list_slots(venue))[0], status="closed")

    await replace_rule(venue, rule, startTimes=["10:00"])

    assert [slot["status"] for slot in await list_slots(venue)] == ["closed"]


async def test_change_cancels_a_slot_whose_bookings_were_all_cancelled(venue, rule):
    await cancel_reservation(venue, await book_first_slot(venue))

    await replace_rule(venue, rule, startTimes=["15:00"])

    assert [slot["status"] for slot in await list_slots(venue)] == ["cancelled", "open"]


async def test_cancelled_slot_reopens_when_a_rule_has_its_time_again(venue, rule):
    await cancel_reservation(venue, await book_first_slot(venue))
    await replace_rule(venue, rule, startTimes=["15:00"])

    await create_rule(venue, startTimes=["10:00"])

    assert [slot["status"] for slot in await list_slots(venue)] == ["open", "open"]


async def test_stale_change_is_refused(venue, rule):
    await replace_rule(venue, rule, startTimes=["11:00"])

    response = await replace_rule(venue, rule, startTimes=["12:00"])

    assert response.json()["code"] == "version_conflict"


async def test_deleting_a_rule_leaves_one_off_slots(venue, rule):
    await create_slot(venue.owner, venue.activity, "2027-07-12T20:00:00+02:00")

    await venue.owner.delete(f"/opening-rules/{rule['id']}", params={"version": 1})

    assert await list_start_times(venue) == ["20:00"]


async def test_booked_all_day_slot_keeps_its_hours_and_stays_the_only_one(venue):
    garden = await create_activity(venue.owner, venue.location, admission="open")
    entry = await create_ticket_type(venue.owner, garden)
    rule = await create_rule(venue, garden, openingTime="09:00", closingTime="18:00")
    [slot] = await list_slots(venue)
    lines = [{"ticketTypeId": entry["id"], "qty": 1}]
    await create_reservation(venue, slotId=slot["id"], lines=lines)

    await replace_rule(venue, rule, openingTime="10:00", closingTime="18:00")

    assert await list_start_times(venue) == ["09:00"]
    assert await list_start_times(venue, "2027-07-13") == ["10:00"]


async def test_new_capacity_skips_a_manual_capacity(venue, rule):
    await patch_record(venue, "slots", (await list_slots(venue))[0], capacity=4)

    await patch_record(venue, "activities", venue.activity, capacity=20)

    assert [slot["capacity"] for slot in await list_slots(venue)] == [4, 20]


async def test_new_capacity_stops_at_the_booked_count(venue, rule):
    await book_first_slot(venue, adult_count=8)

    response = await patch_record(venue, "activities", venue.activity, capacity=5)

    assert list_keep_reasons(response) == ["booked"]
    assert [slot["capacity"] for slot in await list_slots(venue)] == [8, 5]


async def test_new_duration_skips_a_booked_slot(venue, rule):
    await book_first_slot(venue)

    await patch_record(venue, "activities", venue.activity, durationMin=90)

    assert [slot["endsAt"][11:16] for slot in await list_slots(venue)] == ["09:00", "14:30"]


async def test_bookings_during_a_change_either_keep_their_slot_or_are_refused(venue, rule):
    slots = [slot for day in range(12, 17) for slot in await list_slots(venue, f"2027-07-{day}")]
    bodies = [build_reservation(venue, slotId=slot["id"]) for slot in slots]

    change, *bookings = await asyncio.gather(
        replace_rule(venue, rule, startTimes=["11:00"]),
        *(venue.owner.post("/reservations", json=body) for body in bodies),
    )

    statuses = [response.status_code for response in bookings]
    assert set(statuses) <= {201, 404, 409}
    assert len(list_keep_reasons(change)) == statuses.count(201)


async def test_rule_takes_over_the_time_of_a_removed_one_off_slot(venue):
    await cancel_reservation(venue, await create_reservation(venue))
    await venue.owner.delete(f"/slots/{venue.slot['id']}")

    await create_rule(venue, startDate="2027-07-10", startTimes=["14:00"])

    assert [slot["status"] for slot in await list_slots(venue, "2027-07-10")] == ["open"]
