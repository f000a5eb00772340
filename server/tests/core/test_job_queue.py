from queue import SimpleQueue
from uuid import uuid4

from celery import Celery

from gatehouse.jobs.queue import CeleryJobQueue


def test_jobs_of_a_burst_share_messages(settings, monkeypatch):
    messages = SimpleQueue()
    monkeypatch.setattr(Celery, "send_task", lambda _celery, _name, args: messages.put(args))
    job_queue = CeleryJobQueue(settings)
    job_ids = [uuid4() for _ in range(13)]

    job_queue.enqueue_jobs(job_ids[:1])
    batches = [messages.get(timeout=10)]
    job_queue.enqueue_jobs(job_ids[1:])
    batches += [messages.get(timeout=10) for _ in range(2)]

    assert [len(batch) for batch in batches] == [1, 10, 2]
    assert [job_id for batch in batches for job_id in batch] == [str(job_id) for job_id in job_ids]
