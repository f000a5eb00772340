"""Takes, resolves and corrects payments."""

from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.billing.errors import PaymentStatusError
from gatehouse.billing.models import (
    READER_METHODS,
    REMOTE_METHODS,
    Payment,
    PaymentKind,
    PaymentMethod,
    PaymentStatus,
    ReceiptKind,
)
from gatehouse.billing.refunds import replace_payment
from gatehouse.billing.tenders import add_tender, check_gift_card_code, settle_payment
from gatehouse.checkout.schemas import PaymentCorrect, PaymentCreate, PaymentResolve
from gatehouse.checkout.target_types import lock_target
from gatehouse.checkout.targets import PaymentTarget
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.tills.cash_sessions import lock_open_cash_session, lock_payment_cash_session


async def take_payment(context: Context, request: PaymentCreate) -> Payment:
    target = await lock_target(context, request.target_type, request.target_id)
    if refusal := target.get_payment_refusal():
        raise refusal
    cash_session = None
    if request.method not in REMOTE_METHODS:
        till_id = request.till_id or await target.find_default_till_id()
        cash_session = await lock_payment_cash_session(context, target.ledger.location.id, till_id)
    batch = target.create_batch(cash_session)
    payment = await add_tender(batch, request, target.balance_cents)
    await target.settle(payment)
    await batch.close()
    return payment


async def lock_payment(context: Context, payment_id: UUID) -> tuple[PaymentTarget, Payment]:
    """A payment changes only while its target is locked; locking it reloads the payment."""
    payment = await context.get_record(Payment, payment_id)
    return await lock_target(context, payment.target_type, payment.target_id), payment


async def resolve_payment(context: Context, payment_id: UUID, request: PaymentResolve) -> Payment:
    target, payment = await lock_payment(context, payment_id)
    status = PaymentStatus(request.status)
    if payment.method not in READER_METHODS:
        raise PaymentStatusError(payment_id=payment.id)
    if payment.status is status:
        return payment
    if payment.status is not PaymentStatus.PENDING:
        raise PaymentStatusError(payment_id=payment.id)
    # A cash session cannot be closed while one of its payments is pending.
    batch = target.create_batch(
        await lock_open_cash_session(context, payment.till_id) if payment.till_id else None
    )
    settle_payment(batch, payment, status, request.external_ref)
    await target.settle(payment)
    await batch.close()
    return payment


async def correct_payment(context: Context, payment_id: UUID, request: PaymentCorrect) -> Payment:
    """Tickets, stock and what the lines have received stay as they are."""
    method = PaymentMethod(request.method)
    check_gift_card_code(method, request.gift_card_code)
    target, payment = await lock_payment(context, payment_id)
    is_staff_entry = payment.method not in (PaymentMethod.LINK, PaymentMethod.PREPAID)
    if payment.kind is not PaymentKind.PAYMENT or not is_staff_entry:
        raise PaymentStatusError(payment_id=payment.id)
    if method is payment.method and method is not PaymentMethod.GIFT_CARD:
        raise InvalidFieldError(field="method", message="must differ from the payment's method")
    cash_session = await lock_payment_cash_session(context, payment.location_id, request.till_id)
    batch = target.create_reversal_batch(cash_session, ReceiptKind.CORRECTION)
    replacement = await replace_payment(
        batch,
        payment,
        method,
        reason=request.reason,
        gift_card_code=request.gift_card_code,
        external_ref=request.external_ref,
    )
    record_audit_entry(
        context,
        AuditAction.PAYMENT_CORRECTED,
        target.id,
        payment.location_id,
        previous_method=payment.method,
        method=method,
        amount_cents=replacement.amount_cents,
    )
    await batch.close()
    return replacement
