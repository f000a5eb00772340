import pytest

from tests.support.sales import create_shop
from tests.support.tills import find_violations


@pytest.fixture
async def shop(venue):
    """Whatever a test does, the integrity checks hold at its end."""
    shop = await create_shop(venue)
    yield shop
    assert await find_violations(shop) == []
