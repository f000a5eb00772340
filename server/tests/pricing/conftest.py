import pytest

from tests.support.sales import create_shop
from tests.support.tills import find_violations


@pytest.fixture
async def shop(venue):
    """Its slot is on Saturday 10 July 2027 at 14:00. The integrity checks hold at the end."""
    shop = await create_shop(venue)
    yield shop
    assert await find_violations(shop) == []
