"""The interfaces to the outside world. Each entry point supplies the implementations."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from email.message import EmailMessage
from typing import Protocol
from uuid import UUID


class MailRejectedError(Exception):
    """The mail server permanently refused the message; a retry cannot succeed."""


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None: ...


class JobQueue(Protocol):
    def enqueue_jobs(self, job_ids: Sequence[UUID]) -> None:
        """Ask a worker to run the committed jobs. Must not block or raise."""


@dataclass(frozen=True)
class Services:
    mailer: Mailer
    job_queue: JobQueue
    get_current_time: Callable[[], datetime]
