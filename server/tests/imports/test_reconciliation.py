"""Random edits, payments and refunds of imported records keep every report in agreement."""

from random import Random

from tests.sales.simulation import Simulation
from tests.support.factories import get_json, patch_slot
from tests.support.imports import build_reservations_csv, import_csv, list_reservations
from tests.support.reports import TODAY, get_dashboard, read_export_rows

PART_NAMES = ["revenueCents", "giftCardCents", "overpaymentCents", "voucherExcessCents"]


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
    parameters = {"locationId": shop.location["id"], "date": TODAY}
    return [
        simulation.z_reports[-1]["takings"],
        await get_json(shop.owner, "/takings-without-till", **parameters),
    ]


async def test_reports_agree_and_leave_prepayments_out(shop):
    all_takings = await simulate_day(shop)

    rows = await read_export_rows(shop, "transactions")
    for takings in all_takings:
        assert takings["totalCents"] == sum(takings[name] for name in PART_NAMES)
        assert "prepaid" not in [tender["method"] for tender in takings["tenders"]]
    assert sum(int(row["Gross"].replace(".", "")) for row in rows) == sum(
        takings["totalCents"] for takings in all_takings
    )
    assert (await get_dashboard(shop.owner))["revenueCents"] == sum(
        takings["revenueCents"] for takings in all_takings
    )
