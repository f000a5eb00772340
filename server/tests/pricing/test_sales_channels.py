import pytest

from tests.support import online_booking
from tests.support.factories import (
    build_lines,
    create_reservation,
    create_slot,
    create_ticket_type,
    get_json,
    post_json,
    post_reservation,
)
from tests.support.pricing import build_party_rule, build_price_rule, set_rules
from tests.support.sales import build_ticket_line, create_sale


@pytest.fixture
async def online(venue):
    """From 14:00 an adult costs 30.00, or 20.00 in a party of three."""
    hours = {"startTime": "14:00", "endTime": "15:00"}
    await set_rules(venue, build_party_rule(venue.adult, {1: 3000, 3: 2000}, **hours))
    return await online_booking.create_online_venue(venue)


async def test_every_channel_charges_the_same_total(online, shop):
    request = {"slotId": shop.slot["id"], "lines": build_lines(shop, 2, 1)}
    basket = [build_ticket_line(shop.adult, 2), build_ticket_line(shop.child)]

    results = [
        await post_json(shop.owner, "/price-quotes", **request),
        await create_reservation(shop, 2, 1),
        await post_json(shop.owner, "/sales/preview", locationId=shop.location["id"], lines=basket),
        await create_sale(shop, basket),
        await post_json(online.visitor, f"{online.public_path}/price-quotes", **request),
        await online_booking.create_booking(online, **request),
    ]

    assert [result["totalCents"] for result in results] == [5750] * 6


async def test_hours_follow_the_wall_clock_in_winter(online):
    slot = await create_slot(online.owner, online.activity, "2027-12-04T13:00:00Z")

    assert (await create_reservation(online, 1, slotId=slot["id"]))["totalCents"] == 3000


async def test_open_ticket_takes_the_price_of_the_local_day(shop, clock):
    rule = build_price_rule(shop.garden, 1400, weekdays=[7])
    await set_rules(shop, rule, activity_id=shop.garden["activityId"])
    saturday_sale = await create_sale(shop, [build_ticket_line(shop.garden)])
    # Sunday 00:30 in Paris, and still Saturday in UTC.
    clock.advance_time(hours=14, minutes=30)

    sunday_sale = await create_sale(shop, [build_ticket_line(shop.garden)])

    assert (saturday_sale["totalCents"], sunday_sale["totalCents"]) == (1000, 1400)


async def test_staff_booking_is_refused_at_another_total(online):
    response = await post_reservation(online, 2, expectedTotalCents=5000)

    assert response.json()["values"] == {"expectedTotalCents": 5000, "totalCents": 6000}


async def test_online_booking_is_refused_at_another_total(online):
    response = await online_booking.post_booking(online, 2, expectedTotalCents=5000)

    assert response.json()["code"] == "total_changed"


async def test_widget_shows_the_lowest_prices(online):
    await set_rules(
        online,
        build_price_rule(online.child, 900, weekdays=[1]),
        build_price_rule(online.child, 1900),
    )

    [activity] = (await get_json(online.visitor, online.public_path))["activities"]
    slot = await online_booking.get_public_slot(online)

    assert (activity["fromPriceCents"], slot["fromPriceCents"]) == (900, 1900)


async def test_public_quote_refuses_a_staff_only_ticket_type(online):
    school = await create_ticket_type(online.owner, online.activity, staffOnly=True)
    body = {"slotId": online.slot["id"], "lines": [{"ticketTypeId": school["id"], "qty": 0}]}

    response = await online.visitor.post(f"{online.public_path}/price-quotes", json=body)

    assert response.json()["code"] == "not_sold_online"
