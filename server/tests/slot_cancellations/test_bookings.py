"""What a slot's cancellation does to the slot and to each kind of reservation."""

import pytest

from tests.sales.test_statement_counts import record_statements
from tests.support.factories import (
    authenticate_member,
    build_reservation,
    create_activity,
    create_member,
    create_payment,
    create_reservation,
    create_slot,
    get_reservation,
    get_slot,
    patch_reservation,
    patch_slot,
    read_json,
    scan_ticket,
)
from tests.support.online_booking import create_booking, find_reservation
from tests.support.opening_hours import create_rule, list_slots, replace_rule
from tests.support.reports import get_dashboard
from tests.support.sales import build_family_lines, create_sale
from tests.support.slot_cancellations import (
    build_cancellation,
    build_decision,
    cancel_slot,
    get_cancellation_path,
    get_preview,
    post_cancellation,
)
from tests.support.team import put_member_permissions


async def create_checked_in_reservation(venue):
    reservation = await create_reservation(venue, 1)
    await scan_ticket(venue, reservation["tickets"][0]["code"])
    return reservation


async def test_preview_lists_each_booking_with_what_it_paid(venue):
    await create_payment(venue, await create_reservation(venue, 2), 2000)
    await create_reservation(venue, 3)

    bookings = (await get_preview(venue))["bookings"]

    assert [(row["participantCount"], row["paidCents"]) for row in bookings] == [(2, 2000), (3, 0)]


async def test_cancelled_slot_refuses_bookings(venue):
    await cancel_slot(venue)

    response = await venue.owner.post("/reservations", json=build_reservation(venue))

    assert response.json()["code"] == "slot_closed"


async def test_refund_cancels_the_reservation_and_voids_its_tickets(venue):
    reservation = await create_reservation(venue, 2)

    await cancel_slot(venue)

    detail = await get_reservation(venue, reservation)
    assert (detail["status"], detail["totalCents"]) == ("cancelled", 0)
    assert [ticket["status"] for ticket in detail["tickets"]] == ["void", "void"]


async def test_move_keeps_the_total_and_the_ticket_codes(venue, next_slot):
    reservation = await create_reservation(venue, 1)

    await cancel_slot(venue, "move", next_slot)

    detail = await get_reservation(venue, reservation)
    [ticket] = detail["tickets"]
    assert (detail["slot"]["id"], detail["totalCents"]) == (next_slot["id"], 2500)
    assert (ticket["code"], ticket["validDate"]) == (
        reservation["tickets"][0]["code"],
        "2027-07-11",
    )


async def test_each_booking_follows_its_own_decision(venue, next_slot):
    for adult_count in (2, 3):
        await create_reservation(venue, adult_count)
    first, second = (await get_preview(venue))["bookings"]

    decisions = [build_decision(first, "refund"), build_decision(second, "move", next_slot)]
    await cancel_slot(venue, decisions=decisions)

    assert (await get_slot(venue))["bookedCount"] == 0
    assert (await get_slot(venue, next_slot))["bookedCount"] == 3


async def test_move_above_capacity_changes_nothing(venue, next_slot):
    await create_reservation(venue, 6, slotId=next_slot["id"])
    for adult_count in (3, 2):
        await create_reservation(venue, adult_count)

    response = await post_cancellation(venue, "move", next_slot)

    slot = await get_slot(venue)
    assert response.json()["code"] == "capacity_exceeded"
    assert (slot["status"], slot["bookedCount"]) == ("open", 5)


async def test_move_to_another_activity_is_refused(venue):
    activity = await create_activity(venue.owner, venue.location, name="Archery")
    slot = await create_slot(venue.owner, activity, "2027-07-11T09:00:00+02:00")
    await create_reservation(venue)

    assert (await post_cancellation(venue, "move", slot)).status_code == 422


async def test_move_to_an_ended_slot_is_refused(venue):
    slot = await create_slot(venue.owner, venue.activity, "2027-07-10T08:00:00+02:00")
    await create_reservation(venue)

    assert (await post_cancellation(venue, "move", slot)).json()["code"] == "slot_closed"


async def test_moved_party_that_had_checked_in_enters_again(venue):
    slot = await create_slot(venue.owner, venue.activity, "2027-07-10T17:00:00+02:00")
    reservation = await create_checked_in_reservation(venue)

    await cancel_slot(venue, "move", slot)

    assert (await scan_ticket(venue, reservation["tickets"][0]["code"]))["result"] == "valid"


async def test_checked_in_party_can_be_left_unchanged(venue):
    reservation = await create_checked_in_reservation(venue)

    outcomes = await cancel_slot(venue, "keep")

    detail = await get_reservation(venue, reservation)
    assert (outcomes, detail["status"], detail["totalCents"]) == ([], "checked_in", 2500)


async def test_party_that_has_not_come_cannot_be_left_in_the_slot(venue):
    await create_reservation(venue)

    assert (await post_cancellation(venue, "keep")).status_code == 422


async def test_booking_without_a_decision_is_refused(venue):
    await create_reservation(venue)

    assert (await post_cancellation(venue, decisions=[])).status_code == 422


async def test_hold_cannot_be_moved(online, next_slot):
    await create_booking(online)

    assert (await post_cancellation(online, "move", next_slot)).status_code == 422


async def test_overdue_hold_is_released_without_a_decision(online, clock):
    booking = await create_booking(online)
    clock.advance_time(minutes=31)

    outcomes = await cancel_slot(online)

    assert (outcomes, (await find_reservation(online, booking))["status"]) == ([], "cancelled")


async def test_open_sale_blocks_the_cancellation(shop):
    await create_sale(shop, build_family_lines(shop))

    response = await post_cancellation(shop)

    assert (await get_preview(shop))["bookings"][0]["blocker"] == "open_sale"
    assert response.json()["code"] == "reservation_in_open_sale"


async def test_pending_card_payment_blocks_the_cancellation(venue):
    await create_payment(venue, await create_reservation(venue), 5000, method="terminal")

    response = await post_cancellation(venue)

    assert (await get_preview(venue))["bookings"][0]["blocker"] == "pending_payment"
    assert response.json()["code"] == "payment_pending"


@pytest.mark.parametrize(
    "change_bookings",
    [
        lambda venue, _: create_reservation(venue),
        lambda venue, reservation: create_payment(venue, reservation, 100),
        lambda venue, reservation: patch_reservation(venue, reservation, note="Late"),
        lambda venue, reservation: scan_ticket(venue, reservation["tickets"][0]["code"]),
    ],
    ids=["booking", "payment", "edit", "check_in"],
)
async def test_change_after_the_preview_is_refused(venue, change_bookings):
    reservation = await create_reservation(venue)
    preview = await get_preview(venue)
    await change_bookings(venue, reservation)

    response = await post_cancellation(venue, preview=preview)

    assert response.json()["code"] == "slot_bookings_changed"


async def test_retry_with_the_same_key_returns_the_same_gift_card(venue):
    await create_payment(venue, await create_reservation(venue), 5000)
    request = {
        "url": get_cancellation_path(venue.slot),
        "json": build_cancellation(await get_preview(venue), "gift_card"),
        "headers": {"Idempotency-Key": "storm"},
    }
    first_response = await venue.owner.post(**request)

    assert read_json(await venue.owner.post(**request)) == first_response.json()


async def test_second_cancellation_is_refused(venue):
    await cancel_slot(venue)

    assert (await post_cancellation(venue)).json()["code"] == "slot_cancelled"


async def test_manager_who_cannot_refund_cannot_cancel_a_slot(venue):
    member = await create_member(venue, "manager")
    read_json(await put_member_permissions(venue.owner, member, revoked=["payment.refund"]))
    client = await authenticate_member(venue.server, member)

    body = build_cancellation(await get_preview(venue))
    response = await client.post(get_cancellation_path(venue.slot), json=body)

    assert response.status_code == 403


async def test_opening_hours_do_not_reopen_a_cancelled_slot(venue):
    rule = await create_rule(venue)
    await cancel_slot(venue, slot=(await list_slots(venue))[0])

    read_json(await replace_rule(venue, rule, startTimes=["10:00", "16:00"]))

    assert [slot["status"] for slot in await list_slots(venue)] == ["cancelled", "open"]


async def test_staff_can_add_a_cancelled_slot_again(venue):
    await cancel_slot(venue)

    slot = await create_slot(venue.owner, venue.activity, venue.slot["startsAt"])

    assert (slot["status"], slot["cancellationReason"]) == ("open", None)


async def test_cancelled_slot_is_left_out_of_occupancy(venue):
    slot = await create_slot(venue.owner, venue.activity, "2027-07-10T17:00:00+02:00")
    await create_reservation(venue, 5, slotId=slot["id"])
    await create_checked_in_reservation(venue)

    await cancel_slot(venue, "keep")

    assert (await get_dashboard(venue.owner))["occupancyPercent"] == 50


async def test_statement_count_does_not_grow_with_the_cancelled_bookings(venue, next_slot):
    read_json(await patch_slot(venue, capacity=20))
    statement_counts = []
    for slot, booking_count in ((next_slot, 2), (venue.slot, 6)):
        for _ in range(booking_count):
            await create_payment(venue, await create_reservation(venue, slotId=slot["id"]), 5000)
        with record_statements(venue.server) as statements:
            await cancel_slot(venue, "gift_card", slot=slot)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
