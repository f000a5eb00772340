from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from gatehouse.catalog.models import Admission
from gatehouse.core.schemas import (
    Capacity,
    Cents,
    MultilineText,
    Name,
    Quantity,
    RequestModel,
    ResponseModel,
    VatRate,
)
from gatehouse.core.updates import UpdateRequest

DurationMinutes = Annotated[int, Field(strict=True, ge=1, le=24 * 60)]


class ActivityCreate(RequestModel):
    location_id: UUID
    name: Name
    duration_min: DurationMinutes
    capacity: Capacity
    online_sellable: StrictBool
    admission: Admission = Admission.TIMED
    is_private: StrictBool = False
    min_party_size: Quantity = 1
    description: MultilineText = ""
    photo_file_id: UUID | None = None


class ActivityUpdate(UpdateRequest):
    clearable_fields = frozenset({"photo_file_id"})

    name: Name | None = None
    duration_min: DurationMinutes | None = None
    capacity: Capacity | None = None
    online_sellable: StrictBool | None = None
    admission: Admission | None = None
    is_private: StrictBool | None = None
    min_party_size: Quantity | None = None
    description: MultilineText | None = None
    photo_file_id: UUID | None = None
    archived: StrictBool | None = None


class ActivityQuery(RequestModel):
    location_id: UUID


class TicketTypeCreate(RequestModel):
    activity_id: UUID
    label: Name
    price_cents: Cents
    vat_rate: VatRate
    staff_only: StrictBool = False


class TicketTypeUpdate(UpdateRequest):
    label: Name | None = None
    price_cents: Cents | None = None
    vat_rate: VatRate | None = None
    staff_only: StrictBool | None = None
    archived: StrictBool | None = None


class TicketTypeResponse(ResponseModel):
    id: UUID
    activity_id: UUID
    label: str
    price_cents: int
    vat_rate: VatRate
    staff_only: bool
    archived: bool
    version: int


class ActivityResponse(ResponseModel):
    id: UUID
    location_id: UUID
    name: str
    duration_min: int
    capacity: int
    admission: Admission
    is_private: Annotated[
        bool, Field(description="One party per slot, of at most `capacity` people.")
    ] = False
    min_party_size: Annotated[int, Field(description="Applies only if `isPrivate`.")] = 1
    online_sellable: bool
    description: str
    photo_file_id: UUID | None
    archived: bool
    version: int
    ticket_types: list[TicketTypeResponse]
