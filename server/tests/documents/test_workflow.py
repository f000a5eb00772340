from tests.support.documents import (
    build_document,
    build_invoice_payment,
    build_line,
    create_draft,
    get_document,
    issue_document,
    list_documents,
    pay_invoice,
    post_action,
    run_action,
)
from tests.support.factories import (
    build_lines,
    create_customer,
    create_payment,
    create_reservation,
    get_json,
    get_reservation,
    get_slot,
    patch_reservation,
    post_json,
)
from tests.support.online_booking import create_online_venue, pay_online


def get_payment_state(invoice):
    return invoice["status"], invoice["balanceCents"]


async def test_accepted_quote_becomes_an_invoice_that_is_partially_paid(venue):
    quote = await run_action(venue, await issue_document(venue, "quote"), "accept")
    invoice = await run_action(
        venue, await run_action(venue, quote, "convert", type="invoice"), "send"
    )

    await pay_invoice(venue, invoice, 10000)

    assert get_payment_state(await get_document(venue, invoice)) == ("partially_paid", 20000)


async def test_chain_lists_the_quote_the_order_and_the_invoice(venue):
    document = await issue_document(venue, "quote")
    for document_type in ("purchase_order", "invoice"):
        draft = await run_action(venue, document, "convert", type=document_type)
        document = await run_action(venue, draft, "send")

    assert [(item["number"], item["status"]) for item in document["chain"]] == [
        ("QUO-2027-0001", "accepted"),
        ("PO-2027-0001", "accepted"),
        ("INV-2027-0001", "sent"),
    ]


async def test_quote_is_converted_only_once(venue):
    quote = await issue_document(venue, "quote")
    await run_action(venue, quote, "convert", type="invoice")

    response = await post_action(venue, await get_document(venue, quote), "convert", type="invoice")

    assert response.json()["code"] == "document_already_converted"


async def test_refused_quote_cannot_be_converted(venue):
    quote = await run_action(venue, await issue_document(venue, "quote"), "refuse")

    response = await post_action(venue, quote, "convert", type="invoice")

    assert response.json()["code"] == "document_status_conflict"


async def test_draft_invoice_takes_no_payment(venue):
    body = build_invoice_payment(await create_draft(venue), 100)

    response = await venue.owner.post("/payments", json=body)

    assert response.json()["code"] == "document_status_conflict"


async def test_transfer_is_dated_as_on_the_bank_statement(venue):
    invoice = await issue_document(venue)

    await pay_invoice(venue, invoice, 30000, receivedOn="2027-07-08", externalRef="VIR 42")

    invoice = await get_document(venue, invoice)
    assert (invoice["status"], invoice["payments"][0]["businessDate"]) == ("paid", "2027-07-08")


async def test_invoice_is_paid_by_link(venue):
    online = await create_online_venue(venue)
    invoice = await issue_document(online)
    link = await post_json(
        online.owner, "/payments/link", targetType="invoice", targetId=invoice["id"]
    )

    await pay_online(online, link)

    assert get_payment_state(await get_document(online, invoice)) == ("paid", 0)


async def test_invoice_shares_the_payments_of_its_reservations(venue):
    reservations = [await create_reservation(venue, 2), await create_reservation(venue, 1)]
    await create_payment(venue, reservations[0], 2000)
    invoice = await issue_document(venue, reservationIds=[item["id"] for item in reservations])

    await pay_invoice(venue, invoice, 5500)

    assert get_payment_state(invoice) == ("partially_paid", 5500)
    assert [(await get_reservation(venue, item))["balanceCents"] for item in reservations] == [0, 0]


async def test_invoice_of_a_paid_reservation_is_paid_and_takes_no_more(venue):
    reservation = await create_reservation(venue)
    await create_payment(venue, reservation, 5000)
    invoice = await issue_document(venue, reservationIds=[reservation["id"]])

    response = await venue.owner.post("/payments", json=build_invoice_payment(invoice, 1))

    assert get_payment_state(invoice) == ("paid", 0)
    assert response.json()["code"] == "amount_exceeds_balance"


async def test_reservation_has_at_most_one_uncredited_invoice(venue):
    reservation_ids = [(await create_reservation(venue))["id"]]
    draft = await create_draft(venue, reservationIds=reservation_ids)
    await issue_document(venue, reservationIds=reservation_ids)

    response = await post_action(venue, draft, "send")

    assert response.json()["code"] == "already_invoiced"


async def test_reservation_of_another_customer_is_refused(venue):
    customer = await create_customer(venue.owner, name="Noah Fabre")
    reservation = await create_reservation(venue, customerId=customer["id"])

    body = build_document(venue, reservationIds=[reservation["id"]])
    response = await venue.owner.post("/documents", json=body)

    assert response.json()["errors"][0]["field"] == "customerId"


async def test_draft_follows_the_quantities_of_its_reservation(venue):
    reservation = await create_reservation(venue, 2)
    draft = await create_draft(venue, "quote", reservationIds=[reservation["id"]])

    await patch_reservation(venue, reservation, lines=build_lines(venue, 4))

    assert (await get_document(venue, draft))["lines"][0]["qty"] == 4
    assert (await list_documents(venue))[0]["totalCents"] == 10000


async def test_invoice_bills_the_current_quantities_and_not_the_quoted_ones(venue):
    reservation = await create_reservation(venue, 4)
    quote = await issue_document(
        venue, "quote", reservationIds=[reservation["id"]], lines=[build_line(1000)]
    )
    await patch_reservation(venue, reservation, lines=build_lines(venue, 3))

    draft = await run_action(venue, quote, "convert", type="invoice")

    assert [item["totalCents"] for item in draft["chain"]] == [11000, 8500]


async def test_negotiated_price_updates_the_reservation_when_sent(venue):
    reservation = await create_reservation(venue, 4)
    prices = [{"lineId": reservation["lines"][0]["id"], "unitCents": 2000}]
    draft = await create_draft(
        venue, "quote", reservationIds=[reservation["id"]], negotiatedPrices=prices
    )
    drafted_cents = (await get_reservation(venue, reservation))["totalCents"]

    quote = await run_action(venue, draft, "send")

    assert (drafted_cents, draft["totalCents"], quote["totalCents"]) == (10000, 8000, 8000)
    assert (await get_reservation(venue, reservation))["totalCents"] == 8000


async def test_participants_added_after_invoicing_are_owed_on_the_reservation_only(venue):
    reservation = await create_reservation(venue, 2)
    invoice = await issue_document(venue, reservationIds=[reservation["id"]])
    await patch_reservation(venue, reservation, lines=build_lines(venue, 3))

    excessive = await venue.owner.post("/payments", json=build_invoice_payment(invoice, 5001))
    await pay_invoice(venue, invoice, 5000)

    assert excessive.json()["code"] == "amount_exceeds_balance"
    assert get_payment_state(await get_document(venue, invoice)) == ("paid", 0)
    assert (await get_reservation(venue, reservation))["balanceCents"] == 2500


async def test_accepting_a_quote_confirms_its_pending_reservation(venue):
    pending = await create_reservation(venue, 3, awaitsQuote=True)
    quote = await issue_document(venue, "quote", reservationIds=[pending["id"]])

    await run_action(venue, quote, "accept")

    confirmed = await get_reservation(venue, pending)
    assert (pending["status"], len(pending["tickets"])) == ("pending", 0)
    assert (confirmed["status"], len(confirmed["tickets"])) == ("confirmed", 3)


async def test_refusing_a_quote_can_cancel_its_reservations(venue):
    reservation = await create_reservation(venue, 3, awaitsQuote=True)
    quote = await issue_document(venue, "quote", reservationIds=[reservation["id"]])

    refused = await run_action(venue, quote, "refuse", cancelReservations=True)

    assert refused["reservations"][0]["status"] == "cancelled"
    assert (await get_slot(venue))["bookedCount"] == 0


async def invoice_and_enlarge_reservation(venue):
    """An invoice of 50.00 for the reservation and 300.00 of room hire, then 25.00 not invoiced."""
    reservation = await create_reservation(venue, 2)
    invoice = await issue_document(venue, reservationIds=[reservation["id"]], lines=[build_line()])
    await patch_reservation(venue, reservation, lines=build_lines(venue, 3))
    return reservation, invoice


async def test_invoice_payment_covers_its_free_lines_before_added_participants(venue):
    reservation, invoice = await invoice_and_enlarge_reservation(venue)

    await pay_invoice(venue, invoice, 35000)

    assert get_payment_state(await get_document(venue, invoice)) == ("paid", 0)
    assert (await get_reservation(venue, reservation))["balanceCents"] == 2500


async def test_payment_for_added_participants_leaves_the_free_lines_owed(venue):
    reservation, invoice = await invoice_and_enlarge_reservation(venue)

    await create_payment(venue, reservation, 7500)

    target = await get_json(venue.owner, f"/payment-targets/invoice/{invoice['id']}")
    assert get_payment_state(await get_document(venue, invoice)) == ("partially_paid", 30000)
    assert target["payableCents"] == 30000


async def test_invoice_payment_moves_an_excess_deposit_to_its_other_reservation(venue):
    first, second = [await create_reservation(venue, 2) for _ in range(2)]
    invoice = await issue_document(venue, reservationIds=[first["id"], second["id"]])
    await pay_invoice(venue, invoice, 5000)
    await patch_reservation(venue, first, lines=build_lines(venue, 1))

    await pay_invoice(venue, invoice, 2500)

    balances = [(await get_reservation(venue, row))["balanceCents"] for row in (first, second)]
    assert balances == [0, 0]
