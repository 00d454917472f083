from datetime import datetime

from sqlalchemy import update

from gilmoa.context import AppContext
from gilmoa.events.models import Event
from gilmoa.localization import LocalizedText
from gilmoa.notifications.models import NotificationKind, TargetType
from gilmoa.notifications.service import NotificationContent, notify_all_users

STARTED_TITLE = LocalizedText(en="New event: {title}", ko="새 이벤트: {title}")
STARTED_BODY = LocalizedText(
    en="Take part and get {reward_points:,} P.", ko="참여하고 {reward_points:,} P를 받으세요."
)


async def announce_started_events(context: AppContext, now: datetime) -> None:
    async with context.session_factory.begin() as session:
        events = await session.scalars(
            update(Event)
            .where(Event.announced_at.is_(None), Event.start_at <= now, Event.end_at > now)
            .values(announced_at=now)
            .returning(Event)
        )
        for event in events:
            content = NotificationContent(
                kind=NotificationKind.EVENT,
                title=STARTED_TITLE.format(title=event.title),
                body=STARTED_BODY.format(reward_points=event.reward_points),
                idempotency_key=f"event:{event.id}",
                target_type=TargetType.EVENT,
                target_id=event.id,
            )
            await notify_all_users(session, content, now=now)
