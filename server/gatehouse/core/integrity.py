"""Runs the domains' checks of stored totals against the rows that they summarize."""

from collections.abc import Awaitable, Callable, Sequence
from uuid import UUID

from sqlalchemy import text

from gatehouse.core.context import Actor, Context, Transaction

# Describes the first bad record of the context's organization, or returns None.
IntegrityCheck = Callable[[Context], Awaitable[str | None]]


class IntegrityViolationError(Exception):
    """Its message lists the first bad record of each failed check."""


async def start_snapshot(transaction: Transaction) -> None:
    """Make every later query see one instant, so that concurrent sales raise no false alarm."""
    await transaction.db_session.execute(
        text("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")
    )


async def run_integrity_checks(
    transaction: Transaction, checks: Sequence[IntegrityCheck], organization_id: UUID
) -> list[str]:
    context = transaction.bind_actor(Actor.create_system_actor(organization_id))
    return [violation for check in checks if (violation := await check(context))]
