"""The /live WebSocket."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from gatehouse.auth.errors import TillLockedError
from gatehouse.auth.sessions import resolve_token
from gatehouse.core.changes import Entity
from gatehouse.core.context import Actor, create_transaction
from gatehouse.core.errors import UnauthenticatedError
from gatehouse.live.hub import LiveHub, Subscription
from gatehouse.live.schemas import EntityChange, LiveAuthentication, LiveMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401
TILL_LOCKED_CLOSE_CODE = 4403

router = APIRouter()


async def authenticate_socket(websocket: WebSocket, token: str) -> Actor:
    state = websocket.app.state
    transaction = create_transaction(state.engine, state.settings, state.services)
    async with transaction.db_session:
        return await resolve_token(transaction, token)


async def forward_changes(
    websocket: WebSocket, token: str, actor: Actor, subscription: Subscription
) -> None:
    while True:
        with suppress(TimeoutError):
            # Python 3.11's `wait_for` can swallow a cancellation, and outlive the socket.
            async with asyncio.timeout(HEARTBEAT_SECONDS):
                await subscription.has_update.wait()
        subscription.has_update.clear()
        changes, subscription.changes = subscription.changes, set()
        needs_refetch, subscription.needs_refetch = subscription.needs_refetch, False

        if needs_refetch or any(change.entity is Entity.ACCESS for change in changes):
            actor = await authenticate_socket(websocket, token)
        visible_changes = [
            EntityChange(entity=change.entity, id=change.id)
            for change in changes
            if change.location_id is None or actor.has_location(change.location_id)
        ]
        message = LiveMessage(
            type="refetch" if needs_refetch else "changes" if visible_changes else "heartbeat",
            changes=visible_changes,
        )
        await websocket.send_text(message.model_dump_json())


async def serve_socket(websocket: WebSocket) -> None:
    first_event = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if first_event["type"] == "websocket.disconnect":
        return
    token = LiveAuthentication.model_validate_json(first_event.get("text") or "").token
    actor = await authenticate_socket(websocket, token)
    hub: LiveHub = websocket.app.state.live_hub
    with hub.subscribe_to_organization(actor.organization_id) as subscription:
        # The client sends nothing more, so the next event received is its disconnection.
        tasks = [
            asyncio.create_task(forward_changes(websocket, token, actor, subscription)),
            asyncio.create_task(websocket.receive()),
        ]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()
            # A disconnection can end both tasks, and the second one's exception must be retrieved.
            await asyncio.gather(*tasks, return_exceptions=True)


@router.websocket("/live")
async def handle_live_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_socket(websocket)
        except (UnauthenticatedError, ValidationError, TimeoutError):
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
        except TillLockedError:
            await websocket.close(TILL_LOCKED_CLOSE_CODE)
        except (OperationalError, PoolTimeoutError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
