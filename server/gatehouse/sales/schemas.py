from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, model_validator

from gatehouse.billing.models import PaymentMethod
from gatehouse.billing.schemas import Discount, LineResponse, PaymentResponse, Tender, VatTotal
from gatehouse.core.pagination import PageQuery
from gatehouse.core.schemas import (
    MAX_LINE_COUNT,
    MAX_QUANTITY,
    Cents,
    LocalDate,
    Name,
    PositiveCents,
    Quantity,
    RequestModel,
    ResponseModel,
    SingleLineText,
    VatRate,
)
from gatehouse.customers.schemas import CustomerResponse
from gatehouse.reservations.models import ReservationStatus
from gatehouse.sales.models import SaleStatus
from gatehouse.tickets.schemas import TicketResponse

MAX_TENDER_COUNT = 20


class SaleLineInput(RequestModel):
    product_id: UUID | None = None
    ticket_type_id: UUID | None = None
    slot_id: Annotated[
        UUID | None, Field(description="For a timed ticket, defaults to the next with room.")
    ] = None
    gift_card_amount_cents: PositiveCents | None = None
    qty: Quantity = 1
    discount: Discount | None = None

    @model_validator(mode="after")
    def validate_item(self) -> Self:
        items = [self.product_id, self.ticket_type_id, self.gift_card_amount_cents]
        if sum(item is not None for item in items) != 1:
            raise ValueError(
                "exactly one of productId, ticketTypeId and giftCardAmountCents is required"
            )
        if self.slot_id and not self.ticket_type_id:
            raise ValueError("slotId applies only to a line with ticketTypeId")
        if self.gift_card_amount_cents and (self.qty != 1 or self.discount):
            raise ValueError("a line with giftCardAmountCents has qty=1 and no discount")
        return self


def validate_ticket_count(lines: list[SaleLineInput]) -> list[SaleLineInput]:
    if sum(line.qty for line in lines if line.ticket_type_id) > MAX_QUANTITY:
        raise ValueError(f"the ticket quantities must add up to at most {MAX_QUANTITY}")
    return lines


class Basket(RequestModel):
    lines: Annotated[
        list[SaleLineInput],
        Field(min_length=1, max_length=MAX_LINE_COUNT),
        AfterValidator(validate_ticket_count),
    ]
    discount: Annotated[
        Discount | None, Field(description="Applies after line discounts, and not to gift cards.")
    ] = None


class SalePreviewRequest(Basket):
    location_id: UUID
    promo_code: Name | None = None


class SaleCreate(Basket):
    till_id: UUID
    customer_id: UUID | None = None
    promo_code: Annotated[
        Name | None, Field(description="Applies to tickets, before any other discount.")
    ] = None
    payments: list[Tender] = Field(default=[], max_length=MAX_TENDER_COUNT)
    expected_total_cents: Annotated[
        Cents | None, Field(description="Refuses the sale if prices have changed since.")
    ] = None
    override_capacity: StrictBool = False


class SaleCancel(RequestModel):
    till_id: Annotated[UUID | None, Field(description="Defaults to the sale's till.")] = None


class SaleQuery(PageQuery):
    location_id: UUID
    search: Annotated[
        SingleLineText,
        Field(description="A receipt number, an amount, a code, a customer or an item."),
    ] = ""
    status: Annotated[
        SaleStatus | None,
        Field(description="`paid` and `refunded` both include partly refunded sales."),
    ] = None
    date: LocalDate | None = None
    till_id: UUID | None = None
    customer_id: UUID | None = None


class SalePreviewLine(ResponseModel):
    label: str
    qty: int
    unit_cents: int
    discount_cents: int
    promo_cents: int
    total_cents: int
    vat_rate: VatRate
    slot_id: UUID | None
    starts_at: datetime | None


class SalePreview(ResponseModel):
    lines: list[SalePreviewLine]
    subtotal_cents: int
    discount_cents: int
    promo_code: str | None
    promo_cents: Annotated[int, Field(description="The part of discountCents from promoCode.")]
    total_cents: int
    vat: list[VatTotal]


class SaleSummary(ResponseModel):
    id: UUID
    location_id: UUID
    till_id: UUID | None
    till_name: str | None
    member_id: UUID | None
    member_name: str | None
    customer_id: UUID | None
    customer_name: str | None
    status: SaleStatus
    receipt_id: UUID | None
    receipt_number: int | None
    total_cents: int
    discount_cents: int
    paid_cents: int
    balance_cents: int
    refunded_cents: int
    lines: list[LineResponse]
    methods: list[PaymentMethod]
    expires_at: datetime | None
    business_date: date
    created_at: datetime


class SaleReservation(ResponseModel):
    id: UUID
    ref: str
    status: ReservationStatus
    participant_count: int
    activity_name: str
    starts_at: datetime
    business_date: date


class SaleProduct(ResponseModel):
    id: UUID
    name: str
    stock_qty: int


class SaleGiftCard(ResponseModel):
    id: UUID
    code: Annotated[
        str | None,
        Field(description="Null without `payment.refund`, except for its seller for 30 minutes."),
    ]
    code_suffix: str
    initial_cents: int
    balance_cents: int
    expires_on: date


class SaleDetail(SaleSummary):
    customer: CustomerResponse | None
    payments: list[PaymentResponse]
    tickets: list[TicketResponse]
    gift_cards: list[SaleGiftCard]
    reservations: list[SaleReservation]
    negative_stock_products: list[SaleProduct]
