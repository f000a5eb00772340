from collections import Counter

import pytest
from argon2 import PasswordHasher, extract_parameters
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import func, select

from gatehouse.auth.pins import password_hasher
from gatehouse.core.idempotency import IdempotencyRecord
from gatehouse.organizations.models import Member
from tests.support.factories import (
    authenticate_member,
    create_member,
    create_member_client,
    get_invalid_fields,
    get_json,
)
from tests.support.processes import post_concurrently
from tests.support.tills import PIN, create_pin_member, create_till


async def put_pin(client, member, pin="135790"):
    return await client.put(f"/members/{member['id']}/pin", json={"pin": pin})


async def test_wrong_pin_reports_the_remaining_attempts(workstation):
    responses = await workstation.enter_wrong_pins(workstation.cashier, 5)

    counts = [response.json()["values"]["remainingAttemptCount"] for response in responses]
    assert counts == [4, 3, 2, 1, 0]


async def test_lockout_refuses_the_right_pin_of_any_member(workstation):
    await workstation.enter_wrong_pins(workstation.cashier, 5)

    response = await workstation.unlock(workstation.manager)

    assert (response.status_code, response.json()["values"]) == (429, {"retryAfterSeconds": 300})


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(299, 429), (300, 200)])
async def test_lockout_lasts_five_minutes(workstation, clock, elapsed_seconds, expected_status):
    await workstation.enter_wrong_pins(workstation.cashier, 5)
    clock.advance_time(seconds=elapsed_seconds)

    response = await workstation.unlock(workstation.cashier)

    assert response.status_code == expected_status


async def test_till_counts_the_wrong_pins_of_all_members(workstation):
    await workstation.enter_wrong_pins(workstation.cashier, 3)
    await workstation.enter_wrong_pins(workstation.manager, 2)

    assert (await workstation.unlock(workstation.cashier)).status_code == 429


async def test_success_of_another_member_does_not_reset_the_count(workstation):
    await workstation.enter_wrong_pins(workstation.manager, 4)
    await workstation.unlock(workstation.cashier)
    await workstation.enter_wrong_pins(workstation.manager, 1)

    staff = await get_json(workstation.device, f"/tills/{workstation.till['id']}/staff")

    assert [member["lockoutSeconds"] for member in staff["items"]] == [0, 300]


async def test_success_resets_the_count_of_the_member(workstation):
    await workstation.enter_wrong_pins(workstation.cashier, 4)
    await workstation.unlock(workstation.cashier)

    [response] = await workstation.enter_wrong_pins(workstation.cashier, 1)

    assert response.json()["values"]["remainingAttemptCount"] == 4


async def test_lockout_of_a_member_applies_at_other_tills(workstation, venue):
    await workstation.enter_wrong_pins(workstation.manager, 5)
    workstation.till = await create_till(venue, memberIds=[workstation.manager["id"]])

    assert (await workstation.unlock(workstation.manager)).status_code == 429


async def test_twenty_simultaneous_wrong_pins_get_five_attempts(live_venue, api_urls):
    members = [await create_pin_member(live_venue, "cashier") for _ in range(2)]
    till = await create_till(live_venue, memberIds=[member["id"] for member in members])

    bodies = [{"memberId": members[index // 10]["id"], "pin": "0000"} for index in range(20)]
    path = f"/tills/{till['id']}/unlock"
    responses = await post_concurrently(api_urls, live_venue.owner, path, bodies)

    codes = Counter(response.json()["code"] for response in responses)
    assert codes == {"pin_invalid": 5, "pin_lockout": 15}


async def test_stored_hash_cannot_be_checked_without_the_secret_key(workstation, server):
    result = await server.execute_sql(
        select(Member.pin_hash).where(Member.id == workstation.cashier["id"])
    )

    with pytest.raises(VerifyMismatchError):
        password_hasher.verify(result.scalar_one(), PIN)


async def test_hash_with_earlier_settings_unlocks_and_is_upgraded(workstation, server, monkeypatch):
    with monkeypatch.context() as patch:
        earlier_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
        patch.setattr("gatehouse.auth.pins.password_hasher", earlier_hasher)
        await put_pin(workstation.device, workstation.cashier, "135790")

    responses = [await workstation.unlock(workstation.cashier, "135790") for _ in range(2)]

    result = await server.execute_sql(
        select(Member.pin_hash).where(Member.id == workstation.cashier["id"])
    )
    parameters = extract_parameters(result.scalar_one())
    assert [response.is_success for response in responses] == [True, True]
    assert (parameters.memory_cost, parameters.time_cost) == (7168, 5)


async def test_unlock_stores_no_hash_of_its_body(workstation, server):
    count_records = select(func.count()).select_from(IdempotencyRecord)
    previous_count = (await server.execute_sql(count_records)).scalar_one()
    workstation.device.headers["Idempotency-Key"] = "unlock"

    await workstation.unlock(workstation.cashier)

    assert (await server.execute_sql(count_records)).scalar_one() == previous_count


@pytest.mark.parametrize("pin", ["123", "1234567", "12a4", "1234\n", "١٢٣٤", 1234])
async def test_pin_must_be_four_to_six_digits(workstation, pin):
    response = await put_pin(workstation.device, workstation.cashier, pin)

    assert get_invalid_fields(response) == ["pin"]


async def test_member_changes_their_own_pin(workstation):
    await put_pin(workstation.device, workstation.cashier, "135790")

    assert (await workstation.unlock(workstation.cashier, "135790")).status_code == 200


@pytest.mark.parametrize(
    ("role", "holder_role", "expected_status"),
    [
        ("manager", "cashier", 204),
        ("manager", "owner", 403),
        ("cashier", "cashier", 403),
        ("cashier", "manager", 403),
    ],
)
async def test_pin_is_set_only_by_a_manager_with_all_permissions_of_its_holder(
    venue, role, holder_role, expected_status
):
    client = await create_member_client(venue, role)

    response = await put_pin(client, await create_member(venue, holder_role))

    assert response.status_code == expected_status


async def test_manager_cannot_set_the_pin_of_a_member_with_more_locations(
    workstation, venue, server, castle
):
    holder = await create_member(venue, "cashier", locationIds=[venue.location["id"], castle["id"]])

    response = await put_pin(await authenticate_member(server, workstation.manager), holder)

    assert response.json()["code"] == "pin_change_denied"


async def test_member_who_unlocked_by_pin_cannot_change_a_pin(workstation):
    await workstation.unlock(workstation.manager)

    response = await put_pin(workstation.device, workstation.manager)

    assert response.json()["code"] == "pin_change_denied"
