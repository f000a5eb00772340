"""Reads payments."""

from collections import Counter
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import exists

from gatehouse.billing.ledger import Ledger
from gatehouse.billing.models import Allocation, Payment, PaymentStatus
from gatehouse.billing.schemas import PaymentResponse
from gatehouse.core.context import Context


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
