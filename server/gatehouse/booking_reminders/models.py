from datetime import date
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from gatehouse.core.database import OrganizationRecord, create_foreign_key


class BookingReminder(OrganizationRecord):
    """Claims the reminder of a reservation for one date, so that it is scheduled once."""

    __tablename__ = "booking_reminders"
    __table_args__ = (UniqueConstraint("reservation_id", "business_date"),)

    reservation_id: Mapped[UUID] = create_foreign_key("reservations")
    business_date: Mapped[date]
