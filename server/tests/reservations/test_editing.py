import pytest
from sqlalchemy import update

from gatehouse.catalog.models import TicketType
from tests.support.factories import (
    build_lines,
    cancel_reservation,
    create_payment,
    create_reservation,
    create_slot,
    get_invalid_fields,
    get_reservation,
    get_slot,
    patch_reservation,
    read_json,
    scan_ticket,
)


@pytest.fixture
async def next_slot(venue):
    return await create_slot(venue.owner, venue.activity, "2027-07-11T14:00:00+02:00", capacity=3)


def get_ticket_statuses(reservation):
    return [ticket["status"] for ticket in reservation["tickets"]]


async def test_unpaid_staff_booking_is_confirmed_with_its_tickets(venue):
    reservation = await create_reservation(venue, 2, 1)

    assert (reservation["status"], reservation["balanceCents"]) == ("confirmed", 6750)
    assert get_ticket_statuses(reservation) == ["valid"] * 3


async def test_resize_keeps_the_sold_price_of_existing_lines(venue, server):
    reservation = await create_reservation(venue, 2)
    await server.execute_sql(
        update(TicketType).where(TicketType.id == venue.adult["id"]).values(price_cents=9900)
    )

    response = await patch_reservation(venue, reservation, lines=build_lines(venue, 2, 1))

    assert response.json()["totalCents"] == 6750


async def test_increase_issues_only_the_difference(venue):
    reservation = await create_reservation(venue, 2)

    updated = read_json(await patch_reservation(venue, reservation, lines=build_lines(venue, 3)))

    assert (updated["tickets"][:2], len(updated["tickets"])) == (reservation["tickets"], 3)


async def test_decrease_keeps_the_used_ticket(venue):
    reservation = await create_reservation(venue, 3)
    await scan_ticket(venue, reservation["tickets"][2]["code"])

    updated = read_json(await patch_reservation(venue, reservation, lines=build_lines(venue, 1)))

    assert get_ticket_statuses(updated) == ["void", "void", "used"]


async def test_quantity_cannot_go_below_the_used_tickets(venue):
    reservation = await create_reservation(venue, 1, 1)
    await scan_ticket(venue, reservation["tickets"][1]["code"])

    response = await patch_reservation(venue, reservation, lines=build_lines(venue, 1))

    assert response.json()["code"] == "quantity_below_used"


async def test_increase_above_capacity_is_refused(venue):
    reservation = await create_reservation(venue, 8)

    response = await patch_reservation(venue, reservation, lines=build_lines(venue, 11))

    assert response.json()["code"] == "capacity_exceeded"


async def test_move_keeps_the_codes_and_updates_their_date(venue, next_slot):
    reservation = await create_reservation(venue, 1)

    moved = read_json(await patch_reservation(venue, reservation, slotId=next_slot["id"]))

    assert moved["tickets"] == [reservation["tickets"][0] | {"validDate": "2027-07-11"}]


async def test_move_transfers_the_booked_count(venue, next_slot):
    await patch_reservation(venue, await create_reservation(venue, 2), slotId=next_slot["id"])

    slots = [await get_slot(venue), await get_slot(venue, next_slot)]
    assert [slot["bookedCount"] for slot in slots] == [0, 2]


async def test_refused_move_keeps_the_original_capacity(venue, next_slot):
    await patch_reservation(venue, await create_reservation(venue, 4), slotId=next_slot["id"])

    assert (await get_slot(venue))["bookedCount"] == 4


async def test_stale_reservation_version_is_a_conflict(venue):
    reservation = await create_reservation(venue)
    await patch_reservation(venue, reservation, note="First")

    response = await patch_reservation(venue, reservation, note="Second")

    assert response.json()["code"] == "version_conflict"


async def test_payment_and_scan_leave_the_version_unchanged(venue):
    reservation = await create_reservation(venue)

    await create_payment(venue, reservation, 100)
    await scan_ticket(venue, reservation["tickets"][0]["code"])

    assert (await get_reservation(venue, reservation))["version"] == 1


async def test_cancellation_voids_the_tickets(venue):
    cancelled = read_json(await cancel_reservation(venue, await create_reservation(venue, 2)))

    assert get_ticket_statuses(cancelled) == ["void", "void"]


async def test_cancellation_frees_capacity_once(venue):
    await create_reservation(venue, 3)
    cancelled = read_json(await cancel_reservation(venue, await create_reservation(venue, 2)))

    await cancel_reservation(venue, cancelled)

    assert (await get_slot(venue))["bookedCount"] == 3


async def test_cancellation_sets_the_total_to_the_kept_amount(venue):
    reservation = await create_reservation(venue, 2, 1)
    await create_payment(venue, reservation, 6000)

    cancelled = read_json(await cancel_reservation(venue, reservation, keptCents=1000))

    assert (cancelled["totalCents"], cancelled["balanceCents"]) == (1000, -5000)


async def test_cancellation_cannot_keep_more_than_was_paid(venue):
    response = await cancel_reservation(venue, await create_reservation(venue), keptCents=1)

    assert get_invalid_fields(response) == ["keptCents"]
