"""Turns a basket into lines with their slots, prices and discounts. Writes nothing."""

from collections import Counter
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from sqlalchemy import bindparam, select

from gatehouse.billing.amounts import compute_discount, compute_vat_totals, split_discount
from gatehouse.billing.models import LineKind
from gatehouse.catalog.models import Activity, Admission, TicketType
from gatehouse.core.clock import to_business_date, to_local_time
from gatehouse.core.context import Context
from gatehouse.core.database import LocationRecord
from gatehouse.core.errors import InvalidFieldError
from gatehouse.core.localization import Localizer
from gatehouse.core.schemas import MAX_AMOUNT_CENTS
from gatehouse.inventory.models import Product
from gatehouse.organizations.models import Location
from gatehouse.organizations.service import get_location, get_organization
from gatehouse.pricing.rules import Tariff, compute_ticket_price
from gatehouse.pricing.tariffs import get_tariffs
from gatehouse.promo_codes.discounts import compute_promo_shares
from gatehouse.promo_codes.models import PromoCode
from gatehouse.reservations.availability import IS_ACTIVITY_IN_DATE_RANGE, NOW, select_availability
from gatehouse.sales.errors import NoSlotAvailableError
from gatehouse.sales.promo_uses import get_live_promo_code
from gatehouse.sales.schemas import (
    Basket,
    SaleLineInput,
    SalePreview,
    SalePreviewLine,
    SalePreviewRequest,
)
from gatehouse.scheduling.models import Slot, SlotStatus

RecordT = TypeVar("RecordT", bound=LocationRecord)

AVAILABLE_COUNT = select_availability(IS_ACTIVITY_IN_DATE_RANGE).available_count
SELECT_NEXT_SLOT = (
    select(Slot)
    .where(
        IS_ACTIVITY_IN_DATE_RANGE,
        Slot.status == SlotStatus.OPEN,
        Slot.ends_at > NOW,
        bindparam("requested_count") <= AVAILABLE_COUNT,
    )
    .order_by(Slot.starts_at < NOW, Slot.starts_at)
    .limit(1)
)


@dataclass
class PricedLine:
    kind: LineKind
    label: str
    qty: int
    unit_cents: int
    vat_rate: Decimal
    product: Product | None = None
    ticket_type_id: UUID | None = None
    tariff: Tariff | None = None
    activity: Activity | None = None
    slot: Slot | None = None
    discount_cents: int = 0
    discount_reason: str | None = None
    promo_code: PromoCode | None = None
    # The part of `discount_cents` that `promo_code` gave.
    promo_cents: int = 0

    @property
    def total_cents(self) -> int:
        return self.qty * self.unit_cents - self.discount_cents


def check_sellable(location: Location, record: LocationRecord) -> None:
    description = f"{type(record).__name__} id={record.id}"
    if record.location_id != location.id:
        raise InvalidFieldError(field="lines", message=f"{description} is of another location")
    if isinstance(record, Product | TicketType | Activity) and record.archived:
        raise InvalidFieldError(field="lines", message=f"{description} is archived")


async def get_records(
    context: Context, location: Location, model: type[RecordT], ids: Collection[UUID | None]
) -> dict[UUID, RecordT]:
    records = await context.get_records(model, {record_id for record_id in ids if record_id})
    for record in records.values():
        check_sellable(location, record)
    return records


def price_product(product: Product, qty: int) -> PricedLine:
    return PricedLine(
        LineKind.GOODS, product.name, qty, product.price_cents, product.vat_rate, product
    )


def build_ticket_line(
    tariff: Tariff, activity: Activity, slot: Slot | None, qty: int
) -> PricedLine:
    """The line is priced by `price_tickets`, once its slot is known."""
    ticket_type = tariff.ticket_type
    if slot and slot.activity_id != activity.id:
        raise InvalidFieldError(
            field="lines", message=f"ticketTypeId={ticket_type.id} is not of the slot's activity"
        )
    return PricedLine(
        LineKind.SERVICE,
        ticket_type.label,
        qty,
        0,
        ticket_type.vat_rate,
        ticket_type_id=ticket_type.id,
        tariff=tariff,
        activity=activity,
        slot=slot,
    )


async def price_lines(
    context: Context, location: Location, inputs: Sequence[SaleLineInput]
) -> list[PricedLine]:
    products = await get_records(context, location, Product, [row.product_id for row in inputs])
    slots = await get_records(context, location, Slot, [row.slot_id for row in inputs])
    tariffs = await get_tariffs(
        context, {row.ticket_type_id for row in inputs if row.ticket_type_id}
    )
    for tariff in tariffs.values():
        check_sellable(location, tariff.ticket_type)
    activities = await get_records(
        context, location, Activity, [row.ticket_type.activity_id for row in tariffs.values()]
    )
    gift_card_label = ""
    if any(row.gift_card_amount_cents for row in inputs):
        localizer = Localizer((await get_organization(context)).language)
        gift_card_label = localizer.translate_text("sales.gift_card_label")
    lines = []
    for row in inputs:
        if row.product_id:
            lines.append(price_product(products[row.product_id], row.qty))
        elif row.ticket_type_id:
            tariff = tariffs[row.ticket_type_id]
            slot = slots[row.slot_id] if row.slot_id else None
            activity = activities[tariff.ticket_type.activity_id]
            lines.append(build_ticket_line(tariff, activity, slot, row.qty))
        elif amount_cents := row.gift_card_amount_cents:
            # VAT is due when the card is spent, not when it is sold.
            lines.append(
                PricedLine(LineKind.GIFT_CARD, gift_card_label, 1, amount_cents, Decimal(0))
            )
    return lines


async def find_next_slot(
    context: Context, location: Location, activity: Activity, requested_count: int
) -> Slot:
    """Return today's next slot with room, or else the one in progress."""
    today = to_business_date(context.now, location.timezone)
    slot = await context.db_session.scalar(
        SELECT_NEXT_SLOT,
        {
            "location_id": location.id,
            "first_date": today,
            "last_date": today,
            "activity_id": activity.id,
            "now": context.now,
            "requested_count": requested_count,
        },
    )
    if slot is None:
        raise NoSlotAvailableError(activity_name=activity.name, requested_count=requested_count)
    return slot


async def assign_slots(context: Context, location: Location, lines: Sequence[PricedLine]) -> None:
    """Put an activity's timed tickets that name no slot in the same one."""
    counts: Counter[Activity] = Counter()
    for line in lines:
        if line.activity and line.activity.admission is Admission.TIMED and not line.slot:
            counts[line.activity] += line.qty
    for activity, count in counts.items():
        slot = await find_next_slot(context, location, activity, count)
        for line in lines:
            if line.activity is activity and not line.slot:
                line.slot = slot


def price_tickets(context: Context, location: Location, lines: Sequence[PricedLine]) -> None:
    """A party is an activity's tickets for one slot. Without a slot, they are for today."""
    party_sizes: Counter[tuple[Activity | None, Slot | None]] = Counter()
    for line in lines:
        party_sizes[line.activity, line.slot] += line.qty
    for line in lines:
        if line.tariff:
            starts_at = line.slot.starts_at if line.slot else context.now
            price = compute_ticket_price(line.tariff, to_local_time(starts_at, location.timezone))
            line.unit_cents = price.get_unit_cents(party_sizes[line.activity, line.slot])


def apply_promo_code(promo_code: PromoCode, lines: Sequence[PricedLine]) -> None:
    amounts = [(line.activity.id if line.activity else None, line.total_cents) for line in lines]
    for line, share_cents in zip(lines, compute_promo_shares(promo_code, amounts), strict=True):
        line.promo_code = promo_code
        line.discount_cents = line.promo_cents = share_cents


def apply_discounts(basket: Basket, lines: Sequence[PricedLine]) -> None:
    for row, line in zip(basket.lines, lines, strict=True):
        if row.discount:
            line.discount_cents += compute_discount(row.discount, line.total_cents)
            line.discount_reason = row.discount.reason
    if basket.discount:
        totals = [0 if line.kind is LineKind.GIFT_CARD else line.total_cents for line in lines]
        for line, share_cents in zip(lines, split_discount(basket.discount, totals), strict=True):
            if share_cents:
                line.discount_cents += share_cents
                line.discount_reason = line.discount_reason or basket.discount.reason


async def price_basket(
    context: Context, location: Location, basket: Basket, promo_code: PromoCode | None = None
) -> list[PricedLine]:
    """Return one line for each of `basket.lines`, in the same order."""
    lines = await price_lines(context, location, basket.lines)
    await assign_slots(context, location, lines)
    price_tickets(context, location, lines)
    if sum(line.total_cents for line in lines) > MAX_AMOUNT_CENTS:
        raise InvalidFieldError(
            field="lines", message=f"the total must not exceed {MAX_AMOUNT_CENTS} cents"
        )
    if promo_code:
        apply_promo_code(promo_code, lines)
    apply_discounts(basket, lines)
    return lines


async def preview_sale(context: Context, request: SalePreviewRequest) -> SalePreview:
    location = await get_location(context, request.location_id)
    promo_code = None
    if request.promo_code:
        promo_code = await get_live_promo_code(context, location, request.promo_code)
    lines = await price_basket(context, location, request, promo_code)
    return SalePreview(
        lines=[
            SalePreviewLine.from_record(
                line,
                slot_id=line.slot.id if line.slot else None,
                starts_at=line.slot.starts_at if line.slot else None,
            )
            for line in lines
        ],
        subtotal_cents=sum(line.qty * line.unit_cents for line in lines),
        discount_cents=sum(line.discount_cents for line in lines),
        promo_code=promo_code.code if promo_code else None,
        promo_cents=sum(line.promo_cents for line in lines),
        total_cents=sum(line.total_cents for line in lines),
        vat=compute_vat_totals(
            (line.vat_rate, line.total_cents)
            for line in lines
            if line.kind is not LineKind.GIFT_CARD
        ),
    )
