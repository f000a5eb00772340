"""Bounds request bodies. FastAPI's `max_body_size` would answer in plain text, without CORS."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from gatehouse.core.errors import ApiError

MAX_BODY_BYTES = 1024 * 1024
MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4096
MULTIPART_MEDIA_TYPE = "multipart/form-data"


class FileTooLargeError(ApiError):
    code = "file_too_large"
    template = "file exceeds max_megabytes={max_megabytes}"
    status = 413


def check_body_size(headers: Headers, received_bytes: int) -> None:
    size_bytes = max(received_bytes, int(headers.get("Content-Length", 0)))
    if size_bytes <= MAX_BODY_BYTES:
        return
    if not headers.get("Content-Type", "").startswith(MULTIPART_MEDIA_TYPE):
        # The only exception that FastAPI lets through while it reads a JSON body.
        raise HTTPException(413, f"body exceeds max_bytes={MAX_BODY_BYTES}")
    if size_bytes > MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES:
        raise FileTooLargeError(max_megabytes=MAX_FILE_MEGABYTES)


class BodyLimitMiddleware:
    """Refuses at the first chunk when Content-Length is too large, and otherwise at the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            if message["type"] == "http.request":
                received_bytes += len(message.get("body", b""))
                check_body_size(Headers(scope=scope), received_bytes)
            return message

        await self._app(scope, receive_within_limit, send)
