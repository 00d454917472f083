import pytest
from sqlalchemy import text

from gilmoa.notifications import listener
from tests.sockets import connect_socket

PATH = "/notifications/socket"
LISTENER_CONNECTIONS = f"""
    FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = '{listener.APPLICATION_NAME}'
"""


async def receive_titles(socket):
    """Return the titles of the next alert list that is not empty."""
    while not (items := (await socket.receive_json())["items"]):
        pass
    return [item["title"] for item in items]


@pytest.fixture
async def socket(app, account):
    """A socket of `account` whose process is listening."""
    async with connect_socket(app, PATH, token=account.token) as socket:
        # One list follows the authentication, and one the start of the LISTEN connection.
        await socket.receive_json()
        await socket.receive_json()
        yield socket


async def test_socket_sends_missed_messages_in_its_language(app, account, notify):
    await notify(account)

    async with connect_socket(app, PATH, token=account.token, language="ko") as socket:
        assert await receive_titles(socket) == ["제목"]


async def test_socket_sends_new_message(socket, account, notify):
    await notify(account, "New")

    assert await receive_titles(socket) == ["New"]


async def test_socket_sends_announcement(socket, notify):
    await notify(None, "Announcement")

    assert await receive_titles(socket) == ["Announcement"]


async def test_socket_sends_nothing_for_another_user(socket, account, create_account, notify):
    await notify(await create_account(), "Other")
    await notify(account, "Own")

    assert [item["title"] for item in (await socket.receive_json())["items"]] == ["Own"]


async def test_revoked_session_is_closed_instead_of_receiving(socket, account, notify):
    await account.client.delete("/auth/session")

    await notify(account)

    assert await socket.receive_close_code() == 4401


async def test_message_sent_while_listener_is_disconnected_arrives(
    socket, account, notify, transaction
):
    async with transaction() as session:
        statement = text(f"SELECT pg_terminate_backend(pid, 5000) {LISTENER_CONNECTIONS}")
        assert await session.scalar(statement) is True

    await notify(account, "After reconnect")

    assert await receive_titles(socket) == ["After reconnect"]


async def test_sockets_share_one_listener_connection(socket, app, create_account, transaction):
    other_account = await create_account()

    async with connect_socket(app, PATH, token=other_account.token) as other_socket:
        await other_socket.receive_json()
        async with transaction() as session:
            assert await session.scalar(text(f"SELECT count(*) {LISTENER_CONNECTIONS}")) == 1
