"""The only code that writes the journal."""

from dataclasses import dataclass
from typing import Any, Protocol
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy.dialects.postgresql import insert

from gatehouse.core.clock import to_business_date
from gatehouse.core.context import Context
from gatehouse.core.errors import NotFoundError
from gatehouse.journal.models import TOTALLED_KINDS, JournalEntry, JournalEntryKind, JournalHead
from gatehouse.journal.signatures import sign_entry, sign_head
from gatehouse.organizations.models import Location


class CashSessionReference(Protocol):
    @property
    def id(self) -> UUID: ...

    @property
    def till_id(self) -> UUID: ...


@dataclass(frozen=True)
class Journal:
    """A chain whose head stays locked until the commit, which keeps the numbers gapless."""

    context: Context
    location: Location
    cash_session: CashSessionReference | None
    head: JournalHead

    def append_entry(
        self,
        kind: JournalEntryKind,
        *,
        subject_id: UUID,
        amount_cents: int = 0,
        issues_receipt: bool = False,
        **details: object,
    ) -> JournalEntry:
        """`details` holds ids, codes, amounts (named `*_cents`) and times, never personal data."""
        context, head = self.context, self.head
        head.sequence_number += 1
        if issues_receipt:
            head.receipt_number += 1
        if kind in TOTALLED_KINDS:
            head.perpetual_total_cents += amount_cents
        entry = JournalEntry(
            location_id=self.location.id,
            chain_id=head.id,
            sequence_number=head.sequence_number,
            kind=kind,
            receipt_number=head.receipt_number if issues_receipt else None,
            cash_session_id=self.cash_session.id if self.cash_session else None,
            member_id=context.actor.member_id,
            subject_id=subject_id,
            amount_cents=amount_cents,
            details={to_camel(name): to_jsonable_python(value) for name, value in details.items()},
            business_date=to_business_date(context.now, self.location.timezone),
            created_at=context.now,
        )
        context.add_record(entry)
        entry.signature = sign_entry(context.settings, entry, head.entry_signature)
        head.entry_signature = entry.signature
        head.signature = sign_head(context.settings, head)
        return entry


async def lock_journal_head(context: Context, location_id: UUID, chain_id: UUID) -> JournalHead:
    """Create the chain if needed."""
    try:
        return await context.get_record(JournalHead, chain_id, lock=True)
    except NotFoundError:
        await context.db_session.execute(
            insert(JournalHead)
            .values(
                id=chain_id,
                organization_id=context.actor.organization_id,
                location_id=location_id,
                sequence_number=0,
                receipt_number=0,
                perpetual_total_cents=0,
                entry_signature="",
                signature="",
            )
            .on_conflict_do_nothing()
        )
    return await context.get_record(JournalHead, chain_id, lock=True)


async def lock_journal(
    context: Context, location: Location, cash_session: CashSessionReference | None
) -> Journal:
    """Lock the chain of the cash session's till, or else the location's. Call this last."""
    chain_id = cash_session.till_id if cash_session else location.id
    head = await lock_journal_head(context, location.id, chain_id)
    return Journal(context, location, cash_session, head)


async def append_journal_entry(
    context: Context,
    kind: JournalEntryKind,
    *,
    location: Location,
    cash_session: CashSessionReference | None = None,
    **values: Any,
) -> JournalEntry:
    """Lock the journal for a single entry. `values` are those of `Journal.append_entry`."""
    journal = await lock_journal(context, location, cash_session)
    return journal.append_entry(kind, **values)
