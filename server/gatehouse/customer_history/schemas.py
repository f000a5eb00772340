from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from gatehouse.core.schemas import ResponseModel
from gatehouse.reservations.models import ReservationStatus


class CustomerTotals(ResponseModel):
    """Covers the caller's locations. Amounts are null without `amount.view`."""

    spent_cents: Annotated[int | None, Field(description="Paid, less refunds.")]
    due_cents: int | None
    visit_count: Annotated[int, Field(description="Reservations that were checked in.")]
    no_show_count: int


class PastReservation(ResponseModel):
    activity_name: str
    status: ReservationStatus


class CustomerHistoryItem(ResponseModel):
    """A reservation, or what a sale sold apart from its reservations."""

    id: UUID
    location_id: UUID
    occurred_at: datetime
    reservation: Annotated[PastReservation | None, Field(description="Null for a sale.")]
    qty: int
    paid_cents: int | None
    balance_cents: int | None
