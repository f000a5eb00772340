import pytest
from httpx import ASGITransport, AsyncClient

from gatehouse_dev.fake_api.app import create_fake_app
from tests.support.documents import build_invoice_payment, build_line
from tests.support.factories import build_payment, create_customer, get_json, post_json
from tests.support.reports import get_dashboard, request_export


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


async def test_sent_invoice_is_partially_paid(client, reservation):
    ids = {name: reservation[name] for name in ("locationId", "customerId")}
    draft = await post_json(client, "/documents", type="invoice", lines=[build_line(30000)], **ids)
    await post_json(client, f"/documents/{draft['id']}/send", version=1)

    await post_json(client, "/payments", **build_invoice_payment(draft, 10000))

    [invoice] = (await get_json(client, "/documents", locationId=ids["locationId"]))["items"]
    assert (invoice["status"], invoice["balanceCents"]) == ("partially_paid", 20000)


async def test_issued_ticket_scans_as_valid(client, reservation):
    code, location_id = reservation["tickets"][0]["code"], reservation["locationId"]

    scan = await post_json(client, "/tickets/scan", code=code, locationId=location_id)

    assert scan["result"] == "valid"


async def test_paid_sale_logs_a_stock_movement(client):
    [till] = (await get_json(client, "/tills"))["items"]
    [product] = (await get_json(client, "/till-catalog"))["products"]
    lines = [{"productId": product["id"], "qty": 2}]
    payments = [{"method": "cash", "amountCents": 2400}]

    await post_json(client, "/sales", tillId=till["id"], lines=lines, payments=payments)

    [movement] = (await get_json(client, "/stock-movements"))["items"]
    assert (movement["kind"], movement["resultingStockQty"]) == ("sale", 18)


async def test_stock_movement_changes_the_stock(client):
    [product] = (await get_json(client, "/till-catalog"))["products"]

    await post_json(client, "/stock-movements", productId=product["id"], kind="receipt", qty=5)

    assert (await get_json(client, f"/products/{product['id']}"))["stockQty"] == 25


async def test_payment_target_has_the_balance_of_the_reservation(client, reservation):
    target = await get_json(client, f"/payment-targets/reservation/{reservation['id']}")

    assert target["payableCents"] == 5000


@pytest.mark.parametrize(
    ("switch", "expected_status"), [("conflict", 409), ("forbidden", 403), ("offline", 502)]
)
async def test_switch_sets_the_status_of_writes(client, switch, expected_status):
    await client.post("/dev/switches", data={switch: "on"})

    response = await client.post("/customers", json={"name": "Camille"})

    assert response.status_code == expected_status


@pytest.mark.parametrize("switch", ["conflict", "forbidden"])
async def test_switch_does_not_refuse_price_quotes(client, reservation, switch):
    lines = [{"ticketTypeId": reservation["lines"][0]["ticketTypeId"], "qty": 1}]
    await client.post("/dev/switches", data={switch: "on"})

    quote = await post_json(client, "/price-quotes", slotId=reservation["slotId"], lines=lines)

    assert quote["totalCents"] == 2500


async def test_check_in_counts_the_party_on_its_slot(client, reservation):
    await post_json(client, f"/reservations/{reservation['id']}/check-in")

    assert (await get_json(client, f"/slots/{reservation['slotId']}"))["checkedInCount"] == 2


def test_every_route_exists_in_the_real_api(app):
    def list_operations(document):
        return {(method, path) for path, item in document["paths"].items() for method in item}

    extra_operations = list_operations(create_fake_app().openapi()) - list_operations(app.openapi())

    assert extra_operations == {("get", "/dev/switches"), ("post", "/dev/switches")}


async def test_dashboard_sums_the_payments(client, reservation):
    payment = await post_json(client, "/payments", **build_payment(reservation, 2000))

    assert (await get_dashboard(client, payment["businessDate"]))["revenueCents"] == 2000


async def test_requested_export_is_listed(client):
    export = await request_export(client)

    assert (await get_json(client, "/data-requests", kind="accounting_export"))["items"] == [export]
