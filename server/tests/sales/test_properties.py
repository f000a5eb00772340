"""After random till operations, the accounts reconcile. A failure is reproduced by its seed."""

import os

import pytest

from tests.support.invariants import (
    assert_amounts_within_bounds,
    assert_takings_balance,
    assert_tenders_reconcile,
    assert_tickets_match_participants,
    assert_vat_reconciles,
)
from tests.support.sales import get_target
from tests.support.simulation import (
    run_simulation,
)

SEED_COUNT = int(os.environ.get("PROPERTY_SEED_COUNT", "3"))


@pytest.mark.parametrize("seed", range(SEED_COUNT))
async def test_random_operations_keep_the_accounts_reconciled(shop, seed, subtests):
    simulation = await run_simulation(shop, seed)

    targets = [await get_target(shop, record) for record in simulation.records]
    all_takings = [report["takings"] for report in simulation.z_reports]
    assert len(+simulation.success_counts) >= 12, "too few kinds of action succeeded"
    with subtests.test("Z reports match the payments by tender"):
        assert_tenders_reconcile(all_takings, targets)
    with subtests.test("Z reports match the lines by VAT rate"):
        assert_vat_reconciles(all_takings, targets)
    with subtests.test("each Z report adds up"):
        assert_takings_balance(all_takings)
    with subtests.test("nothing is paid or refunded beyond its amount"):
        assert_amounts_within_bounds(targets)
    with subtests.test("each participant has one valid ticket"):
        await assert_tickets_match_participants(shop, simulation.reservations)
