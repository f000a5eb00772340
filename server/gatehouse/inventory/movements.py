from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select

from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.core.pagination import Page, create_page, decode_cursor
from gatehouse.inventory.errors import StockNotTrackedError
from gatehouse.inventory.models import MovementKind, Product, StockMovement
from gatehouse.inventory.schemas import (
    StockMovementCreate,
    StockMovementQuery,
    StockMovementResponse,
)
from gatehouse.inventory.stock import move_stock
from gatehouse.organizations.models import Member
from gatehouse.organizations.service import get_location

CURSOR_ADAPTER = TypeAdapter(UUID)


def compute_stock_delta(request: StockMovementCreate, stock_qty: int) -> int:
    if request.counted_qty is not None:
        if request.kind is not MovementKind.ADJUSTMENT or request.qty is not None:
            raise InvalidFieldError(
                field="countedQty", message="requires kind=adjustment and no qty"
            )
        return request.counted_qty - stock_qty
    if not request.qty:
        raise InvalidFieldError(field="qty", message="is required and must not be 0")
    if request.kind is MovementKind.RECEIPT and request.qty < 0:
        raise InvalidFieldError(field="qty", message="must be positive for kind=receipt")
    if request.kind is MovementKind.LOSS and request.qty > 0:
        raise InvalidFieldError(field="qty", message="must be negative for kind=loss")
    return request.qty


async def load_movements(
    context: Context, statement: Select[tuple[StockMovement]]
) -> list[StockMovementResponse]:
    rows = await context.db_session.execute(
        statement.add_columns(Product.name, Member.display_name)
    )
    return [
        StockMovementResponse.from_record(
            movement, product_name=product_name, member_name=member_name
        )
        for movement, product_name, member_name in rows
    ]


def select_movements(context: Context) -> Select[tuple[StockMovement]]:
    return (
        context.select_records(StockMovement)
        .join(Product, Product.id == StockMovement.product_id)
        .outerjoin(Member, Member.id == StockMovement.member_id)
    )


async def create_movement(context: Context, request: StockMovementCreate) -> StockMovementResponse:
    product = await context.get_record(Product, request.product_id, lock=True)
    delta = compute_stock_delta(request, product.stock_qty)
    if not product.tracks_stock:
        raise StockNotTrackedError(product_id=product.id)
    [movement] = await move_stock(context, request.kind, {product.id: delta}, note=request.note)
    statement = select_movements(context).where(StockMovement.id == movement.id)
    [response] = await load_movements(context, statement)
    return response


async def list_movements(
    context: Context, query: StockMovementQuery
) -> Page[StockMovementResponse]:
    if not query.location_id and not query.product_id:
        raise InvalidFieldError(field="locationId", message="is required without productId")
    statement = select_movements(context)
    if query.location_id:
        await get_location(context, query.location_id)
        statement = statement.where(StockMovement.location_id == query.location_id)
    if query.product_id:
        await context.get_record(Product, query.product_id)
        statement = statement.where(StockMovement.product_id == query.product_id)
    if query.kind:
        statement = statement.where(StockMovement.kind == query.kind)
    if query.cursor:
        statement = statement.where(StockMovement.id < decode_cursor(query.cursor, CURSOR_ADAPTER))
    statement = statement.order_by(StockMovement.id.desc()).limit(query.limit + 1)
    return create_page(await load_movements(context, statement), query.limit, lambda item: item.id)
