from datetime import UTC, datetime

import pytest

from tests.support.factories import (
    build_lines,
    cancel_reservation,
    create_member_client,
    create_reservation,
    get_reservation,
    get_slot,
    patch_reservation,
    post_json,
    read_json,
    scan_ticket,
)
from tests.support.inventory import create_product, get_product
from tests.support.sales import (
    add_tender,
    build_family_lines,
    build_gift_card_tender,
    build_product_line,
    build_target,
    build_tender,
    build_ticket_line,
    correct_payment,
    create_gift_card,
    create_sale,
    get_gift_card,
    get_sale,
    list_tenders,
    post_refund,
    refund_all_lines,
    refund_line,
    sell_gift_card,
    sum_by_category,
    sum_vat,
)
from tests.support.tills import create_approval


@pytest.fixture
async def mug_sale(shop):
    return await create_sale(shop, [build_product_line(shop.mug, 3)], build_tender("cash", 3600))


@pytest.fixture
async def reservation(shop):
    """Two adults, paid 50.00 in cash."""
    reservation = await create_reservation(shop, 2)
    await add_tender(shop, reservation, build_tender("cash", 5000))
    return reservation


async def test_split_payment_goes_back_to_its_tenders(shop):
    gift_card = await create_gift_card(shop, 3000)
    tenders = [build_tender("cash", 2000), build_gift_card_tender(gift_card, 2250)]
    sale = await create_sale(shop, build_family_lines(shop), *tenders)

    refund = await refund_all_lines(shop, sale)

    assert list_tenders(refund) == [("cash", -2000), ("giftcard", -2250)]
    assert (await get_gift_card(shop, gift_card))["balanceCents"] == 3000


async def test_full_refund_reverses_revenue_and_cancels_the_reservation(shop):
    sale = await create_sale(shop, build_family_lines(shop), build_tender("cash", 4250))

    await refund_all_lines(shop, sale)

    refunded_sale = await get_sale(shop, sale)
    assert (refunded_sale["status"], refunded_sale["balanceCents"]) == ("refunded", 0)
    assert refunded_sale["reservations"][0]["status"] == "cancelled"
    assert (await sum_by_category(shop), await sum_vat(shop)) == ({}, 0)


@pytest.mark.parametrize(("ticket_type", "price_cents"), [("adult", 2500), ("garden", 1000)])
async def test_refunded_ticket_scans_as_void(shop, ticket_type, price_cents):
    lines = [build_ticket_line(getattr(shop, ticket_type))]
    sale = await create_sale(shop, lines, build_tender("cash", price_cents))

    await refund_all_lines(shop, sale)

    assert (await scan_ticket(shop, sale["tickets"][0]["code"]))["result"] == "void"


async def test_refund_voids_an_unused_ticket_first(shop, reservation):
    await scan_ticket(shop, reservation["tickets"][0]["code"])

    read_json(await refund_line(shop, reservation, 1))

    tickets = (await get_reservation(shop, reservation))["tickets"]
    assert [ticket["status"] for ticket in tickets] == ["used", "void"]


async def test_refund_frees_the_capacity_of_its_units(shop, reservation):
    await scan_ticket(shop, reservation["tickets"][0]["code"])

    read_json(await refund_line(shop, reservation, 1))

    assert (await get_slot(shop))["bookedCount"] == 1


async def test_refund_above_the_remaining_quantity_is_refused(shop, mug_sale):
    await refund_line(shop, mug_sale, 2)

    problem = (await refund_line(shop, mug_sale, 2)).json()

    assert (problem["code"], problem["values"]["refundableQty"]) == ("refund_exceeds_quantity", 1)


async def test_discounted_units_refund_exactly_what_was_paid(shop):
    lines = [build_product_line(await create_product(shop, priceCents=1000), 3)]
    discount = {"amountCents": 1000, "reason": "Damaged box"}
    sale = await create_sale(shop, lines, build_tender("cash", 2000), discount=discount)

    refunds = [read_json(await refund_line(shop, sale, 1)) for _ in range(3)]

    assert [refund["amountCents"] for refund in refunds] == [667, 667, 666]


@pytest.mark.parametrize(("restock", "expected_stock_qty"), [(True, 4), (False, 2)])
async def test_restocking_is_optional(shop, mug_sale, restock, expected_stock_qty):
    await refund_line(shop, mug_sale, 2, restock=restock)

    assert (await get_product(shop, shop.mug))["stockQty"] == expected_stock_qty


async def test_line_shared_by_a_sale_and_a_reservation_is_refunded_once(shop):
    sale = await create_sale(shop, [build_ticket_line(shop.adult)], build_tender("cash", 2500))
    await refund_all_lines(shop, await get_reservation(shop, sale["reservations"][0]))

    response = await refund_line(shop, sale, 1)

    assert response.json()["code"] == "refund_exceeds_quantity"


async def test_vat_of_a_sale_returns_to_zero_when_refunded_from_both_sides(shop):
    lines = [build_ticket_line(shop.garden, 4), build_ticket_line(shop.child, 2)]
    sale = await create_sale(shop, lines, build_tender("cash", 7500))
    await refund_line(shop, sale, 4)

    await refund_all_lines(shop, await get_reservation(shop, sale["reservations"][0]))

    assert await sum_vat(shop) == 0


async def test_amount_refund_takes_the_overpayment_first(shop, reservation):
    await patch_reservation(shop, reservation, lines=build_lines(shop, 1))

    read_json(await post_refund(shop, reservation, amountCents=3000))

    refunded = await get_reservation(shop, reservation)
    assert (refunded["totalCents"], refunded["balanceCents"]) == (2000, 0)


async def test_refund_of_a_deposit_creates_no_balance(shop):
    reservation = await create_reservation(shop, 2)
    await add_tender(shop, reservation, build_tender("cash", 2000))

    read_json(await post_refund(shop, reservation, amountCents=500))

    assert (await get_reservation(shop, reservation))["balanceCents"] == 3000


async def test_amount_above_what_is_left_is_refused(shop, reservation):
    await post_refund(shop, reservation, amountCents=4000)

    problem = (await post_refund(shop, reservation, amountCents=1001)).json()

    assert (problem["code"], problem["values"]["refundableCents"]) == ("refund_exceeds_paid", 1000)


async def test_cancelled_reservation_is_refunded_by_amount_only(shop, reservation):
    await cancel_reservation(shop, reservation)

    by_line = await refund_line(shop, reservation, 1)
    by_amount = await post_refund(shop, reservation, amountCents=5000)

    assert (by_line.status_code, by_amount.status_code) == (409, 201)


async def test_refunded_amount_is_derived_on_the_original_payment(shop, mug_sale):
    await refund_line(shop, mug_sale, 1)

    original, refund = (await get_sale(shop, mug_sale))["payments"]

    assert (original["amountCents"], original["refundedCents"]) == (3600, 1200)
    assert refund["originalPaymentId"] == original["id"]


@pytest.mark.parametrize("values", [{}, {"method": "cash", "reason": "Asked for cash"}])
async def test_voucher_is_refunded_to_a_new_gift_card_without_its_excess(shop, values):
    sale = await create_sale(shop, [build_ticket_line(shop.garden)], build_tender("voucher", 2000))

    refund = await refund_all_lines(shop, sale, **values)

    assert [gift_card["balanceCents"] for gift_card in refund["giftCards"]] == [1000]


async def test_refund_to_an_expired_gift_card_extends_it(shop, clock):
    clock.now = datetime(2026, 5, 1, 8, tzinfo=UTC)
    gift_card = await create_gift_card(shop, 3000)
    tender = build_gift_card_tender(gift_card, 1200)
    sale = await create_sale(shop, [build_product_line(shop.mug)], tender)
    clock.now = datetime(2027, 7, 10, 8, tzinfo=UTC)

    await refund_all_lines(shop, sale)

    assert (await get_gift_card(shop, gift_card))["expiresOn"] == "2028-07-10"


async def test_refund_of_a_gift_card_takes_back_at_most_its_balance(shop):
    sale = await sell_gift_card(shop, 3000)
    [gift_card] = sale["giftCards"]
    await create_sale(shop, [build_product_line(shop.mug)], build_gift_card_tender(gift_card, 1200))

    refund = await refund_all_lines(shop, sale)

    assert refund["amountCents"] == 1800
    assert (await get_gift_card(shop, gift_card))["balanceCents"] == 0


async def test_spent_gift_card_cannot_be_refunded(shop):
    sale = await sell_gift_card(shop, 1200)
    tender = build_gift_card_tender(sale["giftCards"][0], 1200)
    await create_sale(shop, [build_product_line(shop.mug)], tender)

    assert (await refund_line(shop, sale, 1)).json()["code"] == "gift_card_spent"


async def test_gift_card_sale_cannot_be_refunded_by_amount(shop):
    response = await post_refund(shop, await sell_gift_card(shop, 3000), amountCents=3000)

    assert response.json()["code"] == "refund_exceeds_paid"


async def test_refund_to_another_tender_needs_a_reason(shop, mug_sale):
    response = await refund_line(shop, mug_sale, 1, method="card")

    assert response.json()["errors"][0]["field"] == "reason"


async def test_refund_follows_a_corrected_tender(shop, mug_sale):
    await correct_payment(shop, mug_sale["payments"][0], "card")

    assert list_tenders(await refund_all_lines(shop, mug_sale)) == [("card", -3600)]


async def test_pending_card_payment_blocks_a_refund(shop):
    reservation = await create_reservation(shop, 2)
    await add_tender(shop, reservation, build_tender("card", 5000))

    assert (await refund_line(shop, reservation, 2)).json()["code"] == "payment_pending"


async def test_open_sale_cannot_be_refunded(shop):
    sale = await create_sale(shop, [build_product_line(shop.mug)], build_tender("cash", 500))

    response = await post_refund(shop, sale, amountCents=500)

    assert response.json()["code"] == "sale_status_conflict"


async def test_preview_gives_the_tenders_and_writes_nothing(shop, mug_sale):
    lines = [{"lineId": mug_sale["lines"][0]["id"], "qty": 2}]

    preview = await post_json(shop.owner, "/refunds/preview", **build_target(mug_sale), lines=lines)

    assert preview["tenders"] == [{"originalMethod": "cash", "method": "cash", "amountCents": 2400}]
    assert await get_sale(shop, mug_sale) == mug_sale


async def test_cashier_refunds_with_the_approval_of_a_manager(shop, mug_sale):
    cashier = await create_member_client(shop, "cashier")
    headers = await create_approval(shop, cashier, "payment.refund")

    body = build_target(mug_sale) | {"amountCents": 100}
    response = await cashier.post("/refunds", json=body, headers=headers)

    assert response.status_code == 201
