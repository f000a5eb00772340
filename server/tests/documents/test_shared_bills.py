"""An invoice and the reservations that it covers stay in agreement."""

from tests.support.documents import (
    create_draft,
    get_document,
    issue_document,
    pay_invoice,
    run_action,
)
from tests.support.factories import (
    build_lines,
    cancel_reservation,
    create_payment,
    create_reservation,
    get_json,
    get_reservation,
    patch_reservation,
    read_json,
)
from tests.support.integrity import find_violations
from tests.support.sales import post_refund, sum_vat


async def invoice_two_reservations(venue, adult_count=2):
    reservations = [await create_reservation(venue, adult_count) for _ in range(2)]
    reservation_ids = [reservation["id"] for reservation in reservations]
    return reservations, await issue_document(venue, reservationIds=reservation_ids)


async def list_balances(venue, reservations):
    return [(await get_reservation(venue, row))["balanceCents"] for row in reservations]


async def test_invoice_payment_freed_by_a_reduction_pays_the_other_reservation(venue):
    reservations, invoice = await invoice_two_reservations(venue)
    await pay_invoice(venue, invoice, 5000)

    await patch_reservation(venue, reservations[0], lines=build_lines(venue, 1))

    assert await list_balances(venue, reservations) == [0, 2500]
    assert await find_violations(venue) == []


async def test_invoice_payment_freed_by_a_cancellation_pays_the_other_reservation(venue):
    reservations, invoice = await invoice_two_reservations(venue)
    await pay_invoice(venue, invoice, 7000)

    await cancel_reservation(venue, reservations[0])

    assert await list_balances(venue, reservations) == [-2000, 0]


async def test_invoice_payment_freed_by_a_credit_note_pays_the_other_reservation(venue):
    reservations, invoice = await invoice_two_reservations(venue)
    await pay_invoice(venue, invoice, 5000)

    lines = [{"id": invoice["lines"][0]["id"], "amountCents": 1000}]
    await run_action(venue, invoice, "credit-notes", lines=lines)

    assert await list_balances(venue, reservations) == [0, 4000]


async def test_stored_vat_of_reservations_paid_separately_is_rounded_for_each(venue):
    reservations, invoice = await invoice_two_reservations(venue, adult_count=1)

    for reservation in reservations:
        await create_payment(venue, reservation, 2500)

    assert (invoice["vatCents"], await sum_vat(venue)) == (455, 454)


async def test_negotiated_price_keeps_an_earlier_refund_by_amount(venue):
    reservation = await create_reservation(venue, 4)
    await create_payment(venue, reservation, 10000)
    read_json(await post_refund(venue, reservation, amountCents=1500))
    prices = [{"lineId": reservation["lines"][0]["id"], "unitCents": 2400}]
    draft = await create_draft(venue, reservationIds=[reservation["id"]], negotiatedPrices=prices)

    invoice = await run_action(venue, draft, "send")

    assert (draft["totalCents"], invoice["totalCents"]) == (8100, 8100)
    assert await list_balances(venue, [reservation]) == [-400]


async def test_cancelled_invoice_cannot_refund_what_its_reservation_still_owes(venue):
    reservation = await create_reservation(venue)
    invoice = await issue_document(venue, reservationIds=[reservation["id"]])
    await pay_invoice(venue, invoice, 5000)
    await run_action(venue, await get_document(venue, invoice), "credit-notes")

    body = {"targetType": "invoice", "targetId": invoice["id"], "amountCents": 1000}
    response = await venue.owner.post("/refunds", json=body)

    target = await get_json(venue.owner, f"/payment-targets/invoice/{invoice['id']}")
    assert (response.json().get("code"), target["refundableCents"]) == ("refund_exceeds_paid", 0)
