from collections import Counter

import pytest

from tests.support.factories import get_json, get_slot
from tests.support.integrity import find_violations
from tests.support.inventory import create_product, get_product
from tests.support.processes import post_concurrently
from tests.support.sales import (
    add_tender,
    build_family_lines,
    build_gift_card_tender,
    build_product_line,
    build_sale,
    build_target,
    build_tender,
    build_ticket_line,
    create_gift_card,
    create_sale,
    create_shop,
    get_gift_card,
    get_sale,
)
from tests.support.tills import create_open_till


@pytest.fixture
async def shop(live_venue):
    shop = await create_shop(live_venue)
    yield shop
    assert await find_violations(shop) == []


@pytest.fixture
async def till_ids(shop):
    """Twenty requests' tills, alternating between two."""
    return [shop.till["id"], (await create_open_till(shop, name="Shop"))["id"]] * 10


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


async def test_two_tills_cannot_overspend_a_gift_card(shop, till_ids, api_urls):
    gift_card = await create_gift_card(shop, 3000)
    tender = build_gift_card_tender(gift_card, 1200)
    lines = [build_product_line(shop.mug)]
    bodies = [build_sale(shop, lines, tender, tillId=till_id) for till_id in till_ids]

    responses = await post_concurrently(api_urls, shop.owner, "/sales", bodies)

    assert count_statuses(responses) == {201: 2, 409: 18}
    assert (await get_gift_card(shop, gift_card))["balanceCents"] == 600


@pytest.mark.parametrize("method", ["cash", "terminal"])
async def test_two_tills_cannot_overpay_a_sale(shop, till_ids, api_urls, method):
    payment = build_target(await create_sale(shop, build_family_lines(shop)))
    bodies = [payment | build_tender(method, 2125, tillId=till_id) for till_id in till_ids]

    responses = await post_concurrently(api_urls, shop.owner, "/payments", bodies)

    assert count_statuses(responses) == {201: 2, 409: 18}


async def test_two_tills_cannot_oversell_a_slot(shop, till_ids, api_urls):
    lines = [build_ticket_line(shop.adult, slotId=shop.slot["id"])]
    tender = build_tender("cash", 2500)
    bodies = [build_sale(shop, lines, tender, tillId=till_id) for till_id in till_ids]

    responses = await post_concurrently(api_urls, shop.owner, "/sales", bodies)

    assert count_statuses(responses) == {201: 10, 409: 10}
    assert (await get_slot(shop))["bookedCount"] == 10


async def test_opposite_orders_of_products_and_gift_cards_do_not_deadlock(shop, till_ids, api_urls):
    lines = [build_product_line(shop.mug), build_product_line(await create_product(shop))]
    gift_cards = [await create_gift_card(shop, 24_000) for _ in range(2)]
    tenders = [build_gift_card_tender(gift_card, 1200) for gift_card in gift_cards]
    bodies = [
        build_sale(shop, lines[::step], *tenders[::step], tillId=till_id)
        for till_id, step in zip(till_ids, [1, -1] * 10, strict=True)
    ]

    responses = await post_concurrently(api_urls, shop.owner, "/sales", bodies)

    assert count_statuses(responses) == {201: 20}


async def test_simultaneous_sales_take_consecutive_receipt_numbers(shop, api_urls):
    bodies = [build_sale(shop, [build_ticket_line(shop.garden)], build_tender("cash", 1000))] * 10

    responses = await post_concurrently(api_urls, shop.owner, "/sales", bodies)

    assert sorted(response.json()["receiptNumber"] for response in responses) == list(range(1, 11))


async def test_simultaneous_repeats_of_a_key_sell_once(shop, api_urls):
    bodies = [build_sale(shop, [build_product_line(shop.mug)], build_tender("cash", 1200))] * 10

    await post_concurrently(api_urls, shop.owner, "/sales", bodies, {"Idempotency-Key": "sale"})

    assert len((await get_json(shop.owner, "/sales", locationId=shop.location["id"]))["items"]) == 1
    assert (await get_product(shop, shop.mug))["stockQty"] == 4


async def test_simultaneous_approvals_complete_a_sale_once(shop, api_urls):
    sale = await create_sale(shop, [build_ticket_line(shop.garden)])
    payment = await add_tender(shop, sale, build_tender("terminal", 1000))

    path = f"/payments/{payment['id']}/resolve"
    await post_concurrently(api_urls, shop.owner, path, [{"status": "succeeded"}] * 10)

    paid_sale = await get_sale(shop, sale)
    assert (paid_sale["paidCents"], len(paid_sale["tickets"])) == (1000, 1)


async def test_simultaneous_refunds_cannot_exceed_the_quantity(shop, api_urls):
    sale = await create_sale(shop, [build_product_line(shop.mug, 3)], build_tender("cash", 3600))
    bodies = [build_target(sale) | {"lines": [{"lineId": sale["lines"][0]["id"], "qty": 1}]}] * 10

    responses = await post_concurrently(api_urls, shop.owner, "/refunds", bodies)

    assert count_statuses(responses) == {201: 3, 409: 7}
