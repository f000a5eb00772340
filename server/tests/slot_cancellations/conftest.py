import pytest

from tests.support.factories import create_slot


@pytest.fixture(autouse=True)
def assert_integrity_after_each_test(assert_integrity):
    """Also covers the tests that use neither `shop` nor `online`."""


@pytest.fixture
async def next_slot(venue):
    return await create_slot(venue.owner, venue.activity, "2027-07-11T09:00:00+02:00")
