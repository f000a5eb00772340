from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from gatehouse.catalog.models import Admission
from gatehouse.core.schemas import LocalDate, RequestModel, ResponseModel
from gatehouse.scheduling.models import CancellationReason, SlotStatus


class SlotQuery(RequestModel):
    location_id: UUID
    date: LocalDate
    reservation_id: Annotated[
        UUID | None, Field(description="Counts what this reservation occupies as available.")
    ] = None


class SlotResponse(ResponseModel):
    id: UUID
    location_id: UUID
    activity_id: UUID
    activity_name: str
    admission: Admission
    starts_at: datetime
    ends_at: datetime
    business_date: date
    status: SlotStatus
    cancellation_reason: Annotated[
        CancellationReason | None, Field(description="Set if staff cancelled the slot.")
    ] = None
    is_generated: Annotated[bool, Field(description="False for a one-off slot.")] = False
    capacity: int
    booked_count: int
    available_count: int
    is_private: Annotated[
        bool, Field(description="One party, of at most `capacity` people, takes the whole slot.")
    ] = False
    min_party_size: int = 1
    limiting_resource_name: Annotated[
        str | None, Field(description="The shared resource that lowers `availableCount`.")
    ] = None
    checked_in_count: int
    due_cents: Annotated[int | None, Field(description="Null without `amount.view`.")]
    version: int


class DayQuery(RequestModel):
    location_id: UUID
    start_date: LocalDate
    day_count: Annotated[int, Field(ge=1, le=62)]


class DaySummary(ResponseModel):
    business_date: date
    open_slot_count: int
    available_count: int
