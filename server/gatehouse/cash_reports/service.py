"""Moves cash in and out of a drawer, and closes its session."""

from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.cash_reports.errors import (
    CashInsufficientError,
    CashSessionClosedError,
    CashSessionHasPendingPaymentError,
)
from gatehouse.cash_reports.queries import list_pending_payments
from gatehouse.cash_reports.schemas import CashMovementCreate, CashSessionClose
from gatehouse.cash_reports.totals import compute_totals
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.journal.models import JournalEntryKind
from gatehouse.journal.service import append_journal_entry
from gatehouse.organizations.service import get_location
from gatehouse.tills.models import CashMovement, CashSession


async def lock_cash_session(context: Context, cash_session_id: UUID) -> CashSession:
    """Wait for the session's payments in progress, and keep new ones out until the commit."""
    cash_session = await context.get_record(CashSession, cash_session_id, lock=True)
    if cash_session.closed_at is not None:
        raise CashSessionClosedError(cash_session_id=cash_session.id)
    context.publish_change(Entity.TILL, cash_session.till_id, cash_session.location_id)
    return cash_session


async def move_cash(context: Context, cash_session_id: UUID, request: CashMovementCreate) -> None:
    cash_session = await lock_cash_session(context, cash_session_id)
    is_withdrawal = request.direction == "out"
    if is_withdrawal:
        expected_cents = (await compute_totals(context, cash_session)).expected_cents
        if request.amount_cents > expected_cents:
            raise CashInsufficientError(
                amount_cents=request.amount_cents, expected_cents=max(expected_cents, 0)
            )
    movement = CashMovement(
        location_id=cash_session.location_id,
        cash_session_id=cash_session.id,
        amount_cents=-request.amount_cents if is_withdrawal else request.amount_cents,
        reason=request.reason,
        member_id=context.actor.member_id,
        created_at=context.now,
    )
    context.add_record(movement)
    record_audit_entry(
        context,
        AuditAction.CASH_SESSION_CASH_REMOVED
        if is_withdrawal
        else AuditAction.CASH_SESSION_CASH_ADDED,
        cash_session.id,
        cash_session.location_id,
        amount_cents=request.amount_cents,
    )
    await append_journal_entry(
        context,
        JournalEntryKind.CASH_MOVEMENT,
        location=await get_location(context, cash_session.location_id),
        cash_session=cash_session,
        subject_id=movement.id,
        amount_cents=movement.amount_cents,
    )


async def close_cash_session(
    context: Context, cash_session_id: UUID, request: CashSessionClose
) -> None:
    cash_session = await lock_cash_session(context, cash_session_id)
    if await list_pending_payments(context, cash_session):
        raise CashSessionHasPendingPaymentError(cash_session_id=cash_session.id)
    totals = await compute_totals(context, cash_session)
    # The row is immutable from the next flush, so no query may come between these lines.
    cash_session.totals = totals.model_dump(mode="json", by_alias=True)
    cash_session.counted_cents = request.counted_cents
    cash_session.closed_by = context.actor.member_id
    cash_session.closed_at = context.now
    record_audit_entry(
        context,
        AuditAction.CASH_SESSION_CLOSED,
        cash_session.id,
        cash_session.location_id,
        counted_cents=request.counted_cents,
        expected_cents=totals.expected_cents,
    )
    await append_journal_entry(
        context,
        JournalEntryKind.CLOSING,
        location=await get_location(context, cash_session.location_id),
        cash_session=cash_session,
        subject_id=cash_session.id,
        amount_cents=totals.takings.total_cents,
        number=cash_session.number,
        counted_cents=request.counted_cents,
        totals=cash_session.totals,
    )
