import asyncio

import pytest

from tests.support.factories import (
    build_payment,
    create_location,
    create_member_client,
    create_reservation,
    get_json,
    read_json,
)
from tests.support.integrity import find_violations
from tests.support.processes import post_concurrently
from tests.support.sales import (
    build_family_lines,
    build_product_line,
    build_sale,
    build_tender,
    create_sale,
    create_shop,
    post_sale,
    refund_line,
)
from tests.support.tills import (
    close_cash_session,
    create_open_till,
    create_till,
    get_cash_report,
    get_session_path,
    open_cash_session,
    post_cash_movement,
    post_closing,
)


async def pay_reservation(client, venue, **values):
    body = build_payment(await create_reservation(venue), 5000, **values)
    return await client.post("/payments", json=body)


async def test_expected_cash_excludes_the_change_given(shop):
    tender = build_tender("cash", 4250, tenderedCents=5000)

    await create_sale(shop, build_family_lines(shop), tender)

    assert (await get_cash_report(shop, shop.till))["expectedCents"] == 14_250


async def test_expected_cash_ignores_the_count_of_the_previous_session(shop):
    await close_cash_session(shop, shop.till, 30_000)
    shop.till["cashSession"] = await open_cash_session(shop, shop.till, 8000)

    await create_sale(shop, [{"giftCardAmountCents": 1500}], build_tender("cash", 1500))

    assert (await get_cash_report(shop, shop.till))["expectedCents"] == 9500


async def test_expected_cash_follows_movements_and_refunds(shop):
    sale = await create_sale(shop, [build_product_line(shop.mug, 2)], build_tender("cash", 2400))
    read_json(await refund_line(shop, sale, 1))
    await post_cash_movement(shop, shop.till, "in", 5000)

    report = read_json(await post_cash_movement(shop, shop.till, "out", 750))

    assert report["expectedCents"] == 15_450


async def test_cash_out_cannot_exceed_the_expected_cash(shop):
    response = await post_cash_movement(shop, shop.till, "out", 10_001)

    assert response.json()["code"] == "cash_insufficient"


async def test_cash_movement_needs_a_reason(shop):
    response = await post_cash_movement(shop, shop.till, "in", 100, reason=" ")

    assert [error["field"] for error in response.json()["errors"]] == ["reason"]


async def test_closing_records_the_variance(shop):
    report = await close_cash_session(shop, shop.till, 9850)

    assert (report["countedCents"], report["varianceCents"]) == (9850, -150)


async def test_session_closes_once(shop):
    await close_cash_session(shop, shop.till)

    response = await post_closing(shop.owner, shop.till)

    assert response.json()["code"] == "cash_session_closed"


async def test_pending_card_payment_blocks_the_closing(shop):
    await create_sale(shop, [build_product_line(shop.mug)], build_tender("card", 1200))

    response = await post_closing(shop.owner, shop.till)

    assert response.json()["code"] == "cash_session_payment_pending"


async def test_sale_needs_an_open_session(shop):
    await close_cash_session(shop, shop.till)

    response = await post_sale(shop, [build_product_line(shop.mug)])

    assert response.json()["code"] == "cash_session_required"


async def test_payment_without_a_till_joins_the_only_open_one(shop):
    payment = read_json(await pay_reservation(shop.owner, shop))

    assert payment["tillId"] == shop.till["id"]


async def test_payment_must_name_one_of_several_open_tills(shop):
    await create_open_till(shop, name="Shop")

    response = await pay_reservation(shop.owner, shop)

    assert [till["name"] for till in response.json()["values"]["tills"]] == ["Welcome desk", "Shop"]


async def test_payment_cannot_join_a_till_of_another_location(shop):
    castle = await create_location(shop.owner, name="Castle")
    till = await create_open_till(shop, locationId=castle["id"])

    response = await pay_reservation(shop.owner, shop, tillId=till["id"])

    assert [error["field"] for error in response.json()["errors"]] == ["tillId"]


@pytest.mark.parametrize(("is_closed_by_cashier", "expected_status"), [(True, 200), (False, 403)])
async def test_cashier_reads_only_the_z_reports_that_they_closed(
    shop, is_closed_by_cashier, expected_status
):
    cashier = await create_member_client(shop, "cashier")
    await post_closing(cashier if is_closed_by_cashier else shop.owner, shop.till)

    response = await cashier.get(get_session_path(shop.till))

    assert response.status_code == expected_status


async def test_sessions_are_listed_newest_first_across_pages(shop):
    await close_cash_session(shop, shop.till)
    await open_cash_session(shop, shop.till)
    query = {"locationId": shop.location["id"], "limit": 1}

    first = await get_json(shop.owner, "/cash-sessions", **query)
    second = await get_json(shop.owner, "/cash-sessions", cursor=first["nextCursor"], **query)

    assert [page["items"][0]["number"] for page in (first, second)] == [2, 1]


async def test_one_of_several_simultaneous_openings_succeeds(live_venue, api_urls):
    path = f"/tills/{(await create_till(live_venue))['id']}/cash-sessions"

    bodies = [{"openingFloatCents": 100}] * 6
    responses = await post_concurrently(api_urls, live_venue.owner, path, bodies)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5


async def test_z_report_holds_exactly_the_sales_that_raced_the_closing_and_won(
    live_venue, api_urls
):
    shop = await create_shop(live_venue)
    sale = build_sale(shop, [build_product_line(shop.mug)], build_tender("cash", 1200))
    closing_path = f"{get_session_path(shop.till)}/close"

    responses, [closing] = await asyncio.gather(
        post_concurrently(api_urls, shop.owner, "/sales", [sale] * 20),
        post_concurrently(api_urls, shop.owner, closing_path, [{"countedCents": 0}]),
    )

    paid_cents = sum(1200 for response in responses if response.is_success)
    assert (closing.json()["totalCents"], await find_violations(shop)) == (paid_cents, [])
