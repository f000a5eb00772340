from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from gatehouse.core.schemas import (
    Instant,
    LocalDate,
    RequestModel,
    ResponseModel,
    SingleLineText,
    Version,
)


class ResourceResponse(ResponseModel):
    id: UUID
    location_id: UUID
    name: str
    kind: str
    quantity: int
    version: int


class ShiftFields(RequestModel):
    member_id: UUID
    resource_id: UUID | None = None
    activity_id: UUID | None = None
    starts_at: Instant
    ends_at: Instant
    note: SingleLineText = ""


class ShiftCreate(ShiftFields):
    location_id: UUID


class ShiftUpdate(ShiftFields):
    version: Version


class ShiftResponse(ResponseModel):
    id: UUID
    location_id: UUID
    member_id: UUID
    resource_id: UUID | None
    activity_id: UUID | None
    starts_at: datetime
    ends_at: datetime
    note: str
    version: int


class Week(RequestModel):
    location_id: UUID
    start_date: Annotated[LocalDate, Field(description="The first of seven local days.")]


class WeekCopyResult(ResponseModel):
    copied_count: int
    skipped_count: int


class ScheduledShift(ShiftResponse):
    """A shift at another location carries only its member, its times and its location."""

    business_date: Annotated[date, Field(description="In the requested location's time zone.")]
    member_name: str
    location_name: str
    resource_name: str | None
    activity_name: str | None


class ScheduledMember(ResponseModel):
    id: UUID
    display_name: str
    is_assignable: Annotated[bool, Field(description="Active, and works at this location.")]
    scheduled_min: Annotated[int, Field(description="Over all locations; overlaps count once.")]


class ConflictKind(StrEnum):
    MEMBER = "member"
    RESOURCE = "resource"


class ShiftConflict(ResponseModel):
    kind: ConflictKind
    shifts: Annotated[
        list[ScheduledShift], Field(description="By start; each overlaps at least one other.")
    ]


class WeekSchedule(ResponseModel):
    start_date: date
    members: list[ScheduledMember]
    resources: list[ResourceResponse]
    shifts: list[ScheduledShift]
    conflicts: list[ShiftConflict]


class ActivityDay(ResponseModel):
    """One activity's slots on one day, without the cancelled ones."""

    activity_id: UUID
    activity_name: str
    business_date: date
    starts_at: datetime
    ends_at: datetime
    slot_count: int
    open_slot_count: int
    booked_slot_count: int
    is_private: bool
    booked_count: int
    capacity: int


class Guide(ResponseModel):
    id: UUID
    display_name: str
