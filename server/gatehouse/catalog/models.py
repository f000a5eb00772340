from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Index,
    Interval,
    Numeric,
    UniqueConstraint,
    false,
    literal_column,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord, create_foreign_key

MAX_RESET_MIN = 12 * 60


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
    # The first booking takes the whole slot, and `capacity` is the largest party.
    is_private: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Applies only while `is_private`.
    min_party_size: Mapped[int] = mapped_column(default=1, server_default="1")
    # True while it has a `ResourceUse`.
    uses_resources: Mapped[bool] = mapped_column(default=False, server_default=false())
    description: Mapped[str] = mapped_column(default="", server_default="")
    photo_file_id: Mapped[UUID | None] = create_foreign_key("files")
    archived: Mapped[bool] = mapped_column(default=False)
    # The last business date that opening rules were applied to.
    slots_generated_until: Mapped[date | None] = mapped_column(index=True)
    version: Mapped[int] = mapped_column(default=1)


class UseBasis(StrEnum):
    SLOT = "slot"
    PERSON = "person"


class ResourceUse(LocationRecord):
    """A booked slot of the activity takes `quantity` units of the resource per `basis`."""

    __tablename__ = "resource_uses"
    __table_args__ = (UniqueConstraint("activity_id", "resource_id"), Index(None, "location_id"))

    activity_id: Mapped[UUID] = create_foreign_key("activities")
    resource_id: Mapped[UUID] = create_foreign_key("resources", index=True)
    basis: Mapped[UseBasis]
    quantity: Mapped[int]
    # How long the units stay taken after the slot's end.
    reset_min: Mapped[int]
    version: Mapped[int]

    @hybrid_property
    def reset_duration(self) -> timedelta:
        return timedelta(minutes=self.reset_min)

    @reset_duration.inplace.expression
    @classmethod
    def _select_reset_duration(cls) -> ColumnElement[timedelta]:
        return literal_column("interval '1 minute'", Interval).op("*")(cls.reset_min)


class TicketType(LocationRecord):
    __tablename__ = "ticket_types"

    activity_id: Mapped[UUID] = create_foreign_key("activities", index=True)
    label: Mapped[str]
    price_cents: Mapped[int]
    vat_rate: Mapped[Decimal] = mapped_column(Numeric(6, 3))
    staff_only: Mapped[bool]
    archived: Mapped[bool] = mapped_column(default=False)
    version: Mapped[int] = mapped_column(default=1)
