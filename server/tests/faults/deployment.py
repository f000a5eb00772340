"""Production processes on their own database, with the faults that can be done to them."""

import asyncio
import os
import signal
import sys
from contextlib import AsyncExitStack, asynccontextmanager, suppress
from dataclasses import dataclass
from email import message_from_bytes, policy
from functools import partial
from itertools import cycle

import psycopg
from aiosmtpd.smtp import SMTP

from gatehouse_dev.databases import create_temporary_database
from gatehouse_dev.environment import create_environment
from tests.support.processes import create_listener, run_api_process, run_python

HOST = "127.0.0.1"
API_PROCESS_COUNT = 2
CHUNK_BYTES = 65_536


class SmtpServer:
    """While unavailable, it keeps its port and closes each connection at once."""

    def __init__(self):
        self.recipients = set()
        self.is_available = True
        self.refused_connection_count = 0

    def create_protocol(self):
        if self.is_available:
            return SMTP(self, hostname=HOST)
        self.refused_connection_count += 1
        return ClosingProtocol()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.recipients.add(message_from_bytes(envelope.content, policy=policy.default)["To"])
        return "250 OK"


class ClosingProtocol(asyncio.Protocol):
    def connection_made(self, transport):
        transport.abort()


class Proxy:
    """Spreads connections over the API processes, and drops a share of successful responses."""

    def __init__(self, upstream_ports, random):
        self._upstream_ports = cycle(upstream_ports)
        self._random = random
        self.drop_share = 0
        self.dropped_response_count = 0

    async def handle_connection(self, reader, writer):
        upstream_reader, upstream_writer = await asyncio.open_connection(
            HOST, next(self._upstream_ports)
        )
        await asyncio.gather(
            self._forward_bytes(reader, upstream_writer),
            self._forward_bytes(upstream_reader, writer),
        )

    async def _forward_bytes(self, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(CHUNK_BYTES):
                # The API sends a success only after its commit.
                if chunk.startswith(b"HTTP/1.1 2") and self._random.random() < self.drop_share:
                    self.dropped_response_count += 1
                    break
                writer.write(chunk)
        writer.close()


class SupervisedProcess:
    """Starts again only after `restart_process`, so that a crash fails the test."""

    def __init__(self, stack, run_process):
        self._stack = stack
        self._run_process = run_process
        self.restart_process()

    def restart_process(self):
        self.process = self._stack.enter_context(self._run_process())

    def kill_process(self):
        # Each process leads its own group, which includes a worker's beat.
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()


@dataclass
class Deployment:
    url: str
    environment: dict
    api_processes: list
    workers: list
    smtp_server: SmtpServer
    proxy: Proxy

    async def query_database(self, statement):
        database_url = self.environment["DATABASE_URL"]
        async with await psycopg.AsyncConnection.connect(database_url) as connection:
            return await (await connection.execute(statement)).fetchall()

    async def cut_database_connections(self):
        await self.query_database(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            " AND backend_type = 'client backend'"
        )

    async def run_command(self, *arguments):
        """Return the exit status and the output of `python -m gatehouse`."""
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "gatehouse", *arguments),
            env=os.environ | self.environment,
            stdout=asyncio.subprocess.PIPE,
        )
        output, _ = await process.communicate()
        return process.returncode, output.decode()


def get_port(listener):
    return listener.getsockname()[1]


@asynccontextmanager
async def run_deployment(random, worker_count, log_path):
    async with AsyncExitStack() as stack:
        database_url = stack.enter_context(create_temporary_database())
        log_file = stack.enter_context(log_path.open("a"))
        smtp_server = SmtpServer()
        smtp_listener = await asyncio.get_running_loop().create_server(
            smtp_server.create_protocol, HOST, 0
        )
        stack.callback(smtp_listener.close)
        listeners = [stack.enter_context(create_listener()) for _ in range(API_PROCESS_COUNT)]
        proxy = Proxy([get_port(listener) for listener in listeners], random)
        proxy_listener = await asyncio.start_server(proxy.handle_connection, HOST, 0)
        stack.callback(proxy_listener.close)

        url = f"http://{HOST}:{get_port(proxy_listener.sockets[0])}"
        environment = create_environment(database_url, url) | {
            "SMTP_URL": f"smtp://{HOST}:{get_port(smtp_listener.sockets[0])}",
            "LOG_LEVEL": "INFO",
        }
        options = {"process_group": 0, "stdout": log_file, "stderr": log_file}
        api_processes = [
            SupervisedProcess(stack, partial(run_api_process, environment, listener, **options))
            for listener in listeners
        ]
        # kombu dumps the messages that it could not put back into a temporary file.
        worker_environment = environment | {"TMPDIR": str(log_path.parent)}
        run_worker = partial(run_python, worker_environment, "-m", "gatehouse", "worker", **options)
        workers = [SupervisedProcess(stack, run_worker) for _ in range(worker_count)]
        try:
            yield Deployment(url, environment, api_processes, workers, smtp_server, proxy)
        finally:
            for process in api_processes + workers:
                process.kill_process()
