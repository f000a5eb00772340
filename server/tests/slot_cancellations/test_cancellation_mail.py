from datetime import timedelta

import pytest
from sqlalchemy import update

from gatehouse.core.codes import format_code
from gatehouse.core.services import MailRejectedError
from gatehouse.jobs.models import Job
from tests.support.factories import create_customer, create_payment, create_reservation
from tests.support.reports import complete_deletion, request_deletion
from tests.support.slot_cancellations import cancel_slot, get_outcomes


@pytest.fixture
async def book_paid_reservation(venue, server, mailer):
    """Books for one French-speaking customer, and discards the confirmation."""
    customer = await create_customer(venue.owner, email="zoe@example.org", language="fr")

    async def book_paid_reservation():
        reservation = await create_reservation(venue, customerId=customer["id"])
        await create_payment(venue, reservation, 5000)
        await server.run_due_jobs()
        mailer.messages.clear()
        return reservation

    return book_paid_reservation


async def deliver_only_message(server, mailer):
    await server.run_due_jobs()
    [message] = mailer.messages
    return message


def read_body(message, subtype="plain"):
    return message.get_body((subtype,)).get_content()


async def test_customer_with_two_bookings_gets_one_mail(
    venue, server, mailer, book_paid_reservation
):
    reservations = [await book_paid_reservation() for _ in range(2)]

    await cancel_slot(venue)

    text = read_body(await deliver_only_message(server, mailer))
    assert all(reservation["ref"] in text for reservation in reservations)


async def test_mail_gives_the_reason_and_the_refund_in_the_language_of_the_customer(
    venue, server, mailer, book_paid_reservation
):
    await book_paid_reservation()

    await cancel_slot(venue)

    text = read_body(await deliver_only_message(server, mailer))
    assert "en raison de la météo" in text
    assert "Nous vous devons 50,00\xa0€" in text


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_mail_carries_the_code_of_the_gift_card(
    venue, server, mailer, book_paid_reservation, subtype
):
    await book_paid_reservation()

    [outcome] = await cancel_slot(venue, "gift_card")

    body = read_body(await deliver_only_message(server, mailer), subtype)
    assert format_code(outcome["giftCard"]["code"]) in body


async def test_mail_of_a_move_has_the_new_time_and_the_tickets(
    venue, server, mailer, book_paid_reservation, next_slot
):
    reservation = await book_paid_reservation()

    await cancel_slot(venue, "move", next_slot)

    message = await deliver_only_message(server, mailer)
    assert "dimanche 11 juillet 2027, 09:00" in read_body(message)
    assert next(message.iter_attachments()).get_filename() == f"billets-{reservation['ref']}.pdf"


async def test_move_is_not_announced_once_its_destination_is_cancelled(
    venue, server, mailer, book_paid_reservation, next_slot
):
    await book_paid_reservation()
    await cancel_slot(venue, "move", next_slot)

    await cancel_slot(venue, slot=next_slot)

    assert (await deliver_only_message(server, mailer))["Subject"].startswith("Annulation")


async def test_message_is_escaped_in_html(venue, server, mailer, book_paid_reservation):
    await book_paid_reservation()

    await cancel_slot(venue, message="<b>{time}</b>")

    html = read_body(await deliver_only_message(server, mailer), "html")
    assert "&lt;b&gt;{time}&lt;/b&gt;" in html


async def test_rejected_mail_is_reported(venue, server, mailer, book_paid_reservation):
    await book_paid_reservation()
    await cancel_slot(venue)
    mailer.error = MailRejectedError()

    await server.run_due_jobs()

    assert (await get_outcomes(venue))[0]["mailStatus"] == "failed"


async def test_customer_without_an_address_is_listed_with_their_phone(venue):
    customer = await create_customer(venue.owner, phone="06 12 34 56 78")
    await create_reservation(venue, customerId=customer["id"])

    [outcome] = await cancel_slot(venue)

    assert (outcome["mailStatus"], outcome["phone"]) == ("no_address", "06 12 34 56 78")


async def test_deleting_a_customer_ends_the_wait_for_their_mail(venue, clock):
    customer = await create_customer(venue.owner, email="zoe@example.org")
    await create_reservation(venue, customerId=customer["id"])
    await cancel_slot(venue)
    await venue.server.execute_sql(update(Job).values(run_at=clock.now + timedelta(minutes=5)))

    await complete_deletion(venue, await request_deletion(venue.owner, customerId=customer["id"]))

    assert [outcome["mailStatus"] for outcome in await get_outcomes(venue)] == ["no_address"]
