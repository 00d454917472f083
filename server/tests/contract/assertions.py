def assert_success_or_refusal(response):
    """Accept a 2xx, or a 4xx whose body is a non-empty `code` and `message`."""
    if response.is_success:
        return
    description = f"{response.request.method} {response.url}: {response.text}"
    assert response.is_client_error, description
    assert response.headers["Content-Type"] == "application/json", description
    body = response.json()
    assert sorted(body) == ["code", "message"], description
    assert all(isinstance(value, str) and value for value in body.values()), description
