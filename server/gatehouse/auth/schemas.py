from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from gatehouse.core.permissions import Permission, Role
from gatehouse.core.schemas import Email, Language, RequestModel, ResponseModel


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
