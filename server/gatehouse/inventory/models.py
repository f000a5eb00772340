from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, Index, Numeric, UniqueConstraint, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord, OrganizationRecord, create_foreign_key

SEARCH_TEXT_EXPRESSION = (
    "normalize_search_text(name || ' ' || coalesce(category, '') || ' ' || coalesce(barcode, ''))"
)


class ProductIcon(StrEnum):
    BAG = "bag"
    CUP = "cup"
    DROP = "drop"
    PICTURE = "picture"
    BOOK = "book"
    HEADPHONES = "headphones"
    CAMERA = "camera"
    UMBRELLA = "umbrella"
    KEY = "key"
    STAR = "star"


class MovementKind(StrEnum):
    RECEIPT = "receipt"
    SALE = "sale"
    # Refunded units that go back into stock.
    RETURN = "return"
    ADJUSTMENT = "adjustment"
    LOSS = "loss"


class Supplier(OrganizationRecord):
    __tablename__ = "suppliers"
    __table_args__ = (Index(None, "organization_id", "name"),)

    name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    version: Mapped[int] = mapped_column(default=1)


class Product(LocationRecord):
    __tablename__ = "products"
    __table_args__ = (
        Index(None, "location_id", "name", "id"),
        Index(
            None, "location_id", "barcode_key", unique=True, postgresql_where=text("NOT archived")
        ),
    )

    name: Mapped[str]
    category: Mapped[str | None]
    icon: Mapped[ProductIcon] = mapped_column(default=ProductIcon.BAG)
    barcode: Mapped[str | None]
    # Equal for every standard representation of `barcode`; see `barcodes.create_barcode_key`.
    barcode_key: Mapped[str | None]
    price_cents: Mapped[int]
    vat_rate: Mapped[Decimal] = mapped_column(Numeric(6, 3))
    supplier_id: Mapped[UUID | None] = create_foreign_key("suppliers", index=True)
    tracks_stock: Mapped[bool] = mapped_column(default=True)
    # The sum of the product's movements. Written only by `stock.move_stock`.
    stock_qty: Mapped[int] = mapped_column(default=0)
    reorder_level: Mapped[int] = mapped_column(default=0)
    archived: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str] = mapped_column(Computed(SEARCH_TEXT_EXPRESSION), deferred=True)
    version: Mapped[int] = mapped_column(default=1)

    @hybrid_property
    def is_low_stock(self) -> bool:
        return self.tracks_stock & (self.stock_qty <= self.reorder_level)


class StockMovement(LocationRecord):
    __tablename__ = "stock_movements"
    __table_args__ = (
        Index(None, "location_id", "id"),
        Index(None, "product_id", "id"),
        Index("ix_stock_movements_manual", "location_id", "id", postgresql_where="kind <> 'sale'"),
    )

    product_id: Mapped[UUID] = create_foreign_key("products")
    kind: Mapped[MovementKind]
    # Negative when units leave the stock.
    qty: Mapped[int]
    resulting_stock_qty: Mapped[int]
    sale_id: Mapped[UUID | None]
    note: Mapped[str | None]
    member_id: Mapped[UUID | None] = create_foreign_key("members")
    at: Mapped[datetime]


class Favorite(LocationRecord):
    """An item on the first page of the location's tills."""

    __tablename__ = "favorites"
    __table_args__ = (UniqueConstraint("location_id", "item_id"),)

    # The id of a product or of a ticket type.
    item_id: Mapped[UUID]
