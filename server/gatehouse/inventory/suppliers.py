from uuid import UUID

from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import check_version
from gatehouse.inventory.models import Product, Supplier
from gatehouse.inventory.schemas import SupplierCreate, SupplierResponse, SupplierUpdate


async def list_suppliers(context: Context) -> list[SupplierResponse]:
    suppliers = await context.db_session.scalars(
        context.select_records(Supplier).order_by(Supplier.name, Supplier.id)
    )
    return [SupplierResponse.from_record(supplier) for supplier in suppliers]


async def create_supplier(context: Context, request: SupplierCreate) -> Supplier:
    supplier = context.add_record(Supplier(**request.model_dump()))
    context.publish_change(Entity.SUPPLIER, supplier.id, None)
    await context.db_session.flush()
    return supplier


async def update_supplier(context: Context, supplier_id: UUID, request: SupplierUpdate) -> Supplier:
    supplier = await context.get_record(Supplier, supplier_id, lock=True)
    check_version(supplier.version, request.version)
    supplier.name, supplier.email, supplier.phone = request.name, request.email, request.phone
    supplier.version += 1
    context.publish_change(Entity.SUPPLIER, supplier.id, None)
    return supplier


async def delete_supplier(context: Context, supplier_id: UUID) -> None:
    """Unlink the supplier's products, which requires access to each of their locations."""
    supplier = await context.get_record(Supplier, supplier_id, lock=True)
    for product in await context.db_session.scalars(
        context.select_records(Product)
        .where(Product.supplier_id == supplier.id)
        .order_by(Product.id)
        .with_for_update(key_share=True)
    ):
        context.actor.check_location(product.location_id)
        product.supplier_id = None
        product.version += 1
    await context.db_session.delete(supplier)
    context.publish_change(Entity.SUPPLIER, supplier.id, None)
