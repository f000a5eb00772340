"""What happens to a sent document: the buyer's answer, conversion, and credit notes."""

from collections import Counter
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.billing.models import LineKind
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.core.permissions import Permission
from gatehouse.documents.aggregate import (
    DocumentAggregate,
    check_state,
    get_effective_status,
    list_links,
    load_aggregate,
    lock_for_edit,
)
from gatehouse.documents.credit_notes import (
    credit_reduced_lines,
    issue_credit_note,
    list_document_lines,
)
from gatehouse.documents.drafting import create_draft
from gatehouse.documents.errors import (
    CreditExceedsInvoiceError,
    DocumentConvertedError,
    DocumentStatusError,
)
from gatehouse.documents.events import record_document_event
from gatehouse.documents.models import (
    Document,
    DocumentBill,
    DocumentLine,
    DocumentStatus,
    DocumentType,
)
from gatehouse.documents.offsetting import offset_overpayments
from gatehouse.documents.schemas import (
    CreditedLine,
    CreditNoteCreate,
    DocumentConvert,
    DocumentCreate,
    DocumentRefuse,
    FreeLine,
)
from gatehouse.inventory.models import MovementKind
from gatehouse.inventory.stock import move_stock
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


def validate_credited_lines(
    lines_by_id: dict[UUID, DocumentLine], credited_lines: list[CreditedLine]
) -> dict[UUID, int]:
    amounts = {line.id: line.amount_cents for line in credited_lines}
    if len(amounts) != len(credited_lines) or not amounts.keys() <= lines_by_id.keys():
        raise InvalidFieldError(field="lines", message="must name distinct lines of the invoice")
    for line_id, amount_cents in amounts.items():
        uncredited_cents = lines_by_id[line_id].uncredited_cents
        if amount_cents > uncredited_cents:
            raise CreditExceedsInvoiceError(
                amount_cents=amount_cents, uncredited_cents=uncredited_cents
            )
    return amounts


def lower_billing_lines(aggregate: DocumentAggregate, amounts: dict[UUID | None, int]) -> None:
    """`amounts` is keyed by billing line id."""
    ledger = aggregate.ledger
    for line in ledger.lines:
        if line.id in amounts:
            if line.kind is LineKind.GIFT_CARD:
                # Only a refund takes the card's balance back.
                raise InvalidFieldError(field="lines", message="must not name a gift card line")
            ledger.set_line_total(line, line.total_cents - amounts[line.id])
    ledger.rebalance_allocations()
    for covered in aggregate.reservations:
        if amount_cents := sum(amounts.get(line.id, 0) for line in covered.lines):
            covered.record_event(AuditAction.RESERVATION_CREDITED, amount_cents=amount_cents)


def count_remaining_products(
    aggregate: DocumentAggregate, invoice_lines: list[DocumentLine]
) -> Counter[UUID]:
    """Leaves out refunded units, whose refund decided whether they returned to stock."""
    line_ids = {invoice_line.line_id for invoice_line in invoice_lines}
    quantities: Counter[UUID] = Counter()
    for line in aggregate.ledger.lines:
        if line.id in line_ids and line.product_id and line.qty:
            quantities[line.product_id] += line.qty
    return quantities


async def credit_invoice(
    context: Context, document_id: UUID, request: CreditNoteCreate
) -> Document:
    invoice = await lock_for_edit(context, document_id, request.version)
    check_state(invoice, [DocumentStatus.SENT], [DocumentType.INVOICE])
    aggregate = await load_aggregate(context, invoice, lock=True)
    lines = {line.id: line for line in await list_document_lines(context, invoice.id)}
    open_lines = [line for line in lines.values() if line.uncredited_cents > 0]
    if not open_lines:
        raise DocumentStatusError(type=invoice.type, status=DocumentStatus.CANCELLED)

    if request.lines:
        amounts = validate_credited_lines(lines, request.lines)
        lowered_lines = [lines[line_id] for line_id in amounts]
    else:
        amounts = {line.id: line.uncredited_cents for line in open_lines}
        lowered_lines = [line for line in open_lines if not line.is_shared]
    lower_billing_lines(aggregate, {line.line_id: amounts[line.id] for line in lowered_lines})
    if not request.lines and (quantities := count_remaining_products(aggregate, lowered_lines)):
        await move_stock(context, MovementKind.RETURN, quantities)
    credit_note = await issue_credit_note(aggregate.ledger, invoice, amounts, request.note)
    await offset_overpayments(aggregate.ledger)
    return credit_note
