from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from gilmoa.community.models import Comment, Post, ReportReason, Topic
from gilmoa.media.images import MAX_IMAGE_FILE_MB
from gilmoa.media.storage import ImageVariant
from gilmoa.schemas import ApiModel, UserText
from gilmoa.users.models import User

MAX_POST_LENGTH = 2000
MAX_COMMENT_LENGTH = 500
MAX_PHOTO_COUNT = 4
# The extra megabyte covers the text fields and the multipart framing.
MAX_POST_REQUEST_MB = MAX_PHOTO_COUNT * MAX_IMAGE_FILE_MB + 1


class Member(ApiModel):
    """All that the community reveals of a user."""

    id: UUID
    nickname: str


class PhotoResponse(ApiModel):
    """Both URLs are relative to the API's address."""

    url: str
    thumbnail_url: str


class ContentResponse(ApiModel):
    id: UUID
    author: Member
    is_own: bool
    body: str
    points_awarded: int
    created_at: datetime


class PostResponse(ContentResponse):
    topic: Topic
    photos: list[PhotoResponse]
    like_count: int
    comment_count: int
    is_liked: bool


class CommentResponse(ContentResponse):
    post_id: UUID


class CommentCreate(ApiModel):
    id: UUID
    body: Annotated[UserText, Field(max_length=MAX_COMMENT_LENGTH)]


class ContentReportCreate(ApiModel):
    reason: ReportReason


class BlockResponse(ApiModel):
    blocked_user: Member
    created_at: datetime


class AllowanceResponse(ApiModel):
    # What the next post or comment would earn now.
    next_points: int
    remaining_count: int
    daily_limit: int


class CommunityAllowances(ApiModel):
    post: AllowanceResponse
    comment: AllowanceResponse


def build_post_response(post: Post, *, viewer_id: UUID) -> PostResponse:
    photo_urls = [f"/posts/{post.id}/photos/{photo_id}" for photo_id in post.photo_ids]
    return PostResponse(
        id=post.id,
        author=Member.model_validate(post.author),
        is_own=post.user_id == viewer_id,
        body=post.body,
        points_awarded=post.points_awarded,
        created_at=post.created_at,
        topic=post.topic,
        photos=[
            PhotoResponse(
                url=f"{url}/{ImageVariant.FULL}", thumbnail_url=f"{url}/{ImageVariant.THUMBNAIL}"
            )
            for url in photo_urls
        ],
        like_count=post.like_count,
        comment_count=post.comment_count,
        is_liked=post.is_liked,
    )


def build_comment_response(comment: Comment, *, author: User, viewer_id: UUID) -> CommentResponse:
    return CommentResponse(
        id=comment.id,
        author=Member.model_validate(author),
        is_own=comment.user_id == viewer_id,
        body=comment.body,
        points_awarded=comment.points_awarded,
        created_at=comment.created_at,
        post_id=comment.post_id,
    )
