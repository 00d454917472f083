from uuid import uuid4

from tests.community.factories import (
    create_comment,
    create_post,
    get_refusal,
    list_bodies,
    reload_post,
    send_comment,
)


async def test_blocking_filters_both_users_feeds(account, author):
    await create_post(account, body="by Jiwoo")
    await create_post(author, body="by Haneul")

    await account.client.put(f"/blocks/{author.id}")

    assert (await list_bodies(account), await list_bodies(author)) == (["by Jiwoo"], ["by Haneul"])


async def test_blocking_leaves_other_users_feeds(account, author, post, create_account):
    await account.client.put(f"/blocks/{author.id}")

    assert await list_bodies(await create_account()) == ["Quiet roads today."]


async def test_a_blocked_users_comment_is_neither_listed_nor_counted(account, author, post):
    await create_comment(account, post)

    await author.client.put(f"/blocks/{account.id}")

    assert await list_bodies(author, f"/posts/{post['id']}/comments") == []
    assert (await reload_post(author, post))["commentCount"] == 0


async def test_a_blocked_user_cannot_comment_on_the_blockers_post(account, author, post):
    await author.client.put(f"/blocks/{account.id}")

    assert get_refusal(await send_comment(account, post)) == (404, "content_not_found")


async def test_a_repeated_block_is_listed_once(account, author):
    for _ in range(2):
        await account.client.put(f"/blocks/{author.id}")

    assert (await account.client.get("/blocks")).json()["items"] == [
        {
            "blockedUser": {"id": str(author.id), "nickname": "Haneul"},
            "createdAt": "2027-01-11T01:00:00Z",
        }
    ]


async def test_unblocking_restores_the_feed(account, author, post):
    await account.client.put(f"/blocks/{author.id}")

    await account.client.delete(f"/blocks/{author.id}")

    assert await list_bodies(account) == ["Quiet roads today."]


async def test_a_blocked_user_cannot_remove_the_block(account, author, post):
    await author.client.put(f"/blocks/{account.id}")

    await account.client.delete(f"/blocks/{author.id}")

    assert await list_bodies(account) == []


async def test_blocking_oneself_is_refused(account):
    assert get_refusal(await account.client.put(f"/blocks/{account.id}")) == (422, "self_target")


async def test_blocking_an_unknown_user_is_refused(account):
    assert get_refusal(await account.client.put(f"/blocks/{uuid4()}")) == (404, "not_found")
