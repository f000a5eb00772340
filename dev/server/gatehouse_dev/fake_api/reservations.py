"""Reservations and check-in, served from memory. No capacity or date rule is enforced."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from gatehouse.core.clock import get_current_time
from gatehouse.core.codes import REFERENCE_LENGTH, generate_code, normalize_code
from gatehouse.core.database import generate_id
from gatehouse.core.pagination import Page
from gatehouse.daily_plan.schemas import SlotResponse
from gatehouse.pricing.schemas import PriceQuote, QuoteLine
from gatehouse.reservations.models import ReservationStatus
from gatehouse.reservations.schemas import (
    LineQuantity,
    PriceQuoteRequest,
    ReservationCreate,
    ReservationDetail,
    ReservationLine,
    ReservationQuery,
    ReservationSlot,
    ScannedReservation,
    ScannedTicket,
    ScanRequest,
    ScanResponse,
    ScanResult,
    sum_quantities,
)
from gatehouse.tickets.models import TicketStatus
from gatehouse.tickets.schemas import TicketResponse
from gatehouse_dev.fake_api.store import FakeStore, Store

router = APIRouter()


@router.get("/reservations")
async def list_reservations(
    query: Annotated[ReservationQuery, Query()], store: FakeStore
) -> Page[ReservationDetail]:
    reservations = store.reservations.values()
    return Page(items=[item for item in reservations if query.slot_id in (None, item.slot_id)])


@router.get("/reservations/{reservation_id}")
async def get_reservation(reservation_id: UUID, store: FakeStore) -> ReservationDetail:
    return store.reservations[reservation_id]


def quote_lines(store: Store, lines: list[LineQuantity]) -> list[QuoteLine]:
    quantities = sum_quantities(lines)
    return [
        QuoteLine(
            ticket_type_id=ticket_type.id,
            label=ticket_type.label,
            qty=quantities[ticket_type.id],
            unit_cents=ticket_type.price_cents,
            total_cents=quantities[ticket_type.id] * ticket_type.price_cents,
        )
        for ticket_type in store.activity.ticket_types
    ]


@router.post("/price-quotes")
async def create_price_quote(body: PriceQuoteRequest, store: FakeStore) -> PriceQuote:
    lines = quote_lines(store, body.lines)
    return PriceQuote(lines=lines, total_cents=sum(line.total_cents for line in lines))


def build_lines(store: Store, quantities: list[LineQuantity]) -> list[ReservationLine]:
    return [
        ReservationLine.from_record(
            line,
            id=generate_id(),
            discount_cents=0,
            discount_reason=None,
            promo_code=None,
            promo_cents=0,
        )
        for line in quote_lines(store, quantities)
        if line.qty
    ]


def build_tickets(lines: list[ReservationLine], slot: SlotResponse) -> list[TicketResponse]:
    return [
        TicketResponse.from_record(
            line,
            id=generate_id(),
            code=generate_code(),
            valid_date=slot.business_date,
            status=TicketStatus.VALID,
            used_at=None,
            used_by=None,
        )
        for line in lines
        for _ in range(line.qty)
    ]


def count_used_tickets(reservation: ReservationDetail) -> int:
    return sum(ticket.status is TicketStatus.USED for ticket in reservation.tickets)


def update_slot_counts(store: Store) -> None:
    for slot in store.slots.values():
        reservations = [item for item in store.reservations.values() if item.slot_id == slot.id]
        slot.booked_count = sum(item.participant_count for item in reservations)
        slot.available_count = max(slot.capacity - slot.booked_count, 0)
        slot.checked_in_count = sum(map(count_used_tickets, reservations))


@router.post("/reservations", status_code=201)
async def create_reservation(body: ReservationCreate, store: FakeStore) -> ReservationDetail:
    slot, customer = store.slots[body.slot_id], store.customers[body.customer_id]
    lines = build_lines(store, body.lines)
    tickets = build_tickets(lines, slot)
    total_cents = sum(line.total_cents or 0 for line in lines)
    reservation = ReservationDetail(
        kept_deposit_cents=0,
        id=generate_id(),
        ref=generate_code(REFERENCE_LENGTH),
        location_id=slot.location_id,
        slot_id=slot.id,
        slot=ReservationSlot.from_record(slot),
        customer_id=customer.id,
        customer_name=customer.name,
        customer=customer,
        status="confirmed",
        source="staff",
        sale_id=None,
        is_group=False,
        participant_count=len(tickets),
        lines=lines,
        tickets=tickets,
        total_cents=total_cents,
        paid_cents=0,
        balance_cents=total_cents,
        payments=[],
        history=[],
        note=body.note,
        hold_expires_at=None,
        version=1,
        created_at=get_current_time(),
    )
    store.reservations[reservation.id] = reservation
    update_slot_counts(store)
    return reservation


def use_tickets(
    store: Store, reservation: ReservationDetail, tickets: list[TicketResponse]
) -> None:
    for ticket in tickets:
        ticket.status, ticket.used_at = TicketStatus.USED, ticket.used_at or get_current_time()
    reservation.status = ReservationStatus.CHECKED_IN
    update_slot_counts(store)


@router.post("/reservations/{reservation_id}/check-in")
async def check_in_reservation(reservation_id: UUID, store: FakeStore) -> ReservationDetail:
    """Always checks in the whole party."""
    reservation = store.reservations[reservation_id]
    use_tickets(store, reservation, reservation.tickets)
    return reservation


def describe_ticket(reservation: ReservationDetail, ticket: TicketResponse) -> ScannedTicket:
    return ScannedTicket.from_record(
        ticket,
        activity_name=reservation.slot.activity_name,
        reservation=ScannedReservation.from_record(
            reservation,
            starts_at=reservation.slot.starts_at,
            checked_in_count=count_used_tickets(reservation),
            has_balance_due=(reservation.balance_cents or 0) > 0,
        ),
    )


@router.post("/tickets/scan")
async def scan_ticket(body: ScanRequest, store: FakeStore) -> ScanResponse:
    for reservation in store.reservations.values():
        for ticket in reservation.tickets:
            if ticket.code == normalize_code(body.code):
                result = ScanResult.ALREADY_USED if ticket.used_at else ScanResult.VALID
                use_tickets(store, reservation, [ticket])
                return ScanResponse(
                    result=result,
                    used_at=ticket.used_at,
                    ticket=describe_ticket(reservation, ticket),
                )
    return ScanResponse(result=ScanResult.UNKNOWN)
