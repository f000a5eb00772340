from typing import Annotated
from uuid import UUID

from fastapi import Query

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.inventory import movements, products, suppliers, till_catalog
from gatehouse.inventory.models import Product
from gatehouse.inventory.schemas import (
    FavoriteUpdate,
    InventoryQuery,
    InventorySummary,
    ProductCreate,
    ProductQuery,
    ProductResponse,
    ProductUpdate,
    StockMovementCreate,
    StockMovementQuery,
    StockMovementResponse,
    SupplierCreate,
    SupplierResponse,
    SupplierUpdate,
    TillCatalog,
)

router = create_router("inventory")

ManagerContext = Annotated[Context, require_permission(Permission.INVENTORY_MANAGE)]
ViewerContext = Annotated[
    Context, require_permission(Permission.INVENTORY_VIEW, Permission.INVENTORY_MANAGE)
]
CashierContext = Annotated[Context, require_permission(Permission.PAYMENT_TAKE)]


@router.get("/products")
async def list_products(
    query: Annotated[ProductQuery, Query()],
    context: Annotated[
        Context,
        require_permission(
            Permission.INVENTORY_VIEW, Permission.INVENTORY_MANAGE, Permission.PAYMENT_TAKE
        ),
    ],
) -> Page[ProductResponse]:
    """`barcode` matches any standard representation of a product's barcode."""
    return await products.list_products(context, query)


@router.post("/products", status_code=201)
async def create_product(body: ProductCreate, context: ManagerContext) -> ProductResponse:
    return ProductResponse.from_record(await products.create_product(context, body))


@router.get("/products/{product_id}")
async def get_product(product_id: UUID, context: ViewerContext) -> ProductResponse:
    return ProductResponse.from_record(await context.get_record(Product, product_id))


@router.patch("/products/{product_id}")
async def update_product(
    product_id: UUID, body: ProductUpdate, context: ManagerContext
) -> ProductResponse:
    return ProductResponse.from_record(await products.update_product(context, product_id, body))


@router.get("/inventory-summary")
async def get_inventory_summary(
    query: Annotated[InventoryQuery, Query()], context: ViewerContext
) -> InventorySummary:
    return await products.summarize_inventory(context, query.location_id)


@router.get("/stock-movements")
async def list_stock_movements(
    query: Annotated[StockMovementQuery, Query()], context: ViewerContext
) -> Page[StockMovementResponse]:
    """The movements of a location or of a product, newest first."""
    return await movements.list_movements(context, query)


@router.post("/stock-movements", status_code=201)
async def create_stock_movement(
    body: StockMovementCreate, context: ManagerContext
) -> StockMovementResponse:
    return await movements.create_movement(context, body)


@router.get("/suppliers")
async def list_suppliers(context: ViewerContext) -> Page[SupplierResponse]:
    return Page(items=await suppliers.list_suppliers(context))


@router.post("/suppliers", status_code=201)
async def create_supplier(body: SupplierCreate, context: ManagerContext) -> SupplierResponse:
    return SupplierResponse.from_record(await suppliers.create_supplier(context, body))


@router.put("/suppliers/{supplier_id}")
async def update_supplier(
    supplier_id: UUID, body: SupplierUpdate, context: ManagerContext
) -> SupplierResponse:
    return SupplierResponse.from_record(await suppliers.update_supplier(context, supplier_id, body))


@router.delete("/suppliers/{supplier_id}", status_code=204)
async def delete_supplier(supplier_id: UUID, context: ManagerContext) -> None:
    await suppliers.delete_supplier(context, supplier_id)


@router.get("/till-catalog")
async def get_till_catalog(
    query: Annotated[InventoryQuery, Query()], context: CashierContext
) -> TillCatalog:
    """Every product on sale at a location, and its favorites in the order they were added."""
    return await till_catalog.get_till_catalog(context, query.location_id)


@router.put("/favorites/{item_id}", status_code=204)
async def set_favorite(item_id: UUID, body: FavoriteUpdate, context: CashierContext) -> None:
    await till_catalog.set_favorite(context, item_id, body)
