import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from httpx import URL, AsyncClient, Limits

from tests.support.factories import create_slot, create_ticket_type, get_slot
from tests.support.integrity import find_violations
from tests.support.online_booking import (
    BUYER,
    build_booking,
    build_webhook,
    create_booking,
    create_online_venue,
    find_reservation,
    open_checkout,
)
from tests.support.processes import post_concurrently


@pytest.fixture
async def online(live_venue, clock):
    starts_at = (clock.now + timedelta(days=1)).isoformat()
    live_venue.slot = await create_slot(
        live_venue.owner, live_venue.activity, starts_at, capacity=200
    )
    return await create_online_venue(live_venue)


async def test_400_buyers_behind_a_proxy_get_exactly_200_places(online, api_urls):
    async with AsyncClient(
        timeout=120, limits=Limits(max_connections=400, max_keepalive_connections=0)
    ) as client:
        responses = await asyncio.gather(
            *(
                client.post(
                    f"{api_urls[index % 2]}{online.public_path}/bookings",
                    json=build_booking(online, 1, buyer=BUYER | {"name": f"Buyer {index}"}),
                    headers={"X-Forwarded-For": f"2001:db8:{index:x}::1"},
                )
                for index in range(400)
            )
        )

    assert Counter(response.status_code for response in responses) == {201: 200, 409: 200}
    assert (await get_slot(online))["bookedCount"] == 200
    assert await find_violations(online) == []


async def test_simultaneous_requests_of_one_client_respect_its_cap(online, api_urls):
    path, bodies = f"{online.public_path}/bookings", [build_booking(online)] * 10

    responses = await post_concurrently(api_urls, online.visitor, path, bodies)

    assert Counter(response.status_code for response in responses) == {201: 3, 429: 7}


async def test_simultaneous_confirmations_pay_issue_and_mail_once(
    online, api_urls, server, mailer, clock
):
    ticket_type = await create_ticket_type(online.owner, online.activity, priceCents=2400)
    booking = await create_booking(online, lines=[{"ticketTypeId": ticket_type["id"], "qty": 2}])
    request = build_webhook(online, await open_checkout(online, booking["payment"]))
    path = URL(request.pop("url")).path

    async with AsyncClient(timeout=60) as client:
        await asyncio.gather(*(client.post(url + path, **request) for url in api_urls * 3))
    clock.advance_time(minutes=10)
    await server.run_due_jobs()

    reservation = await find_reservation(online, booking)
    assert (reservation["paidCents"], len(reservation["tickets"])) == (4800, 2)
    assert len(mailer.messages) == 1
