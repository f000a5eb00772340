"""The stored records that generated requests refer to."""

from collections import defaultdict
from dataclasses import dataclass, field

from pydantic.alias_generators import to_snake
from pydantic_core import to_jsonable_python
from sqlalchemy import LargeBinary, select

from gatehouse.core.database import Base
from tests.fuzzing.uploads import PDF_CONTENT, build_png
from tests.support import (
    documents,
    factories,
    online_booking,
    promo_codes,
    reports,
    resources,
    sales,
    tills,
)
from tests.support.factories import get_json, post_json
from tests.support.opening_hours import create_closure, create_rule

# Fields whose name does not say which table they refer to.
TABLE_STEMS = {"item": "product", "use": "resource_use", "invoice": "document"}


@dataclass
class Records:
    """An organization's rows as JSON, by table, oldest first."""

    rows_by_table: dict
    foreign_records: "Records | None" = None
    values_by_column: dict = field(default_factory=lambda: defaultdict(list))

    def __post_init__(self):
        for rows in self.rows_by_table.values():
            for row in rows:
                for column, value in row.items():
                    self.values_by_column[column].append(value)

    def list_ids(self, field_name):
        """`ruleId` gives the ids of `opening_rules`, and `logoFileId` those of `files`."""
        stem = to_snake(field_name).removesuffix("s").removesuffix("_id")
        stem = TABLE_STEMS.get(stem, stem)
        plural = stem.removesuffix("y") + ("ies" if stem.endswith("y") else "s")
        tables = [table for table in self.rows_by_table if table == plural] or [
            table
            for table in self.rows_by_table
            if table.endswith(plural) or plural.endswith(table)
        ]
        return [row["id"] for table in tables for row in self.rows_by_table[table]]

    def list_texts(self, field_name):
        values = self.values_by_column[to_snake(field_name)]
        return [value for value in values if isinstance(value, str) and value]


async def load_records(connection, organization_id, foreign_records=None):
    rows_by_table = {"organizations": [{"id": organization_id}]}
    for name, table in sorted(Base.metadata.tables.items()):
        if {"id", "organization_id"} <= set(table.c.keys()):
            columns = [column for column in table.c if not isinstance(column.type, LargeBinary)]
            result = await connection.execute(
                select(*columns).where(table.c.organization_id == organization_id).order_by("id")
            )
            rows_by_table[name] = to_jsonable_python([row._asdict() for row in result])
    return Records(rows_by_table, foreign_records)


async def add_front_desk_records(shop):
    paid = await factories.create_reservation(shop)
    await factories.create_payment(shop, paid, 2000, tillId=shop.till["id"])
    await factories.scan_ticket(shop, paid["tickets"][0]["code"])
    await factories.create_reservation(shop, 1)
    await factories.create_slot(shop.owner, shop.activity, "2027-07-11T14:00:00+02:00")
    await sales.create_sale(
        shop, [sales.build_product_line(shop.mug)], sales.build_tender("card", 500)
    )
    await sales.create_sale(shop, [sales.build_ticket_line(shop.adult)])
    await sales.sell_gift_card(shop, 3000)
    manager = await tills.create_pin_member(shop, "manager")
    await tills.create_till(shop, name="Shop", memberIds=[manager["id"]])
    await tills.create_open_till(shop, name="Kiosk")
    await factories.create_location(shop.owner, name="Castle")
    await reports.request_export(shop.owner)
    customer = await factories.create_customer(shop.owner, name="Noé", email="noe@example.org")
    await reports.request_deletion(shop.owner, customerId=customer["id"])
    shift = {"startsAt": "2027-07-10T08:00:00Z", "endsAt": "2027-07-10T12:00:00Z"}
    await post_json(
        shop.owner, "/shifts", locationId=shop.location["id"], memberId=manager["id"], **shift
    )
    await post_json(shop.owner, "/suppliers", name="Poterie du Lot")
    await resources.create_resource(shop, "Canoe")
    await promo_codes.create_promo_code(shop)
    await resources.create_use(shop, await resources.create_resource(shop, quantity=2000), "person")
    await shop.owner.post("/files?kind=image", files={"file": build_png()})
    await create_rule(shop)
    await create_closure(shop)


async def add_documents(shop):
    invoice = await documents.issue_document(shop)
    await documents.pay_invoice(shop, invoice, 1000)
    await documents.issue_document(shop, "quote")
    await documents.create_draft(shop)
    upload = await shop.owner.post("/files?kind=attachment", files={"file": PDF_CONTENT})
    await post_json(
        shop.owner, f"/documents/{invoice['id']}/attachments", fileId=upload.json()["id"]
    )
    await shop.owner.post("/files?kind=attachment", files={"file": PDF_CONTENT})


async def add_online_records(venue):
    """Return the tokens of a paid booking, a hold, a gift card order and a payment link."""
    venue = await online_booking.create_online_venue(venue)
    paid = await online_booking.create_booking(venue, 1)
    await online_booking.pay_online(venue, paid["payment"])
    held = await online_booking.create_booking(venue, 1)
    await online_booking.put_settings(
        venue, sellsGiftCards=True, moveCutoffHours=1, cancelCutoffHours=1
    )
    order = await post_json(
        venue.visitor,
        f"{venue.public_path}/gift-card-orders",
        amountCents=3000,
        buyer=online_booking.BUYER,
    )
    await online_booking.pay_online(venue, order["payment"])
    link = await online_booking.create_link(venue, await factories.create_reservation(venue, 1))
    return [paid["token"], held["token"], order["token"], link["url"].rpartition("/")[2]]


async def populate_venue(venue):
    """Add records of most kinds and states. Return the tokens of the private pages."""
    await factories.patch_slot(venue, capacity=5000)
    shop = await sales.create_shop(venue)
    await add_front_desk_records(shop)
    await add_documents(shop)
    tokens = await add_online_records(venue)
    await venue.server.run_due_jobs()
    return tokens


async def get_organization_id(venue):
    return (await get_json(venue.owner, "/me"))["organization"]["id"]
