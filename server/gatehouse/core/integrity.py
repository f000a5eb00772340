"""Runs the domains' checks of stored totals against the rows that they summarize."""

from collections.abc import Awaitable, Callable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, SQLColumnExpression, func, select, text
from sqlalchemy.orm import InstrumentedAttribute

from gatehouse.core.context import Context, Transaction
from gatehouse.core.database import OrganizationRecord, materialize_rows

# Describes the first bad record of the context's organization, or returns None.
IntegrityCheck = Callable[[Context], Awaitable[str | None]]


class IntegrityViolationError(Exception):
    """Its message lists the first bad record of each failed check."""


async def start_snapshot(transaction: Transaction) -> None:
    """Make every later query see one instant, so that concurrent sales raise no false alarm."""
    await transaction.db_session.execute(
        text("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")
    )


async def find_first_row(context: Context, statement: Select[Any]) -> Row[Any] | None:
    """Plan `statement` for reading everything, since a check normally finds nothing.

    With a plain LIMIT, PostgreSQL expects an early match and may choose a quadratic join.
    """
    rows = materialize_rows(statement, "all_rows")
    return (await context.db_session.execute(select(rows).limit(1))).first()


async def find_sum_mismatch(
    context: Context,
    model: type[OrganizationRecord],
    stored_total: SQLColumnExpression[int],
    foreign_key: InstrumentedAttribute[Any],
    summed_column: SQLColumnExpression[int],
    *conditions: ColumnElement[bool],
) -> Row[Any] | None:
    """Return (id, stored total, sum) of the first `model` record whose two figures differ.

    The sum is of `summed_column`, over the rows that match `conditions` and refer to the record
    by `foreign_key`.
    """
    organization_id = context.actor.organization_id
    sums = (
        select(foreign_key.label("parent_id"), func.sum(summed_column).label("total"))
        .where(foreign_key.class_.organization_id == organization_id, *conditions)
        .group_by(foreign_key)
        .subquery()
    )
    summed_total = func.coalesce(sums.c.total, 0)
    return await find_first_row(
        context,
        select(model.id, stored_total, summed_total)
        .outerjoin(sums, sums.c.parent_id == model.id)
        .where(model.organization_id == organization_id, summed_total != stored_total)
        .order_by(model.id),
    )


async def run_integrity_checks(
    transaction: Transaction, checks: Sequence[IntegrityCheck], organization_id: UUID
) -> list[str]:
    context = transaction.bind_system_actor(organization_id)
    return [violation for check in checks if (violation := await check(context))]
