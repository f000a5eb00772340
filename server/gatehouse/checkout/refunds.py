"""Refunds lines or an amount, and reverses the tickets, capacity, stock and gift cards."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.billing.amounts import compute_units_amount
from gatehouse.billing.errors import GiftCardSpentError, RefundExceedsQuantityError
from gatehouse.billing.models import REMOTE_METHODS, PaymentMethod, ReceiptKind
from gatehouse.billing.queries import describe_payments
from gatehouse.billing.refunds import (
    LineReduction,
    RefundPlan,
    apply_refund,
    get_refund_method,
    group_by_payment,
    plan_amount_refund,
    plan_line_refund,
)
from gatehouse.billing.tenders import check_no_pending_payment
from gatehouse.checkout.adjustments import complete_adjustment
from gatehouse.checkout.schemas import (
    RefundCreate,
    RefundLineInput,
    RefundPreview,
    RefundPreviewRequest,
    RefundResponse,
    RefundTender,
)
from gatehouse.checkout.target_types import load_target, lock_target
from gatehouse.checkout.targets import PaymentTarget, SaleTarget
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.gift_cards.models import GiftCard, GiftCardEntryKind
from gatehouse.gift_cards.service import append_gift_card_entry, lock_gift_cards
from gatehouse.inventory.models import MovementKind
from gatehouse.inventory.stock import move_stock
from gatehouse.reservations.booking import reserve_capacity
from gatehouse.reservations.models import ReservationStatus
from gatehouse.tickets.service import void_line_tickets
from gatehouse.tills.cash_sessions import lock_payment_cash_session


@dataclass(frozen=True)
class Refund:
    target: PaymentTarget
    plan: RefundPlan
    method: PaymentMethod | None
    # The gift cards that the target sold, by line id.
    sold_gift_cards: dict[UUID | None, GiftCard]

    @property
    def tenders(self) -> list[RefundTender]:
        return [
            RefundTender(
                original_method=original.method,
                method=get_refund_method(original, self.method),
                amount_cents=sum(share.amount_cents for share in shares),
            )
            for original, shares in group_by_payment(self.plan.shares).items()
        ]


def build_reductions(
    target: PaymentTarget,
    inputs: Sequence[RefundLineInput],
    sold_gift_cards: dict[UUID | None, GiftCard],
) -> list[LineReduction]:
    quantities: Counter[UUID] = Counter()
    for row in inputs:
        quantities[row.line_id] += row.qty
    lines = {line.id: line for line in target.ledger.lines}
    reductions = []
    for line_id, qty in quantities.items():
        if (line := lines.get(line_id)) is None:
            raise InvalidFieldError(field="lines", message=f"lineId={line_id} is not of the target")
        refundable_qty = target.get_refundable_qty(line)
        if qty > refundable_qty:
            raise RefundExceedsQuantityError(
                qty=qty, refundable_qty=refundable_qty, line_id=line_id
            )
        amount_cents = compute_units_amount(line, qty)
        if gift_card := sold_gift_cards.get(line_id):
            if gift_card.balance_cents == 0:
                raise GiftCardSpentError(line_id=line_id)
            amount_cents = min(amount_cents, gift_card.balance_cents)
        reductions.append(LineReduction(line, qty, amount_cents))
    return reductions


def plan_refund(
    target: PaymentTarget, request: RefundPreviewRequest, gift_cards: Sequence[GiftCard]
) -> Refund:
    if refusal := target.get_refund_refusal():
        raise refusal
    check_no_pending_payment(target.ledger)
    sold_gift_cards = {gift_card.line_id: gift_card for gift_card in gift_cards}
    plan = (
        plan_amount_refund(target.ledger, request.amount_cents, target.refundable_cents)
        if request.amount_cents
        else plan_line_refund(
            target.ledger, build_reductions(target, request.lines, sold_gift_cards)
        )
    )
    method = PaymentMethod(request.method) if request.method else None
    return Refund(target, plan, method, sold_gift_cards)


async def preview_refund(context: Context, request: RefundPreviewRequest) -> RefundPreview:
    target = await load_target(context, request.target_type, request.target_id, lock=False)
    gift_cards = await context.db_session.scalars(
        context.select_records(GiftCard).where(
            GiftCard.line_id.in_([row.line_id for row in request.lines])
        )
    )
    refund = plan_refund(target, request, gift_cards.all())
    return RefundPreview(amount_cents=refund.plan.amount_cents, tenders=refund.tenders)


async def reverse_fulfillment(context: Context, refund: Refund, *, restock: bool) -> None:
    target = refund.target
    stock_changes: Counter[UUID] = Counter()
    for reduction in refund.plan.reductions:
        line = reduction.line
        if gift_card := refund.sold_gift_cards.get(line.id):
            kind = GiftCardEntryKind.WITHDRAWAL
            append_gift_card_entry(
                context, target.ledger.location, gift_card, kind, -reduction.amount_cents
            )
        elif line.ticket_type_id and reduction.qty:
            await void_line_tickets(context, line.id, reduction.qty)
        elif line.product_id and reduction.qty and restock:
            stock_changes[line.product_id] += reduction.qty
    if stock_changes:
        sale_id = target.id if isinstance(target, SaleTarget) else None
        await move_stock(context, MovementKind.RETURN, stock_changes, sale_id=sale_id)


async def update_reservations(refund: Refund) -> None:
    """Free the refunded units' capacity. A reservation with none left is cancelled."""
    plan = refund.plan
    for aggregate in sorted(refund.target.reservations, key=lambda aggregate: aggregate.slot.id):
        reservation, bill_id = aggregate.reservation, aggregate.bill.id
        amount_cents = sum(row.amount_cents for row in plan.shares if row.bill_id == bill_id)
        count = sum(row.qty for row in plan.reductions if row.line.bill_id == bill_id)
        if amount_cents or count:
            aggregate.record_event(
                AuditAction.RESERVATION_REFUNDED, amount_cents=amount_cents, count=count
            )
        if count:
            reservation.version += 1
            reservation.participant_count -= count
            if reservation.participant_count == 0:
                reservation.status = ReservationStatus.CANCELLED
                reservation.hold_expires_at = None
            await reserve_capacity(aggregate, -count)


async def create_refund(context: Context, request: RefundCreate) -> RefundResponse:
    if request.method and not request.reason:
        raise InvalidFieldError(field="reason", message="is required with method")
    target = await lock_target(context, request.target_type, request.target_id)
    ledger = target.ledger
    debited_card_ids = [row.gift_card_id for row in ledger.payments.values() if row.gift_card_id]
    gift_cards = await lock_gift_cards(
        context,
        GiftCard.id.in_(debited_card_ids)
        | GiftCard.line_id.in_([row.line_id for row in request.lines]),
    )
    refund = plan_refund(target, request, gift_cards)
    cash_session = None
    if any(tender.method not in REMOTE_METHODS for tender in refund.tenders):
        cash_session = await lock_payment_cash_session(context, ledger.location.id, request.till_id)

    batch = target.create_reversal_batch(cash_session, ReceiptKind.REFUND)
    payments = await apply_refund(batch, refund.plan, request.reason, refund.method)
    await reverse_fulfillment(context, refund, restock=request.restock)
    await update_reservations(refund)
    if isinstance(target, SaleTarget):
        record_audit_entry(
            context,
            AuditAction.SALE_REFUNDED,
            target.id,
            ledger.location.id,
            amount_cents=refund.plan.amount_cents,
        )
    await complete_adjustment(ledger)
    issued_cards = await context.db_session.scalars(
        context.select_records(GiftCard).where(
            GiftCard.id.in_([payment.gift_card_id for payment in payments]),
            GiftCard.id.not_in(debited_card_ids),
        )
    )
    receipt_id = batch.reserve_receipt_id()
    await batch.close()
    return RefundResponse(
        amount_cents=refund.plan.amount_cents,
        payments=describe_payments(payments),
        gift_cards=issued_cards.all(),
        receipt_id=receipt_id,
    )
