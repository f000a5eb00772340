from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, WithJsonSchema, model_validator

from gatehouse.billing.models import (
    LineKind,
    PaymentKind,
    PaymentMethod,
    PaymentStatus,
    PaymentTargetType,
    ReceiptKind,
)
from gatehouse.core.schemas import (
    LocalDate,
    Name,
    PositiveCents,
    RequestModel,
    ResponseModel,
    VatRate,
)

Percentage = Annotated[
    Decimal,
    Field(gt=0, le=100, decimal_places=2),
    WithJsonSchema({"type": "string", "description": 'A percentage, such as "12.5".'}),
]


class Discount(RequestModel):
    percent: Percentage | None = None
    amount_cents: PositiveCents | None = None
    reason: Name

    @model_validator(mode="after")
    def validate_size(self) -> Self:
        if (self.percent is None) == (self.amount_cents is None):
            raise ValueError("exactly one of percent and amountCents is required")
        return self


class Tender(RequestModel):
    method: PaymentMethod
    amount_cents: Annotated[
        PositiveCents, Field(description="The share to pay, or a voucher's face value.")
    ]
    tendered_cents: Annotated[
        PositiveCents | None, Field(description="The cash or the vouchers handed over.")
    ] = None
    gift_card_code: Name | None = None
    external_ref: Name | None = None
    received_on: Annotated[
        LocalDate | None, Field(description="A transfer's date on the bank statement.")
    ] = None


class PaymentResponse(ResponseModel):
    id: UUID
    target_type: PaymentTargetType
    target_id: UUID
    kind: PaymentKind
    method: PaymentMethod
    status: PaymentStatus
    amount_cents: int
    tendered_cents: int | None
    change_cents: int
    excess_cents: int
    refunded_cents: Annotated[int, Field(description="What was refunded or reversed of it.")]
    external_ref: str | None
    original_payment_id: UUID | None
    reason: str | None
    gift_card_id: UUID | None
    receipt_id: UUID | None
    till_id: UUID | None
    member_id: UUID | None
    business_date: date
    created_at: datetime


class LineResponse(ResponseModel):
    id: UUID
    kind: LineKind
    product_id: UUID | None
    ticket_type_id: UUID | None
    label: str
    qty: int
    unit_cents: int
    discount_cents: int
    discount_reason: str | None
    promo_code: str | None
    promo_cents: Annotated[int, Field(description="The part of discountCents from promoCode.")]
    total_cents: int
    paid_cents: int
    vat_rate: VatRate
    refunded_qty: int
    refunded_cents: int


class VatTotal(ResponseModel):
    vat_rate: VatRate
    gross_cents: int
    net_cents: int
    vat_cents: int


class ReceiptLine(ResponseModel):
    """On a refund, `total_cents` is negative, and `qty` is 0 if only an amount was given back."""

    kind: LineKind
    label: str
    qty: int
    unit_cents: int
    discount_cents: int
    # Stored receipts may lack these two.
    promo_code: str | None = None
    promo_cents: int = 0
    total_cents: int
    vat_rate: VatRate


class ReceiptDetail(ResponseModel):
    id: UUID
    number: int
    kind: ReceiptKind
    location_id: UUID
    target_type: PaymentTargetType
    target_id: UUID
    till_id: UUID | None
    till_name: str | None
    member_name: str | None
    created_at: datetime
    lines: list[ReceiptLine]
    total_cents: int
    vat: list[VatTotal]
    payments: list[PaymentResponse]
