from datetime import datetime
from typing import Any

from sqlalchemy.orm import Mapped, mapped_column

from gatehouse.core.database import OrganizationRecord


class Job(OrganizationRecord):
    """An outbox row. It is deleted in the transaction that completes the job."""

    __tablename__ = "jobs"

    kind: Mapped[str]
    # Ids, from which the handler loads current data. A one-off recipient is stored as "email".
    payload: Mapped[dict[str, Any]]
    # None after the last attempt failed.
    run_at: Mapped[datetime | None] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
