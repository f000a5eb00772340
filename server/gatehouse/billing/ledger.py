"""The only code that writes allocations, or the totals of bills and lines."""

from collections import Counter
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from gatehouse.billing.models import Allocation, Bill, Line, LineKind, Payment
from gatehouse.core.clock import to_business_date
from gatehouse.core.context import Context
from gatehouse.core.money import compute_included_vat
from gatehouse.organizations.models import Location
from gatehouse.organizations.service import get_location

PAYMENT_ORDER = list(LineKind)


@dataclass
class Ledger:
    """The locked bills of one payment target, with all their lines and allocations.

    VAT is rounded per rate on the cumulative amount of the whole ledger.
    """

    context: Context
    location: Location
    bills: dict[UUID, Bill]
    lines: list[Line]
    allocations: list[Allocation]

    @property
    def business_date(self) -> date:
        return to_business_date(self.context.now, self.location.timezone)

    @property
    def paid_cents(self) -> int:
        return sum(bill.paid_cents for bill in self.bills.values())

    @property
    def balance_cents(self) -> int:
        return sum(bill.balance_cents for bill in self.bills.values())

    def add_bill(self) -> Bill:
        bill = Bill(location_id=self.location.id, total_cents=0, paid_cents=0)
        self.bills[bill.id] = self.context.add_record(bill)
        return bill

    def add_line(self, bill: Bill, line: Line) -> Line:
        line.location_id = self.location.id
        line.bill_id = bill.id
        line.total_cents = 0
        line.paid_cents = 0
        self.lines.append(self.context.add_record(line))
        self.set_line_quantity(line, line.qty)
        return line

    def set_line_quantity(self, line: Line, qty: int) -> None:
        """Call `rebalance_allocations` after the last change to the lines."""
        line.qty = qty
        self.set_line_total(line, qty * line.unit_cents)

    def set_line_total(self, line: Line, total_cents: int) -> None:
        """Call `rebalance_allocations` after the last change to the lines."""
        self.bills[line.bill_id].total_cents += total_cents - line.total_cents
        line.total_cents = total_cents

    def allocate_payment(self, payment: Payment) -> None:
        """Spread a succeeded payment over the unpaid lines; any excess is an overpayment."""
        excess_cents = self._pay_lines(payment.id, payment.amount_cents, self.lines)
        self._append_allocation(payment.id, next(iter(self.bills)), None, excess_cents)

    def rebalance_allocations(self) -> None:
        """Move money from overpaid lines to overpayment, then from there to unpaid lines."""
        for line in self.lines:
            for payment_id, net_cents in reversed(self._sum_by_payment(line.bill_id, line.id)):
                moved_cents = min(net_cents, max(line.paid_cents - line.total_cents, 0))
                self._append_allocation(payment_id, line.bill_id, line, -moved_cents)
                self._append_allocation(payment_id, line.bill_id, None, moved_cents)
        for bill_id in self.bills:
            bill_lines = [line for line in self.lines if line.bill_id == bill_id]
            for payment_id, net_cents in self._sum_by_payment(bill_id, None):
                moved_cents = net_cents - self._pay_lines(payment_id, net_cents, bill_lines)
                self._append_allocation(payment_id, bill_id, None, -moved_cents)

    def _sum_by_payment(self, bill_id: UUID, line_id: UUID | None) -> list[tuple[UUID, int]]:
        """Return each payment's positive net amount on a line or on overpayment, oldest first."""
        net_cents: Counter[UUID] = Counter()
        for allocation in self.allocations:
            if allocation.bill_id == bill_id and allocation.line_id == line_id:
                net_cents[allocation.payment_id] += allocation.amount_cents
        return [(payment_id, cents) for payment_id, cents in net_cents.items() if cents > 0]

    def _pay_lines(self, payment_id: UUID, amount_cents: int, lines: Sequence[Line]) -> int:
        """Allocate up to `amount_cents` to `lines`, and return what is left."""
        for line in sorted(lines, key=lambda line: PAYMENT_ORDER.index(line.kind)):
            share_cents = min(amount_cents, line.total_cents - line.paid_cents)
            self._append_allocation(payment_id, line.bill_id, line, share_cents)
            amount_cents -= share_cents
        return amount_cents

    def _append_allocation(
        self, payment_id: UUID, bill_id: UUID, line: Line | None, amount_cents: int
    ) -> None:
        if amount_cents == 0:
            return
        allocation = Allocation(
            location_id=self.location.id,
            bill_id=bill_id,
            payment_id=payment_id,
            line_id=line.id if line else None,
            amount_cents=amount_cents,
            vat_rate=line.vat_rate if line else None,
            vat_cents=self._compute_vat_increment(line, amount_cents) if line else 0,
            business_date=self.business_date,
        )
        self.allocations.append(self.context.add_record(allocation))
        self.bills[bill_id].paid_cents += amount_cents
        if line:
            line.paid_cents += amount_cents

    def _compute_vat_increment(self, line: Line, amount_cents: int) -> int:
        previous = [row for row in self.allocations if row.vat_rate == line.vat_rate]
        gross_cents = sum(row.amount_cents for row in previous) + amount_cents
        stored_vat_cents = sum(row.vat_cents for row in previous)
        return compute_included_vat(gross_cents, line.vat_rate) - stored_vat_cents


def create_ledger(context: Context, location: Location) -> Ledger:
    return Ledger(context, location, bills={}, lines=[], allocations=[])


async def lock_ledger(context: Context, location_id: UUID, bill_ids: Collection[UUID]) -> Ledger:
    location = await get_location(context, location_id)
    bills = await context.db_session.scalars(
        context.select_records(Bill)
        .where(Bill.id.in_(bill_ids))
        .order_by(Bill.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    lines = await context.db_session.scalars(
        context.select_records(Line)
        .where(Line.bill_id.in_(bill_ids))
        .order_by(Line.id)
        .execution_options(populate_existing=True)
    )
    allocations = await context.db_session.scalars(
        context.select_records(Allocation)
        .where(Allocation.bill_id.in_(bill_ids))
        .order_by(Allocation.id)
    )
    return Ledger(
        context, location, {bill.id: bill for bill in bills}, list(lines), list(allocations)
    )
