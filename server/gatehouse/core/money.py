"""Integer-cent arithmetic."""

from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal


def compute_included_vat(gross_cents: int, vat_rate: Decimal) -> int:
    """Return the VAT in `gross_cents`, rounded half up."""
    vat_cents = gross_cents * vat_rate / (100 + vat_rate)
    return int(vat_cents.to_integral_value(ROUND_HALF_UP))


def split_amount(amount_cents: int, weights: Sequence[int]) -> list[int]:
    """Split `amount_cents` in proportion to `weights`, by largest remainder (ties: first index)."""
    if amount_cents == 0:
        return [0] * len(weights)
    divisions = [divmod(amount_cents * weight, sum(weights)) for weight in weights]
    shares = [quotient for quotient, _ in divisions]
    indexes = sorted(range(len(weights)), key=lambda index: -divisions[index][1])
    for index in indexes[: amount_cents - sum(shares)]:
        shares[index] += 1
    return shares
