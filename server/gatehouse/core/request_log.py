"""Gives each request an id, and logs one line for it."""

import logging
from time import perf_counter

from starlette.types import ASGIApp, Message, Receive, Scope, Send
from uuid_utils import uuid7

from gatehouse.core.logs import log_fields
from gatehouse.core.problems import InternalError, create_problem_response

REQUEST_ID_HEADER = "X-Request-Id"

logger = logging.getLogger(__name__)


def describe_request(scope: Scope, status: int | None, started_at: float) -> dict[str, object]:
    """The route's template stands for the URL, whose path and query hold tokens and names."""
    route = scope.get("route")
    return {
        "method": scope["method"],
        "route": route.path if route else None,
        "status": status,
        "duration_ms": round((perf_counter() - started_at) * 1000, 1),
        **scope.get("state", {}).get("log_fields", {}),
    }


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = str(uuid7())
        # Not reset: each request has its own task, where uvicorn later logs an uncaught exception.
        log_fields.set({"request_id": request_id})
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        started_at = perf_counter()
        status = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                header = (REQUEST_ID_HEADER.lower().encode(), request_id.encode())
                message["headers"] = [*message["headers"], header]
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        except Exception:
            if status is None:
                await create_problem_response(InternalError())(scope, receive, send_with_request_id)
            raise
        finally:
            level = logging.INFO if status and status < 500 else logging.ERROR
            fields = describe_request(scope, status, started_at)
            logger.log(level, "request", extra={"fields": fields})
