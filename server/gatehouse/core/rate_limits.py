"""Fixed-window rate limits, counted in PostgreSQL so that all API processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.context import Transaction
from gatehouse.core.database import Base
from gatehouse.core.errors import ApiError
from gatehouse.core.signing import compute_signature


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    resets_at: Mapped[datetime]


class RateLimitedError(ApiError):
    code = "rate_limited"
    template = "rate limit exceeded; retry_after_seconds={retry_after_seconds}"
    status = 429


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


async def enforce_rate_limit(transaction: Transaction, limit: RateLimit, subject: str) -> None:
    """Count a request by `subject`. The count persists only if the transaction commits."""
    has_reset = RateLimitCounter.resets_at <= transaction.now
    next_reset_at = transaction.now + limit.window
    result = await transaction.db_session.execute(
        insert(RateLimitCounter)
        .values(
            key_hash=compute_signature(transaction.settings, limit.name, subject),
            request_count=1,
            resets_at=next_reset_at,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((has_reset, 1), else_=RateLimitCounter.request_count + 1),
                "resets_at": case((has_reset, next_reset_at), else_=RateLimitCounter.resets_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.resets_at)
    )
    request_count, resets_at = result.one()
    if request_count > limit.max_request_count:
        remaining_seconds = (resets_at - transaction.now).total_seconds()
        raise RateLimitedError(retry_after_seconds=math.ceil(remaining_seconds))


async def delete_expired_rate_limit_counters(transaction: Transaction) -> None:
    await transaction.db_session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.resets_at <= transaction.now)
    )
