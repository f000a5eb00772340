import asyncio
from uuid import UUID

from sqlalchemy import select, text

from gatehouse.reservations.models import Reservation
from tests.support.factories import create_payment, create_reservation, get_slot
from tests.support.integrity import find_violations
from tests.support.processes import post_concurrently
from tests.support.slot_cancellations import (
    build_cancellation,
    get_cancellation_path,
    get_preview,
    post_cancellation,
)

SELECT_IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


async def test_one_of_ten_simultaneous_cancellations_issues_the_gift_card(live_venue, api_urls):
    await create_payment(live_venue, await create_reservation(live_venue), 5000)

    bodies = [build_cancellation(await get_preview(live_venue), "gift_card")] * 10
    path = get_cancellation_path(live_venue.slot)
    responses = await post_concurrently(api_urls, live_venue.owner, path, bodies)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9
    assert await find_violations(live_venue) == []


async def test_booking_committed_while_the_cancellation_waits_is_not_stranded(venue, server):
    reservation_id = UUID((await create_reservation(venue))["id"])
    preview = await get_preview(venue)

    async def book_during_cancellation(transaction):
        db_session = transaction.db_session
        await db_session.execute(
            select(Reservation.id).where(Reservation.id == reservation_id).with_for_update()
        )
        cancellation = asyncio.create_task(post_cancellation(venue, preview=preview))
        while not await db_session.scalar(SELECT_IS_BLOCKING):  # noqa: ASYNC110
            await asyncio.sleep(0.02)
        await create_reservation(venue, 3)
        return cancellation

    response = await (await server.run_operation(book_during_cancellation))

    assert response.json()["code"] == "slot_bookings_changed"
    assert (await get_slot(venue))["status"] == "open"
