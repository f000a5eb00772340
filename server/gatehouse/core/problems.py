"""Turns exceptions into problem details, and publishes their schema in OpenAPI."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import Response
from pydantic import BaseModel, Field, GetJsonSchemaHandler
from pydantic.json_schema import JsonSchemaValue
from pydantic_core import CoreSchema
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from gatehouse.core.database import is_retryable_violation
from gatehouse.core.errors import ApiError, InvalidFieldError

logger = logging.getLogger(__name__)


class InvalidRequestError(ApiError):
    code = "invalid_request"
    template = "{message}"
    status = 400


class DatabaseUnavailableError(ApiError):
    code = "database_unavailable"
    template = "the database did not complete the transaction; the request can be retried"
    status = 503


class InternalError(ApiError):
    code = "internal_error"
    template = "unexpected error; the X-Request-Id header identifies it in the server's log"
    status = 500


class FieldProblem(BaseModel):
    field: str
    message: str


class Problem(BaseModel):
    title: str
    status: int
    code: str
    detail: str
    values: dict[str, Any]
    errors: list[FieldProblem] = Field(description="The invalid fields, when the status is 422.")

    @classmethod
    def __get_pydantic_json_schema__(
        cls, core_schema: CoreSchema, handler: GetJsonSchemaHandler
    ) -> JsonSchemaValue:
        schema = handler.resolve_ref_schema(handler(core_schema))
        schema["properties"]["code"]["enum"] = sorted(
            error_class.code for error_class in ApiError.__subclasses__()
        )
        return schema


PROBLEM_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": Problem, "description": "RFC 9457 problem details"}
}


def create_problem_response(
    error: ApiError, *, status: int | None = None, errors: list[FieldProblem] | None = None
) -> Response:
    status = status or error.status
    problem = Problem(
        title=HTTPStatus(status).phrase,
        status=status,
        code=error.code,
        detail=str(error),
        values=error.values,
        errors=errors or [],
    )
    response = Response(problem.model_dump_json(), status, media_type="application/problem+json")
    if retry_after_seconds := error.values.get("retryAfterSeconds"):
        response.headers["Retry-After"] = str(retry_after_seconds)
    return response


def add_exception_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        errors = [FieldProblem(**error.values)] if isinstance(error, InvalidFieldError) else []
        return create_problem_response(error, errors=errors)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        errors = [
            # loc[0] is the request part: body, query, path or header.
            FieldProblem(field=".".join(map(str, item["loc"][1:])) or "body", message=item["msg"])
            for item in error.errors()
        ]
        return create_problem_response(InvalidFieldError(**errors[0].model_dump()), errors=errors)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        response = create_problem_response(
            InvalidRequestError(message=error.detail), status=error.status_code
        )
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(ClientDisconnect)
    async def handle_client_disconnect(_request: Request, _error: Exception) -> Response:
        return create_problem_response(InvalidRequestError(message="the body is incomplete"))

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_request: Request, error: IntegrityError) -> Response:
        if not is_retryable_violation(error):
            raise error
        return create_problem_response(DatabaseUnavailableError())

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> Response:
        logger.warning("database error of type=%s", type(getattr(error, "orig", error)).__name__)
        return create_problem_response(DatabaseUnavailableError())
