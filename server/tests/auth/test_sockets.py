import asyncio

import pytest
from fastapi import WebSocket

from gilmoa.auth import sockets
from tests.sockets import connect_socket

PATH = "/test/socket"


@pytest.fixture(autouse=True)
def add_socket_route(app, context):
    @app.websocket(PATH)
    async def send_identity(websocket: WebSocket):
        async def send_messages(client):
            await websocket.send_json({"userId": str(client.user_id), "language": client.language})
            await asyncio.Event().wait()

        await sockets.serve_authenticated_socket(websocket, context, send_messages)


async def test_socket_identifies_user_from_first_message(app, account):
    async with connect_socket(app, PATH, token=account.token, language="ko") as socket:
        assert await socket.receive_json() == {"userId": str(account.id), "language": "ko"}


async def test_open_socket_holds_no_database_connection(app, context, account):
    async with connect_socket(app, PATH, token=account.token) as socket:
        await socket.receive_json()

        assert context.engine.pool.checkedout() == 0


async def test_socket_refuses_invalid_token(app):
    async with connect_socket(app, PATH, token="invalid") as socket:
        assert await socket.receive_close_code() == 4401


async def test_socket_refuses_revoked_token(app, account):
    await account.client.delete("/auth/session")

    async with connect_socket(app, PATH, token=account.token) as socket:
        assert await socket.receive_close_code() == 4401


@pytest.mark.parametrize("text", ["", "not json", "[]", '{"token": 1}', '{"token": "\\ud800"}'])
async def test_socket_refuses_malformed_credentials(app, text):
    async with connect_socket(app, PATH) as socket:
        socket.send_text(text)

        assert await socket.receive_close_code() == 1008


async def test_socket_closes_after_authentication_timeout(app, monkeypatch):
    monkeypatch.setattr(sockets, "AUTHENTICATION_TIMEOUT_S", 0)

    async with connect_socket(app, PATH) as socket:
        assert await socket.receive_close_code() == 1008
