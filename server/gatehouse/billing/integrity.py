from sqlalchemy import func, select

from gatehouse.billing.models import Allocation, Bill, Line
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
    allocated = select(ALLOCATED_CENTS).where(Allocation.bill_id == Bill.id).scalar_subquery()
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
