"""Gives back the money of cancelled reservations, which is all on overpayment by then.

Only gift cards are credited here. Cash, reader and provider refunds need a person, so their money
stays on overpayment, and is recorded by the ordinary refund when it actually leaves the venue.
"""

from collections import Counter
from collections.abc import Mapping, Sequence
from datetime import date
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.billing.batch import PaymentBatch
from gatehouse.billing.ledger import Ledger, Share
from gatehouse.billing.loading import lock_ledger
from gatehouse.billing.models import (
    AllocationCategory,
    PaymentKind,
    PaymentMethod,
    PaymentTargetType,
    ReceiptKind,
)
from gatehouse.billing.refunds import get_refund_method, group_by_payment, record_negative_payment
from gatehouse.core.context import Context
from gatehouse.gift_cards.service import add_empty_gift_card, compute_expiry_date
from gatehouse.journal.service import Journal
from gatehouse.reservations.aggregate import record_reservation_event
from gatehouse.reservations.models import Reservation
from gatehouse.slot_cancellations.bookings import split_ledger
from gatehouse.slot_cancellations.models import CancellationAction, CancellationOutcome
from gatehouse.slot_cancellations.schemas import MethodAmount
from gatehouse.tills.models import CashSession


def list_overpaid_shares(ledger: Ledger) -> list[Share]:
    return [row for row in ledger.list_shares() if row.category is AllocationCategory.OVERPAYMENT]


def sum_shares(shares: Sequence[Share]) -> int:
    return sum(share.amount_cents for share in shares)


def list_outstanding_refunds(ledger: Ledger) -> list[MethodAmount]:
    amounts: Counter[PaymentMethod] = Counter()
    for share in list_overpaid_shares(ledger):
        amounts[get_refund_method(share.payment, None)] += share.amount_cents
    return [MethodAmount(method=method, amount_cents=cents) for method, cents in amounts.items()]


async def credit_gift_cards(
    batch: PaymentBatch, outcome: CancellationOutcome, expires_on: date
) -> int:
    """Return the amount credited. A reservation gets at most one new card."""
    shares = list_overpaid_shares(batch.ledger)
    issued_shares, recredited_shares = shares, []
    if outcome.action is CancellationAction.REFUND:
        issued_shares = [row for row in shares if row.payment.method is PaymentMethod.VOUCHER]
        recredited_shares = [row for row in shares if row.payment.gift_card_id]
    kind, method = PaymentKind.REFUND, PaymentMethod.GIFT_CARD
    for payment_shares in group_by_payment(recredited_shares).values():
        await record_negative_payment(batch, payment_shares, kind, method, None)
    outcome.recredited_cents = sum_shares(recredited_shares)
    if issued_shares:
        gift_card = add_empty_gift_card(batch.ledger.context, expires_on, sum_shares(issued_shares))
        outcome.gift_card_id = gift_card.id
        for payment_shares in group_by_payment(issued_shares).values():
            await record_negative_payment(batch, payment_shares, kind, method, None, gift_card)
    return sum_shares([*issued_shares, *recredited_shares])


async def refund_reservations(
    context: Context,
    location_id: UUID,
    outcomes: Mapping[Reservation, CancellationOutcome],
) -> None:
    """The caller has locked the bills and the gift cards that paid. This locks a journal head."""
    # Loaded again, because offsetting an invoice writes allocations through another ledger.
    ledger = await lock_ledger(context, location_id, [row.bill_id for row in outcomes])
    ledgers = split_ledger(ledger)
    expires_on = await compute_expiry_date(context, ledger.location)
    journals: dict[CashSession | None, Journal] = {}
    batches = []
    for reservation, outcome in outcomes.items():
        batch = PaymentBatch(
            ledgers[reservation.bill_id],
            PaymentTargetType.RESERVATION,
            reservation.id,
            receipt_kind=ReceiptKind.REFUND,
            receipt_lines=[],
            journals=journals,
        )
        if amount_cents := await credit_gift_cards(batch, outcome, expires_on):
            action = AuditAction.RESERVATION_REFUNDED
            record_reservation_event(
                context, reservation, action, amount_cents=amount_cents, count=0
            )
        outcome.manual_refunds = [
            refund.model_dump(mode="json") for refund in list_outstanding_refunds(batch.ledger)
        ]
        batches.append(batch)
    for batch in batches:
        await batch.close()
