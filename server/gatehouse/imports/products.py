"""Imports a location's products, with their suppliers and opening stock."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.database import generate_id
from gatehouse.imports.headings import FIELDS_BY_KIND
from gatehouse.imports.plan import PREVIEW_RECORD_COUNT, Plan, insert_records, split_batches
from gatehouse.imports.rows import Report, Row, RowRejectedError, check_same_values
from gatehouse.imports.schemas import ImportField, ImportKind, PreviewRecord, SkipReason
from gatehouse.imports.text import create_text_key
from gatehouse.inventory.barcodes import create_barcode_key
from gatehouse.inventory.models import MovementKind, Product, Supplier
from gatehouse.inventory.stock import move_stock
from gatehouse.organizations.models import Location

COMPARED_FIELDS = [
    name for name in FIELDS_BY_KIND[ImportKind.PRODUCTS] if name is not ImportField.BARCODE
]


@dataclass(frozen=True)
class NewProduct:
    id: UUID
    row: Row
    barcode_key: str | None


def select_new_products(
    rows: Sequence[Row], existing_products: Sequence[tuple[str, str | None]], report: Report
) -> list[NewProduct]:
    """A product is identified by its barcode, or by its name if it has none.

    `existing_products` holds the name and the barcode key of each of the location's products.
    """
    existing_keys = {
        (ImportField.PRODUCT_NAME, create_text_key(name)) for name, _ in existing_products
    }
    existing_keys |= {(ImportField.BARCODE, key) for _, key in existing_products if key}
    products: dict[tuple[ImportField, str], NewProduct] = {}
    for row in rows:
        barcode = row.values.get(ImportField.BARCODE)
        barcode_key = create_barcode_key(barcode) if barcode else None
        name_key = create_text_key(row.values[ImportField.PRODUCT_NAME])
        key = (
            (ImportField.BARCODE, barcode_key)
            if barcode_key
            else (ImportField.PRODUCT_NAME, name_key)
        )
        if key in existing_keys:
            report.skip_rows(SkipReason.EXISTING, row)
        elif key in products:
            try:
                check_same_values(row, products[key].row, COMPARED_FIELDS)
                report.skip_rows(SkipReason.REPEATED, row)
            except RowRejectedError as error:
                report.add_error(error)
        else:
            products[key] = NewProduct(generate_id(), row, barcode_key)
    return list(products.values())


async def resolve_suppliers(context: Context, names: set[str]) -> dict[str, UUID]:
    """Return a supplier's id for each of `names`, creating those that do not exist."""
    # The lock excludes a concurrent deletion.
    suppliers = await context.db_session.scalars(
        context.select_records(Supplier).with_for_update(read=True, key_share=True)
    )
    ids_by_key = {create_text_key(supplier.name): supplier.id for supplier in suppliers}
    new_suppliers = []
    for name in sorted(names):
        if (key := create_text_key(name)) not in ids_by_key:
            ids_by_key[key] = generate_id()
            new_suppliers.append({"id": ids_by_key[key], "name": name})
            context.publish_change(Entity.SUPPLIER, ids_by_key[key], None)
    await insert_records(context, Supplier, new_suppliers)
    return {name: ids_by_key[create_text_key(name)] for name in names}


def build_record(
    product: NewProduct, location: Location, supplier_ids: dict[str, UUID]
) -> dict[str, Any]:
    values = product.row.values
    return {
        "id": product.id,
        "location_id": location.id,
        "name": values[ImportField.PRODUCT_NAME],
        "category": values.get(ImportField.CATEGORY),
        "barcode": values.get(ImportField.BARCODE),
        "barcode_key": product.barcode_key,
        "price_cents": values[ImportField.PRICE],
        "vat_rate": values[ImportField.VAT_RATE],
        "supplier_id": supplier_ids.get(values.get(ImportField.SUPPLIER, "")),
        "tracks_stock": ImportField.STOCK in values,
        "reorder_level": values.get(ImportField.REORDER_LEVEL, 0),
    }


async def write_products(
    context: Context, location: Location, products: Sequence[NewProduct]
) -> None:
    supplier_names = {product.row.values.get(ImportField.SUPPLIER, "") for product in products} - {
        ""
    }
    supplier_ids = await resolve_suppliers(context, supplier_names)
    for batch in split_batches(products):
        records = [build_record(product, location, supplier_ids) for product in batch]
        await insert_records(context, Product, records)
        quantities = {
            product.id: qty
            for product in batch
            if (qty := product.row.values.get(ImportField.STOCK))
        }
        await move_stock(context, MovementKind.ADJUSTMENT, quantities)
        context.publish_change(Entity.PRODUCT, batch[0].id, location.id)


def describe_product(row: Row) -> PreviewRecord:
    return PreviewRecord(
        row_number=row.number,
        name=row.values[ImportField.PRODUCT_NAME],
        details=[
            row.values[name]
            for name in (ImportField.CATEGORY, ImportField.BARCODE, ImportField.SUPPLIER)
            if name in row.values
        ],
        amount_cents=row.values[ImportField.PRICE],
        vat_rate=row.values[ImportField.VAT_RATE],
        stock_qty=row.values.get(ImportField.STOCK),
    )


async def plan_products(
    context: Context, location: Location, rows: Sequence[Row], report: Report
) -> Plan:
    result = await context.db_session.execute(
        select(Product.name, Product.barcode_key).where(Product.location_id == location.id)
    )
    products = await run_in_threadpool(select_new_products, rows, result.tuples().all(), report)
    return Plan(
        record_count=len(products),
        first_records=[describe_product(row.row) for row in products[:PREVIEW_RECORD_COUNT]],
        write_records=lambda: write_products(context, location, products),
    )
