"""Files kept with a document, such as the buyer's signed order."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, exists

from gatehouse.audit.models import AuditAction
from gatehouse.core.context import Context
from gatehouse.core.errors import NotFoundError
from gatehouse.documents.errors import AttachmentLimitError
from gatehouse.documents.events import record_document_event
from gatehouse.documents.models import Document, DocumentAttachment
from gatehouse.files.models import FileKind, StoredFile
from gatehouse.files.service import attach_file

MAX_ATTACHMENT_COUNT = 10


def select_files(context: Context, document_id: UUID) -> Select[tuple[StoredFile]]:
    return (
        context.select_records(StoredFile)
        .join(DocumentAttachment, DocumentAttachment.file_id == StoredFile.id)
        .where(DocumentAttachment.document_id == document_id)
        .order_by(DocumentAttachment.id)
    )


async def list_attachments(context: Context, document_id: UUID) -> Sequence[StoredFile]:
    return (await context.db_session.scalars(select_files(context, document_id))).all()


async def get_attachment(context: Context, document_id: UUID, file_id: UUID) -> StoredFile:
    document = await context.get_record(Document, document_id)
    stored_file = await context.db_session.scalar(
        select_files(context, document.id).where(StoredFile.id == file_id)
    )
    if stored_file is None:
        raise NotFoundError(entity=DocumentAttachment.__name__, id=file_id)
    return stored_file


async def add_attachment(context: Context, document_id: UUID, file_id: UUID) -> None:
    document = await context.get_record(Document, document_id, lock=True)
    if len(await list_attachments(context, document.id)) >= MAX_ATTACHMENT_COUNT:
        raise AttachmentLimitError(max_count=MAX_ATTACHMENT_COUNT)
    await attach_file(context, file_id, FileKind.ATTACHMENT)
    # A file belongs to one document, whose location decides who may read it.
    if await context.db_session.scalar(
        exists().where(DocumentAttachment.file_id == file_id).select()
    ):
        raise NotFoundError(entity=StoredFile.__name__, id=file_id)
    context.add_record(DocumentAttachment(document_id=document.id, file_id=file_id))
    record_document_event(context, document, AuditAction.DOCUMENT_FILE_ATTACHED)


async def delete_files(context: Context, condition: ColumnElement[bool]) -> None:
    file_ids = await context.db_session.scalars(
        delete(DocumentAttachment).where(condition).returning(DocumentAttachment.file_id)
    )
    await context.db_session.execute(delete(StoredFile).where(StoredFile.id.in_(file_ids.all())))


async def delete_all_attachments(context: Context, document_ids: Collection[UUID]) -> None:
    await delete_files(context, DocumentAttachment.document_id.in_(document_ids))


async def delete_attachment(context: Context, document_id: UUID, file_id: UUID) -> None:
    document = await context.get_record(Document, document_id, lock=True)
    stored_file = await get_attachment(context, document.id, file_id)
    await delete_files(context, DocumentAttachment.file_id == stored_file.id)
    record_document_event(context, document, AuditAction.DOCUMENT_FILE_REMOVED)
