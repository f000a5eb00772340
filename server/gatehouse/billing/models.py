"""Lines say what is owed, payments what was received, and allocations tie the two."""

from collections.abc import Collection
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Index,
    Numeric,
    Uuid,
    false,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import LocationRecord, create_foreign_key


class LineKind(StrEnum):
    """Declared in the order in which a payment covers unpaid lines."""

    GIFT_CARD = "gift_card"
    GOODS = "goods"
    SERVICE = "service"


class AllocationCategory(StrEnum):
    """The kind of the allocation's line, or why it has none."""

    GIFT_CARD = "gift_card"
    GOODS = "goods"
    SERVICE = "service"
    # Money on the bill that no line owes.
    OVERPAYMENT = "overpayment"
    # The part of a holiday voucher that paid nothing. It is kept, and is not on the bill.
    VOUCHER_EXCESS = "voucher_excess"


REVENUE_CATEGORIES = (AllocationCategory.GOODS, AllocationCategory.SERVICE)


class PaymentMethod(StrEnum):
    CARD = "card"
    CASH = "cash"
    CHEQUE = "cheque"
    VOUCHER = "voucher"
    GIFT_CARD = "giftcard"
    TERMINAL = "terminal"
    LINK = "link"
    TRANSFER = "transfer"
    # Paid before an import, through the former supplier. It lowers a balance, and is in no
    # receipt, journal, takings or revenue.
    PREPAID = "prepaid"


# Pending, with their amount reserved, until the card reader's answer is recorded.
READER_METHODS = frozenset({PaymentMethod.CARD, PaymentMethod.TERMINAL})
# Never part of a cash session.
REMOTE_METHODS = frozenset({PaymentMethod.LINK, PaymentMethod.TRANSFER})


class PaymentKind(StrEnum):
    PAYMENT = "payment"
    REFUND = "refund"
    # Undoes a tender of a cancelled sale, or one that was recorded with the wrong method.
    REVERSAL = "reversal"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class PaymentTargetType(StrEnum):
    SALE = "sale"
    RESERVATION = "reservation"
    INVOICE = "invoice"


class ReceiptKind(StrEnum):
    PAYMENT = "payment"
    REFUND = "refund"
    CANCELLATION = "cancellation"
    CORRECTION = "correction"


class Bill(LocationRecord):
    """A group of lines with one balance. Lock it before changing its lines or allocations.

    Every line belongs to exactly one bill, and a payment's target is a list of bills. Targets that
    share a bill share its lines, so that a thing sold is paid and counted once.
    """

    __tablename__ = "bills"

    # The sum of the lines' `total_cents`.
    total_cents: Mapped[int]
    # The sum of the allocations, with overpayments and without voucher excess.
    paid_cents: Mapped[int]

    @hybrid_property
    def balance_cents(self) -> int:
        return self.total_cents - self.paid_cents


class Line(LocationRecord):
    """A thing sold. Its label, price and VAT rate are copies, unaffected by catalog edits."""

    __tablename__ = "lines"
    __table_args__ = (
        CheckConstraint("paid_cents >= 0 AND qty >= 0", name="amounts_not_negative"),
        Index(None, "promo_code_id", postgresql_where="promo_code_id IS NOT NULL"),
    )

    bill_id: Mapped[UUID] = create_foreign_key("bills", index=True)
    kind: Mapped[LineKind]
    ticket_type_id: Mapped[UUID | None] = create_foreign_key("ticket_types")
    product_id: Mapped[UUID | None] = create_foreign_key("products")
    label: Mapped[str]
    # Without the refunded units.
    qty: Mapped[int]
    unit_cents: Mapped[int]
    # (min_party_size, unit_cents) pairs as they were at the sale. None for a single price.
    price_tiers: Mapped[list[list[int]] | None] = mapped_column(JSONB(none_as_null=True))
    # Agreed on a document, and so unaffected by a move or a change of party size.
    has_negotiated_price: Mapped[bool] = mapped_column(default=False, server_default=false())
    vat_rate: Mapped[Decimal] = mapped_column(Numeric(6, 3))
    # What is owed, VAT included, after discounts and refunds.
    total_cents: Mapped[int]
    # The sum of the line's allocations.
    paid_cents: Mapped[int]
    # The units that share a discount or another reduction. The others cost `unit_cents`.
    repriced_qty: Mapped[int] = mapped_column(server_default="0")
    # The discount on the remaining units.
    discount_cents: Mapped[int] = mapped_column(server_default="0")
    discount_reason: Mapped[str | None]
    # The part of `discount_cents` that a promo code gave. `promo_code` is a copy of its text.
    promo_cents: Mapped[int] = mapped_column(server_default="0")
    promo_code_id: Mapped[UUID | None] = create_foreign_key("promo_codes")
    promo_code: Mapped[str | None]
    refunded_qty: Mapped[int] = mapped_column(server_default="0")
    refunded_cents: Mapped[int] = mapped_column(server_default="0")


class Payment(LocationRecord):
    """Immutable once it has succeeded or failed; a trigger enforces this."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "target_id"),
        Index(
            "ix_payments_link_refunds",
            "location_id",
            postgresql_where="method = 'link' AND amount_cents < 0",
        ),
        Index("ix_payments_refunds", "location_id", postgresql_where="kind = 'refund'"),
        Index(None, "location_id", "business_date"),
        # Without the pending list, a lookup never scans the latest inserts one by one.
        Index(None, "bill_ids", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    target_type: Mapped[PaymentTargetType]
    target_id: Mapped[UUID]
    # The target's bills when the payment was made.
    bill_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    kind: Mapped[PaymentKind]
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    # Negative for a refund or a reversal. Once succeeded, the sum of the payment's allocations.
    amount_cents: Mapped[int]
    # The cash handed over, of which only `amount_cents` is kept.
    tendered_cents: Mapped[int | None]
    # The part of `amount_cents` that is voucher excess.
    excess_cents: Mapped[int] = mapped_column(server_default="0")
    # A cheque number, or the reference of a bank or provider.
    external_ref: Mapped[str | None]
    # What a refund or a reversal gives back.
    original_payment_id: Mapped[UUID | None] = create_foreign_key("payments")
    reason: Mapped[str | None]
    gift_card_id: Mapped[UUID | None] = create_foreign_key("gift_cards")
    till_id: Mapped[UUID | None] = create_foreign_key("tills")
    cash_session_id: Mapped[UUID | None] = create_foreign_key("cash_sessions", index=True)
    # None until the payment succeeds.
    receipt_id: Mapped[UUID | None] = create_foreign_key("receipts", index=True)
    member_id: Mapped[UUID | None] = create_foreign_key("members")
    business_date: Mapped[date]
    created_at: Mapped[datetime]

    @property
    def change_cents(self) -> int:
        return 0 if self.tendered_cents is None else self.tendered_cents - self.amount_cents


def match_bill_payments(bill_ids: Collection[UUID]) -> ColumnElement[bool]:
    """Match the payments whose target had any of the bills.

    The subquery hides the array's length. PostgreSQL assumes that each id matches 0.5% of the
    payments, and would read them all instead of using the index.
    """
    hidden_ids = select(literal(list(bill_ids), ARRAY(Uuid))).scalar_subquery()
    return Payment.bill_ids.bool_op("&&")(hidden_ids)


IS_COLLECTED_PAYMENT = Payment.method != PaymentMethod.PREPAID


class Allocation(LocationRecord):
    """A signed share of a payment. Append-only; a trigger enforces this."""

    __tablename__ = "allocations"
    __table_args__ = (
        Index(None, "location_id", "business_date"),
        Index("ix_allocations_reallocations", "location_id", postgresql_where="is_reallocation"),
        Index(
            "ix_allocations_overpayments",
            "location_id",
            postgresql_where="category = 'overpayment'",
        ),
    )

    bill_id: Mapped[UUID] = create_foreign_key("bills", index=True)
    payment_id: Mapped[UUID] = create_foreign_key("payments", index=True)
    # None for an overpayment or voucher excess.
    line_id: Mapped[UUID | None] = create_foreign_key("lines")
    category: Mapped[AllocationCategory]
    amount_cents: Mapped[int]
    vat_rate: Mapped[Decimal | None] = mapped_column(Numeric(6, 3))
    vat_cents: Mapped[int]
    # True for the rows, summing to zero, that follow a change of total and move no money.
    is_reallocation: Mapped[bool]
    business_date: Mapped[date]


class Receipt(LocationRecord):
    """All tenders of a sale, or one other payment, refund or correction. Append-only."""

    __tablename__ = "receipts"
    __table_args__ = (Index(None, "location_id", "number"),)

    # From the journal: gapless per till, or per location without one.
    number: Mapped[int]
    kind: Mapped[ReceiptKind]
    target_type: Mapped[PaymentTargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    till_id: Mapped[UUID | None] = create_foreign_key("tills")
    member_id: Mapped[UUID | None] = create_foreign_key("members")
    # Serialized `ReceiptLine`s, so that a reprint is unaffected by later edits.
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    created_at: Mapped[datetime]
