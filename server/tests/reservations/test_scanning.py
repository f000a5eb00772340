from datetime import datetime

import pytest
from sqlalchemy import update

from gatehouse.core.codes import format_code, generate_code
from gatehouse.tickets.models import Ticket
from tests.support.factories import (
    cancel_reservation,
    create_reservation,
    create_slot,
    get_reservation,
    get_slot,
    post_json,
    scan_ticket,
)


@pytest.fixture
async def reservation(venue):
    return await create_reservation(venue, 2)


@pytest.fixture
def code(reservation):
    return reservation["tickets"][0]["code"]


async def test_first_scan_is_valid_and_shows_the_balance(venue, code):
    scan = await scan_ticket(venue, code)

    assert (scan["result"], scan["ticket"]["reservation"]["balanceCents"]) == ("valid", 5000)


async def test_first_scan_checks_the_reservation_in(venue, reservation, code):
    await scan_ticket(venue, code)

    assert (await get_reservation(venue, reservation))["status"] == "checked_in"


async def test_second_scan_reports_the_first_use(venue, clock, code):
    await scan_ticket(venue, code)
    clock.advance_time(minutes=5)

    scan = await scan_ticket(venue, code)

    assert scan["result"] == "already_used"
    assert (scan["usedAt"], scan["usedByName"]) == ("2027-07-10T08:00:00Z", "Claire")


async def test_retried_scan_is_still_valid_and_checks_in_once(venue, code):
    body = {"code": code, "locationId": venue.location["id"]}
    await venue.owner.post("/tickets/scan", json=body, headers={"Idempotency-Key": "scan"})

    retry = await venue.owner.post("/tickets/scan", json=body, headers={"Idempotency-Key": "scan"})

    assert (retry.json()["result"], (await get_slot(venue))["checkedInCount"]) == ("valid", 1)


async def test_ticket_of_a_cancelled_reservation_is_void(venue, reservation, code):
    await cancel_reservation(venue, reservation)

    assert (await scan_ticket(venue, code))["result"] == "void"


async def test_unissued_code_is_unknown(venue):
    assert (await scan_ticket(venue, generate_code()))["result"] == "unknown"


async def test_ticket_is_refused_at_another_location(venue, code, castle):
    scan = await post_json(venue.owner, "/tickets/scan", code=code, locationId=castle["id"])

    assert (scan["result"], scan["locationName"]) == ("wrong_location", "Parc des Cimes")


@pytest.mark.parametrize(
    ("scanned_at", "expected_result"),
    [
        ("2027-07-10T23:59+02:00", "wrong_date"),
        ("2027-07-11T00:00+02:00", "valid"),
        ("2027-07-12T00:05+02:00", "valid"),
        ("2027-07-12T00:30+02:00", "wrong_date"),
    ],
)
async def test_ticket_is_valid_on_its_date_and_until_its_slot_ends_after_midnight(
    venue, clock, scanned_at, expected_result
):
    slot = await create_slot(venue.owner, venue.activity, "2027-07-11T23:30:00+02:00")
    reservation = await create_reservation(venue, slotId=slot["id"])
    clock.now = datetime.fromisoformat(scanned_at)

    scan = await scan_ticket(venue, reservation["tickets"][0]["code"])

    assert scan["result"] == expected_result


async def test_scan_ignores_case_and_spaces(venue, code):
    assert (await scan_ticket(venue, format_code(code).lower()))["result"] == "valid"


async def test_scan_reads_the_azerty_number_row_as_digits(venue, server, code):
    await server.execute_sql(
        update(Ticket).where(Ticket.code == code).values(code="23456789BCDEFGH")
    )

    assert (await scan_ticket(venue, "é\"'(-è_çBCDEFGH"))["result"] == "valid"
