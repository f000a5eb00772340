from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord, create_foreign_key


class Till(LocationRecord):
    __tablename__ = "tills"
    __table_args__ = (Index(None, "location_id"),)

    name: Mapped[str]
    # The members whose PIN unlocks it.
    member_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # "host" or "host:port". Only the app connects to it.
    printer_address: Mapped[str | None]
    paper_width_mm: Mapped[int]
    prints_by_default: Mapped[bool]
    checks_in_by_default: Mapped[bool]
    active: Mapped[bool] = mapped_column(default=True)
    # These two record the last lock or unlock. Each device's own state is in its auth session.
    locked_at: Mapped[datetime | None]
    current_member_id: Mapped[UUID | None] = create_foreign_key("members")
    version: Mapped[int] = mapped_column(default=1)


class CashSession(LocationRecord):
    """A till's drawer from its opening float to its count. Immutable once closed, by a trigger."""

    __tablename__ = "cash_sessions"
    __table_args__ = (
        UniqueConstraint("till_id", "number"),
        Index(None, "till_id", unique=True, postgresql_where=text("closed_at IS NULL")),
        Index(None, "location_id", "id"),
    )

    till_id: Mapped[UUID] = create_foreign_key("tills")
    # Gapless per till; it numbers the Z report.
    number: Mapped[int]
    opening_float_cents: Mapped[int]
    opened_at: Mapped[datetime]
    opened_by: Mapped[UUID | None] = create_foreign_key("members")
    closed_at: Mapped[datetime | None]
    closed_by: Mapped[UUID | None] = create_foreign_key("members")
    counted_cents: Mapped[int | None]
    # The Z report's figures as they stood at closing.
    totals: Mapped[dict[str, Any] | None]


class CashMovement(LocationRecord):
    """Cash put into the drawer (positive) or taken out (negative), other than by a payment."""

    __tablename__ = "cash_movements"

    cash_session_id: Mapped[UUID] = create_foreign_key("cash_sessions", index=True)
    amount_cents: Mapped[int]
    reason: Mapped[str]
    member_id: Mapped[UUID | None] = create_foreign_key("members")
    created_at: Mapped[datetime]
