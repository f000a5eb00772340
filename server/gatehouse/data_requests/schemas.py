from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from gatehouse.core.pagination import PageQuery
from gatehouse.core.schemas import Language, RequestModel, ResponseModel
from gatehouse.data_requests.models import DataRequestKind, DataRequestStatus
from gatehouse.reports.schemas import Period


class ExportCreate(Period):
    kind: Literal["accounting_export"]
    language: Annotated[
        Language | None,
        Field(description="Sets headers and separators. Defaults to the organization's."),
    ] = None


class DeletionCreate(RequestModel):
    kind: Literal["deletion"]
    customer_id: Annotated[
        UUID | None, Field(description="Without it, the request is for the calling member.")
    ] = None


DataRequestCreate = Annotated[ExportCreate | DeletionCreate, Field(discriminator="kind")]


class DataRequestQuery(PageQuery):
    kind: DataRequestKind


class DataRequestResponse(ResponseModel):
    id: UUID
    kind: DataRequestKind
    status: DataRequestStatus
    requested_by: UUID
    requester_name: str
    created_at: datetime
    completed_at: datetime | None
    start_date: date | None
    end_date: date | None
    language: Language | None
    customer_id: UUID | None
    member_id: UUID | None
    subject_name: Annotated[str | None, Field(description="Whose data a deletion concerns.")]


class DeletionPreview(ResponseModel):
    """The counts are zero for a member."""

    reservation_count: int = 0
    upcoming_reservation_count: int = 0
    erased_document_count: int = 0
    kept_document_count: Annotated[int, Field(description="Issued invoices and credit notes.")] = 0
