"""Reads a user's notifications and marks them as read."""

from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, literal, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.clock import SEOUL
from gilmoa.localization import Language
from gilmoa.notifications.models import (
    EventNewsConsent,
    Notification,
    NotificationKind,
    NotificationRead,
)
from gilmoa.notifications.schemas import AlertList, NotificationResponse, NotificationTarget
from gilmoa.pagination import Page, PageRequest, fetch_page
from gilmoa.users.models import User

QUIET_HOURS_START = time(21)
QUIET_HOURS_END = time(8)
MAX_ALERT_AGE = timedelta(days=3)
MAX_ALERT_COUNT = 20


def is_in_quiet_hours(now: datetime) -> bool:
    return not QUIET_HOURS_END <= now.astimezone(SEOUL).time() < QUIET_HOURS_START


async def list_notifications(
    session: AsyncSession, *, user: User, language: Language, page_request: PageRequest
) -> Page[NotificationResponse]:
    notifications, next_cursor = await fetch_page(
        session,
        select(Notification).where(_is_addressed_to(user)),
        order_by=(Notification.created_at, Notification.id),
        page_request=page_request,
    )
    read_ids = set(
        await session.scalars(
            select(NotificationRead.notification_id).where(
                NotificationRead.user_id == user.id,
                NotificationRead.notification_id.in_([item.id for item in notifications]),
            )
        )
    )
    items = [_to_response(item, language, is_read=item.id in read_ids) for item in notifications]
    return Page(items=items, next_cursor=next_cursor)


async def list_alerts(
    session: AsyncSession, *, user: User, language: Language, now: datetime
) -> AlertList:
    """Return the recent unread notifications; the phone skips the ids that it has shown.

    A cursor would lose a notification that commits after a newer one, and event news that the
    quiet hours held back.
    """
    is_allowed = Notification.kind != NotificationKind.EVENT
    if not is_in_quiet_hours(now):
        is_allowed |= exists().where(
            EventNewsConsent.user_id == user.id,
            EventNewsConsent.created_at <= Notification.created_at,
        )
    notifications = await session.scalars(
        select(Notification)
        .where(_is_unread_by(user), is_allowed, Notification.created_at > now - MAX_ALERT_AGE)
        .order_by(Notification.created_at.desc(), Notification.id.desc())
        .limit(MAX_ALERT_COUNT)
    )
    oldest_first = reversed(notifications.all())
    return AlertList(items=[_to_response(item, language, is_read=False) for item in oldest_first])


async def count_unread_notifications(session: AsyncSession, *, user: User) -> int:
    return await session.scalar(select(func.count(Notification.id)).where(_is_unread_by(user))) or 0


async def mark_notifications_read(
    session: AsyncSession, *, user: User, notification_id: UUID | None = None
) -> None:
    """Mark `notification_id`, or all if it is None. An id outside the inbox is ignored."""
    unread_rows = select(literal(user.id), Notification.id).where(_is_unread_by(user))
    if notification_id is not None:
        unread_rows = unread_rows.where(Notification.id == notification_id)
    await session.execute(
        insert(NotificationRead)
        .from_select(["user_id", "notification_id"], unread_rows)
        .on_conflict_do_nothing()
    )


def _is_addressed_to(user: User) -> ColumnElement[bool]:
    is_announcement = and_(
        Notification.user_id.is_(None), Notification.created_at >= user.created_at
    )
    return or_(Notification.user_id == user.id, is_announcement)


def _is_unread_by(user: User) -> ColumnElement[bool]:
    is_read = exists().where(
        NotificationRead.user_id == user.id, NotificationRead.notification_id == Notification.id
    )
    return and_(_is_addressed_to(user), ~is_read)


def _to_response(
    notification: Notification, language: Language, *, is_read: bool
) -> NotificationResponse:
    return NotificationResponse(
        id=notification.id,
        kind=notification.kind,
        title=notification.title_ko if language == "ko" else notification.title_en,
        body=notification.body_ko if language == "ko" else notification.body_en,
        target=NotificationTarget(type=notification.target_type, id=notification.target_id),
        is_read=is_read,
        created_at=notification.created_at,
    )
