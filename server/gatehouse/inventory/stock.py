"""The one function that changes a product's stock."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Uuid, bindparam, func, select, update

from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.inventory.models import MovementKind, Product, StockMovement

CHANGES = (
    func.unnest(
        bindparam("product_ids", type_=ARRAY(Uuid)),
        bindparam("quantities", type_=ARRAY(BigInteger)),
    )
    .table_valued("product_id", "qty")
    .render_derived()
)
# An UPDATE alone would lock its rows in no particular order.
LOCKED_CHANGES = (
    select(Product.id, CHANGES.c.qty)
    .join(CHANGES, CHANGES.c.product_id == Product.id)
    .where(Product.organization_id == bindparam("actor_organization_id"), Product.tracks_stock)
    .order_by(Product.id)
    .with_for_update(of=Product, key_share=True)
    .subquery()
)
UPDATE_STOCK = (
    update(Product)
    .where(Product.id == LOCKED_CHANGES.c.id)
    .values(stock_qty=Product.stock_qty + LOCKED_CHANGES.c.qty)
    .returning(Product)
    .execution_options(populate_existing=True, synchronize_session=False)
)


async def move_stock(
    context: Context,
    kind: MovementKind,
    quantities: Mapping[UUID, int],
    *,
    sale_id: UUID | None = None,
    note: str | None = None,
) -> list[StockMovement]:
    """Add each signed quantity to its product's stock, which may become negative, and log it.

    Products with `tracks_stock=False` are skipped. The others stay locked until the commit.
    """
    if not quantities:
        return []
    products = await context.db_session.scalars(
        UPDATE_STOCK,
        {
            "actor_organization_id": context.actor.organization_id,
            "product_ids": list(quantities),
            "quantities": list(quantities.values()),
        },
    )
    movements = []
    for product in products:
        movement = StockMovement(
            location_id=product.location_id,
            product_id=product.id,
            kind=kind,
            qty=quantities[product.id],
            resulting_stock_qty=product.stock_qty,
            sale_id=sale_id,
            note=note,
            member_id=context.actor.member_id,
            at=context.now,
        )
        movements.append(context.add_record(movement))
        context.publish_change(Entity.PRODUCT, product.id, product.location_id)
    await context.db_session.flush()
    return movements
