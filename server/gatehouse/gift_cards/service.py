"""The only code that changes a gift card's balance."""

from calendar import monthrange
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement

from gatehouse.core.changes import Entity
from gatehouse.core.clock import to_business_date
from gatehouse.core.codes import generate_code
from gatehouse.core.context import Context
from gatehouse.gift_cards.codes import match_gift_card_code
from gatehouse.gift_cards.errors import (
    GiftCardExpiredError,
    GiftCardInsufficientError,
    GiftCardUnknownError,
)
from gatehouse.gift_cards.models import GiftCard, GiftCardEntry, GiftCardEntryKind
from gatehouse.gift_cards.schemas import GiftCardDetail, GiftCardEntryResponse
from gatehouse.gift_cards.settings import get_settings
from gatehouse.organizations.models import Location, Member


def add_months(start_date: date, month_count: int) -> date:
    """Return the same day `month_count` months later, or the last day of a shorter month."""
    year, month_index = divmod(start_date.year * 12 + start_date.month - 1 + month_count, 12)
    _, day_count = monthrange(year, month_index + 1)
    return date(year, month_index + 1, min(start_date.day, day_count))


async def compute_expiry_date(context: Context, location: Location) -> date:
    settings = await get_settings(context)
    return add_months(to_business_date(context.now, location.timezone), settings.validity_months)


def is_expired(context: Context, gift_card: GiftCard, timezone: str) -> bool:
    return gift_card.expires_on < to_business_date(context.now, timezone)


def append_gift_card_entry(
    context: Context,
    location: Location,
    gift_card: GiftCard,
    kind: GiftCardEntryKind,
    amount_cents: int,
    payment_id: UUID | None = None,
) -> None:
    """`gift_card` must be new or locked."""
    gift_card.balance_cents += amount_cents
    context.add_record(
        GiftCardEntry(
            location_id=location.id,
            gift_card_id=gift_card.id,
            kind=kind,
            amount_cents=amount_cents,
            payment_id=payment_id,
            member_id=context.actor.member_id,
            created_at=context.now,
        )
    )
    context.publish_change(Entity.GIFT_CARD, gift_card.id, None)


def add_empty_gift_card(
    context: Context, expires_on: date, initial_cents: int, line_id: UUID | None = None
) -> GiftCard:
    """The caller appends entries of kind ISSUE that sum to `initial_cents`."""
    return context.add_record(
        GiftCard(
            code=generate_code(),
            initial_cents=initial_cents,
            balance_cents=0,
            expires_on=expires_on,
            line_id=line_id,
            created_at=context.now,
        )
    )


async def issue_gift_card(
    context: Context,
    location: Location,
    amount_cents: int,
    *,
    line_id: UUID | None = None,
    payment_id: UUID | None = None,
) -> GiftCard:
    expires_on = await compute_expiry_date(context, location)
    gift_card = add_empty_gift_card(context, expires_on, amount_cents, line_id)
    append_gift_card_entry(
        context, location, gift_card, GiftCardEntryKind.ISSUE, amount_cents, payment_id
    )
    return gift_card


async def lock_gift_cards(context: Context, condition: ColumnElement[bool]) -> Sequence[GiftCard]:
    gift_cards = await context.db_session.scalars(
        context.select_records(GiftCard)
        .where(condition)
        .order_by(GiftCard.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return gift_cards.all()


async def debit_gift_card(
    context: Context, location: Location, code: str, amount_cents: int, payment_id: UUID
) -> GiftCard:
    gift_cards = await lock_gift_cards(context, match_gift_card_code(code))
    if not gift_cards:
        raise GiftCardUnknownError()
    gift_card = gift_cards[0]
    if is_expired(context, gift_card, location.timezone):
        raise GiftCardExpiredError(expires_on=gift_card.expires_on)
    if amount_cents > gift_card.balance_cents:
        raise GiftCardInsufficientError(
            amount_cents=amount_cents, balance_cents=gift_card.balance_cents
        )
    append_gift_card_entry(
        context, location, gift_card, GiftCardEntryKind.DEBIT, -amount_cents, payment_id
    )
    return gift_card


async def credit_gift_card(
    context: Context, location: Location, gift_card_id: UUID, amount_cents: int, payment_id: UUID
) -> GiftCard:
    """Return money to a card. An expired card starts a new validity period."""
    gift_card = await context.get_record(GiftCard, gift_card_id, lock=True)
    if is_expired(context, gift_card, location.timezone):
        gift_card.expires_on = await compute_expiry_date(context, location)
    append_gift_card_entry(
        context, location, gift_card, GiftCardEntryKind.CREDIT, amount_cents, payment_id
    )
    return gift_card


async def look_up_gift_card(context: Context, code: str) -> GiftCardDetail:
    """Expiry is judged in the time zone of the location that issued the card."""
    gift_card = await context.db_session.scalar(
        context.select_records(GiftCard).where(match_gift_card_code(code)).order_by(GiftCard.id)
    )
    if gift_card is None:
        raise GiftCardUnknownError()
    result = await context.db_session.execute(
        context.select_records(GiftCardEntry)
        .add_columns(Location, Member.display_name)
        .join(Location, Location.id == GiftCardEntry.location_id)
        .outerjoin(Member, Member.id == GiftCardEntry.member_id)
        .where(GiftCardEntry.gift_card_id == gift_card.id)
        .order_by(GiftCardEntry.id.desc())
    )
    rows = result.all()
    return GiftCardDetail.from_record(
        gift_card,
        is_expired=is_expired(context, gift_card, rows[-1].Location.timezone),
        entries=[
            GiftCardEntryResponse.from_record(
                entry, location_name=location.name, member_name=member_name
            )
            for entry, location, member_name in rows
        ],
    )
