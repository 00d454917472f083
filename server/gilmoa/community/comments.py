from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from gilmoa.community.content import (
    build_visibility_filter,
    check_rate_limit,
    find_retried_content,
    lock_visible_content,
)
from gilmoa.community.errors import ContentNotFoundError
from gilmoa.community.models import Comment, Post
from gilmoa.community.points import award_content_points
from gilmoa.community.schemas import CommentCreate
from gilmoa.localization import LocalizedText
from gilmoa.notifications.models import NotificationKind, TargetType
from gilmoa.notifications.service import NotificationContent, notify_user
from gilmoa.pagination import PageRequest, fetch_page
from gilmoa.users.models import User

NEW_COMMENT_TITLE = LocalizedText(en="New comment", ko="새 댓글")
# It does not quote the comment, which can be deleted or hidden later.
NEW_COMMENT_BODY = LocalizedText(
    en="{nickname} commented on your post.", ko="{nickname}님이 내 글에 댓글을 남겼어요."
)


async def list_comments(
    session: AsyncSession, *, post_id: UUID, viewer_id: UUID, page_request: PageRequest
) -> tuple[Sequence[Comment], str | None]:
    is_post_visible = exists().where(Post.id == post_id, build_visibility_filter(Post, viewer_id))
    if not await session.scalar(select(is_post_visible)):
        raise ContentNotFoundError
    return await fetch_page(
        session,
        select(Comment)
        .where(Comment.post_id == post_id, build_visibility_filter(Comment, viewer_id))
        .options(joinedload(Comment.author).load_only(User.nickname)),
        order_by=(Comment.created_at, Comment.id),
        page_request=page_request,
    )


async def create_comment(
    session: AsyncSession, new_comment: CommentCreate, *, post_id: UUID, author: User, now: datetime
) -> Comment:
    post = await lock_visible_content(session, Post, content_id=post_id, viewer_id=author.id)
    comment = await find_retried_content(
        session, Comment, content_id=new_comment.id, user_id=author.id
    )
    if comment is not None:
        return comment

    await check_rate_limit(session, Comment, user_id=author.id, now=now)
    comment = Comment(
        id=new_comment.id, post_id=post_id, user_id=author.id, body=new_comment.body, created_at=now
    )
    await award_content_points(session, comment, now=now)
    session.add(comment)
    await session.flush()
    if post.user_id != author.id:
        notification = NotificationContent(
            kind=NotificationKind.COMMUNITY,
            title=NEW_COMMENT_TITLE,
            body=NEW_COMMENT_BODY.format(nickname=author.nickname),
            idempotency_key=f"comment:{comment.id}",
            target_type=TargetType.POST,
            target_id=post_id,
            actor_id=author.id,
        )
        await notify_user(session, notification, user_id=post.user_id, now=now)
    return comment
