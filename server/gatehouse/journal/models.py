"""One chain of entries per till, and one per location for what happens away from a till."""

from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord, create_foreign_key


class JournalEntryKind(StrEnum):
    RECEIPT = "receipt"
    PAYMENT = "payment"
    REFUND = "refund"
    SALE_VOIDED = "sale_voided"
    REPRINT = "reprint"
    OPENING = "opening"
    CASH_MOVEMENT = "cash_movement"
    CLOSING = "closing"


# The kinds whose amounts add up to the period and perpetual totals.
TOTALLED_KINDS = (JournalEntryKind.PAYMENT, JournalEntryKind.REFUND)


class JournalHead(LocationRecord):
    """The end of a chain. Its `id` is the till's or the location's."""

    __tablename__ = "journal_heads"

    sequence_number: Mapped[int]
    receipt_number: Mapped[int]
    perpetual_total_cents: Mapped[int]
    entry_signature: Mapped[str]
    # Signed separately from the entries, so that removing a chain's last entries is detected.
    signature: Mapped[str]


class JournalEntry(LocationRecord):
    """Append-only; a trigger enforces this. Holds only ids, codes, amounts and times."""

    __tablename__ = "journal_entries"
    __table_args__ = (
        UniqueConstraint("chain_id", "sequence_number"),
        UniqueConstraint("chain_id", "receipt_number"),
        Index(None, "location_id", "business_date"),
    )

    chain_id: Mapped[UUID] = create_foreign_key("journal_heads")
    sequence_number: Mapped[int]
    kind: Mapped[JournalEntryKind]
    receipt_number: Mapped[int | None]
    cash_session_id: Mapped[UUID | None] = create_foreign_key("cash_sessions", index=True)
    member_id: Mapped[UUID | None] = create_foreign_key("members")
    subject_id: Mapped[UUID] = mapped_column(index=True)
    amount_cents: Mapped[int]
    details: Mapped[dict[str, Any]]
    business_date: Mapped[date]
    created_at: Mapped[datetime]
    # An HMAC of the other columns and of the previous entry's signature.
    signature: Mapped[str]
