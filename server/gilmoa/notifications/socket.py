"""Sends the alert list to a socket when it connects and after every new notification."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket

from gilmoa.auth.sessions import authenticate_session
from gilmoa.auth.sockets import SocketClient, serve_authenticated_socket
from gilmoa.context import AppContext
from gilmoa.notifications.inbox import list_alerts
from gilmoa.notifications.listener import NotificationListener

# An announcement wakes every socket at once; the rest of the pool stays free for requests.
MAX_CONCURRENT_QUERIES = 4


class AlertSender:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._listener = NotificationListener(context.settings.database_url)
        self._query_semaphore = asyncio.Semaphore(MAX_CONCURRENT_QUERIES)

    async def send_alerts(self, websocket: WebSocket, client: SocketClient) -> None:
        with self._listener.subscribe(str(client.user_id)) as inbox_changed:
            while True:
                await websocket.send_text(await self._load_alerts_json(client))
                await inbox_changed.wait()
                inbox_changed.clear()

    async def close(self) -> None:
        await self._listener.close()

    async def _load_alerts_json(self, client: SocketClient) -> str:
        async with self._query_semaphore, self._context.session_factory.begin() as session:
            now = self._context.dependencies.clock.now()
            # Repeated for each message, so that a revoked session receives nothing more.
            user = await authenticate_session(session, session_id=client.session_id, now=now)
            alerts = await list_alerts(session, user=user, language=client.language, now=now)
        return alerts.model_dump_json(by_alias=True)


@asynccontextmanager
async def manage_alert_sender(app: FastAPI) -> AsyncIterator[None]:
    app.state.alert_sender = AlertSender(app.state.context)
    yield
    await app.state.alert_sender.close()


router = APIRouter(lifespan=manage_alert_sender)


@router.websocket("/notifications/socket")
async def stream_alerts(websocket: WebSocket) -> None:
    alert_sender: AlertSender = websocket.app.state.alert_sender
    await serve_authenticated_socket(
        websocket,
        websocket.app.state.context,
        lambda client: alert_sender.send_alerts(websocket, client),
    )
