from datetime import UTC, datetime
from uuid import UUID

import pytest
from sqlalchemy import select

from gatehouse.billing.models import Payment
from gatehouse.billing.receipts import get_receipt_detail
from gatehouse.journal.models import JournalEntry
from tests.support.factories import (
    cancel_reservation,
    create_reservation,
    create_venue,
    get_json,
    get_reservation,
    read_json,
)
from tests.support.inventory import get_product
from tests.support.sales import (
    add_tender,
    build_family_lines,
    build_gift_card_tender,
    build_product_line,
    build_tender,
    build_ticket_line,
    cancel_sale,
    correct_payment,
    create_gift_card,
    create_sale,
    create_shop,
    get_gift_card,
    get_sale,
    get_target,
    list_tenders,
    post_sale,
    post_tender,
    refund_line,
    resolve_payment,
    sell_gift_card,
    sum_by_category,
    sum_vat,
)
from tests.support.tills import create_open_till


@pytest.fixture
async def sale(shop):
    """An open sale of 42.50."""
    return await create_sale(shop, build_family_lines(shop))


async def get_receipt(shop, receipt_id):
    organization_id = UUID((await get_json(shop.owner, "/me"))["organization"]["id"])
    return await shop.server.run_operation(
        lambda transaction: get_receipt_detail(
            transaction.bind_system_actor(organization_id), UUID(receipt_id)
        )
    )


async def test_cash_and_gift_card_split_a_sale(shop, sale):
    gift_card = await create_gift_card(shop, 3000)

    await add_tender(shop, sale, build_tender("cash", 2000))
    await add_tender(shop, sale, build_gift_card_tender(gift_card, 2250))

    assert (await get_sale(shop, sale))["status"] == "paid"
    assert (await get_gift_card(shop, gift_card))["balanceCents"] == 750


async def test_pending_terminal_payment_blocks_a_second_charge(shop, sale):
    payment = await add_tender(shop, sale, build_tender("terminal", 3000))

    response = await post_tender(shop, sale, build_tender("terminal", 3000))

    assert (payment["status"], response.json()["code"]) == ("pending", "payment_pending")
    assert (await get_target(shop, sale))["payableCents"] == 1250


async def test_pending_payment_blocks_the_cancellation_of_a_sale(shop, sale):
    await add_tender(shop, sale, build_tender("card", 3000))

    assert (await cancel_sale(shop, sale)).json()["code"] == "payment_pending"


async def test_pending_payment_blocks_the_cancellation_of_a_reservation(shop):
    reservation = await create_reservation(shop)
    await add_tender(shop, reservation, build_tender("card", 3000))

    assert (await cancel_reservation(shop, reservation)).json()["code"] == "payment_pending"


async def test_repeated_approval_pays_once(shop, sale):
    payment = await add_tender(shop, sale, build_tender("terminal", 4250))

    for _ in range(2):
        read_json(await resolve_payment(shop, payment, "succeeded"))

    paid_sale = await get_sale(shop, sale)
    assert (paid_sale["status"], paid_sale["paidCents"]) == ("paid", 4250)


async def test_declined_payment_frees_its_amount(shop, sale):
    payment = await add_tender(shop, sale, build_tender("terminal", 4250))

    await resolve_payment(shop, payment, "failed")

    assert (await get_target(shop, sale))["payableCents"] == 4250


async def test_resolved_payment_refuses_the_opposite_answer(shop, sale):
    payment = await add_tender(shop, sale, build_tender("terminal", 4250))
    await resolve_payment(shop, payment, "failed")

    response = await resolve_payment(shop, payment, "succeeded")

    assert response.json()["code"] == "payment_status_conflict"


async def test_voucher_pays_only_services_and_its_excess_is_kept_apart(shop):
    lines = [build_ticket_line(shop.garden), build_product_line(shop.mug)]

    sale = await create_sale(shop, lines, build_tender("voucher", 2500))

    assert (sale["balanceCents"], sale["payments"][0]["changeCents"]) == (1200, 0)
    assert await sum_by_category(shop) == {"service": 1000, "voucher_excess": 1500}


async def test_voucher_is_refused_for_goods(shop):
    response = await post_sale(shop, [build_product_line(shop.mug)], build_tender("voucher", 1000))

    assert response.json()["code"] == "tender_not_allowed"


async def test_cash_leaves_the_services_for_a_voucher(shop):
    lines = [build_ticket_line(shop.garden), build_product_line(shop.mug)]

    sale = await create_sale(shop, lines, build_tender("cash", 1200), build_tender("voucher", 1000))

    assert sale["status"] == "paid"


async def test_gift_card_cannot_buy_a_gift_card(shop):
    tender = build_gift_card_tender(await create_gift_card(shop, 3000), 2000)

    response = await post_sale(shop, [{"giftCardAmountCents": 2000}], tender)

    assert response.json()["code"] == "tender_not_allowed"


async def test_sold_gift_card_is_neither_revenue_nor_taxed(shop):
    await sell_gift_card(shop, 3000)

    assert (await sum_by_category(shop), await sum_vat(shop)) == ({"gift_card": 3000}, 0)


async def test_insufficient_gift_card_is_refused_with_its_balance(shop, sale):
    tender = build_gift_card_tender(await create_gift_card(shop, 3000), 3001)

    problem = (await post_tender(shop, sale, tender)).json()

    assert (problem["code"], problem["values"]["balanceCents"]) == ("gift_card_insufficient", 3000)


async def test_gift_card_of_another_organization_is_unknown(shop, sale, server):
    gift_card = await create_gift_card(await create_shop(await create_venue(server)), 3000)

    response = await post_tender(shop, sale, build_gift_card_tender(gift_card, 100))

    assert response.json()["code"] == "gift_card_unknown"


@pytest.mark.parametrize(("utc_hour", "expected_code"), [(21, None), (22, "gift_card_expired")])
async def test_gift_card_expires_at_local_midnight(shop, clock, utc_hour, expected_code):
    await shop.owner.put("/gift-cards/settings", json={"version": 1, "validityMonths": 1})
    clock.now = datetime(2027, 5, 31, 8, tzinfo=UTC)
    tender = build_gift_card_tender(await create_gift_card(shop, 3000), 1200)
    clock.now = datetime(2027, 6, 30, utc_hour, 30, tzinfo=UTC)

    response = await post_sale(shop, [build_product_line(shop.mug)], tender)

    assert response.json().get("code") == expected_code


async def test_gift_card_lookup_ignores_case_and_lists_the_ledger(shop, sale):
    gift_card = await create_gift_card(shop, 3000)
    await add_tender(shop, sale, build_gift_card_tender(gift_card, 2250))

    detail = await get_gift_card(shop, {"code": f" {gift_card['code'].lower()}"})

    assert detail["expiresOn"] == "2028-07-10"
    assert [(row["kind"], row["amountCents"]) for row in detail["entries"]] == [
        ("debit", -2250),
        ("issue", 3000),
    ]


@pytest.mark.parametrize(
    ("tender", "expected_field"),
    [
        (build_tender("link", 100), "method"),
        (build_tender("giftcard", 100), "giftCardCode"),
        (build_tender("cheque", 100, tenderedCents=200), "tenderedCents"),
        (build_tender("cash", 100, receivedOn="2027-07-01"), "receivedOn"),
        (build_tender("transfer", 100, receivedOn="2027-07-11"), "receivedOn"),
    ],
)
async def test_inconsistent_tender_names_its_field(shop, sale, tender, expected_field):
    response = await post_tender(shop, sale, tender)

    assert (response.status_code, response.json()["errors"][0]["field"]) == (422, expected_field)


async def test_transfer_has_its_statement_date_and_no_till(shop):
    tender = build_tender("transfer", 5000, receivedOn="2027-07-08")

    payment = await add_tender(shop, await create_reservation(shop), tender)

    assert (payment["businessDate"], payment["tillId"]) == ("2027-07-08", None)


async def test_reservation_payment_joins_the_only_open_cash_session(shop):
    payment = await add_tender(shop, await create_reservation(shop), build_tender("cash", 100))

    result = await shop.server.execute_sql(
        select(Payment.cash_session_id).where(Payment.id == payment["id"])
    )
    assert str(result.scalar_one()) == shop.till["cashSession"]["id"]


async def test_reservation_payment_must_choose_among_open_tills(shop):
    await create_open_till(shop, name="Shop")

    response = await post_tender(shop, await create_reservation(shop), build_tender("cash", 100))

    assert response.json()["code"] == "till_required"


async def test_tenders_of_a_sale_share_one_journaled_receipt(shop, sale):
    await add_tender(shop, sale, build_tender("cash", 2000))
    await add_tender(shop, sale, build_tender("cheque", 2250))

    entries = await shop.server.execute_sql(
        select(JournalEntry.kind, JournalEntry.amount_cents)
        .where(JournalEntry.chain_id == shop.till["id"], JournalEntry.kind != "opening")
        .order_by(JournalEntry.sequence_number)
    )
    assert entries.all() == [("receipt", 4250), ("payment", 2000), ("payment", 2250)]


async def test_refused_sale_leaves_no_gap_in_receipt_numbers(shop):
    lines = [build_product_line(shop.mug)]
    await create_sale(shop, lines, build_tender("cash", 1200))
    await post_sale(shop, lines, build_tender("cash", 600), build_tender("cash", 601))

    sale = await create_sale(shop, lines, build_tender("cash", 1200))

    assert sale["receiptNumber"] == 2


async def test_receipt_is_unchanged_by_a_later_cancellation_and_refund(shop):
    lines = [build_product_line(shop.mug), *build_family_lines(shop)]
    sale = await create_sale(shop, lines, build_tender("cash", 5450))
    receipt = await get_receipt(shop, sale["receiptId"])

    read_json(await cancel_reservation(shop, await get_reservation(shop, sale["reservations"][0])))
    read_json(await refund_line(shop, sale, 1))

    assert [total.vat_cents for total in receipt.vat] == [386, 200]
    assert await get_receipt(shop, sale["receiptId"]) == receipt


async def test_correction_is_a_reversing_pair_that_leaves_tickets_and_stock(shop):
    lines = [build_product_line(shop.mug), build_ticket_line(shop.garden)]
    sale = await create_sale(shop, lines, build_tender("cash", 2200))

    read_json(await correct_payment(shop, sale["payments"][0], "card"))

    corrected_sale = await get_sale(shop, sale)
    assert list_tenders(corrected_sale) == [("cash", 2200), ("cash", -2200), ("card", 2200)]
    assert (corrected_sale["status"], corrected_sale["methods"]) == ("paid", ["card"])
    assert corrected_sale["tickets"] == sale["tickets"]
    assert (await get_product(shop, shop.mug))["stockQty"] == 4


async def test_payment_is_corrected_once(shop, sale):
    payment = await add_tender(shop, sale, build_tender("cash", 4250))
    await correct_payment(shop, payment, "card")

    response = await correct_payment(shop, payment, "cheque")

    assert response.json()["code"] == "payment_status_conflict"


async def test_correction_cannot_put_goods_on_a_voucher(shop):
    sale = await create_sale(shop, [build_product_line(shop.mug)], build_tender("cash", 1200))

    response = await correct_payment(shop, sale["payments"][0], "voucher")

    assert response.json()["code"] == "tender_not_allowed"


async def test_gift_card_payment_shows_only_the_end_of_the_code(shop, sale):
    gift_card = await create_gift_card(shop, 3000)

    payment = await add_tender(shop, sale, build_gift_card_tender(gift_card, 100))

    assert payment["externalRef"] == gift_card["code"][-4:]


async def test_receipt_names_the_activity_of_a_ticket(shop):
    sale = await create_sale(shop, [build_ticket_line(shop.garden)], build_tender("cash", 1000))

    receipt = await get_receipt(shop, sale["receiptId"])

    assert [line.label for line in receipt.lines] == ["Garden – Entry"]
