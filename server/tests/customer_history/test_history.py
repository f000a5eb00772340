from tests.support.factories import (
    create_location,
    create_member_client,
    create_payment,
    create_reservation,
    get_json,
    scan_ticket,
)
from tests.support.sales import (
    build_family_lines,
    build_product_line,
    build_tender,
    create_sale,
    create_shop,
)
from tests.support.team import create_delegate_client


async def get_totals(venue, client=None):
    return await get_json(client or venue.owner, f"/customers/{venue.customer['id']}/totals")


async def get_history(venue, client=None, **parameters):
    path = f"/customers/{venue.customer['id']}/history"
    return await get_json(client or venue.owner, path, **parameters)


async def sell_tickets_and_mug(venue):
    shop = await create_shop(venue)
    lines = [*build_family_lines(shop), build_product_line(shop.mug)]
    await create_sale(shop, lines, build_tender("cash", 5450), customerId=venue.customer["id"])


async def test_totals_sum_payments_balances_and_visits(venue):
    reservation = await create_reservation(venue)
    await create_payment(venue, reservation, 2000)
    await scan_ticket(venue, reservation["tickets"][0]["code"])
    await create_reservation(venue, adult_count=1)

    assert await get_totals(venue) == {
        "spentCents": 2000,
        "dueCents": 5500,
        "visitCount": 1,
        "noShowCount": 0,
    }


async def test_sale_and_its_reservation_count_once(venue):
    await sell_tickets_and_mug(venue)

    assert (await get_totals(venue))["spentCents"] == 5450


async def test_history_pages_through_reservations_and_purchases(venue):
    await sell_tickets_and_mug(venue)
    first_page = await get_history(venue, limit=1)

    second_page = await get_history(venue, cursor=first_page["nextCursor"])

    items = first_page["items"] + second_page["items"]
    assert [(item["reservation"], item["qty"], item["paidCents"]) for item in items] == [
        ({"activityName": "Treetop", "status": "confirmed"}, 2, 4250),
        (None, 1, 1200),
    ]


async def test_member_sees_nothing_from_other_locations(venue):
    await create_payment(venue, await create_reservation(venue), 2000)
    castle = await create_location(venue.owner, name="Castle")
    cashier = await create_member_client(venue, "cashier", locationIds=[castle["id"]])

    totals, history = await get_totals(venue, cashier), await get_history(venue, cashier)

    assert (totals["spentCents"], history["items"]) == (0, [])


async def test_amounts_are_null_without_the_permission(venue):
    await create_payment(venue, await create_reservation(venue), 2000)
    staff = await create_delegate_client(venue, "staff", "customer.view")

    totals, history = await get_totals(venue, staff), await get_history(venue, staff)

    assert (totals["spentCents"], history["items"][0]["paidCents"]) == (None, None)
