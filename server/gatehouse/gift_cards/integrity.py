from sqlalchemy import func, select

from gatehouse.core.context import Context
from gatehouse.gift_cards.models import GiftCard, GiftCardEntry


async def check_gift_card_balances(context: Context) -> str | None:
    entry_total = (
        select(func.coalesce(func.sum(GiftCardEntry.amount_cents), 0))
        .where(GiftCardEntry.gift_card_id == GiftCard.id)
        .scalar_subquery()
    )
    result = await context.db_session.execute(
        context.select_records(GiftCard)
        .add_columns(entry_total)
        .where(GiftCard.balance_cents != entry_total)
        .order_by(GiftCard.id)
        .limit(1)
    )
    for gift_card, entry_total_cents in result:
        return (
            f"gift card id={gift_card.id} has balance_cents={gift_card.balance_cents} "
            f"but {entry_total_cents=!s}"
        )
    return None
