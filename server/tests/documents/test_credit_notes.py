from sqlalchemy import func, select

from gatehouse.billing.models import Allocation
from tests.support.documents import (
    build_line,
    get_document,
    issue_document,
    list_documents,
    pay_invoice,
    post_action,
    run_action,
)
from tests.support.factories import (
    build_lines,
    cancel_reservation,
    create_reservation,
    get_json,
    get_reservation,
    patch_reservation,
    post_json,
)
from tests.support.inventory import create_product, get_product


async def credit_line(venue, invoice, amount_cents, index=0):
    lines = [{"id": invoice["lines"][index]["id"], "amountCents": amount_cents}]
    return await post_action(venue, await get_document(venue, invoice), "credit-notes", lines=lines)


async def list_credited_amounts(venue):
    return [item["totalCents"] for item in await list_documents(venue, type="credit_note")]


async def get_payment_state(venue, invoice):
    invoice = await get_document(venue, invoice)
    return invoice["status"], invoice["balanceCents"]


async def invoice_reservation(venue, adult_count=4):
    reservation = await create_reservation(venue, adult_count)
    return reservation, await issue_document(venue, reservationIds=[reservation["id"]])


async def test_credit_note_cancels_its_invoice(venue):
    invoice = await issue_document(venue)

    credit_note = await run_action(venue, invoice, "credit-notes")

    assert (credit_note["number"], credit_note["parentId"]) == ("CN-2027-0001", invoice["id"])
    assert await get_payment_state(venue, invoice) == ("cancelled", 0)


async def test_cancelled_invoice_cannot_be_credited_again(venue):
    invoice = await issue_document(venue)
    await run_action(venue, invoice, "credit-notes")

    response = await post_action(venue, await get_document(venue, invoice), "credit-notes")

    assert response.json()["code"] == "document_status_conflict"


async def test_credit_note_moves_no_money(venue):
    invoice = await issue_document(venue)
    await pay_invoice(venue, invoice, 30000)

    await credit_line(venue, invoice, 5000)

    assert await get_payment_state(venue, invoice) == ("paid", -5000)


async def test_refunding_a_credited_amount_issues_no_second_credit_note(venue):
    invoice = await issue_document(venue)
    await pay_invoice(venue, invoice, 30000)
    await credit_line(venue, invoice, 5000)

    refund = {"targetType": "invoice", "targetId": invoice["id"], "reason": "Rain"}
    await post_json(venue.owner, "/refunds", amountCents=5000, **refund)

    assert await get_payment_state(venue, invoice) == ("paid", 0)
    assert await list_credited_amounts(venue) == [5000]


async def test_credit_cannot_exceed_what_is_left_of_the_line(venue):
    invoice = await issue_document(venue)
    await credit_line(venue, invoice, 20000)

    response = await credit_line(venue, invoice, 10001)

    assert response.json()["code"] == "credit_exceeds_invoice"


async def test_partial_credit_notes_add_up_to_the_vat_of_their_invoice(venue):
    invoice = await issue_document(venue, lines=[build_line(1003)] * 3, pricesIncludeVat=False)

    responses = [
        await credit_line(venue, invoice, line["totalCents"], index)
        for index, line in enumerate(invoice["lines"])
    ]

    assert [response.json()["vatCents"] for response in responses] == [201, 200, 201]


async def test_paid_invoice_priced_without_vat_stores_its_vat_in_the_ledger(venue, server):
    invoice = await issue_document(venue, lines=[build_line(1003)] * 3, pricesIncludeVat=False)
    for amount_cents in (1000, 1111, 1500):
        await pay_invoice(venue, invoice, amount_cents)

    result = await server.execute_sql(
        select(func.sum(Allocation.vat_cents)).where(Allocation.location_id == venue.location["id"])
    )

    assert result.scalar() == 602


async def test_reducing_an_invoiced_reservation_issues_a_credit_note(venue):
    reservation, invoice = await invoice_reservation(venue)

    await patch_reservation(venue, reservation, lines=build_lines(venue, 1))

    [credit_note] = await list_documents(venue, type="credit_note")
    [line] = (await get_document(venue, credit_note))["lines"]
    assert (line["qty"], line["unitCents"]) == (3, 2500)
    assert await get_payment_state(venue, invoice) == ("sent", 2500)


async def test_reducing_at_check_in_issues_a_credit_note(venue):
    reservation, _ = await invoice_reservation(venue)

    body = {"lines": build_lines(venue, 3), "reduceBooking": True, "version": 1}
    await post_json(venue.owner, f"/reservations/{reservation['id']}/check-in", **body)

    assert await list_credited_amounts(venue) == [2500]


async def test_cancelling_an_invoiced_reservation_credits_all_but_the_kept_amount(venue):
    reservation, invoice = await invoice_reservation(venue)
    await pay_invoice(venue, invoice, 3000)

    await cancel_reservation(venue, reservation, keptCents=2000)

    assert await list_credited_amounts(venue) == [8000]
    assert await get_payment_state(venue, invoice) == ("paid", -1000)


async def test_refunding_invoiced_lines_issues_a_credit_note(venue):
    reservation, invoice = await invoice_reservation(venue)
    await pay_invoice(venue, invoice, 10000)

    refund = {"targetType": "reservation", "targetId": reservation["id"], "reason": "Rain"}
    lines = [{"lineId": reservation["lines"][0]["id"], "qty": 1}]
    await post_json(venue.owner, "/refunds", lines=lines, **refund)

    assert await list_credited_amounts(venue) == [2500]
    assert await get_payment_state(venue, invoice) == ("paid", 0)


async def test_partial_credit_lowers_what_the_reservation_owes(venue):
    reservation, invoice = await invoice_reservation(venue)

    await credit_line(venue, invoice, 1000)

    assert (await get_reservation(venue, reservation))["balanceCents"] == 9000


async def test_cancelling_an_invoice_leaves_its_reservation_to_invoice_again(venue):
    reservation, invoice = await invoice_reservation(venue)
    await run_action(venue, invoice, "credit-notes")

    second_invoice = await issue_document(venue, reservationIds=[reservation["id"]])

    assert await get_payment_state(venue, second_invoice) == ("sent", 10000)


async def test_corrected_invoice_keeps_what_was_paid_on_the_cancelled_one(venue):
    invoice = await issue_document(venue)
    await pay_invoice(venue, invoice, 10000)
    await run_action(venue, invoice, "credit-notes")
    draft = await run_action(venue, await get_document(venue, invoice), "convert", type="invoice")

    corrected = await run_action(venue, draft, "send")

    assert await get_payment_state(venue, corrected) == ("partially_paid", 20000)
    assert await get_payment_state(venue, invoice) == ("cancelled", 0)


async def test_cancelling_an_invoice_does_not_restock_refunded_units_again(venue):
    mug = await create_product(venue, stockQty=5)
    invoice = await issue_document(venue, lines=[build_line(1200, 3) | {"productId": mug["id"]}])
    await pay_invoice(venue, invoice, 3600)
    [line] = (await get_json(venue.owner, f"/payment-targets/invoice/{invoice['id']}"))["lines"]
    refund = {"targetType": "invoice", "targetId": invoice["id"], "restock": True}
    await post_json(venue.owner, "/refunds", lines=[{"lineId": line["id"], "qty": 1}], **refund)

    await run_action(venue, await get_document(venue, invoice), "credit-notes")

    assert (await get_product(venue, mug))["stockQty"] == 5
