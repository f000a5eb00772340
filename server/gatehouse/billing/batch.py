"""Ties the payments of one request to their cash session, receipt and journal entries."""

from dataclasses import dataclass, field
from uuid import UUID

from gatehouse.billing.ledger import Ledger
from gatehouse.billing.models import (
    REMOTE_METHODS,
    Payment,
    PaymentKind,
    PaymentMethod,
    PaymentStatus,
    PaymentTargetType,
    Receipt,
    ReceiptKind,
)
from gatehouse.billing.queries import build_receipt_lines, get_full_labels
from gatehouse.billing.schemas import ReceiptLine
from gatehouse.core.changes import Entity
from gatehouse.core.database import generate_id
from gatehouse.journal.models import JournalEntryKind
from gatehouse.journal.service import Journal, lock_journal
from gatehouse.tills.models import CashSession


@dataclass
class PaymentBatch:
    ledger: Ledger
    target_type: PaymentTargetType
    target_id: UUID
    cash_session: CashSession | None = None
    # A receipt to add the payments to. Without one, the batch issues its own.
    receipt_id: UUID | None = None
    receipt_kind: ReceiptKind = ReceiptKind.PAYMENT
    # None puts all of the ledger's lines on the receipt.
    receipt_lines: list[ReceiptLine] | None = None
    # The journals that are already locked. The batches of one transaction may share them.
    journals: dict[CashSession | None, Journal] = field(default_factory=dict)
    _is_receipt_new: bool = field(default=False, init=False)
    _succeeded_payments: list[Payment] = field(default_factory=list, init=False)

    def create_payment(self, method: PaymentMethod, amount_cents: int, **values: object) -> Payment:
        """Build a pending payment, which `add_payment` then records."""
        context = self.ledger.context
        cash_session = None if method in REMOTE_METHODS else self.cash_session
        return Payment(
            location_id=self.ledger.location.id,
            target_type=self.target_type,
            target_id=self.target_id,
            bill_ids=list(self.ledger.bills),
            method=method,
            status=PaymentStatus.PENDING,
            amount_cents=amount_cents,
            till_id=cash_session.till_id if cash_session else None,
            cash_session_id=cash_session.id if cash_session else None,
            member_id=context.actor.member_id,
            business_date=self.ledger.business_date,
            created_at=context.now,
            **{"kind": PaymentKind.PAYMENT, "excess_cents": 0, **values},
        )

    def add_payment(self, payment: Payment) -> Payment:
        self.ledger.payments[payment.id] = self.ledger.context.add_record(payment)
        self._publish_change(payment)
        return payment

    def mark_succeeded(self, payment: Payment) -> None:
        """The row is immutable from the next flush. The caller writes its allocations."""
        payment.status = PaymentStatus.SUCCEEDED
        payment.business_date = self.ledger.business_date
        payment.receipt_id = self.reserve_receipt_id()
        self._succeeded_payments.append(payment)
        self._publish_change(payment)

    def mark_failed(self, payment: Payment) -> None:
        payment.status = PaymentStatus.FAILED
        self._publish_change(payment)

    def reserve_receipt_id(self) -> UUID:
        if self.receipt_id is None:
            self.receipt_id = generate_id()
            self._is_receipt_new = True
        return self.receipt_id

    async def close(self) -> Receipt | None:
        """Write the journal entries, and return the receipt if the batch issues one.

        This locks journal heads: call it last.
        """
        receipt = await self._issue_receipt() if self._is_receipt_new else None
        # A till's journal head is always locked before its location's.
        payments = sorted(self._succeeded_payments, key=lambda row: row.cash_session_id is None)
        for payment in payments:
            journal = await self._lock_journal(
                self.cash_session if payment.cash_session_id else None
            )
            journal.append_entry(
                JournalEntryKind.PAYMENT if payment.amount_cents > 0 else JournalEntryKind.REFUND,
                subject_id=payment.id,
                amount_cents=payment.amount_cents,
                method=payment.method,
                receipt_id=payment.receipt_id,
            )
        return receipt

    async def _lock_journal(self, cash_session: CashSession | None) -> Journal:
        if cash_session not in self.journals:
            self.journals[cash_session] = await lock_journal(
                self.ledger.context, self.ledger.location, cash_session
            )
        return self.journals[cash_session]

    def _publish_change(self, payment: Payment) -> None:
        self.ledger.context.publish_change(Entity.PAYMENT, payment.id, payment.location_id)

    async def _issue_receipt(self) -> Receipt:
        ledger, context = self.ledger, self.ledger.context
        receipt_id = self.reserve_receipt_id()
        lines = self.receipt_lines
        if lines is None:
            lines = build_receipt_lines(ledger.lines, await get_full_labels(context, ledger.lines))
        journal = await self._lock_journal(self.cash_session)
        entry = journal.append_entry(
            JournalEntryKind.RECEIPT,
            subject_id=receipt_id,
            amount_cents=sum(line.total_cents for line in lines),
            issues_receipt=True,
            receipt_kind=self.receipt_kind,
            target_id=self.target_id,
        )
        return context.add_record(
            Receipt(
                id=receipt_id,
                location_id=ledger.location.id,
                number=entry.receipt_number,
                kind=self.receipt_kind,
                target_type=self.target_type,
                target_id=self.target_id,
                till_id=self.cash_session.till_id if self.cash_session else None,
                member_id=context.actor.member_id,
                lines=[line.model_dump(mode="json") for line in lines],
                created_at=context.now,
            )
        )
