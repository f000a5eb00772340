import re
from datetime import timedelta

import pytest

from tests.support.factories import create_venue, get_json
from tests.support.sales import (
    build_family_lines,
    build_product_line,
    build_tender,
    cancel_sale,
    create_sale,
    refund_line,
    sell_gift_card,
)
from tests.support.statements import record_statements


@pytest.fixture
async def sales(shop):
    return [
        await create_sale(shop, [build_product_line(shop.mug, 2)], build_tender("cash", 2400)),
        await create_sale(
            shop,
            build_family_lines(shop),
            build_tender("cheque", 4250),
            customerId=shop.customer["id"],
        ),
        await sell_gift_card(shop, 3000),
    ]


async def list_receipt_numbers(shop, **parameters):
    page = await get_json(shop.owner, "/sales", locationId=shop.location["id"], **parameters)
    return [sale["receiptNumber"] for sale in page["items"]]


@pytest.mark.parametrize(
    ("search", "expected_numbers"),
    [("#3", [3]), ("42,5", [2]), ("24.00", [1]), ("roux", [2]), ("mug", [1]), ("%", [])],
)
@pytest.mark.usefixtures("sales")
async def test_search_finds_a_number_amount_customer_or_item(shop, search, expected_numbers):
    assert await list_receipt_numbers(shop, search=search) == expected_numbers


async def test_search_finds_a_ticket_reference_or_gift_card_code(shop, sales):
    codes = [
        sales[1]["tickets"][0]["code"],
        sales[1]["reservations"][0]["ref"],
        sales[2]["giftCards"][0]["code"],
    ]

    assert [await list_receipt_numbers(shop, search=code) for code in codes] == [[2], [2], [3]]


async def test_search_names_each_of_its_common_table_expressions(shop):
    """Two anonymous ones can get the same name, depending on memory addresses, and then fail."""
    with record_statements(shop.server) as statements:
        await list_receipt_numbers(shop, search="mug")

    names = re.findall(r"(\w+) AS (?:MATERIALIZED )?\s*\(SELECT", "\n".join(statements))
    assert names == ["sale_lines", "labels"]


@pytest.mark.usefixtures("sales")
async def test_cursor_continues_with_earlier_sales(shop):
    page = await get_json(shop.owner, "/sales", locationId=shop.location["id"], limit=2)

    assert await list_receipt_numbers(shop, cursor=page["nextCursor"]) == [1]


async def test_search_by_customer_continues_after_its_first_page(shop):
    for _ in range(4):
        lines = [build_product_line(shop.mug)]
        await create_sale(shop, lines, build_tender("cash", 1200), customerId=shop.customer["id"])
    search = {"search": "roux", "limit": 2}
    page = await get_json(shop.owner, "/sales", locationId=shop.location["id"], **search)

    assert await list_receipt_numbers(shop, **search, cursor=page["nextCursor"]) == [2, 1]


async def test_refunded_filter_includes_partial_refunds(shop, sales):
    await refund_line(shop, sales[0], 1)

    assert await list_receipt_numbers(shop, status="refunded") == [1]


@pytest.mark.usefixtures("sales")
async def test_date_is_the_local_day(shop, clock):
    clock.now += timedelta(hours=14, minutes=30)
    await sell_gift_card(shop, 1000)

    assert await list_receipt_numbers(shop, date="2027-07-11") == [4]


async def test_dropped_basket_is_not_in_the_history(shop):
    await cancel_sale(shop, await create_sale(shop, [build_product_line(shop.mug)]))

    assert await list_receipt_numbers(shop) == []


async def test_sale_of_another_organization_is_not_found(server, sales):
    other_venue = await create_venue(server)

    response = await other_venue.owner.get(f"/sales/{sales[0]['id']}")

    assert response.status_code == 404
