from collections import Counter, defaultdict
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from gilmoa.community import moderation
from gilmoa.community.models import Comment, Content, Post, ReportReason
from gilmoa.community.posts import get_photo_path
from gilmoa.console.forms import ConsoleForm
from gilmoa.console.pages import ConsolePage
from gilmoa.console.queries import list_visible_posts
from gilmoa.dependencies import PathId
from gilmoa.errors import NotFoundError
from gilmoa.media.storage import ImageVariant, create_image_response
from gilmoa.pagination import PageQuery

router = APIRouter(prefix="/moderation")

ContentType = Literal["posts", "comments"]


async def get_content_class(content_type: ContentType) -> type[Content]:
    return Post if content_type == "posts" else Comment


ContentClass = Annotated[type[Content], Depends(get_content_class)]


@router.get("")
async def list_reported_content(page: ConsolePage, page_request: PageQuery) -> Response:
    reports, next_cursor = await moderation.list_open_reports(
        page.session, page_request=page_request
    )
    reason_counts: dict[Content | None, Counter[ReportReason]] = defaultdict(Counter)
    for report in reports:
        reason_counts[report.post or report.comment][report.reason] += 1
    return page.render(
        "moderation.html",
        tab="",
        contents=list(reason_counts),
        reason_counts=reason_counts,
        next_cursor=next_cursor,
    )


@router.get("/posts")
async def list_posts(page: ConsolePage, page_request: PageQuery) -> Response:
    posts, next_cursor = await list_visible_posts(page.session, page_request=page_request)
    return page.render("moderation.html", tab="/posts", contents=posts, next_cursor=next_cursor)


@router.get("/hidden/{content_type}")
async def list_hidden_content(
    content_type: ContentType,
    content_class: ContentClass,
    page: ConsolePage,
    page_request: PageQuery,
) -> Response:
    contents, next_cursor = await moderation.list_hidden_content(
        page.session, content_class, page_request=page_request
    )
    return page.render(
        "moderation.html", tab=f"/hidden/{content_type}", contents=contents, next_cursor=next_cursor
    )


@router.get("/posts/{id}/photos/{photo_id}/{variant}")
async def get_post_photo(
    post_id: PathId, photo_id: UUID, variant: ImageVariant, page: ConsolePage
) -> Response:
    """Unlike the API's route, this one also serves the photos of a hidden post."""
    post = await page.session.get(Post, post_id)
    if post is None:
        raise NotFoundError
    path = get_photo_path(post, photo_id=photo_id, variant=variant, settings=page.settings)
    return await create_image_response(path, cache_control="no-store")


@router.post("/{content_type}/{id}/hide")
async def hide_content(
    content_class: ContentClass, content_id: PathId, page: ConsolePage, form: ConsoleForm
) -> Response:
    await moderation.hide_content(page.session, content_class, content_id=content_id, now=page.now)
    path = "/moderation/posts" if form.get_text("tab") == "/posts" else "/moderation"
    return await form.commit(path, "Hidden. Its points were taken back and its author was told.")


@router.post("/{content_type}/{id}/unhide")
async def unhide_content(
    content_type: ContentType,
    content_class: ContentClass,
    content_id: PathId,
    page: ConsolePage,
    form: ConsoleForm,
) -> Response:
    await moderation.unhide_content(
        page.session, content_class, content_id=content_id, now=page.now
    )
    notice = "Visible again. Its points were restored."
    return await form.commit(f"/moderation/hidden/{content_type}", notice)


@router.post("/{content_type}/{id}/dismiss")
async def dismiss_reports(
    content_class: ContentClass, content_id: PathId, page: ConsolePage, form: ConsoleForm
) -> Response:
    await moderation.dismiss_reports(page.session, content_class, content_id=content_id)
    return await form.commit("/moderation", "Reports dismissed.")
