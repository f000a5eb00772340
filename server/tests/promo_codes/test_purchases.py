from datetime import UTC, datetime

import pytest

from tests.support.factories import (
    build_lines,
    create_location,
    create_member_client,
    create_reservation,
    get_reservation,
    post_json,
    post_reservation,
)
from tests.support.online_booking import create_booking, post_booking
from tests.support.promo_codes import create_promo_code, get_usage
from tests.support.receipts import print_pages
from tests.support.sales import (
    build_family_lines,
    build_product_line,
    build_sale,
    build_tender,
    build_ticket_line,
    create_sale,
    get_sale,
    post_sale,
)


def build_quote_request(venue, code="SUMMER"):
    return {"promoCode": code, "slotId": venue.slot["id"], "lines": build_lines(venue, 1, 1)}


@pytest.mark.parametrize(
    ("size", "expected_cents"), [({"percent": "15"}, 3612), ({"amountCents": 1000}, 3250)]
)
async def test_every_channel_and_quote_gives_the_same_total(shop, online, size, expected_cents):
    await create_promo_code(shop, **size)
    request, lines = build_quote_request(shop), build_family_lines(shop)
    basket = {"locationId": shop.location["id"], "lines": lines, "promoCode": "SUMMER"}

    results = [
        await post_json(shop.owner, "/promo-quotes", **request),
        await post_json(online.visitor, f"{online.public_path}/promo-quotes", **request),
        await post_json(shop.owner, "/sales/preview", **basket),
        await create_reservation(shop, 1, 1, promoCode="summer"),
        await create_booking(online, lines=request["lines"], promoCode="Summer"),
        await create_sale(shop, lines, promoCode="SUM MER"),
    ]

    assert [result["totalCents"] for result in results] == [expected_cents] * 6


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"code": "WINTER"}, "promo_code_unknown"),
        ({"startsOn": "2027-07-11"}, "promo_code_not_started"),
        ({"endsOn": "2027-07-09"}, "promo_code_ended"),
    ],
)
async def test_every_channel_refuses_with_the_same_error_code(shop, online, values, expected_code):
    await create_promo_code(shop, **values)

    responses = [
        await post_reservation(shop, promoCode="SUMMER"),
        await post_booking(online, promoCode="SUMMER"),
        await post_sale(shop, build_family_lines(shop), promoCode="SUMMER"),
    ]

    assert [response.json()["code"] for response in responses] == [expected_code] * 3


@pytest.mark.parametrize(("hour", "minute", "expected_status"), [(21, 59, 201), (22, 0, 409)])
async def test_last_day_ends_at_local_midnight(venue, clock, hour, minute, expected_status):
    await create_promo_code(venue, endsOn="2027-07-10")
    clock.now = datetime(2027, 7, 10, hour, minute, tzinfo=UTC)

    assert (await post_reservation(venue, promoCode="SUMMER")).status_code == expected_status


async def test_code_of_another_location_is_unknown(venue):
    await create_promo_code(venue, locationId=(await create_location(venue.owner))["id"])

    assert (await post_reservation(venue, promoCode="SUMMER")).json()[
        "code"
    ] == "promo_code_unknown"


async def test_code_for_another_activity_is_refused(shop):
    await create_promo_code(shop, activityIds=[shop.garden["activityId"]])

    assert (await post_reservation(shop, promoCode="SUMMER")).json()[
        "code"
    ] == "promo_code_not_applicable"


async def test_code_discounts_only_the_tickets_of_its_activities(shop):
    await create_promo_code(shop, activityIds=[shop.garden["activityId"]])
    lines = [
        build_product_line(shop.mug),
        {"giftCardAmountCents": 2000},
        build_ticket_line(shop.garden),
        build_ticket_line(shop.adult),
    ]

    sale = await create_sale(shop, lines, promoCode="SUMMER")

    assert [line["promoCents"] for line in sale["lines"]] == [0, 0, 100, 0]


async def test_sale_of_several_activities_is_one_use(shop):
    await create_promo_code(shop, amountCents=700)
    lines = [build_ticket_line(shop.garden), *[build_ticket_line(shop.adult)] * 2]

    await create_sale(shop, lines, promoCode="SUMMER")

    assert await get_usage(shop) == (1, 700)


async def test_cashier_needs_no_discount_permission(shop):
    await create_promo_code(shop)
    cashier = await create_member_client(shop, "cashier")
    body = build_sale(shop, build_family_lines(shop), promoCode="SUMMER")

    assert (await post_json(cashier, "/sales", **body))["totalCents"] == 3825


async def test_manual_discount_at_the_till_applies_to_the_remainder(shop):
    await create_promo_code(shop)
    discount = {"percent": "50", "reason": "Rain"}

    sale = await create_sale(
        shop, [build_ticket_line(shop.adult, 2)], promoCode="SUMMER", discount=discount
    )

    assert (sale["totalCents"], await get_usage(shop)) == (2250, (1, 500))


async def test_sale_with_a_total_of_zero_is_paid_at_once(shop):
    await create_promo_code(shop, amountCents=9000)

    sale = await create_sale(shop, build_family_lines(shop), promoCode="SUMMER")

    assert (sale["status"], sale["totalCents"], len(sale["tickets"])) == ("paid", 0, 2)


async def test_online_booking_with_a_total_of_zero_is_confirmed_at_once(online):
    await create_promo_code(online, percent="100")

    booking = await create_booking(online, promoCode="SUMMER")

    assert (booking["status"], booking["payment"]) == ("confirmed", None)


async def test_creation_responses_match_what_is_read_back(shop):
    await create_promo_code(shop)

    sale = await create_sale(shop, build_family_lines(shop), promoCode="SUMMER")
    reservation = await create_reservation(shop, promoCode="SUMMER")

    assert (sale, reservation) == (
        await get_sale(shop, sale),
        await get_reservation(shop, reservation),
    )


async def test_guesses_through_the_widget_are_rate_limited(online):
    await create_promo_code(online)
    path = f"{online.public_path}/promo-quotes"
    for index in range(30):
        await online.visitor.post(path, json=build_quote_request(online, f"GUESS{index}"))

    response = await online.visitor.post(path, json=build_quote_request(online))

    assert response.status_code == 429


async def test_receipt_names_the_code(shop):
    await create_promo_code(shop)
    lines = [build_ticket_line(shop.garden)]
    sale = await create_sale(shop, lines, build_tender("cash", 900), promoCode="SUMMER")

    [page, *_] = await print_pages(shop, sale)

    assert [row for row in page if "SUMMER" in row or "Discount" in row] == ["Code SUMMER | -€1.00"]


async def test_confirmation_mail_names_the_code(online, server, mailer):
    await create_promo_code(online, percent="100")
    await create_booking(online, promoCode="SUMMER")

    await server.run_due_jobs()

    assert "Promo code SUMMER" in mailer.messages[-1].get_body("plain").get_content()
