from datetime import timedelta
from uuid import uuid4

import pytest

from gilmoa.notifications.announcements import Announcement, list_announcements, send_announcement
from gilmoa.notifications.jobs import delete_expired_notifications
from gilmoa.notifications.models import TargetType
from gilmoa.pagination import PageRequest


async def list_items(account, **params):
    return (await account.client.get("/notifications", params=params)).json()["items"]


async def list_titles(account, **params):
    return [item["title"] for item in await list_items(account, **params)]


async def get_unread_count(account):
    return (await account.client.get("/notifications/unread-count")).json()["unreadCount"]


async def test_inbox_merges_own_messages_and_announcements_newest_first(account, notify):
    await notify(account, "First")
    await notify(None, "Second")
    await notify(account, "Third")

    assert await list_titles(account) == ["Third", "Second", "First"]


async def test_inbox_omits_messages_to_other_users(account, create_account, notify):
    await notify(await create_account())

    assert await list_titles(account) == []


async def test_inbox_omits_announcements_before_sign_up(create_account, notify, clock):
    await notify(None)
    clock.advance(minutes=1)

    assert await list_titles(await create_account(age=timedelta())) == []


async def test_inbox_continues_at_cursor(account, notify):
    for title in ("First", "Second", "Third"):
        await notify(account, title)

    cursor = (await account.client.get("/notifications?limit=2")).json()["nextCursor"]

    assert await list_titles(account, cursor=cursor) == ["First"]


async def test_inbox_uses_request_language(account, notify):
    await notify(account)

    response = await account.client.get("/notifications", headers={"Accept-Language": "ko"})

    [item] = response.json()["items"]
    assert (item["title"], item["body"]) == ("제목", "본문")


async def test_message_carries_its_target(account, notify):
    post_id = uuid4()
    await notify(account, target_type=TargetType.POST, target_id=post_id)

    assert (await list_items(account))[0]["target"] == {"type": "post", "id": str(post_id)}


@pytest.mark.parametrize("is_announcement", [False, True])
async def test_repeated_idempotency_key_notifies_once(account, notify, is_announcement):
    for title in ("First", "Repeated"):
        await notify(None if is_announcement else account, title, idempotency_key="key")

    assert await list_titles(account) == ["First"]


async def test_idempotency_key_is_per_recipient(account, create_account, notify):
    await notify(await create_account(), idempotency_key="key")
    await notify(account, "Own", idempotency_key="key")

    assert await list_titles(account) == ["Own"]


async def test_read_mark_applies_to_one_message(account, notify):
    await notify(account)
    await notify(account)

    await account.client.put(f"/notifications/{(await list_items(account))[0]['id']}/read")

    assert [item["isRead"] for item in await list_items(account)] == [True, False]


async def test_mark_all_clears_unread_count(account, notify):
    await notify(account)
    await notify(None)
    assert await get_unread_count(account) == 2

    await account.client.put("/notifications/read")

    assert await get_unread_count(account) == 0


async def test_read_mark_of_announcement_is_per_user(account, create_account, notify):
    await notify(None)

    await (await create_account()).client.put("/notifications/read")

    assert await get_unread_count(account) == 1


async def test_read_mark_ignores_unknown_id(account):
    assert (await account.client.put(f"/notifications/{uuid4()}/read")).status_code == 204


async def test_job_deletes_messages_older_than_90_days(account, notify, context, clock):
    await notify(account, "Expired")
    clock.advance(days=90)
    await notify(account, "Recent")

    await delete_expired_notifications(context, clock.now())

    assert await list_titles(account) == ["Recent"]


@pytest.fixture
def announce(transaction, clock):
    async def send(**overrides):
        texts = {"title_en": "Title", "title_ko": "제목", "body_en": "Body", "body_ko": "본문"}
        async with transaction() as session:
            announcement = Announcement(id=uuid4(), **(texts | overrides))
            await send_announcement(session, announcement, now=clock.now())

    return send


async def test_announcement_keeps_braces_in_its_text(account, announce):
    await announce(title_en="{points} {0}")

    assert await list_titles(account) == ["{points} {0}"]


async def test_announcement_of_an_event_is_always_event_news(account, announce):
    await announce(event_id=uuid4(), is_event_news=False)

    assert (await list_items(account))[0]["kind"] == "event"


async def test_announcement_list_omits_personal_messages(account, notify, announce, transaction):
    await notify(account, "Personal")
    await announce(title_en="Maintenance")

    async with transaction() as session:
        announcements, _ = await list_announcements(session, page_request=PageRequest())

    assert [announcement.title_en for announcement in announcements] == ["Maintenance"]
