from uuid import UUID

from sqlalchemy import select

from gatehouse.billing.amounts import sum_stored_vat
from gatehouse.billing.models import (
    Allocation,
    AllocationCategory,
    Payment,
    Receipt,
)
from gatehouse.billing.queries import describe_payments
from gatehouse.billing.schemas import ReceiptDetail, ReceiptLine
from gatehouse.core.context import Context
from gatehouse.organizations.models import Member
from gatehouse.tills.models import Till


async def get_receipt_detail(context: Context, receipt_id: UUID) -> ReceiptDetail:
    db_session = context.db_session
    receipt = await context.get_record(Receipt, receipt_id)
    payments = await db_session.scalars(
        select(Payment).where(Payment.receipt_id == receipt.id).order_by(Payment.id)
    )
    allocations = await db_session.scalars(
        select(Allocation)
        .join(Payment, Payment.id == Allocation.payment_id)
        .where(Payment.receipt_id == receipt.id, ~Allocation.is_reallocation)
        .where(Allocation.category != AllocationCategory.GIFT_CARD)
    )
    lines = [ReceiptLine.model_validate(line) for line in receipt.lines]
    return ReceiptDetail.from_record(
        receipt,
        till_name=await db_session.scalar(select(Till.name).where(Till.id == receipt.till_id)),
        member_name=await db_session.scalar(
            select(Member.display_name).where(Member.id == receipt.member_id)
        ),
        lines=lines,
        total_cents=sum(line.total_cents for line in lines),
        vat=sum_stored_vat(allocations),
        payments=describe_payments(payments.all()),
    )
