"""`POST /sales` answers from memory, and must say what a later read does."""

import pytest

from tests.support.sales import (
    build_family_lines,
    build_product_line,
    build_tender,
    build_ticket_line,
    create_sale,
    get_sale,
)


@pytest.mark.parametrize(
    "tenders",
    [
        pytest.param([], id="unpaid"),
        pytest.param([build_tender("cash", 1000), build_tender("card", 500)], id="partly_paid"),
        pytest.param([build_tender("voucher", 4000), build_tender("cash", 12450)], id="paid"),
    ],
)
async def test_creation_response_equals_the_stored_sale(shop, tenders):
    lines = [
        *build_family_lines(shop),
        build_product_line(shop.mug, 6),
        build_ticket_line(shop.garden, 2),
        {"giftCardAmountCents": 3000},
    ]

    sale = await create_sale(shop, lines, *tenders, customerId=shop.customer["id"])

    assert sale == await get_sale(shop, sale)
