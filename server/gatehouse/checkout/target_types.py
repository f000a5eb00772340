"""The table of payment targets, and the one read of a target's state."""

from uuid import UUID

from gatehouse.billing.amounts import compute_vat_totals
from gatehouse.billing.models import LineKind, PaymentKind, PaymentMethod, PaymentTargetType
from gatehouse.billing.queries import describe_ledger_payments, get_full_labels
from gatehouse.billing.tenders import compute_payable_amount
from gatehouse.checkout.invoice_target import InvoiceTarget
from gatehouse.checkout.schemas import PaymentTargetResponse, TargetLine
from gatehouse.checkout.targets import PaymentTarget, ReservationTarget, SaleTarget
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.customers.models import Customer

TARGET_TYPES: dict[PaymentTargetType, type[PaymentTarget]] = {
    PaymentTargetType.SALE: SaleTarget,
    PaymentTargetType.RESERVATION: ReservationTarget,
    PaymentTargetType.INVOICE: InvoiceTarget,
}


async def load_target(
    context: Context, target_type: PaymentTargetType, target_id: UUID, *, lock: bool
) -> PaymentTarget:
    return await TARGET_TYPES[target_type].load(context, target_id, lock=lock)


async def lock_target(
    context: Context, target_type: PaymentTargetType, target_id: UUID
) -> PaymentTarget:
    return await load_target(context, target_type, target_id, lock=True)


async def get_target_detail(
    context: Context, target_type: PaymentTargetType, target_id: UUID
) -> PaymentTargetResponse:
    target = await load_target(context, target_type, target_id, lock=False)
    ledger, balance_cents = target.ledger, target.balance_cents
    payments = describe_ledger_payments(ledger)
    # A replacement for a corrected tender has a reason, and is on the correction's receipt.
    receipt_ids = [
        row.receipt_id
        for row in payments
        if row.kind is PaymentKind.PAYMENT and row.receipt_id and row.reason is None
    ]
    labels = await get_full_labels(context, ledger.lines)
    customer = None
    if target.customer_id and context.actor.has_permission(Permission.CUSTOMER_VIEW):
        customer = await context.get_record(Customer, target.customer_id)
    return PaymentTargetResponse(
        target_type=target_type,
        target_id=target.id,
        location_id=ledger.location.id,
        is_payable=target.get_payment_refusal() is None,
        is_paid=target.is_paid,
        total_cents=target.total_cents,
        paid_cents=target.total_cents - balance_cents,
        balance_cents=balance_cents,
        pending_cents=ledger.pending_cents,
        payable_cents=compute_payable_amount(ledger, PaymentMethod.CASH, balance_cents),
        voucher_payable_cents=compute_payable_amount(ledger, PaymentMethod.VOUCHER, balance_cents),
        gift_card_payable_cents=compute_payable_amount(
            ledger, PaymentMethod.GIFT_CARD, balance_cents
        ),
        overpayment_cents=ledger.overpayment_cents,
        refundable_cents=0 if target.get_refund_refusal() else target.refundable_cents,
        lines=[
            TargetLine.from_record(
                line, label=labels[line.id], refundable_qty=target.get_refundable_qty(line)
            )
            for line in ledger.lines
        ],
        vat=compute_vat_totals(
            (line.vat_rate, line.total_cents)
            for line in ledger.lines
            if line.kind is not LineKind.GIFT_CARD
        ),
        payments=payments,
        receipt_id=receipt_ids[-1] if receipt_ids else target.receipt_id,
        customer=customer,
        reservation_ids=[aggregate.reservation.id for aggregate in target.reservations],
    )
