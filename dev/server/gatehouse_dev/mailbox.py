"""A mailer that writes .eml files, and the pages that show them."""

import sys
from email import message_from_bytes, policy
from email.message import EmailMessage
from html import escape
from pathlib import Path
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse, Response

from gatehouse.core.database import generate_id
from gatehouse.core.schemas import ResponseModel

MAX_LISTED_COUNT = 200


class MailSummary(ResponseModel):
    id: str
    recipient: str
    subject: str
    attachment_names: list[str]


class FileMailer:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    async def send_message(self, message: EmailMessage) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        # The rename keeps a reader from seeing a partial file.
        path = self.directory / f"{generate_id()}.tmp"
        path.write_bytes(message.as_bytes())
        path.rename(path.with_suffix(".eml"))
        # Celery redirects sys.stdout to its logger.
        print(f"Mail to {message['To']}: {message['Subject']}", file=sys.__stdout__, flush=True)

    def read_message(self, message_id: UUID) -> EmailMessage:
        content = (self.directory / f"{message_id}.eml").read_bytes()
        return message_from_bytes(content, policy=policy.default)

    def list_messages(self) -> list[MailSummary]:
        """Return the latest messages first."""
        summaries = []
        for path in sorted(self.directory.glob("*.eml"), reverse=True)[:MAX_LISTED_COUNT]:
            message = self.read_message(UUID(path.stem))
            summaries.append(
                MailSummary(
                    id=path.stem,
                    recipient=message["To"],
                    subject=message["Subject"],
                    attachment_names=[part.get_filename("") for part in message.iter_attachments()],
                )
            )
        return summaries


def render_summary(summary: MailSummary) -> str:
    url = f"/dev/mailbox/{summary.id}"
    attachment_links = "".join(
        f' · <a href="{url}/attachments/{index}">{escape(name)}</a>'
        for index, name in enumerate(summary.attachment_names)
    )
    subject_link = f'<a href="{url}">{escape(summary.subject)}</a>'
    return f"<p><b>{escape(summary.recipient)}</b><br>{subject_link}{attachment_links}</p>"


def create_mailbox_router(mailer: FileMailer) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/mail")
    def list_mail(recipient: str) -> list[MailSummary]:
        return [summary for summary in mailer.list_messages() if summary.recipient == recipient]

    @router.get("/mailbox")
    def show_mailbox() -> HTMLResponse:
        return HTMLResponse(
            '<!doctype html><title>Mailbox</title><meta http-equiv="refresh" content="3">'
            '<meta name="viewport" content="width=device-width">'
            '<body style="font:15px/1.5 system-ui;max-width:640px;margin:24px auto">'
            f"<h1>Mailbox</h1>{''.join(map(render_summary, mailer.list_messages()))}"
        )

    @router.get("/mailbox/{message_id}")
    def show_message(message_id: UUID) -> HTMLResponse:
        body = mailer.read_message(message_id).get_body(("html",))
        return HTMLResponse(body.get_content() if body else "")

    @router.get("/mailbox/{message_id}/attachments/{index}")
    def get_attachment(message_id: UUID, index: int) -> Response:
        part = list(mailer.read_message(message_id).iter_attachments())[index]
        return Response(part.get_content(), media_type=part.get_content_type())

    return router
