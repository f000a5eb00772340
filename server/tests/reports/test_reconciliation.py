"""For a random month, the dashboard, the export and the Z reports agree to the cent."""

from collections import Counter
from datetime import date, timedelta
from decimal import Decimal
from random import Random

from tests.support.documents import (
    build_line,
    get_document,
    issue_document,
    pay_invoice,
    run_action,
)
from tests.support.factories import patch_slot
from tests.support.reports import TODAY, get_dashboard, get_takings_without_till, read_export_rows
from tests.support.sales import sell_gift_card
from tests.support.simulation import Simulation

DATES = [str(date.fromisoformat(TODAY) + timedelta(days=offset)) for offset in range(0, 29, 4)]
BREAKDOWNS = [["days"], ["locations"], ["tenders"], ["sources"], ["activities", "products"]]


async def issue_random_invoice(simulation):
    shop, random = simulation.shop, simulation.random
    lines = [build_line(random.randint(100, 9999), vat_rate=rate) for rate in ("5.5", "20")]
    invoice = await issue_document(shop, lines=lines)
    for method in ("transfer", "cheque"):
        amount_cents = random.randint(1, invoice["totalCents"] // 2)
        await pay_invoice(shop, invoice, amount_cents, method=method)
    if random.random() < 0.5:
        await run_action(shop, await get_document(shop, invoice), "credit-notes")


async def simulate_month(shop, clock):
    """Return the takings of every Z report and of the payments reported apart."""
    await patch_slot(shop, capacity=1000)
    simulation = Simulation(shop, Random(11), [shop.mug], shop.till["cashSession"])
    simulation.gift_card_codes.append((await sell_gift_card(shop, 30_000))["giftCards"][0]["code"])
    all_takings = []
    for business_date in DATES:
        await simulation.run_actions(8)
        await issue_random_invoice(simulation)
        await simulation.close_cash_session()
        all_takings += [
            simulation.z_reports[-1]["takings"],
            await get_takings_without_till(shop, business_date),
        ]
        if business_date != DATES[-1]:
            clock.advance_time(days=4)
    return all_takings


def sum_column(rows, column, *categories):
    return sum(int(Decimal(row[column]) * 100) for row in rows if row["Category"] in categories)


async def test_dashboard_export_and_z_reports_agree(shop, clock, subtests):
    all_takings = await simulate_month(shop, clock)

    dashboard = await get_dashboard(shop.owner, DATES[0], DATES[-1])
    rows = await read_export_rows(shop, "transactions", DATES[0], DATES[-1])
    z_totals = Counter()
    for takings in all_takings:
        z_totals.update({name: value for name, value in takings.items() if name.endswith("Cents")})
    vat_cents = sum(row["vatCents"] for takings in all_takings for row in takings["vatRates"])
    with subtests.test("the dashboard matches the Z reports"):
        assert dashboard["revenueCents"] == z_totals["revenueCents"] > 0
    with subtests.test("the export matches the Z reports by category"):
        assert sum_column(rows, "Gross", "Goods", "Services") == z_totals["revenueCents"]
        assert sum_column(rows, "Gross", "Gift card liability") == z_totals["giftCardCents"]
        assert sum_column(rows, "Gross", "Overpayment") == z_totals["overpaymentCents"]
        assert sum_column(rows, "Gross", "Voucher excess") == z_totals["voucherExcessCents"]
    with subtests.test("the export matches the VAT of the Z reports"):
        assert sum_column(rows, "VAT", "Goods", "Services") == vat_cents
    for breakdown in BREAKDOWNS:
        with subtests.test("the breakdown adds up to the revenue", breakdown=breakdown):
            revenues = [row["revenueCents"] for name in breakdown for row in dashboard[name]]
            assert sum(revenues) == dashboard["revenueCents"]
