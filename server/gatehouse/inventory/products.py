from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func, tuple_

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.core.pagination import Page, create_page, decode_cursor
from gatehouse.core.schemas import Name
from gatehouse.core.search import match_all_words
from gatehouse.core.updates import apply_update
from gatehouse.inventory.barcodes import create_barcode_key
from gatehouse.inventory.errors import BarcodeInUseError
from gatehouse.inventory.models import MovementKind, Product, Supplier
from gatehouse.inventory.schemas import (
    InventorySummary,
    ProductCreate,
    ProductQuery,
    ProductResponse,
    ProductUpdate,
)
from gatehouse.inventory.stock import move_stock
from gatehouse.organizations.service import get_location

CURSOR_ADAPTER = TypeAdapter(tuple[Name, UUID])


async def claim_barcode(context: Context, product: Product) -> None:
    """Set `barcode_key`, unless another product on sale at the location has the same key."""
    product.barcode_key = create_barcode_key(product.barcode) if product.barcode else None
    if product.barcode_key is None or product.archived:
        return
    lock_id = func.hashtextextended(f"barcode:{product.location_id}:{product.barcode_key}", 0)
    # A flush would violate the unique index before the conflict is reported.
    with context.db_session.no_autoflush:
        await context.db_session.execute(func.pg_advisory_xact_lock(lock_id).select())
        other_product = await context.db_session.scalar(
            context.select_records(Product).where(
                Product.location_id == product.location_id,
                Product.barcode_key == product.barcode_key,
                ~Product.archived,
                Product.id != product.id,
            )
        )
    if other_product:
        raise BarcodeInUseError(barcode=product.barcode, name=other_product.name)


async def check_supplier(context: Context, supplier_id: UUID | None) -> None:
    if supplier_id:
        # The lock excludes a concurrent deletion of the supplier.
        await context.get_record(Supplier, supplier_id, lock=True)


async def create_product(context: Context, request: ProductCreate) -> Product:
    location = await get_location(context, request.location_id)
    if request.stock_qty and not request.tracks_stock:
        raise InvalidFieldError(field="stockQty", message="requires tracksStock=true")
    await check_supplier(context, request.supplier_id)
    product = context.add_record(Product(**request.model_dump(exclude={"stock_qty"})))
    await claim_barcode(context, product)
    record_audit_entry(
        context,
        AuditAction.PRODUCT_CREATED,
        product.id,
        location.id,
        price_cents=product.price_cents,
    )
    context.publish_change(Entity.PRODUCT, product.id, location.id)
    await context.db_session.flush()
    if request.stock_qty:
        await move_stock(context, MovementKind.RECEIPT, {product.id: request.stock_qty})
    return product


async def update_product(context: Context, product_id: UUID, request: ProductUpdate) -> Product:
    await check_supplier(context, request.supplier_id)
    product = await context.get_record(Product, product_id, lock=True)
    previous_values = apply_update(product, request)
    await claim_barcode(context, product)
    if previous_values.keys() & {"price_cents", "vat_rate"}:
        record_audit_entry(
            context,
            AuditAction.PRODUCT_PRICE_CHANGED,
            product.id,
            product.location_id,
            previous_price_cents=previous_values.get("price_cents", product.price_cents),
            price_cents=product.price_cents,
            previous_vat_rate=previous_values.get("vat_rate", product.vat_rate),
            vat_rate=product.vat_rate,
        )
    context.publish_change(Entity.PRODUCT, product.id, product.location_id)
    await context.db_session.flush()
    return product


async def list_products(context: Context, query: ProductQuery) -> Page[ProductResponse]:
    await get_location(context, query.location_id)
    statement = context.select_records(Product).where(
        Product.location_id == query.location_id,
        Product.archived if query.archived else ~Product.archived,
        match_all_words(Product.search_text, query.search),
    )
    if query.barcode is not None:
        statement = statement.where(Product.barcode_key == create_barcode_key(query.barcode))
    if query.category:
        statement = statement.where(Product.category == query.category)
    if query.low_stock:
        statement = statement.where(Product.is_low_stock)
    if query.cursor:
        sort_key = decode_cursor(query.cursor, CURSOR_ADAPTER)
        statement = statement.where(tuple_(Product.name, Product.id) > sort_key)
    products = await context.db_session.scalars(
        statement.order_by(Product.name, Product.id).limit(query.limit + 1)
    )
    items = [ProductResponse.from_record(product) for product in products]
    return create_page(items, query.limit, lambda item: (item.name, item.id))


async def summarize_inventory(context: Context, location_id: UUID) -> InventorySummary:
    await get_location(context, location_id)
    result = await context.db_session.execute(
        context.select_records(Product)
        .with_only_columns(
            func.count().filter(Product.is_low_stock, ~Product.archived),
            func.count().filter(Product.archived),
            func.array_agg(Product.category.distinct()).filter(
                Product.category.is_not(None), ~Product.archived
            ),
        )
        .where(Product.location_id == location_id)
    )
    low_stock_count, archived_count, categories = result.one()
    return InventorySummary(
        low_stock_count=low_stock_count, archived_count=archived_count, categories=categories or []
    )
