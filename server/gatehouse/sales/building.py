"""Writes an open sale from a priced basket."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from gatehouse.billing.ledger import Ledger
from gatehouse.billing.models import Bill, Line
from gatehouse.core.context import Context
from gatehouse.organizations.models import Location
from gatehouse.reservations.aggregate import ReservationAggregate
from gatehouse.reservations.booking import build_reservation
from gatehouse.reservations.holds import HOLD_DURATION
from gatehouse.reservations.models import ReservationSource, ReservationStatus
from gatehouse.sales.aggregate import SaleAggregate
from gatehouse.sales.models import Sale, SaleStatus
from gatehouse.sales.pricing import PricedLine
from gatehouse.scheduling.models import Slot


def add_discount(ledger: Ledger, line: Line, priced_line: PricedLine) -> None:
    if promo_code := priced_line.promo_code:
        promo_cents = line.promo_cents + priced_line.promo_cents
        ledger.set_line_promo(line, promo_cents, promo_code.id, promo_code.code)
    if manual_cents := priced_line.discount_cents - priced_line.promo_cents:
        discount_cents = line.discount_cents + manual_cents
        ledger.set_line_discount(line, discount_cents, priced_line.discount_reason)


def add_own_line(ledger: Ledger, bill: Bill, priced_line: PricedLine) -> None:
    line = Line(
        kind=priced_line.kind,
        product_id=priced_line.product.id if priced_line.product else None,
        ticket_type_id=priced_line.ticket_type_id,
        label=priced_line.label,
        qty=priced_line.qty,
        unit_cents=priced_line.unit_cents,
        vat_rate=priced_line.vat_rate,
    )
    add_discount(ledger, ledger.add_line(bill, line), priced_line)


async def add_reservation(
    ledger: Ledger, slot: Slot, priced_lines: Sequence[PricedLine], customer_id: UUID | None
) -> ReservationAggregate:
    """A reservation has one line per ticket type, so repeated types are merged."""
    quantities: Counter[UUID] = Counter()
    for priced_line in priced_lines:
        if priced_line.ticket_type_id:
            quantities[priced_line.ticket_type_id] += priced_line.qty
    aggregate = await build_reservation(
        ledger,
        slot,
        quantities,
        customer_id=customer_id,
        source=ReservationSource.POS,
        status=ReservationStatus.PENDING,
    )
    lines = {line.ticket_type_id: line for line in aggregate.lines}
    for priced_line in priced_lines:
        add_discount(ledger, lines[priced_line.ticket_type_id], priced_line)
    return aggregate


async def build_sale(
    context: Context,
    location: Location,
    priced_lines: Sequence[PricedLine],
    *,
    till_id: UUID | None,
    customer_id: UUID | None,
) -> SaleAggregate:
    """The caller must then `reserve_capacity` for each reservation, in their order."""
    ledger = Ledger(context, location)
    bill = ledger.add_bill()
    for priced_line in priced_lines:
        if priced_line.slot is None:
            add_own_line(ledger, bill, priced_line)
    slots = {line.slot.id: line.slot for line in priced_lines if line.slot}
    reservations = [
        await add_reservation(
            ledger, slot, [line for line in priced_lines if line.slot is slot], customer_id
        )
        for _, slot in sorted(slots.items())
    ]
    sale = Sale(
        location_id=location.id,
        till_id=till_id,
        member_id=context.actor.member_id,
        customer_id=customer_id,
        bill_id=bill.id,
        bill_ids=list(ledger.bills),
        status=SaleStatus.OPEN,
        total_cents=ledger.total_cents,
        discount_cents=sum(line.discount_cents for line in ledger.lines),
        expires_at=context.now + HOLD_DURATION,
        business_date=ledger.business_date,
        created_at=context.now,
    )
    for aggregate in reservations:
        aggregate.reservation.sale_id = sale.id
        aggregate.reservation.hold_expires_at = sale.expires_at
    return SaleAggregate(context, context.add_record(sale), ledger, reservations)
