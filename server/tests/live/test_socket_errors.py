import asyncio
import json

from starlette.websockets import WebSocket

from gatehouse.live.router import handle_live_socket


async def run_socket(app, first_message):
    """Serve a client that disconnects during the first text sent. Return the other events."""
    incoming_events = asyncio.Queue()
    incoming_events.put_nowait({"type": "websocket.connect"})
    incoming_events.put_nowait({"type": "websocket.receive"} | first_message)
    sent_events = []

    async def send(event):
        if event["type"] == "websocket.send":
            incoming_events.put_nowait({"type": "websocket.disconnect", "code": 1006})
            try:
                await asyncio.Event().wait()
            finally:
                raise ConnectionResetError
        sent_events.append(event)

    await handle_live_socket(
        WebSocket({"type": "websocket", "app": app}, incoming_events.get, send)
    )
    return sent_events


async def test_disconnection_during_a_send_leaves_no_task_behind(venue, app):
    token = venue.owner.headers["Authorization"].removeprefix("Bearer ")

    await run_socket(app, {"text": json.dumps({"token": token})})

    assert "forward_changes" not in [task.get_coro().__name__ for task in asyncio.all_tasks()]


async def test_binary_first_message_closes_the_socket(server, app):
    sent_events = await run_socket(app, {"bytes": b"\x00"})

    assert sent_events[-1]["code"] == 4401
