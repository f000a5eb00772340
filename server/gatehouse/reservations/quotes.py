"""What a booking or a change would cost. Writes and locks nothing."""

from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from gatehouse.billing.ledger import Ledger
from gatehouse.billing.models import Bill, Line
from gatehouse.core.context import Context
from gatehouse.organizations.service import get_location
from gatehouse.pricing.schemas import ChangeQuote, PriceQuote, QuoteLine
from gatehouse.reservations.aggregate import (
    ReservationAggregate,
    read_reservation,
)
from gatehouse.reservations.promo_discount import find_promo_discount
from gatehouse.reservations.schemas import ChangeQuoteRequest, sum_quantities
from gatehouse.reservations.ticket_lines import update_ticket_lines
from gatehouse.scheduling.models import Slot

RecordT = TypeVar("RecordT", Bill, Line)


def copy_record(record: RecordT) -> RecordT:
    """The copy belongs to no database session, so its changes are never written."""
    return type(record)(**{name: getattr(record, name) for name in record.__table__.c.keys()})  # noqa: SIM118


async def quote_booking(context: Context, slot: Slot, quantities: Mapping[UUID, int]) -> PriceQuote:
    ledger = Ledger(context, await get_location(context, slot.location_id))
    lines = await update_ticket_lines(ledger, [], slot, quantities)
    return PriceQuote(
        lines=[QuoteLine.from_record(line) for line in lines],
        total_cents=sum(line.total_cents for line in lines),
    )


async def quote_change(
    aggregate: ReservationAggregate, slot: Slot, quantities: Mapping[UUID, int], *, keep_price: bool
) -> ChangeQuote:
    """Return what `change_booking` would make the reservation cost."""
    ledger = Ledger(aggregate.context, aggregate.ledger.location)
    ledger.bills[aggregate.bill.id] = copy_record(aggregate.bill)
    lines = [copy_record(line) for line in aggregate.lines]
    previous_slot = None if keep_price else aggregate.slot
    if promo_discount := await find_promo_discount(aggregate):
        promo_discount.remove_from_lines(ledger, lines)
    for line in await update_ticket_lines(ledger, lines, slot, quantities, previous_slot):
        line.bill_id = aggregate.bill.id
        line.discount_cents = line.promo_cents = 0
        lines.append(line)
    if promo_discount:
        promo_discount.apply_to_lines(ledger, lines, slot.activity_id)
    return ChangeQuote(
        lines=[QuoteLine.from_record(line) for line in lines],
        total_cents=sum(line.total_cents for line in lines),
        previous_total_cents=aggregate.bill.total_cents,
    )


async def quote_update(
    context: Context, reservation_id: UUID, request: ChangeQuoteRequest
) -> ChangeQuote:
    aggregate = await read_reservation(context, reservation_id)
    return await quote_change(
        aggregate,
        await context.get_record(Slot, request.slot_id) if request.slot_id else aggregate.slot,
        sum_quantities(request.lines) if request.lines else aggregate.quantities,
        keep_price=request.keep_price,
    )
