"""Switches that make the in-memory API slow, refuse writes or appear offline."""

import asyncio
import re
from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import FastAPI, Form, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import BaseModel

from gatehouse.core.errors import PermissionDeniedError, VersionConflictError
from gatehouse.core.problems import create_problem_response

PAGE = """<!doctype html><title>Switches</title><meta name="viewport" content="width=device-width">
<form method="post" style="font:16px/2.5 system-ui;max-width:320px;margin:24px auto">
<h1>Switches</h1>
<label>Latency (ms) <input name="latency_ms" type="number" value="{latency_ms}"></label><br>
<label><input name="conflict" type="checkbox" {conflict}> Answer writes with 409</label><br>
<label><input name="forbidden" type="checkbox" {forbidden}> Answer writes with 403</label><br>
<label><input name="offline" type="checkbox" {offline}> Offline</label><br>
<button>Apply</button></form>"""


# The POST routes that write no business data. Refusing a quote would keep a screen from its write.
EXEMPT_PATH_PATTERN = re.compile(r"/auth/.*|.*/(preview|price-quotes?)")


class Switches(BaseModel):
    latency_ms: int = 0
    conflict: bool = False
    forbidden: bool = False
    offline: bool = False


def add_switches(app: FastAPI) -> None:
    app.state.switches = Switches()

    @app.get("/dev/switches")
    async def show_switches() -> HTMLResponse:
        values = {
            name: "checked" if value is True else "" if value is False else value
            for name, value in app.state.switches
        }
        return HTMLResponse(PAGE.format(**values))

    @app.post("/dev/switches")
    async def set_switches(switches: Annotated[Switches, Form()]) -> RedirectResponse:
        app.state.switches = switches
        return RedirectResponse("/dev/switches", status_code=303)

    @app.middleware("http")
    async def apply_switches(
        request: Request, call_next: Callable[[Request], Awaitable[Response]]
    ) -> Response:
        switches: Switches = app.state.switches
        if request.url.path.startswith("/dev/"):
            return await call_next(request)
        if switches.offline:
            # What a proxy answers when it cannot reach the server.
            return Response(status_code=502)
        await asyncio.sleep(switches.latency_ms / 1000)
        if request.method != "GET" and not EXEMPT_PATH_PATTERN.fullmatch(request.url.path):
            if switches.conflict:
                return create_problem_response(VersionConflictError(version=1, current_version=2))
            if switches.forbidden:
                return create_problem_response(PermissionDeniedError(permission="any"))
        return await call_next(request)
