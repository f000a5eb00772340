from datetime import UTC, datetime

import pytest

from gatehouse.opening_hours.generation import extend_generated_slots
from tests.support.factories import create_activity, get_invalid_fields, post_json
from tests.support.opening_hours import (
    MONDAY,
    build_opening_rule,
    create_rule,
    list_slots,
    list_start_times,
)


async def test_rule_generates_slots_on_its_weekdays_only(venue):
    await create_rule(venue, weekdays=[1])

    assert await list_start_times(venue, MONDAY) == ["10:00", "15:00"]
    assert await list_start_times(venue, "2027-07-13") == []


async def test_interval_stops_at_the_last_slot_that_ends_by_closing_time(venue):
    await create_rule(venue, openingTime="09:00", closingTime="12:00", intervalMin=45)

    assert await list_start_times(venue) == ["09:00", "09:45", "10:30"]


async def test_hours_past_midnight_put_later_slots_on_the_next_day(venue):
    await create_rule(venue, weekdays=[1], openingTime="22:30", closingTime="02:00", intervalMin=60)

    assert await list_start_times(venue, MONDAY) == ["22:30", "23:30"]
    assert await list_start_times(venue, "2027-07-13") == ["00:30"]


async def test_wall_clock_times_hold_and_skipped_time_has_no_slot_when_clocks_advance(venue, clock):
    clock.now = datetime(2027, 3, 26, 8, tzinfo=UTC)

    await create_rule(
        venue, startDate="2027-03-27", endDate="2027-03-28", startTimes=["14:00", "02:30"]
    )

    slots = await list_slots(venue, "2027-03-27") + await list_slots(venue, "2027-03-28")
    assert [slot["startsAt"] for slot in slots] == [
        "2027-03-27T01:30:00Z",
        "2027-03-27T13:00:00Z",
        "2027-03-28T12:00:00Z",
    ]


async def test_repeated_time_has_one_slot_when_clocks_go_back(venue):
    await create_rule(venue, startDate="2027-10-31", endDate="2027-10-31", startTimes=["02:30"])

    [slot] = await list_slots(venue, "2027-10-31")
    assert (slot["startsAt"], slot["endsAt"]) == ("2027-10-31T00:30:00Z", "2027-10-31T01:30:00Z")


async def test_season_replaces_the_base_rule_on_every_day_of_its_range(venue):
    await create_rule(venue)

    await create_rule(
        venue, isSeason=True, endDate="2027-07-13", weekdays=[1], startTimes=["08:00"]
    )

    assert await list_start_times(venue, MONDAY) == ["08:00"]
    assert await list_start_times(venue, "2027-07-13") == []
    assert await list_start_times(venue, "2027-07-14") == ["10:00", "15:00"]


async def test_overlapping_base_rules_add_up_without_duplicates(venue):
    await create_rule(venue)

    await create_rule(venue, startTimes=["15:00", "18:00"])

    assert await list_start_times(venue) == ["10:00", "15:00", "18:00"]


async def test_open_admission_has_one_slot_from_opening_to_closing(venue):
    garden = await create_activity(venue.owner, venue.location, admission="open")
    await create_rule(venue, garden, openingTime="09:30", closingTime="12:00")

    await create_rule(venue, garden, openingTime="14:00", closingTime="18:00")

    [slot] = await list_slots(venue)
    assert (slot["startsAt"], slot["endsAt"]) == ("2027-07-12T07:30:00Z", "2027-07-12T16:00:00Z")


async def test_rule_skips_the_slots_that_have_ended(venue):
    await create_rule(venue, startDate="2027-07-01", startTimes=["08:00", "09:30"])

    assert await list_start_times(venue, "2027-07-09") == []
    assert await list_start_times(venue, "2027-07-10") == ["09:30", "14:00"]


async def test_rule_without_end_date_generates_a_year_ahead(venue):
    await create_rule(venue, endDate=None)

    assert await list_start_times(venue, "2028-07-10") == ["10:00", "15:00"]
    assert await list_start_times(venue, "2028-07-11") == []


async def test_periodic_task_adds_the_days_that_come_within_a_year(venue, server, clock):
    await create_rule(venue, endDate=None)
    clock.now = datetime(2027, 7, 12, 8, tzinfo=UTC)

    # The tests' database holds other organizations, which can fill a batch.
    for _ in range(3):
        await server.run_operation(extend_generated_slots)

    assert await list_start_times(venue, "2028-07-12") == ["10:00", "15:00"]
    assert await list_start_times(venue, "2028-07-13") == []


async def test_preview_shows_the_slots_and_writes_nothing(venue):
    rule = build_opening_rule(weekdays=[1])

    preview = await post_json(
        venue.owner, "/opening-rules/preview", activityId=venue.activity["id"], rule=rule
    )

    assert [len(day["slots"]) for day in preview["days"]] == [2, 0, 0, 0, 0, 0, 0]
    assert preview["slotChanges"]["addedCount"] == 2
    assert await list_slots(venue) == []


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"weekdays": []}, "weekdays"),
        ({"weekdays": [0]}, "weekdays.0"),
        ({"startTimes": ["24:00"]}, "startTimes.0"),
        ({"startTimes": ["10:00+02:00"]}, "startTimes.0"),
        ({"startTimes": []}, "openingTime"),
        ({"intervalMin": 30}, "intervalMin"),
        ({"endDate": "2027-07-11"}, "endDate"),
        ({"isSeason": True, "endDate": None}, "endDate"),
        ({"openingTime": "09:00", "closingTime": "12:00"}, "intervalMin"),
        ({"openingTime": "09:00", "closingTime": "09:30", "intervalMin": 30}, "closingTime"),
    ],
)
async def test_invalid_rule_is_refused_with_its_field(venue, values, expected_field):
    body = build_opening_rule(activityId=venue.activity["id"], **values)

    response = await venue.owner.post("/opening-rules", json=body)

    assert get_invalid_fields(response) == [expected_field]
