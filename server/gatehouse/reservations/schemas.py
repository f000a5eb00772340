from collections import Counter
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool

from gatehouse.audit.models import AuditAction
from gatehouse.billing.schemas import PaymentResponse
from gatehouse.core.pagination import PageQuery
from gatehouse.core.schemas import (
    MAX_LINE_COUNT,
    MAX_QUANTITY,
    Cents,
    Count,
    Email,
    LocalDate,
    MultilineText,
    Name,
    RequestModel,
    ResponseModel,
    SingleLineText,
    Version,
)
from gatehouse.customers.schemas import CustomerResponse
from gatehouse.pricing.schemas import ExpectedTotal
from gatehouse.reservations.models import ReservationSource, ReservationStatus
from gatehouse.tickets.schemas import TicketResponse


class LineQuantity(RequestModel):
    ticket_type_id: UUID
    qty: Count


def sum_quantities(lines: list[LineQuantity]) -> dict[UUID, int]:
    """Return the quantity per ticket type, merging repeated types."""
    quantities: Counter[UUID] = Counter()
    for line in lines:
        quantities[line.ticket_type_id] += line.qty
    return quantities


def validate_participant_count(lines: list[LineQuantity]) -> list[LineQuantity]:
    if not 1 <= sum(line.qty for line in lines) <= MAX_QUANTITY:
        raise ValueError(f"the quantities must add up to between 1 and {MAX_QUANTITY}")
    return lines


Participants = Annotated[
    list[LineQuantity], Field(max_length=MAX_LINE_COUNT), AfterValidator(validate_participant_count)
]
QuotedLines = Annotated[list[LineQuantity], Field(min_length=1, max_length=MAX_LINE_COUNT)]
KeepPrice = Annotated[
    StrictBool, Field(description="False takes the new slot's price when it is another one.")
]


class ReservationCreate(RequestModel):
    slot_id: UUID
    customer_id: UUID
    lines: Participants
    note: MultilineText = ""
    promo_code: Name | None = None
    awaits_quote: Annotated[
        StrictBool, Field(description="Keeps it pending until a quote that covers it is accepted.")
    ] = False
    override_capacity: StrictBool = False
    expected_total_cents: ExpectedTotal = None


class ReservationUpdate(RequestModel):
    version: Version
    slot_id: UUID | None = None
    lines: Annotated[Participants | None, Field(description="Replaces all quantities.")] = None
    note: MultilineText | None = None
    override_capacity: StrictBool = False
    keep_price: KeepPrice = True
    expected_total_cents: ExpectedTotal = None


class PriceQuoteRequest(RequestModel):
    slot_id: UUID
    lines: QuotedLines


class ChangeQuoteRequest(RequestModel):
    slot_id: UUID | None = None
    lines: Annotated[QuotedLines | None, Field(description="Replaces all quantities.")] = None
    keep_price: KeepPrice = True


class ReservationCancel(RequestModel):
    version: Version
    kept_cents: Annotated[Cents, Field(description="The part of what was paid that is kept.")] = 0


class ReservationNoShow(RequestModel):
    version: Version


class ReservationCheckIn(RequestModel):
    lines: Annotated[
        Participants | None,
        Field(description="How many of each type have arrived in total. Defaults to everyone."),
    ] = None
    reduce_booking: Annotated[
        StrictBool, Field(description="Removes the participants who have not arrived.")
    ] = False
    version: Annotated[Version | None, Field(description="Required with reduceBooking.")] = None


class CheckInUndo(RequestModel):
    ticket_id: Annotated[UUID | None, Field(description="Defaults to every used ticket.")] = None


class TicketsResend(RequestModel):
    email: Annotated[Email | None, Field(description="Saved as the customer's address.")] = None


class ReservationQuery(PageQuery):
    location_id: UUID
    search: SingleLineText = ""
    slot_id: UUID | None = None
    customer_id: UUID | None = None
    status: ReservationStatus | None = None
    date: LocalDate | None = None
    balance_due: bool = False


class ReservationLine(ResponseModel):
    id: UUID
    ticket_type_id: UUID
    label: str
    qty: int
    unit_cents: int | None
    discount_cents: int | None
    discount_reason: str | None
    promo_code: str | None
    promo_cents: Annotated[
        int | None, Field(description="The part of discountCents from promoCode.")
    ]
    total_cents: int | None


class ReservationSlot(ResponseModel):
    id: UUID
    activity_id: UUID
    activity_name: str
    starts_at: datetime
    ends_at: datetime
    business_date: date
    is_private: bool


class ReservationSummary(ResponseModel):
    """Amounts are null for a member without the permission `amount.view`."""

    id: UUID
    ref: str
    location_id: UUID
    slot_id: UUID
    slot: ReservationSlot
    customer_id: UUID | None
    customer_name: str | None
    status: ReservationStatus
    source: ReservationSource
    sale_id: UUID | None
    is_group: bool
    participant_count: int
    lines: list[ReservationLine]
    total_cents: int | None
    paid_cents: int | None
    balance_cents: int | None
    note: str
    hold_expires_at: datetime | None
    version: int
    created_at: datetime


class HistoryEntry(ResponseModel):
    id: UUID
    action: AuditAction
    member_name: str | None
    details: dict[str, Any]
    created_at: datetime


class ReservationDetail(ReservationSummary):
    customer: CustomerResponse | None
    kept_deposit_cents: Annotated[int | None, Field(description="A non-refundable deposit.")]
    tickets: list[TicketResponse]
    payments: list[PaymentResponse]
    history: list[HistoryEntry]


class ScanRequest(RequestModel):
    code: Name
    location_id: UUID


class ScanResult(StrEnum):
    VALID = "valid"
    ALREADY_USED = "already_used"
    VOID = "void"
    UNKNOWN = "unknown"
    WRONG_DATE = "wrong_date"
    WRONG_LOCATION = "wrong_location"


class ScannedReservation(ResponseModel):
    id: UUID
    ref: str
    customer_name: str | None
    starts_at: datetime
    participant_count: int
    checked_in_count: int
    has_balance_due: bool
    balance_cents: int | None


class ScannedTicket(ResponseModel):
    id: UUID
    label: str
    activity_name: str
    valid_date: date
    reservation: ScannedReservation | None


class ScanResponse(ResponseModel):
    result: ScanResult
    used_at: datetime | None = None
    used_by_name: str | None = None
    ticket: ScannedTicket | None = None
    location_name: Annotated[
        str | None, Field(description="Where the ticket is valid, for wrong_location.")
    ] = None
