from typing import Literal
from uuid import UUID

from gatehouse.core.changes import Entity
from gatehouse.core.schemas import RequestModel, ResponseModel


class LiveAuthentication(RequestModel):
    """The client's first and only message."""

    token: str


class EntityChange(ResponseModel):
    entity: Entity
    id: UUID


class LiveMessage(ResponseModel):
    """`refetch` means that changes may have been missed; it is also the first message."""

    type: Literal["refetch", "changes", "heartbeat"]
    changes: list[EntityChange]
