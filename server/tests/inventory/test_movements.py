import asyncio

import pytest

from tests.support.factories import (
    create_location,
    create_member_client,
    get_invalid_fields,
    get_json,
    read_json,
)
from tests.support.inventory import create_product, get_product, list_movements, post_movement


async def test_opening_stock_is_logged_as_a_receipt(venue):
    product = await create_product(venue, stockQty=5)

    [movement] = await list_movements(venue, product)

    assert (product["stockQty"], movement["kind"], movement["qty"]) == (5, "receipt", 5)


@pytest.mark.parametrize(
    ("kind", "qty", "expected_stock_qty"),
    [("receipt", 12, 17), ("adjustment", 2, 7), ("adjustment", -2, 3), ("loss", -7, -2)],
)
async def test_movement_adds_its_signed_quantity(venue, kind, qty, expected_stock_qty):
    product = await create_product(venue, stockQty=5)

    await post_movement(venue, product, kind, qty=qty)

    assert (await get_product(venue, product))["stockQty"] == expected_stock_qty


async def test_counted_quantity_logs_the_difference(venue):
    product = await create_product(venue, stockQty=5)

    movement = read_json(await post_movement(venue, product, "adjustment", countedQty=3))

    assert (movement["qty"], movement["resultingStockQty"]) == (-2, 3)


@pytest.mark.parametrize(
    ("kind", "values", "expected_field"),
    [
        ("receipt", {"qty": -1}, "qty"),
        ("loss", {"qty": 1}, "qty"),
        ("adjustment", {"qty": 0}, "qty"),
        ("adjustment", {}, "qty"),
        ("receipt", {"countedQty": 3}, "countedQty"),
        ("sale", {"qty": -1}, "kind"),
    ],
)
async def test_create_movement_names_the_invalid_field(venue, kind, values, expected_field):
    response = await post_movement(venue, await create_product(venue), kind, **values)

    assert get_invalid_fields(response) == [expected_field]


async def test_create_movement_rejects_an_untracked_product(venue):
    product = await create_product(venue, tracksStock=False)

    response = await post_movement(venue, product, "receipt", qty=1)

    assert response.json()["code"] == "stock_not_tracked"


async def test_simultaneous_movements_are_all_counted(venue):
    product = await create_product(venue, stockQty=30)

    await asyncio.gather(*(post_movement(venue, product, "loss", qty=-1) for _ in range(20)))

    assert (await get_product(venue, product))["stockQty"] == 10


async def test_movement_log_pages_from_the_newest_and_names_the_member(venue):
    product = await create_product(venue, stockQty=5)
    await post_movement(venue, product, "loss", qty=-1)
    parameters = {"locationId": venue.location["id"], "limit": 1}
    first_page = await get_json(venue.owner, "/stock-movements", **parameters)

    second_page = await get_json(
        venue.owner, "/stock-movements", cursor=first_page["nextCursor"], **parameters
    )

    movements = first_page["items"] + second_page["items"]
    assert [(movement["kind"], movement["memberName"]) for movement in movements] == [
        ("loss", "Claire"),
        ("receipt", "Claire"),
    ]


async def test_movement_log_of_another_location_is_denied(venue):
    location = await create_location(venue.owner)
    product = await create_product(venue, locationId=location["id"])
    manager = await create_member_client(venue, "manager")

    response = await manager.get("/stock-movements", params={"productId": product["id"]})

    assert response.status_code == 403
