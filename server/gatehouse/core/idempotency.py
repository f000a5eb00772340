"""Replays the stored response when a POST is repeated with the same Idempotency-Key."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from hashlib import sha256
from uuid import UUID

from fastapi import Request, Response
from pydantic_core import to_json
from sqlalchemy import delete, func, or_, select, text, update
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.context import Context, Transaction
from gatehouse.core.database import Base
from gatehouse.core.errors import ApiError

HEADER_NAME = "Idempotency-Key"
RETENTION = timedelta(hours=24)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    organization_id: Mapped[UUID | None]
    request_hash: Mapped[bytes]
    response_status: Mapped[int | None]
    response_body: Mapped[bytes | None]
    created_at: Mapped[datetime] = mapped_column(index=True)


# Every write runs these two. They are text because SQLAlchemy compiles ON CONFLICT on each call.
CLAIM_KEY = text(
    "INSERT INTO idempotency_records (key_hash, organization_id, request_hash, created_at)"
    " VALUES (:key_hash, :organization_id, :request_hash, :created_at)"
    " ON CONFLICT DO NOTHING RETURNING true"
)
STORE_RESPONSE = text(
    "UPDATE idempotency_records SET response_status = :status, response_body = :body"
    " WHERE key_hash = :key_hash"
)


class IdempotencyKeyReusedError(ApiError):
    code = "idempotency_key_reused"
    template = "Idempotency-Key was already used with a different request body"
    status = 422


class RepeatedRequestError(Exception):
    """Skips the handler of a request that already succeeded."""

    def __init__(self, response: Response) -> None:
        self.response = response


async def claim_idempotency_key(context: Context, request: Request, scope: str) -> None:
    """Reserve the request's key within `scope`, or raise with the first request's response."""
    key = request.headers.get(HEADER_NAME)
    if request.method != "POST" or not key:
        return
    key_hash = sha256(f"{scope}\n{request.url.path}\n{key}".encode()).digest()
    request_hash = sha256(await request.body()).digest()
    # A simultaneous repeat blocks on this INSERT until the first request commits or rolls back.
    is_claimed = await context.db_session.scalar(
        CLAIM_KEY,
        {
            "key_hash": key_hash,
            "organization_id": context.actor.organization_id,
            "request_hash": request_hash,
            "created_at": context.now,
        },
    )
    if is_claimed:
        request.state.idempotency_key_hash = key_hash
        return
    records = await context.db_session.scalars(
        select(IdempotencyRecord).where(IdempotencyRecord.key_hash == key_hash)
    )
    record = records.one()
    if record.request_hash != request_hash:
        raise IdempotencyKeyReusedError()
    assert record.response_status is not None, "a committed record always has its response"
    raise RepeatedRequestError(
        Response(record.response_body, record.response_status, media_type="application/json")
    )


async def store_response(transaction: Transaction, request: Request, response: Response) -> None:
    if key_hash := getattr(request.state, "idempotency_key_hash", None):
        await transaction.db_session.execute(
            STORE_RESPONSE,
            {"key_hash": key_hash, "status": response.status_code, "body": response.body},
        )


async def release_idempotency_key(transaction: Transaction, request: Request) -> None:
    """Drop the claim of a refused request whose transaction commits all the same."""
    if key_hash := getattr(request.state, "idempotency_key_hash", None):
        await transaction.db_session.execute(
            delete(IdempotencyRecord).where(IdempotencyRecord.key_hash == key_hash)
        )


async def erase_stored_responses(context: Context, terms: Iterable[str | None]) -> None:
    """Empty the responses that contain any of `terms`. Their keys still prevent a second write."""
    body = func.convert_from(IdempotencyRecord.response_body, "UTF8")
    # `to_json` escapes the text as a response does; the slice drops its quotes.
    matches = [func.strpos(body, to_json(term).decode()[1:-1]) > 0 for term in terms if term]
    await context.db_session.execute(
        update(IdempotencyRecord)
        .where(IdempotencyRecord.organization_id == context.actor.organization_id, or_(*matches))
        .values(response_body=b"{}")
        .execution_options(synchronize_session=False)
    )


async def delete_expired_idempotency_records(transaction: Transaction) -> None:
    await transaction.db_session.execute(
        delete(IdempotencyRecord).where(IdempotencyRecord.created_at < transaction.now - RETENTION)
    )
