"""Assembles the Celery worker and its beat schedule."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from functools import partial
from threading import Thread
from uuid import UUID

from celery import Celery
from sqlalchemy.ext.asyncio import AsyncEngine

from gatehouse.core.changes import notify_changes
from gatehouse.core.context import Transaction, create_transaction
from gatehouse.core.database import create_engine
from gatehouse.core.logs import log_fields
from gatehouse.core.services import Services
from gatehouse.core.settings import Settings
from gatehouse.jobs.queue import RUN_JOB_TASK, create_celery
from gatehouse.jobs.service import run_job
from gatehouse.registry import JOB_HANDLERS, PERIODIC_TASKS

THREAD_COUNT = 4

Operation = Callable[[Transaction], Awaitable[None]]

logger = logging.getLogger(__name__)


async def run_in_transaction(
    engine: AsyncEngine, settings: Settings, services: Services, operation: Operation
) -> None:
    """Run `operation` outside a request, with the same steps after the commit."""
    transaction = create_transaction(engine, settings, services)
    async with transaction.db_session:
        await operation(transaction)
        await transaction.db_session.commit()
    services.job_queue.enqueue_jobs(transaction.job_ids)
    if transaction.changes:
        await notify_changes(engine, transaction.changes)


def create_worker(settings: Settings, services: Services) -> Celery:
    celery = create_celery(settings)
    engine = create_engine(settings)
    # Celery's threads are synchronous; they share one event loop, and with it one connection pool.
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, daemon=True).start()

    def run_operation(operation: Operation, **fields: str) -> None:
        log_fields.set(fields)
        coroutine = run_in_transaction(engine, settings, services, operation)
        try:
            asyncio.run_coroutine_threadsafe(coroutine, loop).result()
        except Exception:
            logger.exception("task failed; beat will start it again")

    @celery.task(name=RUN_JOB_TASK)
    def run_job_task(*job_ids: str) -> None:
        for job_id in job_ids:
            operation = partial(run_job, handlers=JOB_HANDLERS, job_id=UUID(job_id))
            run_operation(operation, job_id=job_id)

    operations_by_name = {operation.__name__: operation for operation in PERIODIC_TASKS}

    @celery.task(name="run_periodic_task")
    def run_periodic_task(name: str) -> None:
        run_operation(operations_by_name[name], task=name)

    for name, operation in operations_by_name.items():
        interval_seconds = PERIODIC_TASKS[operation].total_seconds()
        celery.add_periodic_task(interval_seconds, run_periodic_task.s(name), name=name)
    return celery


def run_worker(celery: Celery) -> None:
    """Run the worker and beat until SIGINT or SIGTERM. Several can run at once."""
    celery.worker_main(
        [
            "--quiet",
            "worker",
            "--beat",
            # The in-memory scheduler: every periodic task can safely run late or twice.
            "--scheduler=celery.beat:Scheduler",
            # Workers share nothing but the queue, so they need no distinct node names.
            "--without-gossip",
            "--without-mingle",
            "--pool=threads",
            f"--concurrency={THREAD_COUNT}",
        ]
    )
