from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from gatehouse.billing.errors import AmountExceedsBalanceError, TenderedBelowAmountError
from gatehouse.billing.ledger import Ledger
from gatehouse.billing.models import Allocation, Payment, PaymentStatus
from gatehouse.core.context import Context


def record_payment(ledger: Ledger, payment: Payment) -> Payment:
    """Record money received in person, which can never exceed the balance."""
    if payment.amount_cents > ledger.balance_cents:
        raise AmountExceedsBalanceError(
            amount_cents=payment.amount_cents, balance_cents=max(ledger.balance_cents, 0)
        )
    if payment.change_cents < 0:
        raise TenderedBelowAmountError(
            tendered_cents=payment.tendered_cents, amount_cents=payment.amount_cents
        )
    payment.location_id = ledger.location.id
    payment.status = PaymentStatus.SUCCEEDED
    payment.member_id = ledger.context.actor.member_id
    payment.business_date = ledger.business_date
    payment.created_at = ledger.context.now
    ledger.context.add_record(payment)
    ledger.allocate_payment(payment)
    return payment


async def list_bill_payments(context: Context, bill_id: UUID) -> Sequence[Payment]:
    payments = await context.db_session.scalars(
        context.select_records(Payment)
        .where(Payment.id.in_(select(Allocation.payment_id).where(Allocation.bill_id == bill_id)))
        .order_by(Payment.id)
    )
    return payments.all()
