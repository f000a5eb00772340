from sqlalchemy import func, select

from gatehouse.core.context import Context
from gatehouse.inventory.models import Product, StockMovement


async def check_stock_quantities(context: Context) -> str | None:
    movement_total = (
        select(func.coalesce(func.sum(StockMovement.qty), 0))
        .where(StockMovement.product_id == Product.id)
        .scalar_subquery()
    )
    result = await context.db_session.execute(
        context.select_records(Product)
        .add_columns(movement_total)
        .where(Product.stock_qty != movement_total)
        .order_by(Product.id)
        .limit(1)
    )
    for product, movement_qty in result:
        return f"product id={product.id} has stock_qty={product.stock_qty} but {movement_qty=!s}"
    return None
