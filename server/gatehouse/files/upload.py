"""Reads a multipart upload. A FastAPI `UploadFile` would be read before authentication."""

from collections.abc import AsyncGenerator

from fastapi import Request
from python_multipart.exceptions import FormParserError
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser

from gatehouse.core.errors import InvalidFieldError
from gatehouse.files.errors import FileTooLargeError
from gatehouse.files.service import MAX_MEGABYTES, MAX_SIZE_BYTES

FIELD_NAME = "file"
MULTIPART_OVERHEAD_BYTES = 4096
MEDIA_TYPE = "multipart/form-data"
UPLOAD_SCHEMA = {
    "type": "object",
    "properties": {FIELD_NAME: {"type": "string", "format": "binary"}},
    "required": [FIELD_NAME],
}
UPLOAD_OPENAPI = {
    "requestBody": {"required": True, "content": {MEDIA_TYPE: {"schema": UPLOAD_SCHEMA}}}
}


async def stream_limited_body(request: Request) -> AsyncGenerator[bytes, None]:
    size_bytes = 0
    async for chunk in request.stream():
        size_bytes += len(chunk)
        if size_bytes > MAX_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES:
            raise FileTooLargeError(max_megabytes=MAX_MEGABYTES)
        yield chunk


async def read_upload(request: Request) -> tuple[str, bytes]:
    """Return the name and the content of the request's only file."""
    invalid_field = InvalidFieldError(field=FIELD_NAME, message=f"expected one {MEDIA_TYPE} file")
    if not request.headers.get("Content-Type", "").startswith(MEDIA_TYPE):
        raise invalid_field
    parser = MultiPartParser(request.headers, stream_limited_body(request), max_files=1)
    try:
        form = await parser.parse()
    except (MultiPartException, FormParserError) as error:
        raise invalid_field from error
    try:
        upload = form.get(FIELD_NAME)
        if not isinstance(upload, UploadFile):
            raise invalid_field
        return upload.filename or "", await upload.read()
    finally:
        await form.close()
