from sqlalchemy import extract, func, select
from sqlalchemy.orm import aliased

from gatehouse.core.context import Context
from gatehouse.documents.balances import CREDITED_CENTS, IS_SENT_INVOICE, sum_cents
from gatehouse.documents.models import Document, DocumentCounter, DocumentType


async def check_document_numbers(context: Context) -> str | None:
    """Numbers are unique, so a sequence has no gap when its count equals its last number."""
    document_count = (
        select(func.count(Document.number))
        .where(
            Document.organization_id == DocumentCounter.organization_id,
            Document.type == DocumentCounter.type,
            extract("year", Document.issue_date) == DocumentCounter.year,
        )
        .scalar_subquery()
    )
    result = await context.db_session.execute(
        context.select_records(DocumentCounter)
        .add_columns(document_count)
        .where(DocumentCounter.last_number != document_count)
        .limit(1)
    )
    for counter, count in result:
        return (
            f"documents of type={counter.type} in year={counter.year} have "
            f"last_number={counter.last_number} but document_count={count}"
        )
    return None


async def check_credited_amounts(context: Context) -> str | None:
    credit_note = aliased(Document)
    credit_note_cents = (
        select(sum_cents(credit_note.total_cents))
        .where(credit_note.parent_id == Document.id, credit_note.type == DocumentType.CREDIT_NOTE)
        .scalar_subquery()
    )
    invoice = await context.db_session.scalar(
        context.select_records(Document)
        .where(IS_SENT_INVOICE, credit_note_cents != CREDITED_CENTS)
        .order_by(Document.id)
        .limit(1)
    )
    if invoice:
        return f"invoice number={invoice.number} has lines that disagree with its credit notes"
    return None
