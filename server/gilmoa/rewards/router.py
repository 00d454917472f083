from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse, Response

from gilmoa.auth.dependencies import CurrentUser
from gilmoa.dependencies import Context, Now, PathId, Transaction
from gilmoa.media import storage
from gilmoa.pagination import Page, PageQuery
from gilmoa.rewards import catalog, coupons
from gilmoa.rewards.redemption import redeem_item
from gilmoa.rewards.schemas import (
    CatalogItemResponse,
    RedemptionRequest,
    RedemptionResponse,
    RedemptionUpdate,
)

router = APIRouter(tags=["rewards"])

# A replaced image gets a new id.
IMAGE_CACHE_CONTROL = "public, max-age=31536000, immutable"


@router.get("/rewards")
async def get_catalog(_user: CurrentUser, session: Transaction) -> Page[CatalogItemResponse]:
    """The catalog is one page, which the app filters without further requests."""
    items = await catalog.list_items(session, include_inactive=False)
    responses = [CatalogItemResponse.model_validate(item) for item in items]
    return Page(items=responses, next_cursor=None)


@router.get("/rewards/images/{id}", response_class=FileResponse)
async def get_catalog_image(image_id: PathId, context: Context) -> Response:
    directory = storage.get_catalog_directory(context.settings)
    path = storage.get_image_path(
        directory, image_id=image_id, variant=storage.ImageVariant.THUMBNAIL
    )
    return await storage.create_image_response(path, cache_control=IMAGE_CACHE_CONTROL)


@router.post("/redemptions")
async def create_redemption(
    body: RedemptionRequest, user: CurrentUser, session: Transaction, context: Context, now: Now
) -> RedemptionResponse:
    redemption = await redeem_item(
        session, body, user_id=user.id, issuer=context.dependencies.coupon_issuer, now=now
    )
    return RedemptionResponse.model_validate(redemption)


@router.get("/redemptions")
async def list_redemptions(
    user: CurrentUser,
    session: Transaction,
    page_request: PageQuery,
    is_active: Annotated[bool | None, Query(alias="isActive")] = None,
) -> Page[RedemptionResponse]:
    redemptions, next_cursor = await coupons.list_redemptions(
        session, user_id=user.id, is_active=is_active, page_request=page_request
    )
    items = [RedemptionResponse.model_validate(redemption) for redemption in redemptions]
    return Page(items=items, next_cursor=next_cursor)


@router.patch("/redemptions/{id}")
async def update_redemption(
    redemption_id: PathId, body: RedemptionUpdate, user: CurrentUser, session: Transaction
) -> RedemptionResponse:
    redemption = await coupons.set_coupon_used(
        session, user_id=user.id, redemption_id=redemption_id, is_used=body.is_used
    )
    return RedemptionResponse.model_validate(redemption)
