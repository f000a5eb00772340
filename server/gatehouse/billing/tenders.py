"""Records money received, by the rules of each method."""

from gatehouse.billing.batch import PaymentBatch
from gatehouse.billing.errors import (
    AmountExceedsBalanceError,
    PaymentPendingError,
    TenderedBelowAmountError,
    TenderNotAllowedError,
)
from gatehouse.billing.ledger import Ledger
from gatehouse.billing.models import READER_METHODS, Payment, PaymentMethod, PaymentStatus
from gatehouse.billing.schemas import Tender
from gatehouse.core.errors import InvalidFieldError
from gatehouse.gift_cards.codes import get_code_suffix
from gatehouse.gift_cards.models import GiftCard
from gatehouse.gift_cards.service import debit_gift_card


def link_gift_card(payment: Payment, gift_card: GiftCard) -> None:
    """Receipts and screens identify the card by the end of its code, which cannot spend it."""
    payment.gift_card_id = gift_card.id
    payment.external_ref = get_code_suffix(gift_card.code)


def check_no_pending_payment(ledger: Ledger) -> None:
    if ledger.pending_cents:
        raise PaymentPendingError(pending_cents=ledger.pending_cents)


def check_gift_card_code(method: PaymentMethod, gift_card_code: str | None) -> None:
    if (gift_card_code is None) == (method is PaymentMethod.GIFT_CARD):
        raise InvalidFieldError(
            field="giftCardCode", message="is required with method=giftcard, and only with it"
        )


def check_tender_fields(ledger: Ledger, tender: Tender) -> None:
    method = tender.method
    if method is PaymentMethod.LINK:
        raise InvalidFieldError(field="method", message="use POST /payments/link for a link")
    if method is PaymentMethod.PREPAID:
        raise InvalidFieldError(field="method", message="prepaid is recorded only by an import")
    check_gift_card_code(method, tender.gift_card_code)
    if tender.tendered_cents is not None:
        if method not in (PaymentMethod.CASH, PaymentMethod.VOUCHER):
            raise InvalidFieldError(
                field="tenderedCents", message="applies only to method=cash or voucher"
            )
        if tender.tendered_cents < tender.amount_cents:
            raise TenderedBelowAmountError(
                tendered_cents=tender.tendered_cents, amount_cents=tender.amount_cents
            )
    if tender.received_on is not None:
        if method is not PaymentMethod.TRANSFER:
            raise InvalidFieldError(field="receivedOn", message="applies only to method=transfer")
        if tender.received_on > ledger.business_date:
            raise InvalidFieldError(field="receivedOn", message="must not be in the future")


def compute_payable_amount(ledger: Ledger, method: PaymentMethod, balance_cents: int) -> int:
    """Return how much of `balance_cents` is not reserved and is on lines that `method` may pay."""
    return max(min(balance_cents - ledger.pending_cents, ledger.sum_unpaid_lines(method)), 0)


def compute_paid_share(ledger: Ledger, tender: Tender, balance_cents: int) -> int:
    """Return the amount that the tender pays. Only a voucher may be worth more than that."""
    payable_cents = compute_payable_amount(ledger, tender.method, balance_cents)
    if tender.amount_cents <= payable_cents:
        return tender.amount_cents
    if tender.method is PaymentMethod.VOUCHER and payable_cents > 0:
        return payable_cents
    if tender.amount_cents > balance_cents - ledger.pending_cents:
        check_no_pending_payment(ledger)
        raise AmountExceedsBalanceError(
            amount_cents=tender.amount_cents, balance_cents=max(balance_cents, 0)
        )
    raise TenderNotAllowedError(method=tender.method, payable_cents=payable_cents)


async def add_tender(
    batch: PaymentBatch, tender: Tender, balance_cents: int | None = None
) -> Payment:
    """Record a tender, which never pays more than `balance_cents` (default: the ledger's)."""
    ledger = batch.ledger
    check_tender_fields(ledger, tender)
    share_cents = compute_paid_share(
        ledger, tender, ledger.balance_cents if balance_cents is None else balance_cents
    )
    payment = batch.create_payment(tender.method, share_cents, external_ref=tender.external_ref)
    if tender.method is PaymentMethod.CASH:
        payment.tendered_cents = tender.tendered_cents
    if tender.method is PaymentMethod.VOUCHER:
        payment.amount_cents = tender.tendered_cents or tender.amount_cents
        payment.excess_cents = payment.amount_cents - share_cents
    if tender.gift_card_code:
        gift_card = await debit_gift_card(
            ledger.context, ledger.location, tender.gift_card_code, share_cents, payment.id
        )
        link_gift_card(payment, gift_card)
    batch.add_payment(payment)
    if tender.method not in READER_METHODS:
        batch.mark_succeeded(payment)
        payment.business_date = tender.received_on or payment.business_date
        ledger.allocate_payment(payment)
    return payment


def add_prepayment(batch: PaymentBatch, amount_cents: int) -> None:
    """Record what was paid before an import. No money moves, so `batch` has nothing to close."""
    payment = batch.add_payment(batch.create_payment(PaymentMethod.PREPAID, amount_cents))
    payment.status = PaymentStatus.SUCCEEDED
    batch.ledger.allocate_payment(payment)


def add_pending_payment(batch: PaymentBatch, method: PaymentMethod, amount_cents: int) -> Payment:
    """Record a payment without checking the balance. `settle_payment` gives it its result."""
    return batch.add_payment(batch.create_payment(method, amount_cents))


def settle_payment(
    batch: PaymentBatch, payment: Payment, status: PaymentStatus, external_ref: str | None = None
) -> None:
    """Give a pending payment its result. Money that is no longer owed becomes an overpayment."""
    payment.external_ref = external_ref or payment.external_ref
    if status is PaymentStatus.SUCCEEDED:
        batch.mark_succeeded(payment)
        batch.ledger.allocate_payment(payment)
    else:
        batch.mark_failed(payment)
