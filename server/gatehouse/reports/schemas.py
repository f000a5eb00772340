from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from gatehouse.billing.models import PaymentMethod
from gatehouse.core.schemas import LocalDate, RequestModel, ResponseModel

MAX_DAY_COUNT = 1_100


class Period(RequestModel):
    """A range of the locations' calendar days, inclusive."""

    start_date: Annotated[LocalDate, Field(alias="from")]
    end_date: Annotated[LocalDate, Field(alias="to")]

    @field_validator("end_date")
    @classmethod
    def validate_end_date(cls, end_date: date, info: ValidationInfo) -> date:
        start_date = info.data.get("start_date", end_date)
        if not 0 <= (end_date - start_date).days < MAX_DAY_COUNT:
            raise ValueError(f"must be 0 to {MAX_DAY_COUNT - 1} days after from={start_date}")
        return end_date


class DashboardQuery(Period):
    location_id: Annotated[
        UUID | None, Field(description="Defaults to all of the member's locations.")
    ] = None


class KeyFigures(ResponseModel):
    revenue_cents: int
    visitor_count: int
    average_basket_cents: Annotated[int | None, Field(description="Null when nobody paid.")]
    occupancy_percent: Annotated[float | None, Field(description="Null without timed slots.")]


class DayFigures(ResponseModel):
    business_date: date
    revenue_cents: int
    visitor_count: int


class NamedRevenue(ResponseModel):
    """Activities or products of the same name at several locations share a row."""

    name: Annotated[str | None, Field(description="Null for the free lines of invoices.")]
    revenue_cents: int


class TenderRevenue(ResponseModel):
    method: PaymentMethod
    revenue_cents: int


class SourceRevenue(ResponseModel):
    source: Literal["widget", "pos", "staff", "invoice"]
    revenue_cents: int


class Dashboard(KeyFigures):
    """Each revenue breakdown adds up to `revenueCents`, and lists the largest first."""

    previous: Annotated[KeyFigures, Field(description="The equally long period just before.")]
    days: list[DayFigures]
    locations: list[NamedRevenue]
    activities: list[NamedRevenue]
    products: list[NamedRevenue]
    tenders: list[TenderRevenue]
    sources: list[SourceRevenue]
    visitors_by_weekday: Annotated[list[int], Field(description="Seven counts, from Monday.")]
    visitors_by_hour: Annotated[list[int], Field(description="24 counts, by local check-in time.")]
