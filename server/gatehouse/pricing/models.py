from typing import Any
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord, create_foreign_key


class PriceList(LocationRecord):
    """An activity's price rules, in one row, so that they are read with its ticket types."""

    __tablename__ = "price_lists"
    __table_args__ = (UniqueConstraint("activity_id"),)

    activity_id: Mapped[UUID] = create_foreign_key("activities")
    # Serialized `PriceRule`s, by descending priority.
    rules: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    version: Mapped[int]
