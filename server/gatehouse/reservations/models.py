from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import RETRYABLE, LocationRecord, create_foreign_key
from gatehouse.core.schemas import Language

MIN_GROUP_SIZE = 10


class ReservationStatus(StrEnum):
    # Holds capacity, and has no tickets yet.
    PENDING = "pending"
    CONFIRMED = "confirmed"
    CHECKED_IN = "checked_in"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


class ReservationSource(StrEnum):
    WIDGET = "widget"
    POS = "pos"
    STAFF = "staff"


class Reservation(LocationRecord):
    __tablename__ = "reservations"
    __table_args__ = (
        UniqueConstraint("organization_id", "ref", info=RETRYABLE),
        Index(None, "location_id", "starts_at", "id"),
        Index(None, "customer_id", "location_id", "starts_at"),
        Index(None, "location_id", "hold_expires_at", postgresql_where=text("status = 'pending'")),
        Index(None, "slot_id", "hold_expires_at", postgresql_where=text("status = 'pending'")),
    )

    ref: Mapped[str]
    slot_id: Mapped[UUID] = create_foreign_key("slots", index=True)
    # A copy of the slot's start, so that lists are ordered from one index.
    starts_at: Mapped[datetime]
    # None for an anonymous walk-in.
    customer_id: Mapped[UUID | None] = create_foreign_key("customers")
    bill_id: Mapped[UUID] = create_foreign_key("bills", index=True)
    # The till sale that created it, which shares its bill.
    sale_id: Mapped[UUID | None] = create_foreign_key("sales", index=True)
    # The sum of the lines' quantities.
    participant_count: Mapped[int]
    status: Mapped[ReservationStatus]
    source: Mapped[ReservationSource]
    # Set while an online payment is awaited. On a cancelled reservation, it marks an expired hold.
    hold_expires_at: Mapped[datetime | None]
    # The language in which it was booked online; None uses the customer's.
    language: Mapped[Language | None]
    # What confirms the hold, as agreed when it was booked online; None asks for the total.
    deposit_cents: Mapped[int | None]
    # True if the venue keeps the deposit when the customer cancels.
    keeps_deposit: Mapped[bool] = mapped_column(default=False, server_default=false())
    note: Mapped[str]
    version: Mapped[int]
    created_at: Mapped[datetime]

    @property
    def is_group(self) -> bool:
        return self.participant_count >= MIN_GROUP_SIZE

    @property
    def kept_deposit_cents(self) -> int:
        return (self.deposit_cents or 0) if self.keeps_deposit else 0

    @property
    def is_online_hold(self) -> bool:
        """Its `hold_expires_at` is None while a card payment is pending."""
        return self.status is ReservationStatus.PENDING and self.source is ReservationSource.WIDGET

    @property
    def is_in_open_sale(self) -> bool:
        return self.sale_id is not None and self.status is ReservationStatus.PENDING
