"""Queries on redemptions, which the app lists as My coupons."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from gilmoa.errors import NotFoundError
from gilmoa.pagination import PageRequest, fetch_page
from gilmoa.rewards.errors import CouponNotIssuedError
from gilmoa.rewards.models import Redemption, RedemptionState

# Issued and not yet used, or still waiting for a code.
IS_ACTIVE = ~Redemption.is_used & (Redemption.state != RedemptionState.REFUNDED)


def select_redemptions() -> Select[Redemption]:
    return select(Redemption).options(joinedload(Redemption.item))


async def find_redemption(
    session: AsyncSession, *, user_id: UUID, redemption_id: UUID
) -> Redemption | None:
    return await session.scalar(
        select_redemptions().where(Redemption.id == redemption_id, Redemption.user_id == user_id)
    )


async def list_redemptions(
    session: AsyncSession, *, user_id: UUID, is_active: bool | None, page_request: PageRequest
) -> tuple[Sequence[Redemption], str | None]:
    statement = select_redemptions().where(Redemption.user_id == user_id)
    if is_active is not None:
        statement = statement.where(IS_ACTIVE if is_active else ~IS_ACTIVE)
    return await fetch_page(
        session,
        statement,
        order_by=(Redemption.created_at, Redemption.id),
        page_request=page_request,
    )


async def count_unsettled_redemptions_by_item(session: AsyncSession) -> dict[UUID, int]:
    """Count the redemptions that wait for a code. Items without one are absent."""
    rows = await session.execute(
        select(Redemption.item_id, func.count())
        .where(Redemption.settled_at.is_(None))
        .group_by(Redemption.item_id)
    )
    return {item_id: redemption_count for item_id, redemption_count in rows}  # noqa: C416


async def set_coupon_used(
    session: AsyncSession, *, user_id: UUID, redemption_id: UUID, is_used: bool
) -> Redemption:
    redemption = await find_redemption(session, user_id=user_id, redemption_id=redemption_id)
    if redemption is None:
        raise NotFoundError
    if redemption.state != RedemptionState.ISSUED:
        raise CouponNotIssuedError
    redemption.is_used = is_used
    return redemption
