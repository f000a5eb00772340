"""The one function that changes a product's stock."""

from collections.abc import Mapping
from uuid import UUID

from gatehouse.core.changes import Entity
from gatehouse.core.context import Context, select_by_ids
from gatehouse.core.database import add_row_lock
from gatehouse.inventory.models import MovementKind, Product, StockMovement

LOCK_TRACKED_PRODUCTS = add_row_lock(select_by_ids(Product).where(Product.tracks_stock))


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
        LOCK_TRACKED_PRODUCTS,
        {"organization_id": context.actor.organization_id, "ids": list(quantities)},
    )
    movements = []
    for product in products:
        product.stock_qty += quantities[product.id]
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
