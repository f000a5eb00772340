"""With every feature of a season in use, nothing is oversold and the accounts reconcile."""

import os
from dataclasses import replace
from random import Random

import pytest
from sqlalchemy import select

from gatehouse.jobs.models import Job
from tests.season.simulation import TERMS_BY_CODE, SeasonSimulation
from tests.support.factories import create_reservation, create_slot, read_json
from tests.support.integrity import find_violations
from tests.support.invariants import (
    assert_amounts_within_bounds,
    assert_promo_limits_hold,
    assert_reports_reconcile,
    assert_takings_balance,
    assert_tenders_reconcile,
)
from tests.support.online_booking import create_online_venue, put_settings
from tests.support.pricing import build_party_rule, set_rules
from tests.support.promo_codes import create_promo_code
from tests.support.reports import get_takings_without_till
from tests.support.resources import add_activity, create_resource, create_use
from tests.support.sales import create_shop, get_target, sell_gift_card

SEED_COUNT = int(os.environ.get("PROPERTY_SEED_COUNT", "2"))
ACTION_COUNT = 100
# A Saturday and a Sunday. The simulation's clock stays on the Saturday.
START_TIMES = [f"2027-07-{day}T{time}:00+02:00" for day in (10, 11) for time in ("18:00", "18:30")]


async def create_venues(venue):
    """Treetop and the private Tour share canoes; Tour and Archery share the only guide."""
    treetop = await create_online_venue(venue)
    tour = await add_activity(treetop, "Tour", capacity=6, isPrivate=True, minPartySize=2)
    archery = await add_activity(treetop, "Archery")
    canoes = await create_resource(venue, "Canoes", 12)
    guide = await create_resource(venue, "Guide")
    await create_use(treetop, canoes, "person")
    await create_use(tour, canoes, "slot", quantity=3)
    await create_use(tour, guide, "slot", resetMin=15)
    await create_use(archery, guide, "slot")
    venues = [treetop]
    for online in (treetop, tour, archery):
        sunday_rule = build_party_rule(online.adult, {1: 3111, 4: 2699}, weekdays=[7])
        await set_rules(online, sunday_rule, build_party_rule(online.adult, {3: 2133, 5: 1777}))
        for starts_at in [*START_TIMES, "2027-07-11T10:00:00+02:00"]:
            slot = await create_slot(venue.owner, online.activity, starts_at)
            venues.append(replace(online, slot=slot))
    return venues


async def run_season(venue, clock, seed):
    shop = await create_shop(venue)
    simulation = SeasonSimulation(
        shop,
        Random(seed),
        [shop.mug],
        shop.till["cashSession"],
        clock=clock,
        venues=await create_venues(venue),
    )
    deposit = {"percent": 33, "isRefundable": seed % 2 == 1}
    read_json(await put_settings(venue, deposit=deposit, moveCutoffHours=1, cancelCutoffHours=1))
    for code, terms in TERMS_BY_CODE.items():
        await create_promo_code(venue, code=code, **terms)
    sale = await sell_gift_card(shop, 30_000)
    simulation.records.append(sale)
    simulation.gift_card_codes.append(sale["giftCards"][0]["code"])
    simulation.add_reservation(await create_reservation(venue))
    await simulation.run_actions(ACTION_COUNT)
    await venue.server.run_due_jobs()
    await simulation.close_cash_session()
    return simulation


@pytest.mark.parametrize("seed", range(SEED_COUNT))
async def test_random_season_oversells_nothing_and_reconciles(venue, clock, seed, subtests):
    simulation = await run_season(venue, clock, seed)

    targets = [await get_target(venue, record) for record in simulation.records]
    all_takings = [simulation.z_reports[0]["takings"], await get_takings_without_till(venue)]
    assert len(+simulation.success_counts) >= 14, "too few kinds of action succeeded"
    with subtests.test("takings match the payments by tender"):
        assert_tenders_reconcile(all_takings, targets)
    with subtests.test("takings match the export and the dashboard"):
        await assert_reports_reconcile(venue, all_takings)
    with subtests.test("each report of takings adds up"):
        assert_takings_balance(all_takings)
    with subtests.test("nothing is paid or refunded beyond its amount"):
        assert_amounts_within_bounds(targets)
    with subtests.test("no promo code exceeds its limit"):
        await assert_promo_limits_hold(venue)
    with subtests.test("the integrity checks pass"):
        assert await find_violations(venue) == []
    with subtests.test("no job failed"):
        select_errors = select(Job.last_error).where(Job.attempt_count > 0)
        assert (await venue.server.execute_sql(select_errors)).all() == []
