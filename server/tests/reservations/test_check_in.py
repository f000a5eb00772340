from tests.support.factories import (
    build_lines,
    create_reservation,
    get_slot,
    post_json,
    scan_ticket,
)


async def check_in_reservation(venue, reservation, **body):
    return await venue.owner.post(f"/reservations/{reservation['id']}/check-in", json=body)


async def test_check_in_defaults_to_everyone(venue):
    await check_in_reservation(venue, await create_reservation(venue, 6, 4))

    assert (await get_slot(venue))["checkedInCount"] == 10


async def test_counts_include_tickets_that_were_already_scanned(venue):
    reservation = await create_reservation(venue, 6, 4)
    await scan_ticket(venue, reservation["tickets"][3]["code"])

    await check_in_reservation(venue, reservation, lines=build_lines(venue, 5, 2))

    assert (await get_slot(venue))["checkedInCount"] == 7


async def test_check_in_can_reduce_the_booking_to_those_who_came(venue):
    reservation = await create_reservation(venue, 6, 4)

    response = await check_in_reservation(
        venue, reservation, lines=build_lines(venue, 2), reduceBooking=True, version=1
    )

    assert (response.json()["totalCents"], (await get_slot(venue))["bookedCount"]) == (5000, 2)


async def test_check_in_is_refused_on_another_day(venue, clock):
    reservation = await create_reservation(venue)
    clock.advance_time(days=1)

    assert (await check_in_reservation(venue, reservation)).json()["code"] == "wrong_date"


async def test_check_in_above_the_booked_quantity_is_refused(venue):
    reservation = await create_reservation(venue, 2)

    response = await check_in_reservation(venue, reservation, lines=build_lines(venue, 3))

    assert response.status_code == 422


async def test_undoing_every_check_in_confirms_the_reservation_again(venue):
    reservation = await create_reservation(venue)
    await check_in_reservation(venue, reservation)

    undone = await post_json(venue.owner, f"/reservations/{reservation['id']}/undo-check-in")

    assert (undone["status"], undone["tickets"]) == ("confirmed", reservation["tickets"])


async def mark_no_show(venue, reservation):
    return await venue.owner.post(f"/reservations/{reservation['id']}/no-show", json={"version": 1})


async def test_no_show_is_refused_before_the_slot_starts(venue):
    response = await mark_no_show(venue, await create_reservation(venue))

    assert response.json()["code"] == "slot_not_started"


async def test_no_show_is_recorded_once_the_slot_has_started(venue, clock):
    clock.advance_time(hours=4)

    response = await mark_no_show(venue, await create_reservation(venue))

    assert response.json()["status"] == "no_show"
