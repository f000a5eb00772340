from gatehouse.core.context import Context
from gatehouse.core.integrity import find_sum_mismatch
from gatehouse.gift_cards.models import GiftCard, GiftCardEntry


async def check_gift_card_balances(context: Context) -> str | None:
    if row := await find_sum_mismatch(
        context,
        GiftCard,
        GiftCard.balance_cents,
        GiftCardEntry.gift_card_id,
        GiftCardEntry.amount_cents,
    ):
        gift_card_id, balance_cents, entry_total_cents = row
        return f"gift card id={gift_card_id} has {balance_cents=} but {entry_total_cents=!s}"
    return None
