import re
import tomllib
from pathlib import Path
from uuid import uuid4

import pytest

from gatehouse.application import create_openapi_document
from tests.support.factories import (
    authenticate_member,
    create_owner_client,
    generate_email,
    post_json,
)

ROLES = ["public", "staff", "cashier", "manager", "owner"]
MINIMUM_ROLES = {
    route: role
    for path in sorted((Path(__file__).parent / "routes").glob("*.toml"))
    for route, role in tomllib.loads(path.read_text()).items()
}


async def create_role_client(server, role):
    if role == "public":
        return server.create_client()
    owner = await create_owner_client(server, generate_email())
    member = await post_json(
        owner, "/members", displayName=role, email=generate_email(), role=role, locationIds=[]
    )
    return await authenticate_member(server, member)


def test_access_table_lists_every_route():
    routes = {
        f"{method.upper()} {path}"
        for path, operations in create_openapi_document()["paths"].items()
        for method in operations
    }

    assert routes == MINIMUM_ROLES.keys()


@pytest.mark.parametrize(("route", "minimum_role"), MINIMUM_ROLES.items())
async def test_route_refuses_exactly_the_roles_below_its_minimum(server, route, minimum_role):
    method, path = re.sub(r"\{\w+\}", str(uuid4()), route).split()

    refusals = {}
    for role in ROLES:
        client = await create_role_client(server, role)
        response = await client.request(method, path, json={})
        if response.status_code in (401, 403):
            refusals[role] = response.status_code

    refused_roles = ROLES[: ROLES.index(minimum_role)]
    assert refusals == {role: 401 if role == "public" else 403 for role in refused_roles}
