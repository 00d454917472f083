"""A WebSocket client that calls the ASGI app on the event loop of the test."""

import asyncio
import json
from contextlib import asynccontextmanager

RECEIVE_TIMEOUT_S = 20


class AsgiSocket:
    def __init__(self):
        self.client_events = asyncio.Queue()
        self.server_events = asyncio.Queue()

    def send_text(self, text):
        self.client_events.put_nowait({"type": "websocket.receive", "text": text})

    async def receive_event(self, expected_type):
        event = await asyncio.wait_for(self.server_events.get(), RECEIVE_TIMEOUT_S)
        assert event["type"] == expected_type, event
        return event

    async def receive_json(self):
        return json.loads((await self.receive_event("websocket.send"))["text"])

    async def receive_close_code(self):
        return (await self.receive_event("websocket.close"))["code"]


@asynccontextmanager
async def connect_socket(app, path, *, token=None, language="en"):
    """Open a socket, and send the credentials if `token` is given."""
    socket = AsgiSocket()
    scope = {"type": "websocket", "path": path, "headers": [], "query_string": b""}
    socket.client_events.put_nowait({"type": "websocket.connect"})
    handler = asyncio.create_task(app(scope, socket.client_events.get, socket.server_events.put))
    try:
        await socket.receive_event("websocket.accept")
        if token is not None:
            socket.send_text(json.dumps({"token": token, "language": language}))
        yield socket
    finally:
        socket.client_events.put_nowait({"type": "websocket.disconnect", "code": 1000})
        await handler
