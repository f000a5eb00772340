from decimal import Decimal

import pytest

from gatehouse.core.money import compute_included_vat, split_amount


@pytest.mark.parametrize(
    ("gross_cents", "vat_rate", "expected_vat_cents"),
    [(3800, "5.5", 198), (1050, "10", 95), (3, "20", 1), (1000, "0", 0)],
)
def test_included_vat_rounds_half_up(gross_cents, vat_rate, expected_vat_cents):
    assert compute_included_vat(gross_cents, Decimal(vat_rate)) == expected_vat_cents


def test_split_gives_remaining_cents_to_the_largest_remainders():
    assert split_amount(100, [1, 2, 4]) == [14, 29, 57]
