from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from gatehouse.catalog.models import MAX_RESET_MIN, UseBasis
from gatehouse.core.schemas import Name, Quantity, RequestModel, ResponseModel, SingleLineText
from gatehouse.core.updates import UpdateRequest
from gatehouse.shifts.schemas import ResourceResponse

ResetMinutes = Annotated[int, Field(strict=True, ge=0, le=MAX_RESET_MIN)]
AllowConflicts = Annotated[
    StrictBool,
    Field(
        description="Save even if existing bookings then need more than the resource's quantity."
        " Needs `reservation.override_capacity`."
    ),
]


class ResourceCreate(RequestModel):
    location_id: UUID
    name: Name
    kind: SingleLineText = ""
    quantity: Quantity = 1


class ResourceUpdate(UpdateRequest):
    name: Name | None = None
    kind: SingleLineText | None = None
    quantity: Quantity | None = None
    allow_conflicts: AllowConflicts = False


class ResourceUseCreate(RequestModel):
    activity_id: UUID
    resource_id: UUID
    basis: UseBasis
    quantity: Quantity = 1
    reset_min: ResetMinutes = 0
    allow_conflicts: AllowConflicts = False


class ResourceUseUpdate(UpdateRequest):
    basis: UseBasis | None = None
    quantity: Quantity | None = None
    reset_min: ResetMinutes | None = None
    allow_conflicts: AllowConflicts = False


class ResourceUseResponse(ResponseModel):
    id: UUID
    activity_id: UUID
    resource_id: UUID
    basis: UseBasis
    quantity: Annotated[int, Field(description="The units taken for each slot or each person.")]
    reset_min: Annotated[int, Field(description="How long they stay taken after the slot.")]
    version: int


class ResourceQuery(RequestModel):
    location_id: UUID


class ResourceWithUses(ResourceResponse):
    uses: list[ResourceUseResponse]


class SlotUse(ResponseModel):
    """What one booked slot takes of one resource."""

    resource_id: UUID
    slot_id: UUID
    activity_name: str
    business_date: date
    starts_at: datetime
    ends_at: datetime
    released_at: Annotated[datetime, Field(description="`endsAt` plus the reset time.")]
    unit_count: int


class ResourceConflict(ResponseModel):
    """A period without a gap in which bookings need more than the resource's quantity."""

    starts_at: datetime
    ends_at: datetime
    peak_count: int
    slot_ids: list[UUID]


class ResourceDay(ResponseModel):
    resource_id: UUID
    business_date: date
    peak_count: Annotated[int, Field(description="The most units in use at once.")]
    uses: Annotated[list[SlotUse], Field(description="Of the slots that start on this day.")]
    conflicts: Annotated[list[ResourceConflict], Field(description="Those that involve `uses`.")]
