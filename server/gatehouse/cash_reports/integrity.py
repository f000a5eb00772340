"""Compares payments, cash movements and closings with the journal entries that record them."""

from sqlalchemy import and_, exists

from gatehouse.billing.models import IS_COLLECTED_PAYMENT, Payment, PaymentStatus
from gatehouse.core.context import Context
from gatehouse.journal.models import TOTALLED_KINDS, JournalEntry, JournalEntryKind
from gatehouse.tills.models import CashMovement, CashSession

RECORDS_PAYMENT = and_(
    JournalEntry.subject_id == Payment.id,
    JournalEntry.kind.in_(TOTALLED_KINDS),
    Payment.status == PaymentStatus.SUCCEEDED,
    JournalEntry.amount_cents == Payment.amount_cents,
    JournalEntry.details["method"].as_string() == Payment.method,
    JournalEntry.cash_session_id.is_not_distinct_from(Payment.cash_session_id),
)
RECORDS_MOVEMENT = and_(
    JournalEntry.subject_id == CashMovement.id,
    JournalEntry.amount_cents == CashMovement.amount_cents,
    JournalEntry.cash_session_id == CashMovement.cash_session_id,
)
RECORDS_OPENING = and_(
    JournalEntry.subject_id == CashSession.id,
    JournalEntry.amount_cents == CashSession.opening_float_cents,
)
RECORDS_CLOSING = and_(
    JournalEntry.subject_id == CashSession.id,
    JournalEntry.details["totals"] == CashSession.totals,
    JournalEntry.details["countedCents"].as_integer() == CashSession.counted_cents,
)


async def check_journaled_records(context: Context) -> str | None:
    """Find an entry whose payment, movement or cash session was changed or removed."""
    conditions = [
        (TOTALLED_KINDS, RECORDS_PAYMENT),
        ([JournalEntryKind.CASH_MOVEMENT], RECORDS_MOVEMENT),
        ([JournalEntryKind.OPENING], RECORDS_OPENING),
        ([JournalEntryKind.CLOSING], RECORDS_CLOSING),
    ]
    for kinds, condition in conditions:
        entry = await context.db_session.scalar(
            context.select_records(JournalEntry)
            .where(JournalEntry.kind.in_(kinds), ~exists().where(condition))
            .order_by(JournalEntry.id)
            .limit(1)
        )
        if entry:
            return (
                f"record id={entry.subject_id} differs from its journal entry "
                f"id={entry.id} of kind={entry.kind}"
            )
    return None


async def check_payments_journaled(context: Context) -> str | None:
    payment = await context.db_session.scalar(
        context.select_records(Payment)
        .where(Payment.status == PaymentStatus.SUCCEEDED, IS_COLLECTED_PAYMENT)
        .where(~exists().where(RECORDS_PAYMENT))
        .order_by(Payment.id)
        .limit(1)
    )
    return f"payment id={payment.id} has no matching journal entry" if payment else None
