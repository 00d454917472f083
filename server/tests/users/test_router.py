import unicodedata

import pytest


async def test_update_me_stores_the_trimmed_nickname(account):
    await account.client.patch("/me", json={"nickname": "  Haneul "})

    assert (await account.client.get("/me")).json()["nickname"] == "Haneul"


async def test_update_me_keeps_the_nickname_on_one_line(account):
    response = await account.client.patch("/me", json={"nickname": "Kim\n\n\tHaneul"})

    assert response.json()["nickname"] == "Kim Haneul"


async def test_update_me_counts_decomposed_hangul_as_syllables(account):
    nickname = unicodedata.normalize("NFD", "길" * 20)

    response = await account.client.patch("/me", json={"nickname": nickname})

    assert response.json()["nickname"] == "길" * 20


async def test_update_me_names_the_nickname_limit(account):
    response = await account.client.patch("/me", json={"nickname": "a" * 21})

    assert response.json()["message"] == "“nickname” is over the limit of 20."


@pytest.mark.parametrize("nickname_json", ['"  "', r'"a\u0000b"', r'"\ud800"', "7", "null"])
async def test_update_me_rejects_an_unstorable_nickname(account, nickname_json):
    response = await account.client.patch(
        "/me",
        content=f'{{"nickname": {nickname_json}}}',
        headers={"Content-Type": "application/json"},
    )

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
