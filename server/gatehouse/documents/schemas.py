from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool

from gatehouse.billing.schemas import PaymentResponse
from gatehouse.core.pagination import PageQuery
from gatehouse.core.schemas import (
    MAX_AMOUNT_CENTS,
    MAX_LINE_COUNT,
    Cents,
    Email,
    LocalDate,
    MultilineText,
    Name,
    PositiveCents,
    Quantity,
    RequestModel,
    ResponseModel,
    SingleLineText,
    VatRate,
    Version,
)
from gatehouse.customers.schemas import CustomerResponse
from gatehouse.documents.models import DocumentStatus, DocumentType
from gatehouse.documents.totals import DocumentVatTotal
from gatehouse.files.schemas import FileResponse
from gatehouse.reservations.models import ReservationStatus
from gatehouse.reservations.schemas import HistoryEntry

MAX_RESERVATION_COUNT = 50

DayCount = Annotated[int, Field(strict=True, ge=0, le=365)]


class FreeLine(RequestModel):
    """A line that no reservation or sale holds. It may name its catalog entry, for reports."""

    label: Name
    qty: Quantity
    unit_cents: Cents
    vat_rate: VatRate
    ticket_type_id: UUID | None = None
    product_id: UUID | None = None


def validate_line_total(lines: list[FreeLine]) -> list[FreeLine]:
    if sum(line.qty * line.unit_cents for line in lines) > MAX_AMOUNT_CENTS:
        raise ValueError(f"the lines must add up to at most {MAX_AMOUNT_CENTS} cents")
    return lines


class NegotiatedPrice(RequestModel):
    line_id: Annotated[UUID, Field(description="A line of one of the reservations.")]
    unit_cents: Cents


class DocumentContent(RequestModel):
    customer_id: UUID
    lines: Annotated[
        list[FreeLine], Field(max_length=MAX_LINE_COUNT), AfterValidator(validate_line_total)
    ] = Field(default_factory=list)
    reservation_ids: list[UUID] = Field(default_factory=list, max_length=MAX_RESERVATION_COUNT)
    sale_id: Annotated[UUID | None, Field(description="A paid sale to invoice.")] = None
    negotiated_prices: list[NegotiatedPrice] = Field(
        default_factory=list, max_length=MAX_LINE_COUNT
    )
    prices_include_vat: StrictBool = True
    service_date: LocalDate | None = None
    valid_until: LocalDate | None = None
    due_date: LocalDate | None = None
    customer_reference: SingleLineText = ""
    note: MultilineText = ""


class DocumentCreate(DocumentContent):
    type: Literal[DocumentType.QUOTE, DocumentType.PURCHASE_ORDER, DocumentType.INVOICE]
    location_id: UUID


class DocumentUpdate(DocumentContent):
    version: Version


class DocumentEdit(RequestModel):
    version: Version


class DocumentMail(RequestModel):
    email: Annotated[Email | None, Field(description="Saved as the customer's address.")] = None


class DocumentSend(DocumentEdit, DocumentMail):
    by_email: Annotated[
        StrictBool, Field(description="Also mails the PDF, if the customer has an address.")
    ] = True


class DocumentRefuse(DocumentEdit):
    cancel_reservations: StrictBool = False


class DocumentConvert(DocumentEdit):
    type: Literal[DocumentType.PURCHASE_ORDER, DocumentType.INVOICE]


class CreditedLine(RequestModel):
    id: Annotated[UUID, Field(description="The id of the invoice's line.")]
    amount_cents: Annotated[PositiveCents, Field(description="VAT included.")]


class CreditNoteCreate(DocumentEdit):
    lines: Annotated[
        list[CreditedLine] | None,
        Field(
            min_length=1,
            max_length=MAX_RESERVATION_COUNT * MAX_LINE_COUNT,
            description="Lowers what these lines owe. Without it the whole invoice is cancelled,"
            " and its reservations and sale are left as they are.",
        ),
    ] = None
    note: MultilineText = ""


class AttachmentCreate(RequestModel):
    file_id: Annotated[UUID, Field(description="An upload of kind `attachment`.")]


class DocumentQuery(PageQuery):
    location_id: UUID
    search: SingleLineText = ""
    type: DocumentType | None = None
    status: DocumentStatus | None = None
    overdue: bool = False
    customer_id: UUID | None = None
    reservation_id: UUID | None = None
    sale_id: UUID | None = None


class Buyer(ResponseModel):
    name: str
    company: str | None = None
    billing_address: str | None = None
    siren: str | None = None
    vat_number: str | None = None


class DocumentSummary(ResponseModel):
    id: UUID
    location_id: UUID
    type: DocumentType
    status: DocumentStatus
    number: str | None
    customer_id: UUID
    buyer: Buyer
    parent_id: UUID | None
    issue_date: date | None
    valid_until: date | None
    due_date: date | None
    is_overdue: Annotated[bool, Field(description="An unpaid invoice past its due date.")]
    is_expired: Annotated[bool, Field(description="An unanswered quote past its validity.")]
    total_cents: int
    vat_cents: int
    credited_cents: int
    paid_cents: int
    balance_cents: Annotated[int, Field(description="0 unless it is a sent invoice.")]
    version: int
    created_at: datetime


class DocumentLineResponse(ResponseModel):
    id: UUID
    line_id: UUID | None
    is_shared: bool
    ticket_type_id: UUID | None
    product_id: UUID | None
    label: str
    reservation_ref: str | None
    service_date: date | None
    qty: int
    unit_cents: int
    amount_cents: int
    vat_rate: VatRate
    total_cents: int
    uncredited_cents: int


class CoveredReservation(ResponseModel):
    id: UUID
    ref: str
    status: ReservationStatus
    activity_name: str
    starts_at: datetime
    participant_count: int


class DocumentDetail(DocumentSummary):
    customer: CustomerResponse
    prices_include_vat: bool
    service_date: date | None
    customer_reference: str
    note: str
    lines: list[DocumentLineResponse]
    vat_totals: list[DocumentVatTotal]
    reservations: list[CoveredReservation]
    sale_id: UUID | None
    payments: list[PaymentResponse]
    chain: Annotated[list[DocumentSummary], Field(description="Oldest first, itself included.")]
    attachments: list[FileResponse]
    history: list[HistoryEntry]


class Receivables(ResponseModel):
    unpaid_cents: int
    overdue_cents: Annotated[int, Field(description="The part of it that is past due.")]


class DocumentSettingsUpdate(RequestModel):
    version: Version
    payment_term_days: DayCount
    quote_validity_days: DayCount
    invoice_terms: MultilineText | None = None
    quote_terms: MultilineText | None = None
    vat_exemption_text: SingleLineText = ""


class DocumentSettingsResponse(ResponseModel):
    payment_term_days: int
    quote_validity_days: int
    invoice_terms: str | None
    quote_terms: str | None
    default_invoice_terms: str
    default_quote_terms: str
    vat_exemption_text: str
    version: int
