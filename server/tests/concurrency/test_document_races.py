import asyncio
from collections import Counter

from sqlalchemy import text

from tests.support.documents import (
    build_invoice_payment,
    create_draft,
    issue_document,
    list_documents,
)
from tests.support.factories import build_payment, create_reservation
from tests.support.processes import post_concurrently


async def post_to_paths(api_urls, client, requests):
    """POST each (path, body) at once, alternating between the processes."""
    responses = await asyncio.gather(
        *(
            post_concurrently([api_urls[index % len(api_urls)]], client, path, [body])
            for index, (path, body) in enumerate(requests)
        )
    )
    return Counter(response.status_code for [response] in responses)


def build_send_requests(drafts):
    return [(f"/documents/{draft['id']}/send", {"version": 1}) for draft in drafts]


async def test_twenty_simultaneous_invoices_with_one_failure_are_numbered_without_gap(
    live_venue, api_urls, server
):
    drafts = [await create_draft(live_venue) for _ in range(20)]
    # The constraint fails the eighth transaction after it has taken its number.
    condition = f"id <> '{drafts[7]['id']}' OR number IS NULL"
    await server.execute_sql(
        text(f"ALTER TABLE documents ADD CONSTRAINT failure CHECK ({condition})")
    )

    statuses = await post_to_paths(api_urls, live_venue.owner, build_send_requests(drafts))

    await server.execute_sql(text("ALTER TABLE documents DROP CONSTRAINT failure"))
    invoices = await list_documents(live_venue, status="sent")
    assert statuses == {200: 19, 500: 1}
    assert sorted(int(invoice["number"][-4:]) for invoice in invoices) == list(range(1, 20))


async def test_one_of_five_simultaneous_invoices_takes_a_reservation(live_venue, api_urls):
    reservation_ids = [(await create_reservation(live_venue))["id"]]
    drafts = [await create_draft(live_venue, reservationIds=reservation_ids) for _ in range(5)]

    statuses = await post_to_paths(api_urls, live_venue.owner, build_send_requests(drafts))

    assert statuses == {200: 1, 409: 4}


async def test_invoice_and_its_reservation_cannot_both_be_paid(live_venue, api_urls):
    reservation = await create_reservation(live_venue)
    invoice = await issue_document(live_venue, reservationIds=[reservation["id"]])
    bodies = [build_invoice_payment(invoice, 5000), build_payment(reservation, 5000)] * 4

    requests = [("/payments", body) for body in bodies]
    statuses = await post_to_paths(api_urls, live_venue.owner, requests)

    assert statuses == {201: 1, 409: 7}
