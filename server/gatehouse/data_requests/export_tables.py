"""The query and the columns of each exported file."""

import json
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import Row, Select, Text, Uuid, cast, func, select, true
from sqlalchemy.orm import aliased

from gatehouse.billing.models import IS_COLLECTED_PAYMENT, Allocation, Payment, Receipt
from gatehouse.core.localization import Localizer
from gatehouse.data_requests.models import ExportFile
from gatehouse.data_requests.spreadsheet import to_euros
from gatehouse.documents.balances import BALANCE_CENTS
from gatehouse.documents.models import Document, DocumentLine, DocumentType
from gatehouse.journal.models import JournalEntry
from gatehouse.organizations.models import Location
from gatehouse.reports.scope import ReportScope
from gatehouse.tills.models import Till

# As text, UUIDs are not parsed only to be printed again.
JOURNAL_COLUMNS = [
    cast(column, Text).label(column.name) if isinstance(column.type, Uuid) else column
    for column in JournalEntry.__table__.c
]


@dataclass(frozen=True)
class ExportTable:
    # Keys of `messages.toml`, without their "column_" prefix.
    columns: list[str]
    select_rows: Callable[[ReportScope], Select[Any]]
    build_cells: Callable[[Row[Any], Localizer], list[object]]


@cache
def translate_value(localizer: Localizer, group: str, value: str) -> str:
    return localizer.translate_text(f"data_requests.{group}_{value}")


def select_transactions(scope: ReportScope) -> Select[Any]:
    """One row per payment, day, category, VAT rate and invoice."""
    latest_invoice = (
        select(Document.number)
        .join(DocumentLine, DocumentLine.document_id == Document.id)
        .where(DocumentLine.line_id == Allocation.line_id, Document.type == DocumentType.INVOICE)
        .order_by(Document.number.desc().nulls_last())
        .limit(1)
        .lateral()
    )
    key_columns = [
        Allocation.business_date,
        Location.name.label("location_name"),
        Payment.id,
        Allocation.is_reallocation,
        Allocation.category,
        Allocation.vat_rate,
        latest_invoice.c.number.label("invoice_number"),
        Receipt.number.label("receipt_number"),
        Till.name.label("till_name"),
    ]
    return (
        select(
            *key_columns,
            Payment.kind,
            Payment.method,
            func.sum(Allocation.amount_cents).label("gross_cents"),
            func.sum(Allocation.vat_cents).label("vat_cents"),
        )
        .select_from(Allocation)
        .join(Payment, Payment.id == Allocation.payment_id)
        .join(Location, Location.id == Allocation.location_id)
        .outerjoin(Receipt, Receipt.id == Payment.receipt_id)
        .outerjoin(Till, Till.id == Receipt.till_id)
        .outerjoin(latest_invoice, true())
        .where(scope.match_rows(Allocation, Allocation.business_date), IS_COLLECTED_PAYMENT)
        .group_by(*key_columns)
        .order_by(*key_columns)
    )


def build_transaction_cells(row: Row[Any], localizer: Localizer) -> list[object]:
    return [
        row.business_date,
        row.location_name,
        row.till_name,
        row.receipt_number,
        row.invoice_number,
        translate_value(localizer, "kind", "reallocation" if row.is_reallocation else row.kind),
        translate_value(localizer, "category", row.category),
        translate_value(localizer, "method", row.method),
        to_euros(row.gross_cents - row.vat_cents),
        None if row.vat_rate is None else row.vat_rate.normalize(),
        to_euros(row.vat_cents),
        to_euros(row.gross_cents),
    ]


def select_invoices(scope: ReportScope) -> Select[Any]:
    parent = aliased(Document)
    return (
        select(
            Document.issue_date,
            Location.name.label("location_name"),
            Document.number,
            Document.type,
            parent.number.label("parent_number"),
            Document.buyer,
            Document.due_date,
            Document.total_cents,
            Document.vat_cents,
            BALANCE_CENTS.label("balance_cents"),
        )
        .join(Location, Location.id == Document.location_id)
        .outerjoin(parent, parent.id == Document.parent_id)
        .where(scope.match_rows(Document, Document.issue_date))
        .where(Document.type.in_([DocumentType.INVOICE, DocumentType.CREDIT_NOTE]))
        .order_by(Document.issue_date, Document.type.desc(), Document.number)
    )


def build_invoice_cells(row: Row[Any], localizer: Localizer) -> list[object]:
    is_credit_note = row.type is DocumentType.CREDIT_NOTE
    sign = -1 if is_credit_note else 1
    return [
        row.issue_date,
        row.location_name,
        row.number,
        translate_value(localizer, "type", row.type),
        row.parent_number if is_credit_note else None,
        row.buyer["company"] or row.buyer["name"],
        row.due_date,
        to_euros(sign * (row.total_cents - row.vat_cents)),
        to_euros(sign * row.vat_cents),
        to_euros(sign * row.total_cents),
        to_euros(row.balance_cents),
    ]


def select_journal_entries(scope: ReportScope) -> Select[Any]:
    return (
        select(
            *JOURNAL_COLUMNS,
            Location.name.label("location_name"),
            Till.name.label("till_name"),
        )
        .join(Location, Location.id == JournalEntry.location_id)
        .outerjoin(Till, Till.id == JournalEntry.chain_id)
        .where(scope.match_rows(JournalEntry, JournalEntry.business_date))
        .order_by(JournalEntry.chain_id, JournalEntry.sequence_number)
    )


def build_journal_cells(row: Row[Any], _localizer: Localizer) -> list[object]:
    """Values stay as stored, since this file is the journal's archive."""
    return [
        row.business_date,
        row.location_name,
        row.till_name,
        row.chain_id,
        row.sequence_number,
        row.created_at.isoformat(),
        row.kind,
        row.receipt_number,
        to_euros(row.amount_cents),
        row.id,
        row.subject_id,
        row.cash_session_id,
        row.member_id,
        json.dumps(row.details, sort_keys=True),
        row.signature,
    ]


EXPORT_TABLES = {
    ExportFile.TRANSACTIONS: ExportTable(
        [
            "date", "location", "till", "receipt", "invoice", "type", "category", "tender",
            "net", "vat_rate", "vat", "gross",
        ],
        select_transactions,
        build_transaction_cells,
    ),
    ExportFile.INVOICES: ExportTable(
        [
            "date", "location", "number", "type", "credited_invoice", "customer", "due_date",
            "net", "vat", "gross", "unpaid",
        ],
        select_invoices,
        build_invoice_cells,
    ),
    ExportFile.JOURNAL: ExportTable(
        [
            "date", "location", "till", "chain_id", "number", "time", "type", "receipt", "amount",
            "entry_id", "subject_id", "cash_session_id", "member_id", "details", "signature",
        ],
        select_journal_entries,
        build_journal_cells,
    ),
}  # fmt: skip
