import pytest

from tests.support.documents import issue_document, list_documents
from tests.support.factories import (
    build_lines,
    create_payment,
    create_reservation,
    create_slot,
    get_reservation,
    patch_reservation,
    post_json,
    read_json,
)
from tests.support.pricing import build_party_rule, set_rules
from tests.support.sales import add_tender, build_tender, post_refund, refund_line


@pytest.fixture(autouse=True)
async def price_rules(shop):
    """An adult costs 30.00, or 25.00 from four people; in the evening 40.00 and 32.00."""
    await set_rules(
        shop,
        build_party_rule(shop.adult, {1: 4000, 4: 3200}, startTime="18:00", endTime="23:00"),
        build_party_rule(shop.adult, {1: 3000, 4: 2500}),
    )


@pytest.fixture
async def evening_slot(shop):
    return await create_slot(shop.owner, shop.activity, "2027-07-10T19:00:00+02:00")


async def change_reservation(shop, reservation, **values):
    """Applies the change at its quoted total, so every test also checks the quote."""
    reservation = await get_reservation(shop, reservation)
    path = f"/reservations/{reservation['id']}/price-quote"
    quote = await post_json(shop.owner, path, **values)
    assert quote["previousTotalCents"] == reservation["totalCents"]
    assert await get_reservation(shop, reservation) == reservation
    values["expectedTotalCents"] = quote["totalCents"]
    return read_json(await patch_reservation(shop, reservation, **values))


async def resize_party(shop, reservation, adult_count, child_count=0):
    lines = build_lines(shop, adult_count, child_count)
    return await change_reservation(shop, reservation, lines=lines)


async def give_discount(shop, reservation, **size):
    path = f"/reservations/{reservation['id']}/discount"
    await post_json(shop.owner, path, version=1, discount=size | {"reason": "Regulars"})


async def test_price_falls_as_the_party_grows(shop):
    reservation = await resize_party(shop, await create_reservation(shop, 2), 3, 1)

    assert [line["totalCents"] for line in reservation["lines"]] == [7500, 1750]


async def test_paid_party_that_shrinks_is_owed_the_difference(shop):
    reservation = await create_reservation(shop, 4)
    await add_tender(shop, reservation, build_tender("cash", 10000))

    assert (await resize_party(shop, reservation, 3))["balanceCents"] == -1000


async def test_party_keeps_the_tiers_that_it_was_sold_with(shop):
    reservation = await create_reservation(shop, 2)
    await set_rules(shop)

    assert (await resize_party(shop, reservation, 3))["totalCents"] == 9000


async def test_discount_keeps_its_amount(shop):
    reservation = await create_reservation(shop, 3)
    await give_discount(shop, reservation, amountCents=1000)

    totals = [(await resize_party(shop, reservation, count))["totalCents"] for count in (4, 3)]

    assert totals == [9000, 8000]


async def test_free_party_stays_free_when_it_shrinks(shop):
    reservation = await create_reservation(shop, 4)
    await give_discount(shop, reservation, percent="100")

    [line] = (await resize_party(shop, reservation, 2))["lines"]

    assert (line["totalCents"], line["discountCents"]) == (0, 6000)


async def test_refunded_amount_is_not_owed_again(shop):
    reservation = await create_reservation(shop, 3)
    await create_payment(shop, reservation, 9000)
    read_json(await post_refund(shop, reservation, amountCents=500))

    assert (await resize_party(shop, reservation, 4))["balanceCents"] == 1000


async def test_refunded_ticket_does_not_raise_the_price_of_the_others(shop, evening_slot):
    reservation = await create_reservation(shop, 4)
    await create_payment(shop, reservation, 10000)
    await refund_line(shop, reservation, 1)

    moved = await change_reservation(shop, reservation, slotId=evening_slot["id"])

    assert (moved["totalCents"], moved["balanceCents"]) == (7500, 0)


async def test_move_keeps_the_price_by_default(shop, evening_slot):
    reservation = await create_reservation(shop, 2)

    moved = read_json(await patch_reservation(shop, reservation, slotId=evening_slot["id"]))

    assert moved["totalCents"] == 6000


async def test_move_takes_the_new_slots_tiers_on_request(shop, evening_slot):
    reservation = await create_reservation(shop, 2)

    moved = await change_reservation(shop, reservation, slotId=evening_slot["id"], keepPrice=False)

    assert moved["totalCents"] == 8000
    assert (await resize_party(shop, reservation, 4))["totalCents"] == 12800


async def test_move_between_slots_of_one_price_ignores_a_later_price_change(shop, evening_slot):
    reservation = await create_reservation(shop, 2)
    await set_rules(shop)

    moved = await change_reservation(shop, reservation, slotId=evening_slot["id"], keepPrice=False)

    assert moved["totalCents"] == 6000


async def test_change_is_refused_at_another_total(shop, evening_slot):
    reservation = await create_reservation(shop, 2)

    response = await patch_reservation(
        shop, reservation, slotId=evening_slot["id"], keepPrice=False, expectedTotalCents=6000
    )

    assert response.json()["code"] == "total_changed"
    assert await get_reservation(shop, reservation) == reservation


async def test_negotiated_price_survives_a_move_and_a_resize(shop, evening_slot):
    reservation = await create_reservation(shop, 4)
    prices = [{"lineId": reservation["lines"][0]["id"], "unitCents": 1500}]
    await issue_document(shop, "quote", reservationIds=[reservation["id"]], negotiatedPrices=prices)

    changed = await change_reservation(
        shop, reservation, slotId=evening_slot["id"], lines=build_lines(shop, 3), keepPrice=False
    )

    assert changed["totalCents"] == 4500


async def test_move_to_a_cheaper_slot_credits_the_invoice(shop, evening_slot):
    reservation = await create_reservation(shop, 2, slotId=evening_slot["id"])
    await issue_document(shop, reservationIds=[reservation["id"]])

    await change_reservation(shop, reservation, slotId=shop.slot["id"], keepPrice=False)

    [credit_note] = await list_documents(shop, type="credit_note")
    assert credit_note["totalCents"] == 2000
