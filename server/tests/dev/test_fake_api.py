import pytest
from httpx import ASGITransport, AsyncClient

from gatehouse_dev.fake_api.app import create_fake_app
from tests.support.factories import build_payment, create_customer, get_json, post_json


@pytest.fixture
def client():
    return AsyncClient(transport=ASGITransport(create_fake_app()), base_url="http://fake.test")


@pytest.fixture
async def reservation(client):
    [activity] = (await get_json(client, "/activities"))["items"]
    day = (await get_json(client, "/days"))["items"][0]["businessDate"]
    slots = await get_json(client, "/slots", locationId=activity["locationId"], date=day)
    return await post_json(
        client,
        "/reservations",
        slotId=slots["items"][0]["id"],
        customerId=(await create_customer(client))["id"],
        lines=[{"ticketTypeId": activity["ticketTypes"][0]["id"], "qty": 2}],
    )


async def test_payment_lowers_the_balance(client, reservation):
    await post_json(client, "/payments", **build_payment(reservation, 2000))

    assert (await get_json(client, f"/reservations/{reservation['id']}"))["balanceCents"] == 3000


async def test_issued_ticket_scans_as_valid(client, reservation):
    code, location_id = reservation["tickets"][0]["code"], reservation["locationId"]

    scan = await post_json(client, "/tickets/scan", code=code, locationId=location_id)

    assert scan["result"] == "valid"


@pytest.mark.parametrize(
    ("switch", "expected_status"), [("conflict", 409), ("forbidden", 403), ("offline", 502)]
)
async def test_switch_sets_the_status_of_writes(client, switch, expected_status):
    await client.post("/dev/switches", data={switch: "on"})

    response = await client.post("/customers", json={"name": "Camille"})

    assert response.status_code == expected_status
