"""Who may read a gift card's code, which is enough to spend it."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, exists, select, true

from gatehouse.billing.models import Line, LineKind
from gatehouse.core.context import Context
from gatehouse.core.permissions import Permission
from gatehouse.gift_cards.codes import get_code_suffix
from gatehouse.gift_cards.models import GiftCard, GiftCardEntry, GiftCardEntryKind
from gatehouse.sales.models import Sale
from gatehouse.sales.schemas import SaleGiftCard

CODE_VISIBILITY_DURATION = timedelta(minutes=30)


def match_readable_code(context: Context) -> ColumnElement[bool]:
    """A member who can refund reads every code; others, those that they just sold or issued."""
    if context.actor.has_permission(Permission.PAYMENT_REFUND):
        return true()
    member_id = context.actor.member_id
    is_issuer = exists().where(
        GiftCardEntry.gift_card_id == GiftCard.id,
        GiftCardEntry.kind == GiftCardEntryKind.ISSUE,
        GiftCardEntry.member_id == member_id,
    )
    # A card that is paid by link is issued by the webhook, which has no member.
    is_seller = exists().where(
        Line.id == GiftCard.line_id, Sale.bill_id == Line.bill_id, Sale.member_id == member_id
    )
    return (GiftCard.created_at > context.now - CODE_VISIBILITY_DURATION) & (is_issuer | is_seller)


async def list_sold_gift_cards(context: Context, lines: Sequence[Line]) -> list[SaleGiftCard]:
    line_ids = [line.id for line in lines if line.kind is LineKind.GIFT_CARD]
    if not line_ids:
        return []
    rows = await context.db_session.execute(
        select(GiftCard, match_readable_code(context))
        .where(GiftCard.line_id.in_(line_ids))
        .order_by(GiftCard.id)
    )
    return [
        SaleGiftCard.from_record(
            gift_card,
            code=gift_card.code if is_readable else None,
            code_suffix=get_code_suffix(gift_card.code),
        )
        for gift_card, is_readable in rows
    ]
