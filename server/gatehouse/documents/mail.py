"""E-mails a document's PDF to its customer."""

from typing import Any
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.core.context import Context
from gatehouse.core.errors import InvalidFieldError
from gatehouse.core.services import MailRejectedError
from gatehouse.customers.models import Customer
from gatehouse.customers.service import save_customer_email
from gatehouse.documents.errors import DocumentStatusError
from gatehouse.documents.events import record_document_event
from gatehouse.documents.models import Document, DocumentStatus
from gatehouse.documents.printing import load_printout, render_printout
from gatehouse.jobs.service import schedule_job
from gatehouse.mail.service import Attachment, send_mail

SEND_DOCUMENT_JOB = "documents.send_document"


def schedule_document_mail(context: Context, document: Document) -> None:
    schedule_job(context, SEND_DOCUMENT_JOB, {"document_id": document.id})


async def request_document_mail(context: Context, document_id: UUID, email: str | None) -> None:
    document = await context.get_record(Document, document_id)
    if document.status is DocumentStatus.DRAFT:
        raise DocumentStatusError(type=document.type, status=document.status)
    if email:
        await save_customer_email(context, document.customer_id, email)
    elif (await context.get_record(Customer, document.customer_id)).email is None:
        raise InvalidFieldError(field="email", message="is required when the customer has none")
    schedule_document_mail(context, document)


async def send_document_mail(context: Context, payload: dict[str, Any]) -> None:
    document = await context.get_record(Document, UUID(payload["document_id"]))
    printout = await load_printout(context, document.id)
    recipient = printout.document.customer.email
    if recipient is None:
        return
    pdf = await render_printout(printout)
    try:
        await send_mail(
            context,
            recipient=recipient,
            subject=f"{printout.title} – {printout.seller.name}",
            localizer=printout.localizer,
            template_name="documents/templates/document",
            variables={"printout": printout, "document": printout.document},
            attachments=[Attachment(f"{document.number}.pdf", "application/pdf", pdf)],
        )
    except MailRejectedError:
        record_document_event(context, document, AuditAction.DOCUMENT_MAIL_FAILED)
    else:
        record_document_event(context, document, AuditAction.DOCUMENT_MAILED)
