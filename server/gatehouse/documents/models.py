"""Quotes, purchase orders, invoices and credit notes.

A document's lines are what it prints. What is owed stays in the billing lines that they name.
"""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, Index, Numeric, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord, OrganizationRecord, create_foreign_key
from gatehouse.core.schemas import Language

SEARCH_TEXT_EXPRESSION = (
    "normalize_search_text(coalesce(number, '') || ' ' || customer_reference"
    " || ' ' || coalesce(buyer ->> 'name', '') || ' ' || coalesce(buyer ->> 'company', ''))"
)


class DocumentType(StrEnum):
    QUOTE = "quote"
    PURCHASE_ORDER = "purchase_order"
    INVOICE = "invoice"
    CREDIT_NOTE = "credit_note"


class DocumentStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    ACCEPTED = "accepted"
    REFUSED = "refused"
    PARTIALLY_PAID = "partially_paid"
    PAID = "paid"
    CANCELLED = "cancelled"


class Document(LocationRecord):
    __tablename__ = "documents"
    __table_args__ = (
        UniqueConstraint("organization_id", "number"),
        Index(None, "location_id", "id"),
        Index(None, "location_id", "issue_date"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        CheckConstraint("(number IS NULL) = (status = 'draft')", name="numbered_once_sent"),
    )

    type: Mapped[DocumentType]
    # A sent invoice stays `sent` here; `balances.EFFECTIVE_STATUS` derives the rest.
    status: Mapped[DocumentStatus]
    number: Mapped[str | None]
    customer_id: Mapped[UUID] = create_foreign_key("customers", index=True)
    # The document that this one was converted from, or the invoice that it credits.
    parent_id: Mapped[UUID | None] = create_foreign_key("documents", index=True)
    # The id of the first document of its chain, which may be its own.
    chain_id: Mapped[UUID] = mapped_column(index=True)
    prices_include_vat: Mapped[bool]
    # {billing line id: unit_cents}. Applied to the reservations, and emptied, when it is sent.
    negotiated_prices: Mapped[dict[str, Any]] = mapped_column(default=dict)
    issue_date: Mapped[date | None]
    service_date: Mapped[date | None]
    valid_until: Mapped[date | None]
    due_date: Mapped[date | None]
    # The buyer's own order number.
    customer_reference: Mapped[str]
    note: Mapped[str]
    # Both are positive on a credit note too.
    total_cents: Mapped[int]
    vat_cents: Mapped[int]
    # A list of `totals.DocumentVatTotal`.
    vat_totals: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # The next three are None on a draft, and frozen when it is sent.
    language: Mapped[Language | None]
    seller: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    buyer: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    search_text: Mapped[str] = mapped_column(Computed(SEARCH_TEXT_EXPRESSION), deferred=True)
    version: Mapped[int]
    created_at: Mapped[datetime]


class DocumentLine(OrganizationRecord):
    """A draft stores only its free lines, and reads the others from its bills."""

    __tablename__ = "document_lines"
    __table_args__ = (
        # A billing line has at most one uncredited invoice.
        Index(None, "line_id", unique=True, postgresql_where=text("uncredited_cents > 0")),
        Index("ix_document_lines_line_id_document_id", "line_id", "document_id"),
        CheckConstraint("uncredited_cents BETWEEN 0 AND total_cents", name="uncredited_in_total"),
    )

    document_id: Mapped[UUID] = create_foreign_key("documents", index=True)
    # None on a free line, until an invoice makes it owed.
    line_id: Mapped[UUID | None] = create_foreign_key("lines")
    # True when the billing line belongs to a reservation or a sale.
    is_shared: Mapped[bool]
    ticket_type_id: Mapped[UUID | None] = create_foreign_key("ticket_types")
    product_id: Mapped[UUID | None] = create_foreign_key("products")
    label: Mapped[str]
    reservation_ref: Mapped[str | None]
    service_date: Mapped[date | None]
    qty: Mapped[int]
    # These two include VAT if the document's prices do. The amount is net of any discount.
    unit_cents: Mapped[int]
    amount_cents: Mapped[int]
    vat_rate: Mapped[Decimal] = mapped_column(Numeric(6, 3))
    # VAT included.
    total_cents: Mapped[int]
    # On a sent invoice, `total_cents` less its credit notes; otherwise 0. The lock of the billing
    # line's bill guards it, so that crediting never has to lock the invoice.
    uncredited_cents: Mapped[int]


class DocumentBill(OrganizationRecord):
    """A bill that a document covers: a reservation's, a sale's, or that of its own free lines."""

    __tablename__ = "document_bills"
    __table_args__ = (UniqueConstraint("document_id", "bill_id"),)

    document_id: Mapped[UUID] = create_foreign_key("documents")
    bill_id: Mapped[UUID] = create_foreign_key("bills", index=True)
    reservation_id: Mapped[UUID | None] = create_foreign_key("reservations", index=True)
    sale_id: Mapped[UUID | None] = mapped_column(index=True)

    @property
    def is_shared(self) -> bool:
        return self.reservation_id is not None or self.sale_id is not None


class DocumentCounter(OrganizationRecord):
    __tablename__ = "document_counters"
    __table_args__ = (UniqueConstraint("organization_id", "type", "year"),)

    type: Mapped[DocumentType]
    year: Mapped[int]
    last_number: Mapped[int]


class DocumentAttachment(OrganizationRecord):
    __tablename__ = "document_attachments"

    document_id: Mapped[UUID] = create_foreign_key("documents", index=True)
    file_id: Mapped[UUID] = create_foreign_key("files", index=True)


class DocumentSettings(OrganizationRecord):
    """An organization without a row has the defaults."""

    __tablename__ = "document_settings"
    __table_args__ = (UniqueConstraint("organization_id"),)

    payment_term_days: Mapped[int]
    quote_validity_days: Mapped[int]
    # None prints the default wording, in the buyer's language.
    invoice_terms: Mapped[str | None]
    quote_terms: Mapped[str | None]
    # Printed when a line has a VAT rate of zero.
    vat_exemption_text: Mapped[str]
    version: Mapped[int]
