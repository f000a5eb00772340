"""Prices a reservation's lines, for a booking and for its quote alike."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from gatehouse.billing.ledger import Ledger
from gatehouse.billing.models import Line, LineKind
from gatehouse.catalog.models import TicketType
from gatehouse.core.clock import to_local_time
from gatehouse.core.errors import InvalidFieldError
from gatehouse.pricing.rules import TicketPrice, compute_ticket_price, get_tier_price
from gatehouse.pricing.tariffs import get_tariffs
from gatehouse.scheduling.models import Slot


def copy_tiers(price: TicketPrice) -> list[list[int]] | None:
    return price.tiers if len(price.tiers) > 1 else None


def create_ticket_line(
    ticket_type: TicketType, price: TicketPrice, qty: int, party_size: int
) -> Line:
    if ticket_type.archived and qty:
        raise InvalidFieldError(field="lines", message=f"ticketTypeId={ticket_type.id} is archived")
    unit_cents = price.get_unit_cents(party_size)
    return Line(
        kind=LineKind.SERVICE,
        ticket_type_id=ticket_type.id,
        label=ticket_type.label,
        qty=qty,
        unit_cents=unit_cents,
        total_cents=qty * unit_cents,
        price_tiers=copy_tiers(price),
        vat_rate=ticket_type.vat_rate,
    )


def resize_lines(
    ledger: Ledger, lines: Mapping[UUID, Line], quantities: Mapping[UUID, int]
) -> None:
    """A line's price changes only when the party moves to another of the tiers it was sold with."""
    previous_size = sum(line.qty for line in lines.values())
    for ticket_type_id, line in lines.items():
        if (qty := quantities.get(ticket_type_id, 0)) != line.qty:
            ledger.set_line_quantity(line, qty)
        if line.price_tiers:
            unit_cents = get_tier_price(line.price_tiers, sum(quantities.values()))
            if unit_cents != get_tier_price(line.price_tiers, previous_size):
                ledger.reprice_line(line, unit_cents)


async def update_ticket_lines(
    ledger: Ledger,
    lines: Sequence[Line],
    slot: Slot,
    quantities: Mapping[UUID, int],
    previous_slot: Slot | None = None,
) -> list[Line]:
    """Apply `quantities` to `lines`, and return the lines to add, at the prices of `slot`.

    With `previous_slot`, a line also takes the price of `slot` if the two slots' prices differ.
    """
    lines_by_type = {line.ticket_type_id: line for line in lines if line.ticket_type_id}
    tariffs = await get_tariffs(
        ledger.context, {*quantities, *(lines_by_type if previous_slot else [])}
    )
    resize_lines(ledger, lines_by_type, quantities)
    party_size, timezone = sum(quantities.values()), ledger.location.timezone
    new_lines = []
    for ticket_type_id, tariff in tariffs.items():
        if ticket_type_id in quantities and tariff.ticket_type.activity_id != slot.activity_id:
            raise InvalidFieldError(
                field="lines",
                message=f"ticketTypeId={ticket_type_id} is not of the slot's activity",
            )
        price = compute_ticket_price(tariff, to_local_time(slot.starts_at, timezone))
        line = lines_by_type.get(ticket_type_id)
        if line is None:
            qty = quantities[ticket_type_id]
            new_lines.append(create_ticket_line(tariff.ticket_type, price, qty, party_size))
        elif previous_slot and not line.has_negotiated_price:
            previous_start = to_local_time(previous_slot.starts_at, timezone)
            if price.tiers != compute_ticket_price(tariff, previous_start).tiers:
                line.price_tiers = copy_tiers(price)
                ledger.reprice_line(line, price.get_unit_cents(party_size))
    return new_lines
