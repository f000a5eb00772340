from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StrictBool, model_validator

from gatehouse.core.schemas import (
    Cents,
    LocalDate,
    Name,
    Quantity,
    RequestModel,
    ResponseModel,
    Version,
)
from gatehouse.opening_hours.schemas import ClockTime, Weekdays

MAX_RULE_COUNT = 30
MAX_RULE_PRICE_COUNT = 100

ExpectedTotal = Annotated[
    Cents | None, Field(description="Refuses the request if the total is another one.")
]


class RulePrice(RequestModel):
    ticket_type_id: UUID
    min_party_size: Quantity = 1
    price_cents: Cents


class PriceRule(RequestModel):
    """Applies when its dates, its weekdays and its hours all match. Each is optional."""

    name: Name
    start_date: LocalDate | None = None
    end_date: Annotated[LocalDate | None, Field(description="Inclusive.")] = None
    repeats_yearly: Annotated[
        StrictBool, Field(description="Also applies on the same dates of every later year.")
    ] = False
    weekdays: Weekdays = Field([1, 2, 3, 4, 5, 6, 7])
    start_time: ClockTime | None = None
    end_time: Annotated[
        ClockTime | None, Field(description="Exclusive. Before startTime, it is on the next day.")
    ] = None
    prices: Annotated[list[RulePrice], Field(min_length=1, max_length=MAX_RULE_PRICE_COUNT)]

    @model_validator(mode="after")
    def validate_dates(self) -> Self:
        start_date, end_date = self.start_date, self.end_date
        if start_date and end_date and end_date < start_date:
            raise ValueError("endDate must not precede startDate")
        if self.repeats_yearly and not (
            start_date
            and end_date
            and (end_date.year - 1, end_date.month, end_date.day) < start_date.timetuple()[:3]
        ):
            raise ValueError("repeatsYearly requires startDate and endDate less than a year apart")
        return self

    @model_validator(mode="after")
    def validate_hours(self) -> Self:
        if (self.start_time is None) != (self.end_time is None):
            raise ValueError("startTime and endTime are required together")
        if self.start_time is not None and self.start_time == self.end_time:
            raise ValueError("endTime must differ from startTime")
        return self

    @model_validator(mode="after")
    def validate_prices(self) -> Self:
        keys = {(price.ticket_type_id, price.min_party_size) for price in self.prices}
        if len(keys) < len(self.prices):
            raise ValueError("prices must not repeat a ticketTypeId with the same minPartySize")
        return self


class PriceListReplace(RequestModel):
    version: Version
    rules: Annotated[
        list[PriceRule], Field(max_length=MAX_RULE_COUNT, description="By descending priority.")
    ]


class PriceListResponse(ResponseModel):
    activity_id: UUID
    rules: list[PriceRule]
    version: int


class DayPricesQuery(RequestModel):
    location_id: UUID
    date: LocalDate


class PriceTier(ResponseModel):
    min_party_size: int
    unit_cents: int
    rule_name: Annotated[str | None, Field(description="Null for the standard price.")]


class TicketTypePrice(ResponseModel):
    ticket_type_id: UUID
    tiers: Annotated[list[PriceTier], Field(description="By ascending party size, from 1.")]


class PricePeriod(ResponseModel):
    start_time: ClockTime
    end_time: Annotated[ClockTime | None, Field(description="Exclusive. Null at the day's end.")]
    prices: list[TicketTypePrice]


class ActivityDayPrices(ResponseModel):
    activity_id: UUID
    periods: Annotated[list[PricePeriod], Field(description="In order, covering the whole day.")]


class QuoteLine(ResponseModel):
    ticket_type_id: UUID
    label: str
    qty: int
    unit_cents: int
    total_cents: int


class PriceQuote(ResponseModel):
    lines: Annotated[list[QuoteLine], Field(description="Includes the requested lines of qty 0.")]
    total_cents: int


class ChangeQuote(PriceQuote):
    previous_total_cents: int
