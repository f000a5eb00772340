from dataclasses import replace
from datetime import datetime

import pytest
from sqlalchemy import update

from gatehouse.organizations.models import Member
from tests.support.factories import (
    create_location,
    create_member_client,
    create_payment,
    create_reservation,
    create_slot,
    create_venue,
    get_json,
    patch_slot,
    scan_ticket,
)
from tests.support.reports import TODAY, get_dashboard
from tests.support.sales import (
    build_gift_card_tender,
    build_product_line,
    build_tender,
    build_ticket_line,
    create_gift_card,
    create_sale,
    create_shop,
    refund_line,
    sell_mugs,
)


async def create_second_shop(venue):
    return await create_shop(
        replace(venue, location=await create_location(venue.owner, name="Castle"))
    )


async def test_revenue_is_net_of_refunds(shop):
    await refund_line(shop, await sell_mugs(shop, 3), 1)

    assert (await get_dashboard(shop.owner))["revenueCents"] == 2400


async def test_gift_card_is_revenue_only_when_spent(shop):
    gift_card = await create_gift_card(shop, 5000)

    await create_sale(shop, [build_product_line(shop.mug)], build_gift_card_tender(gift_card, 1200))

    assert (await get_dashboard(shop.owner))["tenders"] == [
        {"method": "giftcard", "revenueCents": 1200}
    ]


async def test_average_basket_counts_a_split_payment_once(shop):
    reservation = await create_reservation(shop)
    await create_payment(shop, reservation, 2000)
    await create_payment(shop, reservation, 3000)
    await sell_mugs(shop)

    assert (await get_dashboard(shop.owner))["averageBasketCents"] == 3100


async def test_breakdowns_separate_activities_products_and_sources(shop):
    await create_payment(shop, await create_reservation(shop), 5000)
    await sell_mugs(shop)

    dashboard = await get_dashboard(shop.owner)

    assert [
        (row["name"], row["revenueCents"])
        for row in dashboard["activities"] + dashboard["products"]
    ] == [("Treetop", 5000), ("Mug", 1200)]
    assert [row["source"] for row in dashboard["sources"]] == ["staff", "pos"]


async def test_visitors_include_open_admission_at_their_local_hour(shop):
    sale = await create_sale(shop, [build_ticket_line(shop.garden, 2)], build_tender("cash", 2000))
    await scan_ticket(shop, sale["tickets"][0]["code"])

    dashboard = await get_dashboard(shop.owner)

    assert (dashboard["visitorCount"], dashboard["visitorsByHour"][10]) == (1, 1)


async def test_closed_slot_offers_only_what_it_has_booked(venue):
    await create_slot(venue.owner, venue.activity, "2027-07-10T16:00:00+02:00", capacity=6)
    await create_reservation(venue, 2)
    await patch_slot(venue, status="closed")

    assert (await get_dashboard(venue.owner))["occupancyPercent"] == 25


async def test_previous_period_is_equally_long_and_adjacent(shop):
    await sell_mugs(shop)

    dashboard = await get_dashboard(shop.owner, "2027-07-11", "2027-07-17")

    assert (dashboard["revenueCents"], dashboard["previous"]["revenueCents"]) == (0, 1200)


@pytest.mark.parametrize(
    ("paid_at", "expected_date"),
    [
        ("2027-10-31T00:30Z", "2027-10-31"),
        ("2027-10-31T01:30Z", "2027-10-31"),
        ("2027-07-10T22:30Z", "2027-07-11"),
    ],
)
async def test_sale_counts_on_the_calendar_day_of_its_location(
    server, clock, paid_at, expected_date
):
    clock.now = datetime.fromisoformat(paid_at)
    shop = await create_shop(await create_venue(server))

    await sell_mugs(shop)

    assert (await get_dashboard(shop.owner, expected_date))["revenueCents"] == 1200


async def test_all_locations_cover_only_the_locations_of_the_member(venue):
    shop = await create_shop(venue)
    await sell_mugs(shop)
    await sell_mugs(await create_second_shop(venue), 2)

    manager = await create_member_client(shop, "manager")

    assert (await get_dashboard(manager))["revenueCents"] == 1200


async def test_all_locations_need_their_own_permission(venue, server):
    manager = await create_member_client(venue, "manager")
    await server.execute_sql(
        update(Member)
        .where(Member.id == (await get_json(manager, "/me"))["id"])
        .values(permission_overrides={"dashboard.view_network": False})
    )

    response = await manager.get("/dashboard", params={"from": TODAY, "to": TODAY})

    assert response.status_code == 403


async def test_inverted_period_names_the_field(venue):
    response = await venue.owner.get("/dashboard", params={"from": TODAY, "to": "2027-07-01"})

    assert response.json()["errors"][0]["field"] == "to"
