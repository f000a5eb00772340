"""Factories for tills, cash sessions, PINs and approvals."""

from tests.support.factories import create_member, get_json, post_json, read_json

PIN = "4827"


async def create_till(venue, **values):
    defaults = {"locationId": venue.location["id"], "name": "Welcome desk", "memberIds": []}
    return await post_json(venue.owner, "/tills", **defaults | values)


async def open_cash_session(venue, till, opening_float_cents=10_000):
    path = f"/tills/{till['id']}/cash-sessions"
    return await post_json(venue.owner, path, openingFloatCents=opening_float_cents)


async def create_open_till(venue, **values):
    till = await create_till(venue, **values)
    return till | {"cashSession": await open_cash_session(venue, till)}


def get_session_path(till):
    return f"/cash-sessions/{till['cashSession']['id']}"


async def get_cash_report(venue, till):
    return await get_json(venue.owner, get_session_path(till))


async def post_closing(client, till, counted_cents=10_000):
    path = f"{get_session_path(till)}/close"
    return await client.post(path, json={"countedCents": counted_cents})


async def close_cash_session(venue, till, counted_cents=10_000):
    """Return the Z report."""
    return read_json(await post_closing(venue.owner, till, counted_cents))


async def post_cash_movement(venue, till, direction, amount_cents, reason="Change"):
    body = {"direction": direction, "amountCents": amount_cents, "reason": reason}
    return await venue.owner.post(f"{get_session_path(till)}/movements", json=body)


async def create_pin_member(venue, role, pin=PIN, **values):
    member = await create_member(venue, role, **values)
    response = await venue.owner.put(f"/members/{member['id']}/pin", json={"pin": pin})
    assert response.is_success, response.text
    return member


async def create_approval(venue, client, permission):
    """Have a manager approve `permission` on the device `client`, and return the header to send."""
    manager = await create_pin_member(venue, "manager")
    approval = await post_json(
        client,
        "/approvals",
        memberId=manager["id"],
        pin=PIN,
        permission=permission,
        locationId=venue.location["id"],
    )
    return {"Approval-Id": approval["id"]}
