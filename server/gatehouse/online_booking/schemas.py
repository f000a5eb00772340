"""The schemas of the staff routes and of the provider's webhook."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import ConfigDict, Field, HttpUrl, StrictBool, StringConstraints, model_validator

from gatehouse.billing.models import PaymentTargetType
from gatehouse.core.schemas import Email, Name, PositiveCents, RequestModel, ResponseModel, Version
from gatehouse.online_booking.models import PaymentLinkStatus, PaymentMode

MAX_LEAD_TIME_MIN = 30 * 24 * 60
MAX_CUTOFF_HOURS = 90 * 24

Color = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$", to_upper=True)]

CutoffHours = Annotated[int, Field(strict=True, ge=0, le=MAX_CUTOFF_HOURS)]


class DepositRule(ResponseModel):
    """Has either `percent` or `amountCents`."""

    percent: int | None
    amount_cents: int | None
    is_refundable: Annotated[bool, Field(description="When the customer cancels online.")]


class DepositRuleUpdate(RequestModel):
    percent: Annotated[int, Field(strict=True, ge=1, le=100)] | None = None
    amount_cents: Annotated[PositiveCents | None, Field(description="Per booking.")] = None
    is_refundable: StrictBool = True

    @model_validator(mode="after")
    def check_one_value(self) -> Self:
        if (self.percent is None) == (self.amount_cents is None):
            raise ValueError("expected exactly one of percent and amountCents")
        return self


class WidgetSettingsUpdate(RequestModel):
    """An omitted optional field is unchanged, and null turns its feature off."""

    version: Version
    enabled: StrictBool
    primary_color: Color
    accent_color: Color
    lead_time_min: Annotated[int, Field(strict=True, ge=0, le=MAX_LEAD_TIME_MIN)]
    payment_mode: PaymentMode
    sells_gift_cards: StrictBool
    terms_url: HttpUrl | None
    activity_ids: Annotated[list[UUID], Field(max_length=1_000)]
    deposit: DepositRuleUpdate | None = None
    sends_reminders: StrictBool | None = None
    move_cutoff_hours: CutoffHours | None = None
    cancel_cutoff_hours: CutoffHours | None = None


class WidgetSettingsResponse(ResponseModel):
    enabled: bool
    primary_color: str
    accent_color: str
    lead_time_min: int
    payment_mode: PaymentMode
    sells_gift_cards: bool
    terms_url: str | None
    activity_ids: Annotated[list[UUID], Field(description="The activities sold online.")]
    deposit: DepositRule | None
    sends_reminders: bool
    move_cutoff_hours: int | None
    cancel_cutoff_hours: int | None
    snippet: str
    page_url: str
    version: int


class PaymentProviderUpdate(RequestModel):
    version: Version
    enabled: StrictBool
    checkout_url: HttpUrl
    rotate_secret: StrictBool = False


class PaymentProviderResponse(ResponseModel):
    enabled: bool
    checkout_url: str | None
    webhook_url: str
    secret: Annotated[
        str | None, Field(description="Only in the response that creates or rotates it.")
    ] = None
    version: int


class PaymentLinkAvailability(ResponseModel):
    is_available: bool


class PaymentLinkCreate(RequestModel):
    target_type: PaymentTargetType
    target_id: UUID
    amount_cents: Annotated[PositiveCents | None, Field(description="Defaults to the balance.")] = (
        None
    )


class PaymentLinkQuery(RequestModel):
    target_id: UUID


class PaymentLinkMail(RequestModel):
    email: Email


class PaymentLinkResponse(ResponseModel):
    id: UUID
    url: str
    target_type: PaymentTargetType
    target_id: UUID
    amount_cents: int
    status: PaymentLinkStatus
    has_failed: bool
    expires_at: datetime


class WebhookData(RequestModel):
    model_config = ConfigDict(extra="ignore")

    link_id: UUID
    external_ref: Name
    amount_cents: PositiveCents
    currency: Literal["EUR"]


class WebhookEvent(RequestModel):
    model_config = ConfigDict(extra="ignore")

    type: Literal["payment.succeeded", "payment.failed"]
    data: WebhookData


class LinkRefundKind(StrEnum):
    # Received by link and no longer owed: paid late or twice, or cancelled since.
    OVERPAYMENT = "overpayment"
    # Already in the accounts as a refund.
    REFUND = "refund"


class LinkRefund(ResponseModel):
    id: Annotated[UUID, Field(description="The payment's id.")]
    kind: LinkRefundKind
    amount_cents: int
    external_ref: Annotated[str | None, Field(description="The transaction to refund.")]
    target_type: PaymentTargetType
    target_id: UUID
    customer_name: str | None
    created_at: datetime


class LinkRefundQuery(RequestModel):
    location_id: UUID


class LinkRefundCompletion(RequestModel):
    amount_cents: Annotated[PositiveCents, Field(description="What was refunded at the provider.")]
