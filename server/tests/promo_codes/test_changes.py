"""What becomes of the discount when a booking changes."""

import pytest

from tests.support.documents import issue_document
from tests.support.factories import (
    build_lines,
    create_activity,
    create_payment,
    create_reservation,
    create_slot,
    create_ticket_type,
    get_reservation,
    patch_reservation,
    post_json,
    read_json,
)
from tests.support.pricing import build_party_rule, build_price_rule, set_rules
from tests.support.promo_codes import create_promo_code, get_usage, put_promo_code
from tests.support.sales import discount_reservation, refund_line

LATER_START = "2027-07-12T16:00:00+02:00"


@pytest.mark.parametrize(
    ("size", "counts", "expected_cents"),
    [
        ({"percent": "10"}, (3, 0), 6750),
        ({"percent": "10"}, (0, 2), 3150),
        ({"amountCents": 2000}, (3, 0), 5500),
        ({"amountCents": 2000}, (1, 0), 500),
        ({"amountCents": 2000}, (0, 1), 0),
    ],
)
async def test_discount_follows_a_change_of_party(shop, size, counts, expected_cents):
    await create_promo_code(shop, maxUseCount=1, **size)
    reservation = await create_reservation(shop, promoCode="SUMMER")
    lines = build_lines(shop, *counts)

    quote = await post_json(
        shop.owner, f"/reservations/{reservation['id']}/price-quote", lines=lines
    )
    changed = read_json(await patch_reservation(shop, reservation, lines=lines))

    assert (quote["totalCents"], changed["totalCents"]) == (expected_cents, expected_cents)


async def test_smaller_paid_party_is_owed_the_discounted_difference(shop):
    await create_promo_code(shop)
    reservation = await create_reservation(shop, promoCode="SUMMER")
    await create_payment(shop, reservation, 4500)

    response = await patch_reservation(shop, reservation, lines=build_lines(shop, 1))

    assert read_json(response)["balanceCents"] == -2250


async def test_move_keeps_the_discount_of_an_archived_code(shop):
    promo_code = await create_promo_code(shop)
    reservation = await create_reservation(shop, promoCode="SUMMER")
    await put_promo_code(shop, promo_code, archived=True)
    slot = await create_slot(shop.owner, shop.activity, LATER_START)

    response = await patch_reservation(shop, reservation, slotId=slot["id"])

    assert read_json(response)["totalCents"] == 4500


async def test_move_after_a_refund_changes_no_amount(shop):
    await create_promo_code(shop, amountCents=1000)
    reservation = await create_reservation(shop, 3, promoCode="SUMMER")
    await create_payment(shop, reservation, 6500)
    await refund_line(shop, reservation, 1)
    slot = await create_slot(shop.owner, shop.activity, LATER_START)

    response = await patch_reservation(
        shop, await get_reservation(shop, reservation), slotId=slot["id"]
    )

    assert read_json(response)["balanceCents"] == 0


async def test_move_to_an_activity_outside_the_code_drops_it(shop):
    await create_promo_code(shop, activityIds=[shop.activity["id"]])
    reservation = await create_reservation(shop, promoCode="SUMMER")
    activity = await create_activity(shop.owner, shop.location, name="Zip line")
    ticket_type = await create_ticket_type(shop.owner, activity)
    slot = await create_slot(shop.owner, activity, LATER_START)
    lines = [{"ticketTypeId": ticket_type["id"], "qty": 2}]

    response = await patch_reservation(shop, reservation, slotId=slot["id"], lines=lines)

    assert (read_json(response)["totalCents"], await get_usage(shop)) == (5000, (0, 0))


async def test_manual_discount_applies_to_the_remainder(shop):
    await create_promo_code(shop)
    reservation = await create_reservation(shop, promoCode="SUMMER")

    discounted = await discount_reservation(shop, reservation, {"percent": "50", "reason": "Rain"})

    assert (discounted["totalCents"], await get_usage(shop)) == (2250, (1, 500))


async def test_removing_a_manual_discount_keeps_the_code(shop):
    await create_promo_code(shop)
    reservation = await create_reservation(shop, promoCode="SUMMER")
    discounted = await discount_reservation(shop, reservation, {"percent": "50", "reason": "Rain"})

    assert (await discount_reservation(shop, discounted, None))["totalCents"] == 4500


@pytest.mark.parametrize(("keep_price", "expected_cents"), [(True, 4500), (False, 5400)])
async def test_percentage_follows_the_price_of_a_move(shop, keep_price, expected_cents):
    await create_promo_code(shop)
    await set_rules(shop, build_price_rule(shop.adult, 3000, weekdays=[1]))
    reservation = await create_reservation(shop, promoCode="SUMMER")
    slot = await create_slot(shop.owner, shop.activity, LATER_START)
    move = {"slotId": slot["id"], "keepPrice": keep_price}

    quote = await post_json(shop.owner, f"/reservations/{reservation['id']}/price-quote", **move)
    moved = read_json(await patch_reservation(shop, reservation, **move))

    assert (quote["totalCents"], moved["totalCents"]) == (expected_cents, expected_cents)


async def test_percentage_applies_to_the_price_of_the_party_size(shop):
    await create_promo_code(shop)
    await set_rules(shop, build_party_rule(shop.adult, {1: 3000, 4: 2000}))
    reservation = await create_reservation(shop, promoCode="SUMMER")

    changed = read_json(await patch_reservation(shop, reservation, lines=build_lines(shop, 4)))

    assert (reservation["totalCents"], changed["totalCents"]) == (5400, 7200)


async def test_negotiated_price_replaces_the_code(shop):
    await create_promo_code(shop)
    reservation = await create_reservation(shop, promoCode="SUMMER")
    prices = [{"lineId": reservation["lines"][0]["id"], "unitCents": 2000}]

    quote = await issue_document(
        shop, "quote", reservationIds=[reservation["id"]], negotiatedPrices=prices
    )

    assert (quote["totalCents"], await get_usage(shop)) == (4000, (0, 0))


async def test_change_of_party_does_not_discount_a_negotiated_price(shop):
    await create_promo_code(shop)
    reservation = await create_reservation(shop, 2, 1, promoCode="SUMMER")
    [adult_line] = [line for line in reservation["lines"] if line["label"] == "Adult"]
    prices = [{"lineId": adult_line["id"], "unitCents": 2000}]
    await issue_document(shop, "quote", reservationIds=[reservation["id"]], negotiatedPrices=prices)

    response = await patch_reservation(
        shop, await get_reservation(shop, reservation), lines=build_lines(shop, 2, 2)
    )

    assert read_json(response)["totalCents"] == 4000 + 3150
