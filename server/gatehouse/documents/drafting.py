"""Creates, edits and deletes drafts. A draft has no number, and changes no bill."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, or_

from gatehouse.audit.models import AuditAction
from gatehouse.billing.models import Line
from gatehouse.catalog.models import TicketType
from gatehouse.core.context import Context
from gatehouse.core.database import LocationRecord
from gatehouse.core.errors import InvalidFieldError, NotFoundError
from gatehouse.customers.models import Customer
from gatehouse.documents.aggregate import check_not_invoiced, check_state, lock_for_edit
from gatehouse.documents.attachments import delete_all_attachments
from gatehouse.documents.errors import AwaitingPaymentError
from gatehouse.documents.events import record_document_event
from gatehouse.documents.lines import build_draft_lines
from gatehouse.documents.models import (
    Document,
    DocumentBill,
    DocumentLine,
    DocumentStatus,
    DocumentType,
)
from gatehouse.documents.schemas import DocumentContent, DocumentCreate, DocumentUpdate
from gatehouse.documents.totals import compute_vat_totals, store_totals
from gatehouse.inventory.models import Product
from gatehouse.organizations.service import get_location
from gatehouse.reservations.models import Reservation, ReservationSource, ReservationStatus
from gatehouse.sales.models import Sale, SaleStatus

HEADER_FIELDS = {
    "customer_id",
    "prices_include_vat",
    "service_date",
    "valid_until",
    "due_date",
    "customer_reference",
    "note",
}


async def check_records(
    context: Context, draft: Document, model: type[LocationRecord], ids: Sequence[UUID | None]
) -> None:
    """Every id must name a record of the draft's location."""
    expected_ids = {record_id for record_id in ids if record_id}
    found_ids = await context.db_session.scalars(
        context.select_records(model)
        .with_only_columns(model.id)
        .where(model.id.in_(expected_ids), model.location_id == draft.location_id)
    )
    if missing_ids := expected_ids - set(found_ids):
        raise NotFoundError(entity=model.__name__, id=min(missing_ids))


def link_reservation(
    draft: Document, reservation: Reservation, sale_id: UUID | None
) -> DocumentBill:
    if reservation.customer_id not in (None, draft.customer_id):
        raise InvalidFieldError(
            field="customerId", message=f"is not the customer of reservationId={reservation.id}"
        )
    is_pending = reservation.status is ReservationStatus.PENDING
    if is_pending and reservation.source is not ReservationSource.STAFF:
        raise AwaitingPaymentError(entity=Reservation.__name__, id=reservation.id)
    return DocumentBill(
        bill_id=reservation.bill_id,
        reservation_id=reservation.id,
        sale_id=sale_id if reservation.sale_id == sale_id else None,
    )


async def link_sale(context: Context, draft: Document, sale_id: UUID) -> DocumentBill:
    sale = await context.get_record(Sale, sale_id)
    if draft.type is not DocumentType.INVOICE:
        raise InvalidFieldError(field="saleId", message="applies only to type=invoice")
    if sale.customer_id not in (None, draft.customer_id):
        raise InvalidFieldError(field="customerId", message="is not the customer of the sale")
    if sale.status is not SaleStatus.PAID:
        raise AwaitingPaymentError(entity=Sale.__name__, id=sale.id)
    return DocumentBill(bill_id=sale.bill_id, sale_id=sale.id)


async def build_links(
    context: Context, draft: Document, content: DocumentContent
) -> list[DocumentBill]:
    await check_records(context, draft, Reservation, content.reservation_ids)
    await check_records(context, draft, Sale, [content.sale_id])
    links = []
    coverage_conditions = [Reservation.id.in_(content.reservation_ids)]
    if content.sale_id:
        links.append(await link_sale(context, draft, content.sale_id))
        coverage_conditions.append(Reservation.sale_id.in_([content.sale_id]))
    for reservation in await context.db_session.scalars(
        context.select_records(Reservation)
        .where(or_(*coverage_conditions))
        .order_by(Reservation.id)
    ):
        links.append(link_reservation(draft, reservation, content.sale_id))
    if links and not content.prices_include_vat:
        raise InvalidFieldError(
            field="pricesIncludeVat", message="must be true with reservationIds or saleId"
        )
    await check_not_invoiced(context, [link.bill_id for link in links])
    return links


async def set_negotiated_prices(
    context: Context, draft: Document, content: DocumentContent, links: list[DocumentBill]
) -> None:
    prices = {price.line_id: price.unit_cents for price in content.negotiated_prices}
    bill_ids = [link.bill_id for link in links if link.reservation_id and not link.sale_id]
    lines = list(
        await context.db_session.scalars(
            context.select_records(Line).where(Line.id.in_(prices), Line.bill_id.in_(bill_ids))
        )
    )
    if len(lines) != len(prices):
        raise InvalidFieldError(
            field="negotiatedPrices", message="must name lines of the document's reservations"
        )
    draft.negotiated_prices = {
        str(line.id): prices[line.id] for line in lines if prices[line.id] != line.unit_cents
    }


async def write_content(context: Context, draft: Document, content: DocumentContent) -> None:
    """Fill a draft that has no lines and no shared bills."""
    await context.get_record(Customer, content.customer_id)
    await check_records(context, draft, TicketType, [line.ticket_type_id for line in content.lines])
    await check_records(context, draft, Product, [line.product_id for line in content.lines])
    for name, value in content.model_dump(include=HEADER_FIELDS).items():
        setattr(draft, name, value)
    links = await build_links(context, draft, content)
    await set_negotiated_prices(context, draft, content, links)
    for link in links:
        link.document_id = draft.id
        context.add_record(link)
    for line in content.lines:
        amount_cents = line.qty * line.unit_cents
        context.add_record(
            DocumentLine(
                **line.model_dump(),
                document_id=draft.id,
                is_shared=False,
                amount_cents=amount_cents,
                total_cents=amount_cents,
                uncredited_cents=0,
            )
        )
    lines = (await build_draft_lines(context, [draft]))[draft.id]
    store_totals(draft, compute_vat_totals(lines))


async def create_draft(
    context: Context, request: DocumentCreate, parent: Document | None = None
) -> Document:
    location = await get_location(context, request.location_id)
    draft = Document(
        **request.model_dump(include=HEADER_FIELDS),
        location_id=location.id,
        type=request.type,
        status=DocumentStatus.DRAFT,
        parent_id=parent.id if parent else None,
        version=1,
        created_at=context.now,
    )
    draft.chain_id = parent.chain_id if parent else draft.id
    store_totals(draft, [])
    await write_content(context, context.add_record(draft), request)
    record_document_event(context, draft, AuditAction.DOCUMENT_CREATED)
    return draft


async def update_draft(context: Context, document_id: UUID, request: DocumentUpdate) -> None:
    draft = await lock_for_edit(context, document_id, request.version)
    check_state(draft, [DocumentStatus.DRAFT])
    await context.db_session.execute(
        delete(DocumentLine).where(DocumentLine.document_id == draft.id)
    )
    # A corrected invoice keeps the bill of the cancelled one, with what was paid on it.
    await context.db_session.execute(
        delete(DocumentBill).where(
            DocumentBill.document_id == draft.id,
            or_(DocumentBill.reservation_id.is_not(None), DocumentBill.sale_id.is_not(None)),
        )
    )
    await write_content(context, draft, request)
    record_document_event(context, draft, AuditAction.DOCUMENT_EDITED)


async def delete_drafts(context: Context, draft_ids: Sequence[UUID]) -> None:
    await delete_all_attachments(context, draft_ids)
    for model in (DocumentLine, DocumentBill):
        await context.db_session.execute(delete(model).where(model.document_id.in_(draft_ids)))
    await context.db_session.execute(delete(Document).where(Document.id.in_(draft_ids)))


async def delete_draft(context: Context, document_id: UUID) -> None:
    draft = await context.get_record(Document, document_id, lock=True)
    check_state(draft, [DocumentStatus.DRAFT])
    record_document_event(context, draft, AuditAction.DOCUMENT_DELETED)
    await delete_drafts(context, [draft.id])
