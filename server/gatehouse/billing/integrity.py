from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, case, func, select

from gatehouse.billing.models import (
    Allocation,
    AllocationCategory,
    Bill,
    Line,
    Payment,
    PaymentStatus,
)
from gatehouse.core.context import Context
from gatehouse.core.integrity import find_first_row


def select_mismatches(
    context: Context,
    model: type[Bill | Line | Payment],
    expected_cents: SQLColumnExpression[int],
    parent_id: SQLColumnExpression[Any],
    amount_cents: SQLColumnExpression[int],
    *conditions: ColumnElement[bool],
) -> Select[Any]:
    """Select the records whose `expected_cents` is not the sum of their rows' `amount_cents`."""
    sums = (
        select(parent_id, func.sum(amount_cents)).where(*conditions).group_by(parent_id).subquery()
    )
    summed_cents = func.coalesce(sums.c[1], 0)
    return (
        select(model.id, expected_cents, summed_cents)
        .outerjoin(sums, sums.c[0] == model.id)
        .where(model.organization_id == context.actor.organization_id)
        .where(summed_cents != expected_cents)
    )


def select_allocation_mismatches(
    context: Context,
    model: type[Bill | Line | Payment],
    expected_cents: SQLColumnExpression[int],
    parent_id: SQLColumnExpression[Any],
    *conditions: ColumnElement[bool],
) -> Select[Any]:
    is_own = Allocation.organization_id == context.actor.organization_id
    return select_mismatches(
        context, model, expected_cents, parent_id, Allocation.amount_cents, is_own, *conditions
    )


async def check_line_amounts(context: Context) -> str | None:
    lines = select_allocation_mismatches(context, Line, Line.paid_cents, Allocation.line_id)
    if row := await find_first_row(context, lines):
        line_id, paid_cents, allocated_cents = row
        return f"line id={line_id} has {paid_cents=} but {allocated_cents=!s}"
    return None


async def check_bill_amounts(context: Context) -> str | None:
    is_on_bill = Allocation.category != AllocationCategory.VOUCHER_EXCESS
    bills = select_allocation_mismatches(
        context, Bill, Bill.paid_cents, Allocation.bill_id, is_on_bill
    )
    if row := await find_first_row(context, bills):
        bill_id, paid_cents, allocated_cents = row
        return f"bill id={bill_id} has {paid_cents=} but {allocated_cents=!s}"
    is_own = Line.organization_id == context.actor.organization_id
    bills = select_mismatches(
        context, Bill, Bill.total_cents, Line.bill_id, Line.total_cents, is_own
    )
    if row := await find_first_row(context, bills):
        bill_id, total_cents, line_total_cents = row
        return f"bill id={bill_id} has {total_cents=} but {line_total_cents=!s}"
    return None


async def check_payment_amounts(context: Context) -> str | None:
    settled = case((Payment.status == PaymentStatus.SUCCEEDED, Payment.amount_cents), else_=0)
    payments = select_allocation_mismatches(context, Payment, settled, Allocation.payment_id)
    if row := await find_first_row(context, payments):
        payment_id, settled_cents, allocated_cents = row
        return f"payment id={payment_id} has {settled_cents=} but {allocated_cents=!s}"
    return None
