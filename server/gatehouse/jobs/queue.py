"""Hands job ids to Celery."""

import logging
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from celery import Celery
from kombu.transport import TRANSPORT_ALIASES
from kombu.transport.sqlalchemy import Transport
from sqlalchemy import text
from sqlalchemy.exc import SQLAlchemyError

from gatehouse.core.context import Transaction
from gatehouse.core.database import NETWORK_TIMEOUTS
from gatehouse.core.settings import Settings

RUN_JOB_TASK = "run_job"
# kombu sets none, and would wait forever on a server that went silent.
REDIS_TIMEOUTS = {"socket_connect_timeout": 10, "socket_timeout": 30}

logger = logging.getLogger(__name__)


class PostgresTransport(Transport):
    # kombu expects only OperationalError. A connection cut during a poll surfaces as
    # PendingRollbackError, which would stop the worker instead of making it reconnect.
    connection_errors = (SQLAlchemyError,)  # type: ignore[assignment]


TRANSPORT_ALIASES["gatehouse"] = f"{__name__}:{PostgresTransport.__name__}"


def create_celery(settings: Settings) -> Celery:
    broker_url = settings.broker_url or f"gatehouse+{settings.sqlalchemy_url}"
    celery = Celery("gatehouse", broker=broker_url)
    celery.conf.update(
        task_ignore_result=True,
        broker_connection_max_retries=None,
        broker_transport_options=(
            REDIS_TIMEOUTS if settings.broker_url else {"connect_args": NETWORK_TIMEOUTS}
        ),
    )
    return celery


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)
        # Celery's producer blocks, so it runs off the event loop.
        self._executor = ThreadPoolExecutor(max_workers=1)

    def enqueue_jobs(self, job_ids: Sequence[UUID]) -> None:
        for job_id in job_ids:
            self._executor.submit(self._send_task, job_id)

    def _send_task(self, job_id: UUID) -> None:
        try:
            self._celery.send_task(RUN_JOB_TASK, args=[str(job_id)])
        except Exception:
            logger.warning("broker refused job_id=%s; beat will enqueue it again", job_id)


async def delete_consumed_broker_messages(transaction: Transaction) -> None:
    """kombu's SQLAlchemy transport marks consumed messages invisible and never deletes them."""
    if transaction.settings.broker_url is None:
        await transaction.db_session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
