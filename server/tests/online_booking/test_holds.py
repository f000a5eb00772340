import asyncio
from uuid import UUID

from gatehouse.reservations.models import Reservation
from tests.support.factories import (
    cancel_reservation,
    create_payment,
    create_reservation,
    create_slot,
    get_json,
    get_slot,
    patch_reservation,
    patch_slot,
    post_json,
)
from tests.support.integrity import find_violations
from tests.support.online_booking import (
    create_booking,
    create_link,
    find_reservation,
    get_booking,
    get_public_slot,
    list_link_refunds,
    open_checkout,
    send_webhook,
)
from tests.support.sales import resolve_payment


async def test_overdue_hold_is_on_sale_again_without_the_worker(online, clock):
    await create_booking(online, 4)

    clock.advance_time(minutes=29, seconds=59)
    count_before = (await get_public_slot(online))["availableCount"]
    clock.advance_time(seconds=1)

    assert (count_before, (await get_public_slot(online))["availableCount"]) == (6, 10)
    assert (await get_slot(online))["bookedCount"] == 0


async def test_staff_booking_releases_an_overdue_hold(online, booking, clock):
    clock.advance_time(minutes=30)

    await create_reservation(online, 10)

    assert (await find_reservation(online, booking))["status"] == "cancelled"
    assert await find_violations(online) == []


async def test_capacity_can_be_lowered_past_an_overdue_hold(online, booking, clock):
    clock.advance_time(minutes=30)

    assert (await patch_slot(online, capacity=1)).status_code == 200


async def test_worker_releases_a_hold_without_mailing(online, booking, clock, server, mailer):
    clock.advance_time(minutes=30)

    await server.run_due_jobs()

    assert (await find_reservation(online, booking))["status"] == "cancelled"
    assert mailer.messages == []


async def test_visitor_can_abandon_a_hold(online, booking):
    await post_json(online.visitor, f"/public/bookings/{booking['token']}/release")

    assert (await get_slot(online))["bookedCount"] == 0


async def test_visitor_cannot_abandon_a_paid_booking(online, booking, checkout):
    await send_webhook(online, checkout)

    released = await post_json(online.visitor, f"/public/bookings/{booking['token']}/release")

    assert released["status"] == "confirmed"


async def test_cash_at_the_desk_confirms_a_hold_and_closes_its_link(online, booking):
    await create_payment(online, await find_reservation(online, booking), 5000)

    response = await online.visitor.get(booking["payment"]["checkoutUrl"], follow_redirects=True)

    assert (await get_booking(online, booking))["status"] == "confirmed"
    assert "can no longer be used" in response.text


async def test_late_payment_restores_a_released_hold(online, booking, checkout, clock, server):
    clock.advance_time(minutes=31)
    await server.run_due_jobs()

    await send_webhook(online, checkout)

    restored = await get_booking(online, booking)
    assert (restored["status"], restored["totalCents"], restored["balanceCents"]) == (
        "confirmed",
        5000,
        0,
    )
    assert (len(restored["tickets"]), (await get_slot(online))["bookedCount"]) == (2, 2)
    assert await find_violations(online) == []


async def test_late_payment_confirms_a_hold_that_was_not_released(online, booking, checkout, clock):
    clock.advance_time(minutes=31)

    await send_webhook(online, checkout)

    assert (await get_booking(online, booking))["status"] == "confirmed"
    assert (await get_slot(online))["bookedCount"] == 2


async def test_late_payment_for_a_full_slot_is_listed_for_refund(online, booking, checkout, clock):
    clock.advance_time(minutes=31)
    await create_reservation(online, 9)

    await send_webhook(online, checkout, externalRef="late")

    [refund] = await list_link_refunds(online)
    assert (refund["kind"], refund["amountCents"], refund["externalRef"]) == (
        "overpayment",
        5000,
        "late",
    )
    assert (refund["customerName"], (await get_slot(online))["bookedCount"]) == ("Zoé Martin", 9)


async def test_late_payment_does_not_restore_into_a_slot_that_has_ended(
    online, booking, checkout, clock
):
    clock.advance_time(hours=5)

    await send_webhook(online, checkout)

    expired = await get_booking(online, booking)
    assert (expired["status"], expired["balanceCents"]) == ("expired", -5000)


async def test_late_payment_does_not_restore_into_a_closed_slot(online, booking, checkout, clock):
    await patch_slot(online, status="closed")
    clock.advance_time(minutes=31)

    await send_webhook(online, checkout)

    assert (await get_booking(online, booking))["status"] == "expired"


async def test_payment_does_not_restore_a_hold_that_staff_cancelled(online, booking, checkout):
    await cancel_reservation(online, await find_reservation(online, booking))

    await send_webhook(online, checkout)

    assert (await get_booking(online, booking))["status"] == "cancelled"
    assert len(await list_link_refunds(online)) == 1


async def test_day_summary_leaves_out_an_overdue_hold(online, booking, clock):
    clock.advance_time(minutes=30)

    parameters = {"locationId": online.location["id"], "startDate": "2027-07-10", "dayCount": 1}
    [day] = (await get_json(online.owner, "/days", **parameters))["items"]

    assert day["availableCount"] == 10


async def test_card_payment_at_the_desk_keeps_a_hold_past_its_first_deadline(
    online, booking, clock, server
):
    reservation = await find_reservation(online, booking)
    clock.advance_time(minutes=29)
    payment = await create_payment(online, reservation, 5000, method="card")
    clock.advance_time(minutes=2)
    await server.run_due_jobs()

    await post_json(online.owner, f"/payments/{payment['id']}/resolve", status="succeeded")

    assert (await get_booking(online, booking))["status"] == "confirmed"


async def test_restored_hold_keeps_its_discount(online, booking, clock, server):
    reservation = await find_reservation(online, booking)
    discount = {"amountCents": 1000, "reason": "Regular"}
    path = f"/reservations/{reservation['id']}/discount"
    await post_json(online.owner, path, version=reservation["version"], discount=discount)
    checkout = await open_checkout(online, await create_link(online, reservation))
    clock.advance_time(minutes=31)
    await server.run_due_jobs()

    await send_webhook(online, checkout)

    restored = await get_booking(online, booking)
    assert (restored["status"], restored["balanceCents"]) == ("confirmed", 0)


async def create_pending_payment(online, booking):
    reservation = await find_reservation(online, booking)
    return await create_payment(online, reservation, 5000, method="card")


async def test_hold_does_not_expire_while_a_card_payment_is_pending(online, booking, clock, server):
    payment = await create_pending_payment(online, booking)
    clock.advance_time(hours=1)
    await server.run_due_jobs()

    await resolve_payment(online, payment, "succeeded")

    assert (await get_booking(online, booking))["status"] == "confirmed"


async def test_declined_card_payment_restarts_the_hold(online, booking, clock):
    payment = await create_pending_payment(online, booking)
    clock.advance_time(hours=1)

    await resolve_payment(online, payment, "failed")

    held = await get_booking(online, booking)
    assert (held["status"], held["holdRemainingMin"]) == ("held", 30)


async def test_visitor_cannot_abandon_a_hold_with_a_pending_card_payment(online, booking):
    await create_pending_payment(online, booking)

    await post_json(online.visitor, f"/public/bookings/{booking['token']}/release")

    assert (await get_slot(online))["bookedCount"] == 2


async def test_move_does_not_wait_for_an_overdue_hold_that_is_locked(online, clock, server):
    """The other transaction may need the slot that the move has locked, which would deadlock."""
    reservation = await create_reservation(online)
    online.slot = await create_slot(online.owner, online.activity, "2027-07-10T16:00:00+02:00")
    hold = await find_reservation(online, await create_booking(online))
    clock.advance_time(minutes=30)

    async def move_while_hold_is_locked(transaction):
        await transaction.db_session.get_one(Reservation, UUID(hold["id"]), with_for_update=True)
        async with asyncio.timeout(10):
            return await patch_reservation(online, reservation, slotId=online.slot["id"])

    assert (await server.run_operation(move_while_hold_is_locked)).status_code == 200


async def test_simultaneous_bookings_share_the_capacity_of_an_overdue_hold(online, clock):
    await create_booking(online, 10)
    clock.advance_time(minutes=30)

    await asyncio.gather(*(create_reservation(online, 2) for _ in range(5)))

    assert (await get_slot(online))["bookedCount"] == 10
