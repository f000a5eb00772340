from io import BytesIO

import pytest
from pypdf import PdfReader

from gatehouse.core.codes import format_code
from gatehouse.core.services import MailRejectedError
from tests.support.factories import (
    build_lines,
    cancel_reservation,
    create_customer,
    create_payment,
    create_reservation,
    get_json,
    get_reservation,
    patch_reservation,
)


@pytest.fixture
async def reservation(venue):
    customer = await create_customer(
        venue.owner, name="<b>Zoé</b>", email="zoe@example.org", language="fr"
    )
    return await create_reservation(venue, 4, customerId=customer["id"])


async def test_confirmation_attaches_a_pdf_with_every_code(server, mailer, reservation):
    await server.run_due_jobs()

    attachment, _ = mailer.messages[0].iter_attachments()
    pages = PdfReader(BytesIO(attachment.get_content())).pages
    text = "".join(page.extract_text() for page in pages)
    assert all(format_code(ticket["code"]) in text for ticket in reservation["tickets"])


async def test_confirmation_is_in_the_language_of_the_customer(server, mailer, reservation):
    await server.run_due_jobs()

    assert "samedi 10 juillet 2027, 14:00" in mailer.messages[0].get_body(("plain",)).get_content()


async def test_customer_name_is_escaped_in_html(server, mailer, reservation):
    await server.run_due_jobs()

    assert "&lt;b&gt;Zoé&lt;/b&gt;" in mailer.messages[0].get_body(("html",)).get_content()


async def test_mail_is_sent_once_after_an_smtp_outage(server, mailer, clock, reservation):
    mailer.error = ConnectionError()
    await server.run_due_jobs()
    mailer.error = None

    for _ in range(2):
        clock.advance_time(minutes=1)
        await server.run_due_jobs()

    assert len(mailer.messages) == 1


async def test_rejected_mail_shows_in_the_history(venue, server, mailer, reservation):
    mailer.error = MailRejectedError()

    await server.run_due_jobs()

    history = (await get_reservation(venue, reservation))["history"]
    assert history[0]["action"] == "reservation.mail_failed"


async def test_two_day_outage_shows_in_the_history(venue, server, mailer, clock, reservation):
    mailer.error = ConnectionError()
    clock.advance_time(days=2)

    await server.run_due_jobs()

    history = (await get_reservation(venue, reservation))["history"]
    assert history[0]["action"] == "reservation.mail_failed"


async def test_confirmation_attaches_a_calendar_event(server, mailer, reservation):
    await server.run_due_jobs()

    _, attachment = mailer.messages[0].iter_attachments()
    assert "DTSTART:20270710T120000Z" in attachment.get_content()


async def test_changed_quantities_are_mailed(venue, server, mailer, reservation):
    await patch_reservation(venue, reservation, lines=build_lines(venue, 3))

    await server.run_due_jobs()

    assert "a été modifiée" in mailer.messages[1]["Subject"]


async def test_changed_note_is_not_mailed(venue, server, mailer, reservation):
    await patch_reservation(venue, reservation, note="Birthday")

    await server.run_due_jobs()

    assert len(mailer.messages) == 1


async def test_cancellation_mail_states_the_refund(venue, server, mailer, reservation):
    await create_payment(venue, reservation, 10000)
    await cancel_reservation(venue, reservation, keptCents=2000)

    await server.run_due_jobs()

    assert "À vous rembourser  80,00" in mailer.messages[-1].get_body(("plain",)).get_content()


async def test_resend_needs_an_address(venue):
    reservation = await create_reservation(venue)

    response = await venue.owner.post(f"/reservations/{reservation['id']}/resend-tickets", json={})

    assert response.json()["code"] == "customer_email_missing"


async def test_resend_uses_the_given_address(venue, server, mailer):
    path = f"/reservations/{(await create_reservation(venue))['id']}/resend-tickets"

    await venue.owner.post(path, json={"email": "camille@example.org"})
    await server.run_due_jobs()

    assert [message["To"] for message in mailer.messages] == ["camille@example.org"]


async def test_address_saved_by_a_resend_is_audited(venue):
    path = f"/reservations/{(await create_reservation(venue))['id']}/resend-tickets"

    await venue.owner.post(path, json={"email": "camille@example.org"})

    page = await get_json(venue.owner, "/audit-entries", subjectType="customer")
    assert [entry["action"] for entry in page["items"]] == ["customer.updated"]
