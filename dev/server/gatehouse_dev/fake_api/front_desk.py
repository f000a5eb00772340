"""Sign-in, slots and customers, served from memory. They store input and enforce no rules."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from gatehouse.auth.schemas import CurrentMember, SignInResponse
from gatehouse.catalog.schemas import ActivityResponse
from gatehouse.core.database import generate_id
from gatehouse.core.pagination import Page
from gatehouse.customers.schemas import CustomerCreate, CustomerResponse
from gatehouse.daily_plan.schemas import DaySummary, SlotQuery, SlotResponse
from gatehouse.scheduling.schemas import SlotUpdate
from gatehouse.venues.schemas import LocationResponse
from gatehouse_dev.fake_api.store import FakeStore

router = APIRouter()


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


@router.get("/customers/{customer_id}")
async def get_customer(customer_id: UUID, store: FakeStore) -> CustomerResponse:
    return store.customers[customer_id]
