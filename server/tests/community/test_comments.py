from uuid import uuid4

from sqlalchemy import select

from gilmoa.notifications.models import Notification
from tests.community.factories import (
    create_comment,
    get_refusal,
    list_bodies,
    reload_post,
    send_comment,
)


async def list_notifications(transaction):
    async with transaction() as session:
        return (await session.scalars(select(Notification))).all()


async def test_list_comments_returns_the_newest_first(account, post, clock):
    await create_comment(account, post, body="first")
    clock.advance(seconds=1)
    await create_comment(account, post, body="second")

    assert await list_bodies(account, f"/posts/{post['id']}/comments") == ["second", "first"]


async def test_create_comment_publishes_a_retry_once(account, post):
    comment = await create_comment(account, post)

    assert await create_comment(account, post, id=comment["id"]) == comment
    assert (await reload_post(account, post))["commentCount"] == 1
    assert await account.get_balance() == 2


async def test_create_comment_names_the_length_limit(account, post):
    response = await send_comment(account, post, body="a" * 501)

    assert response.json()["message"] == "“body” is over the limit of 500."


async def test_create_comment_refuses_an_unknown_post(account):
    response = await send_comment(account, {"id": uuid4()})

    assert get_refusal(response) == (404, "content_not_found")


async def test_create_comment_notifies_the_posts_author(account, author, post, transaction):
    await create_comment(account, post)

    [notification] = await list_notifications(transaction)
    assert notification.body_en == "Jiwoo commented on your post."
    assert (notification.user_id, str(notification.target_id)) == (author.id, post["id"])


async def test_create_comment_on_an_own_post_notifies_nobody(author, post, transaction):
    await create_comment(author, post)

    assert await list_notifications(transaction) == []


async def test_delete_comment_removes_it(account, post):
    comment = await create_comment(account, post)

    await account.client.delete(f"/comments/{comment['id']}")

    assert (await reload_post(account, post))["commentCount"] == 0


async def test_delete_comment_refuses_another_users_comment(account, author, post):
    comment = await create_comment(account, post)

    response = await author.client.delete(f"/comments/{comment['id']}")

    assert get_refusal(response) == (403, "not_author")
