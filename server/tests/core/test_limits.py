import pytest
from starlette.responses import Response

from gatehouse.online_booking import throttle
from tests.support.factories import generate_email
from tests.support.server import InProcessServer

CHUNK = b" " * 64 * 1024


@pytest.mark.parametrize(
    ("headers", "expected_chunk_count"), [({}, 17), ({"Content-Length": str(10**9)}, 1)]
)
async def test_oversized_body_is_refused_without_being_read(server, headers, expected_chunk_count):
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        for _ in range(1000):
            chunk_count += 1
            yield CHUNK

    response = await server.create_client().post(
        "/auth/code", content=generate_chunks(), headers=headers
    )

    assert (response.status_code, response.json()["code"]) == (413, "invalid_request")
    assert chunk_count == expected_chunk_count


async def test_oversized_upload_with_an_idempotency_key_is_refused(venue):
    response = await venue.owner.post(
        "/files?kind=attachment", files={"file": CHUNK * 200}, headers={"Idempotency-Key": "key"}
    )

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


async def test_rate_limit_says_when_to_retry(server):
    client, body = server.create_client(), {"email": generate_email()}

    responses = [await client.post("/auth/code", json=body) for _ in range(6)]

    assert (responses[-1].status_code, responses[-1].headers["Retry-After"]) == (429, "900")


@pytest.fixture
async def throttled_server(monkeypatch):
    """The client 192.0.2.1 has used its whole allowance."""
    monkeypatch.setattr(throttle, "monotonic", lambda: 100)
    server = InProcessServer(throttle.PublicThrottleMiddleware(Response()))
    client = server.create_client(client_address="192.0.2.1")
    for _ in range(600):
        (await client.get("/public/locations/1")).raise_for_status()
    return server


@pytest.mark.parametrize(
    ("client_address", "path", "elapsed_seconds", "expected_status"),
    [
        ("192.0.2.1", "/book/1", 9, 429),
        ("192.0.2.1", "/book/1", 10, 200),
        ("192.0.2.2", "/book/1", 9, 200),
        ("192.0.2.1", "/slots", 9, 200),
    ],
)
async def test_throttle_applies_to_public_paths_per_client_and_window(
    throttled_server, monkeypatch, client_address, path, elapsed_seconds, expected_status
):
    monkeypatch.setattr(throttle, "monotonic", lambda: 100 + elapsed_seconds)

    response = await throttled_server.create_client(client_address=client_address).get(path)

    assert response.status_code == expected_status
