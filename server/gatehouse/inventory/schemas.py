from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool

from gatehouse.core.pagination import PageQuery
from gatehouse.core.schemas import (
    Cents,
    Email,
    Name,
    Phone,
    RequestModel,
    ResponseModel,
    SingleLineText,
    VatRate,
    Version,
)
from gatehouse.core.updates import UpdateRequest
from gatehouse.inventory.barcodes import clean_barcode
from gatehouse.inventory.models import MovementKind, ProductIcon

MAX_STOCK_QUANTITY = 1_000_000

Barcode = Annotated[Name, AfterValidator(clean_barcode)]
StockCount = Annotated[int, Field(strict=True, ge=0, le=MAX_STOCK_QUANTITY)]
StockDelta = Annotated[int, Field(strict=True, ge=-MAX_STOCK_QUANTITY, le=MAX_STOCK_QUANTITY)]


class InventoryQuery(RequestModel):
    location_id: UUID


class ProductCreate(RequestModel):
    location_id: UUID
    name: Name
    price_cents: Cents
    vat_rate: VatRate
    category: Name | None = None
    icon: ProductIcon = ProductIcon.BAG
    barcode: Barcode | None = None
    supplier_id: UUID | None = None
    tracks_stock: StrictBool = True
    reorder_level: StockCount = 0
    stock_qty: Annotated[StockCount, Field(description="Opening stock, logged as a receipt.")] = 0


class ProductUpdate(UpdateRequest):
    """An omitted field is unchanged. Null clears `category`, `barcode` and `supplierId`."""

    clearable_fields = frozenset({"category", "barcode", "supplier_id"})

    name: Name | None = None
    price_cents: Cents | None = None
    vat_rate: VatRate | None = None
    category: Name | None = None
    icon: ProductIcon | None = None
    barcode: Barcode | None = None
    supplier_id: UUID | None = None
    tracks_stock: StrictBool | None = None
    reorder_level: StockCount | None = None
    archived: StrictBool | None = None


class ProductQuery(PageQuery):
    location_id: UUID
    search: SingleLineText = ""
    barcode: Barcode | None = None
    category: Name | None = None
    low_stock: bool = False
    archived: bool = False


class ProductResponse(ResponseModel):
    id: UUID
    location_id: UUID
    name: str
    category: str | None
    icon: ProductIcon
    barcode: str | None
    price_cents: int
    vat_rate: VatRate
    supplier_id: UUID | None
    tracks_stock: bool
    stock_qty: int
    reorder_level: int
    is_low_stock: bool
    archived: bool
    version: int


class InventorySummary(ResponseModel):
    low_stock_count: int
    archived_count: int
    categories: list[str]


class SupplierCreate(RequestModel):
    name: Name
    email: Email | None = None
    phone: Phone | None = None


class SupplierUpdate(SupplierCreate):
    version: Version


class SupplierResponse(ResponseModel):
    id: UUID
    name: str
    email: str | None
    phone: str | None
    version: int


class StockMovementCreate(RequestModel):
    product_id: UUID
    kind: Literal[MovementKind.RECEIPT, MovementKind.ADJUSTMENT, MovementKind.LOSS]
    qty: Annotated[
        StockDelta | None, Field(description="Positive for a receipt, negative for a loss.")
    ] = None
    counted_qty: Annotated[
        StockCount | None, Field(description="Instead of `qty`: the stock after an adjustment.")
    ] = None
    note: Name | None = None


class StockMovementQuery(PageQuery):
    location_id: UUID | None = None
    product_id: UUID | None = None
    kind: MovementKind | None = None


class StockMovementResponse(ResponseModel):
    id: UUID
    product_id: UUID
    product_name: str
    kind: MovementKind
    qty: int
    resulting_stock_qty: int
    sale_id: UUID | None
    note: str | None
    member_id: UUID | None
    member_name: str | None
    at: datetime


class TillCatalog(ResponseModel):
    products: list[ProductResponse]
    favorite_ids: list[UUID]


class FavoriteUpdate(RequestModel):
    item_type: Literal["product", "ticket_type"]
    is_favorite: StrictBool
