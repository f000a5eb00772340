import pytest

from tests.support.documents import build_document, get_document, issue_document, post_action
from tests.support.sales import (
    build_product_line,
    build_tender,
    build_ticket_line,
    create_sale,
    refund_all_lines,
    sell_gift_card,
    sum_by_category,
)


@pytest.fixture
async def sale(shop):
    lines = [build_product_line(shop.mug), build_ticket_line(shop.adult)]
    return await create_sale(shop, lines, build_tender("cash", 3700))


async def test_invoice_of_a_paid_sale_is_paid_and_counted_once(shop, sale):
    invoice = await issue_document(shop, saleId=sale["id"])

    assert (invoice["status"], invoice["totalCents"], invoice["vatCents"]) == ("paid", 3700, 427)
    assert await sum_by_category(shop) == {"goods": 1200, "service": 2500}


async def test_invoice_of_a_sale_names_the_activity_once(shop, sale):
    invoice = await issue_document(shop, saleId=sale["id"])

    assert [line["label"].count("Treetop") for line in invoice["lines"]] == [1, 0]


async def test_refunding_an_invoiced_sale_cancels_its_invoice(shop, sale):
    invoice = await issue_document(shop, saleId=sale["id"])

    await refund_all_lines(shop, sale)

    chain = (await get_document(shop, invoice))["chain"]
    assert [(item["status"], item["totalCents"]) for item in chain] == [
        ("cancelled", 3700),
        ("sent", 3700),
    ]


async def test_open_sale_cannot_be_invoiced(shop):
    sale = await create_sale(shop, [build_product_line(shop.mug)])

    response = await shop.owner.post("/documents", json=build_document(shop, saleId=sale["id"]))

    assert response.json()["code"] == "awaiting_payment"


async def test_gift_card_line_cannot_be_credited_while_the_card_keeps_its_balance(shop):
    invoice = await issue_document(shop, saleId=(await sell_gift_card(shop, 5000))["id"])

    lines = [{"id": invoice["lines"][0]["id"], "amountCents": 5000}]
    response = await post_action(shop, invoice, "credit-notes", lines=lines)

    assert response.status_code == 422
    assert await sum_by_category(shop) == {"gift_card": 5000}
