"""What must hold after a simulation. It is slow, so its test checks each invariant as a subtest."""

from collections import Counter
from decimal import Decimal

from gatehouse.core.money import compute_included_vat
from tests.support.factories import (
    get_reservation,
)
from tests.support.promo_codes import list_promo_codes
from tests.support.reports import get_dashboard, read_export_rows


def sum_by_key(pairs):
    """Add up (key, cents) pairs, leaving out the keys that sum to zero."""
    totals = Counter()
    for key, amount_cents in pairs:
        totals[key] += amount_cents
    return {key: amount_cents for key, amount_cents in totals.items() if amount_cents}


def sum_revenue_by_rate(target):
    lines = [line for line in target["lines"] if line["kind"] != "gift_card"]
    return sum_by_key((line["vatRate"], line["paidCents"]) for line in lines)


def assert_takings_balance(all_takings):
    parts = ["revenueCents", "giftCardCents", "overpaymentCents", "voucherExcessCents"]
    for takings in all_takings:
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
        if payment["status"] == "succeeded" and payment["method"] != "prepaid"
    )


def assert_vat_reconciles(all_takings, targets):
    """The stored VAT equals that of each sale or reservation, rounded once per rate."""
    rows = [row for takings in all_takings for row in takings["vatRates"]]
    revenues = [pair for target in targets for pair in sum_revenue_by_rate(target).items()]
    assert sum_by_key((row["vatRate"], row["grossCents"]) for row in rows) == sum_by_key(revenues)
    assert sum_by_key((row["vatRate"], row["vatCents"]) for row in rows) == sum_by_key(
        (rate, compute_included_vat(gross_cents, Decimal(rate))) for rate, gross_cents in revenues
    )


def assert_amounts_within_bounds(targets):
    for target in targets:
        for line in target["lines"]:
            assert 0 <= line["paidCents"] <= line["totalCents"]
        for payment in target["payments"]:
            assert 0 <= payment["refundedCents"] <= max(payment["amountCents"], 0)
        assert target["overpaymentCents"] >= 0


async def assert_tickets_match_participants(venue, reservations):
    for reservation in reservations:
        detail = await get_reservation(venue, reservation)
        has_tickets = detail["status"] not in ("pending", "cancelled")
        valid_count = sum(ticket["status"] == "valid" for ticket in detail["tickets"])
        assert valid_count == (detail["participantCount"] if has_tickets else 0)


async def assert_promo_limits_hold(venue):
    for row in await list_promo_codes(venue):
        assert row["maxUseCount"] is None or row["useCount"] <= row["maxUseCount"]


async def assert_reports_reconcile(venue, all_takings):
    rows = await read_export_rows(venue, "transactions")
    assert sum(int(row["Gross"].replace(".", "")) for row in rows) == sum(
        takings["totalCents"] for takings in all_takings
    )
    assert (await get_dashboard(venue.owner))["revenueCents"] == sum(
        takings["revenueCents"] for takings in all_takings
    )
