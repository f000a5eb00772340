import pytest

from tests.support.factories import (
    create_member,
    get_invalid_fields,
    get_json,
    patch_record,
    read_json,
)
from tests.support.tills import create_open_till, create_till


async def patch_till(venue, till, **values):
    return await patch_record(venue, "tills", till, **values)


@pytest.mark.parametrize("address", ["http://printer", "printer:0", "printer:70000", "a b", ""])
async def test_printer_address_must_be_a_host_and_port(venue, address):
    response = await patch_till(venue, await create_till(venue), printerAddress=address)

    assert get_invalid_fields(response) == ["printerAddress"]


async def test_null_removes_the_printer_address(venue):
    till = await create_till(venue, printerAddress="printer.example.org:9100")

    response = await patch_till(venue, till, printerAddress=None)

    assert read_json(response)["printerAddress"] is None


async def test_staff_must_work_at_the_location(venue):
    member = await create_member(venue, "cashier", locationIds=[])

    response = await patch_till(venue, await create_till(venue), memberIds=[member["id"]])

    assert get_invalid_fields(response) == ["memberIds"]


async def test_stale_edit_is_refused(venue):
    till = await create_till(venue)
    await patch_till(venue, till, name="Shop")

    response = await patch_till(venue, till, name="Café")

    assert response.json()["code"] == "version_conflict"


async def test_till_with_an_open_cash_session_cannot_be_archived(venue):
    response = await patch_till(venue, await create_open_till(venue), active=False)

    assert response.json()["code"] == "cash_session_open"


async def test_list_omits_archived_tills(venue):
    await patch_till(venue, await create_till(venue), active=False)

    page = await get_json(venue.owner, "/tills", locationId=venue.location["id"])

    assert page["items"] == []
