from datetime import timedelta

import pytest

from gatehouse.sales.aggregate import schedule_sale_expiries
from tests.support.factories import (
    cancel_reservation,
    create_location,
    create_reservation,
    create_slot,
    create_venue,
    get_json,
    get_reservation,
    get_slot,
    post_json,
    read_json,
    scan_ticket,
)
from tests.support.inventory import create_product, get_product, list_movements
from tests.support.sales import (
    add_tender,
    build_family_lines,
    build_gift_card_tender,
    build_product_line,
    build_sale,
    build_tender,
    build_ticket_line,
    cancel_sale,
    create_gift_card,
    create_sale,
    get_gift_card,
    get_sale,
    list_tenders,
    post_sale,
    post_tender,
    resolve_payment,
    sum_vat,
)
from tests.support.tills import create_till


async def test_covered_sale_is_paid_and_moves_stock(shop):
    sale = await create_sale(shop, [build_product_line(shop.mug, 2)], build_tender("cash", 2400))

    assert sale["status"] == "paid"
    assert (await get_product(shop, shop.mug))["stockQty"] == 3


async def test_open_sale_holds_capacity_and_delivers_nothing(shop):
    lines = [*build_family_lines(shop), build_product_line(shop.mug), {"giftCardAmountCents": 500}]

    sale = await create_sale(shop, lines, build_tender("cash", 1000))

    assert (sale["status"], sale["tickets"], sale["giftCards"]) == ("open", [], [])
    assert (await get_slot(shop))["bookedCount"] == 2
    assert (await get_product(shop, shop.mug))["stockQty"] == 5


async def test_last_tender_confirms_the_reservation_and_issues_its_tickets(shop):
    sale = await create_sale(shop, build_family_lines(shop), build_tender("cash", 2000))

    await add_tender(shop, sale, build_tender("cheque", 2250))

    reservation = await get_reservation(shop, sale["reservations"][0])
    assert (reservation["status"], reservation["source"]) == ("confirmed", "pos")
    assert (reservation["balanceCents"], len(reservation["tickets"])) == (0, 2)


async def test_repeated_key_sells_once(shop):
    product = await create_product(shop, priceCents=4250, stockQty=5)
    gift_card = await create_gift_card(shop, 10_000)
    body = build_sale(shop, [build_product_line(product)], build_gift_card_tender(gift_card, 4250))

    sales = [
        read_json(await shop.owner.post("/sales", json=body, headers={"Idempotency-Key": "sale"}))
        for _ in range(2)
    ]

    assert sales[0]["id"] == sales[1]["id"]
    assert [row["kind"] for row in await list_movements(shop, product)].count("sale") == 1
    assert (await get_gift_card(shop, gift_card))["balanceCents"] == 5750


async def test_open_ticket_takes_no_slot_and_is_valid_today(shop):
    sale = await create_sale(shop, [build_ticket_line(shop.garden)], build_tender("cash", 1000))

    assert sale["reservations"] == []
    assert (await scan_ticket(shop, sale["tickets"][0]["code"]))["result"] == "valid"


async def test_timed_tickets_take_the_next_slot_with_room_for_all_of_them(shop):
    await create_slot(shop.owner, shop.activity, "2027-07-10T15:00:00+02:00")
    await create_reservation(shop, 9)

    sale = await create_sale(shop, build_family_lines(shop))

    assert [row["startsAt"] for row in sale["reservations"]] == ["2027-07-10T13:00:00Z"]


async def test_timed_ticket_is_refused_when_no_slot_has_room(shop):
    response = await post_sale(shop, [build_ticket_line(shop.adult, 11)])

    assert response.json()["code"] == "no_slot_available"


async def test_refused_capacity_leaves_the_gift_card_untouched(shop):
    gift_card = await create_gift_card(shop, 3000)
    lines = [build_ticket_line(shop.adult, 11, slotId=shop.slot["id"])]

    response = await post_sale(shop, lines, build_gift_card_tender(gift_card, 3000))

    assert response.json()["code"] == "capacity_exceeded"
    assert (await get_gift_card(shop, gift_card))["balanceCents"] == 3000


async def test_sale_needs_an_open_cash_session(shop):
    closed_till = await create_till(shop, name="Shop")

    response = await post_sale(shop, [build_product_line(shop.mug)], tillId=closed_till["id"])

    assert response.json()["code"] == "cash_session_required"


async def test_free_sale_is_paid_at_once_with_a_receipt(shop):
    leaflet = await create_product(shop, priceCents=0)

    sale = await create_sale(shop, [build_product_line(leaflet)])

    assert (sale["status"], sale["receiptNumber"]) == ("paid", 1)


async def test_changed_total_is_refused(shop):
    response = await post_sale(shop, [build_product_line(shop.mug)], expectedTotalCents=1100)

    assert response.json()["code"] == "total_changed"


async def test_sale_reports_negative_stock(shop):
    sale = await create_sale(shop, [build_product_line(shop.mug, 6)], build_tender("cash", 7200))

    assert [row["stockQty"] for row in sale["negativeStockProducts"]] == [-1]


async def test_product_of_another_location_is_refused(shop):
    location = await create_location(shop.owner, name="Castle")
    product = await create_product(shop, locationId=location["id"])

    response = await post_sale(shop, [build_product_line(product)])

    assert response.status_code == 422


async def test_product_of_another_organization_is_not_found(shop, server):
    product = await create_product(await create_venue(server))

    response = await post_sale(shop, [build_product_line(product)])

    assert response.status_code == 404


@pytest.mark.parametrize("quantities", [[10], [1] * 10])
async def test_vat_does_not_depend_on_how_units_are_grouped(shop, quantities):
    postcard = await create_product(shop, priceCents=380, vatRate="5.5")
    lines = [build_product_line(postcard, qty) for qty in quantities]

    preview = await post_json(
        shop.owner, "/sales/preview", locationId=shop.location["id"], lines=lines
    )
    await create_sale(shop, lines, build_tender("cash", 3800))

    assert preview["vat"] == [
        {"vatRate": "5.5", "grossCents": 3800, "netCents": 3602, "vatCents": 198}
    ]
    assert await sum_vat(shop) == 198


async def test_net_and_vat_add_up_to_the_price(shop):
    product = await create_product(shop, priceCents=1050, vatRate="10")

    preview = await post_json(
        shop.owner,
        "/sales/preview",
        locationId=shop.location["id"],
        lines=[build_product_line(product)],
    )

    assert preview["vat"] == [
        {"vatRate": "10", "grossCents": 1050, "netCents": 955, "vatCents": 95}
    ]


async def test_cancellation_after_a_declined_card_restores_the_gift_card(shop):
    gift_card = await create_gift_card(shop, 3000)
    sale = await create_sale(
        shop, build_family_lines(shop), build_gift_card_tender(gift_card, 2250)
    )
    payment = await add_tender(shop, sale, build_tender("terminal", 2000))
    await resolve_payment(shop, payment, "failed")

    cancelled_sale = read_json(await cancel_sale(shop, sale))

    assert cancelled_sale["status"] == "cancelled"
    assert (await get_gift_card(shop, gift_card))["balanceCents"] == 3000
    assert (await get_slot(shop))["bookedCount"] == 0


async def test_cancellation_hands_a_voucher_back_whole(shop):
    lines = [build_ticket_line(shop.garden), build_product_line(shop.mug)]
    sale = await create_sale(shop, lines, build_tender("voucher", 2000))

    cancelled_sale = read_json(await cancel_sale(shop, sale))

    assert list_tenders(cancelled_sale) == [("voucher", 2000), ("voucher", -2000)]


async def test_paid_sale_cannot_be_cancelled(shop):
    sale = await create_sale(shop, [build_product_line(shop.mug)], build_tender("cash", 1200))

    assert (await cancel_sale(shop, sale)).json()["code"] == "sale_status_conflict"


async def test_reservation_of_an_open_sale_changes_only_through_it(shop):
    sale = await create_sale(shop, build_family_lines(shop))
    reservation = await get_reservation(shop, sale["reservations"][0])

    responses = [
        await cancel_reservation(shop, reservation),
        await post_tender(shop, reservation, build_tender("cash", 100)),
    ]

    assert {response.json()["code"] for response in responses} == {"reservation_in_open_sale"}


async def test_unpaid_sale_expires_without_the_worker(shop, clock):
    sale = await create_sale(shop, [build_ticket_line(shop.adult, 10)])
    clock.now += timedelta(minutes=30)

    await create_reservation(shop, 10)

    assert (await get_sale(shop, sale))["status"] == "expired"
    assert (await post_tender(shop, sale, build_tender("cash", 100))).status_code == 409


async def test_worker_frees_the_capacity_of_an_expired_sale(shop, server, clock):
    sale = await create_sale(shop, [*build_family_lines(shop), build_product_line(shop.mug)])
    clock.now += timedelta(minutes=30)

    await server.run_operation(schedule_sale_expiries)
    await server.run_due_jobs()

    assert (await get_slot(shop))["bookedCount"] == 0
    assert (await get_sale(shop, sale))["balanceCents"] == 0


async def test_sale_with_a_payment_can_be_resumed_hours_later(shop, clock):
    await create_sale(shop, build_family_lines(shop), build_tender("cash", 2000))
    clock.now += timedelta(hours=3)
    await create_reservation(shop, 1)

    page = await get_json(shop.owner, "/sales", locationId=shop.location["id"], status="open")
    [sale] = page["items"]
    await add_tender(shop, sale, build_tender("cash", 2250))

    assert len((await get_sale(shop, sale))["tickets"]) == 2
