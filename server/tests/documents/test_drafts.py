from datetime import UTC, datetime

import pytest

from tests.support.documents import (
    build_document,
    build_line,
    create_draft,
    get_document,
    issue_document,
    list_documents,
    post_action,
    run_action,
)
from tests.support.factories import (
    create_location,
    create_member_client,
    create_reservation,
    create_venue,
    read_json,
)
from tests.support.inventory import create_product, get_product


async def put_document(venue, document, **values):
    body = {"version": document["version"], "customerId": venue.customer["id"]} | values
    return await venue.owner.put(f"/documents/{document['id']}", json=body)


async def test_vat_on_net_prices_is_rounded_per_rate(venue):
    invoice = await issue_document(venue, lines=[build_line(1003)] * 3, pricesIncludeVat=False)

    assert (invoice["vatCents"], invoice["totalCents"], invoice["balanceCents"]) == (
        602,
        3611,
        3611,
    )


async def test_vat_on_net_prices_rounds_half_up(venue):
    draft = await create_draft(
        venue, lines=[build_line(1005, vat_rate="10")], pricesIncludeVat=False
    )

    assert (draft["vatCents"], draft["totalCents"]) == (101, 1106)


async def test_vat_is_totalled_by_rate(venue):
    lines = [build_line(1050, vat_rate="10"), build_line(380, qty=10, vat_rate="5.5")]

    draft = await create_draft(venue, lines=lines)

    assert draft["vatTotals"] == [
        {"vatRate": "5.5", "netCents": 3602, "vatCents": 198, "grossCents": 3800},
        {"vatRate": "10", "netCents": 955, "vatCents": 95, "grossCents": 1050},
    ]


async def test_number_uses_the_local_year_and_skips_no_deleted_draft(venue, clock):
    deleted_draft, draft = await create_draft(venue), await create_draft(venue)
    await venue.owner.delete(f"/documents/{deleted_draft['id']}")
    clock.now = datetime(2026, 12, 31, 23, 10, tzinfo=UTC)

    invoice = await run_action(venue, draft, "send")

    assert (draft["number"], invoice["number"]) == (None, "INV-2027-0001")


async def test_each_type_and_year_has_its_own_sequence(venue, clock):
    documents = [await issue_document(venue, type_) for type_ in ("invoice", "quote", "invoice")]
    clock.now = datetime(2026, 12, 31, 22, 59, tzinfo=UTC)
    documents.append(await issue_document(venue))

    assert [document["number"] for document in documents] == [
        "INV-2027-0001",
        "QUO-2027-0001",
        "INV-2027-0002",
        "INV-2026-0001",
    ]


async def test_update_replaces_the_lines(venue):
    draft = await create_draft(venue)

    updated = read_json(await put_document(venue, draft, lines=[build_line(500, qty=2)]))

    assert (len(updated["lines"]), updated["totalCents"], updated["version"]) == (1, 1000, 2)


async def test_stale_update_is_a_version_conflict(venue):
    draft = await create_draft(venue)
    await put_document(venue, draft)

    assert (await put_document(venue, draft)).json()["code"] == "version_conflict"


async def test_sent_invoice_cannot_be_edited_deleted_resent_or_withdrawn(venue):
    invoice = await issue_document(venue)

    responses = [
        await put_document(venue, invoice),
        await venue.owner.delete(f"/documents/{invoice['id']}"),
        await post_action(venue, invoice, "send"),
        await post_action(venue, invoice, "cancel"),
    ]

    assert {response.json()["code"] for response in responses} == {"document_status_conflict"}


async def test_sending_freezes_the_buyer(venue):
    invoice = await issue_document(venue)

    body = {"version": 1, "name": "Camille Fabre"}
    read_json(await venue.owner.patch(f"/customers/{venue.customer['id']}", json=body))

    assert (await get_document(venue, invoice))["buyer"]["name"] == "Camille Roux"


async def test_empty_draft_cannot_be_sent(venue):
    response = await post_action(venue, await create_draft(venue, lines=[]), "send")

    assert response.json()["code"] == "document_empty"


async def test_due_date_before_the_issue_date_is_refused(venue):
    response = await post_action(venue, await create_draft(venue, dueDate="2027-07-09"), "send")

    assert response.json()["code"] == "document_date_passed"


async def test_due_date_defaults_to_the_payment_term(venue):
    settings = {"version": 1, "paymentTermDays": 45, "quoteValidityDays": 15}
    read_json(await venue.owner.put("/document-settings", json=settings))

    invoice, quote = await issue_document(venue), await issue_document(venue, "quote")

    assert (invoice["dueDate"], quote["validUntil"]) == ("2027-08-24", "2027-07-25")


async def test_default_validity_ends_by_the_service_date(venue):
    quote = await issue_document(venue, "quote", serviceDate="2027-07-20")

    assert quote["validUntil"] == "2027-07-20"


async def test_invoiced_product_leaves_stock_until_the_invoice_is_cancelled(venue):
    product = await create_product(venue, stockQty=10)
    invoice = await issue_document(venue, lines=[build_line(qty=4) | {"productId": product["id"]}])
    invoiced_qty = (await get_product(venue, product))["stockQty"]

    await run_action(venue, invoice, "credit-notes")

    assert (invoiced_qty, (await get_product(venue, product))["stockQty"]) == (6, 10)


@pytest.mark.parametrize(
    "values",
    [
        {"type": "credit_note"},
        {"lines": [build_line(-1)]},
        {"lines": [build_line(qty=0)]},
        {"lines": [build_line(vat_rate="101")]},
        {"lines": [build_line(1_000_000_000, qty=2)]},
    ],
)
async def test_invalid_draft_is_refused(venue, values):
    response = await venue.owner.post("/documents", json=build_document(venue) | values)

    assert (response.status_code, await list_documents(venue)) == (422, [])


async def test_ids_of_another_organization_are_not_found(venue, server):
    other_venue = await create_venue(server)
    foreign_values = [
        {"customerId": other_venue.customer["id"]},
        {"reservationIds": [(await create_reservation(other_venue))["id"]]},
        {"lines": [build_line() | {"ticketTypeId": other_venue.adult["id"]}]},
    ]

    responses = [
        await venue.owner.post("/documents", json=build_document(venue, **values))
        for values in foreign_values
    ]

    assert [response.status_code for response in responses] == [404] * 3


async def test_manager_of_another_location_cannot_read_the_pdf(venue):
    castle = await create_location(venue.owner, name="Castle")
    manager = await create_member_client(venue, "manager", locationIds=[castle["id"]])

    response = await manager.get(f"/documents/{(await issue_document(venue))['id']}/pdf")

    assert response.json()["code"] == "location_denied"
