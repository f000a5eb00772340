from tests.support.factories import get_json, read_json


def build_price(ticket_type, price_cents, min_party_size=1):
    return {
        "ticketTypeId": ticket_type["id"],
        "priceCents": price_cents,
        "minPartySize": min_party_size,
    }


def build_price_rule(ticket_type, price_cents, name="Peak", **conditions):
    return {"name": name, "prices": [build_price(ticket_type, price_cents)]} | conditions


def build_party_rule(ticket_type, prices_by_size, **conditions):
    prices = [build_price(ticket_type, cents, size) for size, cents in prices_by_size.items()]
    return {"name": "Team", "prices": prices} | conditions


async def put_rules(venue, *rules, activity_id=None):
    path = f"/activities/{activity_id or venue.activity['id']}/price-list"
    version = (await get_json(venue.owner, path))["version"]
    return await venue.owner.put(path, json={"version": version, "rules": rules})


async def set_rules(venue, *rules, activity_id=None):
    return read_json(await put_rules(venue, *rules, activity_id=activity_id))
