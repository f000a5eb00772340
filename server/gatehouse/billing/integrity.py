from sqlalchemy import case, func, select

from gatehouse.billing.models import (
    Allocation,
    AllocationCategory,
    Bill,
    Line,
    Payment,
    PaymentStatus,
)
from gatehouse.core.context import Context

ALLOCATED_CENTS = func.coalesce(func.sum(Allocation.amount_cents), 0)


async def check_line_amounts(context: Context) -> str | None:
    result = await context.db_session.execute(
        context.select_records(Line)
        .add_columns(ALLOCATED_CENTS)
        .outerjoin(Allocation, Allocation.line_id == Line.id)
        .group_by(Line.id)
        .having(Line.paid_cents != ALLOCATED_CENTS)
        .limit(1)
    )
    for line, allocated_cents in result:
        return f"line id={line.id} has paid_cents={line.paid_cents} but {allocated_cents=!s}"
    return None


async def check_bill_amounts(context: Context) -> str | None:
    allocated = (
        select(ALLOCATED_CENTS)
        .where(Allocation.bill_id == Bill.id)
        .where(Allocation.category != AllocationCategory.VOUCHER_EXCESS)
        .scalar_subquery()
    )
    owed = (
        select(func.coalesce(func.sum(Line.total_cents), 0))
        .where(Line.bill_id == Bill.id)
        .scalar_subquery()
    )
    result = await context.db_session.execute(
        context.select_records(Bill)
        .add_columns(allocated, owed)
        .where((Bill.paid_cents != allocated) | (Bill.total_cents != owed))
        .limit(1)
    )
    for bill, allocated_cents, line_total_cents in result:
        return (
            f"bill id={bill.id} has paid_cents={bill.paid_cents} and "
            f"total_cents={bill.total_cents} but {allocated_cents=!s} and {line_total_cents=!s}"
        )
    return None


async def check_payment_amounts(context: Context) -> str | None:
    expected_cents = case(
        (Payment.status == PaymentStatus.SUCCEEDED, Payment.amount_cents), else_=0
    )
    result = await context.db_session.execute(
        context.select_records(Payment)
        .add_columns(ALLOCATED_CENTS)
        .outerjoin(Allocation, Allocation.payment_id == Payment.id)
        .group_by(Payment.id)
        .having(expected_cents != ALLOCATED_CENTS)
        .limit(1)
    )
    for payment, allocated_cents in result:
        return (
            f"payment id={payment.id} has status={payment.status} and "
            f"amount_cents={payment.amount_cents} but {allocated_cents=!s}"
        )
    return None
