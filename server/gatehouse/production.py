"""The real implementations of the services."""

from gatehouse.core.clock import get_current_time
from gatehouse.core.services import Services
from gatehouse.core.settings import Settings
from gatehouse.jobs.queue import CeleryJobQueue
from gatehouse.mail.smtp import SmtpMailer


def create_services(settings: Settings) -> Services:
    return Services(
        mailer=SmtpMailer(settings.smtp_url),
        job_queue=CeleryJobQueue(settings),
        get_current_time=get_current_time,
    )
