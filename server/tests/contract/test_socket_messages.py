"""A malformed first message closes the socket with a code, and no data is sent before it."""

import json

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from tests.contract.strategies import JSON_VALUES, TEXTS, configure_examples
from tests.sockets import connect_socket

pytestmark = pytest.mark.parametrize("path", ["/quiz/socket", "/notifications/socket"])

CREDENTIALS = st.fixed_dictionaries({"token": JSON_VALUES}, optional={"language": JSON_VALUES})


@configure_examples(50)
@given(message=st.text() | (JSON_VALUES | CREDENTIALS).map(json.dumps))
@example(message="[" * 4096)
@example(message='{"token": "\\ud800"}')
@example(message='{"token": "e30.e30.\\u0000"}')
async def test_malformed_first_message_closes_the_socket(app, path, message):
    async with connect_socket(app, path) as socket:
        socket.send_text(message)

        assert await socket.receive_close_code() in (1008, 4401)


@configure_examples(20)
@given(language=TEXTS.filter(lambda text: text not in ("en", "ko")))
async def test_unknown_language_is_a_policy_violation(app, account, path, language):
    async with connect_socket(app, path, token=account.token, language=language) as socket:
        assert await socket.receive_close_code() == 1008


async def test_binary_first_message_is_a_policy_violation(app, path):
    async with connect_socket(app, path) as socket:
        socket.client_events.put_nowait({"type": "websocket.receive", "bytes": b"\x00\xff"})

        assert await socket.receive_close_code() == 1008
