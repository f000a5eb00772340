"""Issues credit notes. The caller holds the locks of the credited lines' bills."""

from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select

from gatehouse.audit.models import AuditAction
from gatehouse.billing.ledger import Ledger
from gatehouse.core.money import split_amount
from gatehouse.documents.events import record_document_event
from gatehouse.documents.lines import list_document_lines
from gatehouse.documents.models import Document, DocumentLine, DocumentStatus, DocumentType
from gatehouse.documents.numbering import allocate_number
from gatehouse.documents.totals import (
    DocumentVatTotal,
    compute_vat_totals,
    store_totals,
    sum_by_rate,
)


def build_credit_line(invoice_line: DocumentLine, total_cents: int) -> DocumentLine:
    return DocumentLine(
        line_id=invoice_line.line_id,
        is_shared=invoice_line.is_shared,
        label=invoice_line.label,
        reservation_ref=invoice_line.reservation_ref,
        service_date=invoice_line.service_date,
        unit_cents=invoice_line.unit_cents,
        amount_cents=total_cents,
        vat_rate=invoice_line.vat_rate,
        total_cents=total_cents,
        uncredited_cents=0,
    )


def deduct_vat(lines: list[DocumentLine], vat_totals: list[DocumentVatTotal]) -> None:
    for total in vat_totals:
        rate_lines = [line for line in lines if line.vat_rate == total.vat_rate]
        shares = split_amount(total.vat_cents, [line.total_cents for line in rate_lines])
        for line, share_cents in zip(rate_lines, shares, strict=True):
            line.amount_cents -= share_cents


def derive_quantity(line: DocumentLine) -> None:
    """Show a whole number of units at the invoiced price, and any other amount as one unit."""
    if line.amount_cents > 0 and line.unit_cents > 0 and line.amount_cents % line.unit_cents == 0:
        line.qty = line.amount_cents // line.unit_cents
    else:
        line.qty, line.unit_cents = 1, line.amount_cents


async def issue_credit_note(
    ledger: Ledger, invoice: Document, amounts: Mapping[UUID, int], note: str = ""
) -> Document:
    """Credit `amounts`, VAT included, by id of invoice line. It changes no billing line."""
    context = ledger.context
    number = await allocate_number(context, DocumentType.CREDIT_NOTE, ledger.business_date)
    # Read under the counter's lock, which orders the credit notes of an invoice's several bills.
    invoice_lines = await list_document_lines(context, invoice.id)
    lines = []
    for invoice_line in invoice_lines:
        if amount_cents := amounts.get(invoice_line.id):
            invoice_line.uncredited_cents -= amount_cents
            lines.append(build_credit_line(invoice_line, amount_cents))
    vat_totals = compute_vat_totals(
        lines, sum_by_rate((line.vat_rate, line.uncredited_cents) for line in invoice_lines)
    )
    if not invoice.prices_include_vat:
        deduct_vat(lines, vat_totals)

    credit_note = Document(
        location_id=invoice.location_id,
        type=DocumentType.CREDIT_NOTE,
        status=DocumentStatus.SENT,
        number=number,
        customer_id=invoice.customer_id,
        parent_id=invoice.id,
        chain_id=invoice.chain_id,
        prices_include_vat=invoice.prices_include_vat,
        issue_date=ledger.business_date,
        service_date=invoice.service_date,
        customer_reference=invoice.customer_reference,
        note=note,
        language=invoice.language,
        seller=invoice.seller,
        buyer=invoice.buyer,
        version=1,
        created_at=context.now,
    )
    store_totals(credit_note, vat_totals)
    context.add_record(credit_note)
    for line in lines:
        line.document_id = credit_note.id
        derive_quantity(line)
        context.add_record(line)
    record_document_event(context, credit_note, AuditAction.DOCUMENT_ISSUED, number=number)
    record_document_event(
        context,
        invoice,
        AuditAction.DOCUMENT_CREDITED,
        number=number,
        amount_cents=credit_note.total_cents,
    )
    return credit_note


async def credit_reduced_lines(ledger: Ledger) -> None:
    """Credit what the ledger's lines no longer owe of what was invoiced for them.

    Every use case that can lower a line's total calls it once, after its last such change.
    """
    totals = {line.id: line.total_cents for line in ledger.lines}
    rows = await ledger.context.db_session.execute(
        select(DocumentLine.document_id, DocumentLine.id, DocumentLine.line_id)
        .add_columns(DocumentLine.uncredited_cents)
        .where(DocumentLine.line_id.in_(totals), DocumentLine.uncredited_cents > 0)
        .order_by(DocumentLine.document_id)
    )
    amounts_by_invoice: defaultdict[UUID, dict[UUID, int]] = defaultdict(dict)
    for invoice_id, invoice_line_id, line_id, uncredited_cents in rows:
        if uncredited_cents > totals[line_id]:
            amounts_by_invoice[invoice_id][invoice_line_id] = uncredited_cents - totals[line_id]
    for invoice_id, amounts in amounts_by_invoice.items():
        invoice = await ledger.context.get_record(Document, invoice_id)
        await issue_credit_note(ledger, invoice, amounts)
