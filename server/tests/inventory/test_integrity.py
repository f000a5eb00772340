from sqlalchemy import update

from gatehouse.inventory.models import Product
from tests.support.integrity import find_violations
from tests.support.inventory import create_product, post_movement


async def test_stock_that_equals_its_movements_passes(venue):
    await post_movement(venue, await create_product(venue, stockQty=5), "loss", qty=-7)

    assert await find_violations(venue) == []


async def test_stock_changed_without_a_movement_is_reported(server, venue):
    product = await create_product(venue, stockQty=5)
    statement = update(Product).where(Product.id == product["id"])
    await server.execute_sql(statement.values(stock_qty=4))

    violations = await find_violations(venue)

    await server.execute_sql(statement.values(stock_qty=5))
    assert violations == [f"product id={product['id']} has stock_qty=4 but movement_qty=5"]
