"""Random operations with promo codes preserve the integrity checks and `maxUseCount`."""

from dataclasses import dataclass
from random import Random

from tests.support.factories import build_reservation, patch_slot
from tests.support.promo_codes import create_promo_code, list_promo_codes
from tests.support.sales import get_target, post_sale, sell_gift_card
from tests.support.simulation import Simulation

TERMS_BY_CODE = {
    "THIRD": {"percent": "33.33"},
    "FREE": {"percent": "100", "maxUseCount": 1},
    "FIXED": {"amountCents": 1999, "maxUseCount": 3},
}


@dataclass
class PromoSimulation(Simulation):
    def draw_code(self):
        return self.random.choice(list(TERMS_BY_CODE)) if self.records else "THIRD"

    async def add_purchase(self, response):
        if response.is_success:
            record = response.json()
            self.records.append(record)
            self.reservations += record.get("reservations", [record])
            await self.pay_in_parts(record, 6)
        return response

    async def sell_basket(self):
        lines = [self.draw_line() for _ in range(self.random.randint(2, 4))]
        values = {"discount": self.draw_discount(), "promoCode": self.draw_code()}
        return await self.add_purchase(await post_sale(self.shop, lines, **values))

    async def book_reservation(self):
        body = build_reservation(
            self.shop, 2, self.random.randint(0, 3), promoCode=self.draw_code()
        )
        return await self.add_purchase(await self.shop.owner.post("/reservations", json=body))


async def test_random_operations_keep_discounts_and_uses_consistent(shop, subtests):
    await patch_slot(shop, capacity=1000)
    for code, terms in TERMS_BY_CODE.items():
        await create_promo_code(shop, code=code, **terms)
    simulation = PromoSimulation(shop, Random(1), [shop.mug], shop.till["cashSession"])
    simulation.gift_card_codes.append((await sell_gift_card(shop, 30_000))["giftCards"][0]["code"])

    await simulation.run_actions(50)

    targets = [await get_target(shop, record) for record in simulation.records]
    with subtests.test("no discount exceeds its line"):
        for line in [line for target in targets for line in target["lines"]]:
            discounted_cents = line["qty"] * line["unitCents"] - line["discountCents"]
            assert 0 <= line["promoCents"] <= line["discountCents"]
            assert 0 <= line["totalCents"] <= discounted_cents
    with subtests.test("no code is used beyond its limit, or twice by a purchase"):
        for row in await list_promo_codes(shop):
            assert row["useCount"] <= (row["maxUseCount"] or len(simulation.records))
