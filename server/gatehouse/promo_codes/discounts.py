"""The discount that a promo code gives, which comes off the price before any manual discount."""

from collections.abc import Sequence
from uuid import UUID

from gatehouse.billing.amounts import split_discount
from gatehouse.billing.schemas import Discount
from gatehouse.promo_codes.errors import PromoCodeNotApplicableError
from gatehouse.promo_codes.models import PromoCode


def split_promo_discount(
    promo_code: PromoCode, totals: Sequence[int], max_amount_cents: int
) -> list[int]:
    """Return each line's share. A fixed amount is capped at `max_amount_cents`."""
    if not any(totals):
        return list(totals)
    amount_cents = promo_code.amount_cents and min(
        promo_code.amount_cents, max_amount_cents, sum(totals)
    )
    discount = Discount(
        percent=promo_code.percent, amount_cents=amount_cents, reason=promo_code.code
    )
    return split_discount(discount, totals)


def compute_promo_shares(
    promo_code: PromoCode, amounts: Sequence[tuple[UUID | None, int]]
) -> list[int]:
    """Return each line's share for a new purchase, and refuse a code that takes nothing off.

    `amounts` holds each line's (activity_id, total_cents); goods and gift cards have no activity.
    """
    totals = [
        total_cents if activity_id and promo_code.covers_activity(activity_id) else 0
        for activity_id, total_cents in amounts
    ]
    shares = split_promo_discount(promo_code, totals, sum(totals))
    if not any(shares):
        raise PromoCodeNotApplicableError(promo_code=promo_code.code)
    return shares
