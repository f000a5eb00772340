import re
from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, model_validator

from gatehouse.billing.schemas import Percentage
from gatehouse.core.schemas import (
    LocalDate,
    Name,
    PositiveCents,
    RequestModel,
    ResponseModel,
    VatRate,
    Version,
)
from gatehouse.promo_codes.validity import PromoCodeStatus, normalize_promo_code
from gatehouse.reservations.schemas import Participants

CODE_PATTERN = re.compile(r"[A-Z0-9-]{3,24}")
MAX_ACTIVITY_COUNT = 200


def validate_code(text: str) -> str:
    code = normalize_promo_code(text)
    if not CODE_PATTERN.fullmatch(code):
        raise ValueError("expected 3 to 24 letters, digits or hyphens")
    return code


class PromoCodeConditions(RequestModel):
    starts_on: Annotated[
        LocalDate | None, Field(description="The first day on which the code can be entered.")
    ] = None
    ends_on: Annotated[LocalDate | None, Field(description="The last such day.")] = None
    activity_ids: list[UUID] = Field(
        default=[], max_length=MAX_ACTIVITY_COUNT, description="Empty applies to every activity."
    )
    max_use_count: Annotated[int, Field(strict=True, ge=1, le=100_000)] | None = None

    @model_validator(mode="after")
    def validate_dates(self) -> Self:
        if self.starts_on and self.ends_on and self.ends_on < self.starts_on:
            raise ValueError("endsOn must not be before startsOn")
        return self


class PromoCodeCreate(PromoCodeConditions):
    location_id: UUID
    code: Annotated[Name, AfterValidator(validate_code)]
    percent: Percentage | None = None
    amount_cents: PositiveCents | None = None

    @model_validator(mode="after")
    def validate_size(self) -> Self:
        if (self.percent is None) == (self.amount_cents is None):
            raise ValueError("exactly one of percent and amountCents is required")
        return self


class PromoCodeUpdate(PromoCodeConditions):
    version: Version
    archived: StrictBool = False


class PromoCodeQuery(RequestModel):
    location_id: UUID


class PromoCodeResponse(ResponseModel):
    id: UUID
    location_id: UUID
    code: str
    percent: VatRate | None
    amount_cents: int | None
    starts_on: date | None
    ends_on: date | None
    activity_ids: list[UUID]
    max_use_count: int | None
    archived: bool
    version: int
    status: PromoCodeStatus
    use_count: int
    discount_cents: Annotated[int, Field(description="What its uses were given in total.")]


class PromoCodeAvailability(ResponseModel):
    has_live_code: bool


class PromoQuoteRequest(RequestModel):
    promo_code: Name
    slot_id: UUID
    lines: Participants


class PromoQuote(ResponseModel):
    promo_code: str
    discount_cents: int
    total_cents: Annotated[int, Field(description="After the discount.")]
