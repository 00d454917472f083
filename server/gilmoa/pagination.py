"""Keyset pagination, newest first, over a timestamp column and a UUID column."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from gilmoa.errors import InvalidFieldError
from gilmoa.schemas import ApiModel, Timestamp

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
SortKey = tuple[datetime, UUID]

SORT_KEY_ADAPTER: TypeAdapter[SortKey] = TypeAdapter(tuple[Timestamp, UUID])


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    after: SortKey | None = None
    size: int = DEFAULT_PAGE_SIZE


def encode_cursor(sort_key: SortKey) -> str:
    return urlsafe_b64encode(SORT_KEY_ADAPTER.dump_json(sort_key)).decode()


def decode_cursor(cursor: str) -> SortKey:
    try:
        return SORT_KEY_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldError(field="cursor") from None


async def parse_page_request(
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(after=decode_cursor(cursor) if cursor else None, size=limit)


PageQuery = Annotated[PageRequest, Depends(parse_page_request)]


async def fetch_page(
    session: AsyncSession,
    statement: Select[ItemT],
    *,
    order_by: tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[UUID]],
    page_request: PageRequest,
) -> tuple[Sequence[ItemT], str | None]:
    """Return one page of the entities that `statement` selects, and the cursor of the next."""
    time_column, id_column = order_by
    if page_request.after is not None:
        statement = statement.where(tuple_(time_column, id_column) < page_request.after)
    statement = statement.order_by(time_column.desc(), id_column.desc())
    items = (await session.scalars(statement.limit(page_request.size + 1))).all()
    if len(items) <= page_request.size:
        return items, None
    last_item = items[page_request.size - 1]
    sort_key = (getattr(last_item, time_column.key), getattr(last_item, id_column.key))
    return items[: page_request.size], encode_cursor(sort_key)
