"""What happens to a sent document: the buyer's answer, withdrawal and conversion."""

from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.documents.aggregate import (
    check_state,
    get_effective_status,
    list_links,
    load_aggregate,
    lock_for_edit,
)
from gatehouse.documents.credit_notes import credit_reduced_lines
from gatehouse.documents.drafting import create_draft
from gatehouse.documents.errors import (
    DocumentConvertedError,
    DocumentStatusError,
)
from gatehouse.documents.events import record_document_event
from gatehouse.documents.lines import list_document_lines
from gatehouse.documents.models import (
    Document,
    DocumentBill,
    DocumentStatus,
    DocumentType,
)
from gatehouse.documents.offsetting import offset_overpayments
from gatehouse.documents.schemas import (
    DocumentConvert,
    DocumentCreate,
    DocumentRefuse,
    FreeLine,
)
from gatehouse.reservations.editing import cancel_reservation
from gatehouse.reservations.models import ReservationStatus
from gatehouse.reservations.schemas import ReservationCancel

OFFER_TYPES = (DocumentType.QUOTE, DocumentType.PURCHASE_ORDER)
OPEN_STATUSES = (DocumentStatus.SENT, DocumentStatus.ACCEPTED)
CLOSED_STATUSES = (DocumentStatus.REFUSED, DocumentStatus.CANCELLED)
UNVISITED_STATUSES = (ReservationStatus.PENDING, ReservationStatus.CONFIRMED)
# (type, effective status, new type). A cancelled invoice is corrected by a new one.
CONVERSIONS = {
    (DocumentType.QUOTE, DocumentStatus.SENT, DocumentType.PURCHASE_ORDER),
    (DocumentType.QUOTE, DocumentStatus.ACCEPTED, DocumentType.PURCHASE_ORDER),
    (DocumentType.QUOTE, DocumentStatus.SENT, DocumentType.INVOICE),
    (DocumentType.QUOTE, DocumentStatus.ACCEPTED, DocumentType.INVOICE),
    (DocumentType.PURCHASE_ORDER, DocumentStatus.SENT, DocumentType.INVOICE),
    (DocumentType.PURCHASE_ORDER, DocumentStatus.ACCEPTED, DocumentType.INVOICE),
    (DocumentType.INVOICE, DocumentStatus.CANCELLED, DocumentType.INVOICE),
}


async def check_not_converted(context: Context, document: Document) -> None:
    child = await context.db_session.scalar(
        context.select_records(Document).where(
            Document.parent_id == document.id,
            Document.type != DocumentType.CREDIT_NOTE,
            Document.status.not_in(CLOSED_STATUSES),
        )
    )
    if child:
        raise DocumentConvertedError(child_id=child.id)


async def apply_acceptance(context: Context, document: Document) -> None:
    aggregate = await load_aggregate(context, document, lock=True)
    aggregate.confirm_pending_reservations()
    document.status = DocumentStatus.ACCEPTED
    aggregate.record_event(AuditAction.DOCUMENT_ACCEPTED)


async def accept_document(context: Context, document_id: UUID, version: int) -> None:
    document = await lock_for_edit(context, document_id, version)
    check_state(document, [DocumentStatus.SENT], OFFER_TYPES)
    await apply_acceptance(context, document)


async def cancel_covered_reservations(context: Context, document: Document) -> None:
    context.actor.check_permission(Permission.RESERVATION_CANCEL)
    aggregate = await load_aggregate(context, document, lock=True)
    reservations = [covered.reservation for covered in aggregate.reservations]
    # Slots are locked by ascending id.
    for reservation in sorted(reservations, key=lambda reservation: reservation.slot_id):
        if reservation.status in UNVISITED_STATUSES:
            request = ReservationCancel(version=reservation.version)
            await cancel_reservation(context, reservation.id, request)
    await credit_reduced_lines(aggregate.ledger)
    await offset_overpayments(aggregate.ledger)


async def refuse_document(context: Context, document_id: UUID, request: DocumentRefuse) -> None:
    document = await lock_for_edit(context, document_id, request.version)
    check_state(document, OPEN_STATUSES, OFFER_TYPES)
    await check_not_converted(context, document)
    document.status = DocumentStatus.REFUSED
    record_document_event(context, document, AuditAction.DOCUMENT_REFUSED)
    if request.cancel_reservations:
        await cancel_covered_reservations(context, document)


async def withdraw_document(context: Context, document_id: UUID, version: int) -> None:
    document = await lock_for_edit(context, document_id, version)
    check_state(document, OPEN_STATUSES, OFFER_TYPES)
    await check_not_converted(context, document)
    document.status = DocumentStatus.CANCELLED
    record_document_event(context, document, AuditAction.DOCUMENT_WITHDRAWN)


async def convert_document(
    context: Context, document_id: UUID, request: DocumentConvert
) -> Document:
    """Return the new draft. Converting an unanswered quote or order accepts it."""
    parent = await lock_for_edit(context, document_id, request.version)
    status = await get_effective_status(context, parent)
    if (parent.type, status, request.type) not in CONVERSIONS:
        raise DocumentStatusError(type=parent.type, status=status)
    await check_not_converted(context, parent)
    if status is DocumentStatus.SENT:
        await apply_acceptance(context, parent)
    links = await list_links(context, parent.id)
    content = DocumentCreate(
        type=request.type,
        location_id=parent.location_id,
        customer_id=parent.customer_id,
        lines=[
            FreeLine.model_validate(line, from_attributes=True)
            for line in await list_document_lines(context, parent.id)
            if not line.is_shared
        ],
        reservation_ids=[link.reservation_id for link in links if link.reservation_id],
        sale_id=next((link.sale_id for link in links if link.sale_id), None),
        prices_include_vat=parent.prices_include_vat,
        # A reservation may have moved since, so its date is read again.
        service_date=None if any(link.is_shared for link in links) else parent.service_date,
        customer_reference=parent.customer_reference,
        note=parent.note,
    )
    draft = await create_draft(context, content, parent)
    # What was paid on a cancelled invoice's free lines then pays the corrected invoice.
    for link in links:
        if not link.is_shared:
            context.add_record(DocumentBill(document_id=draft.id, bill_id=link.bill_id))
    return draft
