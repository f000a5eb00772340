"""The dashboard and data requests, served from memory. A request is only recorded."""

from collections import Counter
from datetime import date
from typing import Annotated

from fastapi import APIRouter, Body, Query

from gatehouse.core.clock import get_current_time
from gatehouse.core.database import generate_id
from gatehouse.core.pagination import Page
from gatehouse.data_requests.models import DataRequestStatus
from gatehouse.data_requests.schemas import (
    DataRequestCreate,
    DataRequestQuery,
    DataRequestResponse,
    ExportCreate,
)
from gatehouse.reports.schemas import (
    Dashboard,
    DashboardQuery,
    DayFigures,
    KeyFigures,
    TenderRevenue,
)
from gatehouse.reports.scope import ReportScope
from gatehouse_dev.fake_api.store import FakeStore

router = APIRouter()


@router.get("/dashboard")
async def get_dashboard(query: Annotated[DashboardQuery, Query()], store: FakeStore) -> Dashboard:
    """Only revenue is computed, as the sum of the payments."""
    payment_lists = [
        *(sale.payments for sale in store.sales.values()),
        *(reservation.payments for reservation in store.reservations.values()),
    ]
    cents_by_date: Counter[date] = Counter()
    cents_by_method: Counter[str] = Counter()
    for payments in payment_lists:
        for payment in payments:
            if query.start_date <= payment.business_date <= query.end_date:
                cents_by_date[payment.business_date] += payment.amount_cents
                cents_by_method[payment.method] += payment.amount_cents
    empty_figures = KeyFigures(
        revenue_cents=0, visitor_count=0, average_basket_cents=None, occupancy_percent=None
    )
    return Dashboard.from_record(
        empty_figures,
        revenue_cents=cents_by_date.total(),
        previous=empty_figures,
        days=[
            DayFigures(business_date=day, revenue_cents=cents_by_date[day], visitor_count=0)
            for day in ReportScope([], query.start_date, query.end_date).list_dates()
        ],
        tenders=[
            TenderRevenue(method=method, revenue_cents=cents)
            for method, cents in cents_by_method.most_common()
        ],
        locations=[],
        activities=[],
        products=[],
        sources=[],
        visitors_by_weekday=[0] * 7,
        visitors_by_hour=[0] * 24,
    )


@router.get("/data-requests")
async def list_data_requests(
    query: Annotated[DataRequestQuery, Query()], store: FakeStore
) -> Page[DataRequestResponse]:
    return Page(items=[item for item in store.data_requests if item.kind is query.kind])


@router.post("/data-requests", status_code=201)
async def create_data_request(
    body: Annotated[DataRequestCreate, Body()], store: FakeStore
) -> DataRequestResponse:
    values = dict.fromkeys(DataRequestResponse.model_fields) | body.model_dump()
    if not isinstance(body, ExportCreate):
        customer = store.customers[body.customer_id] if body.customer_id else None
        values["subject_name"] = customer.name if customer else store.member.display_name
    values |= {
        "id": generate_id(),
        "status": DataRequestStatus.REQUESTED,
        "requested_by": store.member.id,
        "requester_name": store.member.display_name,
        "created_at": get_current_time(),
    }
    store.data_requests.insert(0, DataRequestResponse.model_validate(values))
    return store.data_requests[0]
