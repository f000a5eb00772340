"""The last days of demo cash sessions, with their sales, gift cards and refunds."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from gatehouse.billing.models import LineKind, PaymentMethod, PaymentStatus, PaymentTargetType
from gatehouse.billing.schemas import Discount, Tender
from gatehouse.catalog.models import TicketType
from gatehouse.checkout.refunds import create_refund
from gatehouse.checkout.schemas import PaymentResolve, RefundCreate, RefundLineInput
from gatehouse.checkout.selling import create_sale
from gatehouse.checkout.service import resolve_payment
from gatehouse.core.context import Context
from gatehouse.core.permissions import Role
from gatehouse.inventory.models import Product
from gatehouse.organizations.service import get_location
from gatehouse.reservations.scanning import scan_ticket
from gatehouse.reservations.schemas import ScanRequest
from gatehouse.sales.errors import NoSlotAvailableError
from gatehouse.sales.pricing import PricedLine, price_basket
from gatehouse.sales.queries import get_sale_detail
from gatehouse.sales.schemas import Basket, SaleCreate, SaleDetail, SaleLineInput
from gatehouse.tills.models import Till
from gatehouse_dev.demo.scenario import Scenario
from gatehouse_dev.demo.tills import close_demo_session, open_demo_session

PAST_DAY_COUNT = 3
TILL_ACTIVITIES = {"Welcome desk": "Canoe descent", "Gatehouse desk": "Gardens"}
# The products that are low on stock stay as the inventory step left them.
MIN_STOCK_QTY = 25
GIFT_CARD_CENTS = 10_000
# What happens in each successive sale of a day.
PAST_EVENTS = ["card", "cash", "voucher"]
TODAY_EVENTS = ["gift_card_sale", "cash", "refund", "voucher", "gift_card", "discount", "card"]


@dataclass
class DemoTill:
    scenario: Scenario
    till: Till
    products: Sequence[Product]
    ticket_types: Sequence[TicketType]
    gift_card_codes: list[str] = field(default_factory=list)


def generate_basket(demo: DemoTill, event: str, *, has_tickets: bool) -> Basket:
    random = demo.scenario.random
    if event == "gift_card_sale":
        return Basket(lines=[SaleLineInput(gift_card_amount_cents=GIFT_CARD_CENTS)])
    lines = [
        SaleLineInput(ticket_type_id=ticket_type.id, qty=random.randint(1, 2))
        for ticket_type in (demo.ticket_types[: random.randint(1, 2)] if has_tickets else [])
    ]
    lines += [
        SaleLineInput(product_id=product.id, qty=random.randint(1, 3))
        for product in random.sample(demo.products, 2)
    ]
    discount = Discount(percent=10, reason="Local resident") if event == "discount" else None
    return Basket(lines=lines, discount=discount)


def choose_tenders(demo: DemoTill, event: str, lines: Sequence[PricedLine]) -> list[Tender]:
    total_cents = sum(line.total_cents for line in lines)
    if event == "cash":
        tendered_cents = -(-total_cents // 1000) * 1000
        return [Tender(method="cash", amount_cents=total_cents, tendered_cents=tendered_cents)]
    tenders = []
    service_cents = sum(line.total_cents for line in lines if line.kind is LineKind.SERVICE)
    if event == "voucher" and service_cents:
        tenders.append(Tender(method="voucher", amount_cents=service_cents // 1000 * 1000))
    if event == "gift_card":
        amount_cents, code = min(total_cents, 2250), demo.gift_card_codes[-1]
        tenders.append(Tender(method="giftcard", amount_cents=amount_cents, gift_card_code=code))
    if remainder_cents := total_cents - sum(tender.amount_cents for tender in tenders):
        method = PaymentMethod.CASH if event == "refund" else PaymentMethod.CARD
        tenders.append(Tender(method=method, amount_cents=remainder_cents))
    return tenders


async def sell_basket(demo: DemoTill, context: Context, event: str) -> SaleDetail:
    location = await get_location(context, demo.till.location_id)
    basket = generate_basket(demo, event, has_tickets=event not in ("cash", "refund"))
    try:
        lines = await price_basket(context, location, basket)
    except NoSlotAvailableError:
        basket = generate_basket(demo, event, has_tickets=False)
        lines = await price_basket(context, location, basket)
    has_customer = event in ("gift_card_sale", "discount")
    request = SaleCreate(
        lines=basket.lines,
        discount=basket.discount,
        till_id=demo.till.id,
        customer_id=demo.scenario.random.choice(demo.scenario.families).id
        if has_customer
        else None,
        payments=choose_tenders(demo, event, lines),
    )
    sale = await create_sale(context, request)
    if sale.payments[-1].status is not PaymentStatus.PENDING:
        return sale
    await resolve_payment(context, sale.payments[-1].id, PaymentResolve(status="succeeded"))
    return await get_sale_detail(context, sale.id)


async def seed_sale(demo: DemoTill, event: str, sold_at: datetime) -> None:
    scenario = demo.scenario
    role = Role.MANAGER if event in ("discount", "refund") else Role.CASHIER
    context = scenario.create_context(role, sold_at)
    sale = await sell_basket(demo, context, event)
    demo.gift_card_codes += [gift_card.code for gift_card in sale.gift_cards if gift_card.code]
    if all(reservation.starts_at <= scenario.now for reservation in sale.reservations):
        for ticket in sale.tickets:
            await scan_ticket(context, ScanRequest(code=ticket.code, location_id=sale.location_id))
    if event == "refund":
        refund = RefundCreate(
            target_type=PaymentTargetType.SALE,
            target_id=sale.id,
            lines=[RefundLineInput(line_id=sale.lines[0].id, qty=1)],
            reason="Bought by mistake",
            restock=True,
            till_id=demo.till.id,
        )
        await create_refund(context, refund)


async def seed_day(demo: DemoTill, day_offset: int) -> None:
    """Today's session stays open, and its sales are spread over the time that has passed."""
    scenario = demo.scenario
    closes_at = scenario.get_instant(day_offset, "18:30")
    last_sale_at = min(scenario.get_instant(day_offset, "14:20"), scenario.now)
    opened_at = max(
        min(scenario.get_instant(day_offset, "09:00"), last_sale_at - timedelta(hours=1)),
        scenario.get_instant(day_offset, "00:00"),
    )
    await open_demo_session(scenario, demo.till, opened_at)
    events = PAST_EVENTS if day_offset else TODAY_EVENTS
    interval = (last_sale_at - opened_at) / len(events)
    for index, event in enumerate(events):
        await seed_sale(demo, event, opened_at + interval * (index + scenario.random.random()))
    if day_offset:
        await close_demo_session(scenario, demo.till, closes_at)


async def seed_sales(scenario: Scenario) -> None:
    context = scenario.create_context(Role.MANAGER)
    for till_name, activity_name in TILL_ACTIVITIES.items():
        till = scenario.tills[till_name]
        products = await context.db_session.scalars(
            context.select_records(Product)
            .where(Product.location_id == till.location_id)
            .where(~Product.tracks_stock | (Product.stock_qty >= MIN_STOCK_QTY))
            .order_by(Product.id)
        )
        demo = DemoTill(scenario, till, products.all(), scenario.ticket_types[activity_name])
        for day_offset in range(-PAST_DAY_COUNT, 1):
            await seed_day(demo, day_offset)
