"""The only code that writes allocations, or the totals of bills and lines."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field, replace
from datetime import date
from uuid import UUID

from gatehouse.billing.amounts import compute_units_amount
from gatehouse.billing.models import (
    READER_METHODS,
    Allocation,
    AllocationCategory,
    Bill,
    Line,
    LineKind,
    Payment,
    PaymentMethod,
    PaymentStatus,
)
from gatehouse.core.clock import to_business_date
from gatehouse.core.context import Context
from gatehouse.core.money import compute_included_vat
from gatehouse.organizations.models import Location

PAYMENT_ORDER = list(LineKind)
RESTRICTED_LINE_KINDS = {
    PaymentMethod.VOUCHER: [LineKind.SERVICE],
    PaymentMethod.GIFT_CARD: [LineKind.GOODS, LineKind.SERVICE],
}


def can_pay_line(method: PaymentMethod, line: Line) -> bool:
    return line.kind in RESTRICTED_LINE_KINDS.get(method, PAYMENT_ORDER)


@dataclass(frozen=True)
class Share:
    """An amount of one payment on one line, on overpayment or on voucher excess."""

    payment: Payment
    bill_id: UUID
    line: Line | None
    category: AllocationCategory
    amount_cents: int


@dataclass
class Ledger:
    """The bills of one payment target, with all their lines, payments and allocations.

    VAT is rounded per rate on the cumulative amount of all bills that were paid together, so
    `allocations` also holds the rows of such bills that are not in `bills`.
    """

    context: Context
    location: Location
    bills: dict[UUID, Bill] = field(default_factory=dict)
    lines: list[Line] = field(default_factory=list)
    payments: dict[UUID, Payment] = field(default_factory=dict)
    allocations: list[Allocation] = field(default_factory=list)
    # What the target's invoice claims, by bill id. A payment covers this before anything else.
    invoiced_cents: Counter[UUID] = field(default_factory=Counter)

    @property
    def business_date(self) -> date:
        return to_business_date(self.context.now, self.location.timezone)

    @property
    def total_cents(self) -> int:
        return sum(bill.total_cents for bill in self.bills.values())

    @property
    def paid_cents(self) -> int:
        return sum(bill.paid_cents for bill in self.bills.values())

    @property
    def balance_cents(self) -> int:
        return self.total_cents - self.paid_cents

    @property
    def overpayment_cents(self) -> int:
        return self.paid_cents - sum(line.paid_cents for line in self.lines)

    @property
    def pending_cents(self) -> int:
        """The amount that card payments reserve while the reader's answer is unknown."""
        return sum(
            payment.amount_cents
            for payment in self.payments.values()
            if payment.status is PaymentStatus.PENDING and payment.method in READER_METHODS
        )

    def sum_unpaid_lines(self, method: PaymentMethod) -> int:
        lines = [line for line in self.lines if can_pay_line(method, line)]
        return sum(line.total_cents - line.paid_cents for line in lines)

    def add_bill(self) -> Bill:
        bill = Bill(location_id=self.location.id, total_cents=0, paid_cents=0)
        self.bills[bill.id] = self.context.add_record(bill)
        return bill

    def add_line(self, bill: Bill, line: Line) -> Line:
        line.location_id = self.location.id
        line.bill_id = bill.id
        line.total_cents = line.paid_cents = line.refunded_cents = line.refunded_qty = 0
        self.lines.append(self.context.add_record(line))
        self.set_line_price(line, line.unit_cents)
        return line

    def set_line_price(self, line: Line, unit_cents: int) -> None:
        """Replace any discount. Call `rebalance_allocations` after the last change to the lines."""
        line.unit_cents = unit_cents
        line.repriced_qty = line.discount_cents = line.promo_cents = 0
        line.discount_reason = line.promo_code_id = line.promo_code = None
        self._change_line_total(line, line.qty * unit_cents - line.total_cents)

    def reprice_line(self, line: Line, unit_cents: int) -> None:
        """Keep the amount that discounts and refunds took off; units made free stay free.

        Call `rebalance_allocations` after the last change to the lines.
        """
        previous_reduction_cents = line.qty * line.unit_cents - line.total_cents
        reduction_cents = line.repriced_qty * unit_cents
        if not 0 < line.repriced_qty * line.unit_cents == previous_reduction_cents:
            reduction_cents = min(reduction_cents, previous_reduction_cents)
        if line.discount_cents:
            delta_cents = reduction_cents - previous_reduction_cents
            line.discount_cents = max(line.discount_cents + delta_cents, 0)
        line.unit_cents = unit_cents
        self._change_line_total(line, line.qty * unit_cents - reduction_cents - line.total_cents)

    def set_line_quantity(self, line: Line, qty: int) -> None:
        """Add units at the full price, or remove units with their share of any discount.

        Call `rebalance_allocations` after the last change to the lines.
        """
        if qty >= line.qty:
            self._change_line_total(line, (qty - line.qty) * line.unit_cents)
        else:
            self._change_line_total(line, -compute_units_amount(line, line.qty - qty))
        if qty < line.repriced_qty:
            line.discount_cents = min(
                -(-line.discount_cents * qty // line.repriced_qty),
                max(qty * line.unit_cents - line.total_cents, 0),
            )
            line.promo_cents = min(
                -(-line.promo_cents * qty // line.repriced_qty), line.discount_cents
            )
            line.repriced_qty = qty
        line.qty = qty

    def set_line_total(self, line: Line, total_cents: int) -> None:
        """Call `rebalance_allocations` after the last change to the lines."""
        line.repriced_qty = line.qty
        self._change_line_total(line, total_cents - line.total_cents)

    def set_line_discount(self, line: Line, discount_cents: int, reason: str | None) -> None:
        """`discount_cents` includes the line's `promo_cents`; `reason` is for the rest.

        Call `rebalance_allocations` after the last change to the lines.
        """
        self.set_line_total(line, line.total_cents + line.discount_cents - discount_cents)
        line.discount_cents = discount_cents
        line.discount_reason = reason if discount_cents > line.promo_cents else None

    def set_line_promo(self, line: Line, promo_cents: int, promo_code_id: UUID, code: str) -> None:
        """Replace the promo code's part of the discount, and keep as much of the rest as fits.

        Call `rebalance_allocations` after the last change to the lines.
        """
        if promo_cents == line.promo_cents:
            return
        max_cents = line.total_cents + line.discount_cents
        discount_cents = min(line.discount_cents - line.promo_cents + promo_cents, max_cents)
        line.promo_cents = min(promo_cents, max_cents)
        line.promo_code_id = promo_code_id if line.promo_cents else None
        line.promo_code = code if line.promo_cents else None
        self.set_line_discount(line, discount_cents, line.discount_reason)

    def list_shares(self) -> list[Share]:
        """Return what is left of each payment after its refunds, oldest payment first."""
        amounts: Counter[tuple[UUID, UUID, UUID | None, AllocationCategory]] = Counter()
        for row in self.allocations:
            if row.bill_id in self.bills:
                payment_id = self.payments[row.payment_id].original_payment_id or row.payment_id
                amounts[payment_id, row.bill_id, row.line_id, row.category] += row.amount_cents
        lines: dict[UUID | None, Line] = {line.id: line for line in self.lines}
        shares = [
            Share(self.payments[payment_id], bill_id, lines.get(line_id), category, amount_cents)
            for (payment_id, bill_id, line_id, category), amount_cents in amounts.items()
            if amount_cents > 0
        ]
        return sorted(shares, key=lambda share: share.payment.id)

    def allocate_payment(self, payment: Payment) -> None:
        """Spread a succeeded payment over the unpaid lines; what is left is an overpayment."""
        amount_cents = payment.amount_cents - payment.excess_cents
        amount_cents = self._pay_lines(payment, amount_cents, self.lines, only_invoiced=True)
        remainders = {
            AllocationCategory.OVERPAYMENT: self._pay_lines(payment, amount_cents, self.lines),
            AllocationCategory.VOUCHER_EXCESS: payment.excess_cents,
        }
        for category, remainder_cents in remainders.items():
            self.append_allocation(Share(payment, min(self.bills), None, category, remainder_cents))

    def rebalance_allocations(self) -> None:
        """Move money from overpaid lines to overpayment, then from there to unpaid lines."""
        for share in reversed(self.list_shares()):
            if line := share.line:
                moved_cents = min(share.amount_cents, max(line.paid_cents - line.total_cents, 0))
                self.move_to_overpayment(replace(share, amount_cents=moved_cents))
        for share in self.list_shares():
            if share.category is AllocationCategory.OVERPAYMENT:
                lines = [line for line in self.lines if line.bill_id == share.bill_id]
                remainder_cents = self._pay_lines(
                    share.payment, share.amount_cents, lines, is_reallocation=True
                )
                # A payment can only be allocated to the bills that it was made for.
                lines = [line for line in self.lines if line.bill_id in share.payment.bill_ids]
                remainder_cents = self._pay_lines(
                    share.payment, remainder_cents, lines, is_reallocation=True, only_invoiced=True
                )
                self.append_allocation(
                    replace(share, amount_cents=remainder_cents - share.amount_cents),
                    is_reallocation=True,
                )

    def move_to_overpayment(self, share: Share) -> Share:
        """Reallocate `share` from its line, and return the resulting overpayment share."""
        moved_share = replace(share, line=None, category=AllocationCategory.OVERPAYMENT)
        for row in (replace(share, amount_cents=-share.amount_cents), moved_share):
            self.append_allocation(row, is_reallocation=True)
        return moved_share

    def append_allocation(self, share: Share, *, is_reallocation: bool = False) -> None:
        if share.amount_cents == 0:
            return
        line = share.line
        allocation = Allocation(
            location_id=self.location.id,
            bill_id=share.bill_id,
            payment_id=share.payment.id,
            line_id=line.id if line else None,
            category=share.category,
            amount_cents=share.amount_cents,
            vat_rate=line.vat_rate if line else None,
            vat_cents=self._compute_vat_increment(line, share.amount_cents) if line else 0,
            is_reallocation=is_reallocation,
            business_date=self.business_date if is_reallocation else share.payment.business_date,
        )
        self.allocations.append(self.context.add_record(allocation))
        if share.category is not AllocationCategory.VOUCHER_EXCESS:
            self.bills[share.bill_id].paid_cents += share.amount_cents
        if line:
            line.paid_cents += share.amount_cents

    def _change_line_total(self, line: Line, delta_cents: int) -> None:
        self.bills[line.bill_id].total_cents += delta_cents
        line.total_cents += delta_cents

    def _pay_lines(
        self,
        payment: Payment,
        amount_cents: int,
        lines: Iterable[Line],
        *,
        is_reallocation: bool = False,
        only_invoiced: bool = False,
    ) -> int:
        """Allocate up to `amount_cents` to the `lines` that the method may pay; return the rest."""
        payable_lines = [line for line in lines if can_pay_line(payment.method, line)]
        for line in sorted(payable_lines, key=lambda line: PAYMENT_ORDER.index(line.kind)):
            share_cents = min(amount_cents, line.total_cents - line.paid_cents)
            if only_invoiced:
                paid_cents = self.bills[line.bill_id].paid_cents
                share_cents = max(
                    min(share_cents, self.invoiced_cents[line.bill_id] - paid_cents), 0
                )
            share = Share(payment, line.bill_id, line, AllocationCategory(line.kind), share_cents)
            self.append_allocation(share, is_reallocation=is_reallocation)
            amount_cents -= share_cents
        return amount_cents

    def _compute_vat_increment(self, line: Line, amount_cents: int) -> int:
        previous = [row for row in self.allocations if row.vat_rate == line.vat_rate]
        gross_cents = sum(row.amount_cents for row in previous) + amount_cents
        stored_vat_cents = sum(row.vat_cents for row in previous)
        return compute_included_vat(gross_cents, line.vat_rate) - stored_vat_cents
