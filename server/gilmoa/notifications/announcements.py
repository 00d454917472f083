"""Messages that an operator sends to every user."""

from collections.abc import Sequence
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.localization import LocalizedText
from gilmoa.notifications.models import Notification, NotificationKind, TargetType
from gilmoa.notifications.service import NotificationContent, notify_all_users
from gilmoa.pagination import PageRequest, fetch_page
from gilmoa.schemas import ApiModel, UserText

AnnouncementTitle = Annotated[UserText, Field(max_length=60)]
AnnouncementBody = Annotated[UserText, Field(max_length=500)]


class Announcement(ApiModel):
    # Chosen by the sender, so that a form submitted twice announces once.
    id: UUID
    title_en: AnnouncementTitle
    title_ko: AnnouncementTitle
    body_en: AnnouncementBody
    body_ko: AnnouncementBody
    # False only for service notices, which alert every user at any hour.
    is_event_news: bool = True
    # The event that a tap opens.
    event_id: UUID | None = None


async def send_announcement(
    session: AsyncSession, announcement: Announcement, *, now: datetime
) -> None:
    is_event_news = announcement.is_event_news or announcement.event_id is not None
    content = NotificationContent(
        kind=NotificationKind.EVENT if is_event_news else NotificationKind.ANNOUNCEMENT,
        title=LocalizedText(en=announcement.title_en, ko=announcement.title_ko),
        body=LocalizedText(en=announcement.body_en, ko=announcement.body_ko),
        target_type=TargetType.EVENT if announcement.event_id else TargetType.INBOX,
        target_id=announcement.event_id,
        idempotency_key=f"announcement:{announcement.id}",
    )
    await notify_all_users(session, content, now=now)


async def list_announcements(
    session: AsyncSession, *, page_request: PageRequest
) -> tuple[Sequence[Notification], str | None]:
    return await fetch_page(
        session,
        select(Notification).where(Notification.user_id.is_(None)),
        order_by=(Notification.created_at, Notification.id),
        page_request=page_request,
    )
