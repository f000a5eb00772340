"""The signed form of journal rows. Changing it invalidates every stored chain."""

import json
from datetime import UTC, date, datetime
from typing import Any, NamedTuple

from gatehouse.core.settings import Settings
from gatehouse.core.signing import compute_signature
from gatehouse.journal.models import JournalEntry, JournalHead

ENCODER = json.JSONEncoder(default=str, sort_keys=True, separators=(",", ":"))


class SignedEntry(NamedTuple):
    """The signed columns of a `JournalEntry`, with UUIDs as text."""

    id: str
    organization_id: str
    location_id: str
    chain_id: str
    sequence_number: int
    kind: str
    receipt_number: int | None
    cash_session_id: str | None
    member_id: str | None
    subject_id: str
    amount_cents: int
    details: dict[str, Any]
    business_date: date
    created_at: datetime


def serialize_values(*values: object) -> str:
    return ENCODER.encode(values)


def sign_entry(
    settings: Settings, entry: JournalEntry | SignedEntry, previous_signature: str
) -> str:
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
