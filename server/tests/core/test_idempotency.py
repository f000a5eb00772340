from tests.support.factories import (
    build_reservation,
    create_member_client,
    create_reservation,
    get_slot,
    patch_slot,
)

HEADERS = {"Idempotency-Key": "intent-1"}


async def post_with_key(client, body):
    return await client.post("/reservations", json=body, headers=HEADERS)


async def test_repeated_request_returns_the_first_response(venue):
    first_response = await post_with_key(venue.owner, build_reservation(venue))

    response = await post_with_key(venue.owner, build_reservation(venue))

    assert (response.status_code, response.json()) == (201, first_response.json())


async def test_repeated_request_writes_once(venue):
    for _ in range(2):
        await post_with_key(venue.owner, build_reservation(venue, 2))

    assert (await get_slot(venue))["bookedCount"] == 2


async def test_key_with_another_body_is_refused(venue):
    await post_with_key(venue.owner, build_reservation(venue, 2))

    response = await post_with_key(venue.owner, build_reservation(venue, 3))

    assert response.json()["code"] == "idempotency_key_reused"


async def test_key_is_scoped_to_the_auth_session(venue):
    cashier = await create_member_client(venue, "cashier")

    for client in (venue.owner, cashier):
        await post_with_key(client, build_reservation(venue, 2))

    assert (await get_slot(venue))["bookedCount"] == 4


async def test_key_is_scoped_to_the_path(venue):
    for reservation in [await create_reservation(venue) for _ in range(2)]:
        path = f"/reservations/{reservation['id']}/cancel"
        await venue.owner.post(path, json={"version": 1}, headers=HEADERS)

    assert (await get_slot(venue))["bookedCount"] == 0


async def test_refusal_is_not_replayed(venue):
    await post_with_key(venue.owner, build_reservation(venue, 11))
    await patch_slot(venue, capacity=11)

    response = await post_with_key(venue.owner, build_reservation(venue, 11))

    assert response.status_code == 201


async def test_repeated_request_is_authenticated_again(venue):
    await post_with_key(venue.owner, build_reservation(venue))
    await venue.owner.post("/auth/sign-out")

    response = await post_with_key(venue.owner, build_reservation(venue))

    assert response.status_code == 401
