"""In-memory stand-ins for the server's services."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from email.message import EmailMessage
from uuid import UUID


@dataclass
class FakeClock:
    now: datetime

    def get_current_time(self) -> datetime:
        return self.now

    def advance_time(self, **duration: float) -> None:
        self.now += timedelta(**duration)


@dataclass
class FakeMailer:
    messages: list[EmailMessage] = field(default_factory=list)
    # Raised by `send_message` while it is set.
    error: Exception | None = None

    async def send_message(self, message: EmailMessage) -> None:
        if self.error:
            raise self.error
        self.messages.append(message)


@dataclass
class FakeJobQueue:
    job_ids: list[UUID] = field(default_factory=list)

    def enqueue_jobs(self, job_ids: Sequence[UUID]) -> None:
        self.job_ids.extend(job_ids)
