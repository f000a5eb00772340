from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from gatehouse.core.permissions import Permission, Role
from gatehouse.core.schemas import Email, Name, RequestModel, ResponseModel, Version

LocationIds = Annotated[list[UUID], Field(max_length=200)]


class MemberCreate(RequestModel):
    display_name: Name
    email: Email
    role: Role
    location_ids: LocationIds


class MemberUpdate(RequestModel):
    version: Version
    display_name: Name | None = None
    email: Annotated[
        Email | None, Field(description="Signs the member out and invites the new address.")
    ] = None
    role: Annotated[Role | None, Field(description="Clears the member's overrides.")] = None
    location_ids: LocationIds | None = None
    active: StrictBool | None = None


class PermissionsUpdate(RequestModel):
    version: Version
    permissions: Annotated[
        list[Permission], Field(max_length=500, description="Everything that is to be allowed.")
    ]


class MemberResponse(ResponseModel):
    id: UUID
    display_name: str
    email: str
    role: Role
    location_ids: list[UUID]
    active: bool
    permissions: Annotated[list[Permission], Field(description="With the overrides applied.")]
    override_count: int
    has_pin: bool
    device_count: Annotated[int, Field(description="The devices on which they are signed in.")]
    can_manage: Annotated[
        bool, Field(description="The caller holds all of their permissions and locations.")
    ]
    version: int


class RoleResponse(ResponseModel):
    role: Role
    permissions: list[Permission]
    default_permissions: list[Permission]
    version: int
