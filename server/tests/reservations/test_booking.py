import pytest

from gatehouse.reservations import booking
from tests.support.factories import create_reservation, get_reservation


@pytest.mark.parametrize("awaits_quote", [False, True])
async def test_creation_response_equals_the_stored_reservation(venue, awaits_quote):
    reservation = await create_reservation(venue, 2, 1, note="Birthday", awaitsQuote=awaits_quote)

    assert reservation == await get_reservation(venue, reservation)


async def test_used_reference_is_drawn_again(venue, monkeypatch):
    references = iter(["BCDEFG", "BCDEFG", "HJKNPR"])
    monkeypatch.setattr(booking, "generate_code", lambda _length: next(references))
    await create_reservation(venue)

    assert (await create_reservation(venue))["ref"] == "HJKNPR"


@pytest.mark.parametrize(("adult_count", "is_group"), [(9, False), (10, True)])
async def test_ten_participants_make_a_group(venue, adult_count, is_group):
    assert (await create_reservation(venue, adult_count))["isGroup"] is is_group
