"""Users' reports, and the operator's actions on them. Every function is safe to repeat.

`content_class` is `Post` or `Comment`.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from gilmoa.community.content import ContentT, lock_visible_content
from gilmoa.community.errors import ContentNotFoundError, SelfTargetError
from gilmoa.community.models import Comment, Content, ContentReport, Post, ReportReason
from gilmoa.community.points import restore_content_points, reverse_content_points
from gilmoa.localization import LocalizedText
from gilmoa.notifications.models import NotificationKind, TargetType
from gilmoa.notifications.service import NotificationContent, notify_user
from gilmoa.pagination import PageRequest, fetch_page
from gilmoa.users.service import lock_user

REPORT_TARGET_COLUMNS = {Post: ContentReport.post_id, Comment: ContentReport.comment_id}
HIDDEN_TITLES = {
    Post: LocalizedText(en="Your post was hidden", ko="내 글이 숨김 처리됐어요"),
    Comment: LocalizedText(en="Your comment was hidden", ko="내 댓글이 숨김 처리됐어요"),
}
HIDDEN_BODY = LocalizedText(
    en="It goes against the community rules, so any points it earned were taken back.",
    ko="커뮤니티 규칙에 맞지 않아, 적립된 포인트가 있다면 함께 회수됐어요.",
)


async def report_content(
    session: AsyncSession,
    content_class: type[Content],
    *,
    content_id: UUID,
    user_id: UUID,
    reason: ReportReason,
    now: datetime,
) -> None:
    content = await lock_visible_content(
        session, content_class, content_id=content_id, viewer_id=user_id
    )
    if content.user_id == user_id:
        raise SelfTargetError
    await session.execute(
        insert(ContentReport)
        .values({REPORT_TARGET_COLUMNS[content_class]: content_id})
        .values(user_id=user_id, reason=reason, created_at=now)
        .on_conflict_do_nothing()
    )


async def list_open_reports(
    session: AsyncSession, *, page_request: PageRequest
) -> tuple[Sequence[ContentReport], str | None]:
    """Return reports, newest first, each with its `post` or `comment` and that one's `author`."""
    return await fetch_page(
        session,
        select(ContentReport)
        .where(ContentReport.is_open)
        .options(
            selectinload(ContentReport.post).joinedload(Post.author),
            selectinload(ContentReport.comment).joinedload(Comment.author),
        ),
        order_by=(ContentReport.created_at, ContentReport.id),
        page_request=page_request,
    )


async def list_hidden_content(
    session: AsyncSession, content_class: type[ContentT], *, page_request: PageRequest
) -> tuple[Sequence[ContentT], str | None]:
    return await fetch_page(
        session,
        select(content_class)
        .where(content_class.hide_action_id.is_not(None))
        .options(joinedload(content_class.author)),
        order_by=(content_class.created_at, content_class.id),
        page_request=page_request,
    )


async def dismiss_reports(
    session: AsyncSession, content_class: type[Content], *, content_id: UUID
) -> None:
    """Close every report of the content."""
    await session.execute(
        update(ContentReport)
        .where(REPORT_TARGET_COLUMNS[content_class] == content_id)
        .values(is_open=False)
    )


async def hide_content(
    session: AsyncSession, content_class: type[Content], *, content_id: UUID, now: datetime
) -> None:
    """Hide the content, close its reports, reverse its points and notify its author."""
    content = await _lock_author_and_content(session, content_class, content_id=content_id)
    await dismiss_reports(session, content_class, content_id=content_id)
    if content.is_hidden:
        return
    content.hide_action_id = uuid4()
    await reverse_content_points(session, content, action_id=content.hide_action_id, now=now)
    notification = NotificationContent(
        kind=NotificationKind.COMMUNITY,
        title=HIDDEN_TITLES[content_class],
        body=HIDDEN_BODY,
        idempotency_key=f"hide:{content.hide_action_id}",
        target_type=TargetType.POINT_HISTORY,
    )
    await notify_user(session, notification, user_id=content.user_id, now=now)


async def unhide_content(
    session: AsyncSession, content_class: type[Content], *, content_id: UUID, now: datetime
) -> None:
    content = await _lock_author_and_content(session, content_class, content_id=content_id)
    if content.hide_action_id is not None:
        await restore_content_points(session, content, action_id=content.hide_action_id, now=now)
        content.hide_action_id = None


async def _lock_author_and_content(
    session: AsyncSession, content_class: type[Content], *, content_id: UUID
) -> Content:
    content = await session.get(content_class, content_id)
    if content is not None:
        await lock_user(session, user_id=content.user_id)
        # Another action may have changed or deleted the content while this one waited.
        content = await session.get(
            content_class, content_id, with_for_update=True, populate_existing=True
        )
    if content is None:
        raise ContentNotFoundError
    return content
