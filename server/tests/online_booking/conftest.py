import pytest

from tests.support.online_booking import create_booking, create_online_venue, open_checkout
from tests.support.sales import create_shop


@pytest.fixture
async def online(venue):
    return await create_online_venue(venue)


@pytest.fixture
async def shop(venue):
    return await create_shop(venue)


@pytest.fixture
async def booking(online):
    """A hold of two adults for 50.00, made at 10:00 for 14:00."""
    return await create_booking(online)


@pytest.fixture
async def checkout(online, booking):
    return await open_checkout(online, booking["payment"])
