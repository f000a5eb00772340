from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord, create_foreign_key

# A whole local day, on the day when clocks go back. Overlap queries use it as an index bound.
MAX_SLOT_DURATION = timedelta(hours=25)


class SlotStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    CANCELLED = "cancelled"


class CancellationReason(StrEnum):
    WEATHER = "weather"
    BREAKDOWN = "breakdown"
    STAFFING = "staffing"
    OTHER = "other"


class Slot(LocationRecord):
    __tablename__ = "slots"
    __table_args__ = (
        UniqueConstraint("activity_id", "starts_at"),
        Index(None, "location_id", "business_date"),
        CheckConstraint("booked_count >= 0", name="booked_count_not_negative"),
    )

    activity_id: Mapped[UUID] = create_foreign_key("activities")
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    # The location's calendar day at `starts_at`.
    business_date: Mapped[date]
    capacity: Mapped[int]
    # Written only by `scheduling.capacity.change_booked_count`.
    booked_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[SlotStatus] = mapped_column(default=SlotStatus.OPEN)
    # Set on a slot that staff cancelled, which opening rules then never change or reopen.
    cancellation_reason: Mapped[CancellationReason | None]
    # Copied from the activity by `scheduling.booking_rules`.
    is_private: Mapped[bool] = mapped_column(default=False, server_default=false())
    min_party_size: Mapped[int] = mapped_column(default=1, server_default="1")
    uses_resources: Mapped[bool] = mapped_column(default=False, server_default=false())
    # False for a one-off slot.
    is_generated: Mapped[bool] = mapped_column(default=False, server_default=false())
    has_manual_capacity: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Closed by a closure or by archiving, and so reopened when that is undone.
    is_auto_closed: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Stays true after cancellations, whose reservations still refer to the slot.
    was_booked: Mapped[bool] = mapped_column(default=False, server_default=false())
    version: Mapped[int] = mapped_column(default=1)
