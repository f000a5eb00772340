"""Loads the ledger of a set of bills."""

from collections.abc import Collection
from uuid import UUID

from gatehouse.billing.ledger import Ledger
from gatehouse.billing.models import Allocation, Bill, Line, Payment, match_bill_payments
from gatehouse.core.context import Context
from gatehouse.organizations.service import get_location


async def load_ledger(
    context: Context, location_id: UUID, bill_ids: Collection[UUID], *, lock: bool
) -> Ledger:
    """A ledger that is not locked must only be read."""
    location = await get_location(context, location_id)
    select_bills = context.select_records(Bill).where(Bill.id.in_(bill_ids)).order_by(Bill.id)
    if lock:
        select_bills = select_bills.with_for_update(key_share=True)
    bills = await context.db_session.scalars(select_bills.execution_options(populate_existing=True))
    lines = await context.db_session.scalars(
        context.select_records(Line)
        .where(Line.bill_id.in_(bill_ids))
        .order_by(Line.id)
        .execution_options(populate_existing=True)
    )
    payments = await context.db_session.scalars(
        context.select_records(Payment)
        .where(match_bill_payments(bill_ids))
        .order_by(Payment.id)
        .execution_options(populate_existing=True)
    )
    ledger = Ledger(
        context,
        location,
        bills={bill.id: bill for bill in bills},
        lines=list(lines),
        payments={payment.id: payment for payment in payments},
    )
    if paid_bill_ids := {id_ for payment in ledger.payments.values() for id_ in payment.bill_ids}:
        ledger.allocations += await context.db_session.scalars(
            context.select_records(Allocation)
            .where(Allocation.bill_id.in_(paid_bill_ids))
            .order_by(Allocation.id)
        )
    return ledger


async def lock_ledger(context: Context, location_id: UUID, bill_ids: Collection[UUID]) -> Ledger:
    return await load_ledger(context, location_id, bill_ids, lock=True)


async def read_ledger(context: Context, location_id: UUID, bill_ids: Collection[UUID]) -> Ledger:
    return await load_ledger(context, location_id, bill_ids, lock=False)
