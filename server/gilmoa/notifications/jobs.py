from datetime import datetime, timedelta

from sqlalchemy import delete

from gilmoa.context import AppContext
from gilmoa.notifications.models import Notification

NOTIFICATION_RETENTION = timedelta(days=90)


async def delete_expired_notifications(context: AppContext, now: datetime) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(Notification).where(Notification.created_at < now - NOTIFICATION_RETENTION)
        )
