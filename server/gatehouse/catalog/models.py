from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord, create_foreign_key


class Admission(StrEnum):
    TIMED = "timed"
    # Entry at any time of the day, as in a museum or a garden.
    OPEN = "open"


class Activity(LocationRecord):
    __tablename__ = "activities"
    __table_args__ = (Index(None, "location_id"),)

    name: Mapped[str]
    duration_min: Mapped[int]
    capacity: Mapped[int]
    admission: Mapped[Admission]
    online_sellable: Mapped[bool]
    description: Mapped[str] = mapped_column(default="", server_default="")
    photo_file_id: Mapped[UUID | None] = create_foreign_key("files")
    archived: Mapped[bool] = mapped_column(default=False)
    # The last business date that opening rules were applied to.
    slots_generated_until: Mapped[date | None] = mapped_column(index=True)
    version: Mapped[int] = mapped_column(default=1)


class TicketType(LocationRecord):
    __tablename__ = "ticket_types"

    activity_id: Mapped[UUID] = create_foreign_key("activities", index=True)
    label: Mapped[str]
    price_cents: Mapped[int]
    vat_rate: Mapped[Decimal] = mapped_column(Numeric(6, 3))
    staff_only: Mapped[bool]
    archived: Mapped[bool] = mapped_column(default=False)
    version: Mapped[int] = mapped_column(default=1)
