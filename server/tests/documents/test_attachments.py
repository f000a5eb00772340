from uuid import UUID

from sqlalchemy import select

from gatehouse.documents.anonymization import anonymize_customer_documents
from gatehouse.documents.models import Document
from gatehouse.files.models import StoredFile
from tests.support.documents import (
    build_line,
    create_draft,
    get_document,
    issue_document,
    list_documents,
)
from tests.support.factories import post_json, read_json

SIGNED_ORDER = b"%PDF-1.7 signed order"


async def attach_order(venue, document):
    response = await venue.owner.post(
        "/files", params={"kind": "attachment"}, files={"file": ("order.pdf", SIGNED_ORDER)}
    )
    file_id = read_json(response)["id"]
    await post_json(venue.owner, f"/documents/{document['id']}/attachments", fileId=file_id)
    return file_id


async def has_file(server, file_id):
    result = await server.execute_sql(select(StoredFile.id).where(StoredFile.id == file_id))
    return result.scalar() is not None


async def anonymize_customer(venue, document):
    async def run_anonymization(transaction):
        record = await transaction.db_session.get_one(Document, UUID(document["id"]))
        context = transaction.bind_system_actor(record.organization_id)
        await anonymize_customer_documents(context, record.customer_id)

    await venue.server.run_operation(run_anonymization)


async def test_attachment_is_downloaded_unchanged(venue):
    quote = await issue_document(venue, "quote")
    file_id = await attach_order(venue, quote)

    response = await venue.owner.get(f"/documents/{quote['id']}/attachments/{file_id}")

    assert response.content == SIGNED_ORDER


async def test_attachment_is_not_reachable_through_another_document(venue):
    file_id = await attach_order(venue, await create_draft(venue))
    path = f"/documents/{(await create_draft(venue))['id']}/attachments"

    responses = [
        await venue.owner.get(f"{path}/{file_id}"),
        await venue.owner.post(path, json={"fileId": file_id}),
    ]

    assert [response.status_code for response in responses] == [404, 404]


async def test_removing_an_attachment_deletes_its_file(venue, server):
    draft = await create_draft(venue)
    file_id = await attach_order(venue, draft)

    await venue.owner.delete(f"/documents/{draft['id']}/attachments/{file_id}")

    assert not await has_file(server, file_id)


async def test_anonymization_keeps_the_buyer_only_on_issued_invoices(venue, server):
    await create_draft(venue)
    quote = await issue_document(
        venue, "quote", note="Camille", lines=[build_line(label="Camille")]
    )
    invoice = await issue_document(venue)
    file_id = await attach_order(venue, invoice)

    await anonymize_customer(venue, invoice)

    quote = await get_document(venue, quote)
    assert [item["buyer"]["name"] for item in await list_documents(venue)] == ["Camille Roux", "—"]
    assert (quote["note"], quote["lines"][0]["label"], quote["totalCents"]) == ("", "—", 30000)
    assert not await has_file(server, file_id)
