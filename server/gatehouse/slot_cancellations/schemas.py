from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from gatehouse.billing.models import PaymentMethod
from gatehouse.core.schemas import MultilineText, Name, RequestModel, ResponseModel
from gatehouse.reservations.models import ReservationStatus
from gatehouse.scheduling.models import CancellationReason
from gatehouse.slot_cancellations.models import CancellationAction, MailStatus

MAX_BOOKING_COUNT = 5_000


class CancellationBlocker(StrEnum):
    OPEN_SALE = "open_sale"
    PENDING_PAYMENT = "pending_payment"


class MethodAmount(ResponseModel):
    method: PaymentMethod
    amount_cents: int


class AffectedBooking(ResponseModel):
    reservation_id: UUID
    ref: str
    status: ReservationStatus
    participant_count: int
    customer_name: Annotated[str | None, Field(description="Null for an anonymous walk-in.")]
    has_email: bool
    is_online_hold: bool
    paid_cents: int
    invoice_number: Annotated[str | None, Field(description="The invoice that would be credited.")]
    actions: Annotated[list[CancellationAction], Field(description="The allowed actions.")]
    blocker: Annotated[
        CancellationBlocker | None, Field(description="Must be resolved before cancelling.")
    ]


class CancellationPreview(ResponseModel):
    digest: Annotated[str, Field(description="Changes whenever `bookings` does.")]
    bookings: list[AffectedBooking]


class BookingDecision(RequestModel):
    reservation_id: UUID
    action: CancellationAction
    slot_id: Annotated[UUID | None, Field(description="The destination of a move.")] = None

    @model_validator(mode="after")
    def validate_destination(self) -> Self:
        if (self.slot_id is None) == (self.action is CancellationAction.MOVE):
            raise ValueError("slotId is required with action=move, and only with it")
        return self


class SlotCancellationCreate(RequestModel):
    digest: Annotated[Name, Field(description="From the preview.")]
    reason: CancellationReason
    message: MultilineText = ""
    decisions: Annotated[
        list[BookingDecision],
        Field(max_length=MAX_BOOKING_COUNT, description="One for each booking of the preview."),
    ]


class IssuedGiftCard(ResponseModel):
    code: str
    initial_cents: int
    expires_on: date


class BookingOutcome(ResponseModel):
    reservation_id: UUID
    ref: str
    participant_count: int
    customer_name: str | None
    phone: str | None
    action: CancellationAction
    starts_at: Annotated[datetime, Field(description="The reservation's current start.")]
    gift_card: IssuedGiftCard | None
    recredited_cents: Annotated[int, Field(description="Returned to the gift cards that paid.")]
    manual_refunds: Annotated[
        list[MethodAmount], Field(description="What the cancellation left for staff to refund.")
    ]
    outstanding_refunds: Annotated[
        list[MethodAmount], Field(description="What is still to be refunded now.")
    ]
    mail_status: MailStatus


class SlotCancellationResponse(ResponseModel):
    id: UUID
    slot_id: UUID
    reason: CancellationReason
    message: str
    created_at: datetime
    outcomes: list[BookingOutcome]
