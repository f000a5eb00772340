"""Other sales of a slot or product wait for each statement from its lock to the commit.

These requests have no idempotency key, which adds one.
"""

from tests.support.factories import create_reservation
from tests.support.sales import build_family_lines, build_product_line, build_tender, create_sale
from tests.support.statements import record_statements


def count_statements_from(statements, prefix):
    return len(statements) - [text.startswith(prefix) for text in statements].index(True)


async def test_booking_holds_its_slot_for_one_statement(shop):
    with record_statements(shop.server) as statements:
        await create_reservation(shop)

    assert count_statements_from(statements, "UPDATE slots") == 1


async def test_sale_holds_its_slot_for_five_statements(shop):
    with record_statements(shop.server) as statements:
        await create_sale(shop, build_family_lines(shop), build_tender("cash", 4250))

    assert count_statements_from(statements, "UPDATE slots") == 5


async def test_sale_holds_its_products_for_six_statements(shop):
    with record_statements(shop.server) as statements:
        await create_sale(shop, [build_product_line(shop.mug)], build_tender("cash", 1200))

    assert count_statements_from(statements, "UPDATE products") == 6
