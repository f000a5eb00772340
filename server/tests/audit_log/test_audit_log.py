from tests.support.factories import (
    authenticate_member,
    create_activity,
    create_location,
    create_member,
    create_member_client,
    create_payment,
    create_reservation,
    create_venue,
    get_json,
    patch_slot,
)
from tests.support.sales import build_product_line, build_tender, create_sale
from tests.support.team import create_delegate_client, get_role, put_role_permissions


async def list_entries(client, **parameters):
    return (await get_json(client, "/audit-entries", **parameters))["items"]


async def test_latest_entry_names_its_member_subject_and_location(venue):
    await patch_slot(venue, status="closed")

    entry, *_ = await list_entries(venue.owner)

    assert (entry["action"], entry["memberName"], entry["locationName"], entry["subject"]) == (
        "slot.closed",
        "Claire",
        "Parc des Cimes",
        {"name": "Treetop", "startsAt": "2027-07-10T12:00:00Z"},
    )


async def test_permission_change_lists_what_was_granted_and_revoked(venue):
    role = await get_role(venue, "staff")
    await put_role_permissions(venue.owner, role, ["slot.close"], ["ticket.scan"])

    [entry] = await list_entries(venue.owner, subjectType="role")

    assert entry["details"] == {
        "role": "staff",
        "grantedPermissions": ["slot.close"],
        "revokedPermissions": ["ticket.scan"],
    }


async def test_filter_by_member(venue, server):
    member = await create_member(venue, "manager")
    await create_activity(await authenticate_member(server, member), venue.location, name="Canoe")

    entries = await list_entries(venue.owner, memberId=member["id"])

    assert [entry["subject"]["name"] for entry in entries] == ["Canoe"]


async def test_filter_by_period_excludes_its_end(venue, clock):
    clock.advance_time(hours=1)
    await patch_slot(venue, status="closed")
    clock.advance_time(hours=1)
    await create_activity(venue.owner, venue.location)

    entries = await list_entries(
        venue.owner, startsAt="2027-07-10T09:00:00Z", endsAt="2027-07-10T10:00:00Z"
    )

    assert [entry["action"] for entry in entries] == ["slot.closed"]


async def test_pages_cover_entries_with_the_same_time_once(venue):
    first_page = await get_json(venue.owner, "/audit-entries", limit=2)

    remainder = await list_entries(venue.owner, cursor=first_page["nextCursor"])

    assert first_page["items"] + remainder == await list_entries(venue.owner)


async def test_manager_sees_no_entries_of_other_locations_or_organizations(venue, server):
    await create_venue(server)
    await create_activity(venue.owner, await create_location(venue.owner), name="Gardens")
    manager = await create_member_client(venue, "manager")

    entries = await list_entries(manager, subjectType="activity")

    assert [entry["subjectId"] for entry in entries] == [venue.activity["id"]]


async def test_amounts_are_omitted_without_the_permission(venue):
    await create_payment(venue, await create_reservation(venue), 1234)
    auditor = await create_delegate_client(venue, "staff", "audit.view")

    entry, *_ = await list_entries(auditor, subjectType="reservation")

    assert (entry["action"], "amountCents" in entry["details"]) == (
        "reservation.payment_taken",
        False,
    )


async def test_unknown_subject_type_is_refused(venue):
    response = await venue.owner.get("/audit-entries", params={"subjectType": "boat"})

    assert response.status_code == 422


async def test_sale_is_named_by_its_receipt_number(venue, shop):
    discount = {"percent": "50", "reason": "Chipped"}
    lines = [build_product_line(shop.mug)]
    await create_sale(shop, lines, build_tender("cash", 600), discount=discount)

    [entry] = await list_entries(venue.owner, subjectType="sale")

    assert (entry["action"], entry["subject"]["name"]) == ("sale.discounted", "1")
