from io import BytesIO

from pypdf import PdfReader

from gatehouse.core.codes import format_code
from gatehouse.core.services import MailRejectedError
from tests.support.factories import create_payment, create_reservation, get_reservation


async def email_receipt(venue, record, email="zoe@example.org"):
    body = {"receiptIds": [record["receiptId"]], "email": email}
    response = await venue.owner.post("/receipts/email", json=body)
    await venue.server.run_due_jobs()
    return response


async def test_mail_holds_the_receipt(venue, mailer, sale):
    await email_receipt(venue, sale)

    [message] = mailer.messages
    assert message["To"] == "zoe@example.org"
    assert message["Subject"] == "Receipt no. 1 · Parc des Cimes"
    assert "Total  €49.00" in message.get_body(("plain",)).get_content()


async def test_mail_attaches_the_tickets(venue, mailer, sale):
    await email_receipt(venue, sale)

    [attachment] = mailer.messages[0].iter_attachments()
    [page] = PdfReader(BytesIO(attachment.get_content())).pages
    assert format_code(sale["tickets"][0]["code"]) in page.extract_text()


async def test_product_name_is_escaped_in_html(venue, mailer, sale):
    await email_receipt(venue, sale)

    assert "&lt;b&gt;Mug&lt;/b&gt;" in mailer.messages[0].get_body(("html",)).get_content()


async def test_malformed_address_is_refused(venue, mailer, sale):
    response = await email_receipt(venue, sale, "zoe@")

    assert response.json()["errors"][0]["field"] == "email"
    assert mailer.messages == []


async def test_rejected_mail_shows_in_the_history(venue, mailer):
    reservation = await create_reservation(venue)
    payment = await create_payment(venue, reservation, 5000)
    mailer.error = MailRejectedError()

    await email_receipt(venue, payment)

    history = (await get_reservation(venue, reservation))["history"]
    assert history[0]["action"] == "payment.receipt_mail_failed"
