import json
import logging
from uuid import uuid4

import pytest
from httpx2 import ASGITransport, AsyncClient

from gilmoa.log_format import create_json_formatter


@pytest.fixture
def log(caplog):
    caplog.handler.setFormatter(create_json_formatter())
    caplog.set_level(logging.INFO, logger="gilmoa")
    return caplog


async def test_request_is_logged_with_its_route_template_and_id(account, log):
    response = await account.client.get(f"/trips/{uuid4()}?phone=01012345678")

    entry = json.loads(log.text)
    assert (entry["route"], entry["status"]) == ("/trips/{id}", 404)
    assert entry["request_id"] == response.headers["X-Request-ID"]


async def test_console_route_is_logged_with_its_prefix(client, log):
    await client.get(f"/console/events/{uuid4()}")

    assert json.loads(log.text)["route"] == "/console/events/{id}"


async def test_request_id_of_a_proxy_is_kept(client):
    response = await client.get("/health", headers={"X-Request-ID": "edge-12345678"})

    assert response.headers["X-Request-ID"] == "edge-12345678"


async def test_response_to_an_unexpected_error_has_the_request_id(app):
    app.get("/failure")(lambda: 1 / 0)
    client = AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False))

    response = await client.get("http://test/failure", headers={"X-Request-ID": "edge-12345678"})

    assert response.headers["X-Request-ID"] == "edge-12345678"


def test_exception_is_logged_without_its_message(log):
    try:
        raise ValueError("Key (phone)=(+821012345678) already exists")
    except ValueError:
        logging.getLogger("gilmoa.test").exception("Insert failed")

    assert json.loads(log.text)["exception_type"] == "ValueError"
    assert "1012345678" not in log.text
