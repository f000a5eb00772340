import asyncio
import json
from contextlib import asynccontextmanager

import pytest
from sqlalchemy import text
from websockets import ConnectionClosed, connect

from tests.support.factories import (
    create_customer,
    create_location,
    create_member_client,
    create_reservation,
)

TIMEOUT_SECONDS = 30


async def receive_until(websocket, predicate):
    """Return the messages received, up to the first that satisfies `predicate`."""
    messages = []
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not messages or not predicate(messages[-1]):
            messages.append(json.loads(await websocket.recv()))
    return messages


async def receive_changed_ids(websocket, last_id):
    messages = await receive_until(websocket, lambda message: last_id in json.dumps(message))
    return {change["id"] for message in messages for change in message["changes"]}


@asynccontextmanager
async def open_socket(api_url, client):
    url = api_url.replace("http", "ws") + "/live"
    async with connect(url, open_timeout=TIMEOUT_SECONDS, proxy=None) as websocket:
        token = client.headers["Authorization"].removeprefix("Bearer ")
        await websocket.send(json.dumps({"token": token}))
        await websocket.recv()
        yield websocket


async def test_booking_reaches_a_socket_of_another_process(live_venue, api_urls):
    async with open_socket(api_urls[0], live_venue.owner) as websocket:
        reservation = await create_reservation(live_venue)

        assert live_venue.slot["id"] in await receive_changed_ids(websocket, reservation["id"])


async def test_socket_receives_nothing_from_another_location(live_venue, api_urls):
    castle = await create_location(live_venue.owner, name="Castle")
    cashier = await create_member_client(live_venue, "cashier", locationIds=[castle["id"]])
    async with open_socket(api_urls[0], cashier) as websocket:
        reservation = await create_reservation(live_venue)
        customer = await create_customer(live_venue.owner)

        assert reservation["id"] not in await receive_changed_ids(websocket, customer["id"])


async def test_invalid_token_closes_the_socket(server, api_urls):
    with pytest.raises(ConnectionClosed, match="4401"):
        async with open_socket(api_urls[0], server.create_client("invalid")):
            pass


async def test_sign_out_closes_the_open_socket(live_venue, api_urls):
    async with open_socket(api_urls[0], live_venue.owner) as websocket:
        await live_venue.owner.post("/auth/sign-out")

        with pytest.raises(ConnectionClosed, match="4401"):
            await receive_until(websocket, lambda _: False)


async def test_lost_listen_connection_makes_clients_refetch(live_venue, server, api_urls):
    async with open_socket(api_urls[0], live_venue.owner) as websocket:
        await server.execute_sql(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND application_name = 'gatehouse_listener'"
            )
        )

        messages = await receive_until(websocket, lambda message: message["type"] == "refetch")

    assert messages[-1] == {"type": "refetch", "changes": []}
