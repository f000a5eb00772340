from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord, create_foreign_key


class SaleStatus(StrEnum):
    OPEN = "open"
    PAID = "paid"
    # Never stored: a paid sale whose payments have all been given back.
    REFUNDED = "refunded"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class Sale(LocationRecord):
    __tablename__ = "sales"
    __table_args__ = (
        Index(None, "location_id", "created_at", "id"),
        Index(
            "ix_sales_with_customer",
            "location_id",
            "created_at",
            "id",
            postgresql_where="customer_id IS NOT NULL",
        ),
        Index(None, "customer_id", "location_id"),
        Index(None, "till_id", "created_at"),
        Index(None, "location_id", "total_cents", "created_at"),
        Index("ix_sales_unpaid", "location_id", "created_at", postgresql_where="status <> 'paid'"),
        Index(None, "location_id", "expires_at", postgresql_where=text("status = 'open'")),
    )

    # Both are None for a sale made online.
    till_id: Mapped[UUID | None] = create_foreign_key("tills")
    member_id: Mapped[UUID | None] = create_foreign_key("members")
    customer_id: Mapped[UUID | None] = create_foreign_key("customers")
    # Holds the products, open tickets and gift cards.
    bill_id: Mapped[UUID] = create_foreign_key("bills", index=True)
    # `bill_id`, and the bill of each reservation that the sale created.
    bill_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    status: Mapped[SaleStatus]
    # As sold; later refunds and edits change the bills only.
    total_cents: Mapped[int]
    discount_cents: Mapped[int]
    receipt_id: Mapped[UUID | None] = create_foreign_key("receipts", index=True)
    # Set while the sale is open and has no payment.
    expires_at: Mapped[datetime | None]
    # The day on which it was paid, or opened if it never was.
    business_date: Mapped[date]
    paid_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    def get_status(self, now: datetime) -> SaleStatus:
        """An overdue sale has expired, whether or not the worker has closed it yet."""
        is_overdue = self.expires_at is not None and self.expires_at <= now
        return SaleStatus.EXPIRED if self.status is SaleStatus.OPEN and is_overdue else self.status
