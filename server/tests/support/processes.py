import asyncio
import os
import socket
import subprocess
import sys
from contextlib import ExitStack, contextmanager

from httpx import AsyncClient


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_python(environment, *arguments, **options):
    process = subprocess.Popen(
        [sys.executable, *arguments], env=os.environ | environment, **options
    )
    try:
        yield process
    finally:
        process.terminate()
        process.wait()


def create_listener():
    listener = socket.create_server(("127.0.0.1", 0), backlog=1024)
    # uvicorn takes an inherited socket for a Unix one, and would leave Nagle's delay on.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


def get_listener_url(listener):
    return f"http://127.0.0.1:{listener.getsockname()[1]}"


def run_api_process(environment, listener, **options):
    """Requests sent during startup wait in the backlog of `listener`."""
    descriptor = listener.fileno()
    arguments = ["-m", "uvicorn", "gatehouse.main:app", f"--fd={descriptor}"]
    return run_python(environment, *arguments, pass_fds=[descriptor], **options)


@contextmanager
def run_api_processes(environment, count, **options):
    """Yield the processes' URLs."""
    with ExitStack() as stack:
        listeners = [stack.enter_context(create_listener()) for _ in range(count)]
        for listener in listeners:
            stack.enter_context(run_api_process(environment, listener, **options))
        yield [get_listener_url(listener) for listener in listeners]


async def post_concurrently(api_urls, client, path, bodies, headers=None):
    """POST all `bodies` at once with the credentials of `client`, alternating between processes."""
    async with AsyncClient(headers=client.headers, timeout=60) as http_client:
        return await asyncio.gather(
            *(
                http_client.post(api_urls[index % len(api_urls)] + path, json=body, headers=headers)
                for index, body in enumerate(bodies)
            )
        )


async def wait_until(predicate, timeout_seconds=60):
    async with asyncio.timeout(timeout_seconds):
        while not predicate():  # noqa: ASYNC110 (the condition changes in another thread)
            await asyncio.sleep(0.05)
