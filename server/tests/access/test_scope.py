import pytest

from tests.support.factories import (
    build_lines,
    build_payment,
    build_reservation,
    create_location,
    create_member_client,
    create_payment,
    create_reservation,
    get_json,
    post_reservation,
    scan_ticket,
)


async def test_reservation_of_another_organization_is_not_found(venue, other_venue):
    reservation = await create_reservation(other_venue)

    response = await venue.owner.get(f"/reservations/{reservation['id']}")

    assert response.status_code == 404


@pytest.mark.parametrize("field", ["slotId", "customerId", "lines"])
async def test_id_of_another_organization_in_a_body_is_not_found(venue, other_venue, field):
    foreign_values = build_reservation(other_venue) | {"lines": build_lines(other_venue, 1)}

    response = await post_reservation(venue, **{field: foreign_values[field]})

    assert response.status_code == 404


async def test_payment_for_another_organization_is_not_found(venue, other_venue):
    reservation = await create_reservation(other_venue)

    response = await venue.owner.post("/payments", json=build_payment(reservation, 100))

    assert response.status_code == 404


async def test_ticket_of_another_organization_is_unknown(venue, other_venue):
    reservation = await create_reservation(other_venue)

    scan = await scan_ticket(venue, reservation["tickets"][0]["code"])

    assert scan["result"] == "unknown"


async def test_customer_list_excludes_other_organizations(venue, other_venue):
    page = await get_json(venue.owner, "/customers")

    assert [customer["id"] for customer in page["items"]] == [venue.customer["id"]]


async def test_member_cannot_read_a_slot_of_another_location(venue, castle):
    cashier = await create_member_client(venue, "cashier", locationIds=[castle["id"]])

    response = await cashier.get(f"/slots/{venue.slot['id']}")

    assert response.json()["code"] == "location_denied"


async def test_location_list_holds_only_the_locations_of_the_member(venue):
    await create_location(venue.owner, name="Castle")
    cashier = await create_member_client(venue, "cashier")

    page = await get_json(cashier, "/locations")

    assert [location["name"] for location in page["items"]] == ["Parc des Cimes"]


async def test_staff_receive_no_amounts(venue):
    reservation = await create_reservation(venue)
    await create_payment(venue, reservation, 1234)
    staff = await create_member_client(venue, "staff")

    detail = await get_json(staff, f"/reservations/{reservation['id']}")

    assert (detail["totalCents"], detail["lines"][0]["unitCents"]) == (None, None)
    assert (detail["payments"], detail["history"][0]["details"]) == ([], {"method": "cash"})
