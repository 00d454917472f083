"""Reads a user's notifications and marks them as read."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, literal, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.localization import Language
from gilmoa.notifications.models import Notification, NotificationRead
from gilmoa.notifications.schemas import NotificationResponse, NotificationTarget
from gilmoa.pagination import Page, PageRequest, fetch_page
from gilmoa.users.models import User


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
    items = [build_response(item, language, is_read=item.id in read_ids) for item in notifications]
    return Page(items=items, next_cursor=next_cursor)


async def count_unread_notifications(session: AsyncSession, *, user: User) -> int:
    return await session.scalar(select(func.count(Notification.id)).where(is_unread_by(user))) or 0


async def mark_notifications_read(
    session: AsyncSession, *, user: User, notification_id: UUID | None = None
) -> None:
    """Mark `notification_id`, or all if it is None. An id outside the inbox is ignored."""
    unread_rows = select(literal(user.id), Notification.id).where(is_unread_by(user))
    if notification_id is not None:
        unread_rows = unread_rows.where(Notification.id == notification_id)
    await session.execute(
        insert(NotificationRead)
        .from_select(["user_id", "notification_id"], unread_rows)
        .on_conflict_do_nothing()
    )


def is_unread_by(user: User | type[User]) -> ColumnElement[bool]:
    """`user` is one user, or the class for each user of an enclosing statement."""
    is_read = exists().where(
        NotificationRead.user_id == user.id, NotificationRead.notification_id == Notification.id
    )
    return and_(_is_addressed_to(user), ~is_read.correlate_except(NotificationRead))


def build_response(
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


def _is_addressed_to(user: User | type[User]) -> ColumnElement[bool]:
    is_announcement = and_(
        Notification.user_id.is_(None), Notification.created_at >= user.created_at
    )
    return or_(Notification.user_id == user.id, is_announcement)
