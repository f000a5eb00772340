from typing import Literal
from uuid import UUID

from gatehouse.core.schemas import Capacity, Instant, RequestModel, Version


class SlotCreate(RequestModel):
    activity_id: UUID
    starts_at: Instant
    # Defaults to the activity's capacity.
    capacity: Capacity | None = None


class SlotUpdate(RequestModel):
    version: Version
    status: Literal["open", "closed"] | None = None
    capacity: Capacity | None = None
