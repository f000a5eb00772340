"""Edits members and permissions through the API."""

from tests.support.factories import authenticate_member, create_member, get_json, read_json


async def patch_member(client, member, **values):
    body = {"version": member["version"]} | values
    return await client.patch(f"/members/{member['id']}", json=body)


def build_permissions(record, granted, revoked):
    permissions = {*record["permissions"], *granted} - {*revoked}
    return {"version": record["version"], "permissions": list(permissions)}


async def put_member_permissions(client, member, granted=(), revoked=()):
    body = build_permissions(member, granted, revoked)
    return await client.put(f"/members/{member['id']}/permissions", json=body)


async def get_role(venue, role):
    page = await get_json(venue.owner, "/roles")
    return next(item for item in page["items"] if item["role"] == role)


async def put_role_permissions(client, role, granted=(), revoked=()):
    body = build_permissions(role, granted, revoked)
    return await client.put(f"/roles/{role['role']}/permissions", json=body)


async def create_delegate_client(venue, role, *granted):
    """Sign in a new member who holds `granted` beyond their role."""
    member = await create_member(venue, role)
    read_json(await put_member_permissions(venue.owner, member, granted))
    return await authenticate_member(venue.server, member)
