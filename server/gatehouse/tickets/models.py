from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord, create_foreign_key


class TicketStatus(StrEnum):
    VALID = "valid"
    USED = "used"
    VOID = "void"


class Ticket(LocationRecord):
    """Admits one person. A reservation's tickets change only while the reservation is locked."""

    __tablename__ = "tickets"
    __table_args__ = (
        Index(
            None, "location_id", "valid_date", "used_at", postgresql_where=text("status = 'used'")
        ),
    )

    code: Mapped[str] = mapped_column(unique=True)
    line_id: Mapped[UUID] = create_foreign_key("lines", index=True)
    ticket_type_id: Mapped[UUID] = create_foreign_key("ticket_types")
    reservation_id: Mapped[UUID | None] = create_foreign_key("reservations", index=True)
    slot_id: Mapped[UUID | None] = create_foreign_key("slots", index=True)
    valid_date: Mapped[date]
    status: Mapped[TicketStatus]
    used_at: Mapped[datetime | None]
    used_by: Mapped[UUID | None] = create_foreign_key("members")


# With a bound parameter, a prepared statement's generic plan could not use the partial index.
IS_USED_TICKET = Ticket.status == literal_column(f"'{TicketStatus.USED}'")
