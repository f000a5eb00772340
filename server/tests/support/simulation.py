"""Random actions at a till, through the API. The server may refuse any of them with a 4xx."""

from collections import Counter
from dataclasses import dataclass, field
from random import Random

from tests.support.factories import (
    build_lines,
    build_reservation,
    cancel_reservation,
    get_json,
    get_reservation,
    patch_reservation,
    patch_slot,
    post_json,
)
from tests.support.inventory import create_product
from tests.support.pricing import build_party_rule, set_rules
from tests.support.sales import (
    Shop,
    build_product_line,
    build_tender,
    build_ticket_line,
    cancel_sale,
    correct_payment,
    get_sale,
    get_target,
    post_refund,
    post_sale,
    post_tender,
    resolve_payment,
    sell_gift_card,
)
from tests.support.tills import open_cash_session

METHODS = ["cash", "cheque", "card", "terminal", "voucher", "giftcard"]
CASH_SESSION_COUNT = 3
ACTIONS_PER_CASH_SESSION = 20


@dataclass
class Simulation:
    shop: Shop
    random: Random
    products: list
    cash_session: dict
    # Sales, and the reservations that no sale created.
    records: list = field(default_factory=list)
    reservations: list = field(default_factory=list)
    gift_card_codes: list = field(default_factory=list)
    z_reports: list = field(default_factory=list)
    success_counts: Counter = field(default_factory=Counter)

    def draw_discount(self):
        sizes = [
            {"percent": "12.5"},
            {"percent": "33"},
            {"amountCents": self.random.randint(1, 99)},
        ]
        if self.random.random() < 0.3:
            return self.random.choice(sizes) | {"reason": "Promotion"}
        return None

    def draw_line(self):
        shop, random = self.shop, self.random
        values = {"qty": random.randint(1, 4), "discount": self.draw_discount()}
        return random.choice(
            [
                build_product_line(random.choice(self.products), **values),
                build_product_line(random.choice(self.products), **values),
                build_ticket_line(random.choice([shop.adult, shop.child]), **values),
                build_ticket_line(shop.garden, **values),
                {"giftCardAmountCents": random.randint(500, 5000)},
            ]
        )

    def draw_sale_options(self):
        return {"discount": self.draw_discount()}

    def draw_method(self):
        method = self.random.choice(METHODS)
        code = self.random.choice(self.gift_card_codes) if method == "giftcard" else None
        return method, {"giftCardCode": code}

    def draw_record(self):
        return self.random.choice(self.records + self.reservations)

    async def pay_in_parts(self, record, tender_count):
        """Stop early if the balance is settled. Each card payment is approved or declined."""
        for _ in range(tender_count):
            payable_cents = (await get_target(self.shop, record))["payableCents"]
            if payable_cents == 0:
                break
            method, values = self.draw_method()
            limit_cents = payable_cents + (500 if method == "voucher" else 0)
            amount_cents = self.random.choice([limit_cents, self.random.randint(1, limit_cents)])
            tender = build_tender(method, amount_cents, **values)
            response = await post_tender(self.shop, record, tender)
            self.record_outcome(method, response)
            if response.is_success and response.json()["status"] == "pending":
                status = self.random.choice(["succeeded", "succeeded", "failed"])
                assert (await resolve_payment(self.shop, response.json(), status)).is_success

    async def sell_basket(self):
        lines = [self.draw_line() for _ in range(self.random.randint(1, 4))]
        response = await post_sale(self.shop, lines, **self.draw_sale_options())
        if response.is_success:
            self.records.append(response.json())
            await self.pay_in_parts(response.json(), self.random.choice([1, 6, 6, 6]))
            sale = await get_sale(self.shop, response.json())
            self.reservations += sale["reservations"]
            self.gift_card_codes += [gift_card["code"] for gift_card in sale["giftCards"]]
            if sale["status"] == "open" and self.random.random() < 0.7:
                self.record_outcome("cancel_sale", await cancel_sale(self.shop, sale))
        return response

    async def book_reservation(self):
        body = build_reservation(self.shop, self.random.randint(1, 4), self.random.randint(0, 3))
        response = await self.shop.owner.post("/reservations", json=body)
        self.records.append(response.json())
        self.reservations.append(response.json())
        await self.pay_in_parts(response.json(), 2)
        return response

    async def edit_reservation(self):
        reservation = await get_reservation(self.shop, self.random.choice(self.reservations))
        lines = build_lines(self.shop, self.random.randint(1, 4), self.random.randint(0, 3))
        response = await patch_reservation(self.shop, reservation, lines=lines)
        await self.pay_in_parts(reservation, 1)
        return response

    async def discount_reservation(self):
        reservation = await get_reservation(self.shop, self.random.choice(self.reservations))
        body = {"version": reservation["version"], "discount": self.draw_discount()}
        return await self.shop.owner.post(f"/reservations/{reservation['id']}/discount", json=body)

    async def cancel_reservation(self):
        reservation = await get_reservation(self.shop, self.random.choice(self.reservations))
        limit_cents = min(reservation["paidCents"], reservation["totalCents"])
        kept_cents = self.random.choice([0, self.random.randint(0, limit_cents)])
        return await cancel_reservation(self.shop, reservation, keptCents=kept_cents)

    async def post_checked_refund(self, record, target, **values):
        if self.random.random() < 0.2:
            values |= {"method": self.random.choice(["cash", "giftcard"]), "reason": "Asked"}
        response = await post_refund(self.shop, record, **values)
        balance_cents = (await get_target(self.shop, record))["balanceCents"]
        unpaid_cents = target["balanceCents"] + target["overpaymentCents"]
        assert balance_cents <= unpaid_cents, "a refund created a balance due"
        return response

    async def refund_lines(self):
        record = self.draw_record()
        target = await get_target(self.shop, record)
        line = self.random.choice(target["lines"])
        lines = [{"lineId": line["id"], "qty": self.random.randint(1, max(line["qty"], 1))}]
        restock = self.random.random() < 0.5
        return await self.post_checked_refund(record, target, lines=lines, restock=restock)

    async def refund_amount(self):
        record = self.draw_record()
        target = await get_target(self.shop, record)
        amount_cents = self.random.randint(1, target["refundableCents"] + 1)
        return await self.post_checked_refund(record, target, amountCents=amount_cents)

    async def correct_tender(self):
        payments = (await get_target(self.shop, self.draw_record()))["payments"]
        if not payments:
            return None
        method, values = self.draw_method()
        return await correct_payment(self.shop, self.random.choice(payments), method, **values)

    async def close_cash_session(self):
        path = f"/cash-sessions/{self.cash_session['id']}"
        await post_json(self.shop.owner, f"{path}/close", countedCents=0)
        self.z_reports.append(await get_json(self.shop.owner, path))
        self.cash_session = await open_cash_session(self.shop, self.shop.till)

    def record_outcome(self, action_name, response):
        assert response.status_code in (200, 201, 409, 422), response.text
        self.success_counts[action_name] += response.is_success

    def get_action_weights(self):
        return {
            self.sell_basket: 5,
            self.book_reservation: 1,
            self.edit_reservation: 3,
            self.discount_reservation: 2,
            self.cancel_reservation: 1,
            self.refund_lines: 4,
            self.refund_amount: 2,
            self.correct_tender: 3,
        }

    async def run_action(self, action):
        if response := await action():
            self.record_outcome(action.__name__, response)

    async def run_actions(self, action_count):
        weights = self.get_action_weights()
        actions = self.random.choices(list(weights), list(weights.values()), k=action_count)
        for action in [self.book_reservation, *actions]:
            await self.run_action(action)


async def run_simulation(shop, seed):
    await patch_slot(shop, capacity=1000)
    await set_rules(shop, build_party_rule(shop.adult, {3: 2133, 5: 1777}))
    products = [
        shop.mug,
        await create_product(shop, name="Postcard", priceCents=383, vatRate="5.5"),
        await create_product(shop, name="Crêpe", priceCents=417, vatRate="10"),
    ]
    simulation = Simulation(shop, Random(seed), products, shop.till["cashSession"])
    sale = await sell_gift_card(shop, 30_000)
    simulation.records.append(sale)
    simulation.gift_card_codes.append(sale["giftCards"][0]["code"])
    for _ in range(CASH_SESSION_COUNT):
        await simulation.run_actions(ACTIONS_PER_CASH_SESSION)
        await simulation.close_cash_session()
    return simulation
