from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from gilmoa.community.errors import ContentNotFoundError
from gilmoa.community.models import Comment, Post
from gilmoa.community.moderation import (
    dismiss_reports,
    hide_content,
    list_hidden_content,
    list_open_reports,
    unhide_content,
)
from gilmoa.notifications.models import Notification
from gilmoa.pagination import PageRequest
from tests.community.factories import (
    create_comment,
    create_post,
    get_refusal,
    list_bodies,
    reload_post,
    send_comment,
)


async def report_post(account, post):
    return await account.client.post(f"/posts/{post['id']}/reports", json={"reason": "spam"})


async def load_open_reports(transaction):
    async with transaction() as session:
        reports, _ = await list_open_reports(session, page_request=PageRequest())
        return reports


async def test_a_repeated_report_is_queued_once(account, post, transaction):
    for _ in range(2):
        await report_post(account, post)

    [report] = await load_open_reports(transaction)
    assert (report.reason, report.post.author.nickname) == ("spam", "Haneul")


async def test_a_reported_comment_is_queued(account, author, post, transaction):
    comment = await create_comment(account, post, body="Buy now")

    await author.client.post(f"/comments/{comment['id']}/reports", json={"reason": "spam"})

    [report] = await load_open_reports(transaction)
    assert (report.comment.body, report.comment.author.nickname) == ("Buy now", "Jiwoo")


async def test_reporting_an_own_post_is_refused(author, post):
    assert get_refusal(await report_post(author, post)) == (422, "self_target")


async def test_dismiss_reports_closes_only_that_posts_reports(account, author, post, transaction):
    await report_post(account, post)
    await report_post(account, await create_post(author, body="Another post"))

    async with transaction() as session:
        await dismiss_reports(session, Post, content_id=UUID(post["id"]))

    assert [report.post.body for report in await load_open_reports(transaction)] == ["Another post"]


async def test_hiding_closes_the_reports(account, post, moderate, transaction):
    await report_post(account, post)

    await moderate(hide_content, Post, post)

    assert await load_open_reports(transaction) == []


async def test_hiding_notifies_the_author(author, post, moderate, transaction):
    await moderate(hide_content, Post, post)

    async with transaction() as session:
        notification = await session.scalar(select(Notification))
    assert (notification.user_id, notification.title_en) == (author.id, "Your post was hidden")


async def test_a_hidden_post_leaves_the_feed(account, post, moderate):
    await moderate(hide_content, Post, post)

    assert await list_bodies(account) == []


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/comments"), ("PUT", "/like")]
)
async def test_a_hidden_post_is_not_found(account, post, moderate, method, suffix):
    await moderate(hide_content, Post, post)

    response = await account.client.request(method, f"/posts/{post['id']}{suffix}")

    assert get_refusal(response) == (404, "content_not_found")


async def test_a_hidden_post_takes_no_comment(account, post, moderate):
    await moderate(hide_content, Post, post)

    assert get_refusal(await send_comment(account, post)) == (404, "content_not_found")


async def test_a_hidden_comment_is_neither_listed_nor_counted(account, post, moderate):
    await moderate(hide_content, Comment, await create_comment(account, post))

    assert await list_bodies(account, f"/posts/{post['id']}/comments") == []
    assert (await reload_post(account, post))["commentCount"] == 0


async def test_an_unhidden_post_returns_to_the_feed(account, post, moderate):
    await moderate(hide_content, Post, post)

    await moderate(unhide_content, Post, post)

    assert await list_bodies(account) == ["Quiet roads today."]


async def test_list_hidden_content_omits_published_posts(author, post, moderate, transaction):
    await moderate(hide_content, Post, await create_post(author, body="Buy now"))

    async with transaction() as session:
        posts, _ = await list_hidden_content(session, Post, page_request=PageRequest())

    assert [(post.body, post.author.nickname) for post in posts] == [("Buy now", "Haneul")]


async def test_hiding_an_unknown_post_is_refused(moderate):
    with pytest.raises(ContentNotFoundError):
        await moderate(hide_content, Post, {"id": str(uuid4())})
