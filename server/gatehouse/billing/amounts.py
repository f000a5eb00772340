"""The arithmetic of discounts, units and VAT totals."""

from collections import Counter
from collections.abc import Iterable, Sequence
from decimal import ROUND_HALF_UP, Decimal

from gatehouse.billing.errors import DiscountExceedsTotalError
from gatehouse.billing.models import Allocation, Line
from gatehouse.billing.schemas import Discount, VatTotal
from gatehouse.core.money import compute_included_vat, split_amount


def compute_discount(discount: Discount, total_cents: int) -> int:
    if discount.percent is not None:
        return int((total_cents * discount.percent / 100).to_integral_value(ROUND_HALF_UP))
    amount_cents = discount.amount_cents or 0
    if amount_cents > total_cents:
        raise DiscountExceedsTotalError(amount_cents=amount_cents, total_cents=total_cents)
    return amount_cents


def split_discount(discount: Discount, totals: Sequence[int]) -> list[int]:
    """Return each line's share of a discount on the sum of `totals`."""
    return split_amount(compute_discount(discount, sum(totals)), totals)


def compute_units_amount(line: Line, unit_count: int) -> int:
    """Return what `unit_count` of the line's units cost, taking the most expensive ones."""
    full_price_qty = line.qty - line.repriced_qty
    if unit_count <= full_price_qty:
        return unit_count * line.unit_cents
    full_price_cents = full_price_qty * line.unit_cents
    unit_amounts = split_amount(line.total_cents - full_price_cents, [1] * line.repriced_qty)
    return full_price_cents + sum(unit_amounts[: unit_count - full_price_qty])


def compute_negotiated_total(line: Line, unit_cents: int) -> int:
    """A new price replaces the discount, and keeps what refunds and credit notes took off."""
    reduction_cents = max(line.qty * line.unit_cents - line.discount_cents - line.total_cents, 0)
    return max(line.qty * unit_cents - reduction_cents, 0)


def build_vat_total(vat_rate: Decimal, gross_cents: int, vat_cents: int) -> VatTotal:
    return VatTotal(
        vat_rate=vat_rate,
        gross_cents=gross_cents,
        net_cents=gross_cents - vat_cents,
        vat_cents=vat_cents,
    )


def compute_vat_totals(amounts: Iterable[tuple[Decimal, int]]) -> list[VatTotal]:
    """Round the VAT of each rate once, on the sum of its (vat_rate, gross_cents) `amounts`."""
    gross_amounts: Counter[Decimal] = Counter()
    for vat_rate, gross_cents in amounts:
        gross_amounts[vat_rate] += gross_cents
    return [
        build_vat_total(vat_rate, gross_cents, compute_included_vat(gross_cents, vat_rate))
        for vat_rate, gross_cents in sorted(gross_amounts.items())
        if gross_cents
    ]


def sum_stored_vat(allocations: Iterable[Allocation]) -> list[VatTotal]:
    gross_amounts: Counter[Decimal] = Counter()
    vat_amounts: Counter[Decimal] = Counter()
    for allocation in allocations:
        if allocation.vat_rate is not None:
            gross_amounts[allocation.vat_rate] += allocation.amount_cents
            vat_amounts[allocation.vat_rate] += allocation.vat_cents
    return [
        build_vat_total(vat_rate, gross_cents, vat_amounts[vat_rate])
        for vat_rate, gross_cents in sorted(gross_amounts.items())
        if gross_cents
    ]
