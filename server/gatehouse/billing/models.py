"""Lines say what is owed, payments what was received, and allocations tie the two."""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Numeric
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord, create_foreign_key


class LineKind(StrEnum):
    """Declared in the order in which a payment covers unpaid lines."""

    GIFT_CARD = "gift_card"
    GOODS = "goods"
    SERVICE = "service"


class PaymentMethod(StrEnum):
    CASH = "cash"
    CHEQUE = "cheque"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class PaymentTargetType(StrEnum):
    RESERVATION = "reservation"


class Bill(LocationRecord):
    """A group of lines with one balance. Lock it before changing its lines or allocations.

    Every line belongs to exactly one bill, and a payment's target is a list of bills. Targets that
    share a bill share its lines, so that a thing sold is paid and counted once.
    """

    __tablename__ = "bills"

    # The sum of the lines' `total_cents`.
    total_cents: Mapped[int]
    # The sum of the allocations, overpayments included.
    paid_cents: Mapped[int]

    @hybrid_property
    def balance_cents(self) -> int:
        return self.total_cents - self.paid_cents


class Line(LocationRecord):
    """A thing sold. Its label, price and VAT rate are copies, unaffected by catalog edits."""

    __tablename__ = "lines"
    __table_args__ = (CheckConstraint("paid_cents >= 0 AND qty >= 0", name="amounts_not_negative"),)

    bill_id: Mapped[UUID] = create_foreign_key("bills", index=True)
    kind: Mapped[LineKind]
    ticket_type_id: Mapped[UUID | None] = create_foreign_key("ticket_types")
    label: Mapped[str]
    qty: Mapped[int]
    unit_cents: Mapped[int]
    vat_rate: Mapped[Decimal] = mapped_column(Numeric(6, 3))
    # What is owed, VAT included.
    total_cents: Mapped[int]
    # The sum of the line's allocations.
    paid_cents: Mapped[int]


class Payment(LocationRecord):
    """Immutable once it has succeeded or failed; a trigger enforces this."""

    __tablename__ = "payments"
    __table_args__ = (Index(None, "target_id"), Index(None, "location_id", "business_date"))

    target_type: Mapped[PaymentTargetType]
    target_id: Mapped[UUID]
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    amount_cents: Mapped[int]
    # The cash handed over, of which only `amount_cents` is kept.
    tendered_cents: Mapped[int | None]
    # A cheque number, or the reference of a bank or provider.
    external_ref: Mapped[str | None]
    member_id: Mapped[UUID | None] = create_foreign_key("members")
    business_date: Mapped[date]
    created_at: Mapped[datetime]

    @property
    def change_cents(self) -> int:
        return 0 if self.tendered_cents is None else self.tendered_cents - self.amount_cents


class Allocation(LocationRecord):
    """A signed share of a payment. Append-only; a trigger enforces this."""

    __tablename__ = "allocations"
    __table_args__ = (Index(None, "location_id", "business_date"),)

    bill_id: Mapped[UUID] = create_foreign_key("bills", index=True)
    payment_id: Mapped[UUID] = create_foreign_key("payments", index=True)
    # None marks an overpayment: money on the bill that no line owes.
    line_id: Mapped[UUID | None] = create_foreign_key("lines")
    amount_cents: Mapped[int]
    vat_rate: Mapped[Decimal | None] = mapped_column(Numeric(6, 3))
    vat_cents: Mapped[int]
    business_date: Mapped[date]
