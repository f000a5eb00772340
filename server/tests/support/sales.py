"""Factories for sales, tenders, refunds and gift cards."""

from dataclasses import dataclass

from sqlalchemy import func, select

from gatehouse.billing.models import Allocation
from tests.support.factories import (
    Venue,
    create_activity,
    create_ticket_type,
    get_json,
    post_json,
    read_json,
)
from tests.support.inventory import create_product
from tests.support.tills import (
    create_open_till,
)


@dataclass
class Shop(Venue):
    """A venue with an open till, 5 mugs at 12.00 (20% VAT) and an open ticket at 10.00 (10%)."""

    till: dict
    mug: dict
    garden: dict


async def create_shop(venue):
    activity = await create_activity(venue.owner, venue.location, name="Garden", admission="open")
    return Shop(
        **vars(venue),
        till=await create_open_till(venue),
        mug=await create_product(venue, stockQty=5),
        garden=await create_ticket_type(venue.owner, activity, label="Entry", priceCents=1000),
    )


def build_product_line(product, qty=1, **values):
    return {"productId": product["id"], "qty": qty} | values


def build_ticket_line(ticket_type, qty=1, **values):
    return {"ticketTypeId": ticket_type["id"], "qty": qty} | values


def build_family_lines(shop):
    """Two timed tickets for a total of 42.50."""
    return [build_ticket_line(shop.adult), build_ticket_line(shop.child)]


def build_tender(method, amount_cents, **values):
    return {"method": method, "amountCents": amount_cents} | values


def build_gift_card_tender(gift_card, amount_cents):
    return build_tender("giftcard", amount_cents, giftCardCode=gift_card["code"])


def build_sale(shop, lines, *payments, **values):
    return {"tillId": shop.till["id"], "lines": lines, "payments": list(payments)} | values


async def post_sale(shop, lines, *payments, **values):
    return await shop.owner.post("/sales", json=build_sale(shop, lines, *payments, **values))


async def create_sale(shop, lines, *payments, **values):
    return read_json(await post_sale(shop, lines, *payments, **values))


async def get_sale(shop, sale):
    return await get_json(shop.owner, f"/sales/{sale['id']}")


async def cancel_sale(shop, sale):
    return await shop.owner.post(f"/sales/{sale['id']}/cancel", json={})


def build_target(record):
    """`record` is a sale or a reservation."""
    return {"targetType": "reservation" if "ref" in record else "sale", "targetId": record["id"]}


async def get_target(venue, record):
    path = "/payment-targets/{targetType}/{targetId}".format_map(build_target(record))
    return await get_json(venue.owner, path)


async def post_tender(venue, record, tender):
    return await venue.owner.post("/payments", json=build_target(record) | tender)


async def add_tender(venue, record, tender):
    return read_json(await post_tender(venue, record, tender))


async def resolve_payment(venue, payment, status):
    return await venue.owner.post(f"/payments/{payment['id']}/resolve", json={"status": status})


async def correct_payment(venue, payment, method, **values):
    body = {"method": method, "reason": "Wrong key"} | values
    return await venue.owner.post(f"/payments/{payment['id']}/correct", json=body)


async def post_refund(venue, record, **values):
    return await venue.owner.post("/refunds", json=build_target(record) | values)


async def refund_line(venue, record, qty, line_index=0, **values):
    lines = [{"lineId": record["lines"][line_index]["id"], "qty": qty}]
    return await post_refund(venue, record, lines=lines, **values)


async def refund_all_lines(venue, record, **values):
    lines = [{"lineId": line["id"], "qty": line["qty"]} for line in record["lines"]]
    return read_json(await post_refund(venue, record, lines=lines, **values))


async def sell_gift_card(shop, amount_cents):
    lines = [{"giftCardAmountCents": amount_cents}]
    return await create_sale(shop, lines, build_tender("cash", amount_cents))


async def create_gift_card(shop, amount_cents):
    return (await sell_gift_card(shop, amount_cents))["giftCards"][0]


async def get_gift_card(venue, gift_card):
    return await post_json(venue.owner, "/gift-cards/lookup", code=gift_card["code"])


def list_tenders(record):
    return [(payment["method"], payment["amountCents"]) for payment in record["payments"]]


async def sum_by_category(venue):
    """Return the location's non-zero allocation totals."""
    rows = await venue.server.execute_sql(
        select(Allocation.category, func.sum(Allocation.amount_cents))
        .where(Allocation.location_id == venue.location["id"])
        .group_by(Allocation.category)
    )
    return {category: amount_cents for category, amount_cents in rows if amount_cents}


async def sum_vat(venue):
    result = await venue.server.execute_sql(
        select(func.sum(Allocation.vat_cents)).where(Allocation.location_id == venue.location["id"])
    )
    return result.scalar_one()


async def sell_mugs(shop, qty=1, method="cash"):
    lines = [build_product_line(shop.mug, qty)]
    return await create_sale(shop, lines, build_tender(method, 1200 * qty))


async def discount_reservation(shop, reservation, discount, **values):
    path = f"/reservations/{reservation['id']}/discount"
    return await post_json(
        shop.owner, path, version=reservation["version"], discount=discount, **values
    )
