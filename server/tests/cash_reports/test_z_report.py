from datetime import timedelta
from io import BytesIO

from pypdf import PdfReader

from tests.support.factories import (
    build_lines,
    create_payment,
    create_reservation,
    patch_reservation,
    read_json,
)
from tests.support.reports import get_takings_without_till
from tests.support.sales import (
    build_product_line,
    build_tender,
    build_ticket_line,
    cancel_sale,
    create_sale,
    post_refund,
    refund_line,
    sell_gift_card,
    sell_mugs,
)
from tests.support.tills import (
    close_cash_session,
    get_cash_report,
    get_session_path,
    open_cash_session,
    post_cash_movement,
)


async def reopen_till(shop):
    """Return the Z report of the session that this closes."""
    report = await close_cash_session(shop, shop.till)
    shop.till["cashSession"] = await open_cash_session(shop, shop.till)
    return report


async def test_report_totals_each_tender_net_of_refunds(shop):
    read_json(await refund_line(shop, await sell_mugs(shop, 3), 1))
    await sell_mugs(shop, 1, "cheque")

    report = await close_cash_session(shop, shop.till)

    assert report["takings"]["tenders"] == [
        {"method": "cash", "paymentCount": 1, "refundedCents": 1200, "totalCents": 2400},
        {"method": "cheque", "paymentCount": 1, "refundedCents": 0, "totalCents": 1200},
    ]


async def test_report_totals_each_vat_rate(shop):
    lines = [build_product_line(shop.mug), build_ticket_line(shop.garden)]
    await create_sale(shop, lines, build_tender("cash", 2200))

    report = await close_cash_session(shop, shop.till)

    assert report["takings"]["vatRates"] == [
        {"vatRate": "10", "grossCents": 1000, "vatCents": 91, "netCents": 909},
        {"vatRate": "20", "grossCents": 1200, "vatCents": 200, "netCents": 1000},
    ]


async def test_gift_cards_and_voucher_excess_are_not_revenue(shop):
    await sell_gift_card(shop, 3000)
    await create_sale(shop, [build_ticket_line(shop.garden)], build_tender("voucher", 2500))

    takings = (await close_cash_session(shop, shop.till))["takings"]

    names = ["totalCents", "revenueCents", "giftCardCents", "voucherExcessCents"]
    assert [takings[name] for name in names] == [5500, 1000, 3000, 1500]


async def test_session_across_midnight_is_split_by_business_date(shop, clock):
    await sell_mugs(shop, 1)
    clock.now += timedelta(hours=14, minutes=30)
    await sell_mugs(shop, 2)

    report = await close_cash_session(shop, shop.till)

    assert report["takings"]["days"] == [
        {"businessDate": "2027-07-10", "totalCents": 1200},
        {"businessDate": "2027-07-11", "totalCents": 2400},
    ]


async def test_closing_carries_the_period_and_perpetual_totals(shop):
    await sell_mugs(shop, 2)
    await reopen_till(shop)
    await sell_mugs(shop, 1)

    report = await close_cash_session(shop, shop.till)

    assert (report["totalCents"], report["perpetualTotalCents"]) == (1200, 3600)


async def test_report_counts_cancelled_sales(shop):
    sale = await create_sale(shop, [build_product_line(shop.mug)], build_tender("cash", 500))
    read_json(await cancel_sale(shop, sale))

    report = await close_cash_session(shop, shop.till)

    assert (report["voidedSaleCount"], report["totalCents"]) == (1, 0)


async def test_closed_report_is_unchanged_by_a_later_edit(shop):
    reservation = await create_reservation(shop, 2)
    await create_payment(shop, reservation, 5000)
    report = await close_cash_session(shop, shop.till)

    read_json(await patch_reservation(shop, reservation, lines=build_lines(shop, 1)))

    assert await get_cash_report(shop, shop.till) == report


async def test_booking_reduced_after_a_closing_lowers_the_vat_of_the_next_report_only(shop):
    reservation = await create_reservation(shop, 2)
    await create_payment(shop, reservation, 5000)
    reports = [await reopen_till(shop)]
    read_json(await patch_reservation(shop, reservation, lines=build_lines(shop, 1)))
    read_json(await post_refund(shop, reservation, amountCents=2500))

    reports += [await reopen_till(shop), await reopen_till(shop)]

    figures = [(row["takings"]["revenueCents"], row["takings"]["vatCents"]) for row in reports]
    assert figures == [(5000, 455), (-2500, -228), (0, 0)]


async def test_payment_with_no_open_till_is_reported_apart(shop):
    await sell_mugs(shop)
    await close_cash_session(shop, shop.till)
    await create_payment(shop, await create_reservation(shop), 5000)

    takings = await get_takings_without_till(shop)

    assert (takings["totalCents"], takings["revenueCents"]) == (5000, 5000)


async def test_pdf_shows_the_figures_and_keeps_markup_as_text(shop):
    await sell_mugs(shop)
    await post_cash_movement(shop, shop.till, "out", 640, reason="<b>Stamps</b> & <img src='x'>")
    await close_cash_session(shop, shop.till, 10_410)

    response = await shop.owner.get(f"{get_session_path(shop.till)}/pdf")

    [page] = PdfReader(BytesIO(response.content)).pages
    text = " ".join(page.extract_text().split())
    assert "<b>Stamps</b> & <img src='x'> -€6.40 Expected cash €105.60" in text
    assert "Counted cash €104.10 Difference -€1.50" in text
