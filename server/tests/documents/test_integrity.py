from sqlalchemy import delete, update

from gatehouse.documents.integrity import check_credited_amounts, check_document_numbers
from gatehouse.documents.models import Document, DocumentLine
from gatehouse.organizations.models import Location
from tests.support.documents import issue_document, run_action


async def run_check(venue, check):
    async def run_as_system(transaction):
        location = await transaction.db_session.get_one(Location, venue.location["id"])
        return await check(transaction.bind_system_actor(location.organization_id))

    return await venue.server.run_operation(run_as_system)


async def test_credited_invoice_passes_the_checks(venue):
    await run_action(venue, await issue_document(venue), "credit-notes")

    assert await run_check(venue, check_document_numbers) is None
    assert await run_check(venue, check_credited_amounts) is None


async def test_deleted_document_is_reported(venue, server):
    quote = await issue_document(venue, "quote")

    await server.execute_sql(delete(DocumentLine).where(DocumentLine.document_id == quote["id"]))
    await server.execute_sql(delete(Document).where(Document.id == quote["id"]))

    assert "last_number=1 but document_count=0" in await run_check(venue, check_document_numbers)


async def test_altered_invoice_total_is_reported(venue, server):
    invoice = await issue_document(venue)

    await server.execute_sql(
        update(Document).where(Document.id == invoice["id"]).values(total_cents=1)
    )

    assert "INV-2027-0001" in await run_check(venue, check_credited_amounts)
