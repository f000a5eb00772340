from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord, create_foreign_key

# A whole local day, on the day when clocks go back. Overlap queries use it as an index bound.
MAX_SHIFT_DURATION = timedelta(hours=25)


class Resource(LocationRecord):
    """A room, a fleet of boats or a post. Shifts are assigned to it, and activities use it."""

    __tablename__ = "resources"
    __table_args__ = (Index(None, "location_id"),)

    name: Mapped[str]
    kind: Mapped[str]
    # How many identical units there are.
    quantity: Mapped[int] = mapped_column(server_default="1")
    version: Mapped[int] = mapped_column(default=1)


class Shift(LocationRecord):
    __tablename__ = "shifts"
    __table_args__ = (
        Index(None, "location_id", "starts_at"),
        Index(None, "member_id", "starts_at"),
        CheckConstraint("ends_at > starts_at", name="ends_after_start"),
    )

    member_id: Mapped[UUID] = create_foreign_key("members")
    resource_id: Mapped[UUID | None] = create_foreign_key("resources", index=True)
    activity_id: Mapped[UUID | None] = create_foreign_key("activities")
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    note: Mapped[str]
    version: Mapped[int] = mapped_column(default=1)
