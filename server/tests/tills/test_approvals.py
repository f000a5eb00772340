from datetime import timedelta

import pytest
from sqlalchemy import select

from gatehouse.audit.models import AuditAction, AuditEntry
from tests.support.factories import (
    build_reservation,
    create_member_client,
    get_json,
    read_json,
)
from tests.support.processes import post_concurrently
from tests.support.tills import PIN, create_approval

OVERRIDE = "reservation.override_capacity"


async def request_approval(shared, venue, **values):
    body = {
        "memberId": shared.manager["id"],
        "pin": PIN,
        "permission": OVERRIDE,
        "locationId": venue.location["id"],
    }
    return await shared.device.post("/approvals", json=body | values)


async def overbook_slot(client, venue, headers, **values):
    body = build_reservation(venue, 11, overrideCapacity=True, **values)
    return await client.post("/reservations", json=body, headers=headers)


@pytest.fixture
async def headers(shared, venue):
    return {"Approval-Id": read_json(await request_approval(shared, venue))["id"]}


async def test_approval_permits_one_request(shared, venue, headers):
    responses = [await overbook_slot(shared.device, venue, headers) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 403]


async def test_audit_entry_names_the_cashier_and_the_approver(shared, venue, server, headers):
    reservation = read_json(await overbook_slot(shared.device, venue, headers))

    result = await server.execute_sql(
        select(AuditEntry.member_id, AuditEntry.details).where(
            AuditEntry.subject_id == reservation["id"],
            AuditEntry.action == AuditAction.RESERVATION_CAPACITY_OVERRIDDEN,
        )
    )

    member_id, details = result.one()
    assert (str(member_id), details["approvedBy"]) == (shared.cashier["id"], [shared.manager["id"]])


async def test_repeat_of_an_approved_request_returns_its_response(shared, venue, headers):
    headers["Idempotency-Key"] = "override"

    first, second = [await overbook_slot(shared.device, venue, headers) for _ in range(2)]

    assert (second.status_code, second.json()) == (201, first.json())


async def test_refused_request_does_not_spend_the_approval(shared, venue, headers):
    await overbook_slot(shared.device, venue, headers, customerId=venue.slot["id"])

    assert (await overbook_slot(shared.device, venue, headers)).status_code == 201


async def test_approval_expires(shared, venue, clock, headers):
    clock.now += timedelta(minutes=15)

    response = await overbook_slot(shared.device, venue, headers)

    assert response.json()["code"] == "approval_invalid"


async def test_approval_is_invalid_on_another_device(venue, headers):
    response = await overbook_slot(await create_member_client(venue, "cashier"), venue, headers)

    assert response.json()["code"] == "approval_invalid"


async def test_approval_of_a_refund_permits_no_override(shared, venue):
    headers = await create_approval(venue, shared.device, "payment.refund")

    response = await overbook_slot(shared.device, venue, headers)

    assert response.json()["code"] == "permission_denied"


async def test_malformed_approval_header_is_refused(shared, venue):
    response = await overbook_slot(shared.device, venue, {"Approval-Id": "yes,"})

    assert response.json()["code"] == "approval_invalid"


async def test_only_overrides_discounts_and_refunds_can_be_approved(shared, venue):
    response = await request_approval(shared, venue, permission="slot.close")

    assert [error["field"] for error in response.json()["errors"]] == ["permission"]


async def test_member_without_the_permission_cannot_approve(shared, venue):
    response = await request_approval(shared, venue, memberId=shared.cashier["id"])

    assert response.json()["code"] == "approver_denied"


async def test_wrong_approval_pins_lock_out_the_till(shared, venue):
    await shared.unlock(shared.cashier)
    for _ in range(5):
        await request_approval(shared, venue, pin="0000")

    assert (await shared.unlock(shared.cashier)).status_code == 429


async def test_approvers_are_the_members_with_the_permission_and_a_pin(shared, venue):
    page = await get_json(
        shared.device, "/approvers", locationId=venue.location["id"], permission=OVERRIDE
    )

    assert [member["id"] for member in page["items"]] == [shared.manager["id"]]


async def test_simultaneous_requests_spend_an_approval_once(live_venue, api_urls):
    cashier = await create_member_client(live_venue, "cashier")
    headers = await create_approval(live_venue, cashier, OVERRIDE)

    bodies = [build_reservation(live_venue, 11, overrideCapacity=True)] * 6
    responses = await post_concurrently(api_urls, cashier, "/reservations", bodies, headers)

    assert sorted(response.status_code for response in responses) == [201] + [403] * 5
