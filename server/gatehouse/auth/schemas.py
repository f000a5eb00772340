from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from gatehouse.core.permissions import APPROVABLE_PERMISSIONS, Permission, Role
from gatehouse.core.schemas import Email, Language, RequestModel, ResponseModel

Pin = Annotated[str, StringConstraints(pattern=r"^[0-9]{4,6}$")]


class SignInCodeRequest(RequestModel):
    email: Email
    # The language of the e-mail; defaults to the organization's.
    language: Language | None = None


class SignInRequest(RequestModel):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]
    organization_id: UUID | None = None


class SignInResponse(ResponseModel):
    token: str


class OrganizationSummary(ResponseModel):
    id: UUID
    name: str


class CurrentMember(ResponseModel):
    id: UUID
    display_name: str
    email: str
    language: Language | None = None
    role: Role
    permissions: list[Permission]
    organization: OrganizationSummary
    has_pin: bool = False
    till_id: Annotated[UUID | None, Field(description="The till that the device is bound to.")] = (
        None
    )
    is_delegated: Annotated[
        bool, Field(description="True when this member unlocked another member's device by PIN.")
    ] = False


class PinUpdate(RequestModel):
    pin: Pin


class PinHolder(ResponseModel):
    id: UUID
    display_name: str
    role: Role
    has_pin: bool


def check_approvable(permission: Permission) -> Permission:
    if permission not in APPROVABLE_PERMISSIONS:
        raise ValueError(f"must be one of {', '.join(sorted(APPROVABLE_PERMISSIONS))}")
    return permission


class ApproverQuery(RequestModel):
    location_id: UUID
    permission: Annotated[Permission, AfterValidator(check_approvable)]


class ApprovalCreate(ApproverQuery):
    member_id: UUID
    pin: Pin


class ApprovalResponse(ResponseModel):
    id: UUID
    expires_at: datetime
