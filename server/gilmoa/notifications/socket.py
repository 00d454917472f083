"""Sends the alert list to a socket when it connects and after every new notification."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket

from gilmoa.auth.sockets import SocketClient, serve_authenticated_socket
from gilmoa.context import AppContext
from gilmoa.notifications.alert_loader import AlertLoader
from gilmoa.notifications.alerts import build_alert_list
from gilmoa.notifications.listener import NotificationListener


class AlertSender:
    def __init__(self, context: AppContext) -> None:
        self._listener = NotificationListener(context.settings.database_url)
        self._loader = AlertLoader(context)

    async def send_alerts(self, websocket: WebSocket, client: SocketClient) -> None:
        with self._listener.subscribe(str(client.user_id)) as inbox_changed:
            while True:
                alerts = await self._loader.load_alerts(client.session_id)
                alert_list = build_alert_list(alerts, client.language)
                await websocket.send_text(alert_list.model_dump_json(by_alias=True))
                await inbox_changed.wait()
                inbox_changed.clear()

    async def close(self) -> None:
        await self._listener.close()
        await self._loader.close()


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
