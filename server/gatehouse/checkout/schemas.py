from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StrictBool, model_validator

from gatehouse.billing.models import PaymentMethod, PaymentTargetType
from gatehouse.billing.schemas import Discount, LineResponse, PaymentResponse, Tender, VatTotal
from gatehouse.core.schemas import (
    MAX_LINE_COUNT,
    Name,
    PositiveCents,
    Quantity,
    RequestModel,
    ResponseModel,
    Version,
)
from gatehouse.customers.schemas import CustomerResponse
from gatehouse.gift_cards.schemas import GiftCardResponse

TillId = Annotated[
    UUID | None,
    Field(description="Defaults to the device's till, or to the location's only open one."),
]


class PaymentCreate(Tender):
    target_type: PaymentTargetType
    target_id: UUID
    till_id: TillId = None


class PaymentResolve(RequestModel):
    status: Literal["succeeded", "failed"]
    external_ref: Name | None = None


class PaymentCorrect(RequestModel):
    method: Literal["card", "cash", "cheque", "voucher", "giftcard", "terminal"]
    reason: Name
    gift_card_code: Name | None = None
    external_ref: Name | None = None
    till_id: TillId = None


class RefundLineInput(RequestModel):
    line_id: UUID
    qty: Quantity


class RefundPreviewRequest(RequestModel):
    target_type: PaymentTargetType
    target_id: UUID
    lines: list[RefundLineInput] = Field(default=[], max_length=MAX_LINE_COUNT)
    amount_cents: PositiveCents | None = None
    method: Annotated[
        Literal["card", "cash", "cheque", "giftcard", "terminal", "transfer"] | None,
        Field(description="Defaults to the original tenders."),
    ] = None

    @model_validator(mode="after")
    def validate_scope(self) -> Self:
        if bool(self.lines) == (self.amount_cents is not None):
            raise ValueError("exactly one of lines and amountCents is required")
        return self


class RefundCreate(RefundPreviewRequest):
    reason: Annotated[Name | None, Field(description="Required with method.")] = None
    restock: StrictBool = False
    till_id: TillId = None


class ReservationDiscount(RequestModel):
    version: Version
    discount: Annotated[Discount | None, Field(description="Replaces the current discount.")]
    line_id: Annotated[UUID | None, Field(description="Defaults to every line.")] = None


class TargetLine(LineResponse):
    refundable_qty: int


class PaymentTargetResponse(ResponseModel):
    target_type: PaymentTargetType
    target_id: UUID
    location_id: UUID
    is_payable: bool
    is_paid: Annotated[bool, Field(description="False for a cancelled or expired sale.")]
    total_cents: int
    paid_cents: int
    balance_cents: int
    pending_cents: int
    payable_cents: Annotated[int, Field(description="The balance that is not pending.")]
    voucher_payable_cents: int
    gift_card_payable_cents: int
    overpayment_cents: int
    refundable_cents: Annotated[int, Field(description="The most for a refund by amount.")]
    lines: list[TargetLine]
    vat: list[VatTotal]
    payments: list[PaymentResponse]
    receipt_id: Annotated[UUID | None, Field(description="The latest payment's receipt.")]
    customer: CustomerResponse | None
    reservation_ids: list[UUID]


class RefundTender(ResponseModel):
    original_method: PaymentMethod
    method: PaymentMethod
    amount_cents: int


class RefundPreview(ResponseModel):
    amount_cents: int
    tenders: list[RefundTender]


class RefundResponse(ResponseModel):
    amount_cents: int
    payments: list[PaymentResponse]
    gift_cards: Annotated[list[GiftCardResponse], Field(description="Issued by this refund.")]
    receipt_id: UUID


class OverpaymentQuery(RequestModel):
    location_id: UUID


class Overpayment(ResponseModel):
    id: Annotated[UUID, Field(description="The bill's id.")]
    target_type: PaymentTargetType
    target_id: UUID
    reference: Annotated[str | None, Field(description="A reservation's ref, or invoice number.")]
    customer_name: str | None
    amount_cents: int
    business_date: Annotated[date, Field(description="The day on which the amount last changed.")]


class AdmissionResponse(ResponseModel):
    admissible_count: Annotated[int, Field(description="Unused tickets that are valid now.")]
    used_count: int
