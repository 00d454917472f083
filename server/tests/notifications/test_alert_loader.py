import asyncio

import pytest
from sqlalchemy import event

from gilmoa.auth.sessions import decode_token
from gilmoa.notifications.alert_loader import AlertLoader
from gilmoa.notifications.models import NotificationKind
from gilmoa.users.errors import UnauthenticatedError


@pytest.fixture
def load_titles(context, settings):
    loader = AlertLoader(context)

    async def load_alert_titles(account):
        alerts = await loader.load_alerts(decode_token(account.token, settings=settings))
        return [alert.title_en for alert in alerts]

    return load_alert_titles


@pytest.fixture
async def accounts(create_account):
    return [await create_account(), await create_account()]


async def test_concurrent_loads_share_two_statements(create_account, context, notify, load_titles):
    accounts = [await create_account() for _ in range(10)]
    await notify(None)
    statements = []
    event.listen(context.engine.sync_engine, "before_execute", lambda *row: statements.append(row))

    await asyncio.gather(*map(load_titles, accounts))

    assert len(statements) == 2


async def test_batch_gives_each_user_their_own_messages(accounts, notify, load_titles):
    await notify(accounts[0], "Personal")
    await notify(None, "Announcement")

    titles = await asyncio.gather(*map(load_titles, accounts))

    assert titles == [["Announcement", "Personal"], ["Announcement"]]


async def test_batch_applies_each_users_read_marks(accounts, notify, load_titles):
    await notify(None, "Announcement")
    await accounts[0].client.put("/notifications/read")

    assert await asyncio.gather(*map(load_titles, accounts)) == [[], ["Announcement"]]


async def test_batch_applies_each_users_consent(accounts, notify, load_titles):
    await accounts[0].client.put("/notifications/preferences", json={"isEventNewsEnabled": True})
    await notify(None, "News", kind=NotificationKind.EVENT)

    assert await asyncio.gather(*map(load_titles, accounts)) == [["News"], []]


async def test_cancelled_load_does_not_cancel_its_batch(accounts, notify, load_titles):
    await notify(None, "Announcement")
    first_load, second_load = (asyncio.create_task(load_titles(account)) for account in accounts)
    await asyncio.sleep(0)

    first_load.cancel()

    assert await second_load == ["Announcement"]


async def test_expired_session_is_refused(account, clock, load_titles):
    clock.advance(days=181)

    with pytest.raises(UnauthenticatedError):
        await load_titles(account)
