import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from tests.support.factories import build_reservation, create_slot
from tests.support.integrity import find_violations
from tests.support.online_booking import build_booking, create_booking, create_online_venue
from tests.support.processes import post_concurrently
from tests.support.promo_codes import create_promo_code, get_usage
from tests.support.sales import build_sale, build_ticket_line, create_shop


@pytest.mark.parametrize("has_overdue_hold", [False, True])
async def test_last_use_has_one_winner_across_channels(
    live_venue, api_urls, clock, has_overdue_hold
):
    starts_at = (clock.now + timedelta(days=1)).isoformat()
    venue = live_venue
    venue.slot = await create_slot(venue.owner, venue.activity, starts_at, capacity=100)
    shop, online = await create_shop(venue), await create_online_venue(venue)
    await create_promo_code(venue, maxUseCount=1)
    if has_overdue_hold:
        clock.advance_time(minutes=-31)
        await create_booking(online, promoCode="SUMMER")
        clock.advance_time(minutes=31)
    requests = [
        (venue.owner, "/reservations", build_reservation(venue)),
        (venue.owner, "/sales", build_sale(shop, [build_ticket_line(shop.garden)])),
        (online.visitor, f"{online.public_path}/bookings", build_booking(online)),
    ]

    batches = await asyncio.gather(
        *(
            post_concurrently(api_urls, client, path, [body | {"promoCode": "SUMMER"}] * 6)
            for client, path, body in requests
        )
    )

    codes = Counter(response.json().get("code") for batch in batches for response in batch)
    assert codes == {None: 1, "promo_code_used_up": 17}
    assert (await get_usage(venue))[0] == 1
    assert await find_violations(venue) == []
