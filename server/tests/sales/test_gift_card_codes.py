"""A gift card's code spends it, so few members may read it back."""

import pytest

from tests.support.factories import create_member_client, get_json, post_json
from tests.support.sales import build_sale, build_tender


@pytest.fixture
async def seller(shop):
    return await create_member_client(shop, "cashier")


@pytest.fixture
async def sale(shop, seller):
    body = build_sale(shop, [{"giftCardAmountCents": 3000}], build_tender("cash", 3000))
    return await post_json(seller, "/sales", **body)


async def get_sold_card(client, sale):
    return (await get_json(client, f"/sales/{sale['id']}"))["giftCards"][0]


async def test_seller_reads_the_code_for_30_minutes(seller, sale, clock):
    code = sale["giftCards"][0]["code"]

    clock.advance_time(minutes=29)
    recent_card = await get_sold_card(seller, sale)
    clock.advance_time(minutes=1)
    old_card = await get_sold_card(seller, sale)

    assert (recent_card["code"], old_card["code"], old_card["codeSuffix"]) == (
        code,
        None,
        code[-4:],
    )


async def test_another_cashier_cannot_read_the_code(shop, sale):
    cashier = await create_member_client(shop, "cashier")

    assert (await get_sold_card(cashier, sale))["code"] is None


async def test_manager_reads_the_code_at_any_time(shop, sale, clock):
    manager = await create_member_client(shop, "manager")
    clock.advance_time(hours=5)

    assert (await get_sold_card(manager, sale))["code"] == sale["giftCards"][0]["code"]


@pytest.mark.parametrize(("elapsed_min", "expected_page_count"), [(0, 2), (30, 1)])
async def test_seller_prints_the_card_for_30_minutes(
    seller, sale, clock, elapsed_min, expected_page_count
):
    clock.advance_time(minutes=elapsed_min)

    printout = await post_json(seller, "/receipts/print", receiptIds=[sale["receiptId"]])

    assert len(printout["pages"]) == expected_page_count


@pytest.mark.parametrize(("elapsed_min", "expected_attachment_count"), [(0, 1), (30, 0)])
async def test_seller_mails_the_card_for_30_minutes(
    seller, sale, clock, server, mailer, elapsed_min, expected_attachment_count
):
    clock.advance_time(minutes=elapsed_min)

    body = {"receiptIds": [sale["receiptId"]], "email": "guest@example.org"}
    await seller.post("/receipts/email", json=body)
    clock.advance_time(hours=1)
    await server.run_due_jobs()

    [message] = [row for row in mailer.messages if row["To"] == "guest@example.org"]
    assert len(list(message.iter_attachments())) == expected_attachment_count
