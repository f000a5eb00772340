"""Sending numbers a draft, freezes it, and makes an invoice's lines owed."""

from collections import Counter
from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.billing.amounts import compute_negotiated_total
from gatehouse.billing.models import Line, LineKind
from gatehouse.catalog.models import TicketType
from gatehouse.core.context import Context
from gatehouse.customers.models import Customer
from gatehouse.customers.service import save_customer_email
from gatehouse.documents.aggregate import (
    DocumentAggregate,
    check_not_invoiced,
    check_state,
    load_aggregate,
    lock_for_edit,
)
from gatehouse.documents.errors import DocumentDatePassedError, DocumentEmptyError
from gatehouse.documents.lines import build_draft_lines
from gatehouse.documents.mail import schedule_document_mail
from gatehouse.documents.models import DocumentLine, DocumentSettings, DocumentStatus, DocumentType
from gatehouse.documents.numbering import allocate_number
from gatehouse.documents.parties import build_parties
from gatehouse.documents.schemas import DocumentSend
from gatehouse.documents.settings import get_settings
from gatehouse.documents.totals import compute_vat_totals, store_totals
from gatehouse.inventory.models import MovementKind
from gatehouse.inventory.stock import move_stock
from gatehouse.reservations.models import ReservationStatus
from gatehouse.sales.models import Sale


def apply_negotiated_prices(aggregate: DocumentAggregate) -> None:
    prices = aggregate.document.negotiated_prices
    for reservation_aggregate in aggregate.reservations:
        reservation = reservation_aggregate.reservation
        lines = [line for line in reservation_aggregate.lines if str(line.id) in prices]
        if lines and reservation.status is not ReservationStatus.CANCELLED:
            for line in lines:
                unit_cents = prices[str(line.id)]
                total_cents = compute_negotiated_total(line, unit_cents)
                aggregate.ledger.set_line_price(line, unit_cents)
                line.has_negotiated_price, line.price_tiers = True, None
                if line.total_cents != total_cents:
                    aggregate.ledger.set_line_total(line, total_cents)
            reservation.version += 1
            reservation_aggregate.record_event(
                AuditAction.RESERVATION_PRICE_NEGOTIATED,
                total_cents=reservation_aggregate.bill.total_cents,
            )
    aggregate.document.negotiated_prices = {}


async def add_billing_line(aggregate: DocumentAggregate, free_line: DocumentLine) -> None:
    label = free_line.label
    if free_line.ticket_type_id:
        # Receipts and reports put the activity's name before a ticket line's label.
        label = (await aggregate.context.get_record(TicketType, free_line.ticket_type_id)).label
    line = Line(
        kind=LineKind.GOODS if free_line.product_id else LineKind.SERVICE,
        ticket_type_id=free_line.ticket_type_id,
        product_id=free_line.product_id,
        label=label,
        qty=free_line.qty,
        unit_cents=free_line.total_cents // free_line.qty,
        vat_rate=free_line.vat_rate,
    )
    aggregate.ledger.add_line(aggregate.get_or_add_own_bill(), line)
    aggregate.ledger.set_line_total(line, free_line.total_cents)
    free_line.line_id = line.id


def count_products(lines: Sequence[DocumentLine]) -> Counter[UUID]:
    """A shared line's stock moved with its sale."""
    quantities: Counter[UUID] = Counter()
    for line in lines:
        if line.product_id and not line.is_shared:
            quantities[line.product_id] += line.qty
    return quantities


async def post_invoice_lines(aggregate: DocumentAggregate, lines: Sequence[DocumentLine]) -> None:
    for line in lines:
        if not line.is_shared:
            await add_billing_line(aggregate, line)
        line.uncredited_cents = line.total_cents
    aggregate.confirm_pending_reservations()
    if quantities := count_products(lines):
        movements = {product_id: -qty for product_id, qty in quantities.items()}
        await move_stock(aggregate.context, MovementKind.SALE, movements)


async def find_service_date(aggregate: DocumentAggregate) -> date | None:
    dates = [reservation.slot.business_date for reservation in aggregate.reservations]
    for sale_id in {link.sale_id for link in aggregate.links if link.sale_id}:
        dates.append((await aggregate.context.get_record(Sale, sale_id)).business_date)
    return min(dates, default=None)


async def set_dates(aggregate: DocumentAggregate, settings: DocumentSettings) -> None:
    document = aggregate.document
    today = document.issue_date = aggregate.ledger.business_date
    document.service_date = document.service_date or await find_service_date(aggregate)
    if document.type is DocumentType.INVOICE:
        term_days = settings.payment_term_days if aggregate.ledger.balance_cents > 0 else 0
        document.service_date = document.service_date or today
        document.valid_until = None
        deadline = document.due_date = document.due_date or today + timedelta(term_days)
    else:
        default_date = today + timedelta(settings.quote_validity_days)
        if document.service_date and document.service_date >= today:
            default_date = min(default_date, document.service_date)
        document.due_date = None
        deadline = document.valid_until = document.valid_until or default_date
    if deadline < today:
        field = "dueDate" if document.due_date else "validUntil"
        raise DocumentDatePassedError(field=field, date=deadline, issue_date=today)


async def send_document(context: Context, document_id: UUID, request: DocumentSend) -> None:
    document = await lock_for_edit(context, document_id, request.version)
    check_state(document, [DocumentStatus.DRAFT])
    customer = await context.get_record(Customer, document.customer_id)
    if request.email:
        await save_customer_email(context, customer.id, request.email)
    aggregate = await load_aggregate(context, document, lock=True)
    await check_not_invoiced(context, aggregate.ledger.bills.keys())

    apply_negotiated_prices(aggregate)
    lines = (await build_draft_lines(context, [document]))[document.id]
    if not lines:
        raise DocumentEmptyError(document_id=document.id)
    for line in lines:
        context.add_record(line)
    if document.type is DocumentType.INVOICE:
        await post_invoice_lines(aggregate, lines)
    aggregate.ledger.rebalance_allocations()
    store_totals(document, compute_vat_totals(lines))

    await set_dates(aggregate, await get_settings(context))
    parties = await build_parties(context, document)
    document.language = parties.language
    document.seller = parties.seller.model_dump(mode="json")
    document.buyer = parties.buyer.model_dump(mode="json")
    document.number = await allocate_number(context, document.type, aggregate.ledger.business_date)
    document.status = DocumentStatus.SENT
    aggregate.record_event(AuditAction.DOCUMENT_ISSUED, number=document.number)
    if request.by_email and customer.email:
        schedule_document_mail(context, document)
