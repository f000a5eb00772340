from gatehouse.audit.models import AuditAction
from gatehouse.billing.models import Payment, PaymentMethod
from gatehouse.billing.service import record_payment
from gatehouse.checkout.schemas import PaymentCreate
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.reservations.aggregate import lock_reservation


async def take_payment(context: Context, request: PaymentCreate) -> Payment:
    if request.tendered_cents is not None and request.method is not PaymentMethod.CASH:
        raise InvalidFieldError(field="tenderedCents", message="applies only to method=cash")
    aggregate = await lock_reservation(context, request.target_id)
    payment = record_payment(aggregate.ledger, Payment(**request.model_dump()))
    aggregate.record_event(
        AuditAction.RESERVATION_PAYMENT_TAKEN,
        method=payment.method,
        amount_cents=payment.amount_cents,
    )
    return payment
