"""The in-memory API's data, held as the server's response schemas."""

from dataclasses import dataclass, field
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from gatehouse.auth.schemas import CurrentMember, OrganizationSummary
from gatehouse.catalog.schemas import ActivityResponse, TicketTypeResponse
from gatehouse.core.clock import get_current_time, get_start_of_day, to_business_date
from gatehouse.core.database import generate_id
from gatehouse.core.permissions import Permission, Role
from gatehouse.customers.schemas import CustomerResponse
from gatehouse.daily_plan.schemas import SlotResponse
from gatehouse.data_requests.schemas import DataRequestResponse
from gatehouse.documents.schemas import DocumentDetail
from gatehouse.inventory.schemas import ProductCreate, ProductResponse, StockMovementResponse
from gatehouse.reservations.schemas import ReservationDetail
from gatehouse.sales.schemas import SaleDetail
from gatehouse.tills.schemas import CashSessionResponse, TillResponse
from gatehouse.venues.schemas import LocationResponse

TIMEZONE = "Europe/Paris"


@dataclass
class Store:
    member: CurrentMember
    location: LocationResponse
    activity: ActivityResponse
    slots: dict[UUID, SlotResponse]
    till: TillResponse
    products: dict[UUID, ProductResponse]
    movements: list[StockMovementResponse] = field(default_factory=list)
    sales: dict[UUID, SaleDetail] = field(default_factory=dict)
    data_requests: list[DataRequestResponse] = field(default_factory=list)
    documents: dict[UUID, DocumentDetail] = field(default_factory=dict)
    customers: dict[UUID, CustomerResponse] = field(default_factory=dict)
    reservations: dict[UUID, ReservationDetail] = field(default_factory=dict)


def build_activity(location_id: UUID) -> ActivityResponse:
    activity_id = generate_id()
    return ActivityResponse(
        id=activity_id,
        location_id=location_id,
        name="Treetop course",
        duration_min=90,
        capacity=24,
        admission="timed",
        online_sellable=True,
        description="",
        photo_file_id=None,
        archived=False,
        version=1,
        ticket_types=[
            TicketTypeResponse(
                id=generate_id(),
                activity_id=activity_id,
                label=label,
                price_cents=price_cents,
                vat_rate="10",
                staff_only=False,
                archived=False,
                version=1,
            )
            for label, price_cents in [("Adult", 2500), ("Child", 1800)]
        ],
    )


def build_slot(activity: ActivityResponse, day_offset: int, hour: int) -> SlotResponse:
    business_date = to_business_date(get_current_time(), TIMEZONE) + timedelta(days=day_offset)
    starts_at = get_start_of_day(business_date, TIMEZONE) + timedelta(hours=hour)
    return SlotResponse(
        id=generate_id(),
        location_id=activity.location_id,
        activity_id=activity.id,
        activity_name=activity.name,
        admission=activity.admission,
        starts_at=starts_at,
        ends_at=starts_at + timedelta(minutes=activity.duration_min),
        business_date=business_date,
        status="open",
        capacity=activity.capacity,
        booked_count=0,
        available_count=activity.capacity,
        checked_in_count=0,
        due_cents=0,
        version=1,
    )


def build_product(request: ProductCreate) -> ProductResponse:
    is_low_stock = request.tracks_stock and request.stock_qty <= request.reorder_level
    return ProductResponse.from_record(
        request, id=generate_id(), is_low_stock=is_low_stock, archived=False, version=1
    )


def build_till(location_id: UUID) -> TillResponse:
    till_id = generate_id()
    return TillResponse(
        id=till_id,
        location_id=location_id,
        name="Front till",
        member_ids=[],
        printer_address=None,
        paper_width_mm=80,
        prints_by_default=False,
        checks_in_by_default=False,
        active=True,
        locked_at=None,
        current_member_id=None,
        version=1,
        cash_session=CashSessionResponse(
            id=generate_id(),
            till_id=till_id,
            number=1,
            opened_at=get_current_time(),
            opening_float_cents=10_000,
        ),
    )


def create_store() -> Store:
    location = LocationResponse(
        phone="",
        email="",
        id=generate_id(),
        name="Parc des Cimes",
        timezone=TIMEZONE,
        address="Sarlat",
        archived=False,
        version=1,
    )
    activity = build_activity(location.id)
    slots = [build_slot(activity, offset, hour) for offset in range(7) for hour in (10, 14, 18, 23)]
    member = CurrentMember(
        id=generate_id(),
        display_name="Claire Vasseur",
        email="owner@example.org",
        role=Role.OWNER,
        permissions=list(Permission),
        organization=OrganizationSummary(id=generate_id(), name="Vallée Aventures"),
    )
    product = build_product(
        ProductCreate(
            location_id=location.id, name="Mug", price_cents=1200, vat_rate="20", stock_qty=20
        )
    )
    return Store(
        member,
        location,
        activity,
        slots={slot.id: slot for slot in slots},
        till=build_till(location.id),
        products={product.id: product},
    )


async def get_store(request: Request) -> Store:
    store: Store = request.app.state.store
    return store


FakeStore = Annotated[Store, Depends(get_store)]
