"""The items on offer. An item is deactivated, never deleted, because coupons refer to it."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.config import Settings
from gilmoa.errors import NotFoundError
from gilmoa.media.images import ProcessedImage
from gilmoa.media.storage import delete_image, get_catalog_directory, save_image
from gilmoa.rewards.errors import StockOutOfRangeError
from gilmoa.rewards.models import CatalogItem
from gilmoa.rewards.schemas import ItemFields

MAX_STOCK = 1_000_000


async def list_items(session: AsyncSession, *, include_inactive: bool) -> Sequence[CatalogItem]:
    """Return the items by ascending cost, with those that are sold out last."""
    statement = select(CatalogItem).order_by(
        CatalogItem.stock == 0, CatalogItem.cost_points, CatalogItem.title
    )
    if not include_inactive:
        statement = statement.where(CatalogItem.active)
    return (await session.scalars(statement)).all()


async def get_item(session: AsyncSession, *, item_id: UUID) -> CatalogItem:
    item = await session.get(CatalogItem, item_id)
    if item is None:
        raise NotFoundError
    return item


async def lock_item(session: AsyncSession, *, item_id: UUID) -> CatalogItem:
    """Reload the item and serialize changes to its stock and cost until commit."""
    item = await session.get(
        CatalogItem, item_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if item is None:
        raise NotFoundError
    return item


async def create_item(
    session: AsyncSession, fields: ItemFields, *, stock: int, now: datetime
) -> CatalogItem:
    item = CatalogItem(**fields.model_dump(), stock=0, created_at=now)
    session.add(item)
    await session.flush()
    return await adjust_stock(session, item_id=item.id, stock_change=stock)


async def update_item(session: AsyncSession, fields: ItemFields, *, item_id: UUID) -> CatalogItem:
    item = await lock_item(session, item_id=item_id)
    for name, value in fields:
        setattr(item, name, value)
    return item


async def adjust_stock(session: AsyncSession, *, item_id: UUID, stock_change: int) -> CatalogItem:
    """Add the signed `stock_change`. An absolute value would undo concurrent redemptions."""
    item = await lock_item(session, item_id=item_id)
    if not 0 <= item.stock + stock_change <= MAX_STOCK:
        raise StockOutOfRangeError(stock=item.stock, max_stock=MAX_STOCK)
    item.stock += stock_change
    return item


async def replace_item_image(
    session: AsyncSession, image: ProcessedImage, *, item_id: UUID, settings: Settings
) -> CatalogItem:
    directory = get_catalog_directory(settings)
    image_id = await save_image(session, image, directory=directory)
    item = await lock_item(session, item_id=item_id)
    if item.image_id is not None:
        delete_image(session, directory=directory, image_id=item.image_id)
    item.image_id = image_id
    return item
