from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.documents.models import Document


def record_document_event(
    context: Context, document: Document, action: AuditAction, **details: object
) -> None:
    """Add to the document's history, and publish the change."""
    record_audit_entry(context, action, document.id, document.location_id, **details)
    context.publish_change(Entity.DOCUMENT, document.id, document.location_id)
