from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, Field

from gatehouse.audit.models import AuditAction
from gatehouse.core.pagination import PageQuery
from gatehouse.core.schemas import Instant, ResponseModel


def get_subject_type(action: AuditAction) -> str:
    return action.partition(".")[0]


SUBJECT_TYPES = sorted({get_subject_type(action) for action in AuditAction})


def validate_subject_type(subject_type: str) -> str:
    if subject_type not in SUBJECT_TYPES:
        raise ValueError(f"must be one of {', '.join(SUBJECT_TYPES)}")
    return subject_type


class AuditQuery(PageQuery):
    member_id: Annotated[UUID | None, Field(description="Who acted.")] = None
    subject_type: Annotated[str, AfterValidator(validate_subject_type)] | None = None
    location_id: UUID | None = None
    starts_at: Instant | None = None
    ends_at: Annotated[Instant | None, Field(description="Exclusive.")] = None


class AuditSubject(ResponseModel):
    name: str
    starts_at: Annotated[datetime | None, Field(description="For a slot.")] = None


class AuditEntryResponse(ResponseModel):
    id: UUID
    action: AuditAction
    subject_id: UUID
    subject: Annotated[AuditSubject | None, Field(description="Null if deleted or unnamed.")]
    member_name: Annotated[str | None, Field(description="Null if no member acted.")]
    approver_names: Annotated[list[str], Field(description="Who approved it with their PIN.")]
    location_name: str | None
    details: dict[str, Any]
    created_at: datetime


class AuditMember(ResponseModel):
    id: UUID
    display_name: str


class AuditFilterOptions(ResponseModel):
    members: list[AuditMember]
    subject_types: list[str]
