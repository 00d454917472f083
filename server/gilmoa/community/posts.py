"""Posts, their photos and their likes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import Select, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, with_expression

from gilmoa.community.content import (
    build_visibility_filter,
    check_rate_limit,
    delete_own_content,
    find_retried_content,
    lock_visible_content,
)
from gilmoa.community.errors import ContentNotFoundError
from gilmoa.community.models import Comment, Post, PostLike, Topic
from gilmoa.community.points import award_content_points
from gilmoa.config import Settings
from gilmoa.media.images import ProcessedImage
from gilmoa.media.storage import (
    ImageVariant,
    delete_image,
    get_image_path,
    get_user_directory,
    save_image,
)
from gilmoa.pagination import PageRequest, fetch_page
from gilmoa.users.models import User
from gilmoa.users.service import lock_user


@dataclass(frozen=True, kw_only=True)
class NewPost:
    id: UUID
    topic: Topic
    body: str
    photos: Sequence[ProcessedImage] = ()


def _select_visible_posts(viewer_id: UUID) -> Select[Post]:
    like_count = select(func.count()).where(PostLike.post_id == Post.id)
    comment_count = select(func.count()).where(
        Comment.post_id == Post.id, build_visibility_filter(Comment, viewer_id)
    )
    is_liked = exists().where(PostLike.post_id == Post.id, PostLike.user_id == viewer_id)
    return (
        select(Post)
        .where(build_visibility_filter(Post, viewer_id))
        .options(
            joinedload(Post.author).load_only(User.nickname),
            with_expression(Post.like_count, like_count.scalar_subquery()),
            with_expression(Post.comment_count, comment_count.scalar_subquery()),
            with_expression(Post.is_liked, is_liked),
        )
    )


async def list_posts(
    session: AsyncSession, *, viewer_id: UUID, topic: Topic | None, page_request: PageRequest
) -> tuple[Sequence[Post], str | None]:
    statement = _select_visible_posts(viewer_id)
    if topic is not None:
        statement = statement.where(Post.topic == topic)
    return await fetch_page(
        session, statement, order_by=(Post.created_at, Post.id), page_request=page_request
    )


async def get_post(session: AsyncSession, *, post_id: UUID, viewer_id: UUID) -> Post:
    post = await session.scalar(_select_visible_posts(viewer_id).where(Post.id == post_id))
    if post is None:
        raise ContentNotFoundError
    return post


async def create_post(
    session: AsyncSession, new_post: NewPost, *, user_id: UUID, settings: Settings, now: datetime
) -> None:
    await lock_user(session, user_id=user_id)
    if await find_retried_content(session, Post, content_id=new_post.id, user_id=user_id):
        return
    await check_rate_limit(session, Post, user_id=user_id, now=now)
    directory = get_user_directory(settings, user_id=user_id)
    photo_ids = [await save_image(session, photo, directory=directory) for photo in new_post.photos]
    post = Post(
        id=new_post.id,
        user_id=user_id,
        topic=new_post.topic,
        body=new_post.body,
        photo_ids=photo_ids,
        created_at=now,
    )
    await award_content_points(session, post, now=now)
    session.add(post)
    await session.flush()


async def delete_post(
    session: AsyncSession, *, post_id: UUID, user_id: UUID, settings: Settings, now: datetime
) -> None:
    post = await delete_own_content(session, Post, content_id=post_id, user_id=user_id, now=now)
    if post is None:
        return
    directory = get_user_directory(settings, user_id=user_id)
    for photo_id in post.photo_ids:
        delete_image(session, directory=directory, image_id=photo_id)


def get_photo_path(
    post: Post, *, photo_id: UUID, variant: ImageVariant, settings: Settings
) -> Path:
    """Also resolves the photos of a hidden post, which an operator needs to review."""
    if photo_id not in post.photo_ids:
        raise ContentNotFoundError
    directory = get_user_directory(settings, user_id=post.user_id)
    return get_image_path(directory, image_id=photo_id, variant=variant)


async def get_published_post(session: AsyncSession, *, post_id: UUID) -> Post:
    post = await session.get(Post, post_id)
    if post is None or post.is_hidden:
        raise ContentNotFoundError
    return post


async def like_post(session: AsyncSession, *, post_id: UUID, user_id: UUID) -> None:
    await lock_visible_content(session, Post, content_id=post_id, viewer_id=user_id)
    await session.execute(
        insert(PostLike).values(post_id=post_id, user_id=user_id).on_conflict_do_nothing()
    )


async def unlike_post(session: AsyncSession, *, post_id: UUID, user_id: UUID) -> None:
    await session.execute(
        delete(PostLike).where(PostLike.post_id == post_id, PostLike.user_id == user_id)
    )
