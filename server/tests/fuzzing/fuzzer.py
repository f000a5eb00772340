"""Sends generated requests. Each runs in a savepoint, so that none spoils the next one's data."""

import json
from collections import defaultdict
from dataclasses import dataclass, field
from functools import partial
from traceback import format_exception
from urllib.parse import quote

from sqlalchemy import select, text

from gatehouse.jobs.models import Job
from gatehouse.jobs.service import run_job
from gatehouse.registry import JOB_HANDLERS
from tests.fuzzing.generation import RequestGenerator
from tests.fuzzing.uploads import encode_upload
from tests.support.server import InProcessServer

MAX_BASELINE_ATTEMPT_COUNT = 30
# Keeping their edits could take the owner's permissions away.
ACCESS_PATHS = ("/members", "/roles")
CURRENT_VALUE_NAMES = {
    "version": "currentVersion",
    "expectedTotalCents": "totalCents",
    "expectedRefundCents": "refundCents",
}
STREAMING_PATH = "/data-requests/{data_request_id}/files/{file}"


def encode_value(value):
    content = value if isinstance(value, str) else json.dumps(value)
    return quote(content, safe="", errors="surrogatepass")


def build_url(path, parts):
    query = "&".join(
        f"{name}={encode_value(item)}"
        for name, value in parts["query"].items()
        for item in (value if isinstance(value, list) else [value])
    )
    segments = {name: encode_value(value) for name, value in parts["path"].items()}
    return f"{path.format_map(segments)}?{query}"


def read_problem(response):
    is_problem = response.headers.get("Content-Type") == "application/problem+json"
    return response.json() if is_problem else {"values": {}, "errors": []}


def find_corrections(request, response):
    """Take the current values that a conflict reports for the request's stale fields."""
    values = read_problem(response)["values"]
    return {
        keys: values[CURRENT_VALUE_NAMES[keys[-1]]]
        for keys in request.schemas
        if CURRENT_VALUE_NAMES.get(keys[-1]) in values
    }


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    operation: dict = field(compare=False, repr=False)


@dataclass
class Fuzzer:
    # Its app has one connection in place of an engine.
    server: InProcessServer
    # For the download that streams from a connection of its own.
    committing_server: InProcessServer
    generator: RequestGenerator
    token: str
    # By route and exception, the first request that caused it.
    failures: dict = field(default_factory=dict)
    accepted_routes: set = field(default_factory=set)
    accepted_writes: dict = field(default_factory=lambda: defaultdict(list))
    request_count: int = 0

    async def fuzz_route(self, route):
        baseline = await self.find_baseline(route)
        full_request = self.generator.generate_request(route.operation, optional_share=1)
        optional_keys = [
            keys for keys in full_request.schemas if len(keys) == 2 and keys not in baseline.schemas
        ]
        for keys in optional_keys:
            request = baseline.add_field(keys, full_request)
            if await self._is_accepted(route, request):
                baseline = request
        for mutation in self.generator.generate_mutations(baseline):
            await self._send_mutation(route, baseline, mutation)
        # The remaining optional fields do not make a valid request, but their validators run.
        if any(keys not in baseline.schemas for keys in optional_keys):
            for mutation in self.generator.generate_mutations(full_request):
                await self._send_request(route, full_request.replace_values(mutation))
        if any(item["name"] == "cursor" for item in route.operation.get("parameters", [])):
            await self._fuzz_cursor(route, baseline)

    async def keep_writes(self):
        """Store one accepted creation or edit of each route, for later requests to meet."""
        for route, requests in list(self.accepted_writes.items()):
            await self._send_request(route, self.generator.random.choice(requests), is_kept=True)

    async def find_baseline(self, route):
        """Return an accepted request, or else the last one tried."""
        for attempt_index in range(MAX_BASELINE_ATTEMPT_COUNT):
            optional_share = [0, 0.3][attempt_index % 2]
            request = self.generator.generate_request(route.operation, optional_share)
            response = await self._send_request(route, request)
            if corrections := response and find_corrections(request, response):
                request = request.replace_values(corrections)
                response = await self._send_request(route, request)
            if not response or not response.is_error or not request.schemas:
                break
        return request

    async def _is_accepted(self, route, request):
        response = await self._send_request(route, request)
        return response is not None and not response.is_error

    async def _send_mutation(self, route, request, mutation):
        """Send `mutation`, then only its values that passed validation."""
        response = await self._send_request(route, request.replace_values(mutation))
        if response and response.status_code == 422:
            invalid_names = {
                name
                for error in read_problem(response)["errors"]
                for name in error["field"].split(".")
            }
            remainder = {
                keys: value
                for keys, value in mutation.items()
                if request.schemas[keys]["name"] not in invalid_names
            }
            if 0 < len(remainder) < len(mutation):
                await self._send_request(route, request.replace_values(remainder))

    async def _fuzz_cursor(self, route, request):
        request = request.replace_values({("query", "limit"): 1})
        response = await self._send_request(route, request)
        if response and (next_cursor := response.json().get("nextCursor")):
            for cursor in self.generator.generate_cursors(next_cursor):
                await self._send_request(
                    route, request.replace_values({("query", "cursor"): cursor})
                )

    async def _send_request(self, route, request, *, is_kept=False):
        """Return the response, or None after recording an exception."""
        connection = self.server.app.state.engine
        savepoint = await connection.begin_nested()
        try:
            response = await self._call_api(route, request)
            assert not response.is_server_error, response.text
            if response.is_success and route.method != "GET":
                await self._check_write(connection)
        except Exception as error:
            stack = "".join(format_exception(error, limit=-3, chain=False))[-900:]
            description = f"{json.dumps(request.parts)[:600]}\n{stack}"
            self.failures.setdefault((route, type(error).__name__), description)
            await savepoint.rollback()
            return None
        await (savepoint.commit() if is_kept else savepoint.rollback())
        if not response.is_error:
            self.accepted_routes.add(route)
        is_edit = route.method in ("PATCH", "PUT") and not route.path.startswith(ACCESS_PATHS)
        if response.status_code == 201 or (response.is_success and is_edit):
            self.accepted_writes[route].append(request)
        return response

    async def _check_write(self, connection):
        """Make the checks of a commit, and run the jobs that the request queued."""
        await connection.execute(text("SET CONSTRAINTS ALL IMMEDIATE"))
        await connection.execute(text("SET CONSTRAINTS ALL DEFERRED"))
        job_ids = self.server.app.state.services.job_queue.job_ids
        while job_ids:
            job_id = job_ids.pop()
            await self.server.run_operation(partial(run_job, handlers=JOB_HANDLERS, job_id=job_id))
            last_error = await connection.scalar(select(Job.last_error).where(Job.id == job_id))
            assert last_error is None, f"job_id={job_id} failed with {last_error}"

    async def _call_api(self, route, request):
        random = self.generator.random
        self.request_count += 1
        # A new client address each time, to stay below the rate limits.
        client_address = f"2001:db8:{self.request_count:x}::1"
        options = {}
        if "upload" in request.parts:
            options["files"] = {"file": encode_upload(request.parts["upload"], random)}
        elif "body" in request.parts:
            options["content"] = json.dumps(request.parts["body"])
            options["headers"] = {"Content-Type": "application/json"}
        server = self.committing_server if route.path == STREAMING_PATH else self.server
        async with server.create_client(self.token, client_address) as client:
            return await client.request(
                route.method, build_url(route.path, request.parts), **options
            )
