from tests.support.factories import (
    create_activity,
    create_reservation,
    create_slot,
    create_ticket_type,
    get_json,
    get_reservation,
    post_json,
    scan_ticket,
)
from tests.support.receipts import sell_for_cash


async def check_in_target(venue, target_type, target):
    return await post_json(venue.owner, f"/payment-targets/{target_type}/{target['id']}/check-in")


async def test_admission_counts_the_unused_tickets(venue):
    reservation = await create_reservation(venue, 3)
    await scan_ticket(venue, reservation["tickets"][0]["code"])

    path = f"/payment-targets/reservation/{reservation['id']}/admission"

    assert await get_json(venue.owner, path) == {"admissibleCount": 2, "usedCount": 1}


async def test_check_in_of_a_sale_checks_its_reservation_in(venue, sale):
    await check_in_target(venue, "sale", sale)

    assert (await get_reservation(venue, sale["reservations"][0]))["status"] == "checked_in"


async def test_check_in_of_a_sale_uses_its_open_tickets(venue, till):
    gardens = await create_activity(venue.owner, venue.location, name="Gardens", admission="open")
    entry = await create_ticket_type(venue.owner, gardens)
    sale = await sell_for_cash(venue, till, [{"ticketTypeId": entry["id"], "qty": 1}], 2500)

    await check_in_target(venue, "sale", sale)

    assert (await scan_ticket(venue, sale["tickets"][0]["code"]))["result"] == "already_used"


async def test_check_in_leaves_the_tickets_of_another_day(venue):
    slot = await create_slot(venue.owner, venue.activity, "2027-07-11T14:00:00+02:00")
    reservation = await create_reservation(venue, slotId=slot["id"])

    await check_in_target(venue, "reservation", reservation)

    assert (await get_reservation(venue, reservation))["status"] == "confirmed"
