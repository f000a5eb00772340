from tests.support.factories import (
    patch_slot,
)
from tests.support.online_booking import (
    create_booking,
    pay_online,
    post_booking,
)


async def test_fourth_unpaid_booking_of_a_client_is_refused(online, server):
    statuses = [(await post_booking(online, 1)).status_code for _ in range(4)]
    other_client = server.create_client(client_address="192.0.2.7")

    assert statuses == [201, 201, 201, 429]
    assert (await post_booking(online, 1, client=other_client)).status_code == 201


async def test_client_cannot_hold_more_than_thirty_places(online):
    await patch_slot(online, capacity=100)
    await create_booking(online, 20)

    assert (await post_booking(online, 11)).json()["code"] == "too_many_unpaid_bookings"


async def test_paid_bookings_do_not_count_towards_the_cap(online):
    for _ in range(3):
        await pay_online(online, (await create_booking(online, 1))["payment"])

    assert (await post_booking(online, 1)).status_code == 201


async def test_addresses_of_one_ipv6_network_share_the_cap(online, server):
    clients = [server.create_client(client_address=f"2001:db8::{index}") for index in range(4)]

    responses = [await post_booking(online, 1, client=client) for client in clients]

    assert responses[-1].status_code == 429


async def test_refused_requests_count_towards_the_rate_limit(online, booking):
    path = f"/public/bookings/{booking['token']}/gift-card"

    responses = [await online.visitor.post(path, json={"code": "XXXX"}) for _ in range(30)]

    assert [response.status_code for response in responses[-2:]] == [404, 429]
