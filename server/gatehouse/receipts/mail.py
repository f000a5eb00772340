"""E-mails receipts, with their tickets and gift cards as a PDF."""

import asyncio
from dataclasses import replace
from typing import Any
from uuid import UUID

from gatehouse.audit.models import AuditAction
from gatehouse.audit.service import record_audit_entry
from gatehouse.core.changes import Entity
from gatehouse.core.context import Context
from gatehouse.core.services import MailRejectedError
from gatehouse.jobs.service import schedule_job
from gatehouse.mail.service import Attachment, send_mail
from gatehouse.receipts.contents import ReceiptContents, load_contents
from gatehouse.receipts.schemas import ReceiptsEmail
from gatehouse.tickets.pdf import render_tickets_pdf

SEND_MAIL_JOB = "receipts.send_mail"


async def schedule_receipts_mail(context: Context, request: ReceiptsEmail) -> None:
    """The address is stored only in the job, which is deleted once the mail is sent."""
    contents = await load_contents(context, request.receipt_ids)
    payload = {
        **request.model_dump(by_alias=False),
        "customer_id": contents.customer_id,
        # The job runs with every permission, so the member's right to the codes is decided here.
        "omits_gift_cards": not contents.gift_cards,
    }
    schedule_job(context, SEND_MAIL_JOB, payload)


async def deliver_mail(context: Context, contents: ReceiptContents, recipient: str) -> None:
    layout, first_receipt = contents.layout, contents.receipts[0]
    localizer = layout.localizer
    subject = f"{layout.format_title(first_receipt)} · {layout.location.name}"
    attachments = []
    if tickets := contents.tickets + contents.gift_cards:
        filename = localizer.translate_text("receipts.filename", number=first_receipt.number)
        pdf = await asyncio.to_thread(render_tickets_pdf, subject, tickets)
        attachments.append(Attachment(filename, "application/pdf", pdf))
    await send_mail(
        context,
        recipient=recipient,
        subject=subject,
        localizer=localizer,
        template_name="receipts/templates/receipt",
        variables={
            "pages": [layout.build_page(receipt) for receipt in contents.receipts],
            "has_attachment": bool(attachments),
        },
        attachments=attachments,
    )


async def send_receipts_mail(context: Context, payload: dict[str, Any]) -> None:
    contents = await load_contents(context, [UUID(text) for text in payload["receipt_ids"]])
    if payload.get("omits_gift_cards"):
        contents = replace(contents, gift_cards=[])
    try:
        await deliver_mail(context, contents, payload["email"])
    except MailRejectedError:
        action = AuditAction.PAYMENT_RECEIPT_MAIL_FAILED
    else:
        action = AuditAction.PAYMENT_RECEIPT_MAILED
    for receipt in contents.receipts:
        record_audit_entry(
            context, action, receipt.target_id, receipt.location_id, number=receipt.number
        )
        context.publish_change(Entity.PAYMENT, receipt.target_id, receipt.location_id)
