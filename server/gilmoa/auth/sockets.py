"""Authentication of WebSockets.

The client's first message is `{"token": ..., "language": "en" | "ko"}`. The token is never part of
the URL, which proxies write to their logs.
"""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from gilmoa.auth.sessions import authenticate_session, decode_token
from gilmoa.context import AppContext
from gilmoa.localization import Language
from gilmoa.schemas import ApiModel
from gilmoa.users.errors import UnauthenticatedError

AUTHENTICATION_TIMEOUT_S = 10.0
# An application close code, after HTTP 401. The client must not reconnect with the same token.
UNAUTHENTICATED_CLOSE_CODE = 4401


class SocketCredentials(ApiModel):
    token: str
    language: Language = "en"


@dataclass(frozen=True)
class SocketClient:
    user_id: UUID
    session_id: UUID
    language: Language


async def serve_authenticated_socket(
    websocket: WebSocket,
    context: AppContext,
    send_messages: Callable[[SocketClient], Awaitable[None]],
) -> None:
    """Accept and authenticate `websocket`, then run `send_messages` until either side ends.

    `send_messages` is cancelled on disconnect, and may raise UnauthenticatedError. No database
    connection is held after the authentication.
    """
    await websocket.accept()
    try:
        client = await _authenticate_client(websocket, context)
        await _run_until_disconnect(websocket, send_messages(client))
        close_code = status.WS_1000_NORMAL_CLOSURE
    except WebSocketDisconnect:
        return
    except UnauthenticatedError:
        close_code = UNAUTHENTICATED_CLOSE_CODE
    except (TimeoutError, ValidationError):
        close_code = status.WS_1008_POLICY_VIOLATION
    except (OperationalError, PoolTimeoutError):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    with suppress(WebSocketDisconnect):
        await websocket.close(close_code)


async def _authenticate_client(websocket: WebSocket, context: AppContext) -> SocketClient:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_S):
        credentials = SocketCredentials.model_validate_json(await _receive_text(websocket))
    session_id = decode_token(credentials.token, settings=context.settings)
    now = context.dependencies.clock.now()
    async with context.session_factory.begin() as session:
        user = await authenticate_session(session, session_id=session_id, now=now)
    return SocketClient(user.id, session_id, credentials.language)


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next message; a binary one is returned as the empty string."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _discard_messages(websocket: WebSocket) -> None:
    while True:
        await _receive_text(websocket)


async def _run_until_disconnect(websocket: WebSocket, sending: Awaitable[None]) -> None:
    tasks = [asyncio.ensure_future(_discard_messages(websocket)), asyncio.ensure_future(sending)]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)
    for task in tasks:
        if task in finished_tasks:
            task.result()
