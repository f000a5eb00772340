"""Credits an invoice at a member's request. `credit_notes` writes the document itself."""

from collections import Counter
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.billing.models import LineKind
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.documents.aggregate import (
    DocumentAggregate,
    check_state,
    load_aggregate,
    lock_for_edit,
)
from gatehouse.documents.credit_notes import issue_credit_note
from gatehouse.documents.errors import (
    CreditExceedsInvoiceError,
    DocumentStatusError,
)
from gatehouse.documents.lines import list_document_lines
from gatehouse.documents.models import (
    Document,
    DocumentLine,
    DocumentStatus,
    DocumentType,
)
from gatehouse.documents.offsetting import offset_overpayments
from gatehouse.documents.schemas import (
    CreditedLine,
    CreditNoteCreate,
)
from gatehouse.inventory.models import MovementKind
from gatehouse.inventory.stock import move_stock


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
