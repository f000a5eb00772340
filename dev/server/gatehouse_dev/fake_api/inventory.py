"""Products and stock movements, served from memory."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from gatehouse.core.clock import get_current_time
from gatehouse.core.database import generate_id
from gatehouse.core.pagination import Page
from gatehouse.inventory.models import MovementKind
from gatehouse.inventory.movements import compute_stock_delta
from gatehouse.inventory.schemas import (
    InventorySummary,
    ProductCreate,
    ProductQuery,
    ProductResponse,
    StockMovementCreate,
    StockMovementQuery,
    StockMovementResponse,
    TillCatalog,
)
from gatehouse_dev.fake_api.store import FakeStore, Store, build_product

router = APIRouter()


def add_movement(
    store: Store, product_id: UUID, kind: MovementKind, qty: int, note: str | None = None
) -> StockMovementResponse:
    product = store.products[product_id]
    product.stock_qty += qty
    product.is_low_stock = product.tracks_stock and product.stock_qty <= product.reorder_level
    movement = StockMovementResponse(
        id=generate_id(),
        product_id=product.id,
        product_name=product.name,
        kind=kind,
        qty=qty,
        resulting_stock_qty=product.stock_qty,
        sale_id=None,
        note=note,
        member_id=store.member.id,
        member_name=store.member.display_name,
        at=get_current_time(),
    )
    store.movements.insert(0, movement)
    return movement


@router.get("/products")
async def list_products(
    query: Annotated[ProductQuery, Query()], store: FakeStore
) -> Page[ProductResponse]:
    products = store.products.values()
    return Page(items=[item for item in products if query.barcode in (None, item.barcode)])


@router.post("/products", status_code=201)
async def create_product(body: ProductCreate, store: FakeStore) -> ProductResponse:
    product = build_product(body)
    store.products[product.id] = product
    return product


@router.get("/products/{product_id}")
async def get_product(product_id: UUID, store: FakeStore) -> ProductResponse:
    return store.products[product_id]


@router.get("/inventory-summary")
async def get_inventory_summary(store: FakeStore) -> InventorySummary:
    low_stock_count = sum(product.is_low_stock for product in store.products.values())
    return InventorySummary(low_stock_count=low_stock_count, archived_count=0, categories=[])


@router.get("/till-catalog")
async def get_till_catalog(store: FakeStore) -> TillCatalog:
    return TillCatalog(products=list(store.products.values()), favorite_ids=[])


@router.get("/stock-movements")
async def list_stock_movements(
    query: Annotated[StockMovementQuery, Query()], store: FakeStore
) -> Page[StockMovementResponse]:
    movements = [item for item in store.movements if query.product_id in (None, item.product_id)]
    return Page(items=[item for item in movements if query.kind in (None, item.kind)])


@router.post("/stock-movements", status_code=201)
async def create_stock_movement(
    body: StockMovementCreate, store: FakeStore
) -> StockMovementResponse:
    qty = compute_stock_delta(body, store.products[body.product_id].stock_qty)
    return add_movement(store, body.product_id, body.kind, qty, body.note)
