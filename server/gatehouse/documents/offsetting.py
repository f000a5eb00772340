"""Lets an invoice's payments cover its other bills when one of them no longer needs the money."""

from collections.abc import Sequence

from sqlalchemy import select

from gatehouse.billing.ledger import Ledger
from gatehouse.billing.loading import lock_ledger
from gatehouse.billing.models import Bill
from gatehouse.core.changes import Entity
from gatehouse.documents.balances import IS_CREDITED_IN_FULL, IS_SENT_INVOICE
from gatehouse.documents.lines import list_document_lines
from gatehouse.documents.models import Document, DocumentBill, DocumentLine


def add_invoiced_amounts(ledger: Ledger, invoice_lines: Sequence[DocumentLine]) -> None:
    uncredited_amounts = {line.line_id: line.uncredited_cents for line in invoice_lines}
    for line in ledger.lines:
        ledger.invoiced_cents[line.bill_id] += uncredited_amounts.get(line.id, 0)


async def offset_overpayments(ledger: Ledger) -> None:
    """Move the overpayments of `ledger`, which is locked, to the unpaid bills of their invoices."""
    if not ledger.overpayment_cents:
        return
    context, location_id = ledger.context, ledger.location.id
    invoice_ids = await context.db_session.scalars(
        select(Document.id)
        .join(DocumentBill, DocumentBill.document_id == Document.id)
        .where(DocumentBill.bill_id.in_(ledger.bills), IS_SENT_INVOICE, ~IS_CREDITED_IN_FULL)
        .distinct()
    )
    for invoice_id in invoice_ids.all():
        # These locks come after a slot's, so waiting for one could deadlock.
        bill_ids = await context.db_session.scalars(
            select(Bill.id)
            .join(DocumentBill, DocumentBill.bill_id == Bill.id)
            .where(DocumentBill.document_id == invoice_id)
            .with_for_update(of=Bill, key_share=True, skip_locked=True)
        )
        invoice_ledger = await lock_ledger(context, location_id, bill_ids.all())
        add_invoiced_amounts(invoice_ledger, await list_document_lines(context, invoice_id))
        invoice_ledger.rebalance_allocations()
        for bill_id in invoice_ledger.bills:
            context.publish_change(Entity.BILL, bill_id, location_id)
