import pytest
from sqlalchemy import select

from gatehouse.audit.models import AuditAction, AuditEntry
from tests.support.factories import (
    build_reservation,
    create_member_client,
    get_invalid_fields,
    get_json,
    read_json,
)
from tests.support.processes import post_concurrently
from tests.support.tills import PIN, create_approval

OVERRIDE = "reservation.override_capacity"


async def request_approval(workstation, venue, **values):
    body = {
        "memberId": workstation.manager["id"],
        "pin": PIN,
        "permission": OVERRIDE,
        "locationId": venue.location["id"],
    }
    return await workstation.device.post("/approvals", json=body | values)


async def overbook_slot(client, venue, headers, **values):
    body = build_reservation(venue, 11, overrideCapacity=True, **values)
    return await client.post("/reservations", json=body, headers=headers)


@pytest.fixture
async def headers(workstation, venue):
    return {"Approval-Id": read_json(await request_approval(workstation, venue))["id"]}


async def test_approval_permits_one_request(workstation, venue, headers):
    responses = [await overbook_slot(workstation.device, venue, headers) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 403]


async def test_audit_entry_names_the_cashier_and_the_approver(workstation, venue, server, headers):
    reservation = read_json(await overbook_slot(workstation.device, venue, headers))

    result = await server.execute_sql(
        select(AuditEntry.member_id, AuditEntry.details).where(
            AuditEntry.subject_id == reservation["id"],
            AuditEntry.action == AuditAction.RESERVATION_CAPACITY_OVERRIDDEN,
        )
    )

    member_id, details = result.one()
    assert (str(member_id), details["approvedBy"]) == (
        workstation.cashier["id"],
        [workstation.manager["id"]],
    )


async def test_repeat_of_an_approved_request_returns_its_response(workstation, venue, headers):
    headers["Idempotency-Key"] = "override"

    first, second = [await overbook_slot(workstation.device, venue, headers) for _ in range(2)]

    assert (second.status_code, second.json()) == (201, first.json())


async def test_refused_request_does_not_spend_the_approval(workstation, venue, headers):
    await overbook_slot(workstation.device, venue, headers, customerId=venue.slot["id"])

    assert (await overbook_slot(workstation.device, venue, headers)).status_code == 201


async def test_approval_expires(workstation, venue, clock, headers):
    clock.advance_time(minutes=15)

    response = await overbook_slot(workstation.device, venue, headers)

    assert response.json()["code"] == "approval_invalid"


async def test_approval_is_invalid_on_another_device(venue, headers):
    response = await overbook_slot(await create_member_client(venue, "cashier"), venue, headers)

    assert response.json()["code"] == "approval_invalid"


async def test_approval_of_a_refund_permits_no_override(workstation, venue):
    headers = await create_approval(venue, workstation.device, "payment.refund")

    response = await overbook_slot(workstation.device, venue, headers)

    assert response.json()["code"] == "permission_denied"


async def test_malformed_approval_header_is_refused(workstation, venue):
    response = await overbook_slot(workstation.device, venue, {"Approval-Id": "yes,"})

    assert response.json()["code"] == "approval_invalid"


async def test_only_overrides_discounts_and_refunds_can_be_approved(workstation, venue):
    response = await request_approval(workstation, venue, permission="slot.close")

    assert get_invalid_fields(response) == ["permission"]


async def test_member_without_the_permission_cannot_approve(workstation, venue):
    response = await request_approval(workstation, venue, memberId=workstation.cashier["id"])

    assert response.json()["code"] == "approver_denied"


async def test_wrong_approval_pins_lock_out_the_till(workstation, venue):
    await workstation.unlock(workstation.cashier)
    for _ in range(5):
        await request_approval(workstation, venue, pin="0000")

    assert (await workstation.unlock(workstation.cashier)).status_code == 429


async def test_approvers_are_the_members_with_the_permission_and_a_pin(workstation, venue):
    page = await get_json(
        workstation.device, "/approvers", locationId=venue.location["id"], permission=OVERRIDE
    )

    assert [member["id"] for member in page["items"]] == [workstation.manager["id"]]


async def test_simultaneous_requests_spend_an_approval_once(live_venue, api_urls):
    cashier = await create_member_client(live_venue, "cashier")
    headers = await create_approval(live_venue, cashier, OVERRIDE)

    bodies = [build_reservation(live_venue, 11, overrideCapacity=True)] * 6
    responses = await post_concurrently(api_urls, cashier, "/reservations", bodies, headers)

    assert sorted(response.status_code for response in responses) == [201] + [403] * 5
