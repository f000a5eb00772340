from typing import Annotated
from uuid import UUID

from pydantic import Field

from gatehouse.core.permissions import Role
from gatehouse.core.schemas import Email, Name, RequestModel, ResponseModel


class MemberCreate(RequestModel):
    display_name: Name
    email: Email
    role: Role
    location_ids: Annotated[list[UUID], Field(max_length=200)]


class MemberResponse(ResponseModel):
    id: UUID
    display_name: str
    email: str
    role: Role
    location_ids: list[UUID]
    active: bool
    version: int
