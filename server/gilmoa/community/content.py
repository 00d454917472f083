"""Visibility, retries, rate limits and deletion, for posts and comments alike."""

from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.community.blocks import select_blocked_user_ids
from gilmoa.community.errors import (
    ContentIdConflictError,
    ContentNotFoundError,
    ContentRateLimitError,
    NotAuthorError,
)
from gilmoa.community.models import Comment, Content, Post
from gilmoa.community.points import reverse_content_points
from gilmoa.users.service import lock_user

ContentT = TypeVar("ContentT", bound=Content)

HOURLY_LIMITS: dict[type[Content], int] = {Post: 20, Comment: 60}


def build_visibility_filter(content_class: type[Content], viewer_id: UUID) -> ColumnElement[bool]:
    return and_(
        content_class.hide_action_id.is_(None),
        content_class.user_id.not_in(select_blocked_user_ids(viewer_id)),
    )


async def lock_visible_content(
    session: AsyncSession, content_class: type[ContentT], *, content_id: UUID, viewer_id: UUID
) -> ContentT:
    """Keep the viewer and the content from being deleted while a row that links them is added."""
    await lock_user(session, user_id=viewer_id)
    content = await session.scalar(
        select(content_class)
        .where(content_class.id == content_id, build_visibility_filter(content_class, viewer_id))
        .with_for_update(read=True, key_share=True)
    )
    if content is None:
        raise ContentNotFoundError
    return content


async def find_retried_content(
    session: AsyncSession, content_class: type[ContentT], *, content_id: UUID, user_id: UUID
) -> ContentT | None:
    """Return what an earlier request with `content_id` created. The caller holds `lock_user`."""
    content = await session.get(content_class, content_id)
    if content is not None and content.user_id != user_id:
        raise ContentIdConflictError
    return content


async def check_rate_limit(
    session: AsyncSession, content_class: type[Content], *, user_id: UUID, now: datetime
) -> None:
    """Count the user's undeleted content of the last hour. The caller holds `lock_user`."""
    result = await session.execute(
        select(func.count()).where(
            content_class.user_id == user_id, content_class.created_at > now - timedelta(hours=1)
        )
    )
    if result.scalar_one() >= HOURLY_LIMITS[content_class]:
        raise ContentRateLimitError(limit=HOURLY_LIMITS[content_class])


async def delete_own_content(
    session: AsyncSession,
    content_class: type[ContentT],
    *,
    content_id: UUID,
    user_id: UUID,
    now: datetime,
) -> ContentT | None:
    """Return the deleted content, or None if an earlier request deleted it."""
    await lock_user(session, user_id=user_id)
    content = await session.get(content_class, content_id, with_for_update=True)
    if content is None:
        return None
    if content.user_id != user_id:
        raise NotAuthorError
    # Hiding has already reversed the points.
    if not content.is_hidden:
        await reverse_content_points(session, content, action_id=content.id, now=now)
    await session.delete(content)
    return content
