"""Finds the code that someone typed, and checks its dates."""

import unicodedata
from datetime import date
from enum import StrEnum

from gatehouse.core.clock import to_business_date
from gatehouse.core.context import Context
from gatehouse.organizations.models import Location
from gatehouse.promo_codes.errors import (
    PromoCodeEndedError,
    PromoCodeNotStartedError,
    PromoCodeUnknownError,
    PromoCodeUsedUpError,
)
from gatehouse.promo_codes.models import PromoCode


class PromoCodeStatus(StrEnum):
    LIVE = "live"
    SCHEDULED = "scheduled"
    USED_UP = "used_up"
    ENDED = "ended"
    ARCHIVED = "archived"


def normalize_promo_code(text: str) -> str:
    """Remove case, whitespace and diacritics, so that "été 27" matches "ETE27"."""
    characters = unicodedata.normalize("NFKD", "".join(text.split()))
    return "".join(char for char in characters if not unicodedata.combining(char)).upper()


def is_used_up(promo_code: PromoCode, use_count: int) -> bool:
    return promo_code.max_use_count is not None and use_count >= promo_code.max_use_count


def get_promo_code_status(promo_code: PromoCode, today: date, use_count: int) -> PromoCodeStatus:
    if promo_code.archived:
        return PromoCodeStatus.ARCHIVED
    if promo_code.ends_on and promo_code.ends_on < today:
        return PromoCodeStatus.ENDED
    if promo_code.starts_on and today < promo_code.starts_on:
        return PromoCodeStatus.SCHEDULED
    return PromoCodeStatus.USED_UP if is_used_up(promo_code, use_count) else PromoCodeStatus.LIVE


def check_promo_code_live(
    context: Context, location: Location, promo_code: PromoCode, use_count: int
) -> None:
    today = to_business_date(context.now, location.timezone)
    match get_promo_code_status(promo_code, today, use_count):
        case PromoCodeStatus.ARCHIVED | PromoCodeStatus.ENDED:
            raise PromoCodeEndedError(promo_code=promo_code.code)
        case PromoCodeStatus.SCHEDULED:
            raise PromoCodeNotStartedError(
                promo_code=promo_code.code, starts_on=promo_code.starts_on
            )
        case PromoCodeStatus.USED_UP:
            raise PromoCodeUsedUpError(promo_code=promo_code.code)


async def find_promo_code(context: Context, location: Location, text: str) -> PromoCode:
    """An archived code is returned only if no current one has the same text."""
    promo_code = await context.db_session.scalar(
        context.select_records(PromoCode)
        .where(PromoCode.location_id == location.id, PromoCode.code == normalize_promo_code(text))
        .order_by(PromoCode.archived)
        .limit(1)
    )
    if promo_code is None:
        raise PromoCodeUnknownError(location_id=location.id)
    return promo_code
