"""A cashier's direct calls, with real records and valid bodies."""

import pytest

from tests.support.factories import (
    create_member_client,
    create_reservation,
    get_json,
)
from tests.support.team import get_role, put_role_permissions


async def test_cashier_cannot_change_a_price(venue):
    cashier = await create_member_client(venue, "cashier")

    response = await cashier.patch(
        f"/ticket-types/{venue.adult['id']}", json={"version": 1, "priceCents": 1}
    )

    assert (response.status_code, response.json()["code"]) == (403, "permission_denied")


async def test_cashier_cannot_change_the_permissions_of_their_role(venue):
    cashier = await create_member_client(venue, "cashier")

    response = await put_role_permissions(cashier, await get_role(venue, "cashier"), ["slot.close"])

    assert response.status_code == 403
    assert "slot.close" not in (await get_json(cashier, "/me"))["permissions"]


@pytest.fixture
async def castle_cashier(venue, castle):
    return await create_member_client(venue, "cashier", locationIds=[castle["id"]])


async def test_cashier_cannot_change_a_reservation_of_another_location(venue, castle_cashier):
    reservation = await create_reservation(venue)

    response = await castle_cashier.patch(
        f"/reservations/{reservation['id']}", json={"version": 1, "note": "Changed"}
    )

    assert (response.status_code, response.json()["code"]) == (403, "location_denied")


async def test_cashier_cannot_read_the_schedule_of_another_location(venue, castle_cashier):
    parameters = {"locationId": venue.location["id"], "startDate": "2027-07-05"}

    response = await castle_cashier.get("/schedule", params=parameters)

    assert (response.status_code, response.json()["code"]) == (403, "location_denied")
