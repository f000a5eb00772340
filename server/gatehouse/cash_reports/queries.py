"""Reads cash sessions, their reports and the journal."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import case, func, select

from gatehouse.billing.models import Payment, PaymentStatus
from gatehouse.cash_reports.schemas import (
    CashMovementResponse,
    CashReport,
    CashSessionQuery,
    CashSessionSummary,
    JournalEntryResponse,
    JournalQuery,
    StoredTotals,
)
from gatehouse.cash_reports.totals import compute_totals
from gatehouse.core.context import Context
from gatehouse.core.pagination import Page, create_page, decode_cursor
from gatehouse.core.permissions import Permission
from gatehouse.journal.models import JournalEntry
from gatehouse.organizations.models import Member
from gatehouse.organizations.service import get_location
from gatehouse.tills.models import CashMovement, CashSession, Till

CURSOR_ADAPTER = TypeAdapter(UUID)

CASH_SESSION_TOTAL_CENTS = (
    select(func.coalesce(func.sum(Payment.amount_cents), 0))
    .where(Payment.cash_session_id == CashSession.id, Payment.status == PaymentStatus.SUCCEEDED)
    .scalar_subquery()
)


def summarize_cash_session(
    cash_session: CashSession, till_name: str, total_cents: int
) -> CashSessionSummary:
    variance_cents = None
    if cash_session.totals is not None and cash_session.counted_cents is not None:
        totals = StoredTotals.model_validate(cash_session.totals)
        variance_cents = cash_session.counted_cents - totals.expected_cents
        total_cents = totals.takings.total_cents
    return CashSessionSummary.from_record(
        cash_session, till_name=till_name, total_cents=total_cents, variance_cents=variance_cents
    )


async def list_cash_sessions(context: Context, query: CashSessionQuery) -> Page[CashSessionSummary]:
    """Newest first. Without `journal.view`: the open sessions, and those the member closed."""
    location = await get_location(context, query.location_id)
    is_open = CashSession.closed_at.is_(None)
    statement = (
        context.select_records(CashSession)
        .add_columns(Till.name, case((is_open, CASH_SESSION_TOTAL_CENTS), else_=0))
        .join(Till, Till.id == CashSession.till_id)
        .where(CashSession.location_id == location.id)
        .order_by(CashSession.id.desc())
        .limit(query.limit + 1)
    )
    if not context.actor.has_permission(Permission.JOURNAL_VIEW):
        statement = statement.where(is_open | (CashSession.closed_by == context.actor.member_id))
    if query.till_id:
        statement = statement.where(CashSession.till_id == query.till_id)
    if query.status:
        statement = statement.where(is_open if query.status == "open" else ~is_open)
    if query.cursor:
        statement = statement.where(CashSession.id < decode_cursor(query.cursor, CURSOR_ADAPTER))
    result = await context.db_session.execute(statement)
    return create_page(
        [summarize_cash_session(*row) for row in result], query.limit, lambda row: row.id
    )


async def list_pending_payments(context: Context, cash_session: CashSession) -> Sequence[Payment]:
    payments = await context.db_session.scalars(
        context.select_records(Payment)
        .where(Payment.cash_session_id == cash_session.id, Payment.status == PaymentStatus.PENDING)
        .order_by(Payment.id)
    )
    return payments.all()


async def list_movements(context: Context, cash_session: CashSession) -> list[CashMovementResponse]:
    result = await context.db_session.execute(
        context.select_records(CashMovement)
        .add_columns(Member.display_name)
        .outerjoin(Member, Member.id == CashMovement.member_id)
        .where(CashMovement.cash_session_id == cash_session.id)
        .order_by(CashMovement.id)
    )
    return [CashMovementResponse.from_record(row, member_name=name) for row, name in result]


async def get_member_name(context: Context, member_id: UUID | None) -> str | None:
    return (await context.get_record(Member, member_id)).display_name if member_id else None


async def get_cash_report(context: Context, cash_session_id: UUID) -> CashReport:
    cash_session = await context.get_record(CashSession, cash_session_id)
    if cash_session.totals is None:
        totals = await compute_totals(context, cash_session)
    else:
        if cash_session.closed_by != context.actor.member_id:
            context.actor.check_permission(Permission.JOURNAL_VIEW)
        totals = StoredTotals.model_validate(cash_session.totals)
    till = await context.get_record(Till, cash_session.till_id)
    return CashReport.from_record(
        totals,
        **dict(summarize_cash_session(cash_session, till.name, totals.takings.total_cents)),
        opened_by_name=await get_member_name(context, cash_session.opened_by),
        closed_by_name=await get_member_name(context, cash_session.closed_by),
        movements=await list_movements(context, cash_session),
        pending_payments=await list_pending_payments(context, cash_session),
    )


async def list_journal_entries(context: Context, query: JournalQuery) -> Page[JournalEntryResponse]:
    location = await get_location(context, query.location_id)
    statement = (
        context.select_records(JournalEntry)
        .add_columns(Till.name, Member.display_name)
        .outerjoin(Till, Till.id == JournalEntry.chain_id)
        .outerjoin(Member, Member.id == JournalEntry.member_id)
        .where(JournalEntry.location_id == location.id, JournalEntry.business_date == query.date)
        .order_by(JournalEntry.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        statement = statement.where(JournalEntry.id < decode_cursor(query.cursor, CURSOR_ADAPTER))
    entries = [
        JournalEntryResponse.from_record(entry, till_name=till_name, member_name=member_name)
        for entry, till_name, member_name in await context.db_session.execute(statement)
    ]
    return create_page(entries, query.limit, lambda entry: entry.id)
