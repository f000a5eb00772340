"""What can be paid and refunded. Each type of target is a subclass of `PaymentTarget`."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from typing import ClassVar, Self
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.billing.batch import PaymentBatch
from gatehouse.billing.ledger import Ledger
from gatehouse.billing.models import (
    Line,
    Payment,
    PaymentMethod,
    PaymentStatus,
    PaymentTargetType,
    ReceiptKind,
)
from gatehouse.billing.refunds import compute_refundable_amount
from gatehouse.core.context import Context
from gatehouse.core.errors import ApiError
from gatehouse.reservations.aggregate import ReservationAggregate, load_reservations
from gatehouse.reservations.errors import ReservationInOpenSaleError
from gatehouse.reservations.holds import compute_hold_amount, confirm_hold, start_hold
from gatehouse.reservations.models import Reservation, ReservationStatus
from gatehouse.sales.aggregate import SaleAggregate, load_sale
from gatehouse.sales.errors import SaleStatusError
from gatehouse.sales.models import SaleStatus
from gatehouse.tills.cash_sessions import find_open_till_id
from gatehouse.tills.models import CashSession


@dataclass
class PaymentTarget(ABC):
    target_type: ClassVar[PaymentTargetType]

    id: UUID
    ledger: Ledger
    customer_id: UUID | None
    # The reservations whose bills are in `ledger`.
    reservations: list[ReservationAggregate]

    @classmethod
    @abstractmethod
    async def load(cls, context: Context, target_id: UUID, *, lock: bool) -> Self: ...

    @abstractmethod
    def get_payment_refusal(self) -> ApiError | None:
        """Return why the target takes no new tender, if it takes none."""

    @abstractmethod
    def get_refund_refusal(self) -> ApiError | None:
        """Return why the target cannot be refunded, if it cannot."""

    @property
    def total_cents(self) -> int:
        return self.ledger.total_cents

    @property
    def balance_cents(self) -> int:
        return self.ledger.balance_cents

    @property
    def is_paid(self) -> bool:
        return self.balance_cents <= 0

    @property
    def receipt_id(self) -> UUID | None:
        """The target's own receipt, which a free sale has without any payment."""
        return None

    @property
    def refundable_cents(self) -> int:
        """The most that a refund by amount may give back."""
        return compute_refundable_amount(self.ledger)

    async def find_default_till_id(self) -> UUID | None:
        """The till of a tender that names none. None leaves it to `lock_payment_cash_session`."""
        return None

    def get_refundable_qty(self, line: Line) -> int:
        """The units of a cancelled reservation are already gone."""
        is_cancelled = any(
            aggregate.reservation.bill_id == line.bill_id
            and aggregate.reservation.status is ReservationStatus.CANCELLED
            for aggregate in self.reservations
        )
        return 0 if is_cancelled else line.qty

    def create_batch(self, cash_session: CashSession | None) -> PaymentBatch:
        """Start a batch for tenders."""
        return PaymentBatch(self.ledger, self.target_type, self.id, cash_session)

    def create_reversal_batch(
        self, cash_session: CashSession | None, receipt_kind: ReceiptKind
    ) -> PaymentBatch:
        """Start a batch that gives money back, on a receipt of its own."""
        return PaymentBatch(
            self.ledger,
            self.target_type,
            self.id,
            cash_session,
            receipt_kind=receipt_kind,
            receipt_lines=[],
        )

    async def settle(self, payment: Payment) -> None:
        """Runs after each tender is recorded or resolved, before its batch is closed."""
        for aggregate in self.reservations:
            amount_cents = sum(
                row.amount_cents
                for row in self.ledger.allocations
                if row.payment_id == payment.id and row.bill_id == aggregate.bill.id
            )
            if amount_cents:
                aggregate.record_event(
                    AuditAction.RESERVATION_PAYMENT_TAKEN,
                    method=payment.method,
                    amount_cents=amount_cents,
                )


@dataclass
class ReservationTarget(PaymentTarget):
    target_type = PaymentTargetType.RESERVATION

    @classmethod
    async def load(cls, context: Context, target_id: UUID, *, lock: bool) -> Self:
        reservation = await context.get_record(Reservation, target_id)
        ledger, reservations = await load_reservations(
            context, reservation.location_id, [reservation.id], [], lock=lock
        )
        return cls(reservation.id, ledger, reservation.customer_id, reservations)

    def get_payment_refusal(self) -> ApiError | None:
        [aggregate] = self.reservations
        if aggregate.reservation.is_in_open_sale:
            return ReservationInOpenSaleError(sale_id=aggregate.reservation.sale_id)
        return None

    def get_refund_refusal(self) -> ApiError | None:
        return self.get_payment_refusal()

    async def settle(self, payment: Payment) -> None:
        """Any money confirms a hold, except a gift card that leaves the rest to pay online."""
        await super().settle(payment)
        [aggregate] = self.reservations
        reservation = aggregate.reservation
        if not reservation.is_online_hold:
            return
        is_covered = compute_hold_amount(aggregate) == 0
        confirms_hold = is_covered or payment.method is not PaymentMethod.GIFT_CARD
        if payment.status is PaymentStatus.SUCCEEDED and confirms_hold:
            confirm_hold(aggregate)
        elif self.ledger.pending_cents:
            # The card reader may have taken the money, so the hold waits for its answer.
            reservation.hold_expires_at = None
        elif reservation.hold_expires_at is None:
            start_hold(aggregate)


@dataclass
class SaleTarget(PaymentTarget):
    target_type = PaymentTargetType.SALE

    aggregate: SaleAggregate

    @classmethod
    def from_aggregate(cls, aggregate: SaleAggregate) -> Self:
        sale = aggregate.sale
        return cls(sale.id, aggregate.ledger, sale.customer_id, aggregate.reservations, aggregate)

    @classmethod
    async def load(cls, context: Context, target_id: UUID, *, lock: bool) -> Self:
        return cls.from_aggregate(await load_sale(context, target_id, lock=lock))

    def get_payment_refusal(self) -> ApiError | None:
        status = self.aggregate.status
        return None if status is SaleStatus.OPEN else SaleStatusError(status=status)

    def get_refund_refusal(self) -> ApiError | None:
        """An open sale is cancelled instead."""
        status = self.aggregate.sale.status
        return SaleStatusError(status=status) if status is SaleStatus.OPEN else None

    @property
    def is_paid(self) -> bool:
        return self.aggregate.status is SaleStatus.PAID

    @property
    def receipt_id(self) -> UUID | None:
        return self.aggregate.sale.receipt_id

    async def find_default_till_id(self) -> UUID | None:
        """The seller is taken to be at the sale's till, unless their device is bound to one."""
        context, sale = self.aggregate.context, self.aggregate.sale
        if context.actor.till_id is None and context.actor.member_id == sale.member_id:
            return sale.till_id
        return await find_open_till_id(context, sale.location_id) or sale.till_id

    def get_refundable_qty(self, line: Line) -> int:
        is_paid = self.aggregate.status is SaleStatus.PAID
        return super().get_refundable_qty(line) if is_paid else 0

    def create_batch(self, cash_session: CashSession | None) -> PaymentBatch:
        """All tenders of an open sale share its receipt."""
        batch = super().create_batch(cash_session)
        if self.aggregate.sale.status is SaleStatus.OPEN:
            batch.receipt_id = self.aggregate.sale.receipt_id
        return batch

    async def settle(self, payment: Payment) -> None:
        await super().settle(payment)
        sale = self.aggregate.sale
        if payment.status is PaymentStatus.SUCCEEDED and sale.receipt_id is None:
            sale.receipt_id = payment.receipt_id
        await self.aggregate.update_status()
