import asyncio

import pytest

from tests.support.factories import (
    authenticate_member,
    create_member,
    create_member_client,
    create_venue,
    generate_email,
    get_json,
    post_json,
    read_json,
)
from tests.support.team import create_delegate_client, patch_member
from tests.support.tills import create_till


async def get_owner(venue):
    return await get_json(venue.owner, f"/members/{(await get_json(venue.owner, '/me'))['id']}")


async def test_new_member_receives_an_invitation(venue, server, mailer):
    member = await create_member(venue, "cashier", displayName="<b>Sofia</b>")

    await server.run_due_jobs()

    [message] = mailer.messages
    assert (message["To"], message["Subject"]) == (
        member["email"],
        "Join Vallée Aventures on Gatehouse",
    )
    assert "&lt;b&gt;Sofia" in message.get_body(["html"]).get_content()


async def test_member_deactivated_before_the_job_runs_is_not_invited(venue, server, mailer):
    await patch_member(venue.owner, await create_member(venue, "cashier"), active=False)

    await server.run_due_jobs()

    assert mailer.messages == []


async def test_resending_an_invitation_is_rate_limited(venue):
    path = f"/members/{(await create_member(venue, 'cashier'))['id']}/resend-invitation"

    statuses = [(await venue.owner.post(path)).status_code for _ in range(4)]

    assert statuses == [202, 202, 202, 429]


async def test_role_change_applies_to_the_next_request(venue, server):
    member = await create_member(venue, "cashier")
    client = await authenticate_member(server, member)

    await patch_member(venue.owner, member, role="staff")

    assert (await client.get("/customers")).status_code == 403


async def test_reactivation_does_not_restore_revoked_tokens(venue, server):
    member = await create_member(venue, "cashier")
    client = await authenticate_member(server, member)
    deactivated_member = read_json(await patch_member(venue.owner, member, active=False))

    read_json(await patch_member(venue.owner, deactivated_member, active=True))

    assert (await client.get("/me")).status_code == 401


async def test_sign_out_revokes_every_device(venue, server):
    member = await create_member(venue, "cashier")
    clients = [await authenticate_member(server, member) for _ in range(2)]

    await venue.owner.post(f"/members/{member['id']}/sign-out")

    assert [(await client.get("/me")).status_code for client in clients] == [401, 401]


async def test_email_change_signs_the_member_out(venue, server):
    member = await create_member(venue, "cashier")
    client = await authenticate_member(server, member)

    await patch_member(venue.owner, member, email=generate_email())

    assert (await client.get("/me")).status_code == 401


async def test_email_of_another_member_is_refused(venue):
    member = await create_member(venue, "cashier")

    response = await patch_member(venue.owner, member, email=venue.owner_email.upper())

    assert response.json()["code"] == "member_email_taken"


async def test_member_cannot_change_their_own_email(venue):
    response = await patch_member(venue.owner, await get_owner(venue), email=generate_email())

    assert response.status_code == 422


async def test_update_rejects_a_stale_version(venue):
    member = await create_member(venue, "cashier")
    await patch_member(venue.owner, member, displayName="Sofia")

    response = await patch_member(venue.owner, member, role="manager")

    assert response.json()["code"] == "version_conflict"


@pytest.mark.parametrize("values", [{"role": "manager"}, {"active": False}])
async def test_last_owner_cannot_be_removed(venue, values):
    response = await patch_member(venue.owner, await get_owner(venue), **values)

    assert response.json()["code"] == "last_owner"


async def test_simultaneous_demotions_of_two_owners_leave_one(venue, server):
    first_owner, second_owner = await get_owner(venue), await create_member(venue, "owner")
    second_client = await authenticate_member(server, second_owner)

    responses = await asyncio.gather(
        patch_member(venue.owner, first_owner, role="manager"),
        patch_member(second_client, second_owner, role="manager"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_delegate_cannot_add_a_member_above_their_own_permissions(venue):
    delegate = await create_delegate_client(venue, "cashier", "member.manage")
    body = {"displayName": "Léa", "email": generate_email(), "role": "manager", "locationIds": []}

    response = await delegate.post("/members", json=body)

    assert response.status_code == 403


async def test_delegate_cannot_promote_above_their_own_permissions(venue):
    delegate = await create_delegate_client(venue, "cashier", "member.manage")
    member = await create_member(venue, "staff")

    response = await patch_member(delegate, member, role="manager")

    assert response.status_code == 403
    assert (await get_json(venue.owner, f"/members/{member['id']}"))["role"] == "staff"


async def test_delegate_cannot_change_the_email_of_an_owner(venue):
    delegate = await create_delegate_client(venue, "manager", "member.manage")

    response = await patch_member(delegate, await get_owner(venue), email=generate_email())

    assert response.status_code == 403


async def test_delegate_cannot_grant_a_location_that_they_lack(venue, castle):
    delegate = await create_delegate_client(venue, "manager", "member.manage")
    member = await create_member(venue, "staff")

    response = await patch_member(delegate, member, locationIds=[castle["id"]])

    assert response.json()["code"] == "location_denied"


async def test_delegate_lists_only_the_team_of_their_locations(venue, castle):
    await create_member(venue, "staff", locationIds=[castle["id"]])
    delegate = await create_delegate_client(venue, "manager", "member.manage")

    page = await get_json(delegate, "/members")

    assert [(item["displayName"], item["canManage"]) for item in page["items"]] == [
        ("Claire", False),
        ("Manager", True),
    ]


async def test_member_of_another_organization_is_not_found(venue, server):
    member = await create_member(await create_venue(server), "staff")

    assert (await patch_member(venue.owner, member, active=False)).status_code == 404


async def test_sign_out_locks_a_till_that_the_member_unlocked(venue):
    member = await create_member(venue, "cashier")
    await venue.owner.put(f"/members/{member['id']}/pin", json={"pin": "4821"})
    till = await create_till(venue, memberIds=[member["id"]])
    device = await create_member_client(venue, "cashier")
    await device.post(f"/tills/{till['id']}/lock")
    await post_json(device, f"/tills/{till['id']}/unlock", memberId=member["id"], pin="4821")

    await venue.owner.post(f"/members/{member['id']}/sign-out")

    assert (await device.get("/customers")).json()["code"] == "till_locked"
