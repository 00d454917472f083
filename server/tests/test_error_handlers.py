import pytest
from httpx2 import ASGITransport, AsyncClient


async def test_unknown_route_returns_code_and_message(client):
    response = await client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "We couldn't find that."}


async def test_message_uses_the_request_language(client):
    response = await client.get("/me", headers={"Accept-Language": "ko-KR,en;q=0.8"})

    assert response.json()["message"] == "다시 로그인해 주세요."


async def test_validation_error_names_the_field(client):
    response = await client.post("/auth/sms/request", json={})

    assert response.json() == {
        "code": "invalid_request",
        "message": "The value of “phone” is missing or not valid.",
    }


@pytest.mark.parametrize("headers", [{}, {"Content-Length": "104857600"}])
async def test_oversized_body_is_refused_without_reading_all_of_it(client, headers):
    chunks = iter([b" " * 1024 * 1024] * 100)

    async def stream_chunks():
        for chunk in chunks:
            yield chunk

    response = await client.post("/auth/sms/request", content=stream_chunks(), headers=headers)

    assert response.json()["message"] == "The request is over the limit of 1 MB."
    assert len(list(chunks)) >= 98


async def test_unexpected_error_returns_code_and_message(app):
    app.get("/failure")(lambda: 1 / 0)
    transport = ASGITransport(app, raise_app_exceptions=False)

    response = await AsyncClient(transport=transport, base_url="http://test").get("/failure")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
