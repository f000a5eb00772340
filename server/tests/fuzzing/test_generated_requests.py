"""FUZZ_SEEDS=1,2,3 runs other seeds, and FUZZ_ROUND_COUNT more rounds of each."""

import os
from dataclasses import replace
from random import Random

import pytest

from gatehouse.application import create_app
from gatehouse.online_booking.pages import router as pages_router
from gatehouse.online_booking.pay_pages import router as pay_pages_router
from gatehouse_dev.fakes import FakeJobQueue
from tests.fuzzing.fuzzer import Fuzzer, Route
from tests.fuzzing.generation import RequestGenerator
from tests.fuzzing.records import get_organization_id, load_records, populate_venue
from tests.support.factories import create_venue
from tests.support.server import InProcessServer

PAGE_ROUTES = [*pages_router.routes, *pay_pages_router.routes]

SEEDS = [int(seed) for seed in os.environ.get("FUZZ_SEEDS", "1").split(",")]
ROUND_COUNT = int(os.environ.get("FUZZ_ROUND_COUNT", "1"))
MIN_ACCEPTED_SHARE = 0.85


def describe_page(page):
    """The HTML pages are not in the OpenAPI document."""
    parameters = [
        {
            "in": "path",
            "name": name,
            "required": True,
            "schema": {"type": "string"} | ({} if name == "token" else {"format": "uuid"}),
        }
        for name in page.param_convertors
    ]
    return Route("GET", page.path, {"parameters": parameters})


def list_routes(document):
    return [
        Route(method.upper(), path, operation)
        for path, operations in document["paths"].items()
        for method, operation in operations.items()
    ] + [describe_page(page) for page in PAGE_ROUTES if page.param_convertors]


@pytest.fixture
async def connection(app):
    """Its transaction is rolled back."""
    async with app.state.engine.connect() as connection:
        yield connection


@pytest.mark.parametrize("seed", SEEDS)
async def test_generated_requests_never_get_a_5xx(venue, server, settings, connection, seed):
    foreign_venue = await create_venue(server)
    await populate_venue(foreign_venue)
    foreign_records = await load_records(connection, await get_organization_id(foreign_venue))
    tokens = await populate_venue(venue)
    organization_id = await get_organization_id(venue)
    app = create_app(settings, replace(server.app.state.services, job_queue=FakeJobQueue()))
    app.state.engine = connection
    routes = list_routes(app.openapi())
    records = await load_records(connection, organization_id, foreign_records)
    generator = RequestGenerator(app.openapi(), records, tokens, Random(seed))
    token = venue.owner.headers["Authorization"].removeprefix("Bearer ")
    fuzzer = Fuzzer(InProcessServer(app), server, generator, token)

    for _ in range(ROUND_COUNT):
        for route in routes:
            await fuzzer.fuzz_route(route)
        await fuzzer.keep_writes()
        generator.records = await load_records(connection, organization_id, foreign_records)
    # Read the extreme values that the last round stored.
    for route in routes:
        if route.method == "GET":
            await fuzzer.find_baseline(route)

    print(f"request_count={fuzzer.request_count} route_count={len(routes)}")
    refused_routes = [route for route in routes if route not in fuzzer.accepted_routes]
    print(
        "Never accepted:", *(f"{route.method} {route.path}" for route in refused_routes), sep="\n"
    )
    if fuzzer.failures:
        reports = [f"{route} {report}" for (route, _), report in fuzzer.failures.items()]
        pytest.fail("\n".join(reports), pytrace=False)
    assert len(fuzzer.accepted_routes) >= MIN_ACCEPTED_SHARE * len(routes)
