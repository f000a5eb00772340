"""Hands job ids to Celery."""

import logging
import time
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from threading import Lock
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
COALESCE_SECONDS = 0.1
# One thread of a worker runs a message's jobs in turn.
JOBS_PER_MESSAGE = 10
# kombu sets none, and would block indefinitely on an unresponsive server.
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
    """A message costs a fifth of a booking's CPU time, so the jobs of a burst share messages."""

    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)
        # Celery's producer blocks, so it runs off the event loop.
        self._executor = ThreadPoolExecutor(max_workers=1)
        self._lock = Lock()
        self._pending_ids: list[UUID] = []

    def enqueue_jobs(self, job_ids: Sequence[UUID]) -> None:
        with self._lock:
            if job_ids and not self._pending_ids:
                self._executor.submit(self._send_pending_jobs)
            self._pending_ids.extend(job_ids)

    def _send_pending_jobs(self) -> None:
        with self._lock:
            job_ids, self._pending_ids = self._pending_ids, []
        for index in range(0, len(job_ids), JOBS_PER_MESSAGE):
            batch = [str(job_id) for job_id in job_ids[index : index + JOBS_PER_MESSAGE]]
            try:
                self._celery.send_task(RUN_JOB_TASK, args=batch)
            except Exception:
                logger.warning("broker refused job_ids=%s; beat will enqueue them again", batch)
        time.sleep(COALESCE_SECONDS)


async def delete_consumed_broker_messages(transaction: Transaction) -> None:
    """kombu's SQLAlchemy transport marks consumed messages invisible and never deletes them."""
    if transaction.settings.broker_url is None:
        await transaction.db_session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
