"""Builds and sends one e-mail. Call it from a job, never from a request."""

from collections.abc import Mapping, Sequence
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from typing import NamedTuple

from gatehouse.core.context import Context
from gatehouse.core.localization import Localizer
from gatehouse.core.templates import render_template
from gatehouse.organizations.service import get_organization


class Attachment(NamedTuple):
    filename: str
    media_type: str
    content: bytes


async def send_mail(
    context: Context,
    *,
    recipient: str,
    subject: str,
    localizer: Localizer,
    template_name: str,
    variables: Mapping[str, object],
    attachments: Sequence[Attachment] = (),
    reply_to: str = "",
) -> None:
    """Send `<template_name>.txt` and `<template_name>.html` as alternative parts."""
    organization = await get_organization(context)
    sender_email = context.settings.mail_from.email
    message = EmailMessage()
    message["From"] = Address(organization.name, addr_spec=sender_email)
    message["To"] = recipient
    if reply_to:
        message["Reply-To"] = reply_to
    message["Subject"] = subject
    message["Date"] = format_datetime(context.now)
    message["Message-ID"] = make_msgid(domain=sender_email.rpartition("@")[2])

    all_variables = {"subject": subject, "organization": organization, **variables}
    message.set_content(render_template(f"{template_name}.txt", localizer, **all_variables))
    message.add_alternative(
        render_template(f"{template_name}.html", localizer, **all_variables), subtype="html"
    )
    for filename, media_type, content in attachments:
        maintype, subtype = media_type.split("/")
        message.add_attachment(content, maintype=maintype, subtype=subtype, filename=filename)
    await context.services.mailer.send_message(message)
