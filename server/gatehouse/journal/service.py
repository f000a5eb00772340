"""The only code that writes the journal."""

from typing import Protocol
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy.dialects.postgresql import insert

from gatehouse.core.clock import to_business_date
from gatehouse.core.context import Context
from gatehouse.journal.models import TOTALLED_KINDS, JournalEntry, JournalEntryKind, JournalHead
from gatehouse.journal.signatures import sign_entry, sign_head
from gatehouse.organizations.models import Location


class CashSessionReference(Protocol):
    @property
    def id(self) -> UUID: ...

    @property
    def till_id(self) -> UUID: ...


async def lock_journal_head(context: Context, location_id: UUID, chain_id: UUID) -> JournalHead:
    """Create the chain if needed. The no-op update locks an existing head and returns it."""
    heads = await context.db_session.scalars(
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
        .on_conflict_do_update(
            index_elements=[JournalHead.id], set_={"signature": JournalHead.signature}
        )
        .returning(JournalHead)
        .execution_options(populate_existing=True)
    )
    return heads.one()


async def append_journal_entry(
    context: Context,
    kind: JournalEntryKind,
    *,
    location: Location,
    cash_session: CashSessionReference | None = None,
    subject_id: UUID,
    amount_cents: int = 0,
    issues_receipt: bool = False,
    **details: object,
) -> JournalEntry:
    """Append to the chain of the cash session's till, or else to the location's.

    The head stays locked until the commit, which keeps the numbers gapless: call this last.
    `details` holds ids, codes, amounts (named `*_cents`) and times, never personal data.
    """
    chain_id = cash_session.till_id if cash_session else location.id
    head = await lock_journal_head(context, location.id, chain_id)
    head.sequence_number += 1
    if issues_receipt:
        head.receipt_number += 1
    if kind in TOTALLED_KINDS:
        head.perpetual_total_cents += amount_cents
    entry = JournalEntry(
        location_id=location.id,
        chain_id=chain_id,
        sequence_number=head.sequence_number,
        kind=kind,
        receipt_number=head.receipt_number if issues_receipt else None,
        cash_session_id=cash_session.id if cash_session else None,
        member_id=context.actor.member_id,
        subject_id=subject_id,
        amount_cents=amount_cents,
        details={to_camel(name): to_jsonable_python(value) for name, value in details.items()},
        business_date=to_business_date(context.now, location.timezone),
        created_at=context.now,
    )
    context.add_record(entry)
    entry.signature = sign_entry(context.settings, entry, head.entry_signature)
    head.entry_signature = entry.signature
    head.signature = sign_head(context.settings, head)
    return entry
