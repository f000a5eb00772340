"""After random trading, cancelling the slot keeps the books reconciled."""

import pytest

from tests.sales.test_properties import (
    assert_target_is_consistent,
    assert_tickets_match_participants,
    assert_vat_reconciles,
    run_simulation,
)
from tests.support.factories import create_slot, get_slot
from tests.support.sales import cancel_sale, get_target
from tests.support.slot_cancellations import build_decision, cancel_slot, get_preview

ACTIONS = ["gift_card", "refund", "move"]


@pytest.mark.parametrize("seed", [0])
async def test_cancellation_after_random_trading_loses_no_cent(shop, seed):
    simulation = await run_simulation(shop, seed)
    for record in simulation.records:
        if record.get("status") == "open":
            await cancel_sale(shop, record)
    destination = await create_slot(shop.owner, shop.activity, "2027-07-11T09:00:00Z", capacity=999)
    bookings = (await get_preview(shop))["bookings"]
    actions = [ACTIONS[index % len(ACTIONS)] for index in range(len(bookings))]
    decisions = [
        build_decision(booking, action, destination if action == "move" else None)
        for booking, action in zip(bookings, actions, strict=True)
    ]

    outcomes = await cancel_slot(shop, decisions=decisions)

    assert len(bookings) > len(ACTIONS), "too few bookings for seed"
    assert (await get_slot(shop))["bookedCount"] == 0
    for booking, outcome in zip(bookings, outcomes, strict=True):
        if outcome["action"] != "move":
            assert sum_returned_amounts(outcome) == booking["paidCents"]
    await simulation.close_cash_session()
    targets = [await get_target(shop, record) for record in simulation.records]
    assert_vat_reconciles([report["takings"] for report in simulation.z_reports], targets)
    for target in targets:
        assert_target_is_consistent(target)
    for reservation in simulation.reservations:
        await assert_tickets_match_participants(shop, reservation)


def sum_returned_amounts(outcome):
    gift_card_cents = outcome["giftCard"]["initialCents"] if outcome["giftCard"] else 0
    manual_cents = sum(refund["amountCents"] for refund in outcome["outstandingRefunds"])
    return gift_card_cents + outcome["recreditedCents"] + manual_cents
