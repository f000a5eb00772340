from typing import Literal
from uuid import UUID

from gatehouse.catalog.schemas import DurationMinutes
from gatehouse.core.schemas import Capacity, Instant, RequestModel, Version


class SlotCreate(RequestModel):
    activity_id: UUID
    starts_at: Instant
    # Defaults to the activity's capacity.
    capacity: Capacity | None = None
    # Defaults to the activity's duration.
    duration_min: DurationMinutes | None = None


class SlotUpdate(RequestModel):
    version: Version
    status: Literal["open", "closed"] | None = None
    capacity: Capacity | None = None
