import re
from uuid import uuid4

from sqlalchemy import update

from gatehouse.application import create_openapi_document
from gatehouse.organizations.models import Member
from tests.support.factories import (
    create_location,
    create_member_client,
    create_venue,
    get_json,
    post_json,
)
from tests.support.tills import PIN, create_pin_member, create_till


async def set_staff(venue, till, *members):
    body = {"version": till["version"], "memberIds": [member["id"] for member in members]}
    return await venue.owner.patch(f"/tills/{till['id']}", json=body)


async def test_locked_device_is_refused_on_every_route_but_sign_out(workstation):
    routes = [
        (method, path)
        for path, operations in create_openapi_document()["paths"].items()
        for method, operation in operations.items()
        if "security" in operation and path != "/auth/sign-out"
    ]
    await workstation.lock()

    codes = set()
    for method, path in routes:
        url = re.sub(r"\{\w+\}", str(uuid4()), path)
        body = {"memberId": workstation.cashier["id"], "pin": PIN}
        codes.add((await workstation.device.request(method, url, json=body)).json()["code"])

    assert codes == {"till_locked"}


async def test_locked_device_lists_the_staff_of_its_till(workstation):
    await workstation.lock()

    staff = await get_json(workstation.device, f"/tills/{workstation.till['id']}/staff")

    assert [member["displayName"] for member in staff["items"]] == ["Cashier", "Manager"]


async def test_locked_device_can_sign_out(workstation):
    await workstation.lock()

    await workstation.device.post("/auth/sign-out")

    assert (await workstation.device.get("/me")).status_code == 401


async def test_lock_leaves_other_devices_working(workstation, venue):
    await workstation.lock()

    till = await get_json(venue.owner, f"/tills/{workstation.till['id']}")

    assert (till["lockedAt"], till["currentMemberId"]) == ("2027-07-10T08:00:00Z", None)


async def test_unlocked_device_acts_as_the_unlocking_member(workstation):
    await workstation.lock()

    await workstation.unlock(workstation.manager)

    member = await get_json(workstation.device, "/me")
    assert (member["id"], member["isDelegated"]) == (workstation.manager["id"], True)
    assert "slot.close" in member["permissions"]


async def test_pin_of_an_owner_reaches_only_the_location_of_the_till(workstation, venue):
    await create_location(venue.owner, name="Castle")
    owner = await create_pin_member(venue, "owner")
    await set_staff(venue, workstation.till, owner)

    await workstation.unlock(owner)

    locations = await get_json(workstation.device, "/locations")
    assert [location["name"] for location in locations["items"]] == ["Parc des Cimes"]


async def test_pin_of_an_owner_grants_no_staff_permission_export_or_deletion_right(
    workstation, venue
):
    owner = await create_pin_member(venue, "owner")
    await set_staff(venue, workstation.till, owner)

    await workstation.unlock(owner)

    permissions = set((await get_json(workstation.device, "/me"))["permissions"])
    assert permissions.isdisjoint(
        {"member.manage", "permission.manage", "data.export", "data.delete"}
    )


async def test_member_who_is_not_on_the_staff_cannot_unlock(workstation, venue):
    response = await workstation.unlock(await create_pin_member(venue, "manager"))

    assert response.json()["code"] == "till_staff_required"


async def test_removal_from_the_staff_locks_the_device(workstation, venue):
    await workstation.unlock(workstation.manager)

    await set_staff(venue, workstation.till, workstation.cashier)

    assert (await workstation.device.get("/me")).json()["code"] == "till_locked"


async def test_deactivation_of_the_acting_member_locks_the_device(workstation, server):
    await workstation.unlock(workstation.manager)

    await server.execute_sql(
        update(Member).where(Member.id == workstation.manager["id"]).values(active=False)
    )

    assert (await workstation.device.get("/me")).json()["code"] == "till_locked"


async def test_member_who_signed_in_leaves_the_till(workstation):
    await workstation.unlock(workstation.cashier)

    await post_json(workstation.device, "/auth/leave-till")

    assert (await get_json(workstation.device, "/me"))["tillId"] is None


async def test_leaving_signs_out_for_any_other_member(workstation):
    await workstation.unlock(workstation.manager)

    await post_json(workstation.device, "/auth/leave-till")

    assert (await workstation.device.get("/me")).status_code == 401


async def test_guide_cannot_bind_a_device_to_a_till(workstation, venue):
    guide = await create_member_client(venue, "staff")

    response = await guide.post(f"/tills/{workstation.till['id']}/lock")

    assert response.json()["code"] == "permission_denied"


async def test_till_of_another_organization_is_not_found(workstation, server):
    till = await create_till(await create_venue(server))

    response = await workstation.device.post(f"/tills/{till['id']}/lock")

    assert response.status_code == 404
