import pytest

from tests.support.factories import create_slot
from tests.support.online_booking import create_online_venue
from tests.support.sales import create_shop
from tests.support.tills import find_violations


@pytest.fixture(autouse=True)
async def check_integrity(venue):
    yield
    assert await find_violations(venue) == []


@pytest.fixture
async def shop(venue):
    return await create_shop(venue)


@pytest.fixture
async def online(venue):
    return await create_online_venue(venue)


@pytest.fixture
async def next_slot(venue):
    return await create_slot(venue.owner, venue.activity, "2027-07-11T09:00:00+02:00")
