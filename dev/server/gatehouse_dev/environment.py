"""The settings and stand-in services of the development server."""

import os
from collections.abc import Callable
from datetime import datetime, timedelta

from sqlalchemy import make_url

from gatehouse.core.clock import get_current_time
from gatehouse.core.services import Services
from gatehouse.core.settings import Settings
from gatehouse.jobs.queue import CeleryJobQueue
from gatehouse_dev.databases import REPOSITORY_DIRECTORY
from gatehouse_dev.mailbox import FileMailer


def create_environment(database_url: str, public_url: str) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "DATABASE_POOL_SIZE": "4",
        "LOG_LEVEL": "WARNING",
        "SECRET_KEY": "development-only-secret-key-do-not-deploy",
        "PUBLIC_URL": public_url,
        "SMTP_URL": "smtp://localhost:1025",
        "MAIL_FROM": "gatehouse@example.org",
    }


def create_clock() -> Callable[[], datetime]:
    """CLOCK_OFFSET_SECONDS shifts the time, so that screenshots always show the same hour."""
    offset = timedelta(seconds=float(os.environ.get("CLOCK_OFFSET_SECONDS", 0)))
    return lambda: get_current_time() + offset


def create_mailer(settings: Settings) -> FileMailer:
    database_name = make_url(settings.database_url).database or ""
    return FileMailer(REPOSITORY_DIRECTORY / ".output" / "mail" / database_name)


def create_services(settings: Settings) -> Services:
    return Services(
        mailer=create_mailer(settings),
        job_queue=CeleryJobQueue(settings),
        get_current_time=create_clock(),
    )
