import pytest

from tests.support.sales import create_shop


@pytest.fixture
async def shop(venue):
    return await create_shop(venue)
