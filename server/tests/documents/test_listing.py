from datetime import UTC, datetime

import pytest

from tests.support.documents import (
    create_draft,
    get_document,
    issue_document,
    list_documents,
    pay_invoice,
)
from tests.support.factories import (
    create_customer,
    get_json,
)


async def test_invoice_is_overdue_from_the_day_after_its_due_date_until_paid(venue, clock):
    unpaid, paid = [await issue_document(venue, dueDate="2027-07-10") for _ in range(2)]
    await issue_document(venue, dueDate="2027-07-11")
    await pay_invoice(venue, paid, 30000)
    clock.now = datetime(2027, 7, 10, 22, tzinfo=UTC)

    items = await list_documents(venue, overdue=True)
    receivables = await get_json(venue.owner, "/receivables", locationId=venue.location["id"])

    assert [(item["id"], item["isOverdue"]) for item in items] == [(unpaid["id"], True)]
    assert receivables == {"unpaidCents": 60000, "overdueCents": 30000}


@pytest.mark.parametrize(
    "parameters",
    [
        {"search": "ecole"},
        {"search": "inv-2027"},
        {"type": "invoice"},
        {"status": "partially_paid"},
    ],
)
async def test_list_is_filtered(venue, parameters):
    school = await create_customer(venue.owner, name="École Jean Moulin")
    invoice = await issue_document(venue, customerId=school["id"])
    await pay_invoice(venue, invoice, 100)
    await issue_document(venue, "quote")

    assert [item["id"] for item in await list_documents(venue, **parameters)] == [invoice["id"]]


async def test_unanswered_quote_expires_after_its_validity_date(venue, clock):
    quote = await issue_document(venue, "quote", validUntil="2027-07-10")

    clock.now = datetime(2027, 7, 10, 22, tzinfo=UTC)

    assert (quote["isExpired"], (await get_document(venue, quote))["isExpired"]) == (False, True)


async def test_list_continues_from_its_cursor(venue):
    drafts = [await create_draft(venue) for _ in range(3)]
    page = await get_json(venue.owner, "/documents", locationId=venue.location["id"], limit=2)

    items = await list_documents(venue, cursor=page["nextCursor"])

    assert [item["id"] for item in items] == [drafts[0]["id"]]
