from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import Base, OrganizationRecord, create_foreign_key
from gatehouse.core.schemas import Language


class DataRequestKind(StrEnum):
    ACCOUNTING_EXPORT = "accounting_export"
    DELETION = "deletion"


class DataRequestStatus(StrEnum):
    REQUESTED = "requested"
    # A deletion that an owner has confirmed, and whose job has not run yet.
    CONFIRMED = "confirmed"
    DONE = "done"
    DECLINED = "declined"
    # An export whose files were deleted.
    EXPIRED = "expired"


class ExportFile(StrEnum):
    TRANSACTIONS = "transactions"
    INVOICES = "invoices"
    JOURNAL = "journal"


class DataRequest(OrganizationRecord):
    __tablename__ = "data_requests"
    __table_args__ = (Index(None, "organization_id", "kind", "id"),)

    kind: Mapped[DataRequestKind]
    status: Mapped[DataRequestStatus]
    requested_by: Mapped[UUID] = create_foreign_key("members")
    created_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]

    # An export's period, the requester's locations, and the language of its headers and numbers.
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    location_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    language: Mapped[Language | None]

    # A deletion has exactly one of these.
    customer_id: Mapped[UUID | None] = create_foreign_key("customers")
    member_id: Mapped[UUID | None] = create_foreign_key("members")


class ExportChunk(Base):
    """A part of an exported file, so that neither writing nor downloading holds all of it."""

    __tablename__ = "export_chunks"

    data_request_id: Mapped[UUID] = create_foreign_key("data_requests", primary_key=True)
    file: Mapped[ExportFile] = mapped_column(primary_key=True)
    chunk_index: Mapped[int] = mapped_column(primary_key=True)
    content: Mapped[bytes]
