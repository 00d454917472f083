import asyncio
from datetime import datetime

from gilmoa.clock import SEOUL
from gilmoa.community.models import Comment, Post
from gilmoa.community.moderation import hide_content, unhide_content
from gilmoa.ledger.service import credit_points, debit_points
from tests.community.factories import create_comment, create_post, create_posts, list_bodies
from tests.factories import build_point_change


async def test_fourth_post_of_a_day_publishes_without_points(author):
    posts = [await create_post(author) for _ in range(4)]

    assert [post["pointsAwarded"] for post in posts] == [10, 10, 10, 0]
    assert (len(await list_bodies(author)), await author.get_balance()) == (4, 30)


async def test_concurrent_posts_earn_at_most_the_daily_cap(author):
    await create_posts(author, 8)

    assert await author.get_balance() == 30


async def test_concurrent_comments_earn_at_most_the_daily_cap(account, post):
    await asyncio.gather(*(create_comment(account, post) for _ in range(15)))

    assert await account.get_balance() == 20


async def test_daily_cap_resets_at_midnight_in_seoul(author, clock):
    clock.set_time(datetime(2027, 1, 11, 23, 59, 59, tzinfo=SEOUL))
    await create_posts(author, 3)

    clock.advance(seconds=1)

    assert (await create_post(author))["pointsAwarded"] == 10


async def test_allowances_state_what_the_next_post_and_comment_earn(author):
    posts = await create_posts(author, 3)
    await create_comment(author, posts[0])

    assert (await author.client.get("/community/allowances")).json() == {
        "post": {"nextPoints": 0, "remainingCount": 0, "dailyLimit": 3},
        "comment": {"nextPoints": 2, "remainingCount": 9, "dailyLimit": 10},
    }


async def test_repeated_post_deletion_reverses_the_points_once(author):
    posts = await create_posts(author, 3)

    responses = await asyncio.gather(
        *(author.client.delete(f"/posts/{posts[0]['id']}") for _ in range(2))
    )

    assert [response.status_code for response in responses] == [204, 204]
    assert await author.get_balance() == 20


async def test_comment_deletion_reverses_the_points(account, post):
    comment = await create_comment(account, post)

    await account.client.delete(f"/comments/{comment['id']}")

    assert await account.get_balance() == 0


async def test_post_deletion_leaves_commenters_their_points(account, author, post):
    await create_comment(account, post)

    await author.client.delete(f"/posts/{post['id']}")

    assert await account.get_balance() == 2


async def test_deletion_does_not_restore_the_allowance(author):
    posts = await create_posts(author, 3)

    await author.client.delete(f"/posts/{posts[0]['id']}")

    assert (await create_post(author))["pointsAwarded"] == 0


async def test_the_id_of_a_deleted_post_earns_nothing_again(author, post):
    await author.client.delete(f"/posts/{post['id']}")

    assert (await create_post(author, id=post["id"]))["pointsAwarded"] == 0


async def test_concurrent_hiding_reverses_the_points_once(author, moderate):
    posts = await create_posts(author, 3)

    await asyncio.gather(*(moderate(hide_content, Post, posts[0]) for _ in range(3)))

    assert await author.get_balance() == 20


async def test_deleting_a_hidden_post_reverses_nothing_more(author, moderate):
    posts = await create_posts(author, 3)
    await moderate(hide_content, Post, posts[0])

    await author.client.delete(f"/posts/{posts[0]['id']}")

    assert await author.get_balance() == 20


async def test_points_follow_every_hiding_and_unhiding(account, post, moderate):
    comment = await create_comment(account, post)
    balances = []

    for action in (hide_content, unhide_content, unhide_content, hide_content, unhide_content):
        await moderate(action, Comment, comment)
        balances.append(await account.get_balance())

    assert balances == [0, 2, 2, 0, 2]


async def test_unhiding_restores_only_what_hiding_recovered(
    author, post, moderate, transaction, clock
):
    async with transaction() as session:
        await debit_points(session, build_point_change(author.id, 6), now=clock.now())
    await moderate(hide_content, Post, post)
    async with transaction() as session:
        await credit_points(session, build_point_change(author.id, 100), now=clock.now())

    await moderate(unhide_content, Post, post)

    assert await author.get_balance() == 104
