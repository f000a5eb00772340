"""Drafts, sends and lists documents from memory. They hold free lines only."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from gatehouse.core.clock import get_current_time, to_business_date
from gatehouse.core.database import generate_id
from gatehouse.core.pagination import Page
from gatehouse.documents.models import DocumentLine, DocumentStatus, DocumentType
from gatehouse.documents.numbering import PREFIXES
from gatehouse.documents.schemas import (
    DocumentCreate,
    DocumentDetail,
    DocumentQuery,
    DocumentSummary,
    FreeLine,
    Receivables,
)
from gatehouse.documents.totals import compute_vat_totals, set_line_totals
from gatehouse_dev.fake_api.store import TIMEZONE, FakeStore

router = APIRouter()


def build_line(line: FreeLine) -> DocumentLine:
    amount_cents = line.qty * line.unit_cents
    return DocumentLine(
        **line.model_dump(), is_shared=False, amount_cents=amount_cents, uncredited_cents=0
    )


@router.get("/documents")
async def list_documents(
    query: Annotated[DocumentQuery, Query()], store: FakeStore
) -> Page[DocumentSummary]:
    if query.reservation_id or query.sale_id or query.overdue:
        return Page(items=[])
    return Page(
        items=[
            document
            for document in reversed(store.documents.values())
            if query.type in (None, document.type)
            and query.status in (None, document.status)
            and query.customer_id in (None, document.customer_id)
            and query.search.lower() in f"{document.number} {document.buyer.name}".lower()
        ]
    )


@router.post("/documents", status_code=201)
async def create_document(body: DocumentCreate, store: FakeStore) -> DocumentDetail:
    lines = [build_line(line) for line in body.lines]
    set_line_totals(lines, prices_include_vat=body.prices_include_vat)
    vat_totals = compute_vat_totals(lines)
    document = DocumentDetail.from_record(
        body,
        id=generate_id(),
        status=DocumentStatus.DRAFT,
        number=None,
        buyer=store.customers[body.customer_id],
        customer=store.customers[body.customer_id],
        parent_id=None,
        issue_date=None,
        is_overdue=False,
        is_expired=False,
        lines=lines,
        vat_totals=vat_totals,
        total_cents=sum(total.gross_cents for total in vat_totals),
        vat_cents=sum(total.vat_cents for total in vat_totals),
        credited_cents=0,
        paid_cents=0,
        balance_cents=0,
        reservations=[],
        payments=[],
        chain=[],
        attachments=[],
        history=[],
        version=1,
        created_at=get_current_time(),
    )
    store.documents[document.id] = document
    return document


@router.get("/documents/{document_id}")
async def get_document(document_id: UUID, store: FakeStore) -> DocumentDetail:
    return store.documents[document_id]


@router.post("/documents/{document_id}/send")
async def send_document(document_id: UUID, store: FakeStore) -> DocumentDetail:
    document = store.documents[document_id]
    count = sum(
        1 for item in store.documents.values() if item.number and item.type is document.type
    )
    document.issue_date = to_business_date(get_current_time(), TIMEZONE)
    document.number = f"{PREFIXES[document.type]}-{document.issue_date.year}-{count + 1:04d}"
    document.status = DocumentStatus.SENT
    document.balance_cents = document.total_cents if document.type is DocumentType.INVOICE else 0
    document.version += 1
    return document


@router.get("/receivables")
async def get_receivables(store: FakeStore) -> Receivables:
    unpaid_cents = sum(document.balance_cents for document in store.documents.values())
    return Receivables(unpaid_cents=unpaid_cents, overdue_cents=0)
