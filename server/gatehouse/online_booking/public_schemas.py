"""The schemas of the public API. No response holds a customer's details."""

from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool

from gatehouse.catalog.models import Admission
from gatehouse.core.schemas import (
    Cents,
    Email,
    Language,
    Name,
    Phone,
    RequestModel,
    ResponseModel,
    SingleLineText,
)
from gatehouse.payment_links.schemas import PublicPayment
from gatehouse.pricing.schemas import ExpectedTotal, PriceQuote
from gatehouse.promotions.schemas import PromoQuote
from gatehouse.reservations.schemas import LineQuantity, Participants
from gatehouse.tickets.models import TicketStatus

MAX_PARTICIPANT_COUNT = 20
MIN_GIFT_CARD_CENTS = 500
MAX_GIFT_CARD_CENTS = 50_000


class Availability(StrEnum):
    """A day takes the first of these that one of its slots has."""

    AVAILABLE = "available"
    SOLD_OUT = "sold_out"
    TOO_LATE = "too_late"
    CLOSED = "closed"


class PublicBookingStatus(StrEnum):
    # Waiting for an online payment.
    HELD = "held"
    # Waiting for the venue, as for a quote.
    PENDING = "pending"
    CONFIRMED = "confirmed"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class Theme(ResponseModel):
    """Each `on…` colour is readable on its colour, and each `…Text` on white and its container."""

    primary: str
    on_primary: str
    primary_text: str
    primary_container: str
    accent: str
    on_accent: str
    accent_text: str
    accent_container: str


class PublicTicketType(ResponseModel):
    id: UUID
    label: str
    price_cents: Annotated[int, Field(description="The standard price, before any price rule.")]


class PublicActivity(ResponseModel):
    id: UUID
    name: str
    description: str
    photo_url: str | None
    duration_min: int
    admission: Admission
    is_private: Annotated[bool, Field(description="A booking takes the whole slot.")]
    next_available_date: date | None
    from_price_cents: Annotated[int, Field(description="The lowest price that is not free, or 0.")]
    ticket_types: list[PublicTicketType]


class GiftCardLimits(ResponseModel):
    min_cents: int = MIN_GIFT_CARD_CENTS
    max_cents: int = MAX_GIFT_CARD_CENTS


class PublicLocation(ResponseModel):
    id: UUID
    name: str
    address: str
    phone: str
    email: str
    timezone: str
    today: date
    is_enabled: bool
    theme: Theme
    terms_url: str | None
    has_payment_provider: bool
    pays_online: bool
    move_cutoff_hours: int | None
    cancel_cutoff_hours: int | None
    has_live_promo_code: bool
    gift_card_limits: Annotated[GiftCardLimits | None, Field(description="Null if none are sold.")]
    max_participant_count: int = MAX_PARTICIPANT_COUNT
    activities: list[PublicActivity]


class PublicDay(ResponseModel):
    business_date: date
    status: Availability


class PublicSlot(ResponseModel):
    id: UUID
    starts_at: datetime
    ends_at: datetime
    business_date: date
    status: Availability
    available_count: int
    from_price_cents: Annotated[
        int | None, Field(description="Null when the activity has no price rules.")
    ]
    min_party_size: int


class PublicBuyer(RequestModel):
    name: Name
    email: Email
    phone: Phone | None = None
    language: Language
    accepts_terms: Annotated[
        StrictBool, Field(description="Must be true when the location has terms.")
    ] = False


def validate_party_size(lines: list[LineQuantity]) -> list[LineQuantity]:
    if sum(line.qty for line in lines) > MAX_PARTICIPANT_COUNT:
        raise ValueError(f"the quantities must add up to at most {MAX_PARTICIPANT_COUNT}")
    return lines


class BookingCreate(RequestModel):
    slot_id: UUID
    lines: Annotated[Participants, AfterValidator(validate_party_size)]
    buyer: PublicBuyer
    expected_total_cents: ExpectedTotal = None
    promo_code: Name | None = None


class PublicPriceQuote(PriceQuote):
    deposit_cents: Annotated[int | None, Field(description="Null if no deposit is asked.")]
    keeps_deposit: bool


class PublicPromoQuote(PromoQuote):
    deposit_cents: Annotated[int | None, Field(description="On the total after the discount.")]


class GiftCardRedemption(RequestModel):
    code: Name


class PublicLine(ResponseModel):
    label: str
    qty: int
    promo_code: str | None
    promo_cents: Annotated[int, Field(description="Already taken off totalCents.")]
    total_cents: int


class PublicTicket(ResponseModel):
    id: UUID
    code: str
    label: str
    status: TicketStatus


class PublicBooking(ResponseModel):
    token: Annotated[str, Field(description="The secret that gives access to this booking.")]
    ref: str
    status: PublicBookingStatus
    hold_remaining_min: int
    activity_name: str
    starts_at: datetime
    ends_at: datetime
    business_date: date
    lines: list[PublicLine]
    total_cents: int
    paid_cents: int
    balance_cents: int
    deposit_cents: int | None
    keeps_deposit: bool
    payment: PublicPayment | None
    tickets: list[PublicTicket]


class SelfServiceAction(ResponseModel):
    deadline: datetime
    is_open: bool


class SelfServiceOptions(ResponseModel):
    """`move` and `cancel` are null when the venue does not offer them for this booking."""

    activity_id: UUID
    slot_id: UUID
    participant_count: int
    move: SelfServiceAction | None
    cancel: SelfServiceAction | None
    kept_cents: Annotated[int, Field(description="What the venue keeps after a cancellation.")]
    refund_cents: Annotated[int, Field(description="What it owes back after a cancellation.")]


class PublicMovePreview(ResponseModel):
    total_cents: int
    difference_cents: int
    balance_cents: Annotated[int, Field(description="Negative when the venue owes it back.")]


class BookingMove(RequestModel):
    slot_id: UUID
    expected_total_cents: Annotated[
        Cents, Field(description="The new total that the customer was shown.")
    ]


class BookingCancellation(RequestModel):
    expected_refund_cents: Annotated[
        Cents, Field(description="The refund that the customer was shown.")
    ]


class GiftCardOrderCreate(RequestModel):
    amount_cents: Annotated[int, Field(strict=True, ge=MIN_GIFT_CARD_CENTS, le=MAX_GIFT_CARD_CENTS)]
    recipient_name: SingleLineText = ""
    message: SingleLineText = ""
    buyer: PublicBuyer


class PublicGiftCard(ResponseModel):
    code: str
    expires_on: date


class PublicGiftCardOrder(ResponseModel):
    token: str
    amount_cents: int
    payment: Annotated[PublicPayment | None, Field(description="Null once paid or expired.")]
    gift_card: PublicGiftCard | None
