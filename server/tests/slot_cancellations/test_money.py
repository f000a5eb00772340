from tests.support.documents import get_document, issue_document, list_documents, pay_invoice
from tests.support.factories import create_payment, create_reservation, get_reservation, read_json
from tests.support.online_booking import (
    create_booking,
    find_reservation,
    list_link_refunds,
    open_checkout,
    pay_online,
    send_webhook,
)
from tests.support.reports import get_dashboard
from tests.support.sales import (
    add_tender,
    build_family_lines,
    build_gift_card_tender,
    build_product_line,
    build_tender,
    create_gift_card,
    create_sale,
    get_gift_card,
    post_refund,
    sum_by_category,
    sum_vat,
)
from tests.support.slot_cancellations import cancel_slot, get_outcomes
from tests.support.tills import get_cash_report


async def test_cash_refund_is_left_to_staff_when_no_till_is_open(venue):
    await create_payment(venue, await create_reservation(venue), 5000)

    [outcome] = await cancel_slot(venue)

    assert outcome["outstandingRefunds"] == [{"method": "cash", "amountCents": 5000}]


async def test_cash_stays_in_the_drawer_until_it_is_handed_back(shop):
    await create_payment(shop, await create_reservation(shop), 5000)

    await cancel_slot(shop)

    assert (await get_cash_report(shop, shop.till))["expectedCents"] == 15000


async def test_refund_made_by_hand_is_no_longer_outstanding(shop):
    reservation = await create_reservation(shop)
    await create_payment(shop, reservation, 5000)
    await cancel_slot(shop)

    read_json(await post_refund(shop, reservation, amountCents=5000))

    assert (await get_outcomes(shop))[0]["outstandingRefunds"] == []


async def test_cancelled_bookings_leave_revenue_at_once(venue):
    await create_payment(venue, await create_reservation(venue), 5000)

    await cancel_slot(venue)

    assert (await get_dashboard(venue.owner))["revenueCents"] == 0


async def test_online_payment_joins_the_refunds_to_make_at_the_provider(online):
    await pay_online(online, (await create_booking(online))["payment"])

    await cancel_slot(online)

    assert [row["amountCents"] for row in await list_link_refunds(online)] == [5000]


async def test_late_payment_of_a_hold_is_owed_back_and_restores_nothing(online):
    booking = await create_booking(online)
    checkout = await open_checkout(online, booking["payment"])
    await cancel_slot(online)

    await send_webhook(online, checkout)

    [outcome] = await get_outcomes(online)
    assert (await find_reservation(online, booking))["status"] == "cancelled"
    assert outcome["outstandingRefunds"] == [{"method": "link", "amountCents": 5000}]


async def test_gift_card_holds_all_tenders_of_a_booking(shop):
    reservation = await create_reservation(shop)
    await create_payment(shop, reservation, 2000)
    await create_payment(shop, reservation, 1000, method="cheque")
    await add_tender(
        shop, reservation, build_gift_card_tender(await create_gift_card(shop, 500), 500)
    )

    [outcome] = await cancel_slot(shop, "gift_card")

    assert (await get_gift_card(shop, outcome["giftCard"]))["balanceCents"] == 3500
    assert (await get_reservation(shop, reservation))["balanceCents"] == 0


async def test_unpaid_booking_gets_no_gift_card(venue):
    await create_reservation(venue)

    [outcome] = await cancel_slot(venue, "gift_card")

    assert outcome["giftCard"] is None


async def test_refund_returns_two_bookings_to_the_gift_card_that_paid(shop):
    gift_card = await create_gift_card(shop, 6000)
    for _ in range(2):
        tender = build_gift_card_tender(gift_card, 2500)
        await add_tender(shop, await create_reservation(shop, 1), tender)

    await cancel_slot(shop)

    assert (await get_gift_card(shop, gift_card))["balanceCents"] == 6000


async def test_holiday_voucher_is_refunded_to_a_gift_card_without_its_excess(venue):
    await create_payment(venue, await create_reservation(venue, 1), 3000, method="voucher")

    [outcome] = await cancel_slot(venue)

    assert (outcome["giftCard"]["initialCents"], outcome["outstandingRefunds"]) == (2500, [])


async def test_walk_in_keeps_the_goods_of_the_same_sale(shop):
    lines = [*build_family_lines(shop), build_product_line(shop.mug)]
    await create_sale(shop, lines, build_tender("cash", 5450))

    [outcome] = await cancel_slot(shop, "gift_card")

    assert (outcome["customerName"], outcome["giftCard"]["initialCents"]) == (None, 4250)
    assert await sum_by_category(shop) == {"goods": 1200}


async def test_bookings_of_one_invoice_get_one_credit_note(venue):
    reservation_ids = [(await create_reservation(venue, 1))["id"] for _ in range(2)]
    await issue_document(venue, reservationIds=reservation_ids)

    await cancel_slot(venue)

    credit_notes = await list_documents(venue, type="credit_note")
    assert [row["totalCents"] for row in credit_notes] == [5000]


async def test_bookings_paid_together_leave_no_vat(venue):
    reservation_ids = [(await create_reservation(venue, 1))["id"] for _ in range(3)]
    await pay_invoice(venue, await issue_document(venue, reservationIds=reservation_ids), 7500)

    await cancel_slot(venue, "gift_card")

    assert await sum_vat(venue) == 0


async def test_invoice_payment_covers_its_other_booking_before_any_refund(venue, next_slot):
    cancelled = await create_reservation(venue, 2)
    remaining = await create_reservation(venue, 1, slotId=next_slot["id"])
    invoice = await issue_document(venue, reservationIds=[cancelled["id"], remaining["id"]])
    await pay_invoice(venue, invoice, 4000)

    [outcome] = await cancel_slot(venue, "gift_card")

    assert outcome["giftCard"]["initialCents"] == 1500
    assert (await get_document(venue, invoice))["balanceCents"] == 0
