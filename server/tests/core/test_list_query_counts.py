"""No list runs more statements because it has more rows."""

from datetime import datetime, timedelta

from sqlalchemy import event

from tests.support.documents import create_draft, issue_document, pay_invoice
from tests.support.factories import (
    create_activity,
    create_customer,
    create_location,
    create_member,
    create_payment,
    create_reservation,
    create_slot,
    create_ticket_type,
    patch_reservation,
    post_json,
    read_json,
)
from tests.support.inventory import create_product
from tests.support.online_booking import put_settings
from tests.support.opening_hours import create_rule
from tests.support.reports import TODAY, request_deletion
from tests.support.sales import (
    build_product_line,
    build_tender,
    build_ticket_line,
    create_sale,
    create_shop,
)
from tests.support.tills import close_cash_session, create_open_till

FIRST_START = datetime.fromisoformat("2027-07-10T15:00:00+02:00")


def build_list_urls(shop):
    location_id, activity_id = shop.location["id"], shop.activity["id"]
    location = f"locationId={location_id}"
    public_activity = f"/public/locations/{location_id}/activities/{activity_id}"
    unfiltered_lists = ["locations", "members", "customers", "suppliers", "audit-entries"]
    location_lists = [
        *["activities", "closures", "reservations", "sales", "documents", "overpayments"],
        *["products", "stock-movements", "till-catalog", "tills", "cash-sessions"],
    ]
    return [
        *[f"/{name}" for name in unfiltered_lists],
        *[f"/{name}?{location}" for name in location_lists],
        f"/slots?{location}&date={TODAY}",
        f"/journal?{location}&date={TODAY}",
        f"/days?{location}&startDate={TODAY}&dayCount=14",
        f"/schedule?{location}&startDate={TODAY}",
        f"/schedule/activities?{location}&startDate={TODAY}",
        f"/locations/{location_id}/staff",
        f"/opening-rules?activityId={activity_id}",
        f"/customers/{shop.customer['id']}/history",
        "/data-requests?kind=deletion",
        f"/dashboard?from={TODAY}&to={TODAY}",
        f"/public/locations/{location_id}",
        f"{public_activity}/days?month={TODAY}",
        f"{public_activity}/slots?date={TODAY}",
    ]


async def add_row_to_each_list(shop, index):
    owner, location = shop.owner, {"locationId": shop.location["id"]}
    starts_at = FIRST_START + timedelta(hours=index)
    await create_location(owner, name=f"Annex {index}")
    await create_ticket_type(owner, await create_activity(owner, shop.location))
    await create_rule(shop, startTimes=[f"1{index}:00"])
    closed_date = f"2027-08-0{index + 1}"
    await post_json(owner, "/closures", **location, startDate=closed_date, endDate=closed_date)
    hours = {
        "startsAt": starts_at.isoformat(),
        "endsAt": (starts_at + timedelta(hours=1)).isoformat(),
    }
    member = await create_member(shop, "staff")
    await post_json(owner, "/shifts", **location, **hours, memberId=member["id"])
    await request_deletion(owner, customerId=(await create_customer(owner))["id"])

    slot = await create_slot(owner, shop.activity, starts_at.isoformat())
    overpaid = await create_reservation(shop, slotId=slot["id"])
    await create_payment(shop, overpaid, 5000)
    read_json(await patch_reservation(shop, overpaid, lines=[build_ticket_line(shop.adult)]))
    quoted = await create_reservation(shop, slotId=slot["id"])
    await create_draft(shop, "quote", reservationIds=[quoted["id"]])
    await pay_invoice(shop, await issue_document(shop), 1000)

    supplier = await post_json(owner, "/suppliers", name=f"Supplier {index}")
    product = await create_product(shop, supplierId=supplier["id"])
    lines = [build_product_line(product), build_ticket_line(shop.adult, slotId=slot["id"])]
    await create_sale(shop, lines, build_tender("cash", 3700), customerId=shop.customer["id"])
    await close_cash_session(shop, await create_open_till(shop, name=f"Kiosk {index}"))


async def count_statements(shop):
    """Return the number of statements that each list runs."""
    engine = shop.server.app.state.engine.sync_engine
    statements, counts_by_url = [], {}

    def record_statement(_connection, _cursor, statement, *_arguments):
        # Live updates of earlier writes are sent in the background.
        if "pg_notify" not in statement:
            statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        for url in build_list_urls(shop):
            statements.clear()
            read_json(await shop.owner.get(url))
            counts_by_url[url] = len(statements)
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return counts_by_url


async def test_statement_count_of_each_list_is_independent_of_its_row_count(venue):
    shop = await create_shop(venue)
    read_json(await put_settings(shop, enabled=True))
    await add_row_to_each_list(shop, 0)
    expected_counts = await count_statements(shop)

    for index in (1, 2):
        await add_row_to_each_list(shop, index)

    assert await count_statements(shop) == expected_counts
