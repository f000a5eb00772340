"""After random till operations, cancelling the slot keeps the accounts reconciled."""

from itertools import cycle

from tests.support.factories import create_slot, get_slot
from tests.support.invariants import (
    assert_amounts_within_bounds,
    assert_tickets_match_participants,
    assert_vat_reconciles,
)
from tests.support.sales import cancel_sale, get_target
from tests.support.simulation import run_simulation
from tests.support.slot_cancellations import build_decision, cancel_slot, get_preview

ACTIONS = ["gift_card", "refund", "move"]


async def cancel_open_sales(simulation):
    for record in simulation.records:
        if record.get("status") == "open":
            await cancel_sale(simulation.shop, record)


async def build_mixed_decisions(shop, bookings):
    destination = await create_slot(shop.owner, shop.activity, "2027-07-11T09:00:00Z", capacity=999)
    return [
        build_decision(booking, action, destination if action == "move" else None)
        for booking, action in zip(bookings, cycle(ACTIONS))
    ]


def sum_returned_amounts(outcome):
    gift_card_cents = outcome["giftCard"]["initialCents"] if outcome["giftCard"] else 0
    manual_cents = sum(refund["amountCents"] for refund in outcome["outstandingRefunds"])
    return gift_card_cents + outcome["recreditedCents"] + manual_cents


async def test_cancellation_after_random_operations_loses_no_cent(shop, subtests):
    simulation = await run_simulation(shop, seed=0)
    await cancel_open_sales(simulation)
    bookings = (await get_preview(shop))["bookings"]
    assert len(bookings) > len(ACTIONS), "too few bookings for seed"

    outcomes = await cancel_slot(shop, decisions=await build_mixed_decisions(shop, bookings))

    await simulation.close_cash_session()
    targets = [await get_target(shop, record) for record in simulation.records]
    with subtests.test("the slot is empty"):
        assert (await get_slot(shop))["bookedCount"] == 0
    with subtests.test("each cancelled booking gets back what it paid"):
        for booking, outcome in zip(bookings, outcomes, strict=True):
            if outcome["action"] != "move":
                assert sum_returned_amounts(outcome) == booking["paidCents"]
    with subtests.test("Z reports match the lines by VAT rate"):
        assert_vat_reconciles([report["takings"] for report in simulation.z_reports], targets)
    with subtests.test("nothing is paid or refunded beyond its amount"):
        assert_amounts_within_bounds(targets)
    with subtests.test("each participant has one valid ticket"):
        await assert_tickets_match_participants(shop, simulation.reservations)
