import asyncio

import pytest
from sqlalchemy import select

from gatehouse.audit.models import AuditAction, AuditEntry
from tests.support.factories import (
    create_location,
    create_member_client,
    create_venue,
    get_invalid_fields,
    get_json,
    post_json,
    read_json,
)
from tests.support.inventory import (
    build_product,
    create_product,
    get_product,
    list_product_names,
    patch_product,
    post_movement,
)


async def set_favorite(venue, item, item_type, is_favorite=True):
    body = {"itemType": item_type, "isFavorite": is_favorite}
    return await venue.owner.put(f"/favorites/{item['id']}", json=body)


async def get_till_catalog(venue):
    return await get_json(venue.owner, "/till-catalog", locationId=venue.location["id"])


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"priceCents": -1}, "priceCents"),
        ({"reorderLevel": 1.5}, "reorderLevel"),
        ({"barcode": "12\x1b@"}, "barcode"),
        ({"tracksStock": False, "stockQty": 3}, "stockQty"),
    ],
)
async def test_create_product_names_the_invalid_field(venue, values, expected_field):
    response = await venue.owner.post("/products", json=build_product(venue, **values))

    assert get_invalid_fields(response) == [expected_field]


async def test_create_product_rejects_a_supplier_of_another_organization(server, venue):
    supplier = await post_json((await create_venue(server)).owner, "/suppliers", name="Atelier")

    body = build_product(venue, supplierId=supplier["id"])

    assert (await venue.owner.post("/products", json=body)).status_code == 404


async def test_simultaneous_products_with_one_barcode_create_one(venue):
    body = build_product(venue, barcode="3760000000123")

    responses = await asyncio.gather(*(venue.owner.post("/products", json=body) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


async def test_update_product_clears_null_fields_and_keeps_omitted_ones(venue):
    product = await create_product(venue, category="Shop", barcode="3760000000123")

    updated_product = read_json(await patch_product(venue, product, barcode=None))

    assert (updated_product["category"], updated_product["barcode"]) == ("Shop", None)


async def test_update_product_rejects_a_stale_version(venue):
    product = await create_product(venue)
    await patch_product(venue, product, name="Large mug")

    response = await patch_product(venue, product, priceCents=900)

    assert response.json()["code"] == "version_conflict"


async def test_stock_movement_does_not_conflict_with_an_edit(venue):
    product = await create_product(venue)
    await post_movement(venue, product, "receipt", qty=6)

    updated_product = read_json(await patch_product(venue, product, name="Large mug"))

    assert updated_product["stockQty"] == 6


async def test_price_change_is_audited(server, venue):
    product = await create_product(venue)

    await patch_product(venue, product, priceCents=900)

    statement = select(AuditEntry.details).where(
        AuditEntry.subject_id == product["id"],
        AuditEntry.action == AuditAction.PRODUCT_PRICE_CHANGED,
    )
    details = await server.run_operation(
        lambda transaction: transaction.db_session.scalar(statement)
    )
    assert (details["previousPriceCents"], details["priceCents"]) == (1200, 900)


async def test_low_stock_filter_lists_tracked_products_at_or_below_their_reorder_level(venue):
    await create_product(venue, name="Above", stockQty=6, reorderLevel=5)
    await create_product(venue, name="At", stockQty=5, reorderLevel=5)
    await create_product(venue, name="Below", stockQty=4, reorderLevel=5)
    await create_product(venue, name="Untracked", tracksStock=False, reorderLevel=5)

    assert await list_product_names(venue, lowStock=True) == ["At", "Below"]


async def test_summary_leaves_archived_products_out_of_the_low_stock_count(venue):
    await create_product(venue, category="Shop")
    await patch_product(venue, await create_product(venue, category="Café"), archived=True)

    summary = await get_json(venue.owner, "/inventory-summary", locationId=venue.location["id"])

    assert summary == {"lowStockCount": 1, "archivedCount": 1, "categories": ["Shop"]}


async def test_search_ignores_case_and_accents(venue):
    await create_product(venue, name="Crêpe au sucre")
    await create_product(venue)

    assert await list_product_names(venue, search="CREPE") == ["Crêpe au sucre"]


async def test_cursor_continues_the_product_list(venue):
    for name in ["Cap", "Mug", "Apple juice"]:
        await create_product(venue, name=name)
    page = await get_json(venue.owner, "/products", locationId=venue.location["id"], limit=2)

    assert await list_product_names(venue, cursor=page["nextCursor"]) == ["Mug"]


async def test_till_catalog_leaves_out_archived_products(venue):
    await patch_product(venue, await create_product(venue), archived=True)

    assert (await get_till_catalog(venue))["products"] == []


async def test_favorites_are_listed_once_in_the_order_they_were_added(venue):
    product = await create_product(venue)

    await set_favorite(venue, product, "product")
    await set_favorite(venue, venue.adult, "ticket_type")
    await set_favorite(venue, product, "product")

    assert (await get_till_catalog(venue))["favoriteIds"] == [product["id"], venue.adult["id"]]


async def test_favorite_can_be_removed(venue):
    await set_favorite(venue, venue.adult, "ticket_type")

    await set_favorite(venue, venue.adult, "ticket_type", is_favorite=False)

    assert (await get_till_catalog(venue))["favoriteIds"] == []


async def test_delete_supplier_unlinks_its_products(venue):
    supplier = await post_json(venue.owner, "/suppliers", name="Atelier")
    product = await create_product(venue, supplierId=supplier["id"])

    await venue.owner.delete(f"/suppliers/{supplier['id']}")

    assert (await get_product(venue, product))["supplierId"] is None


async def test_delete_supplier_requires_the_locations_of_its_products(venue):
    supplier = await post_json(venue.owner, "/suppliers", name="Atelier")
    location = await create_location(venue.owner)
    await create_product(venue, locationId=location["id"], supplierId=supplier["id"])
    manager = await create_member_client(venue, "manager")

    response = await manager.delete(f"/suppliers/{supplier['id']}")

    assert response.json()["code"] == "location_denied"
