import pytest

from tests.support.factories import build_lines, get_json, post_json, read_json, scan_ticket
from tests.support.integrity import find_violations
from tests.support.online_booking import (
    create_booking,
    get_booking,
    open_checkout,
    pay_online,
    put_settings,
    redeem_gift_card,
    send_webhook,
)
from tests.support.sales import create_gift_card


@pytest.fixture
async def booking(online):
    """A hold of 50.00 with a deposit of 15.00."""
    read_json(await put_settings(online, deposit={"percent": 30, "isRefundable": False}))
    return await create_booking(online)


@pytest.mark.parametrize(
    ("deposit", "expected_cents"),
    [({"percent": 33}, 578), ({"amountCents": 1000}, 1000), ({"amountCents": 9000}, 1750)],
)
async def test_hold_asks_for_the_deposit(online, deposit, expected_cents):
    await put_settings(online, deposit=deposit)

    held = await create_booking(online, lines=[{"ticketTypeId": online.child["id"], "qty": 1}])

    assert held["payment"]["amountCents"] == expected_cents


@pytest.mark.parametrize(("payment_mode", "expected_cents"), [("online", 1500), ("on_site", None)])
async def test_quote_gives_the_deposit_that_will_be_asked(online, payment_mode, expected_cents):
    await put_settings(online, deposit={"percent": 30}, paymentMode=payment_mode)
    body = {"slotId": online.slot["id"], "lines": build_lines(online, 2)}

    quote = await post_json(online.visitor, f"{online.public_path}/price-quotes", **body)

    assert quote["depositCents"] == expected_cents


async def test_deposit_confirms_the_booking_and_check_in_shows_the_balance(online, booking):
    await pay_online(online, booking["payment"])

    [ticket, _] = (await get_booking(online, booking))["tickets"]
    scan = await scan_ticket(online, ticket["code"])
    assert (scan["result"], scan["ticket"]["reservation"]["balanceCents"]) == ("valid", 3500)


async def test_confirmation_states_the_deposit_terms(online, booking, server, mailer):
    await pay_online(online, booking["payment"])

    await server.run_due_jobs()

    text = mailer.messages[0].get_body(("plain",)).get_content()
    assert "Paid  €15.00\nTo pay on site  €35.00\nThe deposit of €15.00 is not refunded" in text


async def test_gift_card_that_covers_the_deposit_confirms_the_booking(online, shop, booking):
    paid = await redeem_gift_card(online, booking, await create_gift_card(shop, 2000))

    assert (paid["status"], paid["balanceCents"]) == ("confirmed", 3000)


async def test_gift_card_below_the_deposit_leaves_the_rest_of_it(online, shop, booking):
    held = await redeem_gift_card(online, booking, await create_gift_card(shop, 1000))

    assert (held["status"], held["payment"]["amountCents"]) == ("held", 500)


async def test_late_deposit_restores_the_booking(online, booking, clock, server):
    checkout = await open_checkout(online, booking["payment"])
    clock.advance_time(minutes=31)
    await server.run_due_jobs()

    await send_webhook(online, checkout)

    restored = await get_booking(online, booking)
    assert (restored["status"], restored["balanceCents"]) == ("confirmed", 3500)
    assert await find_violations(online) == []


async def test_new_link_of_a_hold_asks_for_the_agreed_deposit(online, booking):
    await put_settings(online, deposit=None)

    link = await post_json(online.visitor, f"/public/bookings/{booking['token']}/payment-link")

    assert link["amountCents"] == 1500


async def test_link_after_the_deposit_asks_for_the_balance(online, booking):
    await pay_online(online, booking["payment"])

    link = await post_json(online.visitor, f"/public/bookings/{booking['token']}/payment-link")

    assert link["amountCents"] == 3500


@pytest.mark.parametrize(
    "deposit", [{}, {"percent": 0}, {"percent": 101}, {"percent": 30, "amountCents": 100}]
)
async def test_invalid_deposit_is_refused(online, deposit):
    assert (await put_settings(online, deposit=deposit)).status_code == 422


async def test_settings_that_omit_the_deposit_keep_it(online, booking):
    path = f"/locations/{online.location['id']}/online-booking"
    body = await get_json(online.owner, path)
    del body["snippet"], body["pageUrl"], body["deposit"]

    settings = read_json(await online.owner.put(path, json=body))

    assert settings["deposit"] == {"percent": 30, "amountCents": None, "isRefundable": False}
