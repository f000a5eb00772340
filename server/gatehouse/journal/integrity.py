from sqlalchemy import Text, Uuid, bindparam, cast, select

from gatehouse.core.context import Context
from gatehouse.journal.models import JournalEntry, JournalHead
from gatehouse.journal.signatures import SignedEntry, sign_entry, sign_head

BATCH_SIZE = 2_000
# Plain rows, with UUIDs as the text that is signed, cost a fraction of ORM objects.
SIGNED_COLUMNS = [
    cast(column, Text) if isinstance(column.type, Uuid) else column
    for column in (JournalEntry.__table__.c[name] for name in SignedEntry._fields)
]
SELECT_BATCH = (
    select(*SIGNED_COLUMNS, JournalEntry.__table__.c.signature)
    .where(JournalEntry.chain_id == bindparam("chain_id"))
    .where(JournalEntry.sequence_number > bindparam("sequence_number"))
    .order_by(JournalEntry.sequence_number)
    .limit(BATCH_SIZE)
)


async def check_chain(context: Context, head: JournalHead) -> str | None:
    connection = await context.db_session.connection()
    sequence_number, signature = 0, ""
    while rows := (
        await connection.execute(
            SELECT_BATCH, {"chain_id": head.id, "sequence_number": sequence_number}
        )
    ).all():
        for row in rows:
            entry = SignedEntry._make(row[:-1])
            sequence_number += 1
            if entry.sequence_number != sequence_number:
                return f"journal chain_id={head.id} lacks sequence_number={sequence_number}"
            signature = sign_entry(context.settings, entry, signature)
            if row[-1] != signature:
                return (
                    f"journal entry id={entry.id} (chain_id={head.id}, "
                    f"sequence_number={sequence_number}) does not match its signature"
                )
    if head.entry_signature != signature or head.signature != sign_head(context.settings, head):
        return (
            f"journal chain_id={head.id} ends at sequence_number={sequence_number}, "
            "which does not match its signed head"
        )
    return None


async def check_journal_chains(context: Context) -> str | None:
    heads = await context.db_session.scalars(
        context.select_records(JournalHead).order_by(JournalHead.id)
    )
    for head in heads.all():
        if violation := await check_chain(context, head):
            return violation
    chain_ids = select(JournalHead.id).where(
        JournalHead.organization_id == context.actor.organization_id
    )
    entry = await context.db_session.scalar(
        context.select_records(JournalEntry).where(JournalEntry.chain_id.not_in(chain_ids)).limit(1)
    )
    return f"journal entry id={entry.id} belongs to no chain" if entry else None
