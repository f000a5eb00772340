"""Gapless document numbers, per organization, type and local year."""

from datetime import date

from sqlalchemy.dialects.postgresql import insert

from gatehouse.core.context import Context
from gatehouse.core.database import generate_id
from gatehouse.documents.models import DocumentCounter, DocumentType

PREFIXES = {
    DocumentType.QUOTE: "QUO",
    DocumentType.PURCHASE_ORDER: "PO",
    DocumentType.INVOICE: "INV",
    DocumentType.CREDIT_NOTE: "CN",
}


async def allocate_number(context: Context, document_type: DocumentType, issue_date: date) -> str:
    """The counter's row stays locked until the commit, so a rollback returns the number."""
    sequence_number = await context.db_session.scalar(
        insert(DocumentCounter)
        .values(
            id=generate_id(),
            organization_id=context.actor.organization_id,
            type=document_type,
            year=issue_date.year,
            last_number=1,
        )
        .on_conflict_do_update(
            index_elements=["organization_id", "type", "year"],
            set_={"last_number": DocumentCounter.last_number + 1},
        )
        .returning(DocumentCounter.last_number)
    )
    return f"{PREFIXES[document_type]}-{issue_date.year}-{sequence_number:04d}"
