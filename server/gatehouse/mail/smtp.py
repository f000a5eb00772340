from email.message import EmailMessage
from urllib.parse import unquote, urlsplit

import aiosmtplib

from gatehouse.core.services import MailRejectedError

TIMEOUT_SECONDS = 30
# RFC 5321: replies from 500 are permanent failures, and 4xx replies are transient.
FIRST_PERMANENT_REPLY_CODE = 500
# RFC 4954. The fault is in SMTP_URL, so the message waits for the operator to correct it.
AUTHENTICATION_REQUIRED_REPLY_CODE = 530
# RFC 1870: the reply to MAIL FROM when the declared size is above the server's limit.
MESSAGE_TOO_LARGE_REPLY_CODE = 552


def is_permanent_reply(code: int) -> bool:
    return code >= FIRST_PERMANENT_REPLY_CODE and code != AUTHENTICATION_REQUIRED_REPLY_CODE


def is_message_rejected(error: aiosmtplib.SMTPException, message: EmailMessage) -> bool:
    """False for an outage, and for a refusal of the credentials or the sender."""
    match error:
        case aiosmtplib.SMTPRecipientsRefused():
            return all(is_permanent_reply(refusal.code) for refusal in error.recipients)
        case aiosmtplib.SMTPDataError():
            return is_permanent_reply(error.code)
        case aiosmtplib.SMTPSenderRefused():
            return error.code == MESSAGE_TOO_LARGE_REPLY_CODE
        case aiosmtplib.SMTPNotSupported():
            # The server lacks SMTPUTF8 (RFC 6531).
            return not str(message["To"]).isascii()
    return False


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
        except aiosmtplib.SMTPException as error:
            if is_message_rejected(error, message):
                raise MailRejectedError(f"error={type(error).__name__} is permanent") from error
            raise
