"""Whatever happens at a till, the books agree. A failure is reproduced by its seed."""

import os
from collections import Counter
from decimal import Decimal
from random import Random

import pytest

from gatehouse.core.money import compute_included_vat
from tests.sales.simulation import Simulation
from tests.support.factories import get_reservation, patch_slot
from tests.support.integrity import find_violations
from tests.support.inventory import create_product
from tests.support.pricing import build_party_rule, set_rules
from tests.support.sales import get_target, sell_gift_card

SEED_COUNT = int(os.environ.get("PROPERTY_SEED_COUNT", "3"))
CASH_SESSION_COUNT = 3
ACTIONS_PER_CASH_SESSION = 20


async def run_simulation(shop, seed):
    await patch_slot(shop, capacity=1000)
    await set_rules(shop, build_party_rule(shop.adult, {3: 2133, 5: 1777}))
    products = [
        shop.mug,
        await create_product(shop, name="Postcard", priceCents=383, vatRate="5.5"),
        await create_product(shop, name="Crêpe", priceCents=417, vatRate="10"),
    ]
    simulation = Simulation(shop, Random(seed), products, shop.till["cashSession"])
    sale = await sell_gift_card(shop, 30_000)
    simulation.records.append(sale)
    simulation.gift_card_codes.append(sale["giftCards"][0]["code"])
    for _ in range(CASH_SESSION_COUNT):
        await simulation.run_actions(ACTIONS_PER_CASH_SESSION)
        await simulation.close_cash_session()
    return simulation


def sum_by_key(pairs):
    """Add up (key, cents) pairs, leaving out the keys that sum to zero."""
    totals = Counter()
    for key, amount_cents in pairs:
        totals[key] += amount_cents
    return {key: amount_cents for key, amount_cents in totals.items() if amount_cents}


def sum_revenue_by_rate(target):
    lines = [line for line in target["lines"] if line["kind"] != "gift_card"]
    return sum_by_key((line["vatRate"], line["paidCents"]) for line in lines)


def assert_z_report_balances(takings):
    parts = ["revenueCents", "giftCardCents", "overpaymentCents", "voucherExcessCents"]
    assert sum(takings[part] for part in parts) == takings["totalCents"]
    assert sum(row["totalCents"] for row in takings["tenders"]) == takings["totalCents"]
    assert sum(row["grossCents"] for row in takings["vatRates"]) == takings["revenueCents"]


def assert_tenders_reconcile(all_takings, targets):
    assert sum_by_key(
        (row["method"], row["totalCents"]) for takings in all_takings for row in takings["tenders"]
    ) == sum_by_key(
        (payment["method"], payment["amountCents"])
        for target in targets
        for payment in target["payments"]
        if payment["status"] == "succeeded"
    )


def assert_vat_reconciles(all_takings, targets):
    """The stored VAT equals that of each sale or reservation, rounded once per rate."""
    rows = [row for takings in all_takings for row in takings["vatRates"]]
    revenues = [pair for target in targets for pair in sum_revenue_by_rate(target).items()]
    assert sum_by_key((row["vatRate"], row["grossCents"]) for row in rows) == sum_by_key(revenues)
    assert sum_by_key((row["vatRate"], row["vatCents"]) for row in rows) == sum_by_key(
        (rate, compute_included_vat(gross_cents, Decimal(rate))) for rate, gross_cents in revenues
    )


def assert_target_is_consistent(target):
    for line in target["lines"]:
        assert 0 <= line["paidCents"] <= line["totalCents"]
    for payment in target["payments"]:
        assert 0 <= payment["refundedCents"] <= max(payment["amountCents"], 0)
    assert target["overpaymentCents"] >= 0


async def assert_tickets_match_participants(shop, reservation):
    detail = await get_reservation(shop, reservation)
    has_tickets = detail["status"] not in ("pending", "cancelled")
    valid_count = sum(ticket["status"] == "valid" for ticket in detail["tickets"])
    assert valid_count == (detail["participantCount"] if has_tickets else 0)


@pytest.mark.parametrize("seed", range(SEED_COUNT))
async def test_random_trading_keeps_the_books_and_z_reports_reconciled(shop, seed):
    simulation = await run_simulation(shop, seed)

    targets = [await get_target(shop, record) for record in simulation.records]
    all_takings = [report["takings"] for report in simulation.z_reports]
    assert len(+simulation.success_counts) >= 12, "too few kinds of action succeeded"
    assert await find_violations(shop) == []
    assert_tenders_reconcile(all_takings, targets)
    assert_vat_reconciles(all_takings, targets)
    for takings in all_takings:
        assert_z_report_balances(takings)
    for target in targets:
        assert_target_is_consistent(target)
    for reservation in simulation.reservations:
        await assert_tickets_match_participants(shop, reservation)
