"""When a use of a code with `maxUseCount` is claimed, and when it is released."""

import pytest

from tests.support.factories import (
    cancel_reservation,
    create_reservation,
    post_json,
    post_reservation,
)
from tests.support.online_booking import (
    create_booking,
    get_booking,
    list_link_refunds,
    open_checkout,
    send_webhook,
)
from tests.support.promo_codes import create_promo_code, get_usage, put_promo_code
from tests.support.sales import (
    build_tender,
    build_ticket_line,
    cancel_sale,
    create_sale,
    refund_line,
)
from tests.support.slot_cancellations import cancel_slot


@pytest.fixture(autouse=True)
async def promo_code(venue):
    return await create_promo_code(venue, maxUseCount=1)


async def post_competing_reservation(venue):
    return await post_reservation(venue, promoCode="SUMMER")


async def test_running_hold_takes_a_use(online):
    await create_booking(online, promoCode="SUMMER")

    assert (await post_competing_reservation(online)).json()["code"] == "promo_code_used_up"


async def test_refused_booking_takes_no_use(venue):
    await post_reservation(venue, 11, promoCode="SUMMER")

    assert await get_usage(venue) == (0, 0)


async def test_overdue_hold_returns_its_use_without_the_worker(online, clock):
    await create_booking(online, promoCode="SUMMER")
    clock.advance_time(minutes=30)

    assert (await post_competing_reservation(online)).status_code == 201


async def test_abandoned_hold_returns_its_use(online):
    booking = await create_booking(online, promoCode="SUMMER")
    await post_json(online.visitor, f"/public/bookings/{booking['token']}/release")

    assert (await post_competing_reservation(online)).status_code == 201


async def test_overdue_sale_returns_its_use_without_the_worker(shop, clock):
    lines = [build_ticket_line(shop.garden), build_ticket_line(shop.adult)]
    await create_sale(shop, lines, promoCode="SUMMER")
    clock.advance_time(minutes=30)

    assert (await post_competing_reservation(shop)).status_code == 201


async def test_cancelled_sale_returns_its_use(shop):
    await cancel_sale(
        shop, await create_sale(shop, [build_ticket_line(shop.garden)], promoCode="SUMMER")
    )

    assert (await post_competing_reservation(shop)).status_code == 201


async def test_cancelled_booking_returns_its_use(venue):
    await cancel_reservation(venue, await create_reservation(venue, promoCode="SUMMER"))

    assert (await post_competing_reservation(venue)).status_code == 201


@pytest.mark.parametrize(
    ("qty", "expected_cents", "expected_usage"), [(1, 900, (1, 100)), (2, 1800, (0, 0))]
)
async def test_refund_gives_back_the_discounted_price(shop, qty, expected_cents, expected_usage):
    lines = [build_ticket_line(shop.garden, 2)]
    sale = await create_sale(shop, lines, build_tender("cash", 1800), promoCode="SUMMER")

    refund = (await refund_line(shop, sale, qty)).json()

    assert (refund["amountCents"], await get_usage(shop)) == (expected_cents, expected_usage)


async def test_late_payment_keeps_the_discount_of_a_code_that_has_ended(
    online, promo_code, clock, server
):
    booking = await create_booking(online, promoCode="SUMMER")
    checkout = await open_checkout(online, booking["payment"])
    await put_promo_code(online, promo_code, archived=True)
    clock.advance_time(minutes=31)
    await server.run_due_jobs()

    await send_webhook(online, checkout)

    booking = await get_booking(online, booking)
    assert (booking["status"], booking["balanceCents"]) == ("confirmed", 0)
    assert await get_usage(online) == (1, 500)


async def test_late_payment_is_listed_for_refund_if_its_use_was_taken(online, clock):
    booking = await create_booking(online, promoCode="SUMMER")
    checkout = await open_checkout(online, booking["payment"])
    clock.advance_time(minutes=31)
    await post_competing_reservation(online)

    await send_webhook(online, checkout)

    assert (await get_booking(online, booking))["status"] == "expired"
    assert [row["amountCents"] for row in await list_link_refunds(online)] == [4500]
    assert await get_usage(online) == (1, 500)


async def test_cancelled_slot_returns_the_uses_of_its_bookings(venue):
    await create_reservation(venue, promoCode="SUMMER")

    await cancel_slot(venue)

    assert await get_usage(venue) == (0, 0)
