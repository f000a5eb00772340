"""The till that a sale's payment joins when it names none, and two tills are open."""

import pytest

from tests.support.factories import authenticate_member, create_member_client, post_json
from tests.support.sales import build_product_line, build_target, build_tender, create_sale
from tests.support.tills import PIN, create_open_till, create_pin_member


@pytest.fixture
async def payment_body(shop):
    sale = await create_sale(shop, [build_product_line(shop.mug)])
    return build_target(sale) | build_tender("cash", 1200)


async def test_payment_by_the_seller_joins_the_till_of_the_sale(shop, payment_body):
    await create_open_till(shop, name="Shop")

    payment = await post_json(shop.owner, "/payments", **payment_body)

    assert payment["tillId"] == shop.till["id"]


async def test_payment_on_a_bound_device_joins_the_till_of_the_device(shop, payment_body, server):
    cashier = await create_pin_member(shop, "cashier")
    till = await create_open_till(shop, name="Shop", memberIds=[cashier["id"]])
    device = await authenticate_member(server, cashier)
    await device.post(f"/tills/{till['id']}/lock")
    await post_json(device, f"/tills/{till['id']}/unlock", memberId=cashier["id"], pin=PIN)

    payment = await post_json(device, "/payments", **payment_body)

    assert payment["tillId"] == till["id"]


async def test_payment_by_another_member_must_name_a_till(shop, payment_body):
    await create_open_till(shop, name="Shop")
    cashier = await create_member_client(shop, "cashier")

    response = await cashier.post("/payments", json=payment_body)

    assert response.json().get("code") == "till_required"
