from gatehouse.core.context import Context
from gatehouse.core.integrity import find_sum_mismatch
from gatehouse.inventory.models import Product, StockMovement


async def check_stock_quantities(context: Context) -> str | None:
    if row := await find_sum_mismatch(
        context, Product, Product.stock_qty, StockMovement.product_id, StockMovement.qty
    ):
        product_id, stock_qty, movement_qty = row
        return f"product id={product_id} has {stock_qty=} but {movement_qty=!s}"
    return None
