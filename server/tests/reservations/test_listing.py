import pytest

from tests.support.factories import (
    cancel_reservation,
    create_customer,
    create_payment,
    create_reservation,
    create_slot,
    get_json,
)


async def get_page(venue, **parameters):
    parameters = {name: value for name, value in parameters.items() if value is not None}
    return await get_json(
        venue.owner, "/reservations", locationId=venue.location["id"], **parameters
    )


async def list_references(venue, **parameters):
    return [item["ref"] for item in (await get_page(venue, **parameters))["items"]]


async def create_reservation_on_day(venue, day):
    slot = await create_slot(venue.owner, venue.activity, f"2027-07-{day:02}T09:00:00+02:00")
    return await create_reservation(venue, slotId=slot["id"])


@pytest.mark.parametrize(
    "search",
    [
        "helene leboeuf",
        "LEBŒUF hélène",
        "le",
        "06 39 98 12 34",
        "+33639981234",
        "12 34",
        "hl@example",
    ],
)
async def test_search_finds_the_customer(venue, search):
    customer = await create_customer(
        venue.owner, name="Hélène Lebœuf", email="hl@example.org", phone="06.39.98.12.34"
    )
    reservation = await create_reservation(venue, customerId=customer["id"])
    await create_reservation(venue)

    assert await list_references(venue, search=search) == [reservation["ref"]]


async def test_search_finds_a_reference_in_any_case(venue):
    reservation = await create_reservation(venue)
    await create_reservation(venue)

    assert await list_references(venue, search=reservation["ref"].lower()) == [reservation["ref"]]


@pytest.mark.parametrize("search", ["%", "___", "\\"])
async def test_search_treats_wildcards_as_text(venue, search):
    await create_reservation(venue)

    assert await list_references(venue, search=search) == []


async def test_pages_list_upcoming_then_past_reservations(venue):
    for day in (7, 8, 9, 10, 11, 12):
        await create_reservation_on_day(venue, day)

    days, cursor = [], None
    for _ in range(3):
        page = await get_page(venue, limit=2, cursor=cursor)
        days += [item["slot"]["businessDate"][-2:] for item in page["items"]]
        cursor = page["nextCursor"]

    assert (days, cursor) == (["10", "11", "12", "09", "08", "07"], None)


async def test_date_filter_keeps_one_day(venue):
    reservation = await create_reservation_on_day(venue, 8)
    await create_reservation_on_day(venue, 9)

    assert await list_references(venue, date="2027-07-08") == [reservation["ref"]]


async def test_status_filter_keeps_one_status(venue):
    await create_reservation(venue)
    reservation = await create_reservation(venue)
    await cancel_reservation(venue, reservation)

    assert await list_references(venue, status="cancelled") == [reservation["ref"]]


async def test_balance_filter_excludes_paid_reservations(venue):
    unpaid_reservation = await create_reservation(venue)
    await create_payment(venue, await create_reservation(venue), 5000)

    assert await list_references(venue, balanceDue=True) == [unpaid_reservation["ref"]]
