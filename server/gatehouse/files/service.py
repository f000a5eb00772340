import re
from datetime import timedelta
from urllib.parse import quote
from uuid import UUID

from fastapi import Response
from sqlalchemy import delete, select

from gatehouse.core.body_limit import MAX_FILE_BYTES, MAX_FILE_MEGABYTES, FileTooLargeError
from gatehouse.core.context import Context, Transaction
from gatehouse.core.errors import NotFoundError
from gatehouse.core.executors import run_memory_intensive_call
from gatehouse.core.settings import Settings
from gatehouse.core.signed_ids import build_public_url
from gatehouse.files.content import normalize_image, validate_attachment
from gatehouse.files.models import FileKind, StoredFile

MAX_NAME_LENGTH = 200
UNATTACHED_RETENTION = timedelta(days=1)
LARGE_FILE_BYTES = 1024 * 1024
CONTENT_VALIDATORS = {FileKind.IMAGE: normalize_image, FileKind.ATTACHMENT: validate_attachment}


def sanitize_file_name(name: str) -> str:
    """Remove path separators and control characters. Truncation keeps the extension."""
    return re.sub(r"[\x00-\x1f\x7f/\\]", "_", name)[-MAX_NAME_LENGTH:].strip(". ") or "file"


async def release_transfer_buffers(transaction: Transaction, size_bytes: int) -> None:
    """libpq never shrinks a connection's buffers, so the pool replaces it after a large file."""
    if size_bytes > LARGE_FILE_BYTES:
        connection = await transaction.db_session.connection()
        (await connection.get_raw_connection()).invalidate(soft=True)


async def store_file(context: Context, name: str, content: bytes, kind: FileKind) -> StoredFile:
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(max_megabytes=MAX_FILE_MEGABYTES)
    data, media_type = await run_memory_intensive_call(CONTENT_VALIDATORS[kind], content)
    stored_file = context.add_record(
        StoredFile(
            kind=kind,
            name=sanitize_file_name(name),
            media_type=media_type,
            size_bytes=len(data),
            content=data,
            created_at=context.now,
        )
    )
    await context.db_session.flush()
    await release_transfer_buffers(context, len(data))
    return stored_file


async def attach_file(context: Context, file_id: UUID, kind: FileKind) -> StoredFile:
    """Call before storing `file_id` in a record: it checks access and prevents deletion."""
    stored_file = await context.get_record(StoredFile, file_id, lock=True)
    if stored_file.kind is not kind:
        raise NotFoundError(entity=kind, id=file_id)
    stored_file.is_attached = True
    return stored_file


async def get_public_image(transaction: Transaction, file_id: UUID) -> StoredFile:
    stored_file = await transaction.db_session.get(StoredFile, file_id)
    if stored_file is None or stored_file.kind is not FileKind.IMAGE:
        raise NotFoundError(entity=FileKind.IMAGE, id=file_id)
    return stored_file


async def read_file_content(transaction: Transaction, file_id: UUID) -> bytes:
    """Does not check access: `file_id` must come from a record that the caller may read."""
    contents = await transaction.db_session.scalars(
        select(StoredFile.content).where(StoredFile.id == file_id)
    )
    content = contents.one()
    await release_transfer_buffers(transaction, len(content))
    return content


async def create_file_response(transaction: Transaction, stored_file: StoredFile) -> Response:
    headers = {"X-Content-Type-Options": "nosniff"}
    if stored_file.kind is FileKind.IMAGE:
        headers["Cache-Control"] = "public, max-age=31536000, immutable"
    else:
        headers["Cache-Control"] = "private, no-store"
        headers["Content-Disposition"] = f"attachment; filename*=UTF-8''{quote(stored_file.name)}"
    content = await read_file_content(transaction, stored_file.id)
    return Response(content, headers=headers, media_type=stored_file.media_type)


def build_image_url(settings: Settings, file_id: UUID | None) -> str | None:
    return build_public_url(settings, f"/images/{file_id}") if file_id else None


async def delete_unattached_files(transaction: Transaction) -> None:
    """Removes the uploads of forms that were never saved."""
    await transaction.db_session.execute(
        delete(StoredFile).where(
            ~StoredFile.is_attached,
            StoredFile.created_at < transaction.now - UNATTACHED_RETENTION,
        )
    )
