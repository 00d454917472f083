"""Blocking. It applies in both directions: neither user sees the other's posts or comments."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import CompoundSelect, delete, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from gilmoa.community.errors import SelfTargetError
from gilmoa.community.models import UserBlock
from gilmoa.errors import NotFoundError
from gilmoa.pagination import PageRequest, fetch_page
from gilmoa.users.models import User


def select_blocked_user_ids(user_id: UUID) -> CompoundSelect[UUID]:
    return union_all(
        select(UserBlock.blocked_user_id).where(UserBlock.user_id == user_id),
        select(UserBlock.user_id).where(UserBlock.blocked_user_id == user_id),
    )


async def block_user(
    session: AsyncSession, *, user_id: UUID, blocked_user_id: UUID, now: datetime
) -> None:
    if blocked_user_id == user_id:
        raise SelfTargetError
    if await session.get(User, blocked_user_id) is None:
        raise NotFoundError
    await session.execute(
        insert(UserBlock)
        .values(user_id=user_id, blocked_user_id=blocked_user_id, created_at=now)
        .on_conflict_do_nothing()
    )


async def unblock_user(session: AsyncSession, *, user_id: UUID, blocked_user_id: UUID) -> None:
    await session.execute(
        delete(UserBlock).where(
            UserBlock.user_id == user_id, UserBlock.blocked_user_id == blocked_user_id
        )
    )


async def list_blocks(
    session: AsyncSession, *, user_id: UUID, page_request: PageRequest
) -> tuple[Sequence[UserBlock], str | None]:
    return await fetch_page(
        session,
        select(UserBlock)
        .where(UserBlock.user_id == user_id)
        .options(joinedload(UserBlock.blocked_user)),
        order_by=(UserBlock.created_at, UserBlock.blocked_user_id),
        page_request=page_request,
    )
