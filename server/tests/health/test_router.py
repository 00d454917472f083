import pytest
from httpx2 import ASGITransport, AsyncClient

from gilmoa.main import create_app


@pytest.fixture
def client_without_database(settings, dependencies, tmp_path):
    database_url = f"postgresql:///gilmoa?host={tmp_path}"
    app = create_app(settings.model_copy(update={"database_url": database_url}), dependencies)
    return AsyncClient(transport=ASGITransport(app), base_url="http://test")


async def test_ready_succeeds_with_a_database(client):
    assert (await client.get("/ready")).json() == {"status": "ok"}


async def test_ready_returns_503_without_a_database(client_without_database):
    response = await client_without_database.get("/ready")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_health_succeeds_without_a_database(client_without_database):
    assert (await client_without_database.get("/health")).status_code == 200
