import asyncio

from httpx import AsyncClient, Limits

from tests.support.factories import build_reservation, create_reservation, patch_slot

CONNECTION_COUNT = 256


async def test_256_connections_share_one_process_s_pool_of_4(live_venue, api_urls):
    await patch_slot(live_venue, capacity=1000)
    reservation = await create_reservation(live_venue)
    scan = {"code": reservation["tickets"][0]["code"], "locationId": live_venue.location["id"]}
    requests = [
        ("POST", "/reservations", build_reservation(live_venue)),
        ("POST", "/tickets/scan", scan),
        ("GET", f"/slots/{live_venue.slot['id']}", None),
        ("GET", "/me", None),
    ] * (CONNECTION_COUNT // 4)

    async with AsyncClient(
        base_url=api_urls[0],
        headers=live_venue.owner.headers,
        limits=Limits(max_connections=CONNECTION_COUNT),
        timeout=120,
    ) as client:
        responses = await asyncio.gather(
            *(
                client.request(method, path, json=body, headers={"Idempotency-Key": str(index)})
                for index, (method, path, body) in enumerate(requests)
            )
        )

    assert [response.status_code for response in responses] == [201, 200, 200, 200] * 64
