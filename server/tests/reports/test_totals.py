"""The dashboard gives the same figures from its stored totals as from the source rows."""

from datetime import datetime

import pytest
from sqlalchemy import func, select, update

from gatehouse.reports.models import Measure, ReportTotal, Span, stale_report_days
from gatehouse.reports.refresh import refresh_report_totals
from tests.support.documents import issue_document, pay_invoice
from tests.support.factories import (
    create_payment,
    create_reservation,
    patch_slot,
    post_json,
    scan_ticket,
)
from tests.support.integrity import find_violations
from tests.support.reports import TODAY, get_dashboard
from tests.support.resources import make_private
from tests.support.sales import sell_mugs

# Two whole months and parts of two others.
SUMMER = ("2027-05-20", "2027-08-10")


async def refresh_totals(venue):
    count_stale_days = select(func.count()).select_from(stale_report_days)
    while (await venue.server.execute_sql(count_stale_days)).scalar_one():
        await venue.server.run_operation(refresh_report_totals)


async def admit_visitor(venue):
    reservation = await create_reservation(venue)
    await scan_ticket(venue, reservation["tickets"][0]["code"])
    return reservation


@pytest.mark.parametrize("period", [(TODAY, TODAY), SUMMER, ("2027-07-11", "2027-08-31")])
async def test_refresh_changes_no_figure(shop, period):
    await sell_mugs(shop)
    await create_payment(shop, await admit_visitor(shop), 5000)
    await pay_invoice(shop, await issue_document(shop), 10000, receivedOn="2027-05-25")
    expected_dashboard = await get_dashboard(shop.owner, *period)

    await refresh_totals(shop)

    assert await get_dashboard(shop.owner, *period) == expected_dashboard


async def test_sale_counts_before_the_next_refresh(shop):
    await sell_mugs(shop)
    await refresh_totals(shop)

    await sell_mugs(shop)

    assert (await get_dashboard(shop.owner, *SUMMER))["revenueCents"] == 2400


async def test_undone_check_in_leaves_the_stored_visitors(venue):
    reservation = await admit_visitor(venue)
    await refresh_totals(venue)

    await post_json(venue.owner, f"/reservations/{reservation['id']}/undo-check-in")

    assert (await get_dashboard(venue.owner, *SUMMER))["visitorCount"] == 0


async def test_capacity_change_reaches_the_stored_occupancy(venue):
    await create_reservation(venue)
    await refresh_totals(venue)

    await patch_slot(venue, capacity=4)

    assert (await get_dashboard(venue.owner, *SUMMER))["occupancyPercent"] == 50


async def test_deposit_and_balance_on_different_days_are_one_basket(venue, clock):
    reservation = await create_reservation(venue)
    await create_payment(venue, reservation, 1000)
    clock.now = datetime.fromisoformat("2027-07-12T10:00:00+02:00")
    await create_payment(venue, reservation, 4000)

    await refresh_totals(venue)

    assert (await get_dashboard(venue.owner, *SUMMER))["averageBasketCents"] == 5000
    assert (await get_dashboard(venue.owner, "2027-07-12"))["averageBasketCents"] == 4000


async def test_backdated_transfer_joins_the_stored_basket(venue):
    invoice = await issue_document(venue)
    await pay_invoice(venue, invoice, 10000)
    await refresh_totals(venue)

    await pay_invoice(venue, invoice, 5000, receivedOn="2027-06-15")

    assert (await get_dashboard(venue.owner, *SUMMER))["averageBasketCents"] == 15000


@pytest.mark.parametrize("span", list(Span))
async def test_integrity_check_finds_a_wrong_total(shop, span):
    await sell_mugs(shop)
    await refresh_totals(shop)
    revenue = update(ReportTotal).filter_by(
        location_id=shop.location["id"], span=span, measure=Measure.REVENUE
    )

    await shop.server.execute_sql(revenue.values(value=1100))
    violations = await find_violations(shop)
    await shop.server.execute_sql(revenue.values(value=1200))

    assert len(violations) == 1
    assert f"span={span}" in violations[0]
    assert "missing_value=100" in violations[0]


async def test_stored_occupancy_follows_a_booked_slot_that_becomes_private(shop):
    await create_reservation(shop)
    await refresh_totals(shop)

    await make_private(shop)

    assert (await get_dashboard(shop.owner))["occupancyPercent"] == 100
