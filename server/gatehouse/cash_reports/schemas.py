from datetime import date, datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from gatehouse.billing.models import AllocationCategory, PaymentMethod, PaymentTargetType
from gatehouse.core.pagination import PageQuery
from gatehouse.core.schemas import (
    Cents,
    LocalDate,
    Name,
    PositiveCents,
    RequestModel,
    ResponseModel,
    VatRate,
)
from gatehouse.journal.models import JournalEntryKind


class TenderTotal(ResponseModel):
    method: PaymentMethod
    payment_count: int
    refunded_cents: int
    total_cents: Annotated[int, Field(description="Net of `refundedCents`.")]


class VatRateTotal(ResponseModel):
    vat_rate: VatRate
    gross_cents: int
    vat_cents: int
    net_cents: int


class BusinessDateTotal(ResponseModel):
    business_date: date
    total_cents: int


class Takings(ResponseModel):
    """`totalCents` is the sum of the tenders, of the days, and of the four amounts after it."""

    total_cents: int
    revenue_cents: int
    gift_card_cents: int
    overpayment_cents: int
    voucher_excess_cents: int
    vat_cents: int
    tenders: list[TenderTotal]
    vat_rates: list[VatRateTotal]
    days: list[BusinessDateTotal]


class CashSessionTotals(ResponseModel):
    takings: Takings
    cash_payment_cents: int
    cash_in_cents: int
    cash_out_cents: int
    expected_cents: int
    receipt_count: int
    first_receipt_number: int | None
    last_receipt_number: int | None
    voided_sale_count: int
    reprint_count: int
    perpetual_total_cents: Annotated[int, Field(description="Since the till's first payment.")]


class AllocationTotal(ResponseModel):
    category: AllocationCategory
    vat_rate: VatRate | None
    amount_cents: int
    vat_cents: int


class StoredTotals(CashSessionTotals):
    """The form of `CashSession.totals`."""

    # All of the till's reallocations so far; the next session reports what was added since.
    cumulative_reallocations: list[AllocationTotal]


class CashMovementCreate(RequestModel):
    direction: Literal["in", "out"]
    amount_cents: PositiveCents
    reason: Name


class CashMovementResponse(ResponseModel):
    id: UUID
    amount_cents: Annotated[int, Field(description="Negative for cash taken out.")]
    reason: str
    member_name: str | None
    created_at: datetime


class CashSessionClose(RequestModel):
    counted_cents: Cents


class CashSessionQuery(PageQuery):
    location_id: UUID
    till_id: UUID | None = None
    status: Literal["open", "closed"] | None = None


class CashSessionSummary(ResponseModel):
    id: UUID
    location_id: UUID
    till_id: UUID
    till_name: str
    number: int
    opening_float_cents: int
    opened_at: datetime
    closed_at: datetime | None
    counted_cents: int | None
    variance_cents: Annotated[int | None, Field(description="Counted minus expected cash.")]
    total_cents: int


class PendingPayment(ResponseModel):
    id: UUID
    target_type: PaymentTargetType
    target_id: UUID
    method: PaymentMethod
    amount_cents: int
    created_at: datetime


class CashReport(CashSessionSummary, CashSessionTotals):
    """The Z report of a closed session, or the running figures of an open one."""

    opened_by_name: str | None
    closed_by_name: str | None
    movements: list[CashMovementResponse]
    pending_payments: Annotated[list[PendingPayment], Field(description="They block the closing.")]


class DayQuery(RequestModel):
    location_id: UUID
    date: LocalDate


class JournalQuery(PageQuery, DayQuery):
    pass


class JournalEntryResponse(ResponseModel):
    id: UUID
    kind: JournalEntryKind
    sequence_number: int
    receipt_number: int | None
    cash_session_id: UUID | None
    till_name: str | None
    member_name: str | None
    subject_id: UUID
    amount_cents: int
    details: dict[str, Any]
    created_at: datetime
    signature: str
