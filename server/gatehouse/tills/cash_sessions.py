"""Opens cash sessions, and finds the one that a sale or payment joins."""

from uuid import UUID

from sqlalchemy import Select, bindparam, select

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.journal.models import JournalEntryKind
from gatehouse.journal.service import append_journal_entry
from gatehouse.organizations.service import get_location, lock_active_location
from gatehouse.tills.errors import (
    CashSessionOpenError,
    CashSessionRequiredError,
    TillArchivedError,
    TillRequiredError,
)
from gatehouse.tills.models import CashSession, Till
from gatehouse.tills.schemas import CashSessionCreate, TillSummary

IS_OPEN = CashSession.closed_at.is_(None)
LOCK_OPEN_CASH_SESSION = (
    select(CashSession)
    .where(CashSession.organization_id == bindparam("organization_id"))
    .where(CashSession.till_id == bindparam("till_id"), IS_OPEN)
    .with_for_update(read=True)
)


def select_open_cash_sessions(context: Context) -> Select[tuple[CashSession]]:
    return context.select_records(CashSession).where(IS_OPEN)


async def open_cash_session(
    context: Context, till_id: UUID, request: CashSessionCreate
) -> CashSession:
    till = await context.get_record(Till, till_id, lock=True)
    if not till.active:
        raise TillArchivedError(till_id=till.id)
    await lock_active_location(context, till.location_id)
    previous_session = await context.db_session.scalar(
        context.select_records(CashSession)
        .where(CashSession.till_id == till.id)
        .order_by(CashSession.number.desc())
        .limit(1)
    )
    if previous_session and previous_session.closed_at is None:
        raise CashSessionOpenError(till_id=till.id)
    cash_session = CashSession(
        location_id=till.location_id,
        till_id=till.id,
        number=previous_session.number + 1 if previous_session else 1,
        opening_float_cents=request.opening_float_cents,
        opened_at=context.now,
        opened_by=context.actor.member_id,
    )
    context.add_record(cash_session)
    record_audit_entry(
        context,
        AuditAction.CASH_SESSION_OPENED,
        cash_session.id,
        till.location_id,
        amount_cents=request.opening_float_cents,
    )
    context.publish_change(Entity.TILL, till.id, till.location_id)
    await append_journal_entry(
        context,
        JournalEntryKind.OPENING,
        location=await get_location(context, till.location_id),
        cash_session=cash_session,
        subject_id=cash_session.id,
        amount_cents=request.opening_float_cents,
        number=cash_session.number,
    )
    return cash_session


async def lock_open_cash_session(context: Context, till_id: UUID) -> CashSession:
    """Keep the till's session open until the commit. The lock is shared: only closing waits."""
    cash_session = await context.db_session.scalar(
        LOCK_OPEN_CASH_SESSION,
        {"organization_id": context.actor.organization_id, "till_id": till_id},
    )
    if cash_session is None:
        till = await context.get_record(Till, till_id)
        raise CashSessionRequiredError(till_id=till.id)
    context.actor.check_location(cash_session.location_id)
    return cash_session


async def find_open_till_id(context: Context, location_id: UUID) -> UUID | None:
    """Return the device's till, or else the location's only open till."""
    open_tills = await context.db_session.scalars(
        context.select_records(Till)
        .join(CashSession, CashSession.till_id == Till.id)
        .where(Till.location_id == location_id, IS_OPEN)
        .order_by(Till.id)
    )
    tills = {till.id: TillSummary.from_record(till) for till in open_tills}
    if context.actor.till_id in tills:
        return context.actor.till_id
    if len(tills) > 1:
        raise TillRequiredError(tills=list(tills.values()))
    return next(iter(tills), None)


async def lock_payment_cash_session(
    context: Context, location_id: UUID, till_id: UUID | None
) -> CashSession | None:
    """Return the session that an on-site payment or refund joins; None if no till is open."""
    context.actor.check_location(location_id)
    till_id = till_id or await find_open_till_id(context, location_id)
    if till_id is None:
        return None
    cash_session = await lock_open_cash_session(context, till_id)
    if cash_session.location_id != location_id:
        raise InvalidFieldError(field="tillId", message=f"is not at location_id={location_id}")
    return cash_session
