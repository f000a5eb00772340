import pytest

from tests.support.factories import (
    build_lines,
    create_member_client,
    create_reservation,
    get_reservation,
    patch_reservation,
    post_json,
    read_json,
)
from tests.support.sales import (
    add_tender,
    build_product_line,
    build_sale,
    build_tender,
    build_ticket_line,
    create_sale,
    discount_reservation,
    post_sale,
)


def build_discount(**values):
    return {"reason": "Regular customer"} | values


async def test_basket_discount_follows_line_discounts_and_skips_gift_cards(shop):
    lines = [
        build_product_line(shop.mug, discount=build_discount(amountCents=200)),
        build_ticket_line(shop.adult),
        {"giftCardAmountCents": 5000},
    ]

    preview = await post_json(
        shop.owner,
        "/sales/preview",
        locationId=shop.location["id"],
        lines=lines,
        discount=build_discount(percent="10"),
    )

    assert [line["totalCents"] for line in preview["lines"]] == [900, 2250, 5000]


async def test_repeated_ticket_type_keeps_each_discount(shop):
    lines = [
        build_ticket_line(shop.adult, discount=build_discount(percent="100")),
        build_ticket_line(shop.adult, discount=build_discount(amountCents=500)),
    ]

    sale = await create_sale(shop, lines)

    assert (sale["totalCents"], sale["discountCents"]) == (2000, 3000)


async def test_discount_above_the_total_is_refused(shop):
    discount = build_discount(amountCents=1201)

    response = await post_sale(shop, [build_product_line(shop.mug)], discount=discount)

    assert response.json()["code"] == "discount_exceeds_total"


@pytest.mark.parametrize(
    "discount",
    [{"percent": "10"}, build_discount(), build_discount(percent="10", amountCents=100)],
)
async def test_discount_needs_a_reason_and_one_size(shop, discount):
    response = await post_sale(shop, [build_product_line(shop.mug)], discount=discount)

    assert response.status_code == 422


async def test_cashier_cannot_discount_a_line(shop):
    cashier = await create_member_client(shop, "cashier")
    lines = [build_product_line(shop.mug, discount=build_discount(percent="10"))]

    response = await cashier.post("/sales", json=build_sale(shop, lines))

    assert response.status_code == 403


async def test_discount_on_a_paid_reservation_leaves_an_overpayment(shop):
    reservation = await create_reservation(shop, 2)
    await add_tender(shop, reservation, build_tender("cash", 5000))

    discounted = await discount_reservation(shop, reservation, build_discount(percent="10"))

    assert (discounted["totalCents"], discounted["balanceCents"]) == (4500, -500)


@pytest.mark.parametrize(
    ("discount", "expected_total_cents"), [(build_discount(percent="20"), 4000), (None, 5000)]
)
async def test_reservation_discount_replaces_the_previous_one(shop, discount, expected_total_cents):
    reservation = await create_reservation(shop, 2)
    reservation = await discount_reservation(shop, reservation, build_discount(percent="10"))

    await discount_reservation(shop, reservation, discount)

    assert (await get_reservation(shop, reservation))["totalCents"] == expected_total_cents


async def test_discount_stays_with_the_units_that_received_it(shop):
    reservation = await create_reservation(shop, 2)
    reservation = await discount_reservation(shop, reservation, build_discount(amountCents=1000))

    totals = []
    for adult_count in (3, 2, 1):
        lines = build_lines(shop, adult_count)
        reservation = read_json(await patch_reservation(shop, reservation, lines=lines))
        totals.append(reservation["totalCents"])

    assert totals == [6500, 4000, 2000]
