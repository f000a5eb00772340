from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Numeric, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord


class PromoCode(LocationRecord):
    """`code`, `percent` and `amount_cents` are immutable, because sold lines refer to them.

    No use count is stored: `sales.promo_uses` derives it from the lines.
    """

    __tablename__ = "promo_codes"
    __table_args__ = (
        Index(None, "location_id"),
        Index(None, "location_id", "code", unique=True, postgresql_where=text("NOT archived")),
        CheckConstraint("(percent IS NULL) <> (amount_cents IS NULL)", name="has_one_size"),
    )

    # Normalized by `normalize_promo_code`.
    code: Mapped[str]
    percent: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    amount_cents: Mapped[int | None]
    # The first and last business dates on which it can be entered, whatever the slot's date.
    starts_on: Mapped[date | None]
    ends_on: Mapped[date | None]
    # Empty applies to every activity.
    activity_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    max_use_count: Mapped[int | None]
    archived: Mapped[bool] = mapped_column(default=False)
    version: Mapped[int] = mapped_column(default=1)

    def covers_activity(self, activity_id: UUID) -> bool:
        return not self.activity_ids or activity_id in self.activity_ids
