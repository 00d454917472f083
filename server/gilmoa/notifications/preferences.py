from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.notifications.models import EventNewsConsent
from gilmoa.notifications.schemas import NotificationPreferences


async def get_preferences(session: AsyncSession, *, user_id: UUID) -> NotificationPreferences:
    consent = await session.get(EventNewsConsent, user_id)
    return NotificationPreferences(is_event_news_enabled=consent is not None)


async def save_preferences(
    session: AsyncSession, preferences: NotificationPreferences, *, user_id: UUID, now: datetime
) -> None:
    if preferences.is_event_news_enabled:
        await session.execute(
            insert(EventNewsConsent)
            .values(user_id=user_id, created_at=now)
            .on_conflict_do_nothing()
        )
    else:
        await session.execute(delete(EventNewsConsent).where(EventNewsConsent.user_id == user_id))
