from tests.support.factories import (
    authenticate_member,
    create_member,
    create_member_client,
    get_json,
    read_json,
)
from tests.support.team import (
    create_delegate_client,
    get_role,
    patch_member,
    put_member_permissions,
    put_role_permissions,
)


async def test_permission_granted_to_a_role_applies_to_the_next_request(venue):
    cashier = await create_member_client(venue, "cashier")

    await put_role_permissions(venue.owner, await get_role(venue, "cashier"), ["slot.close"])

    body = {"version": 1, "status": "closed"}
    assert (await cashier.patch(f"/slots/{venue.slot['id']}", json=body)).status_code == 200


async def test_override_of_a_member_outlasts_a_change_to_their_role(venue, server):
    member = await create_member(venue, "cashier")
    await put_member_permissions(venue.owner, member, revoked=["customer.view"])

    await put_role_permissions(venue.owner, await get_role(venue, "cashier"), ["slot.close"])

    permissions = (await get_json(await authenticate_member(server, member), "/me"))["permissions"]
    assert ("customer.view" in permissions, "slot.close" in permissions) == (False, True)


async def test_role_change_clears_the_overrides(venue):
    member = await create_member(venue, "cashier")
    member = read_json(await put_member_permissions(venue.owner, member, ["slot.close"]))

    response = await patch_member(venue.owner, member, role="staff")

    assert "slot.close" not in read_json(response)["permissions"]


async def test_permissions_of_the_owner_role_are_fixed(venue):
    role = await get_role(venue, "owner")

    response = await put_role_permissions(venue.owner, role, revoked=["permission.manage"])

    assert response.status_code == 422


async def test_unknown_permission_is_refused(venue):
    response = await put_role_permissions(venue.owner, await get_role(venue, "staff"), ["all"])

    assert response.status_code == 422


async def test_role_update_rejects_a_stale_version(venue):
    role = await get_role(venue, "cashier")
    await put_role_permissions(venue.owner, role, revoked=["reservation.cancel"])

    response = await put_role_permissions(venue.owner, role, ["slot.close"])

    assert response.json()["code"] == "version_conflict"


async def test_cashier_cannot_change_their_own_permissions(venue, server):
    member = await create_member(venue, "cashier")
    cashier = await authenticate_member(server, member)

    response = await put_member_permissions(cashier, member, ["catalog.manage"])

    assert response.json()["code"] == "permission_denied"


async def test_delegate_cannot_grant_a_role_what_they_lack(venue):
    delegate = await create_delegate_client(venue, "cashier", "permission.manage")

    response = await put_role_permissions(
        delegate, await get_role(venue, "cashier"), ["catalog.manage"]
    )

    assert response.json()["values"] == {"permission": "catalog.manage"}


async def test_delegate_cannot_grant_a_member_what_they_lack(venue):
    delegate = await create_delegate_client(venue, "cashier", "permission.manage")
    member = await create_member(venue, "staff")

    response = await put_member_permissions(delegate, member, ["catalog.manage"])

    assert response.json()["values"] == {"permission": "catalog.manage"}
