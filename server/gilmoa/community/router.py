from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, File, Form, Path, UploadFile
from fastapi.responses import FileResponse, Response

from gilmoa.auth.dependencies import CurrentUser
from gilmoa.community import blocks, comments, moderation, posts
from gilmoa.community.content import delete_own_content
from gilmoa.community.models import Comment, Post, Topic
from gilmoa.community.points import get_allowance
from gilmoa.community.schemas import (
    MAX_PHOTO_COUNT,
    MAX_POST_LENGTH,
    AllowanceResponse,
    BlockResponse,
    CommentCreate,
    CommentResponse,
    CommunityAllowances,
    ContentReportCreate,
    PostResponse,
    build_comment_response,
    build_post_response,
)
from gilmoa.community.upload_route import PhotoUploadRoute
from gilmoa.dependencies import Context, Now, PathId, Transaction
from gilmoa.media.images import ProcessedImage, process_image
from gilmoa.media.storage import ImageVariant, create_image_response
from gilmoa.pagination import Page, PageQuery
from gilmoa.schemas import UserText

# No shared cache may keep a photo, because moderation can hide it at any time.
PHOTO_CACHE_CONTROL = "private, max-age=3600"

router = APIRouter(tags=["community"])


async def process_photos(
    photos: Annotated[list[UploadFile], File(default_factory=list, max_length=MAX_PHOTO_COUNT)],
) -> list[ProcessedImage]:
    return [await process_image(photo.file) for photo in photos]


@router.get("/posts")
async def list_posts(
    user: CurrentUser, session: Transaction, page_request: PageQuery, topic: Topic | None = None
) -> Page[PostResponse]:
    items, next_cursor = await posts.list_posts(
        session, viewer_id=user.id, topic=topic, page_request=page_request
    )
    responses = [build_post_response(post, viewer_id=user.id) for post in items]
    return Page(items=responses, next_cursor=next_cursor)


async def create_post(
    post_id: Annotated[UUID, Form(alias="id")],
    topic: Annotated[Topic, Form()],
    body: Annotated[UserText, Form(max_length=MAX_POST_LENGTH)],
    # Before `user`, so that a request holds no database connection while it waits for a worker.
    processed_photos: Annotated[list[ProcessedImage], Depends(process_photos)],
    user: CurrentUser,
    session: Transaction,
    context: Context,
    now: Now,
) -> PostResponse:
    new_post = posts.NewPost(id=post_id, topic=topic, body=body, photos=processed_photos)
    await posts.create_post(session, new_post, user_id=user.id, settings=context.settings, now=now)
    return await get_post(post_id, user, session)


router.add_api_route(
    "/posts", create_post, methods=["POST"], status_code=201, route_class_override=PhotoUploadRoute
)


@router.get("/posts/{id}")
async def get_post(post_id: PathId, user: CurrentUser, session: Transaction) -> PostResponse:
    post = await posts.get_post(session, post_id=post_id, viewer_id=user.id)
    return build_post_response(post, viewer_id=user.id)


@router.delete("/posts/{id}", status_code=204)
async def delete_post(
    post_id: PathId, user: CurrentUser, session: Transaction, context: Context, now: Now
) -> None:
    await posts.delete_post(
        session, post_id=post_id, user_id=user.id, settings=context.settings, now=now
    )


@router.get("/posts/{id}/photos/{photoId}/{variant}", response_class=FileResponse)
async def get_post_photo(
    post_id: PathId,
    photo_id: Annotated[UUID, Path(alias="photoId")],
    variant: ImageVariant,
    session: Transaction,
    context: Context,
) -> Response:
    """Takes no token: the photo id is random, and only users who can see the post receive it."""
    post = await posts.get_published_post(session, post_id=post_id)
    path = posts.get_photo_path(post, photo_id=photo_id, variant=variant, settings=context.settings)
    return await create_image_response(path, cache_control=PHOTO_CACHE_CONTROL)


@router.put("/posts/{id}/like", status_code=204)
async def like_post(post_id: PathId, user: CurrentUser, session: Transaction) -> None:
    await posts.like_post(session, post_id=post_id, user_id=user.id)


@router.delete("/posts/{id}/like", status_code=204)
async def unlike_post(post_id: PathId, user: CurrentUser, session: Transaction) -> None:
    await posts.unlike_post(session, post_id=post_id, user_id=user.id)


@router.post("/posts/{id}/reports", status_code=204)
async def report_post(
    post_id: PathId, body: ContentReportCreate, user: CurrentUser, session: Transaction, now: Now
) -> None:
    await moderation.report_content(
        session, Post, content_id=post_id, user_id=user.id, reason=body.reason, now=now
    )


@router.get("/posts/{id}/comments")
async def list_comments(
    post_id: PathId, user: CurrentUser, session: Transaction, page_request: PageQuery
) -> Page[CommentResponse]:
    items, next_cursor = await comments.list_comments(
        session, post_id=post_id, viewer_id=user.id, page_request=page_request
    )
    responses = [
        build_comment_response(comment, author=comment.author, viewer_id=user.id)
        for comment in items
    ]
    return Page(items=responses, next_cursor=next_cursor)


@router.post("/posts/{id}/comments", status_code=201)
async def create_comment(
    post_id: PathId, body: CommentCreate, user: CurrentUser, session: Transaction, now: Now
) -> CommentResponse:
    comment = await comments.create_comment(session, body, post_id=post_id, author=user, now=now)
    return build_comment_response(comment, author=user, viewer_id=user.id)


@router.delete("/comments/{id}", status_code=204)
async def delete_comment(
    comment_id: PathId, user: CurrentUser, session: Transaction, now: Now
) -> None:
    await delete_own_content(session, Comment, content_id=comment_id, user_id=user.id, now=now)


@router.post("/comments/{id}/reports", status_code=204)
async def report_comment(
    comment_id: PathId, body: ContentReportCreate, user: CurrentUser, session: Transaction, now: Now
) -> None:
    await moderation.report_content(
        session, Comment, content_id=comment_id, user_id=user.id, reason=body.reason, now=now
    )


@router.get("/community/allowances")
async def get_allowances(user: CurrentUser, session: Transaction, now: Now) -> CommunityAllowances:
    post_allowance = await get_allowance(session, Post, user_id=user.id, now=now)
    comment_allowance = await get_allowance(session, Comment, user_id=user.id, now=now)
    return CommunityAllowances(
        post=AllowanceResponse.model_validate(post_allowance),
        comment=AllowanceResponse.model_validate(comment_allowance),
    )


@router.get("/blocks")
async def list_blocks(
    user: CurrentUser, session: Transaction, page_request: PageQuery
) -> Page[BlockResponse]:
    items, next_cursor = await blocks.list_blocks(
        session, user_id=user.id, page_request=page_request
    )
    responses = [BlockResponse.model_validate(block) for block in items]
    return Page(items=responses, next_cursor=next_cursor)


@router.put("/blocks/{id}", status_code=204)
async def block_user(
    blocked_user_id: PathId, user: CurrentUser, session: Transaction, now: Now
) -> None:
    await blocks.block_user(session, user_id=user.id, blocked_user_id=blocked_user_id, now=now)


@router.delete("/blocks/{id}", status_code=204)
async def unblock_user(blocked_user_id: PathId, user: CurrentUser, session: Transaction) -> None:
    await blocks.unblock_user(session, user_id=user.id, blocked_user_id=blocked_user_id)
