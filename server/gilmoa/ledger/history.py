from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gilmoa.ledger.models import PointEntry
from gilmoa.pagination import PageRequest, fetch_page

Direction = Literal["credit", "debit"]


async def list_entries(
    session: AsyncSession, *, user_id: UUID, direction: Direction | None, page_request: PageRequest
) -> tuple[Sequence[PointEntry], str | None]:
    statement = select(PointEntry).where(PointEntry.user_id == user_id)
    if direction == "credit":
        statement = statement.where(PointEntry.amount > 0)
    elif direction == "debit":
        # A reversal that was capped at a zero balance has the amount 0.
        statement = statement.where(PointEntry.amount <= 0)
    return await fetch_page(
        session,
        statement,
        order_by=(PointEntry.created_at, PointEntry.id),
        page_request=page_request,
    )
