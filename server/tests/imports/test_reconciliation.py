"""Random edits, payments and refunds of imported records keep every report in agreement."""

from random import Random

from tests.support.factories import patch_slot
from tests.support.imports import build_reservations_csv, import_csv, list_reservations
from tests.support.invariants import (
    assert_reports_reconcile,
    assert_takings_balance,
)
from tests.support.reports import get_takings_without_till
from tests.support.simulation import Simulation


async def simulate_day(shop):
    """Return the takings of the Z report and of the payments reported apart."""
    await patch_slot(shop, capacity=1000)
    await import_csv(shop, "gift_cards", "Code;Balance\nGC-1;500")
    rows = [f"R{index};Adult;3;70,01;{index * 10}" for index in range(1, 8)]
    await import_csv(shop, "reservations", build_reservations_csv(*rows))
    simulation = Simulation(shop, Random(5), [shop.mug], shop.till["cashSession"])
    simulation.gift_card_codes.append("GC-1")
    simulation.reservations += await list_reservations(shop)
    await simulation.run_actions(40)
    await simulation.close_cash_session()
    return [simulation.z_reports[-1]["takings"], await get_takings_without_till(shop)]


async def test_reports_agree_and_leave_prepayments_out(shop, subtests):
    all_takings = await simulate_day(shop)

    with subtests.test("each report of takings adds up"):
        assert_takings_balance(all_takings)
    with subtests.test("no prepayment is a tender"):
        assert "prepaid" not in [row["method"] for item in all_takings for row in item["tenders"]]
    with subtests.test("takings match the export and the dashboard"):
        await assert_reports_reconcile(shop, all_takings)
