import asyncio
from datetime import datetime

import pytest

from gatehouse.booking_reminders.service import delete_past_reminders, schedule_reminders
from tests.support.factories import (
    cancel_reservation,
    create_customer,
    create_reservation,
    create_slot,
    patch_reservation,
    read_json,
)
from tests.support.online_booking import put_settings


@pytest.fixture
async def reservation(venue):
    """Made on 10 July for 15 July, at a venue that sends reminders and has no widget."""
    read_json(await put_settings(venue, sendsReminders=True))
    customer = await create_customer(venue.owner, email="zoe@example.org")
    slot = await create_slot(venue.owner, venue.activity, "2027-07-15T14:00:00+02:00")
    return await create_reservation(venue, slotId=slot["id"], customerId=customer["id"])


@pytest.fixture
def set_local_time(clock):
    def set_time(local_time):
        clock.now = datetime.fromisoformat(f"2027-07-{local_time}+02:00")

    return set_time


@pytest.fixture
def run_worker(server, mailer, set_local_time):
    """Returns how many reminders of the reservation have been sent so far."""

    async def run(reservation, local_time):
        set_local_time(local_time)
        await server.run_operation(delete_past_reminders)
        await asyncio.gather(*(server.run_operation(schedule_reminders) for _ in range(2)))
        await server.run_due_jobs()
        subject = f"Tomorrow: Treetop ({reservation['ref']})"
        return sum(message["Subject"] == subject for message in mailer.messages)

    return run


async def move_reservation(venue, reservation, starts_at):
    slot = await create_slot(venue.owner, venue.activity, starts_at)
    return read_json(await patch_reservation(venue, reservation, slotId=slot["id"]))


async def test_reminder_is_sent_once_from_ten_on_the_day_before(reservation, run_worker):
    local_times = ["13T12:00", "14T09:59", "14T10:00", "14T10:10", "15T10:00"]

    counts = [await run_worker(reservation, local_time) for local_time in local_times]

    assert counts == [0, 0, 1, 1, 1]


async def test_no_reminder_is_sent_at_night(reservation, run_worker):
    assert await run_worker(reservation, "14T20:00") == 0


async def test_reminders_can_be_turned_off(venue, reservation, run_worker):
    await put_settings(venue, sendsReminders=False)

    assert await run_worker(reservation, "14T10:00") == 0


async def test_booking_made_on_the_day_before_gets_none(
    venue, reservation, run_worker, set_local_time
):
    set_local_time("14T08:00")
    recent = await create_reservation(
        venue, slotId=reservation["slotId"], customerId=reservation["customerId"]
    )

    assert await run_worker(recent, "14T10:00") == 0


async def test_booking_moved_on_the_day_before_gets_none(
    venue, reservation, run_worker, set_local_time
):
    set_local_time("14T08:00")
    await move_reservation(venue, reservation, "2027-07-15T16:00:00+02:00")

    assert await run_worker(reservation, "14T10:00") == 0


async def test_moved_booking_is_reminded_of_its_new_date(venue, reservation, run_worker):
    await run_worker(reservation, "14T10:00")

    await move_reservation(venue, reservation, "2027-07-18T14:00:00+02:00")

    assert await run_worker(reservation, "17T10:00") == 2


async def test_cancellation_stops_a_scheduled_reminder(
    venue, reservation, server, run_worker, set_local_time
):
    set_local_time("14T10:00")
    await server.run_operation(schedule_reminders)

    read_json(await cancel_reservation(venue, reservation))

    assert await run_worker(reservation, "14T10:00") == 0


async def test_reminder_delayed_into_the_day_itself_is_dropped(
    reservation, server, run_worker, set_local_time
):
    set_local_time("14T10:00")
    await server.run_operation(schedule_reminders)

    assert await run_worker(reservation, "15T10:00") == 0
