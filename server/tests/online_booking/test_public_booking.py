import pytest

from tests.support.factories import (
    cancel_reservation,
    create_activity,
    create_customer,
    create_reservation,
    create_slot,
    create_ticket_type,
    create_venue,
    get_json,
    get_slot,
    patch_slot,
)
from tests.support.online_booking import (
    BUYER,
    build_booking,
    create_booking,
    find_reservation,
    get_public_slot,
    pay_online,
    post_booking,
    put_provider,
    put_settings,
)


async def test_booking_is_a_pending_widget_reservation_at_the_server_price(online, booking):
    reservation = await find_reservation(online, booking)

    assert (reservation["source"], reservation["status"]) == ("widget", "pending")
    assert (reservation["totalCents"], reservation["tickets"]) == (5000, [])


async def test_client_cannot_send_a_price(online):
    lines = [{"ticketTypeId": online.adult["id"], "qty": 1, "unitCents": 1}]

    assert (await post_booking(online, lines=lines)).status_code == 422


@pytest.mark.parametrize(
    ("settings_values", "expected_code"),
    [
        ({"enabled": False}, "online_booking_disabled"),
        ({"activityIds": []}, "not_sold_online"),
        ({"leadTimeMin": 241}, "booking_too_late"),
        ({"termsUrl": "https://example.org/terms"}, "validation_failed"),
    ],
)
async def test_settings_are_enforced(online, settings_values, expected_code):
    await put_settings(online, **settings_values)

    assert (await post_booking(online)).json()["code"] == expected_code


async def test_closed_slot_is_refused(online):
    await patch_slot(online, status="closed")

    assert (await post_booking(online)).json()["code"] == "slot_closed"


async def test_refusal_for_capacity_says_what_is_left_and_adds_no_customer(online):
    await create_reservation(online, 8)

    response = await post_booking(online, 3)

    assert response.json()["values"]["availableCount"] == 2
    assert (await get_json(online.owner, "/customers", search="Zoé"))["items"] == []


async def test_staff_only_ticket_type_is_neither_listed_nor_sold(online):
    school = await create_ticket_type(online.owner, online.activity, label="School", staffOnly=True)

    response = await post_booking(online, lines=[{"ticketTypeId": school["id"], "qty": 1}])

    [activity] = (await get_json(online.visitor, online.public_path))["activities"]
    assert [ticket_type["label"] for ticket_type in activity["ticketTypes"]] == ["Adult", "Child"]
    assert response.json()["code"] == "not_sold_online"


async def test_slot_of_another_organization_is_not_found(online, server):
    other_venue = await create_venue(server)

    assert (await post_booking(online, slotId=other_venue.slot["id"])).status_code == 404


async def test_cancelled_places_are_offered_again(online):
    await patch_slot(online, capacity=6)
    await create_reservation(online, 4)
    reservation = await create_reservation(online, 2)
    assert (await get_public_slot(online))["status"] == "sold_out"

    await cancel_reservation(online, reservation)

    assert (await get_public_slot(online))["availableCount"] == 2


async def test_calendar_gives_each_day_its_best_status(online):
    await create_slot(online.owner, online.activity, "2027-07-09T14:00:00+02:00")
    await create_slot(online.owner, online.activity, "2027-07-10T10:30:00+02:00")
    await create_slot(online.owner, online.activity, "2027-07-11T14:00:00+02:00", capacity=0)

    path = f"{online.public_path}/activities/{online.activity['id']}/days"
    days = (await get_json(online.visitor, path, month="2027-07-01"))["items"]

    assert [day["status"] for day in days] == ["too_late", "available", "sold_out"]


async def test_next_available_date_skips_a_full_day(online):
    await create_reservation(online, 10)
    await create_slot(online.owner, online.activity, "2027-08-02T14:00:00+02:00")

    [activity] = (await get_json(online.visitor, online.public_path))["activities"]

    assert activity["nextAvailableDate"] == "2027-08-02"


async def test_open_admission_is_sold_after_the_day_has_begun(online):
    garden = await create_activity(online.owner, online.location, admission="open", durationMin=540)
    entry = await create_ticket_type(online.owner, garden)
    slot = await create_slot(online.owner, garden, "2027-07-10T09:00:00+02:00")

    lines = [{"ticketTypeId": entry["id"], "qty": 1}]
    assert (await post_booking(online, slotId=slot["id"], lines=lines)).status_code == 201


async def test_free_booking_is_confirmed_without_a_link_or_an_expiry(online):
    infant = await create_ticket_type(online.owner, online.activity, priceCents=0)

    booking = await create_booking(online, lines=[{"ticketTypeId": infant["id"], "qty": 1}])

    assert (booking["status"], booking["payment"], booking["holdRemainingMin"]) == (
        "confirmed",
        None,
        0,
    )


async def test_booking_is_paid_on_site_without_a_provider(online):
    await put_provider(online, enabled=False)

    booking = await create_booking(online)

    assert (booking["status"], booking["balanceCents"]) == ("confirmed", 5000)
    assert len(booking["tickets"]) == 2


async def test_repeated_request_books_once(online):
    arguments = {"json": build_booking(online), "headers": {"Idempotency-Key": "booking"}}

    for _ in range(2):
        await online.visitor.post(f"{online.public_path}/bookings", **arguments)

    assert (await get_slot(online))["bookedCount"] == 2


async def test_existing_customer_is_neither_altered_nor_used_by_e_mail_alone(online):
    customer = await create_customer(online.owner, email=BUYER["email"], phone="0639981234")

    booking = await create_booking(online, buyer=BUYER | {"phone": "0639980000"})

    assert (await find_reservation(online, booking))["customerId"] != customer["id"]
    assert (await get_json(online.owner, "/customers", search="Camille zoe"))["items"] == [customer]


async def test_returning_buyer_keeps_one_customer(online):
    customer = await create_customer(online.owner, **BUYER)

    booking = await create_booking(online, buyer=BUYER | {"language": "fr"})

    assert (await find_reservation(online, booking))["customerId"] == customer["id"]


async def test_returning_buyer_gets_mail_in_the_language_of_the_booking(online, server, mailer):
    await create_customer(online.owner, **BUYER)
    booking = await create_booking(online, buyer=BUYER | {"language": "fr"})

    await pay_online(online, booking["payment"])
    await server.run_due_jobs()

    assert mailer.messages[0]["Subject"].startswith("Vos billets")


async def test_line_break_in_a_name_is_refused(online):
    response = await post_booking(online, buyer=BUYER | {"name": "Zoé\r\nBcc: other@example.org"})

    assert response.json()["errors"][0]["field"] == "buyer.name"


@pytest.mark.parametrize(
    ("filename", "expected_prefix"),
    [("tickets.pdf", b"%PDF"), ("calendar.ics", b"BEGIN:VCALENDAR")],
)
async def test_files_are_served_only_once_paid(online, booking, filename, expected_prefix):
    path = f"/public/bookings/{booking['token']}/{filename}"
    unpaid_response = await online.visitor.get(path)

    await pay_online(online, booking["payment"])

    assert unpaid_response.status_code == 409
    assert (await online.visitor.get(path)).content.startswith(expected_prefix)


async def test_token_does_not_reach_a_ticket_of_another_booking(online, booking):
    [ticket] = (await create_reservation(online, 1))["tickets"]

    path = f"/public/bookings/{booking['token']}/tickets/{ticket['id']}/qr-code.svg"
    assert (await online.visitor.get(path)).status_code == 404


async def test_altered_token_is_not_found(online, booking):
    token = booking["token"][:-8] + "A" * 8

    assert (await online.visitor.get(f"/public/bookings/{token}")).status_code == 404
