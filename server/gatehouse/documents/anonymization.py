"""Erases a customer from their documents, except those that the law requires to be kept."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, update

from gatehouse.billing.models import Line, Receipt
from gatehouse.core.context import Context
from gatehouse.documents.attachments import delete_all_attachments
from gatehouse.documents.drafting import delete_drafts
from gatehouse.documents.models import Document, DocumentLine, DocumentStatus, DocumentType
from gatehouse.documents.schemas import Buyer

RETAINED_TYPES = (DocumentType.INVOICE, DocumentType.CREDIT_NOTE)
IS_RETAINED = Document.type.in_(RETAINED_TYPES) & (Document.status != DocumentStatus.DRAFT)
ERASED_TEXT = "—"


async def count_customer_documents(context: Context, customer_id: UUID) -> tuple[int, int]:
    """Return how many documents a deletion erases the customer from, and how many it keeps."""
    counts = await context.db_session.execute(
        context.select_records(Document)
        .with_only_columns(func.count().filter(~IS_RETAINED), func.count().filter(IS_RETAINED))
        .where(Document.customer_id == customer_id)
    )
    erased_count, retained_count = counts.one()
    return erased_count, retained_count


async def anonymize_offers(context: Context, document_ids: Sequence[UUID]) -> None:
    buyer = Buyer(name=ERASED_TEXT).model_dump(mode="json")
    await context.db_session.execute(
        update(Document)
        .where(Document.id.in_(document_ids))
        .values(buyer=buyer, note="", customer_reference="")
    )
    await context.db_session.execute(
        update(DocumentLine)
        .where(DocumentLine.document_id.in_(document_ids), ~DocumentLine.is_shared)
        .values(label=ERASED_TEXT)
    )


async def erase_copied_labels(context: Context, document_ids: Sequence[UUID]) -> None:
    """An invoice's free lines are copied to billing lines and receipts, which no law retains."""
    free_line_ids = select(DocumentLine.line_id).where(
        DocumentLine.document_id.in_(document_ids), ~DocumentLine.is_shared
    )
    labels = set()
    # A ticket line has the catalog's label, and not the typed one.
    for line in await context.db_session.scalars(
        select(Line).where(Line.id.in_(free_line_ids), Line.ticket_type_id.is_(None))
    ):
        labels.add(line.label)
        line.label = ERASED_TEXT
    for receipt in await context.db_session.scalars(
        select(Receipt).where(Receipt.target_id.in_(document_ids))
    ):
        receipt.lines = [
            row | {"label": ERASED_TEXT} if row["label"] in labels else row for row in receipt.lines
        ]


async def anonymize_customer_documents(context: Context, customer_id: UUID) -> None:
    """Drafts and attachments are deleted. Quotes and purchase orders keep only their figures."""
    documents = list(
        await context.db_session.scalars(
            context.select_records(Document)
            .where(Document.customer_id == customer_id)
            .order_by(Document.id)
            .with_for_update(key_share=True)
        )
    )
    await delete_all_attachments(context, [document.id for document in documents])
    await erase_copied_labels(context, [document.id for document in documents])
    await anonymize_offers(
        context, [document.id for document in documents if document.type not in RETAINED_TYPES]
    )
    await delete_drafts(context, [document.id for document in documents if not document.number])
