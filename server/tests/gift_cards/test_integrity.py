from sqlalchemy import update

from gatehouse.gift_cards.models import GiftCard
from tests.support.integrity import find_violations
from tests.support.sales import create_gift_card


async def test_balance_changed_without_an_entry_is_reported(server, shop):
    gift_card = await create_gift_card(shop, 3000)
    statement = update(GiftCard).where(GiftCard.id == gift_card["id"])
    await server.execute_sql(statement.values(balance_cents=4000))

    violations = await find_violations(shop)

    await server.execute_sql(statement.values(balance_cents=3000))
    assert violations == [
        f"gift card id={gift_card['id']} has balance_cents=4000 but entry_total_cents=3000"
    ]
