from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from gatehouse.core.database import LocationRecord, create_foreign_key


class ReceiptPrintCounter(LocationRecord):
    """Exists from a receipt's first print. Every later print is a duplicate."""

    __tablename__ = "receipt_print_counters"
    __table_args__ = (UniqueConstraint("receipt_id"),)

    receipt_id: Mapped[UUID] = create_foreign_key("receipts")
    print_count: Mapped[int]
