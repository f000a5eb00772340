import asyncio

import psycopg
import pytest

from gatehouse.jobs.queue import create_celery

TERMINATE_WAITING_BACKEND = (
    "SELECT pg_terminate_backend(pid) FROM pg_locks"
    " WHERE relation = 'kombu_message'::regclass AND NOT granted"
    " AND database = (SELECT oid FROM pg_database WHERE datname = current_database())"
)


async def test_connection_cut_during_a_poll_raises_an_error_that_celery_recovers_from(settings):
    broker = create_celery(settings.model_copy(update={"broker_url": None})).connection()
    queue = broker.SimpleQueue("test")
    # Commits the transaction that declaring the queue left open.
    queue.put("message")

    async with await psycopg.AsyncConnection.connect(settings.database_url) as connection:
        await connection.execute("SET lock_timeout = '60s'; LOCK TABLE kombu_message")
        poll = asyncio.create_task(asyncio.to_thread(queue.get_nowait))
        while not poll.done():
            await connection.execute(TERMINATE_WAITING_BACKEND)
            await asyncio.sleep(0.05)

    with pytest.raises(broker.connection_errors):
        await poll
