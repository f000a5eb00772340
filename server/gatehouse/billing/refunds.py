"""Records negative payments: refunds, reversals and corrected tenders."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, replace

from gatehouse.billing.batch import PaymentBatch
from gatehouse.billing.errors import (
    PaymentStatusError,
    RefundExceedsPaidError,
    TenderNotAllowedError,
)
from gatehouse.billing.ledger import Ledger, Share, can_pay_line
from gatehouse.billing.models import (
    AllocationCategory,
    Line,
    LineKind,
    Payment,
    PaymentKind,
    PaymentMethod,
)
from gatehouse.billing.queries import get_full_labels
from gatehouse.billing.schemas import ReceiptLine
from gatehouse.billing.tenders import link_gift_card
from gatehouse.core.money import split_amount
from gatehouse.gift_cards.models import GiftCard, GiftCardEntryKind
from gatehouse.gift_cards.service import (
    append_gift_card_entry,
    credit_gift_card,
    debit_gift_card,
    issue_gift_card,
)


@dataclass(frozen=True)
class LineReduction:
    """Removes `qty` units, which may be none, and lowers what the line owes by `amount_cents`."""

    line: Line
    qty: int
    amount_cents: int


@dataclass(frozen=True)
class RefundPlan:
    reductions: Sequence[LineReduction]
    # The parts of the original payments that go back.
    shares: Sequence[Share]

    @property
    def amount_cents(self) -> int:
        return sum(share.amount_cents for share in self.shares)


def take_shares(shares: Iterable[Share], amount_cents: int) -> list[Share]:
    """Take up to `amount_cents` from `shares`, latest payment first."""
    taken_shares = []
    for share in reversed(list(shares)):
        if (taken_cents := min(share.amount_cents, amount_cents)) > 0:
            taken_shares.append(replace(share, amount_cents=taken_cents))
            amount_cents -= taken_cents
    return taken_shares


def plan_line_refund(ledger: Ledger, reductions: Sequence[LineReduction]) -> RefundPlan:
    """Give back what each line has received beyond its new total, so no balance is created."""
    shares = ledger.list_shares()
    taken_shares: list[Share] = []
    for reduction in reductions:
        line = reduction.line
        taken_shares += take_shares(
            (share for share in shares if share.line is line),
            line.paid_cents - line.total_cents + reduction.amount_cents,
        )
    return RefundPlan(reductions, taken_shares)


def list_reducible_lines(ledger: Ledger) -> list[Line]:
    """A gift card line is refunded only by name, because the card must be taken back."""
    return [line for line in ledger.lines if line.kind is not LineKind.GIFT_CARD]


def compute_refundable_amount(ledger: Ledger) -> int:
    return ledger.overpayment_cents + sum(line.paid_cents for line in list_reducible_lines(ledger))


def plan_amount_refund(ledger: Ledger, amount_cents: int, refundable_cents: int) -> RefundPlan:
    """Take the overpayment first, then lower the lines in proportion to what they received."""
    if amount_cents > refundable_cents:
        raise RefundExceedsPaidError(amount_cents=amount_cents, refundable_cents=refundable_cents)
    shares = ledger.list_shares()
    taken_shares = take_shares(
        (share for share in shares if share.category is AllocationCategory.OVERPAYMENT),
        amount_cents,
    )
    lines = list_reducible_lines(ledger)
    line_amounts = split_amount(
        max(amount_cents - ledger.overpayment_cents, 0), [line.paid_cents for line in lines]
    )
    reductions = []
    for line, line_cents in zip(lines, line_amounts, strict=True):
        if line_cents:
            reductions.append(LineReduction(line, 0, line_cents))
            taken_shares += take_shares((row for row in shares if row.line is line), line_cents)
    return RefundPlan(reductions, taken_shares)


def group_by_payment(shares: Iterable[Share]) -> Mapping[Payment, list[Share]]:
    shares_by_payment: defaultdict[Payment, list[Share]] = defaultdict(list)
    for share in sorted(shares, key=lambda share: share.payment.id):
        shares_by_payment[share.payment].append(share)
    return shares_by_payment


def get_refund_method(original: Payment, requested_method: PaymentMethod | None) -> PaymentMethod:
    """A holiday voucher cannot be turned into money, so its refund is always a gift card."""
    if original.method is PaymentMethod.VOUCHER:
        return PaymentMethod.GIFT_CARD
    if original.method is PaymentMethod.PREPAID:
        return requested_method or PaymentMethod.TRANSFER
    return requested_method or original.method


async def record_negative_payment(
    batch: PaymentBatch,
    shares: Sequence[Share],
    kind: PaymentKind,
    method: PaymentMethod,
    reason: str | None,
    new_gift_card: GiftCard | None = None,
) -> Payment:
    """Record one negative payment for `shares`, which all belong to the same original.

    `new_gift_card`, with method=giftcard, collects the refunds of several originals on one card.
    """
    ledger, original = batch.ledger, shares[0].payment
    if original.method is PaymentMethod.PREPAID:
        # It was never revenue, so its refund must not lower revenue.
        shares = [ledger.move_to_overpayment(share) if share.line else share for share in shares]
    amount_cents = sum(share.amount_cents for share in shares)
    payment = batch.create_payment(
        method,
        -amount_cents,
        kind=kind,
        original_payment_id=original.id,
        reason=reason,
        excess_cents=-sum(
            share.amount_cents
            for share in shares
            if share.category is AllocationCategory.VOUCHER_EXCESS
        ),
    )
    context, location = ledger.context, ledger.location
    if new_gift_card:
        entry_kind = GiftCardEntryKind.ISSUE
        append_gift_card_entry(
            context, location, new_gift_card, entry_kind, amount_cents, payment.id
        )
        link_gift_card(payment, new_gift_card)
    elif method is PaymentMethod.GIFT_CARD:
        gift_card = await (
            credit_gift_card(context, location, original.gift_card_id, amount_cents, payment.id)
            if original.gift_card_id
            else issue_gift_card(context, location, amount_cents, payment_id=payment.id)
        )
        link_gift_card(payment, gift_card)
    batch.mark_succeeded(batch.add_payment(payment))
    for share in shares:
        ledger.append_allocation(replace(share, payment=payment, amount_cents=-share.amount_cents))
    return payment


async def apply_refund(
    batch: PaymentBatch, plan: RefundPlan, reason: str | None, method: PaymentMethod | None = None
) -> list[Payment]:
    """Lower the lines and record the refunds, to the original tenders unless `method` is given."""
    ledger = batch.ledger
    labels = await get_full_labels(ledger.context, ledger.lines)
    batch.receipt_lines = []
    for reduction in plan.reductions:
        line = reduction.line
        refunded_cents = sum(share.amount_cents for share in plan.shares if share.line is line)
        total_cents = line.total_cents - reduction.amount_cents
        ledger.set_line_quantity(line, line.qty - reduction.qty)
        if line.total_cents != total_cents:
            ledger.set_line_total(line, total_cents)
        line.refunded_qty += reduction.qty
        line.refunded_cents += refunded_cents
        batch.receipt_lines.append(
            ReceiptLine.from_record(
                line,
                label=labels[line.id],
                qty=reduction.qty,
                discount_cents=0,
                promo_code=None,
                promo_cents=0,
                total_cents=-refunded_cents,
            )
        )
    return [
        await record_negative_payment(
            batch, shares, PaymentKind.REFUND, get_refund_method(original, method), reason
        )
        for original, shares in group_by_payment(plan.shares).items()
    ]


async def reverse_payment(
    batch: PaymentBatch, payment: Payment, reason: str | None = None
) -> Payment | None:
    """Undo what is left of `payment`, if anything, in its own method. The lines stay owed."""
    shares = [share for share in batch.ledger.list_shares() if share.payment is payment]
    if not shares:
        return None
    return await record_negative_payment(
        batch, shares, PaymentKind.REVERSAL, payment.method, reason
    )


async def replace_payment(
    batch: PaymentBatch,
    payment: Payment,
    method: PaymentMethod,
    *,
    reason: str,
    gift_card_code: str | None,
    external_ref: str | None,
) -> Payment:
    """Reverse `payment`, and pay the same lines with a new payment by `method`."""
    ledger = batch.ledger
    shares = [
        share
        for share in ledger.list_shares()
        if share.payment is payment and share.category is not AllocationCategory.VOUCHER_EXCESS
    ]
    if not shares:
        raise PaymentStatusError(payment_id=payment.id)
    amount_cents = sum(share.amount_cents for share in shares)
    payable_cents = sum(
        share.amount_cents for share in shares if not share.line or can_pay_line(method, share.line)
    )
    if payable_cents < amount_cents:
        raise TenderNotAllowedError(method=method, payable_cents=payable_cents)

    await reverse_payment(batch, payment, reason)
    replacement = batch.create_payment(
        method, amount_cents, reason=reason, external_ref=external_ref
    )
    if gift_card_code:
        gift_card = await debit_gift_card(
            ledger.context, ledger.location, gift_card_code, amount_cents, replacement.id
        )
        link_gift_card(replacement, gift_card)
    batch.mark_succeeded(batch.add_payment(replacement))
    for share in shares:
        ledger.append_allocation(replace(share, payment=replacement))
    return replacement
