from tests.support.documents import issue_document, pay_invoice, run_action
from tests.support.factories import (
    cancel_reservation,
    create_location,
    create_payment,
    create_reservation,
    get_json,
)
from tests.support.sales import post_refund


async def list_overpayments(venue, location=None):
    location_id = (location or venue.location)["id"]
    page = await get_json(venue.owner, "/overpayments", locationId=location_id)
    return [
        (row["targetType"], row["targetId"], row["amountCents"], row["customerName"])
        for row in page["items"]
    ]


async def create_overpaid_reservation(venue):
    reservation = await create_reservation(venue)
    await create_payment(venue, reservation, 5000)
    await cancel_reservation(venue, reservation, keptCents=1000)
    return reservation


async def test_cancelled_reservation_is_listed_with_what_is_owed_back(venue):
    reservation = await create_overpaid_reservation(venue)

    assert await list_overpayments(venue) == [
        ("reservation", reservation["id"], 4000, "Camille Roux")
    ]


async def test_credited_invoice_is_listed_with_what_is_owed_back(venue):
    invoice = await issue_document(venue)
    await pay_invoice(venue, invoice, 12000)

    await run_action(venue, invoice, "credit-notes")

    assert await list_overpayments(venue) == [("invoice", invoice["id"], 12000, "Camille Roux")]


async def test_refunded_overpayment_leaves_the_list(venue):
    reservation = await create_overpaid_reservation(venue)

    await post_refund(venue, reservation, amountCents=4000)

    assert await list_overpayments(venue) == []


async def test_overpayment_is_not_listed_at_another_location(venue):
    await create_overpaid_reservation(venue)

    assert await list_overpayments(venue, await create_location(venue.owner, name="Castle")) == []
