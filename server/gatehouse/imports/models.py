from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from gatehouse.core.database import LocationRecord, create_foreign_key


class ImportedReservation(LocationRecord):
    """Identifies a reservation in a later import, even after it was moved or cancelled."""

    __tablename__ = "imported_reservations"
    __table_args__ = (UniqueConstraint("location_id", "source_key"),)

    # The former reference or else the customer's id, the activity's id and the start.
    source_key: Mapped[str]
    reservation_id: Mapped[UUID] = create_foreign_key("reservations")
