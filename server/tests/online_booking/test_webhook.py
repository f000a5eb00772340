from datetime import UTC, datetime, timedelta

import pytest
from httpx import URL
from sqlalchemy import event
from sqlalchemy.orm import Session
from standardwebhooks import Webhook

from tests.support.factories import create_venue
from tests.support.integrity import find_violations
from tests.support.online_booking import (
    build_webhook,
    create_online_venue,
    get_booking,
    list_link_refunds,
    pay_online,
    put_provider,
    send_webhook,
)


async def test_confirmation_issues_the_tickets(online, booking, checkout):
    await send_webhook(online, checkout)

    paid = await get_booking(online, booking)
    assert (paid["status"], paid["paidCents"], len(paid["tickets"])) == ("confirmed", 5000, 2)
    assert await find_violations(online) == []


@pytest.mark.parametrize(
    ("values", "expected_status"),
    [
        ({"secret": "whsec_Zm9yZ2Vk"}, 401),
        ({"amountCents": 4999}, 409),
        ({"amountCents": 5001}, 409),
        ({"currency": "USD"}, 422),
    ],
)
async def test_forged_or_mismatched_webhook_changes_nothing(
    online, booking, checkout, values, expected_status
):
    response = await send_webhook(online, checkout, **values)

    assert response.status_code == expected_status
    assert await get_booking(online, booking) == booking


async def test_replayed_confirmation_pays_once(online, booking, checkout):
    request = build_webhook(online, checkout)

    responses = [await online.visitor.post(**request) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert (await get_booking(online, booking))["paidCents"] == 5000


async def test_webhook_signed_ten_minutes_ago_is_refused(online, checkout):
    request = build_webhook(online, checkout)
    headers, signed_at = request["headers"], datetime.now(UTC) - timedelta(minutes=10)
    headers["webhook-timestamp"] = str(int(signed_at.timestamp()))
    headers["webhook-signature"] = Webhook(online.provider["secret"]).sign(
        headers["webhook-id"], signed_at, request["content"]
    )

    assert (await online.visitor.post(**request)).status_code == 401


async def test_signed_checkout_request_is_not_accepted_as_a_webhook(online, booking):
    redirect = await online.visitor.get(booking["payment"]["checkoutUrl"])
    headers = dict(URL(redirect.headers["location"]).params)
    body = headers.pop("payload")

    response = await online.visitor.post(
        online.provider["webhookUrl"], content=body, headers=headers
    )

    assert response.status_code == 422


async def test_provider_of_another_organization_cannot_pay_a_link(server, checkout):
    other = await create_online_venue(await create_venue(server))

    response = await send_webhook(other, checkout | {"webhookUrl": other.provider["webhookUrl"]})

    assert response.status_code == 404


async def test_buyer_pays_again_on_the_same_hold_after_a_failure(online, booking, checkout, clock):
    clock.advance_time(minutes=5)
    await send_webhook(online, checkout, "payment.failed")
    failed = await get_booking(online, booking)

    await pay_online(online, failed["payment"])

    assert (failed["status"], failed["payment"]["hasFailed"]) == ("held", True)
    assert (await get_booking(online, booking))["status"] == "confirmed"


async def test_success_overturns_a_failure_of_the_same_transaction(online, booking, checkout):
    await send_webhook(online, checkout, "payment.failed", externalRef="same")

    await send_webhook(online, checkout, externalRef="same")

    assert (await get_booking(online, booking))["status"] == "confirmed"


async def test_confirmation_is_applied_when_redelivered_after_a_failed_commit(
    online, booking, checkout
):
    def fail_commit(_db_session):
        raise ConnectionError("the commit was interrupted")

    request = build_webhook(online, checkout)
    event.listen(Session, "before_commit", fail_commit, once=True)
    with pytest.raises(ConnectionError):
        await online.visitor.post(**request)

    await online.visitor.post(**request)

    assert (await get_booking(online, booking))["paidCents"] == 5000


async def test_second_transaction_on_a_paid_link_is_listed_for_refund(online, booking, checkout):
    await send_webhook(online, checkout)

    await send_webhook(online, checkout, externalRef="second")

    assert [refund["externalRef"] for refund in await list_link_refunds(online)] == ["second"]
    assert len((await get_booking(online, booking))["tickets"]) == 2


async def test_money_is_recorded_after_the_provider_was_disabled(online, booking, checkout):
    await put_provider(online, enabled=False)

    await send_webhook(online, checkout)

    assert (await get_booking(online, booking))["paidCents"] == 5000
