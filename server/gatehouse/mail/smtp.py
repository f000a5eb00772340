from email.message import EmailMessage
from urllib.parse import unquote, urlsplit

import aiosmtplib

from gatehouse.core.services import MailRejectedError

TIMEOUT_SECONDS = 30
# RFC 5321: replies from 500 are permanent failures, and 4xx replies are transient.
FIRST_PERMANENT_REPLY_CODE = 500


class SmtpMailer:
    def __init__(self, smtp_url: str) -> None:
        self._url = urlsplit(smtp_url)

    async def send_message(self, message: EmailMessage) -> None:
        url = self._url
        try:
            await aiosmtplib.send(
                message,
                hostname=url.hostname,
                port=url.port,
                username=unquote(url.username) if url.username else None,
                password=unquote(url.password) if url.password else None,
                use_tls=url.scheme == "smtps",
                start_tls=url.scheme == "smtp+starttls",
                timeout=TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            if all(refusal.code >= FIRST_PERMANENT_REPLY_CODE for refusal in error.recipients):
                raise MailRejectedError("the SMTP server refused the recipient") from error
            raise
        except aiosmtplib.SMTPDataError as error:
            if error.code >= FIRST_PERMANENT_REPLY_CODE:
                raise MailRejectedError(f"the SMTP server replied code={error.code}") from error
            raise
