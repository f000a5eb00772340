import pytest

from tests.support.factories import (
    create_activity,
    create_ticket_type,
    get_invalid_fields,
    get_slot,
    post_reservation,
)


@pytest.mark.parametrize("qty", [-1, 1.5, "2", True, 10**20, None])
async def test_invalid_quantity_names_the_field(venue, qty):
    response = await post_reservation(venue, qty)

    assert get_invalid_fields(response) == ["lines.0.qty"]


async def test_reservation_needs_a_participant(venue):
    response = await post_reservation(venue, 0)

    assert get_invalid_fields(response) == ["lines"]


async def test_ticket_type_of_another_activity_writes_nothing(venue):
    canoe = await create_activity(venue.owner, venue.location, name="Canoe")
    lines = [{"ticketTypeId": (await create_ticket_type(venue.owner, canoe))["id"], "qty": 1}]

    response = await post_reservation(venue, lines=lines)

    assert get_invalid_fields(response) == ["lines"]
    assert (await get_slot(venue))["bookedCount"] == 0


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("name", "a\x00b"),
        ("name", "a\nb"),
        ("name", "a" * 201),
        ("email", "camille"),
        ("phone", "call me"),
        ("nickname", "Cam"),
    ],
)
async def test_invalid_customer_names_the_field(venue, field, value):
    response = await venue.owner.post("/customers", json={"name": "Camille", field: value})

    assert get_invalid_fields(response) == [field]


@pytest.mark.parametrize("starts_at", ["2027-07-10T14:00:00", "9999-12-31T23:59:59Z", 1815220800])
async def test_invalid_instant_names_the_field(venue, starts_at):
    body = {"activityId": venue.activity["id"], "startsAt": starts_at}

    assert get_invalid_fields(await venue.owner.post("/slots", json=body)) == ["startsAt"]


async def test_unknown_timezone_names_the_field(venue):
    body = {"name": "Castle", "timezone": "Europe/Sarlat", "address": ""}

    assert get_invalid_fields(await venue.owner.post("/locations", json=body)) == ["timezone"]


async def test_malformed_cursor_names_the_field(venue):
    assert get_invalid_fields(await venue.owner.get("/customers?cursor=é!")) == ["cursor"]


async def test_error_is_problem_json(venue):
    response = await venue.owner.get("/slots/1")

    assert response.headers["content-type"] == "application/problem+json"
