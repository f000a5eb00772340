"""Factories for promo codes."""

from tests.support.factories import get_json, read_json

CONDITION_FIELDS = ["version", "startsOn", "endsOn", "activityIds", "maxUseCount", "archived"]


async def post_promo_code(venue, **values):
    """SUMMER takes 10% off, unless `amountCents` is given."""
    size = {} if "amountCents" in values else {"percent": "10"}
    body = {"locationId": venue.location["id"], "code": "SUMMER"} | size | values
    return await venue.owner.post("/promo-codes", json=body)


async def create_promo_code(venue, **values):
    return read_json(await post_promo_code(venue, **values))


async def put_promo_code(venue, promo_code, **values):
    body = {name: promo_code[name] for name in CONDITION_FIELDS} | values
    return await venue.owner.put(f"/promo-codes/{promo_code['id']}", json=body)


async def list_promo_codes(venue):
    return (await get_json(venue.owner, "/promo-codes", locationId=venue.location["id"]))["items"]


async def get_usage(venue):
    """Return the (useCount, discountCents) of the venue's only code."""
    [promo_code] = await list_promo_codes(venue)
    return promo_code["useCount"], promo_code["discountCents"]
