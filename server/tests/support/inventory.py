"""Creates inventory records through the API, and returns their JSON."""

from tests.support.factories import get_json, patch_record, post_json


def build_product(venue, **values):
    defaults = {"name": "Mug", "priceCents": 1200, "vatRate": "20"}
    return {"locationId": venue.location["id"]} | defaults | values


async def create_product(venue, **values):
    return await post_json(venue.owner, "/products", **build_product(venue, **values))


async def get_product(venue, product):
    return await get_json(venue.owner, f"/products/{product['id']}")


async def patch_product(venue, product, **values):
    return await patch_record(venue, "products", product, **values)


async def list_product_names(venue, **parameters):
    page = await get_json(venue.owner, "/products", locationId=venue.location["id"], **parameters)
    return [product["name"] for product in page["items"]]


async def post_movement(venue, product, kind, **values):
    body = {"productId": product["id"], "kind": kind} | values
    return await venue.owner.post("/stock-movements", json=body)


async def list_movements(venue, product):
    return (await get_json(venue.owner, "/stock-movements", productId=product["id"]))["items"]
