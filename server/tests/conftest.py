"""Each test process has one database. Tests are isolated by creating their own organization."""

from datetime import UTC, datetime

import pytest
from sqlalchemy import delete

from gatehouse.application import create_app
from gatehouse.core.rate_limits import RateLimitCounter
from gatehouse.core.services import Services
from gatehouse.core.settings import Settings
from gatehouse.jobs.models import Job
from gatehouse_dev.databases import create_temporary_database
from gatehouse_dev.environment import create_environment
from gatehouse_dev.fakes import FakeClock, FakeJobQueue, FakeMailer
from tests.support.factories import create_location, create_venue
from tests.support.integrity import find_violations
from tests.support.online_booking import create_online_venue
from tests.support.processes import run_api_processes
from tests.support.sales import create_shop
from tests.support.server import InProcessServer

# Saturday 10 July 2027, 10:00 in Paris.
NOW = datetime(2027, 7, 10, 8, tzinfo=UTC)


@pytest.fixture(scope="session")
def environment():
    with create_temporary_database() as database_url:
        yield create_environment(database_url, "http://gatehouse.test")


@pytest.fixture(scope="session")
def settings(environment):
    return Settings(**{name.lower(): value for name, value in environment.items()})


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, Services(FakeMailer(), FakeJobQueue(), lambda: NOW))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def clock():
    return FakeClock(NOW)


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
async def server(app, clock, mailer):
    app.state.services = Services(mailer, FakeJobQueue(), clock.get_current_time)
    server = InProcessServer(app)
    await server.execute_sql(delete(Job))
    await server.execute_sql(delete(RateLimitCounter))
    return server


@pytest.fixture
async def venue(server):
    return await create_venue(server)


@pytest.fixture
async def other_venue(server):
    """A venue of another organization."""
    return await create_venue(server)


@pytest.fixture
async def castle(venue):
    """A second location of the venue's organization."""
    return await create_location(venue.owner, name="Castle")


@pytest.fixture
async def assert_integrity(venue):
    """Runs the integrity checks after the test."""
    yield
    assert await find_violations(venue) == []


@pytest.fixture
async def shop(venue, assert_integrity):
    return await create_shop(venue)


@pytest.fixture
async def online(venue, assert_integrity):
    return await create_online_venue(venue)


@pytest.fixture(scope="session")
def api_urls(environment):
    """Two processes of the production entry point, on the tests' database and the real clock."""
    with run_api_processes(environment, count=2) as urls:
        yield urls


@pytest.fixture
async def live_venue(server, clock, api_urls):
    """A venue for `api_urls`, whose slot is in progress on the real clock."""
    clock.now = datetime.now(UTC)
    return await create_venue(server, starts_at=clock.now.isoformat())
