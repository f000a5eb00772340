from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from gatehouse.audit.models import AuditAction, AuditEntry
from gatehouse.core.context import Context


def record_audit_entry(
    context: Context,
    action: AuditAction,
    subject_id: UUID,
    location_id: UUID | None,
    **details: object,
) -> None:
    """`details` holds ids, counts, amounts (named `*_cents`) and times, never personal data."""
    if approver_ids := context.actor.approver_ids:
        details["approved_by"] = sorted(set(approver_ids.values()))
    context.add_record(
        AuditEntry(
            location_id=location_id,
            member_id=context.actor.member_id,
            action=action,
            subject_id=subject_id,
            details={to_camel(name): to_jsonable_python(value) for name, value in details.items()},
            created_at=context.now,
        )
    )
