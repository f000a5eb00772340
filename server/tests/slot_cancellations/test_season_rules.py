"""A slot's cancellation together with resources, private slots, price rules and imports."""

import pytest

from tests.support.factories import (
    create_reservation,
    get_json,
    get_reservation,
    get_slot,
    scan_ticket,
)
from tests.support.imports import import_reservation
from tests.support.online_booking import create_booking, pay_online, put_settings
from tests.support.pricing import build_price_rule, set_rules
from tests.support.reports import get_dashboard
from tests.support.resources import (
    add_slot,
    create_resource,
    create_use,
    get_available_count,
    make_private,
)
from tests.support.slot_cancellations import cancel_slot, post_cancellation


@pytest.fixture
async def overlapping(venue):
    """The venue with a 14:30 slot, which shares 8 canoes with the 14:00 one."""
    await create_use(venue, await create_resource(venue, "Canoes", 8), "person")
    return await add_slot(venue, "14:30")


async def test_bookings_move_with_the_resources_that_they_free(venue, overlapping):
    for adult_count in (4, 4):
        await create_reservation(venue, adult_count)

    await cancel_slot(venue, "move", overlapping.slot)

    assert (await get_slot(overlapping))["bookedCount"] == 8


async def test_move_beyond_the_resources_of_the_destination_is_refused(venue, overlapping):
    destination = await add_slot(venue, "17:00")
    await create_reservation(await add_slot(venue, "17:30"), 5)
    for adult_count in (2, 2):
        await create_reservation(venue, adult_count)

    response = await post_cancellation(venue, "move", destination.slot)

    assert response.json()["values"]["resourceName"] == "Canoes"


async def test_kept_party_of_a_cancelled_slot_uses_no_resource(venue, overlapping):
    reservation = await create_reservation(venue, 5)
    await scan_ticket(venue, reservation["tickets"][0]["code"])

    await cancel_slot(venue, "keep")

    assert await get_available_count(overlapping) == 8


async def test_two_parties_cannot_move_into_one_private_slot(venue, next_slot):
    await make_private(venue)
    await create_reservation(venue)
    await create_reservation(venue, overrideCapacity=True)

    response = await post_cancellation(venue, "move", next_slot)

    assert response.json()["code"] == "capacity_exceeded"


async def test_move_to_a_slot_with_a_higher_price_keeps_the_price(venue, next_slot):
    reservation = await create_reservation(venue, 2)
    await set_rules(venue, build_price_rule(venue.adult, 4000, weekdays=[7]))

    await cancel_slot(venue, "move", next_slot)

    assert (await get_reservation(venue, reservation))["totalCents"] == 5000


async def test_imported_prepayment_is_refunded_by_transfer(venue):
    reservation = await import_reservation(venue, "R1;Adult;2;44;20")

    [outcome] = await cancel_slot(venue, slot=reservation["slot"])

    assert outcome["outstandingRefunds"] == [{"method": "transfer", "amountCents": 2000}]


async def test_imported_prepayment_goes_on_a_gift_card_without_lowering_revenue(venue):
    reservation = await import_reservation(venue, "R1;Adult;2;44;20")

    [outcome] = await cancel_slot(venue, "gift_card", slot=reservation["slot"])

    assert outcome["giftCard"]["initialCents"] == 2000
    assert (await get_dashboard(venue.owner))["revenueCents"] == 0


@pytest.mark.parametrize(
    ("other_count", "expected_code"), [(3, None), (4, "resource_overbooked")], ids=["fits", "short"]
)
async def test_slot_added_again_needs_the_resources_of_its_kept_party(
    venue, overlapping, other_count, expected_code
):
    reservation = await create_reservation(venue, 5)
    await scan_ticket(venue, reservation["tickets"][0]["code"])
    await cancel_slot(venue, "keep")
    await create_reservation(overlapping, other_count)

    body = {"activityId": venue.activity["id"], "startsAt": venue.slot["startsAt"]}
    response = await venue.owner.post("/slots", json=body)

    assert response.json().get("code") == expected_code


async def test_customer_moved_by_the_venue_can_cancel_without_losing_the_deposit(online, next_slot):
    deposit = {"percent": 30, "isRefundable": False}
    await put_settings(online, deposit=deposit, cancelCutoffHours=1)
    booking = await create_booking(online)
    await pay_online(online, booking["payment"])

    await cancel_slot(online, "move", next_slot)

    options = await get_json(online.visitor, f"/public/bookings/{booking['token']}/options")
    assert (options["keptCents"], options["refundCents"]) == (0, 1500)
