"""Assembles the API."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from gatehouse.core.body_limit import BodyLimitMiddleware
from gatehouse.core.changes import ChangePublisher
from gatehouse.core.database import create_engine
from gatehouse.core.problems import add_exception_handlers
from gatehouse.core.request_log import REQUEST_ID_HEADER, RequestLogMiddleware
from gatehouse.core.services import Services
from gatehouse.core.settings import Settings
from gatehouse.live.hub import LiveHub
from gatehouse.live.schemas import LiveMessage
from gatehouse.online_booking.throttle import PublicThrottleMiddleware
from gatehouse.registry import ROUTERS

DESCRIPTION = """\
Money is in integer cents. Errors are RFC 9457 problem details with a stable `code`.
Every authenticated POST accepts an `Idempotency-Key` header: for 24 hours, a repeat returns the
first successful response and writes nothing.
"""


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    tasks = [
        asyncio.create_task(app.state.change_publisher.run_forever()),
        asyncio.create_task(app.state.live_hub.run_forever()),
    ]
    yield
    for task in tasks:
        task.cancel()
    await asyncio.gather(*tasks, return_exceptions=True)
    await app.state.engine.dispose()


def describe_live_message(body: LiveMessage) -> None:
    """A message on the /live WebSocket, after the client has sent `{"token": ...}`."""


def create_bare_app() -> FastAPI:
    """Create the routes and middleware, without any connection."""
    app = FastAPI(
        title="Gatehouse",
        description=DESCRIPTION,
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        # FastAPI's documentation pages load scripts from a CDN.
        docs=None,
    )
    # The last one added runs first.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(PublicThrottleMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(
        CORSMiddleware,
        # Any origin is safe: requests authenticate with a bearer token, never with a cookie.
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[REQUEST_ID_HEADER, "Retry-After"],
        max_age=7200,
    )
    add_exception_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.webhooks.add_api_route("live-message", describe_live_message, methods=["POST"])
    return app


def create_openapi_document() -> dict[str, Any]:
    return create_bare_app().openapi()


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_bare_app()
    app.state.settings = settings
    app.state.services = services
    app.state.engine = create_engine(settings)
    app.state.queued_route_semaphore = asyncio.Semaphore(max(settings.database_pool_size // 2, 1))
    app.state.change_publisher = ChangePublisher(app.state.engine)
    app.state.live_hub = LiveHub(settings.database_url)
    return app
