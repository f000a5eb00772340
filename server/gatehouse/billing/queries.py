"""Reads lines and payments."""

from collections import Counter
from collections.abc import Collection, Iterable, Mapping
from uuid import UUID

from sqlalchemy import any_, bindparam, exists, select

from gatehouse.billing.ledger import Ledger
from gatehouse.billing.models import Allocation, Line, Payment, PaymentStatus
from gatehouse.billing.schemas import PaymentResponse, ReceiptLine
from gatehouse.catalog.models import Activity, TicketType
from gatehouse.core.context import Context

SELECT_ACTIVITY_NAMES = (
    select(TicketType.id, Activity.name)
    .join(Activity, Activity.id == TicketType.activity_id)
    .where(TicketType.id == any_(bindparam("ticket_type_ids")))
)


async def get_full_labels(context: Context, lines: Collection[Line]) -> dict[UUID, str]:
    """Return the labels by line id. A ticket line is prefixed with its activity."""
    prefixes: dict[UUID | None, str] = {}
    if ticket_type_ids := {line.ticket_type_id for line in lines if line.ticket_type_id}:
        rows = await context.db_session.execute(
            SELECT_ACTIVITY_NAMES, {"ticket_type_ids": list(ticket_type_ids)}
        )
        prefixes = {ticket_type_id: f"{name} – " for ticket_type_id, name in rows}
    return {line.id: prefixes.get(line.ticket_type_id, "") + line.label for line in lines}


def build_receipt_lines(lines: Iterable[Line], labels: Mapping[UUID, str]) -> list[ReceiptLine]:
    return [
        ReceiptLine.from_record(line, label=labels[line.id])
        for line in lines
        if line.qty or line.total_cents
    ]


def describe_payments(payments: Collection[Payment]) -> list[PaymentResponse]:
    """`payments` must include their own refunds and reversals, from which "refunded" is derived."""
    refunded_amounts: Counter[UUID | None] = Counter()
    for payment in payments:
        refunded_amounts[payment.original_payment_id] -= payment.amount_cents
    return [
        PaymentResponse.from_record(payment, refunded_cents=refunded_amounts[payment.id])
        for payment in payments
    ]


def describe_ledger_payments(ledger: Ledger) -> list[PaymentResponse]:
    """Leaves out the payments of a wider target that went entirely to other bills."""
    allocated_ids = {row.payment_id for row in ledger.allocations if row.bill_id in ledger.bills}
    return describe_payments(
        [
            payment
            for payment in ledger.payments.values()
            if payment.id in allocated_ids or payment.status is not PaymentStatus.SUCCEEDED
        ]
    )


async def list_bill_payments(context: Context, bill_id: UUID) -> list[PaymentResponse]:
    """List the payments that are on the bill, or pending for it."""
    is_allocated = exists().where(
        Allocation.payment_id == Payment.id, Allocation.bill_id == bill_id
    )
    payments = await context.db_session.scalars(
        context.select_records(Payment)
        .where(Payment.bill_ids.contains([bill_id]))
        .where(is_allocated | (Payment.status == PaymentStatus.PENDING))
        .order_by(Payment.id)
    )
    return describe_payments(payments.all())
