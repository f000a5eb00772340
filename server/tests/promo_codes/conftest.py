import pytest

from tests.support.online_booking import create_online_venue
from tests.support.sales import create_shop
from tests.support.tills import find_violations


@pytest.fixture
async def shop(venue):
    yield await create_shop(venue)
    assert await find_violations(venue) == []


@pytest.fixture
async def online(venue):
    yield await create_online_venue(venue)
    assert await find_violations(venue) == []
