from uuid import UUID

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from gatehouse.core.database import Base
from tests.support.documents import build_line, issue_document, pay_invoice
from tests.support.factories import (
    authenticate_member,
    build_reservation,
    create_customer,
    create_member,
    create_member_client,
    create_payment,
    create_reservation,
    get_json,
    post_json,
    read_json,
)
from tests.support.integrity import find_violations
from tests.support.reports import (
    complete_deletion,
    download_export,
    get_dashboard,
    request_deletion,
)
from tests.support.sales import post_refund

NAME, EMAIL, PHONE = "Ottilie Quatrefages", "ottilie.q@example.org", "06 39 98 77 01"


async def list_tables_containing(venue, *terms):
    """Search every column of every table, as text and as the hex of binary columns."""
    patterns = [f"%{form}%" for term in terms for form in (term, term.encode().hex())]
    organization_id = (await get_json(venue.owner, "/me"))["organization"]["id"]
    table_names = []
    for table in Base.metadata.tables.values():
        scope = "organization_id = :organization_id" if "organization_id" in table.c else "true"
        query = (
            f"SELECT 1 FROM {table.name} AS row WHERE {scope} AND row::text ILIKE ANY(:patterns)"
        )
        parameters = {"patterns": patterns}
        if "organization_id" in table.c:
            parameters["organization_id"] = UUID(organization_id)
        if (await venue.server.execute_sql(text(query).bindparams(**parameters))).first():
            table_names.append(table.name)
    return table_names


@pytest.fixture
async def customer(venue):
    """A customer whose name was typed or stored everywhere that it can be."""
    customer = await create_customer(venue.owner, name=NAME, email=EMAIL, phone=PHONE)
    body = build_reservation(venue, customerId=customer["id"], note=f"Call {NAME} on {PHONE}")
    response = await venue.owner.post("/reservations", json=body, headers={"Idempotency-Key": "k"})
    reservation = read_json(response)
    await create_payment(venue, reservation, 5000, method="cheque", externalRef=NAME)
    read_json(await post_refund(venue, reservation, amountCents=500, reason=f"{NAME} was ill"))
    for document_type in ("quote", "invoice"):
        await issue_document(venue, document_type, customerId=customer["id"])
    await download_export(venue, "invoices")
    return customer


async def delete_customer(venue, customer):
    await complete_deletion(venue, await request_deletion(venue.owner, customerId=customer["id"]))


async def test_deleted_customer_remains_only_on_the_issued_invoice(venue, customer):
    await delete_customer(venue, customer)

    assert await list_tables_containing(venue, "Quatrefages", EMAIL, PHONE) == ["documents"]
    page = await get_json(venue.owner, "/documents", locationId=venue.location["id"], search=NAME)
    assert [document["type"] for document in page["items"]] == ["invoice"]


async def test_deletion_drops_a_receipt_that_waits_for_the_mail_server(venue, mailer, customer):
    reservation = await create_reservation(venue, customerId=customer["id"])
    payment = await create_payment(venue, reservation, 100)
    mailer.error = ConnectionError()
    body = {"receiptIds": [payment["receiptId"]], "email": EMAIL}
    assert (await venue.owner.post("/receipts/email", json=body)).is_success

    await delete_customer(venue, customer)

    assert "jobs" not in await list_tables_containing(venue, EMAIL)


async def test_deletion_changes_no_total(venue, customer):
    dashboard = await get_dashboard(venue.owner)

    await delete_customer(venue, customer)

    assert (await get_dashboard(venue.owner), await find_violations(venue)) == (dashboard, [])


async def test_preview_counts_what_goes_and_what_is_kept(venue, customer):
    deletion = await request_deletion(venue.owner, customerId=customer["id"])

    assert await get_json(venue.owner, f"/data-requests/{deletion['id']}/preview") == {
        "reservationCount": 1,
        "upcomingReservationCount": 1,
        "erasedDocumentCount": 1,
        "keptDocumentCount": 1,
    }


async def test_nothing_is_erased_before_an_owner_confirms(venue, server):
    cashier = await create_member_client(venue, "cashier")

    await request_deletion(cashier, customerId=venue.customer["id"])
    await server.run_due_jobs()

    assert (await get_json(cashier, f"/customers/{venue.customer['id']}"))["name"] == "Camille Roux"


async def test_declined_request_cannot_be_confirmed(venue):
    deletion = await request_deletion(venue.owner, customerId=venue.customer["id"])
    await post_json(venue.owner, f"/data-requests/{deletion['id']}/decline")

    response = await venue.owner.post(f"/data-requests/{deletion['id']}/confirm")

    assert response.json()["code"] == "data_request_status_conflict"


async def test_deleted_member_remains_in_no_table(venue, server):
    member = await create_member(venue, "cashier", displayName="Anselme Pontchartrain")
    cashier = await authenticate_member(server, member)
    await cashier.post(
        "/reservations", json=build_reservation(venue), headers={"Idempotency-Key": "k"}
    )
    await cashier.post("/auth/code", json={"email": member["email"]})

    await complete_deletion(venue, await request_deletion(cashier))

    assert await list_tables_containing(venue, "Pontchartrain", member["email"]) == []


async def test_last_owner_cannot_be_deleted(venue):
    deletion = await request_deletion(venue.owner)

    response = await venue.owner.post(f"/data-requests/{deletion['id']}/confirm")

    assert response.status_code == 409


async def test_member_lists_only_their_own_requests(venue):
    await request_deletion(venue.owner, customerId=venue.customer["id"])
    staff = await create_member_client(venue, "staff")

    assert (await get_json(staff, "/data-requests", kind="deletion"))["items"] == []


async def test_name_in_an_invoice_line_remains_only_on_the_issued_invoice(venue, customer):
    lines = [build_line(label="Birthday of Philibert")]
    invoice = await issue_document(venue, customerId=customer["id"], lines=lines)
    await pay_invoice(venue, invoice, 100)

    await delete_customer(venue, customer)

    table_names = await list_tables_containing(venue, "Philibert")
    assert table_names == ["document_lines"]


@pytest.mark.parametrize(
    "assignment",
    [
        "number = number + 1",
        "lines = jsonb_set(lines, '{0,total_cents}', '1')",
        "lines = jsonb_set(lines, '{0,label}', '\"Other\"')",
        "lines = '[]'",
    ],
)
async def test_database_refuses_any_change_to_a_receipt_but_erasing_a_label(venue, assignment):
    payment = await create_payment(venue, await create_reservation(venue), 100)
    statement = text(f"UPDATE receipts SET {assignment} WHERE id = :id")

    with pytest.raises(DBAPIError, match="receipts"):
        await venue.server.execute_sql(statement.bindparams(id=UUID(payment["receiptId"])))
