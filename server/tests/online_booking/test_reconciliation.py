"""After random deposits, moves and cancellations online, every cent received is accounted for."""

from random import Random

from tests.support.factories import create_slot, get_json, post_json, read_json
from tests.support.online_booking import get_booking, pay_online, post_booking, put_settings
from tests.support.reports import get_dashboard


async def move_booking(online, path, slot):
    preview = await get_json(online.visitor, f"{path}/move-preview", slotId=slot["id"])
    body = {"slotId": slot["id"], "expectedTotalCents": preview["totalCents"]}
    await post_json(online.visitor, f"{path}/move", **body)


async def cancel_booking(online, path):
    options = await get_json(online.visitor, f"{path}/options")
    await post_json(online.visitor, f"{path}/cancel", expectedRefundCents=options["refundCents"])


async def simulate_customer(online, random, later_slot):
    """Return the final booking, and what its customer paid."""
    deposit = {"percent": random.randint(1, 99), "isRefundable": random.random() < 0.5}
    await put_settings(online, deposit=deposit, moveCutoffHours=1, cancelCutoffHours=1)
    booking = read_json(await post_booking(online, 1))
    path = f"/public/bookings/{booking['token']}"
    payments = [booking["payment"]]
    await pay_online(online, payments[0])
    if random.random() < 0.5:
        payments.append(await post_json(online.visitor, f"{path}/payment-link"))
        await pay_online(online, payments[1])
    if random.random() < 0.5:
        await move_booking(online, path, later_slot)
    if random.random() < 0.5:
        await cancel_booking(online, path)
    return await get_booking(online, booking), sum(row["amountCents"] for row in payments)


async def test_money_received_is_revenue_or_owed_back(online, subtests):
    later_slot = await create_slot(online.owner, online.activity, "2027-07-11T14:00:00+02:00")
    random = Random(3)

    results = [await simulate_customer(online, random, later_slot) for _ in range(7)]

    overpayments = await get_json(online.owner, "/overpayments", locationId=online.location["id"])
    owed_cents = sum(item["amountCents"] for item in overpayments["items"])
    revenue_cents = (await get_dashboard(online.owner))["revenueCents"]
    with subtests.test("revenue and overpayments add up to the payments"):
        assert revenue_cents + owed_cents == sum(paid_cents for _, paid_cents in results)
    with subtests.test("overpayments match the negative balances"):
        assert owed_cents == -sum(min(booking["balanceCents"], 0) for booking, _ in results) > 0
