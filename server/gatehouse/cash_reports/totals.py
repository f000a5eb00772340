"""Computes the figures of an open cash session."""

from sqlalchemy import func, select

from gatehouse.billing.models import Allocation, Payment, PaymentMethod
from gatehouse.cash_reports.schemas import AllocationTotal, StoredTotals
from gatehouse.cash_reports.takings import compute_takings, sum_allocations
from gatehouse.core.context import Context
from gatehouse.journal.models import JournalEntry, JournalEntryKind, JournalHead
from gatehouse.tills.models import CashMovement, CashSession


async def list_reported_reallocations(
    context: Context, cash_session: CashSession
) -> list[AllocationTotal]:
    """Return, negated, the reallocations that the till's earlier Z reports already hold."""
    previous_totals = await context.db_session.scalar(
        select(CashSession.totals).where(
            CashSession.till_id == cash_session.till_id,
            CashSession.number == cash_session.number - 1,
        )
    )
    if previous_totals is None:
        return []
    return [
        row.model_copy(update={"amount_cents": -row.amount_cents, "vat_cents": -row.vat_cents})
        for row in StoredTotals.model_validate(previous_totals).cumulative_reallocations
    ]


async def compute_totals(context: Context, cash_session: CashSession) -> StoredTotals:
    """A booking that shrinks after its payment's session closed lowers this session's revenue."""
    is_in_session = Payment.cash_session_id == cash_session.id
    reallocations = await sum_allocations(
        context,
        Allocation.location_id == cash_session.location_id,
        Allocation.is_reallocation.expression,
        Payment.till_id == cash_session.till_id,
    )
    allocations = [
        *await sum_allocations(context, is_in_session, ~Allocation.is_reallocation),
        *reallocations,
        *await list_reported_reallocations(context, cash_session),
    ]
    takings = await compute_takings(context, is_in_session, allocations)
    cash_payment_cents = sum(
        tender.total_cents for tender in takings.tenders if tender.method is PaymentMethod.CASH
    )
    movement_amounts = await context.db_session.scalars(
        select(CashMovement.amount_cents).where(CashMovement.cash_session_id == cash_session.id)
    )
    movement_cents = movement_amounts.all()
    journal_counts = await context.db_session.execute(
        select(
            func.count(JournalEntry.receipt_number).label("receipt_count"),
            func.min(JournalEntry.receipt_number).label("first_receipt_number"),
            func.max(JournalEntry.receipt_number).label("last_receipt_number"),
            func.count()
            .filter(JournalEntry.kind == JournalEntryKind.SALE_VOIDED)
            .label("voided_sale_count"),
            func.count()
            .filter(JournalEntry.kind == JournalEntryKind.REPRINT)
            .label("reprint_count"),
        ).where(JournalEntry.cash_session_id == cash_session.id)
    )
    head = await context.get_record(JournalHead, cash_session.till_id)
    return StoredTotals.from_record(
        journal_counts.one(),
        takings=takings,
        cash_payment_cents=cash_payment_cents,
        cash_in_cents=sum(cents for cents in movement_cents if cents > 0),
        cash_out_cents=-sum(cents for cents in movement_cents if cents < 0),
        expected_cents=cash_session.opening_float_cents + cash_payment_cents + sum(movement_cents),
        perpetual_total_cents=head.perpetual_total_cents,
        cumulative_reallocations=reallocations,
    )
