"""The front desk's main calls, served from memory. They store input and enforce no rules."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request

from gatehouse.auth.schemas import CurrentMember, SignInResponse
from gatehouse.catalog.schemas import ActivityResponse
from gatehouse.core.clock import get_current_time
from gatehouse.core.codes import REFERENCE_LENGTH, generate_code, normalize_code
from gatehouse.core.database import generate_id
from gatehouse.core.pagination import Page
from gatehouse.customers.schemas import CustomerCreate, CustomerResponse
from gatehouse.daily_plan.schemas import DaySummary, SlotQuery, SlotResponse
from gatehouse.pricing.schemas import ActivityDayPrices, PriceQuote, QuoteLine
from gatehouse.reservations.schemas import (
    LineQuantity,
    PriceQuoteRequest,
    ReservationCreate,
    ReservationDetail,
    ReservationLine,
    ReservationQuery,
    ReservationSlot,
    ScanRequest,
    ScanResponse,
    ScanResult,
    sum_quantities,
)
from gatehouse.scheduling.schemas import SlotUpdate
from gatehouse.tickets.models import TicketStatus
from gatehouse.tickets.schemas import TicketResponse
from gatehouse.venues.schemas import LocationResponse
from gatehouse_dev.fake_api.store import Store

router = APIRouter()


async def get_store(request: Request) -> Store:
    store: Store = request.app.state.store
    return store


FakeStore = Annotated[Store, Depends(get_store)]


@router.get("/health")
@router.post("/auth/code", status_code=202)
@router.post("/auth/sign-out")
async def acknowledge_request() -> None:
    return None


@router.post("/auth/verify")
async def accept_any_code() -> SignInResponse:
    return SignInResponse(token="fake-token")


@router.get("/me")
async def get_current_member(store: FakeStore) -> CurrentMember:
    return store.member


@router.get("/locations")
async def list_locations(store: FakeStore) -> Page[LocationResponse]:
    return Page(items=[store.location])


@router.get("/activities")
async def list_activities(store: FakeStore) -> Page[ActivityResponse]:
    return Page(items=[store.activity])


@router.get("/days")
async def list_days(store: FakeStore) -> Page[DaySummary]:
    dates = sorted({slot.business_date for slot in store.slots.values()})
    return Page(
        items=[DaySummary(business_date=day, open_slot_count=1, available_count=1) for day in dates]
    )


@router.get("/slots")
async def list_slots(query: Annotated[SlotQuery, Query()], store: FakeStore) -> Page[SlotResponse]:
    return Page(items=[slot for slot in store.slots.values() if slot.business_date == query.date])


@router.get("/slots/{slot_id}")
async def get_slot(slot_id: UUID, store: FakeStore) -> SlotResponse:
    return store.slots[slot_id]


@router.patch("/slots/{slot_id}")
async def update_slot(slot_id: UUID, body: SlotUpdate, store: FakeStore) -> SlotResponse:
    values = body.model_dump(exclude_none=True) | {"version": body.version + 1}
    store.slots[slot_id] = SlotResponse.from_record(store.slots[slot_id], **values)
    return store.slots[slot_id]


@router.get("/customers")
async def list_customers(store: FakeStore) -> Page[CustomerResponse]:
    return Page(items=list(store.customers.values()))


@router.post("/customers", status_code=201)
async def create_customer(body: CustomerCreate, store: FakeStore) -> CustomerResponse:
    customer = CustomerResponse.from_record(body, id=generate_id(), version=1)
    store.customers[customer.id] = customer
    return customer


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


@router.get("/day-prices")
async def list_day_prices() -> Page[ActivityDayPrices]:
    return Page(items=[])


@router.post("/price-quotes")
async def create_price_quote(body: PriceQuoteRequest, store: FakeStore) -> PriceQuote:
    lines = quote_lines(store, body.lines)
    return PriceQuote(lines=lines, total_cents=sum(line.total_cents for line in lines))


@router.post("/reservations", status_code=201)
async def create_reservation(body: ReservationCreate, store: FakeStore) -> ReservationDetail:
    slot, customer = store.slots[body.slot_id], store.customers[body.customer_id]
    lines = [
        ReservationLine.from_record(
            line,
            id=generate_id(),
            discount_cents=0,
            discount_reason=None,
            promo_code=None,
            promo_cents=0,
        )
        for line in quote_lines(store, body.lines)
        if line.qty
    ]
    tickets = [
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
    slot.booked_count += len(tickets)
    slot.available_count -= len(tickets)
    store.reservations[reservation.id] = reservation
    return reservation


@router.post("/tickets/scan")
async def scan_ticket(body: ScanRequest, store: FakeStore) -> ScanResponse:
    tickets = {
        ticket.code: ticket for item in store.reservations.values() for ticket in item.tickets
    }
    ticket = tickets.get(normalize_code(body.code))
    if ticket is None:
        return ScanResponse(result=ScanResult.UNKNOWN)
    if ticket.used_at:
        return ScanResponse(result=ScanResult.ALREADY_USED, used_at=ticket.used_at)
    ticket.status, ticket.used_at = TicketStatus.USED, get_current_time()
    return ScanResponse(result=ScanResult.VALID)
