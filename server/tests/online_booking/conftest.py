import pytest

from tests.support.online_booking import create_booking, open_checkout


@pytest.fixture
async def booking(online):
    """A hold of two adults for 50.00, made at 10:00 for 14:00."""
    return await create_booking(online)


@pytest.fixture
async def checkout(online, booking):
    return await open_checkout(online, booking["payment"])
