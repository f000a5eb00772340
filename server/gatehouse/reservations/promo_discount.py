"""Puts a promo code's discount on a reservation, and carries it through changes."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from gatehouse.billing.ledger import Ledger
from gatehouse.billing.models import Line
from gatehouse.promo_codes.discounts import compute_promo_shares, split_promo_discount
from gatehouse.promo_codes.models import PromoCode
from gatehouse.reservations.aggregate import ReservationAggregate

# Cents by line id.
Amounts = Mapping[UUID, int]


def get_list_amounts(lines: Sequence[Line]) -> Amounts:
    """Leaves out negotiated prices, which replace the code's discount."""
    return {
        line.id: line.qty * line.unit_cents
        for line in lines
        if line.qty and not line.has_negotiated_price
    }


def set_promo_shares(
    ledger: Ledger, lines: Sequence[Line], promo_code: PromoCode, shares: Amounts
) -> None:
    for line in lines:
        ledger.set_line_promo(line, shares.get(line.id, 0), promo_code.id, promo_code.code)


@dataclass(frozen=True)
class PromoDiscount:
    """A reservation's promo discount. Remove it before changing the lines, then apply it again."""

    promo_code: PromoCode
    activity_id: UUID
    list_amounts: Amounts
    shares: Amounts

    def remove_from_lines(self, ledger: Ledger, lines: Sequence[Line]) -> None:
        set_promo_shares(ledger, lines, self.promo_code, {})

    def apply_to_lines(self, ledger: Ledger, lines: Sequence[Line], activity_id: UUID) -> None:
        """A percentage follows the new price, and a fixed amount is kept as far as it fits."""
        if activity_id != self.activity_id and not self.promo_code.covers_activity(activity_id):
            return
        shares, list_amounts = self.shares, get_list_amounts(lines)
        if list_amounts != self.list_amounts:
            totals = list(list_amounts.values())
            amounts = split_promo_discount(self.promo_code, totals, sum(self.shares.values()))
            shares = dict(zip(list_amounts, amounts, strict=True))
        set_promo_shares(ledger, lines, self.promo_code, shares)


def apply_promo_code(aggregate: ReservationAggregate, promo_code: PromoCode) -> None:
    """For a new reservation, whose use the caller has claimed."""
    amounts = get_list_amounts(aggregate.lines)
    shares = compute_promo_shares(
        promo_code, [(aggregate.slot.activity_id, cents) for cents in amounts.values()]
    )
    set_promo_shares(
        aggregate.ledger, aggregate.lines, promo_code, dict(zip(amounts, shares, strict=True))
    )


async def find_promo_discount(aggregate: ReservationAggregate) -> PromoDiscount | None:
    lines = [line for line in aggregate.lines if line.promo_cents]
    if not lines or lines[0].promo_code_id is None:
        return None
    return PromoDiscount(
        await aggregate.context.get_record(PromoCode, lines[0].promo_code_id),
        aggregate.slot.activity_id,
        get_list_amounts(aggregate.lines),
        {line.id: line.promo_cents for line in lines},
    )
