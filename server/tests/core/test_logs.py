import json
import logging
import sys

import pytest
from httpx import AsyncClient
from sqlalchemy import text
from websockets import connect

from gatehouse.core.logs import JsonFormatter
from tests.support.factories import create_customer
from tests.support.processes import run_api_processes

ADD_FAILING_CONSTRAINT = "ALTER TABLE customers ADD CONSTRAINT refusal CHECK (name <> 'Secret')"


@pytest.fixture(scope="module")
def logged_api(environment, tmp_path_factory):
    """Yields a production process's URL, and the path of everything that it prints."""
    log_path = tmp_path_factory.mktemp("logs") / "api.log"
    with (
        log_path.open("w") as log_file,
        run_api_processes(
            environment | {"LOG_LEVEL": "INFO"}, count=1, stdout=log_file, stderr=log_file
        ) as urls,
    ):
        yield urls[0], log_path


@pytest.fixture
async def client(logged_api, live_venue):
    headers = live_venue.owner.headers
    async with AsyncClient(base_url=logged_api[0], headers=headers, timeout=60) as client:
        yield client


@pytest.fixture
def read_log(logged_api, client):
    async def read_entries(response=None):
        # A request is logged after its response, so one more makes sure that it has been.
        await client.get("/health")
        entries = [json.loads(line) for line in logged_api[1].read_text().splitlines()]
        if response is None:
            return entries
        request_id = response.headers["X-Request-Id"]
        return [entry for entry in entries if entry.get("request_id") == request_id]

    return read_entries


async def test_request_is_logged_under_the_id_of_its_response(client, live_venue, read_log):
    response = await client.get(f"/slots/{live_venue.slot['id']}")

    [entry] = await read_log(response)

    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/slots/{slot_id}", 200)


async def test_log_holds_nothing_from_urls_headers_or_bodies(client, logged_api, read_log):
    await client.get("/public/bookings/Secret")
    await client.get("/Secret")
    await client.get("/customers?search=Secret")
    await client.get("/me", headers={"Authorization": "Bearer Secret", "X-Request-Id": "Secret"})
    await client.post("/auth/verify", json={"email": "Secret@example.org", "code": "Secret"})
    await create_customer(client, name="Secret Garden")
    async with connect(logged_api[0].replace("http", "ws") + "/live?Secret", proxy=None) as socket:
        await socket.send('{"token": "Secret"}')
        await socket.wait_closed()

    assert "secret" not in json.dumps(await read_log()).lower()


async def test_unexpected_error_is_logged_without_the_row_that_it_quotes(client, server, read_log):
    await server.execute_sql(text(ADD_FAILING_CONSTRAINT))
    try:
        response = await client.post(
            "/customers", json={"name": "Secret"}, headers={"Connection": "close"}
        )
    finally:
        await server.execute_sql(text("ALTER TABLE customers DROP CONSTRAINT refusal"))

    entries = await read_log(response)

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert entries[-1]["exceptions"][-1]["constraint"] == "refusal"
    assert "secret" not in json.dumps(entries).lower()


@pytest.mark.parametrize(
    ("message", "arguments", "has_exception"),
    [
        ("Cannot connect: %s", (ValueError("Secret"),), False),
        ("Task failed: %(exc)s", ({"exc": "ValueError('Secret')"},), True),
        ("Unrecoverable error: %s", ("ValueError('Secret')",), True),
        ("Task exception was never retrieved\nfuture: ValueError('Secret')", (), True),
        (ValueError("Secret"), (), False),
    ],
)
def test_library_message_does_not_quote_its_exception(message, arguments, has_exception):
    try:
        raise ValueError("Secret")
    except ValueError:
        exc_info = sys.exc_info() if has_exception else None
    record = logging.LogRecord("library", logging.ERROR, "", 0, message, arguments, exc_info)

    assert "Secret" not in JsonFormatter().format(record)
