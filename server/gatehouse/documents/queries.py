"""Reads documents for lists and details."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Row, Select, and_, case, or_, select

from gatehouse.billing.queries import describe_ledger_payments
from gatehouse.catalog.models import Activity
from gatehouse.core.clock import to_business_date
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page, create_page, decode_cursor
from gatehouse.core.search import match_all_words
from gatehouse.customers.models import Customer
from gatehouse.customers.queries import match_customer
from gatehouse.documents.aggregate import load_aggregate
from gatehouse.documents.attachments import list_attachments
from gatehouse.documents.balances import (
    BALANCE_CENTS,
    CREDITED_CENTS,
    EFFECTIVE_STATUS,
    HAS_UNPAID_BILL,
    IS_SENT_INVOICE,
    sum_cents,
)
from gatehouse.documents.lines import build_draft_lines, list_document_lines
from gatehouse.documents.models import (
    Document,
    DocumentBill,
    DocumentLine,
    DocumentStatus,
    DocumentType,
)
from gatehouse.documents.schemas import (
    CoveredReservation,
    DocumentDetail,
    DocumentQuery,
    DocumentSummary,
    Receivables,
)
from gatehouse.documents.totals import compute_vat_totals
from gatehouse.organizations.service import get_location
from gatehouse.reservations.models import Reservation
from gatehouse.reservations.queries import list_history
from gatehouse.scheduling.models import Slot

CURSOR_ADAPTER = TypeAdapter(UUID)


def select_document_rows(context: Context) -> Select[Any]:
    return (
        context.select_records(Document)
        .add_columns(
            Customer,
            EFFECTIVE_STATUS.label("status"),
            BALANCE_CENTS.label("balance_cents"),
            CREDITED_CENTS.label("credited_cents"),
        )
        .join(Customer, Customer.id == Document.customer_id)
    )


def build_summary(
    row: Row[Any], today: date, draft_lines: list[DocumentLine] | None
) -> DocumentSummary:
    document: Document = row.Document
    is_sent_invoice = document.type is DocumentType.INVOICE and document.number is not None
    paid_cents = document.total_cents - row.credited_cents - row.balance_cents
    is_unanswered = row.status is DocumentStatus.SENT and document.valid_until is not None
    summary = DocumentSummary.from_record(
        document,
        status=row.status,
        buyer=document.buyer or row.Customer,
        is_overdue=row.balance_cents > 0 and (document.due_date or today) < today,
        is_expired=is_unanswered and (document.valid_until or today) < today,
        credited_cents=row.credited_cents,
        paid_cents=paid_cents if is_sent_invoice else 0,
        balance_cents=row.balance_cents,
    )
    if draft_lines is not None:
        vat_totals = compute_vat_totals(draft_lines)
        summary.total_cents = sum(total.gross_cents for total in vat_totals)
        summary.vat_cents = sum(total.vat_cents for total in vat_totals)
    return summary


async def build_summaries(
    context: Context, rows: Sequence[Row[Any]], today: date
) -> list[DocumentSummary]:
    drafts = [row.Document for row in rows if row.status is DocumentStatus.DRAFT]
    draft_lines = await build_draft_lines(context, drafts) if drafts else {}
    return [build_summary(row, today, draft_lines.get(row.Document.id)) for row in rows]


def match_link(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match the documents that have such a link, and their credit notes."""
    document_ids = select(DocumentBill.document_id).where(condition)
    is_credit_note = Document.type == DocumentType.CREDIT_NOTE
    return or_(
        Document.id.in_(document_ids), and_(is_credit_note, Document.parent_id.in_(document_ids))
    )


def match_status(status: DocumentStatus) -> ColumnElement[bool]:
    has_status = EFFECTIVE_STATUS.in_([status])
    if status in (DocumentStatus.PAID, DocumentStatus.CANCELLED):
        return has_status
    if status in (DocumentStatus.SENT, DocumentStatus.PARTIALLY_PAID):
        return and_(or_(~IS_SENT_INVOICE, HAS_UNPAID_BILL), has_status)
    return Document.status == status


def build_filters(query: DocumentQuery, today: date) -> list[ColumnElement[bool]]:
    filters = [Document.location_id == query.location_id]
    if query.search:
        filters.append(
            or_(match_all_words(Document.search_text, query.search), match_customer(query.search))
        )
    if query.type:
        filters.append(Document.type == query.type)
    if query.status:
        filters.append(match_status(query.status))
    if query.overdue:
        filters.append(and_(Document.due_date < today, HAS_UNPAID_BILL, BALANCE_CENTS > 0))
    if query.customer_id:
        filters.append(Document.customer_id == query.customer_id)
    if query.reservation_id:
        filters.append(match_link(DocumentBill.reservation_id == query.reservation_id))
    if query.sale_id:
        filters.append(match_link(DocumentBill.sale_id == query.sale_id))
    if query.cursor:
        filters.append(Document.id < decode_cursor(query.cursor, CURSOR_ADAPTER))
    return filters


async def list_documents(context: Context, query: DocumentQuery) -> Page[DocumentSummary]:
    location = await get_location(context, query.location_id)
    today = to_business_date(context.now, location.timezone)
    rows = await context.db_session.execute(
        select_document_rows(context)
        .where(*build_filters(query, today))
        .order_by(Document.id.desc())
        .limit(query.limit + 1)
    )
    items = await build_summaries(context, rows.all(), today)
    return create_page(items, query.limit, lambda item: item.id)


async def get_receivables(context: Context, location_id: UUID) -> Receivables:
    location = await get_location(context, location_id)
    today = to_business_date(context.now, location.timezone)
    # Materialized, so that each invoice's balance is computed once.
    invoices = (
        select(Document.due_date, BALANCE_CENTS.label("balance_cents"))
        .where(Document.location_id == location.id, IS_SENT_INVOICE, HAS_UNPAID_BILL)
        .cte("invoices")
        .prefix_with("MATERIALIZED")
    )
    balance_cents = invoices.c.balance_cents
    totals = await context.db_session.execute(
        select(
            sum_cents(balance_cents).label("unpaid_cents"),
            sum_cents(case((invoices.c.due_date < today, balance_cents))).label("overdue_cents"),
        ).where(balance_cents > 0)
    )
    return Receivables.from_record(totals.one())


async def list_covered_reservations(
    context: Context, document_id: UUID
) -> list[CoveredReservation]:
    rows = await context.db_session.execute(
        context.select_records(Reservation)
        .add_columns(Activity.name)
        .join(DocumentBill, DocumentBill.reservation_id == Reservation.id)
        .join(Slot, Slot.id == Reservation.slot_id)
        .join(Activity, Activity.id == Slot.activity_id)
        .where(DocumentBill.document_id == document_id)
        .order_by(Reservation.starts_at, Reservation.id)
    )
    return [
        CoveredReservation.from_record(reservation, activity_name=activity_name)
        for reservation, activity_name in rows
    ]


async def get_document_detail(context: Context, document_id: UUID) -> DocumentDetail:
    document = await context.get_record(Document, document_id)
    aggregate = await load_aggregate(context, document, lock=False)
    rows = await context.db_session.execute(
        select_document_rows(context)
        .where(Document.chain_id == document.chain_id)
        .order_by(Document.id)
    )
    chain = await build_summaries(context, rows.all(), aggregate.ledger.business_date)
    summary = next(item for item in chain if item.id == document.id)
    is_draft = document.status is DocumentStatus.DRAFT
    lines = (
        (await build_draft_lines(context, [document]))[document.id]
        if is_draft
        else await list_document_lines(context, document.id)
    )
    shows_payments = document.type is DocumentType.INVOICE and not is_draft
    return DocumentDetail.from_record(
        document,
        **dict(summary),
        customer=await context.get_record(Customer, document.customer_id),
        lines=lines,
        vat_totals=compute_vat_totals(lines) if is_draft else document.vat_totals,
        reservations=await list_covered_reservations(context, document.id),
        sale_id=next((link.sale_id for link in aggregate.links if link.sale_id), None),
        payments=describe_ledger_payments(aggregate.ledger) if shows_payments else [],
        chain=chain,
        attachments=await list_attachments(context, document.id),
        history=await list_history(context, document.id),
    )
