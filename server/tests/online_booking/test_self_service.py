import asyncio

import pytest

from tests.support.documents import issue_document
from tests.support.factories import (
    create_activity,
    create_reservation,
    create_slot,
    get_json,
    get_slot,
    read_json,
    scan_ticket,
)
from tests.support.integrity import find_violations
from tests.support.online_booking import (
    create_booking,
    find_reservation,
    get_booking,
    pay_online,
    put_settings,
)
from tests.support.pricing import build_price_rule, set_rules
from tests.support.resources import add_slot, create_resource, create_use

POLICY = {"moveCutoffHours": 2, "cancelCutoffHours": 3}


async def create_paid_booking(online, **settings):
    read_json(await put_settings(online, **POLICY | settings))
    held = await create_booking(online)
    await pay_online(online, held["payment"])
    return await get_booking(online, held)


@pytest.fixture
async def booking(online):
    """Two adults for 50.00, paid at 10:00 for 14:00."""
    return await create_paid_booking(online)


@pytest.fixture
async def later_slot(online):
    return await create_slot(online.owner, online.activity, "2027-07-11T14:00:00+02:00")


async def get_options(online, booking):
    return await get_json(online.visitor, f"/public/bookings/{booking['token']}/options")


async def get_move_preview(online, booking, slot):
    path = f"/public/bookings/{booking['token']}/move-preview"
    return await get_json(online.visitor, path, slotId=slot["id"])


async def post_move(online, booking, slot, total_cents=5000):
    body = {"slotId": slot["id"], "expectedTotalCents": total_cents}
    return await online.visitor.post(f"/public/bookings/{booking['token']}/move", json=body)


async def post_cancellation(online, booking, refund_cents=5000):
    path = f"/public/bookings/{booking['token']}/cancel"
    return await online.visitor.post(path, json={"expectedRefundCents": refund_cents})


async def list_overpaid_amounts(online):
    page = await get_json(online.owner, "/overpayments", locationId=online.location["id"])
    return [item["amountCents"] for item in page["items"]]


async def test_nothing_is_offered_until_the_venue_sets_a_cutoff(online, later_slot):
    booking = await create_paid_booking(online, moveCutoffHours=None, cancelCutoffHours=None)

    assert (await post_move(online, booking, later_slot)).json()["code"] == "self_service_closed"
    assert (await post_cancellation(online, booking)).json()["code"] == "self_service_closed"


async def test_each_action_closes_at_its_cutoff(online, booking, clock):
    clock.advance_time(hours=1)

    options = await get_options(online, booking)

    assert options["move"] == {"deadline": "2027-07-10T10:00:00Z", "isOpen": True}
    assert options["cancel"] == {"deadline": "2027-07-10T09:00:00Z", "isOpen": False}
    assert (await post_cancellation(online, booking)).json()["code"] == "self_service_closed"


async def test_move_keeps_the_tickets_and_transfers_the_capacity(online, booking, later_slot):
    moved = read_json(await post_move(online, booking, later_slot))

    counts = [(await get_slot(online, slot))["bookedCount"] for slot in (online.slot, later_slot)]
    assert (moved["tickets"], counts) == (booking["tickets"], [0, 2])


async def test_move_is_mailed(online, booking, later_slot, server, mailer):
    await post_move(online, booking, later_slot)

    await server.run_due_jobs()

    assert "has changed" in mailer.messages[-1]["Subject"]


@pytest.mark.parametrize(
    ("price_cents", "expected_difference_cents", "expected_overpayments"),
    [(3000, 1000, []), (2000, -1000, [1000])],
)
async def test_price_difference_becomes_a_balance_or_an_overpayment(
    online, booking, later_slot, price_cents, expected_difference_cents, expected_overpayments
):
    await set_rules(online, build_price_rule(online.adult, price_cents, weekdays=[7]))
    preview = await get_move_preview(online, booking, later_slot)

    moved = read_json(await post_move(online, booking, later_slot, preview["totalCents"]))

    assert preview["differenceCents"] == moved["balanceCents"] == expected_difference_cents
    assert await list_overpaid_amounts(online) == expected_overpayments


async def test_booking_can_move_to_a_slot_that_only_its_own_resource_blocks(online):
    await create_use(online, await create_resource(online), "slot")
    slot = (await add_slot(online, "14:30")).slot
    booking = await create_paid_booking(online)

    path = f"/public/bookings/{booking['token']}/slots"
    slots = await get_json(online.visitor, path, date="2027-07-10")

    assert slots["items"][1]["status"] == "available"
    assert (await post_move(online, booking, slot)).status_code == 200


async def test_move_never_overrides_capacity(online, booking, later_slot):
    await create_reservation(online, 9, slotId=later_slot["id"])

    assert (await post_move(online, booking, later_slot)).json()["code"] == "capacity_exceeded"


async def test_move_respects_the_lead_time(online, booking):
    slot = await create_slot(online.owner, online.activity, "2027-07-10T10:30:00+02:00")

    assert (await post_move(online, booking, slot)).json()["code"] == "booking_too_late"


async def test_move_stays_in_its_activity(online, booking):
    activity = await create_activity(online.owner, online.location, name="Canoe")
    slot = await create_slot(online.owner, activity, "2027-07-11T14:00:00+02:00")

    assert (await post_move(online, booking, slot)).json()["errors"][0]["field"] == "slotId"


async def test_move_at_another_total_than_shown_changes_nothing(online, booking, later_slot):
    response = await post_move(online, booking, later_slot, total_cents=4000)

    assert response.json()["code"] == "total_changed"
    assert await get_booking(online, booking) == booking


async def test_reading_the_options_and_a_preview_changes_nothing(online, booking, later_slot):
    await set_rules(online, build_price_rule(online.adult, 3000, weekdays=[7]))
    reservation = await find_reservation(online, booking)

    await get_options(online, booking)
    await get_move_preview(online, booking, later_slot)

    assert await find_reservation(online, booking) == reservation


async def test_cancellation_lists_the_refund_for_the_venue(online, booking):
    cancelled = read_json(await post_cancellation(online, booking))

    assert (cancelled["status"], await list_overpaid_amounts(online)) == ("cancelled", [5000])
    assert await find_violations(online) == []


@pytest.mark.parametrize(("is_refundable", "expected_amounts"), [(True, [1500]), (False, [])])
async def test_deposit_follows_the_terms_at_booking(online, is_refundable, expected_amounts):
    deposit = {"percent": 30, "isRefundable": is_refundable}
    booking = await create_paid_booking(online, deposit=deposit)
    await put_settings(online, deposit=deposit | {"isRefundable": not is_refundable})

    options = await get_options(online, booking)
    read_json(await post_cancellation(online, booking, options["refundCents"]))

    assert await list_overpaid_amounts(online) == expected_amounts


async def test_cancellation_with_another_refund_than_shown_is_refused(online, booking):
    response = await post_cancellation(online, booking, refund_cents=0)

    assert response.json()["code"] == "refund_amount_changed"


async def test_simultaneous_cancellations_free_the_capacity_once(online, booking):
    await create_reservation(online, 3)

    responses = await asyncio.gather(*(post_cancellation(online, booking) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert (await get_slot(online))["bookedCount"] == 3


async def test_checked_in_booking_cannot_be_cancelled(online, booking):
    await scan_ticket(online, booking["tickets"][0]["code"])

    assert (await post_cancellation(online, booking)).json()["code"] == "self_service_closed"


async def test_invoiced_booking_is_changed_only_by_staff(online, booking):
    reservation = await find_reservation(online, booking)
    await issue_document(
        online, customerId=reservation["customerId"], reservationIds=[reservation["id"]], lines=[]
    )

    options = await get_options(online, booking)

    assert (options["move"], options["cancel"]) == (None, None)
