from typing import Annotated
from uuid import UUID

from fastapi import Query, Response

from gatehouse.auth.dependencies import require_permission
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page
from gatehouse.core.permissions import Permission
from gatehouse.core.routing import create_router
from gatehouse.documents import (
    attachments,
    crediting,
    drafting,
    mail,
    printing,
    queries,
    sending,
    settings,
    workflow,
)
from gatehouse.documents.schemas import (
    AttachmentCreate,
    CreditNoteCreate,
    DocumentConvert,
    DocumentCreate,
    DocumentDetail,
    DocumentEdit,
    DocumentMail,
    DocumentQuery,
    DocumentRefuse,
    DocumentSend,
    DocumentSettingsResponse,
    DocumentSettingsUpdate,
    DocumentSummary,
    DocumentUpdate,
    Receivables,
)
from gatehouse.files.service import create_file_response

router = create_router("documents")

ManagerContext = Annotated[Context, require_permission(Permission.DOCUMENT_MANAGE)]


@router.get("/documents")
async def list_documents(
    query: Annotated[DocumentQuery, Query()], context: ManagerContext
) -> Page[DocumentSummary]:
    """Newest first."""
    return await queries.list_documents(context, query)


@router.post("/documents", status_code=201)
async def create_document(body: DocumentCreate, context: ManagerContext) -> DocumentDetail:
    """Creates a draft."""
    draft = await drafting.create_draft(context, body)
    return await queries.get_document_detail(context, draft.id)


@router.get("/documents/{document_id}")
async def get_document(document_id: UUID, context: ManagerContext) -> DocumentDetail:
    return await queries.get_document_detail(context, document_id)


@router.put("/documents/{document_id}")
async def update_document(
    document_id: UUID, body: DocumentUpdate, context: ManagerContext
) -> DocumentDetail:
    """Replaces a draft's content."""
    await drafting.update_draft(context, document_id, body)
    return await queries.get_document_detail(context, document_id)


@router.delete("/documents/{document_id}", status_code=204)
async def delete_document(document_id: UUID, context: ManagerContext) -> None:
    """Only a draft can be deleted."""
    await drafting.delete_draft(context, document_id)


@router.post("/documents/{document_id}/send")
async def send_document(
    document_id: UUID, body: DocumentSend, context: ManagerContext
) -> DocumentDetail:
    """Numbers and freezes a draft."""
    await sending.send_document(context, document_id, body)
    return await queries.get_document_detail(context, document_id)


@router.post("/documents/{document_id}/email", status_code=202, response_class=Response)
async def email_document(document_id: UUID, body: DocumentMail, context: ManagerContext) -> None:
    await mail.request_document_mail(context, document_id, body.email)


@router.post("/documents/{document_id}/accept")
async def accept_document(
    document_id: UUID, body: DocumentEdit, context: ManagerContext
) -> DocumentDetail:
    """Also confirms the pending reservations that it covers."""
    await workflow.accept_document(context, document_id, body.version)
    return await queries.get_document_detail(context, document_id)


@router.post("/documents/{document_id}/refuse")
async def refuse_document(
    document_id: UUID, body: DocumentRefuse, context: ManagerContext
) -> DocumentDetail:
    await workflow.refuse_document(context, document_id, body)
    return await queries.get_document_detail(context, document_id)


@router.post("/documents/{document_id}/cancel")
async def withdraw_document(
    document_id: UUID, body: DocumentEdit, context: ManagerContext
) -> DocumentDetail:
    """For a quote or a purchase order. An invoice is cancelled only by a credit note."""
    await workflow.withdraw_document(context, document_id, body.version)
    return await queries.get_document_detail(context, document_id)


@router.post("/documents/{document_id}/convert", status_code=201)
async def convert_document(
    document_id: UUID, body: DocumentConvert, context: ManagerContext
) -> DocumentDetail:
    """Returns the new draft."""
    draft = await workflow.convert_document(context, document_id, body)
    return await queries.get_document_detail(context, draft.id)


@router.post("/documents/{document_id}/credit-notes", status_code=201)
async def create_credit_note(
    document_id: UUID, body: CreditNoteCreate, context: ManagerContext
) -> DocumentDetail:
    """Returns the credit note, which is numbered at once. It moves no money."""
    credit_note = await crediting.credit_invoice(context, document_id, body)
    return await queries.get_document_detail(context, credit_note.id)


@router.get("/documents/{document_id}/pdf", response_class=Response)
async def get_document_pdf(document_id: UUID, context: ManagerContext) -> Response:
    printout = await printing.load_printout(context, document_id)
    return Response(await printing.render_printout(printout), media_type="application/pdf")


@router.post("/documents/{document_id}/attachments", status_code=201)
async def add_attachment(
    document_id: UUID, body: AttachmentCreate, context: ManagerContext
) -> DocumentDetail:
    await attachments.add_attachment(context, document_id, body.file_id)
    return await queries.get_document_detail(context, document_id)


@router.get("/documents/{document_id}/attachments/{file_id}", response_class=Response)
async def get_attachment(document_id: UUID, file_id: UUID, context: ManagerContext) -> Response:
    stored_file = await attachments.get_attachment(context, document_id, file_id)
    return await create_file_response(context, stored_file)


@router.delete("/documents/{document_id}/attachments/{file_id}", status_code=204)
async def delete_attachment(document_id: UUID, file_id: UUID, context: ManagerContext) -> None:
    await attachments.delete_attachment(context, document_id, file_id)


@router.get("/receivables")
async def get_receivables(
    location_id: Annotated[UUID, Query(alias="locationId")], context: ManagerContext
) -> Receivables:
    """What the location's invoices still claim."""
    return await queries.get_receivables(context, location_id)


@router.get("/document-settings")
async def get_document_settings(context: ManagerContext) -> DocumentSettingsResponse:
    return await settings.get_settings_response(context)


@router.put("/document-settings")
async def update_document_settings(
    body: DocumentSettingsUpdate, context: ManagerContext
) -> DocumentSettingsResponse:
    await settings.update_settings(context, body)
    return await settings.get_settings_response(context)
