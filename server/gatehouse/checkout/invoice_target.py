"""An invoice as a payment target: its own bill, and those of its reservations and sale."""

from dataclasses import dataclass
from typing import Self
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.billing.models import Line, Payment, PaymentStatus, PaymentTargetType
from gatehouse.checkout.targets import PaymentTarget
from gatehouse.core.context import Context
from gatehouse.core.errors import ApiError, NotFoundError
from gatehouse.documents.aggregate import load_aggregate
from gatehouse.documents.errors import DocumentStatusError
from gatehouse.documents.events import record_document_event
from gatehouse.documents.lines import list_document_lines
from gatehouse.documents.models import Document, DocumentStatus, DocumentType
from gatehouse.documents.offsetting import add_invoiced_amounts


@dataclass
class InvoiceTarget(PaymentTarget):
    target_type = PaymentTargetType.INVOICE

    invoice: Document
    uncredited_cents: int

    @classmethod
    async def load(cls, context: Context, target_id: UUID, *, lock: bool) -> Self:
        invoice = await context.get_record(Document, target_id, lock=lock)
        if invoice.type is not DocumentType.INVOICE:
            raise NotFoundError(entity=cls.target_type, id=target_id)
        aggregate = await load_aggregate(context, invoice, lock=lock)
        lines = await list_document_lines(context, invoice.id)
        add_invoiced_amounts(aggregate.ledger, lines)
        return cls(
            invoice.id,
            aggregate.ledger,
            invoice.customer_id,
            aggregate.reservations,
            invoice,
            uncredited_cents=sum(line.uncredited_cents for line in lines),
        )

    @property
    def total_cents(self) -> int:
        """A reservation that grew after it was invoiced owes more than its invoice."""
        return min(self.uncredited_cents, self.ledger.total_cents)

    @property
    def balance_cents(self) -> int:
        """The same amount as `documents.balances.BALANCE_CENTS`, on the ledger in memory."""
        uninvoiced_cents = sum(
            max(min(bill.paid_cents, bill.total_cents) - self.ledger.invoiced_cents[bill.id], 0)
            for bill in self.ledger.bills.values()
        )
        unpaid_cents = max(self.total_cents - self.ledger.paid_cents + uninvoiced_cents, 0)
        return unpaid_cents + min(self.ledger.balance_cents, 0)

    @property
    def refundable_cents(self) -> int:
        """The lines of a cancelled invoice belong to its reservations, or to its replacement."""
        return super().refundable_cents if self.uncredited_cents else self.ledger.overpayment_cents

    def get_payment_refusal(self) -> ApiError | None:
        if self.invoice.number and self.uncredited_cents == 0 < self.invoice.total_cents:
            return DocumentStatusError(type=self.invoice.type, status=DocumentStatus.CANCELLED)
        return self.get_refund_refusal()

    def get_refund_refusal(self) -> ApiError | None:
        if self.invoice.status is DocumentStatus.DRAFT:
            return DocumentStatusError(type=self.invoice.type, status=self.invoice.status)
        return None

    def get_refundable_qty(self, line: Line) -> int:
        """A cancelled invoice has no units left; only its overpayment is refunded."""
        is_open = self.uncredited_cents > 0 and line.total_cents > 0
        return super().get_refundable_qty(line) if is_open else 0

    async def settle(self, payment: Payment) -> None:
        await super().settle(payment)
        if payment.status is PaymentStatus.SUCCEEDED:
            # The balance is net of one bill's overpayment, which must then pay the other bills.
            self.ledger.rebalance_allocations()
            record_document_event(
                self.ledger.context,
                self.invoice,
                AuditAction.DOCUMENT_PAYMENT_TAKEN,
                method=payment.method,
                amount_cents=payment.amount_cents,
            )
