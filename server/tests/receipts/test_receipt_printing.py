import asyncio
from uuid import UUID

from sqlalchemy import select

from gatehouse.journal.models import JournalEntry, JournalEntryKind
from tests.support.factories import (
    cancel_reservation,
    create_customer,
    create_payment,
    create_reservation,
    create_venue,
    get_json,
    post_json,
    read_json,
    scan_ticket,
)
from tests.support.integrity import find_violations
from tests.support.receipts import print_pages, read_page, sell_for_cash


async def list_reprint_chain_ids(server, sale):
    result = await server.execute_sql(
        select(JournalEntry.chain_id).where(
            JournalEntry.kind == JournalEntryKind.REPRINT,
            JournalEntry.subject_id == UUID(sale["receiptId"]),
        )
    )
    return [str(chain_id) for chain_id in result.scalars()]


async def test_receipt_shows_seller_number_lines_tenders_and_vat(venue, sale):
    seller = {"legalName": "Vallée SAS", "siren": "404833048", "vatNumber": "FR83404833048"}
    read_json(await venue.owner.patch("/organization", json={"version": 1, **seller}))

    receipt, _ = await print_pages(venue, sale)

    assert receipt == [
        "Parc des Cimes",
        "Sarlat",
        "Vallée SAS",
        "SIREN 404833048",
        "VAT no. FR83404833048",
        "Receipt no. 1",
        "Date | 10/07/2027 10:00",
        "Till | Welcome desk",
        "Served by | Claire",
        "2 × <b>Mug</b> | €24.00",
        "€12.00 each, VAT 20%",
        "1 × Treetop – Adult | €25.00",
        "VAT 10%",
        "Total | €49.00",
        "Cash | €50.00",
        "Change | -€1.00",
        "VAT 10% on €22.73 | €2.27",
        "VAT 20% on €20.00 | €4.00",
        "Thank you for your visit",
    ]


async def test_ticket_follows_the_receipt_with_its_qr_code(venue, sale):
    _, ticket = await print_pages(venue, sale)

    assert {"Treetop", "Adult", "14:00 – 15:00", sale["tickets"][0]["code"]} <= set(ticket)


async def test_first_print_is_an_original(venue, server, sale):
    receipt, _ = await print_pages(venue, sale)

    assert "DUPLICATE 1" not in receipt
    assert await list_reprint_chain_ids(server, sale) == []


async def test_reprint_is_marked_and_journaled(venue, server, till, sale):
    await print_pages(venue, sale)

    receipt, _ = await print_pages(venue, sale, tillId=till["id"])

    assert "DUPLICATE 1" in receipt
    assert await list_reprint_chain_ids(server, sale) == [till["id"]]
    assert await find_violations(venue) == []


async def test_simultaneous_prints_give_one_original(venue, sale):
    printouts = await asyncio.gather(*(print_pages(venue, sale) for _ in range(3)))

    marks = [line for pages in printouts for line in pages[0] if line.startswith("DUPLICATE")]
    assert sorted(marks) == ["DUPLICATE 1", "DUPLICATE 2"]


async def test_sold_gift_card_prints_with_its_code(venue, till):
    sale = await sell_for_cash(venue, till, [{"giftCardAmountCents": 3000}], 3000)

    _, gift_card = await print_pages(venue, sale)

    assert {"Gift card", "€30.00", sale["giftCards"][0]["code"]} <= set(gift_card)


async def test_discount_shows_below_its_line(venue, till):
    lines = [{"ticketTypeId": venue.adult["id"], "qty": 1}]
    discount = {"percent": "10", "reason": "Neighbour"}
    sale = await sell_for_cash(venue, till, lines, 2250, discount=discount)

    receipt, _ = await print_pages(venue, sale)

    assert {"1 × Treetop – Adult | €25.00", "Discount | -€2.50", "Total | €22.50"} <= set(receipt)


async def test_refund_to_a_new_gift_card_prints_the_card(venue, sale):
    refund = await post_json(
        venue.owner,
        "/refunds",
        targetType="sale",
        targetId=sale["id"],
        lines=[{"lineId": sale["lines"][0]["id"], "qty": 1}],
        method="giftcard",
        reason="Chipped",
    )

    receipt, gift_card = await print_pages(venue, refund)

    assert {"Refund receipt no. 2", "Total | -€12.00"} <= set(receipt)
    assert refund["giftCards"][0]["code"] in gift_card


async def test_split_payments_of_a_reservation_print_its_unused_tickets_once(venue):
    reservation = await create_reservation(venue, 2)
    await scan_ticket(venue, reservation["tickets"][0]["code"])
    payments = [await create_payment(venue, reservation, amount) for amount in (2000, 3000)]

    first_receipt, second_receipt, ticket = await print_pages(venue, *payments)

    assert "Paid with this receipt | €20.00" in first_receipt
    assert "Paid with this receipt | €30.00" in second_receipt
    assert reservation["tickets"][1]["code"] in ticket


async def test_receipt_is_in_the_language_of_the_customer(venue):
    customer = await create_customer(venue.owner, language="fr")
    reservation = await create_reservation(venue, 1, customerId=customer["id"])

    receipt, _ = await print_pages(venue, await create_payment(venue, reservation, 2500))

    assert "Espèces | 25,00\u00a0€" in receipt


async def test_receipts_of_two_targets_are_refused(venue, sale):
    payment = await create_payment(venue, await create_reservation(venue), 1000)

    response = await venue.owner.post(
        "/receipts/print", json={"receiptIds": [sale["receiptId"], payment["receiptId"]]}
    )

    assert response.json()["errors"][0]["field"] == "receiptIds"


async def test_receipt_of_another_organization_is_not_found(server, sale):
    other_venue = await create_venue(server)

    response = await other_venue.owner.post(
        "/receipts/print", json={"receiptIds": [sale["receiptId"]]}
    )

    assert response.status_code == 404


async def test_tickets_of_an_unpaid_reservation_print(venue):
    reservation = await create_reservation(venue, 2)

    printout = await get_json(venue.owner, f"/reservations/{reservation['id']}/printout")

    codes = [read_page(page)[-2] for page in printout["pages"]]
    assert codes == [ticket["code"] for ticket in reservation["tickets"]]


async def test_tickets_of_a_cancelled_reservation_do_not_print(venue):
    reservation = await create_reservation(venue)
    await cancel_reservation(venue, reservation)

    response = await venue.owner.get(f"/reservations/{reservation['id']}/printout")

    assert response.json()["code"] == "reservation_status_conflict"
