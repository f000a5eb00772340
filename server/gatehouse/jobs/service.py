"""The outbox: jobs are written with the business data, and run at least once."""

import logging
from collections.abc import Awaitable, Callable, Mapping, Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import select

from gatehouse.core.context import Context, Transaction
from gatehouse.jobs.models import Job

FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=15)
# About three days at MAX_RETRY_DELAY.
MAX_ATTEMPT_COUNT = 300
OVERDUE_BATCH_SIZE = 500

JobHandler = Callable[[Context, dict[str, Any]], Awaitable[None]]

logger = logging.getLogger(__name__)


def schedule_job(
    context: Context, kind: str, payload: Mapping[str, object], *, run_at: datetime | None = None
) -> None:
    job = context.add_record(
        Job(kind=kind, payload=to_jsonable_python(payload), run_at=run_at or context.now)
    )
    if run_at is None:
        context.job_ids.append(job.id)


async def run_job(
    transaction: Transaction, handlers: Mapping[str, JobHandler], job_id: UUID
) -> None:
    """Run the job if it is due. The row lock is the claim, released if the worker is killed."""
    job = await transaction.db_session.scalar(
        select(Job)
        .where(Job.id == job_id, Job.run_at <= transaction.now)
        .with_for_update(skip_locked=True)
    )
    if job is None:
        return
    context = transaction.bind_system_actor(job.organization_id)
    try:
        async with transaction.db_session.begin_nested():
            await handlers[job.kind](context, job.payload)
    except Exception as error:
        transaction.changes.clear()
        transaction.job_ids.clear()
        await transaction.db_session.refresh(job)
        record_failure(job, error, transaction.now)
    else:
        await transaction.db_session.delete(job)
        logger.info("job completed", extra={"fields": {"kind": job.kind}})


def record_failure(job: Job, error: Exception, now: datetime) -> None:
    # The exception's message can quote an e-mail address, so only its type is kept.
    job.last_error = type(error).__name__
    delay = min(FIRST_RETRY_DELAY * 2 ** min(job.attempt_count, 10), MAX_RETRY_DELAY)
    job.attempt_count += 1
    job.run_at = now + delay if job.attempt_count < MAX_ATTEMPT_COUNT else None
    fields = {"kind": job.kind, "attempt_count": job.attempt_count, "retry_at": job.run_at}
    level = logging.WARNING if job.run_at else logging.ERROR
    logger.log(level, "job failed", exc_info=error, extra={"fields": fields})


async def list_due_job_ids(transaction: Transaction) -> Sequence[UUID]:
    job_ids = await transaction.db_session.scalars(
        select(Job.id)
        .where(Job.run_at <= transaction.now)
        .order_by(Job.run_at, Job.id)
        .limit(OVERDUE_BATCH_SIZE)
    )
    return job_ids.all()


async def enqueue_due_jobs(transaction: Transaction) -> None:
    """Covers retries, delayed jobs, and jobs that the broker or a killed worker lost."""
    transaction.job_ids.extend(await list_due_job_ids(transaction))
