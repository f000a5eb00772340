from sqlalchemy import case

from gatehouse.billing.models import (
    Allocation,
    AllocationCategory,
    Bill,
    Line,
    Payment,
    PaymentStatus,
)
from gatehouse.core.context import Context
from gatehouse.core.integrity import find_sum_mismatch


async def check_line_amounts(context: Context) -> str | None:
    if row := await find_sum_mismatch(
        context, Line, Line.paid_cents, Allocation.line_id, Allocation.amount_cents
    ):
        line_id, paid_cents, allocated_cents = row
        return f"line id={line_id} has {paid_cents=} but {allocated_cents=!s}"
    return None


async def check_bill_amounts(context: Context) -> str | None:
    is_on_bill = Allocation.category != AllocationCategory.VOUCHER_EXCESS
    if row := await find_sum_mismatch(
        context, Bill, Bill.paid_cents, Allocation.bill_id, Allocation.amount_cents, is_on_bill
    ):
        bill_id, paid_cents, allocated_cents = row
        return f"bill id={bill_id} has {paid_cents=} but {allocated_cents=!s}"
    if row := await find_sum_mismatch(
        context, Bill, Bill.total_cents, Line.bill_id, Line.total_cents
    ):
        bill_id, total_cents, line_total_cents = row
        return f"bill id={bill_id} has {total_cents=} but {line_total_cents=!s}"
    return None


async def check_payment_amounts(context: Context) -> str | None:
    settled = case((Payment.status == PaymentStatus.SUCCEEDED, Payment.amount_cents), else_=0)
    if row := await find_sum_mismatch(
        context, Payment, settled, Allocation.payment_id, Allocation.amount_cents
    ):
        payment_id, settled_cents, allocated_cents = row
        return f"payment id={payment_id} has {settled_cents=} but {allocated_cents=!s}"
    return None
