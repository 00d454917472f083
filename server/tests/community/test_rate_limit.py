import asyncio

from tests.community.factories import (
    create_comment,
    create_posts,
    get_refusal,
    send_comment,
    send_post,
)


async def test_concurrent_posts_stop_at_20_an_hour(author):
    responses = await asyncio.gather(*(send_post(author) for _ in range(22)))

    assert sorted(response.status_code for response in responses) == [201] * 20 + [429] * 2


async def test_61st_comment_of_an_hour_is_refused(account, post):
    for _ in range(60):
        await create_comment(account, post)

    assert get_refusal(await send_comment(account, post)) == (429, "content_rate_limited")


async def test_posting_resumes_after_an_hour(author, clock):
    await create_posts(author, 20)

    clock.advance(hours=1)

    assert (await send_post(author)).status_code == 201


async def test_retry_of_a_published_post_succeeds_at_the_limit(author):
    posts = await create_posts(author, 20)

    assert (await send_post(author, id=posts[0]["id"])).status_code == 201


async def test_limit_applies_per_user(account, author):
    await create_posts(author, 20)

    assert (await send_post(account)).status_code == 201
