"""The signed form of journal rows. Changing it invalidates every stored chain."""

import json
from datetime import UTC

from gatehouse.core.settings import Settings
from gatehouse.core.signing import compute_signature
from gatehouse.journal.models import JournalEntry, JournalHead


def serialize_values(*values: object) -> str:
    return json.dumps(values, default=str, sort_keys=True, separators=(",", ":"))


def sign_entry(settings: Settings, entry: JournalEntry, previous_signature: str) -> str:
    message = serialize_values(
        previous_signature,
        entry.id,
        entry.organization_id,
        entry.location_id,
        entry.chain_id,
        entry.sequence_number,
        entry.kind,
        entry.receipt_number,
        entry.cash_session_id,
        entry.member_id,
        entry.subject_id,
        entry.amount_cents,
        entry.details,
        entry.business_date,
        entry.created_at.astimezone(UTC),
    )
    return compute_signature(settings, "journal_entry", message)


def sign_head(settings: Settings, head: JournalHead) -> str:
    message = serialize_values(
        head.id,
        head.sequence_number,
        head.receipt_number,
        head.perpetual_total_cents,
        head.entry_signature,
    )
    return compute_signature(settings, "journal_head", message)
