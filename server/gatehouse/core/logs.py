"""Logs as one JSON object a line, without tokens, codes, PINs or customer data.

An exception's message can quote any of those, as PostgreSQL's and SMTP servers' do. Only its type
and its stack are written.
"""

import logging
import sys
from collections.abc import Mapping
from contextvars import ContextVar
from datetime import UTC, datetime
from traceback import walk_tb
from typing import Any

import psycopg
from aiosmtplib import SMTPResponseException
from pydantic_core import to_json

# Written on every line that the current request or job logs.
log_fields: ContextVar[Mapping[str, object] | None] = ContextVar("log_fields", default=None)


def describe_exception(error: BaseException) -> dict[str, Any]:
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_qualname}"
            for frame, line_number in walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error):
        description |= {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
    if isinstance(error, SMTPResponseException):
        description["reply_code"] = error.code
    return description


def describe_exception_chain(error: BaseException) -> list[dict[str, Any]]:
    """Describe `error`, then its causes."""
    errors = [error]
    while (cause := errors[-1].__cause__ or errors[-1].__context__) and cause not in errors:
        errors.append(cause)
    return [describe_exception(error) for error in errors]


def format_message(record: logging.LogRecord) -> str:
    """Libraries quote an exception in the message, its arguments or the lines that follow."""
    if isinstance(record.msg, BaseException):
        return type(record.msg).__name__
    message = str(record.msg)
    if record.args and isinstance(record.args, tuple) and not record.exc_info:
        message %= tuple(
            type(value).__name__ if isinstance(value, BaseException) else value
            for value in record.args
        )
    return message.partition("\n")[0]


class JsonFormatter(logging.Formatter):
    """Adds the mapping passed as `extra={"fields": ...}` to the line."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            "process_id": record.process,
            "message": format_message(record),
            **(log_fields.get() or {}),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exceptions"] = describe_exception_chain(record.exc_info[1])
        return to_json(entry).decode()


def should_log_record(record: logging.LogRecord) -> bool:
    """uvicorn logs the client address and the URL of each WebSocket handshake."""
    return '"WebSocket %s"' not in str(record.msg)


def configure_logging(level: str) -> None:
    """Replace uvicorn's handlers. Libraries stay at WARNING: below it, they log payloads."""
    handler = logging.StreamHandler(sys.stderr)
    handler.setFormatter(JsonFormatter())
    handler.addFilter(should_log_record)
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    for name in ("gatehouse", "uvicorn", "uvicorn.error"):
        logger = logging.getLogger(name)
        logger.handlers.clear()
        logger.propagate = True
        logger.setLevel(level)
    # uvicorn's access log holds whole URLs. `RequestLogMiddleware` replaces it.
    access_logger = logging.getLogger("uvicorn.access")
    access_logger.handlers.clear()
    access_logger.propagate = False
