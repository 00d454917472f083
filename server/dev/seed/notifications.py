from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.seed.context import SeedContext
from gilmoa.notifications.announcements import Announcement, send_announcement
from gilmoa.notifications.inbox import mark_notifications_read
from gilmoa.notifications.models import Notification

MAX_UNREAD_AGE = timedelta(days=2)


async def seed_notifications(context: SeedContext) -> None:
    """Run after the steps that notify, because it marks their older messages as read."""
    announcement = Announcement(
        id=uuid4(),
        title_en="Subway rides now count underground",
        title_ko="지하 구간도 빠짐없이 기록해요",
        body_en="Gilmoa fills in the stretch between stations, so the whole ride earns points.",
        body_ko="신호가 없는 역과 역 사이도 이어서 기록하니 이동한 만큼 모두 적립돼요.",
        is_event_news=False,
    )
    await send_announcement(context.session, announcement, now=context.now - timedelta(days=9))
    for notification_id in await context.session.scalars(
        select(Notification.id).where(Notification.created_at < context.now - MAX_UNREAD_AGE)
    ):
        await mark_notifications_read(
            context.session, user=context.users.commuter, notification_id=notification_id
        )
