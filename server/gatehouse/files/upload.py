"""Reads a multipart upload. A FastAPI `UploadFile` would be read before authentication."""

from fastapi import Request
from python_multipart.exceptions import FormParserError
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser

from gatehouse.core.body_limit import MULTIPART_MEDIA_TYPE
from gatehouse.core.errors import InvalidFieldError

FIELD_NAME = "file"
UPLOAD_SCHEMA = {
    "type": "object",
    "properties": {FIELD_NAME: {"type": "string", "format": "binary"}},
    "required": [FIELD_NAME],
}
UPLOAD_OPENAPI = {
    "requestBody": {"required": True, "content": {MULTIPART_MEDIA_TYPE: {"schema": UPLOAD_SCHEMA}}}
}


async def read_upload(request: Request) -> tuple[str, bytes]:
    """Return the name and the content of the request's only file."""
    invalid_field = InvalidFieldError(
        field=FIELD_NAME, message=f"expected one {MULTIPART_MEDIA_TYPE} file"
    )
    if not request.headers.get("Content-Type", "").startswith(MULTIPART_MEDIA_TYPE):
        raise invalid_field
    parser = MultiPartParser(request.headers, request.stream(), max_files=1)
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
