import asyncio
from uuid import UUID

from gatehouse.core.context import Context
from gatehouse.core.localization import Localizer
from gatehouse.documents.models import Document
from gatehouse.documents.parties import get_parties
from gatehouse.documents.pdf.layout import render_pdf
from gatehouse.documents.printout import Printout
from gatehouse.documents.queries import get_document_detail
from gatehouse.files.service import read_file_content
from gatehouse.organizations.service import get_organization


async def load_printout(context: Context, document_id: UUID) -> Printout:
    parties = await get_parties(context, await context.get_record(Document, document_id))
    logo_file_id = (await get_organization(context)).logo_file_id
    return Printout(
        await get_document_detail(context, document_id),
        parties.seller,
        Localizer(parties.language),
        logo=await read_file_content(context, logo_file_id) if logo_file_id else None,
    )


async def render_printout(printout: Printout) -> bytes:
    return await asyncio.to_thread(render_pdf, printout)
