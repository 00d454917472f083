from uuid import uuid4

import pytest

from gilmoa.localization import LocalizedText
from gilmoa.notifications.models import NotificationKind
from gilmoa.notifications.service import NotificationContent, notify_all_users, notify_user


@pytest.fixture
def notify(transaction, clock):
    """Notify `account`, or every user if it is None, one second after the previous call."""

    async def create_notification(account, title="Title", **overrides):
        defaults = {
            "kind": NotificationKind.QUIZ,
            "title": LocalizedText(en=title, ko="제목"),
            "body": LocalizedText(en="Body", ko="본문"),
            "idempotency_key": str(uuid4()),
        }
        content = NotificationContent(**(defaults | overrides))
        clock.advance(seconds=1)
        async with transaction() as session:
            if account is None:
                await notify_all_users(session, content, now=clock.now())
            else:
                await notify_user(session, content, user_id=account.id, now=clock.now())

    return create_notification
