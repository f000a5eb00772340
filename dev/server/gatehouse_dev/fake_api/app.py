"""An in-memory stand-in for the API, for work on screens without PostgreSQL."""

import asyncio
from contextlib import suppress

from fastapi import FastAPI, WebSocket, WebSocketDisconnect
from fastapi.middleware.cors import CORSMiddleware

from gatehouse.core.problems import add_exception_handlers
from gatehouse.live.schemas import LiveMessage
from gatehouse_dev.fake_api import (
    disabled_features,
    documents,
    front_desk,
    inventory,
    payments,
    reports,
    reservations,
    sales,
)
from gatehouse_dev.fake_api.store import create_store
from gatehouse_dev.fake_api.switches import add_switches

ROUTER_MODULES = [
    disabled_features,
    documents,
    front_desk,
    inventory,
    payments,
    reports,
    reservations,
    sales,
]


async def send_heartbeats(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        while not websocket.app.state.switches.offline:
            await websocket.send_text(LiveMessage(type="heartbeat", changes=[]).model_dump_json())
            await asyncio.sleep(1)
        await websocket.close()


def create_fake_app() -> FastAPI:
    app = FastAPI(title="Gatehouse (in memory)")
    app.state.store = create_store()
    add_switches(app)
    add_exception_handlers(app)
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    for module in ROUTER_MODULES:
        app.include_router(module.router)
    app.add_api_websocket_route("/live", send_heartbeats)
    return app
