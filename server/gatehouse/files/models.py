from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import OrganizationRecord


class FileKind(StrEnum):
    # A logo or a photo. Served without authentication, for the widget and for mail.
    IMAGE = "image"
    # A PDF or an image. Served only by the domain that refers to it.
    ATTACHMENT = "attachment"


class StoredFile(OrganizationRecord):
    __tablename__ = "files"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("NOT is_attached")),)

    kind: Mapped[FileKind]
    name: Mapped[str]
    media_type: Mapped[str]
    size_bytes: Mapped[int]
    content: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    # False until a record refers to the file.
    is_attached: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
