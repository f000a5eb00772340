import re

import pytest

from tests.support.documents import get_document, issue_document
from tests.support.factories import (
    create_customer,
    create_reservation,
    get_json,
    get_reservation,
    post_json,
)
from tests.support.integrity import find_violations
from tests.support.online_booking import (
    create_link,
    list_link_refunds,
    open_checkout,
    pay_online,
    put_provider,
    send_webhook,
)
from tests.support.sales import build_family_lines, build_target, create_sale, get_sale, post_refund


@pytest.fixture
async def reservation(online):
    return await create_reservation(online)


@pytest.fixture
async def link(online, reservation):
    return await create_link(online, reservation)


async def get_link_status(venue, link):
    return (await get_json(venue.owner, f"/payment-links/{link['id']}"))["status"]


async def complete_refund(venue, refund, **values):
    body = {"amountCents": refund["amountCents"]} | values
    return await venue.owner.post(f"/link-refunds/{refund['id']}/complete", json=body)


async def test_link_pays_a_deposit(online, reservation):
    link = await create_link(online, reservation, amountCents=2000)

    await pay_online(online, link)

    assert await get_link_status(online, link) == "paid"
    assert (await get_reservation(online, reservation))["balanceCents"] == 3000


async def test_link_cannot_exceed_the_balance(online, reservation):
    body = build_target(reservation) | {"amountCents": 5001}

    response = await online.owner.post("/payments/link", json=body)

    assert response.json()["code"] == "amount_exceeds_balance"


async def test_link_needs_a_provider(online, reservation):
    await put_provider(online, enabled=False)

    response = await online.owner.post("/payments/link", json=build_target(reservation))

    assert response.json()["code"] == "payment_provider_missing"


async def test_link_expires_after_thirty_minutes(online, link, clock):
    clock.advance_time(minutes=30)

    page = await online.visitor.get(f"{link['url']}/checkout", follow_redirects=True)

    assert await get_link_status(online, link) == "expired"
    assert "This link has expired" in page.text


async def test_new_link_replaces_the_previous_one(online, reservation, link):
    await create_link(online, reservation)

    assert await get_link_status(online, link) == "cancelled"


async def test_return_from_the_provider_pays_nothing(online, link):
    checkout = await open_checkout(online, link)

    page = await online.visitor.get(checkout["returnUrl"])

    assert "Confirming your payment" in page.text
    assert await get_link_status(online, link) == "pending"


async def test_paid_staff_link_does_not_lead_to_the_tickets(online, link):
    await pay_online(online, link)

    assert "Payment received" in (await online.visitor.get(link["url"])).text


async def test_link_keeps_a_sale_open_and_completes_it(online, shop, clock):
    sale = await create_sale(shop, build_family_lines(shop))
    clock.advance_time(minutes=20)
    link = await create_link(online, sale)
    clock.advance_time(minutes=20)

    await pay_online(online, link)

    paid_sale = await get_sale(shop, sale)
    assert (paid_sale["status"], len(paid_sale["tickets"])) == ("paid", 2)
    assert await find_violations(online) == []


async def test_expired_link_of_a_sale_can_be_sent_again(online, shop, clock):
    sale = await create_sale(shop, build_family_lines(shop))
    await create_link(online, sale)
    clock.advance_time(minutes=31)

    assert (await create_link(online, sale))["status"] == "pending"


async def test_late_payment_of_an_expired_sale_is_listed_for_refund(online, shop, clock):
    sale = await create_sale(shop, build_family_lines(shop))
    checkout = await open_checkout(online, await create_link(online, sale))
    clock.advance_time(minutes=61)

    await send_webhook(online, checkout)

    assert (await get_sale(shop, sale))["status"] == "expired"
    assert [refund["amountCents"] for refund in await list_link_refunds(online)] == [4250]


async def test_link_pays_an_invoice(online):
    invoice = await issue_document(online)
    link = await post_json(
        online.owner, "/payments/link", targetType="invoice", targetId=invoice["id"]
    )

    await pay_online(online, link)

    assert (await get_document(online, invoice))["status"] == "paid"
    assert await find_violations(online) == []


async def test_link_is_e_mailed(online, link, server, mailer):
    await post_json(online.owner, f"/payment-links/{link['id']}/email", email="zoe@example.org")

    await server.run_due_jobs()

    [message] = mailer.messages
    assert message["Subject"] == "Pay €50.00 to Parc des Cimes"
    assert link["url"] in message.get_body(("plain",)).get_content()


async def test_refund_of_a_link_payment_is_listed_until_carried_out(online, reservation, link):
    await pay_online(online, link, externalRef="original")
    await post_refund(online, reservation, amountCents=1500, reason="Rain")
    [refund] = await list_link_refunds(online)

    await complete_refund(online, refund)

    assert (refund["kind"], refund["amountCents"], refund["externalRef"]) == (
        "refund",
        1500,
        "original",
    )
    assert await list_link_refunds(online) == []


async def test_carrying_out_an_overpayment_records_its_refund_once(online, reservation, link):
    checkout = await open_checkout(online, link)
    for _ in range(2):
        await send_webhook(online, checkout)
    [refund] = await list_link_refunds(online)

    statuses = [(await complete_refund(online, refund)).status_code for _ in range(2)]

    assert statuses == [204, 409]
    assert (await get_reservation(online, reservation))["balanceCents"] == 0
    assert (await list_link_refunds(online), await find_violations(online)) == ([], [])


async def test_confirmation_links_to_a_page_that_pays_the_balance(online, server, mailer):
    customer = await create_customer(online.owner, email="camille@example.org")
    reservation = await create_reservation(online, customerId=customer["id"])
    await server.run_due_jobs()
    [token] = re.findall(r"/booking/(\S+)", mailer.messages[0].get_body(("plain",)).get_content())

    payment = await post_json(online.visitor, f"/public/bookings/{token}/payment-link")
    await pay_online(online, payment)

    assert (await get_reservation(online, reservation))["balanceCents"] == 0


@pytest.mark.parametrize(
    ("browser_language", "expected_heading"),
    [("fr-FR", "Montant à régler"), ("de", "Amount to pay")],
)
async def test_staff_link_opens_in_the_language_of_the_browser(
    online, link, browser_language, expected_heading
):
    page = await online.visitor.get(link["url"], headers={"Accept-Language": browser_language})

    assert f"<h2>{expected_heading}</h2>" in page.text
