import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import delete

from gilmoa.users.models import User
from tests.community.factories import (
    create_comment,
    create_post,
    get_refusal,
    list_bodies,
    reload_post,
    send_post,
)


async def test_create_post_returns_the_published_post(author):
    post_id = str(uuid4())

    response = await send_post(author, id=post_id, topic="eco", body=" 오늘은 지하철 <b>🚇</b> ")

    assert response.status_code == 201
    assert response.json() == {
        "id": post_id,
        "author": {"id": str(author.id), "nickname": "Haneul"},
        "isOwn": True,
        "body": "오늘은 지하철 <b>🚇</b>",
        "pointsAwarded": 10,
        "createdAt": "2027-01-11T01:00:00Z",
        "topic": "eco",
        "photos": [],
        "likeCount": 0,
        "commentCount": 0,
        "isLiked": False,
    }


async def test_create_post_publishes_concurrent_retries_once(author):
    post_id = str(uuid4())

    posts = await asyncio.gather(*(create_post(author, id=post_id) for _ in range(3)))

    assert [post["pointsAwarded"] for post in posts] == [10, 10, 10]
    assert (len(await list_bodies(author)), await author.get_balance()) == (1, 10)


async def test_create_post_refuses_the_id_of_another_users_post(account, post):
    assert get_refusal(await send_post(account, id=post["id"])) == (409, "content_id_conflict")


async def test_create_post_counts_a_crlf_line_break_as_one_character(author):
    post = await create_post(author, body="a\r\n" * 999 + "ab")

    assert post["body"] == "a\n" * 999 + "ab"


async def test_create_post_names_the_length_limit(author):
    response = await send_post(author, body="가" * 2001)

    assert response.json()["message"] == "“body” is over the limit of 2,000."


@pytest.mark.parametrize(
    "fields", [{"body": ""}, {"body": " \n"}, {"body": "a\x00"}, {"topic": "news"}, {"id": "7"}]
)
async def test_create_post_rejects_an_invalid_field(author, fields):
    assert get_refusal(await send_post(author, **fields)) == (422, "invalid_request")


async def test_list_posts_requires_a_token(client):
    assert get_refusal(await client.get("/posts")) == (401, "unauthenticated")


async def test_list_posts_filters_by_topic(author):
    await create_post(author, topic="eco", body="eco")
    await create_post(author, topic="transit", body="transit")

    assert await list_bodies(author, topic="eco") == ["eco"]


async def test_list_posts_continues_from_the_cursor_after_a_new_post(author, clock):
    for body in ["first", "second", "third"]:
        await create_post(author, body=body)
        clock.advance(minutes=1)
    first_page = (await author.client.get("/posts", params={"limit": 2})).json()
    await create_post(author, body="fourth")

    assert [post["body"] for post in first_page["items"]] == ["third", "second"]
    assert await list_bodies(author, cursor=first_page["nextCursor"]) == ["first"]


async def test_delete_post_removes_it(author, post):
    await author.client.delete(f"/posts/{post['id']}")

    assert (await reload_post(author, post))["code"] == "content_not_found"


async def test_delete_post_refuses_another_users_post(account, post):
    assert get_refusal(await account.client.delete(f"/posts/{post['id']}")) == (403, "not_author")


async def test_like_post_counts_concurrent_repeats_once(account, post):
    await asyncio.gather(*(account.client.put(f"/posts/{post['id']}/like") for _ in range(3)))

    liked_post = await reload_post(account, post)
    assert (liked_post["likeCount"], liked_post["isLiked"]) == (1, True)


async def test_unlike_post_removes_only_the_users_like(account, author, post):
    for liker in (account, author):
        await liker.client.put(f"/posts/{post['id']}/like")

    for _ in range(2):
        await account.client.delete(f"/posts/{post['id']}/like")

    unliked_post = await reload_post(account, post)
    assert (unliked_post["likeCount"], unliked_post["isLiked"]) == (1, False)


async def test_like_post_refuses_an_unknown_post(account):
    response = await account.client.put(f"/posts/{uuid4()}/like")

    assert get_refusal(response) == (404, "content_not_found")


async def test_counts_exclude_a_deleted_account(account, author, post, transaction):
    for member in (account, author):
        await member.client.put(f"/posts/{post['id']}/like")
        await create_comment(member, post)

    async with transaction() as session:
        await session.execute(delete(User).where(User.id == account.id))

    counted_post = await reload_post(author, post)
    assert (counted_post["likeCount"], counted_post["commentCount"]) == (1, 1)


async def test_no_community_response_contains_a_phone_number(create_account):
    author, viewer, blocked_member = [
        await create_account(phone=f"+82109876543{index}") for index in range(3)
    ]
    post = await create_post(author)
    comment = await create_comment(author, post)
    await viewer.client.put(f"/blocks/{blocked_member.id}")
    post_path = f"/posts/{post['id']}"
    paths = ["/posts", post_path, f"{post_path}/comments", "/blocks", "/community/allowances"]

    responses = [(await viewer.client.get(path)).raise_for_status().json() for path in paths]

    assert "9876543" not in str([post, comment, *responses])
