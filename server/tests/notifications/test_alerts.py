from datetime import datetime

import pytest

from gilmoa.clock import SEOUL
from gilmoa.notifications.models import NotificationKind


async def list_alert_titles(account):
    response = await account.client.get("/notifications/alerts")
    return [item["title"] for item in response.json()["items"]]


async def set_event_news(account, is_enabled):
    await account.client.put("/notifications/preferences", json={"isEventNewsEnabled": is_enabled})


async def test_alerts_are_oldest_first(account, notify):
    await notify(account, "First")
    await notify(None, "Second")

    assert await list_alert_titles(account) == ["First", "Second"]


async def test_read_message_raises_no_alert(account, notify):
    await notify(account)
    await account.client.put("/notifications/read")

    assert await list_alert_titles(account) == []


async def test_message_older_than_3_days_raises_no_alert(account, notify, clock):
    await notify(account)
    clock.advance(days=3)

    assert await list_alert_titles(account) == []


async def test_alerts_are_limited_to_the_newest_20(account, notify):
    for index in range(21):
        await notify(account, str(index))

    assert await list_alert_titles(account) == [str(index) for index in range(1, 21)]


async def test_event_news_is_off_by_default(account):
    response = await account.client.get("/notifications/preferences")

    assert response.json() == {"isEventNewsEnabled": False}


async def test_opt_in_is_stored(account):
    await set_event_news(account, True)

    response = await account.client.get("/notifications/preferences")

    assert response.json() == {"isEventNewsEnabled": True}


async def test_event_news_raises_no_alert_without_opt_in(account, create_account, notify):
    await set_event_news(await create_account(), True)
    await notify(None, kind=NotificationKind.EVENT)

    assert await list_alert_titles(account) == []


async def test_event_news_raises_no_alert_after_opt_out(account, notify):
    await set_event_news(account, True)
    await notify(None, kind=NotificationKind.EVENT)
    await set_event_news(account, False)

    assert await list_alert_titles(account) == []


async def test_event_news_from_before_opt_in_raises_no_alert(account, notify, clock):
    await notify(None, kind=NotificationKind.EVENT)
    clock.advance(minutes=1)
    await set_event_news(account, True)

    assert await list_alert_titles(account) == []


@pytest.mark.parametrize(
    ("hour", "minute", "expected_titles"),
    [(7, 59, []), (8, 0, ["News"]), (20, 59, ["News"]), (21, 0, [])],
)
async def test_event_news_is_held_back_from_21_to_8(
    account, notify, clock, hour, minute, expected_titles
):
    await set_event_news(account, True)
    await notify(None, "News", kind=NotificationKind.EVENT)

    clock.set_time(datetime(2027, 1, 12, hour, minute, tzinfo=SEOUL))

    assert await list_alert_titles(account) == expected_titles


async def test_personal_message_raises_alert_in_quiet_hours(account, notify, clock):
    clock.set_time(datetime(2027, 1, 11, 23, 0, tzinfo=SEOUL))
    await notify(account, "Coupon", kind=NotificationKind.COUPON)

    assert await list_alert_titles(account) == ["Coupon"]
