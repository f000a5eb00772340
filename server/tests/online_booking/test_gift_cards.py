from io import BytesIO

from pypdf import PdfReader

from tests.support.factories import get_json, read_json
from tests.support.imports import import_csv
from tests.support.integrity import find_violations
from tests.support.online_booking import (
    BUYER,
    get_booking,
    pay_online,
    put_settings,
    redeem_gift_card,
)
from tests.support.sales import create_gift_card, get_gift_card


async def post_order(venue, **values):
    body = {"amountCents": 5000, "buyer": BUYER} | values
    return await venue.visitor.post(f"{venue.public_path}/gift-card-orders", json=body)


async def test_gift_card_that_covers_a_hold_confirms_it(online, shop, booking):
    gift_card = await create_gift_card(shop, 8000)

    paid = await redeem_gift_card(online, booking, gift_card)

    assert (paid["status"], paid["payment"]) == ("confirmed", None)
    assert (await get_gift_card(online, gift_card))["balanceCents"] == 3000


async def test_rest_of_a_hold_is_paid_by_link(online, shop, booking):
    held = await redeem_gift_card(online, booking, await create_gift_card(shop, 3000))

    await pay_online(online, held["payment"])

    assert (held["status"], held["payment"]["amountCents"]) == ("held", 2000)
    assert (await get_booking(online, booking))["balanceCents"] == 0


async def test_expired_hold_returns_its_debit(online, shop, booking, clock, server):
    gift_card = await create_gift_card(shop, 3000)
    await redeem_gift_card(online, booking, gift_card)
    clock.advance_time(minutes=30)

    await server.run_due_jobs()

    assert (await get_gift_card(online, gift_card))["balanceCents"] == 3000
    assert await find_violations(online) == []


async def test_spent_gift_card_is_refused(online, shop, booking):
    gift_card = await create_gift_card(shop, 3000)
    await redeem_gift_card(online, booking, gift_card)

    response = await online.visitor.post(
        f"/public/bookings/{booking['token']}/gift-card", json={"code": gift_card["code"]}
    )

    assert response.json()["code"] == "gift_card_insufficient"


async def test_order_has_a_code_only_once_paid(online):
    order = read_json(await post_order(online))

    await pay_online(online, order["payment"])

    paid_order = await get_json(online.visitor, f"/public/gift-card-orders/{order['token']}")
    assert order["giftCard"] is None
    assert (await get_gift_card(online, paid_order["giftCard"]))["balanceCents"] == 5000


async def test_markup_stays_text_in_the_gift_card_mail_and_pdf(online, server, mailer):
    order = read_json(await post_order(online, recipientName="<b>Léo</b>"))
    await pay_online(online, order["payment"])

    await server.run_due_jobs()

    [message] = mailer.messages
    [attachment] = message.iter_attachments()
    assert "For &lt;b&gt;Léo&lt;/b&gt;" in message.get_body(("html",)).get_content()
    assert "For <b>Léo</b>" in PdfReader(BytesIO(attachment.get_content())).pages[0].extract_text()


async def test_order_is_refused_when_gift_cards_are_not_sold(online):
    await put_settings(online, sellsGiftCards=False)

    assert (await post_order(online)).json()["code"] == "not_sold_online"


async def test_imported_gift_card_pays_with_its_former_code(online, booking):
    await import_csv(online, "gift_cards", "Code;Balance\nGC-2026-0041;80")

    paid = await redeem_gift_card(online, booking, {"code": "gc-2026-0041"})

    assert (paid["status"], paid["balanceCents"]) == ("confirmed", 0)
