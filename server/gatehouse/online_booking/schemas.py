"""The schemas of the staff routes."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, HttpUrl, StrictBool, StringConstraints, model_validator

from gatehouse.core.schemas import PositiveCents, RequestModel, ResponseModel, Version
from gatehouse.online_booking.models import PaymentMode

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
    def validate_size(self) -> Self:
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
