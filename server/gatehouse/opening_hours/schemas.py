import re
from datetime import date, datetime, time
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    PlainSerializer,
    StrictBool,
    WithJsonSchema,
)

from gatehouse.catalog.schemas import ActivityResponse
from gatehouse.core.schemas import LocalDate, RequestModel, ResponseModel, SingleLineText, Version


def require_clock_format(value: object) -> object:
    if isinstance(value, time) or (isinstance(value, str) and re.fullmatch(r"\d\d:\d\d", value)):
        return value
    raise ValueError("expected HH:MM")


ClockTime = Annotated[
    time,
    BeforeValidator(require_clock_format),
    PlainSerializer(lambda value: f"{value:%H:%M}", when_used="json"),
    WithJsonSchema({"type": "string", "description": 'Local wall-clock time, such as "09:30".'}),
]
Weekday = Annotated[int, Field(strict=True, ge=1, le=7, description="Monday is 1.")]
SortedUnique = AfterValidator(lambda values: sorted(set(values)))
Weekdays = Annotated[list[Weekday], Field(min_length=1, max_length=7), SortedUnique]


class OpeningRuleFields(RequestModel):
    """Timed admission takes `startTimes`, or `openingTime`, `closingTime` and `intervalMin`.

    Open admission takes `openingTime` and `closingTime`. A season needs `endDate`.
    """

    name: SingleLineText = ""
    is_season: StrictBool = False
    start_date: LocalDate
    end_date: LocalDate | None = None
    weekdays: Weekdays
    start_times: Annotated[list[ClockTime], Field(max_length=144), SortedUnique] = Field([])
    opening_time: ClockTime | None = None
    closing_time: ClockTime | None = None
    interval_min: Annotated[int, Field(strict=True, ge=10, le=24 * 60)] | None = None


class OpeningRuleCreate(OpeningRuleFields):
    activity_id: UUID


class OpeningRuleReplace(OpeningRuleFields):
    version: Version


class OpeningRuleResponse(ResponseModel):
    id: UUID
    activity_id: UUID
    name: str
    is_season: bool
    start_date: date
    end_date: date | None
    weekdays: list[int]
    start_times: list[ClockTime]
    opening_time: ClockTime | None
    closing_time: ClockTime | None
    interval_min: int | None
    version: int


class KeepReason(StrEnum):
    BOOKED = "booked"
    MANUAL_CLOSE = "manual_close"
    MANUAL_CAPACITY = "manual_capacity"


class KeptSlot(ResponseModel):
    id: UUID
    activity_name: str
    starts_at: datetime
    booked_count: int
    reason: KeepReason


class SlotChanges(ResponseModel):
    added_count: int
    removed_count: int
    kept_count: int
    kept_slots: list[KeptSlot] = Field(description="The first 50 that do not follow the change.")


class SavedOpeningRule(OpeningRuleResponse):
    slot_changes: SlotChanges


class UpdatedActivity(ActivityResponse):
    slot_changes: SlotChanges


class OpeningRulePreviewRequest(RequestModel):
    """`rule` alone previews a creation, `ruleId` alone a deletion, and both a replacement."""

    activity_id: UUID
    rule_id: UUID | None = None
    rule: OpeningRuleFields | None = None


class PreviewSlot(ResponseModel):
    starts_at: datetime
    ends_at: datetime


class PreviewDay(ResponseModel):
    business_date: date
    slots: list[PreviewSlot]


class OpeningRulePreview(ResponseModel):
    days: list[PreviewDay] = Field(description="The rule's first week from today, by all rules.")
    slot_changes: SlotChanges


class LocationDateRange(RequestModel):
    location_id: UUID
    activity_id: Annotated[UUID | None, Field(description="Null means every activity.")] = None
    start_date: LocalDate
    end_date: LocalDate


class ClosureCreate(LocationDateRange):
    reason: SingleLineText = ""


class ClosureResponse(ResponseModel):
    id: UUID
    activity_id: UUID | None
    start_date: date
    end_date: date
    reason: str


class SavedClosure(ClosureResponse):
    slot_changes: SlotChanges


class SlotRangeStatus(LocationDateRange):
    status: Literal["open", "closed"]


class SlotRangeResult(ResponseModel):
    slot_count: int = Field(description="The number of slots whose status changed.")
    booked_count: int
